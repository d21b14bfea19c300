import { z } from 'zod';
import { offer, place } from './availability';
import { MAX_GUESTS } from './booking-rules';
import { type Span, minutesIn } from './calendar';
import { resourceType } from './complex';
import {
  MAX_PAGE_SIZE,
  asOneLine,
  byId,
  cents,
  id,
  idempotencyHeader,
  instant,
  line,
  pageOf,
  pageQuery,
  text,
} from './fields';
import { balanceFields, payMethod, paymentMethod } from './payments';
import { MAX_GAME_SIZE } from './players';
import { defineRoutes } from './route';
import { sport } from './sports';
import { phoneNumber, player } from './users';

export const bookingStatus = z.enum(['held', 'confirmed', 'cancelled', 'completed']);
export type BookingStatus = z.output<typeof bookingStatus>;

export const cancelReason = z.enum(['player', 'staff', 'hold_lapsed', 'hold_dropped']);
export type CancelReason = z.output<typeof cancelReason>;

export const gamePlayer = player.extend({ share_cents: z.int(), paid_cents: z.int() });
export type GamePlayer = z.output<typeof gamePlayer>;

/** What its reader may do with it is `whyNotAllowed`. */
export const booking = place.extend({
  id,
  /** Its owner. Null for a walk-in. */
  user_id: id.nullable(),
  /** The challenged player, in a challenge's game. */
  opponent_id: id.nullable(),
  challenge_id: id.nullable(),
  resource_type: resourceType,
  resource_name: z.string(),
  /** The court's sport when it was booked. */
  sport: sport.nullable(),
  /** The members in it, the owner first. */
  players: z.array(gamePlayer),
  guests: z.array(z.string()),
  open_spots: z.int(),
  open_note: z.string(),
  /** For the game's link. Null for a kiosk, and for a reader who doesn't play. */
  invite_code: z.string().nullable(),
  status: bookingStatus,
  cancel_reason: cancelReason.nullable(),
  /** The last instant at which a member can cancel or move it. */
  cancel_until: instant,
  /** The notice under which it was made. */
  cancel_notice_hours: z.int(),
  pay_method: payMethod,
  price_cents: z.int(),
  ...balanceFields,
  /** The reader's own share. Staff who don't play get that of one player. */
  share_cents: z.int(),
  hold_expires_at: instant.nullable(),
  /** The standing booking of which it is one week. */
  standing_id: id.nullable(),
  /** The result recorded for it, unless that was voided. */
  match_id: id.nullable(),
  created_at: instant,
});
export type Booking = z.output<typeof booking>;

export const staffBooking = booking.extend({
  /** The owner's or the walk-in's. */
  player_name: z.string(),
  phone: z.string().nullable(),
  note: z.string(),
  no_show: z.boolean(),
  price_set_by_staff: z.boolean(),
  to_pay_back_cents: z.int(),
});
export type StaffBooking = z.output<typeof staffBooking>;

/** A price that staff set survives a staff move of the same length. Undefined when the move is priced anew. */
export function priceKeptInStaffMove(moving: StaffBooking, to: Span): number | undefined {
  return moving.price_set_by_staff && minutesIn(to) === minutesIn(moving) ? moving.price_cents : undefined;
}

/** What a member's own move takes from their credit: the rise in price of a booking that is fully paid. */
export function extraToSettle({ paid_cents, due_cents }: Booking, newPrice: number): number {
  return paid_cents > 0 && due_cents === 0 ? Math.max(0, newPrice - paid_cents) : 0;
}

const guestName = line("A guest's name", 60);
export const guestNames = z.array(guestName).max(MAX_GUESTS, `You can bring up to ${MAX_GUESTS} guests`);
const openNote = text('The note', 80).overwrite(asOneLine);
export const deskNote = text('The note', 300);

const TOO_MANY = `No game has room for more than ${MAX_GAME_SIZE} people`;
const memberIds = z.array(id).max(MAX_GAME_SIZE, TOO_MANY);
const openSpots = z
  .int('Give a number of open spots')
  .min(0, 'Give a number of open spots')
  .max(MAX_GAME_SIZE, TOO_MANY);

