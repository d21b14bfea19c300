import { type ChatCard, HOUR, chatCard, id, localDate, spanFields, sport } from '@sports-complex/contract';
import { z } from 'zod';
import { type Intent, type RequestOf, assistantRequest } from '../request';

/** After this long a silence, "and friday?" no longer refers to anything. */
const MEMORY_SPAN = 6 * HOUR;
const TURNS_KEPT = 8;
/** "It" reaches back past this many answers at most. */
const REACH = 3;

/** What an answer spoke of. An empty list means that it moved on from whatever was spoken of before. */
const focus = z
  .object({
    booking_ids: z.array(id),
    event_ids: z.array(id),
    game_ids: z.array(id),
    person_ids: z.array(id),
    sport,
    dates: z.array(localDate),
    /** The one game, slot or event that "afterwards" and "same time" refer to. */
    occasion: z.object({ ...spanFields, resource_id: id.optional() }),
  })
  .partial();
export type Focus = z.output<typeof focus>;

const turn = z.object({ message: z.string(), request: assistantRequest, thread: z.string(), focus });
export type Turn = z.output<typeof turn>;

const memory = z.object({
  at: z.number(),
  /** The latest first. */
  turns: z.array(turn),
  /** The cards that "the second one" chooses from, and the request that gave them. */
  offer: z.object({ cards: z.array(chatCard), request: assistantRequest }).nullable(),
  /** Members outside the asker's circle who have been named. */
  met: z.array(z.object({ id, name: z.string() })),
  reply: z.string(),
});
export type Memory = z.output<typeof memory>;

export function recall(stored: unknown, now: number): Memory {
  const { data } = memory.safeParse(stored);
  const isFresh = data && Math.abs(now - data.at) < MEMORY_SPAN;
  return isFresh ? { ...data, at: now } : { at: now, turns: [], offer: null, met: [], reply: '' };
}

const isChoice = ({ type }: ChatCard): boolean => type !== 'open_screen' && type !== 'message_desk';

/** The dialogue's reducer. Small talk has no thread and changes nothing, and a side question leaves the offer standing. */
export function advance(before: Memory, answered: Turn, cards: ChatCard[]): Memory {
  if (!answered.thread) return before;
  const choices = cards.filter(isChoice);
  return {
    ...before,
    turns: [{ ...answered, focus: focus.parse(answered.focus) }, ...before.turns].slice(0, TURNS_KEPT),
    offer: choices.length > 0 ? { cards: choices, request: answered.request } : before.offer,
  };
}

export function inFocus<Key extends keyof Focus>({ turns }: Memory, key: Key, reach = REACH): Focus[Key] {
  return turns.slice(0, reach).find((one) => one.focus[key] !== undefined)?.focus[key];
}

export function lastRequest<I extends Intent>(
  { turns }: Memory,
  intent: I,
  reach = REACH,
): RequestOf<I> | undefined {
  return turns.slice(0, reach).find(({ request }) => request.intent === intent)?.request as
    RequestOf<I> | undefined;
}
