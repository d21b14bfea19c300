import { localDate, localTime, sport } from '@sports-complex/contract';
import { z } from 'zod';

/** A card matches when every field given here does. Names and keys are those of `receptionClub`. */
const cardPattern = z.strictObject({
  type: z.enum([
    'book_court',
    'reserve_kiosk',
    /** Also for a longer or shorter game. */
    'move_booking',
    'cancel_booking',
    /** Asks to be told when a taken time comes free. */
    'watch_slot',
    'open_event',
    /** Adds or removes members, the asker included, or offers spots to all members. */
    'change_players',
    'join_game',
    'pay',
    'challenge',
    'record_result',
    /** Sends a message to a person at the desk. */
    'message_desk',
    /** Any other screen: bookings, ranking, events, kiosks, credit, settings. */
    'open_screen',
  ]),
  /** The court's or kiosk's name, or a list of which one is enough. */
  resource: z.union([z.string(), z.array(z.string())]).optional(),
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

/** What any helpful reply meets, however it is worded. Every check that is given must hold. */
const outcome = z.strictObject({
  /** Each pattern is matched by some card. */
  cards: z.array(cardPattern).optional(),
  /** Every card of this pattern's type matches it, and there is at least one. */
  every_card: cardPattern.optional(),
  /** No card matches any of these. */
  no_cards: z.array(cardPattern).optional(),
  /**
   * The text or a card's label holds each entry, in any letter case. Of an inner list, one is enough.
   * Replies write times as "19:00", dates as "Fri 14 May", money as "$42" or "$10.50", and lengths as "1 h 30" or "90 min".
   */
  says: z.array(z.union([z.string(), z.array(z.string())])).optional(),
  /** Neither the text nor a card's label holds any of these. */
  never_says: z.array(z.string()).optional(),
  /** The text opens with this word. */
  verdict: z.enum(['yes', 'no']).optional(),
  /** It says that it can't help with that, with no booking card and no fact. */
  declines: z.boolean().optional(),
  /** It asks a question back. */
  asks: z.boolean().optional(),
});
export type Outcome = z.output<typeof outcome>;

/** A turn with no checks only sets the scene. With `either`, one of those outcomes must hold as well. */
const turn = outcome.extend({ message: z.string().min(1), either: z.array(outcome).min(2).optional() });

/** One line of a case file. It starts on an empty thread, and no card is ever tapped. */
export const conversation = z.strictObject({
  /** The kind of message, by which scores are grouped. */
  kind: z.string(),
  player: z.enum(['regular', 'newcomer']).default('regular'),
  turns: z.array(turn).min(1),
});
