import {
  EVENT_TYPES,
  id,
  localDate,
  localTime,
  resourceType,
  setScore,
  sport,
} from '@sports-complex/contract';
import { z } from 'zod';

/** A start time (`at`), or a range that may be open at one end. */
const timeWindow = z.object({
  kind: z.enum(['at', 'range']),
  from: localTime.nullable(),
  to: localTime.nullable(),
});
export type TimeWindow = z.output<typeof timeWindow>;

const optional = <Schema extends z.ZodType>(schema: Schema): z.ZodDefault<z.ZodNullable<Schema>> =>
  schema.nullable().default(null);

/** Which side of an intent is asked about. The first is the default. */
const about = <const Facet extends string>(
  ...facets: [Facet, ...Facet[]]
): { about: z.ZodType<Facet, unknown> } => ({
  about: z.enum(facets).catch(facets[0]),
});

/** No dates means any day, and no time any time. */
const when = { dates: z.array(localDate).default([]), time: optional(timeWindow) };
const where = { sport: optional(sport), resource_ids: optional(z.array(id)) };
const flag = z.boolean().default(false);
const ids = z.array(id).default([]);
const minutes = optional(z.int());
const covered = optional(z.boolean());
const order = z.enum(['spread', 'soonest', 'latest', 'cheapest']).default('spread');
/** For each name, the members whom it fits. */
const people = z.array(z.array(id)).default([]);

/** Which of the member's bookings is meant. */
const bookingFilter = z.object({
  ...when,
  ...where,
  people,
  /** Of the games with Ana, "Ana's game" is the one that she booked. */
  owner_ids: ids,
  type: optional(resourceType),
  booking_ids: optional(z.array(id)),
});
export type BookingFilter = z.output<typeof bookingFilter>;
export const ANY_BOOKING = bookingFilter.parse({});
const which = bookingFilter.prefault({});

/** What isn't given stays as it is. */
const moveTarget = z.object({
  ...when,
  ...where,
  covered,
  minutes,
  shift_minutes: optional(z.int()),
  other_court: flag,
  resize: optional(z.enum(['longer', 'shorter'])),
});
export type MoveTarget = z.output<typeof moveTarget>;

const FIELDS = {
  find_court: {
    ...about('search', 'usual', 'quiet'),
    ...when,
    ...where,
    covered,
    minutes,
    order,
    people,
    /** How many courts must be free at once. */
    courts: z.int().default(1),
    /** Sports ruled out, when none is named. */
    except: z.array(sport).default([]),
    /** Start instants that were already offered. */
    skip: z.array(z.string()).default([]),
    /** The days of the game to repeat, if that isn't the usual one. */
    like: z.array(localDate).default([]),
    preferred_court: optional(id),
    priced: flag,
  },
  find_kiosk: {
    ...about('search', 'info'),
    ...when,
    resource_ids: where.resource_ids,
    size: optional(z.int()),
    order,
  },
  watch_slot: { ...about('watch', 'mine'), ...when, sport: where.sport },
  my_bookings: {
    ...about('list', 'check', 'who', 'cost', 'covered', 'past'),
    which /** What a "yes" would mean: covered, paid or booked; null if that isn't clear. */,
    expects: optional(z.boolean()),
  },
  cancel_booking: { which, all: flag },
  cancel_policy: { which: optional(bookingFilter) },
  move_booking: { ...about('place', 'length'), which, to: moveTarget.prefault({}) },
  change_players: {
    ...about('add', 'remove', 'swap', 'open', 'leave', 'close'),
    which,
    people,
    spots: optional(z.int()),
  },
  open_games: { ...about('find', 'join', 'about'), which },
  pay: {
    ...about('methods', 'credit', 'owed', 'pay', 'share', 'top_up', 'history'),
    which: optional(bookingFilter),
    event_id: optional(id),
  },
  prices: {
    ...about('price', 'peak', 'each'),
    ...when,
    ...where,
    covered,
    minutes,
    type: optional(resourceType),
    /** How many share the price. */
    size: optional(z.int()),
    /** It asks about the cards on offer. */
    offered: flag,
  },
  hours: { dates: when.dates, ...where, asks: optional(z.enum(['closed', 'closing', 'moment', 'holiday'])) },
  venue: {
    ...about('sports', 'covered', 'address', 'phone'),
    ...where,
    covered,
    other_sport: optional(z.string()),
  },
  booking_rules: {
    ...about('all', 'ahead', 'limit', 'length', 'guests', 'holds', 'kiosks', 'how', 'other'),
    sport: where.sport,
    dates: when.dates,
  },
  events: {
    ...about(
      'list',
      'about',
      'when',
      'fee',
      'deadline',
      'places',
      'who',
      'mine',
      'enter',
      'leave',
      'partner',
      'ask',
    ),
    dates: when.dates,
    sport: where.sport,
    type: optional(z.enum(EVENT_TYPES)),
    event_id: optional(id),
    people,
    /** What its description or rules say to the question. */
    passage: optional(z.string()),
  },
  standing: { ...about('mine', 'top', 'season'), sport: where.sport, people },
  results: { dates: when.dates, sport: where.sport, people },
  points_rules: about('points', 'confirming'),
  record_result: {
    ...about('record', 'dispute'),
    which,
    partners: people,
    opponents: people,
    /** As typed. `won` says whose they are. */
    sets: z.array(setScore).default([]),
    won: optional(z.boolean()),
  },
  challenge: { ...about('send', 'mine', 'how'), ...when, sport: where.sport, people },
  account: about('settings', 'friends'),
  /** `close` offers the facts' topics to choose from, and `again` has nothing more than the facts just given. */
  facility: {
    fact_ids: ids,
    which: optional(bookingFilter),
    manner: z.enum(['quote', 'close', 'again']).default('quote'),
  },
  needs_staff: { ...about('other', 'late', 'person', 'standing', 'lesson'), text: z.string(), fact_ids: ids },
  other_people: { people },
  talk: {
    ...about(
      'unclear',
      'greeting',
      'thanks',
      'help',
      'off_topic',
      'maybe_off_topic',
      'override',
      'only_you',
      'no_offer',
      'unread',
    ),
    words: z.array(z.string()).default([]),
  },
};

export type Intent = keyof typeof FIELDS;
type Fields<I extends Intent> = z.ZodObject<(typeof FIELDS)[I]>;
export type RequestOf<I extends Intent> = { [Each in I]: { intent: Each } & z.output<Fields<Each>> }[I];
export type AssistantRequest = RequestOf<Intent>;
export type CourtSearch = RequestOf<'find_court'>;

const SCHEMAS = new Map<string, z.ZodType>(
  Object.entries(FIELDS).map(([intent, fields]) => [
    intent,
    z.object({ ...fields, intent: z.literal(intent) }),
  ]),
);

export const assistantRequest = z.custom<AssistantRequest>(
  (value) => SCHEMAS.get((value as AssistantRequest | null)?.intent ?? '')?.safeParse(value).success,
);

export function facetsOf(intent: Intent): string[] {
  const { about: schema } = FIELDS[intent] as { about?: z.ZodCatch<z.ZodEnum> };
  return schema?.unwrap().options.map(String) ?? [];
}

/** A request, with defaults for whatever isn't given. */
export function request<I extends Intent>(
  intent: I,
  fields: Omit<z.input<Fields<I>>, 'about'> & { about?: string | null },
): RequestOf<I> {
  return SCHEMAS.get(intent)!.parse({ about: null, ...fields, intent }) as RequestOf<I>;
}
