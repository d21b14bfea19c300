import { z } from 'zod';
import { type Place, block, spanFields } from './availability';
import { staffBooking } from './bookings';
import { MAX_PAGE_SIZE, byId, done, id, line, localDate, pageOf, pageQuery } from './fields';
import { defineRoutes } from './route';

export const MAX_SEARCH_LENGTH = 60;

export function isSamePlace(a: Place, b: Place): boolean {
  return a.resource_id === b.resource_id && a.starts_at === b.starts_at && a.ends_at === b.ends_at;
}

/** The extra fields of a 409 `bookings_affected`. `shown` stands for that very list, to send back when going ahead. */
export const bookingsAffectedDetails = z.object({ bookings: z.array(staffBooking), shown: z.string() });

const deskDay = z.object({
  date: localDate,
  /** The hours that this day has, or had. Null when closed. */
  open: z.object(spanFields).nullable(),
  /** The day's court and kiosk bookings that aren't cancelled, in order of start. */
  bookings: z.array(staffBooking),
  blocks: z.array(block),
  /** Bookings of any day for which a walk-in has yet to be paid back. */
  refunds_owed: z.array(staffBooking),
  /** What entered the till on this day, whatever it was for. */
  taken_cents: z.int(),
  /** These three are of the day's bookings, whenever they were paid. */
  paid_at_desk_cents: z.int(),
  paid_in_app_cents: z.int(),
  unpaid_cents: z.int(),
});
export type DeskDay = z.output<typeof deskDay>;

/** A booking that a staff change cancelled, whose player has no inbox or e-mail to hear of it. */
const bookingToTell = staffBooking.extend({ why: z.string() });
export type BookingToTell = z.output<typeof bookingToTell>;

export const deskRoutes = defineRoutes({
  day: {
    method: 'GET',
    path: '/admin/desk',
    summary: "A day's bookings with names, its blocks, takings and debts",
    access: 'staff',
    query: z.object({ date: localDate }),
    reply: deskDay,
  },
  search: {
    method: 'GET',
    path: '/admin/bookings',
    summary: "Find bookings by a player's or guest's name, or a phone: the next ones, then the latest",
    access: 'staff',
    query: z.object({ q: line('A name or phone', MAX_SEARCH_LENGTH) }),
    reply: pageOf(staffBooking),
  },
  booking: {
    method: 'GET',
    path: '/admin/bookings/:id',
    summary: 'One booking, with what only staff see',
    access: 'staff',
    params: byId,
    reply: staffBooking,
  },
  markNoShow: {
    method: 'POST',
    path: '/admin/bookings/:id/no-show',
    summary: 'Record that nobody came, or take that back',
    access: 'staff',
    params: byId,
    body: z.object({ no_show: z.boolean() }),
    reply: staffBooking,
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
