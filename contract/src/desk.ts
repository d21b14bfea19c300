import { z } from 'zod';
import { spanFields } from './availability';
import { booking } from './bookings';
import { MAX_RESOURCES, strandingQuery } from './complex';
import { byId, done, id, instant, line, localDate, pageOf, pageQuery } from './fields';
import { defineRoutes } from './route';

export const MAX_BLOCK_DAYS = 366;

export const deskBooking = booking.extend({
  /** The member's or the walk-in's name. */
  player_name: z.string(),
  no_show: z.boolean(),
});
export type DeskBooking = z.output<typeof deskBooking>;

/** The extra field of a 409 `bookings_affected`. */
export const bookingsAffectedDetails = z.object({ bookings: z.array(deskBooking) });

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

export const newBlock = z.object({
  resource_ids: z.array(id).min(1, 'Choose at least one court or kiosk').max(MAX_RESOURCES),
  ...spanFields,
  reason: line('The reason', 60),
  /** Repeats at the same wall-clock time each week, up to and including this date. */
  repeat_weekly_until: localDate.optional(),
});
export type NewBlock = z.output<typeof newBlock>;

/** What is left of the blocks that were made together. Its span is that of the next one. */
export const blockSeries = newBlock
  .omit({ repeat_weekly_until: true })
  .extend({ id, last_starts_at: instant });
export type BlockSeries = z.output<typeof blockSeries>;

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
  blocks: {
    method: 'GET',
    path: '/admin/blocks',
    summary: 'Each series of blocks that has not ended, soonest first',
    access: 'staff',
    query: pageQuery,
    reply: pageOf(blockSeries),
  },
  createBlock: {
    method: 'POST',
    path: '/admin/blocks',
    summary: 'Close courts or kiosks for a time, once or weekly; the id is that of the series',
    access: 'staff',
    query: strandingQuery,
    body: newBlock,
    reply: newBlock.extend({ id }),
  },
  removeBlock: {
    method: 'DELETE',
    path: '/admin/blocks/:id',
    summary: "Lift one block, or by a series' id all of it that has not ended",
    access: 'staff',
    params: byId,
    reply: done,
  },
});
