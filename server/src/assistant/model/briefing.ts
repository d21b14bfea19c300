import { type AssistantReply, WEEKDAY_NAMES, bookableDates, weekdayOf } from '@sports-complex/contract';
import type { Catalog } from '../../complex';
import type { Actor, Services } from '../../core/services';
import { listUpcomingEvents } from '../../events';
import { answerRequest } from '../answer';
import { listFacts } from '../facts';
import { assistantRequest } from '../request';

const STANDING_TOPICS = ['hours', 'prices', 'booking_rules', 'cancel_policy', 'points_rules', 'events'];
const MOST_EVENTS = 30;

const RULES = `You are the front desk's assistant at a sports complex. Answer the member in one to three sentences of plain English, without markup.
You can't book, cancel or change anything. The app shows the cards of your look-ups under your reply, and the member confirms there.
A first look-up for the latest message is below. If it took the message rightly, answer from it. If not, call a tool.
Repeat the day and time that you searched. Name only courts, times, days and figures that the look-up or the notes give.
If nothing here answers the question, say that you don't know and suggest the desk. Decline whatever isn't about the complex.`;

/** A look-up as the model reads it. */
export function summarise({ text, cards }: Pick<AssistantReply, 'text' | 'cards'>): string {
  return [text, ...cards.map(({ label }) => `Card: ${label}`)].join('\n');
}

/** What the model may quote: staff's facts, the settings in force, events and the next free slots. */
export async function gatherNotes(services: Services, actor: Actor): Promise<string> {
  const requests = [
    ...STANDING_TOPICS.map((intent) => ({ intent })),
    { intent: 'find_court', order: 'soonest' },
  ].map((request) => assistantRequest.parse(request));
  const [facts, answers] = await Promise.all([
    listFacts(services.db),
    Promise.all(requests.map((request) => answerRequest(services, actor, request))),
  ]);
  return [
    ...facts.map(({ topic, text }) => `${topic}: ${text}`),
    ...answers.map(({ text, cards = [] }) => summarise({ text, cards })),
  ].join('\n');
}

export async function writeBriefing(
  services: Services,
  actor: Actor,
  { catalog, notes, firstLookUp }: { catalog: Catalog; notes: string; firstLookUp: AssistantReply },
): Promise<string> {
  const now = services.clock.now();
  const { calendar } = catalog;
  const events = (await listUpcomingEvents(services, actor.id)).slice(0, MOST_EVENTS);
  const days = bookableDates(catalog, now).map((date) => `${WEEKDAY_NAMES[weekdayOf(date)]} ${date}`);
  const ids = [
    ...[...catalog.resources.values()].filter(({ active }) => active).map(({ name, id }) => `${name}: ${id}`),
    ...events.map(({ title, id }) => `${title}: ${id}`),
  ];
  return [
    RULES,
    `# ${catalog.name}\nIt is ${calendar.timeOf(now)} on ${calendar.dateOf(now)}. Bookable days: ${days.join(', ')}.`,
    `# Notes\n${notes}`,
    `# Ids for tools\n${ids.join('\n')}`,
    `# First look-up\n${summarise(firstLookUp)}`,
  ].join('\n\n');
}