const termsFields = {
  open_spots: openSpots.optional(),
  /** Shown to all members while a spot is open. */
  open_note: openNote.optional(),
  /** The price that was shown. Any other is refused with `price_changed`. */
  expected_price_cents: cents.optional(),
};

const staffOnlyFields = {
  /** Someone with no account to book for. */
  walk_in_name: line("The walk-in's name", 60).optional(),
  walk_in_phone: phoneNumber.nullish(),
  price_cents: cents.optional(),
  note: deskNote.optional(),
};

export const newBooking = place.extend({
  resource_type: resourceType,
  pay_method: payMethod,
  guests: guestNames.nullish().transform((names) => names ?? []),
  /** Staff only: the member to book for. */
  user_id: id.optional(),
  ...staffOnlyFields,
  player_ids: memberIds.optional(),
  ...termsFields,
  /** Pays the whole price in the same step. A member can give only `credit`, and gets a hold if theirs is too little. */
  paid_by: paymentMethod.optional(),
});
export type NewBooking = z.output<typeof newBooking>;

export const bookingChanges = place
  .extend({
    pay_method: z.literal('desk'),
    add_ids: memberIds,
    remove_ids: memberIds,
    guests: guestNames,
    ...termsFields,
    ...staffOnlyFields,
  })
  .partial()
  .refine((changes) => Object.keys(changes).length > 0, 'Say what to change')
  .refine(
    ({ resource_id, starts_at, ends_at }) => !resource_id === !starts_at && !resource_id === !ends_at,
    'Give resource_id, starts_at and ends_at to move the booking',
  );
export type BookingChanges = z.output<typeof bookingChanges>;
export type PlayerChanges = Pick<
  BookingChanges,
  'add_ids' | 'remove_ids' | 'guests' | 'open_spots' | 'open_note'
>;

/** The extra field of a 409 `slot_taken`. */
export const slotTakenDetails = z.object({ alternatives: z.array(offer) });

export const suggestions = z.object({
  /** What this player usually books; null until they have booked. */
  sport: sport.nullable(),
  /** Their most played court of each sport. */
  usual_court_ids: z.array(id),
  /** The next chance to play their usual game, on its court or the nearest, with its other players. */
  usual: offer.extend({ players: z.array(player) }).nullable(),
  items: z.array(offer),
});
export type Suggestions = z.output<typeof suggestions>;

export const bookingsQuery = pageQuery.extend({
  when: z.enum(['upcoming', 'past']).optional(),
  standing_id: id.optional(),
  /** Lists only so many of each standing booking's upcoming weeks. */
  standing_weeks: z.coerce.number<number>().int().min(1).max(MAX_PAGE_SIZE).optional(),
});
export type BookingsQuery = z.output<typeof bookingsQuery>;

export const bookingRoutes = defineRoutes({
  create: {
    method: 'POST',
    path: '/bookings',
    summary: 'Book a court or kiosk',
    headers: idempotencyHeader,
    body: newBooking,
    reply: booking,
  },
  list: {
    method: 'GET',
    path: '/bookings',
    summary: 'Your bookings: upcoming ones soonest first, otherwise latest first',
    query: bookingsQuery,
    reply: pageOf(booking),
  },
  suggestions: {
    method: 'GET',
    path: '/bookings/suggestions',
    summary: 'Free slots soon, favouring what you usually book',
    reply: suggestions,
  },
  read: { method: 'GET', path: '/bookings/:id', summary: 'One booking', params: byId, reply: booking },
  update: {
    method: 'PATCH',
    path: '/bookings/:id',
    summary: 'Move or extend a booking, change its players, or confirm a hold by choosing to pay at the desk',
    params: byId,
    body: bookingChanges,
    reply: booking,
  },
  cancel: {
    method: 'POST',
    path: '/bookings/:id/cancel',
    summary: 'Cancel a booking or drop a hold',
    headers: idempotencyHeader,
    params: byId,
    reply: booking,
  },
  calendarFile: {
    method: 'GET',
    path: '/bookings/:id/calendar',
    summary: 'The booking as the text of an .ics file',
    params: byId,
    reply: z.object({ filename: z.string(), ics: z.string() }),
  },
});
