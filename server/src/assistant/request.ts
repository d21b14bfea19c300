import { EVENT_TYPES, id, localDate, localTime, resourceType, sport } from '@sports-complex/contract';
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

/** No dates means any day, and no time any time. */
const when = { dates: z.array(localDate).max(31).default([]), time: optional(timeWindow) };
const anySport = { sport: optional(sport) };
const anyResource = { resource_ids: optional(z.array(id)) };
const order = z.enum(['spread', 'soonest', 'latest', 'cheapest']).default('spread');

export const courtSearch = z.object({
  intent: z.literal('find_court'),
  ...when,
  ...anySport,
  ...anyResource,
  minutes: optional(z.int().positive()),
  order,
  /** How many courts must be free at once. */
  courts: z.int().positive().default(1),
  /** Sports ruled out, when none is named. */
  except: z.array(sport).default([]),
  /** Start instants that were already offered. */
  skip: z.array(z.string()).default([]),
});
export type CourtSearch = z.output<typeof courtSearch>;

export const kioskSearch = z.object({
  intent: z.literal('find_kiosk'),
  ...when,
  ...anyResource,
  people: optional(z.int()),
  order,
});
export type KioskSearch = z.output<typeof kioskSearch>;

/** Which of the member's upcoming bookings is meant. */
export const bookingFilter = z.object({
  ...when,
  ...anySport,
  ...anyResource,
  type: optional(resourceType),
  booking_id: optional(id),
});
export type BookingFilter = z.output<typeof bookingFilter>;

/** What isn't given stays as it is. */
const moveTarget = z.object({
  ...when,
  ...anyResource,
  minutes: optional(z.int().positive()),
  shift_minutes: optional(z.int()),
});
export type MoveTarget = z.output<typeof moveTarget>;

const bookingRule = z.enum(['limits', 'length', 'guests', 'holds', 'cancelling', 'kiosks']);
export type BookingRule = z.output<typeof bookingRule>;

export const assistantRequest = z.discriminatedUnion('intent', [
  courtSearch,
  kioskSearch,
  z.object({ intent: z.literal('watch_slot'), ...when, ...anySport }),
  z.object({ intent: z.literal('my_bookings'), which: bookingFilter }),
  z.object({ intent: z.literal('cancel_booking'), which: bookingFilter }),
  z.object({ intent: z.literal('move_booking'), which: bookingFilter, to: moveTarget }),
  z.object({
    intent: z.literal('events'),
    dates: when.dates,
    ...anySport,
    event_id: optional(id),
    type: optional(z.enum(EVENT_TYPES)),
    mine: z.boolean().default(false),
    /** Only the time, fee or places were asked for. */
    brief: z.boolean().default(false),
  }),
  z.object({ intent: z.literal('hours'), dates: when.dates }),
  z.object({
    intent: z.literal('prices'),
    ...anySport,
    ...anyResource,
    type: optional(resourceType),
    minutes: optional(z.int().positive()),
    /** How many share the price. */
    people: optional(z.int().positive()),
  }),
  z.object({ intent: z.literal('courts'), ...anySport, unknown_sport: optional(z.string()) }),
  z.object({ intent: z.literal('standing'), ...anySport }),
  z.object({ intent: z.literal('unclear_when'), ...anySport }),
  /** The facts that answer the question: none when staff have written nothing on it. */
  z.object({ intent: z.literal('facility'), fact_ids: z.array(id) }),
  /** `more_on` asks further about the facts just given, and `needs_staff` adds how to reach the desk. */
  z.object({ intent: z.enum(['more_on', 'needs_staff']), fact_ids: z.array(id) }),
  /** No rules named means all of them. */
  z.object({ intent: z.literal('booking_rules'), rules: z.array(bookingRule).default([]) }),
  /** One of the cards just offered, by its place in that reply. */
  z.object({ intent: z.literal('choose'), index: optional(z.int()), insists: z.boolean() }),
  z.object({
    intent: z.enum([
      'cancel_policy',
      'payment',
      'points_rules',
      'record_result',
      'challenge',
      'account',
      'greeting',
      'thanks',
      'help',
      'override',
      'other_people',
      'off_topic',
      'unclear',
      'my_watches',
      'recurring',
      'event_fees',
    ]),
  }),
]);
export type AssistantRequest = z.output<typeof assistantRequest>;
export type RequestOf<Intent> = Extract<AssistantRequest, { intent: Intent }>;
