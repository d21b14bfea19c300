import type { AssistantReply } from '@sports-complex/contract';
import type { Actor, Services } from '../core/services';
import { abilityOf } from './abilities';
import type { Answer, Desk } from './ability';
import { openDesk, readClauses } from './context';
import { type Memory, advance } from './dialogue/memory';
import { requestsOf } from './dialogue/routing';
import { type Clause, oddsOf } from './understand';
import { deskCard } from './wording/cards';
import { sentences } from './wording/phrases';

export type BuiltInReply = AssistantReply & { memory: Memory };

const MAX_PROMPTS = 4;
const MAY_NEED_A_PERSON = 0.2;
const MAX_MET = 16;
const STARTING_PROMPTS = [
  'Free courts tomorrow evening',
  'My bookings',
  'Any open games?',
  'Upcoming events',
];

function distinct<T>(items: T[], keyOf: (item: T) => string): T[] {
  return items.filter((item, index) => items.findIndex((other) => keyOf(other) === keyOf(item)) === index);
}

function join(desk: Desk, answers: Answer[]): AssistantReply {
  const texts = [...new Set(answers.map(({ text }) => text))];
  const text = texts
    .filter((one) => !texts.some((other) => other !== one && other.includes(one)))
    .join('\n\n');
  const cards = answers.flatMap((answer) => answer.cards ?? []);
  const isStuck =
    text === desk.memory.reply && cards.every(({ type }) => type === 'open_screen' || type === 'open_event');
  return {
    text: isStuck ? `That's all I have, but the desk may know more. ${text}` : text,
    cards: distinct(isStuck ? [...cards, deskCard(desk)] : cards, (card) =>
      card.type === 'message_desk' ? card.type : JSON.stringify(card),
    ),
    understood: answers.find((answer) => answer.understood)?.understood ?? null,
    prompts: (answers.findLast(({ prompts }) => prompts?.length)?.prompts ?? STARTING_PROMPTS).slice(
      0,
      MAX_PROMPTS,
    ),
  };
}

/** Answers each thing that is asked from live data, and joins the answers. */
export async function answerClauses(desk: Desk, clauses: Clause[]): Promise<BuiltInReply> {
  const answers: Answer[] = [];
  let { memory } = desk;
  for (const clause of clauses) {
    for (const request of requestsOf(clause, { ...desk, memory })) {
      const { thread, answer: answerOf } = abilityOf(request.intent);
      const {
        verdict,
        settled = request,
        focus = {},
        ...answer
      } = await answerOf({ ...desk, memory }, request);
      const opening = clause.isYesNo && verdict !== undefined && (verdict ? 'Yes.' : 'No.');
      const wayOut =
        oddsOf(clause, 'needs_staff') + oddsOf(clause, 'facility') > MAY_NEED_A_PERSON && !clause.isFragment
          ? [deskCard(desk)]
          : [];
      answers.push({
        ...answer,
        text: sentences(opening, answer.text),
        cards: [...(answer.cards ?? []), ...wayOut],
      });
      memory = advance(
        memory,
        { message: desk.message, request: settled, thread, focus },
        answer.cards ?? [],
      );
    }
  }
  const reply = join(desk, answers);
  const met = desk.people.filter(({ close }) => !close).slice(0, MAX_MET);
  const isAnswer = memory !== desk.memory;
  return { ...reply, memory: { ...memory, met, reply: isAnswer ? reply.text : '' } };
}

export async function replyBuiltIn(
  services: Services,
  actor: Actor,
  text: string,
  stored: unknown,
): Promise<BuiltInReply> {
  const desk = await openDesk(services, actor, text, stored);
  return answerClauses(desk, await readClauses(desk, text));
}
