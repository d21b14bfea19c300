import { chatCard, localDate, localTime, sport } from '@sports-complex/contract';
import { z } from 'zod';

const cardType = z.enum(chatCard.options.map(({ shape }) => shape.type.value));

/** A card matches when every field given here does. Names and keys are those of the case's club. */
const cardPattern = z.strictObject({
  type: cardType,
  /** The court's or kiosk's name, or a list of which one is enough. */
  resource: z.union([z.string(), z.array(z.string())]).optional(),
  /** The court's sport, or the watch's. */
  sport: sport.optional(),
  date: localDate.optional(),
  /** When it starts. */
  time: localTime.optional(),
  /** It starts at this time or later. */
  earliest: localTime.optional(),
  /** It starts at this time or sooner. */
  latest: localTime.optional(),
  minutes: z.int().optional(),
  /** A booking's `key`. */
  booking: z.string().optional(),
  /** The title of the event that it opens, or whose fee it pays. */
  event: z.string().optional(),
  /** Full names that it holds: a new booking's players, those added, the partner, the challenged, or a result's opponents. */
  people: z.array(z.string()).optional(),
  /** Full names that `change_players` takes out. */
  removes: z.array(z.string()).optional(),
  open_spots: z.int().optional(),
  /** A result's sets, the asker's side first: "6-3 4-6". */
  score: z.string().optional(),
});
export type CardPattern = z.output<typeof cardPattern>;

/** What any right reply meets, however it is worded. Every check that is given must hold. */
const outcome = z.strictObject({
  /** Each field given equals the reply's. */
  understood: z
    .strictObject({
      sport: sport.nullable(),
      dates: z.array(localDate),
      from: localTime.nullable(),
      to: localTime.nullable(),
      minutes: z.int(),
    })
    .partial()
    .optional(),
  /** Each pattern is matched by some card. */
  cards: z.array(cardPattern).optional(),
  /** Every card of this pattern's type matches it, and there is at least one. */
  every_card: cardPattern.optional(),
  /** No card matches any of these. */
  no_cards: z.array(cardPattern).optional(),
  /** The text or a card's label holds each entry, in any letter case. Of an inner list, one is enough. */
  says: z.array(z.union([z.string(), z.array(z.string())])).optional(),
  /** Neither the text nor a card's label holds any of these. */
  never_says: z.array(z.string()).optional(),
  /** The text opens with this word. */
  verdict: z.enum(['yes', 'no']).optional(),
  /** It says that it can't help with that, with no booking card and no fact. */
  declines: z.boolean().optional(),
  /** It says that it doesn't know, and points to the desk. */
  does_not_know: z.boolean().optional(),
  /** It asks a question back. */
  asks: z.boolean().optional(),
});
export type Outcome = z.output<typeof outcome>;

/** A turn with no checks only sets the scene. With `either`, one of those outcomes must hold as well. */
const turn = outcome.extend({ message: z.string().min(1), either: z.array(outcome).min(2).optional() });
export type Turn = z.output<typeof turn>;

/** One line of a case file. It starts on an empty thread, and is right only if every turn is. */
export const conversation = z.strictObject({
  /** The kind of message, by which scores are grouped. */
  kind: z.string(),
  player: z.enum(['regular', 'newcomer', 'at_limit']).default('regular'),
  turns: z.array(turn).min(1),
});
export type Conversation = z.output<typeof conversation>;
