import { z } from 'zod';
import { newBooking, staffBooking } from './bookings';
import { byId, id, localDate, pageOf, queryFlag } from './fields';
import { defineRoutes } from './route';

/** How far ahead a standing booking can reach. */
export const MAX_STANDING_DAYS = 366;

const weeksFields = {
  /** The last day, included. */
  until: localDate,
  /** The clashing weeks that staff agreed to skip. Any other answers 409 again. */
  skip_dates: z
    .array(localDate)
    .max(Math.ceil(MAX_STANDING_DAYS / 7))
    .optional(),
};

export const newStandingBooking = newBooking
  .pick({
    resource_id: true,
    starts_at: true,
    ends_at: true,
    user_id: true,
    walk_in_name: true,
    walk_in_phone: true,
    player_ids: true,
    guests: true,
    price_cents: true,
    expected_price_cents: true,
  })
  .extend({
    ...weeksFields,
    /** A booking that is already at this place and time, and becomes the first week. */
    booking_id: id.optional(),
  });
export type NewStandingBooking = z.output<typeof newStandingBooking>;

/** The extra field of a 409 `weeks_clash`. */
export const weeksClashDetails = z.object({ dates: z.array(localDate) });

const standingWeeks = z.object({ id, bookings: z.array(staffBooking) });
export type StandingWeeks = z.output<typeof standingWeeks>;

export const standingBooking = z.object({
  id,
  /** Null for a walk-in. */
  user_id: id.nullable(),
  player_name: z.string(),
  resource_id: id,
  resource_name: z.string(),
  /** The day of its first week, which gives its weekday. */
  first_date: localDate,
  time: z.string(),
  minutes: z.int(),
  until: localDate,
  /** Set by staff. With none, each week has the price of its day. */
  price_cents: z.int().nullable(),
  weeks_left: z.int(),
  /** Staff have set its end. */
  ended: z.boolean(),
});
export type StandingBooking = z.output<typeof standingBooking>;

const clashQuery = z.object({ skip_clashes: queryFlag });

export const standingRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/admin/standing-bookings',
    summary: 'Standing bookings that are running or have lately run out, by weekday and time',
    access: 'staff',
    reply: pageOf(standingBooking),
  },
  create: {
    method: 'POST',
    path: '/admin/standing-bookings',
    summary: 'Book one time every week; weeks that clash answer 409 `weeks_clash` until skipped',
    access: 'staff',
    query: clashQuery,
    body: newStandingBooking,
    reply: standingWeeks,
  },
  read: {
    method: 'GET',
    path: '/admin/standing-bookings/:id',
    summary: 'A standing booking with the weeks that have not begun',
    access: 'staff',
    params: byId,
    reply: standingBooking.extend(standingWeeks.shape),
  },
  renew: {
    method: 'POST',
    path: '/admin/standing-bookings/:id/renew',
    summary: 'Add weeks after the last, with its players; returns the new ones',
    access: 'staff',
    params: byId,
    query: clashQuery,
    body: z.object(weeksFields),
    reply: standingWeeks,
  },
  end: {
    method: 'POST',
    path: '/admin/standing-bookings/:id/end',
    summary: 'Cancel the weeks from a date on, that date included; returns them',
    access: 'staff',
    params: byId,
    body: z.object({ from: localDate }),
    reply: standingWeeks,
  },
});
