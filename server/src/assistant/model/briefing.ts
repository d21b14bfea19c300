import {
  type AssistantReply,
  type Catalog,
  type ChatMessage,
  formatInstant,
  toInstant,
} from '@sports-complex/contract';

/** With the tools' schemas and the reply, these keep a request within a context of 4,000 tokens. */
const MAX_LOOK_UP_LENGTH = 1200;
const MAX_EARLIER_LENGTH = 200;

const RULES = `You are the front desk's assistant at a sports complex. Answer the member in one or two sentences of plain English, without markup.
You can't book, cancel or change anything. The app shows the look-up's cards under your reply, and the member confirms there.
A look-up for the latest message is below. If it took the message rightly, answer from it. If not, call one tool, and put the sport, day, time, names or question in "details", in plain English.
Name only courts, times, days and figures that a look-up gives. If it doesn't answer the question, say that you don't know.`;

/** A look-up as the model reads it. */
export function summarise({ text, cards }: Pick<AssistantReply, 'text' | 'cards'>): string {
  return [text, ...cards.map(({ label }) => `Card: ${label}`)].join('\n').slice(0, MAX_LOOK_UP_LENGTH);
}

export function recap(history: ChatMessage[]): { role: ChatMessage['role']; content: string }[] {
  return history.map(({ role, text }) => ({ role, content: text.slice(0, MAX_EARLIER_LENGTH) }));
}

export function writeBriefing({ name, calendar }: Catalog, now: number, firstLookUp: AssistantReply): string {
  const setting = `${name}, ${formatInstant(calendar, toInstant(now))}.`;
  return [RULES, setting, `Look-up:\n${summarise(firstLookUp)}`].join('\n\n');
}
