import { z } from 'zod';
import { offer, place } from './availability';
import { MAX_GUESTS } from './booking-rules';
import { resourceType } from './complex';
import { byId, cents, id, idempotencyHeader, instant, line, pageOf, pageQuery } from './fields';
import { payMethod, paymentStatus } from './payments';
import { defineRoutes } from './route';
import { sport } from './sports';

export const bookingStatus = z.enum(['held', 'confirmed', 'cancelled', 'completed']);
export type BookingStatus = z.output<typeof bookingStatus>;

export const cancelReason = z.enum(['player', 'staff', 'hold_lapsed', 'hold_dropped']);
export type CancelReason = z.output<typeof cancelReason>;

export const booking = place.extend({
  id,
  /** Null for a walk-in. */
  user_id: id.nullable(),
  /** The challenged player, who also sees the booking and can cancel it. */
  opponent_id: id.nullable(),
  resource_type: resourceType,
  resource_name: z.string(),
  sport: sport.nullable(),
  guests: z.array(z.string()),
  status: bookingStatus,
  cancel_reason: cancelReason.nullable(),
  pay_method: payMethod,
  payment_status: paymentStatus,
  price_cents: cents,
  hold_expires_at: instant.nullable(),
  /** The result recorded for it, unless that was voided. */
  match_id: id.nullable(),
  created_at: instant,
});
export type Booking = z.output<typeof booking>;

export const guestNames = z
  .array(line("A guest's name", 60))
  .max(MAX_GUESTS, `You can bring up to ${MAX_GUESTS} guests`);

export const newBooking = place.extend({
  resource_type: resourceType,
  pay_method: payMethod,
  guests: guestNames.nullish().transform((names) => names ?? []),
  /** Staff only: the member to book for. */
  user_id: id.optional(),
  /** Staff only: someone with no account to book for. */
  walk_in_name: line("The walk-in's name", 60).optional(),
});
export type NewBooking = z.output<typeof newBooking>;

/** The extra field of a 409 `slot_taken`. */
export const slotTakenDetails = z.object({ alternatives: z.array(offer) });

export const suggestions = z.object({
  /** What this player usually books; null until they have booked. */
  sport: sport.nullable(),
  items: z.array(offer),
});
export type Suggestions = z.output<typeof suggestions>;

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
    query: pageQuery.extend({ when: z.enum(['upcoming', 'past']).optional() }),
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
    summary: 'Move a booking, or confirm a hold by choosing to pay at the desk',
    params: byId,
    body: z.union(
      [place, z.object({ pay_method: z.literal('desk') })],
      'Give resource_id, starts_at and ends_at to move the booking, or pay_method "desk"',
    ),
    reply: booking,
  },
  cancel: {
    method: 'POST',
    path: '/bookings/:id/cancel',
    summary: 'Cancel a booking or drop a hold',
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
