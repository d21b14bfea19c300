import { z } from 'zod';
import { booking } from './bookings';
import { MAX_PAGE_SIZE, byId, done, id, localDate, pageOf, pageQuery } from './fields';
import { defineRoutes } from './route';

export const deskBooking = booking.extend({
  /** The member's or the walk-in's name. */
  player_name: z.string(),
  no_show: z.boolean(),
});
export type DeskBooking = z.output<typeof deskBooking>;

/** The extra fields of a 409 `bookings_affected`. `shown` stands for that very list, to send back when going ahead. */
export const bookingsAffectedDetails = z.object({ bookings: z.array(deskBooking), shown: z.string() });

export const deskDay = z.object({
  date: localDate,
  /** The day's court and kiosk bookings that aren't cancelled. */
  bookings: z.array(deskBooking),
  /** Walk-ins of any day who paid, were cancelled and have yet to be paid back. */
  refunds_owed: z.array(deskBooking),
  paid_at_desk_cents: z.int(),
  paid_in_app_cents: z.int(),
  unpaid_cents: z.int(),
});
export type DeskDay = z.output<typeof deskDay>;

/** A booking that a staff change cancelled, whose player has no inbox or e-mail to hear of it. */
export const bookingToTell = deskBooking.extend({ why: z.string() });
export type BookingToTell = z.output<typeof bookingToTell>;

export const deskRoutes = defineRoutes({
  day: {
    method: 'GET',
    path: '/admin/desk',
    summary: "A day's bookings with names, takings and debts",
    access: 'staff',
    query: z.object({ date: localDate }),
    reply: deskDay,
  },
  markPaid: {
    method: 'POST',
    path: '/admin/bookings/:id/paid',
    summary: 'Record that a booking was paid at the desk, or take that back',
    access: 'staff',
    params: byId,
    body: z.object({ paid: z.boolean() }),
    reply: deskBooking,
  },
  markNoShow: {
    method: 'POST',
    path: '/admin/bookings/:id/no-show',
    summary: 'Record that nobody came, or take that back',
    access: 'staff',
    params: byId,
    body: z.object({ no_show: z.boolean() }),
    reply: deskBooking,
  },
  markPaidBack: {
    method: 'POST',
    path: '/admin/bookings/:id/paid-back',
    summary: 'Record that a cancelled walk-in got their money back',
    access: 'staff',
    params: byId,
    reply: deskBooking,
  },
  toTell: {
    method: 'GET',
    path: '/admin/to-tell',
    summary: 'Cancelled bookings whose players staff have yet to tell, soonest first',
    access: 'staff',
    query: pageQuery,
    reply: pageOf(bookingToTell),
  },
  markTold: {
    method: 'POST',
    path: '/admin/told',
    summary: 'Record that the players of these cancelled bookings have been told',
    access: 'staff',
    body: z.object({ booking_ids: z.array(id).min(1).max(MAX_PAGE_SIZE) }),
    reply: done,
  },
});
