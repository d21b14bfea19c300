import { z } from 'zod';
import { spanFields } from './availability';
import { type Calendar, type Span, shiftDate } from './calendar';
import { MAX_RESOURCES, strandingQuery } from './complex';
import { byId, done, id, instant, line, localDate, pageOf, pageQuery } from './fields';
import { defineRoutes } from './route';
import { type Timetable, openSpan, openingDateOf } from './slots';

export const MAX_BLOCK_DAYS = 366;

/** Any event's title fits. */
const MAX_REASON_LENGTH = 80;

function startOfDay(timetable: Timetable, date: string): string {
  const midnight = timetable.calendar.instantOf(date, '00:00');
  const lateClosing = openSpan(timetable, shiftDate(date, -1))?.ends_at ?? midnight;
  return lateClosing > midnight ? lateClosing : midnight;
}

/** All of a day, or of several: from midnight to midnight, or to a closing time that is after it. */
export function daySpan(timetable: Timetable, date: string, lastDate = date): Span {
  return { starts_at: startOfDay(timetable, date), ends_at: startOfDay(timetable, shiftDate(lastDate, 1)) };
}

/** The first and last day that a span touches, and whether it is exactly those days. */
export function daysOf(timetable: Timetable, span: Span): { first: string; last: string; whole: boolean } {
  const first = openingDateOf(timetable, span.starts_at);
  const last = openingDateOf(timetable, Date.parse(span.ends_at) - 1);
  const days = daySpan(timetable, first, last);
  return { first, last, whole: days.starts_at === span.starts_at && days.ends_at === span.ends_at };
}

/** The same wall-clock times, some days later. */
export function daysLater(calendar: Calendar, span: Span, days: number): Span {
  if (days === 0) return { starts_at: span.starts_at, ends_at: span.ends_at };
  const later = (moment: string): string =>
    calendar.instantOf(shiftDate(calendar.dateOf(moment), days), calendar.timeOf(moment));
  return { starts_at: later(span.starts_at), ends_at: later(span.ends_at) };
}

export const newBlock = z.object({
  resource_ids: z.array(id).min(1, 'Choose at least one court or kiosk').max(MAX_RESOURCES),
  ...spanFields,
  reason: line('The reason', MAX_REASON_LENGTH),
  /** Repeats at the same wall-clock time each week, up to and including this date. */
  repeat_weekly_until: localDate.optional(),
  /** The block then moves with that event, and is lifted when it is cancelled. */
  event_id: id.optional(),
});
export type NewBlock = z.output<typeof newBlock>;

/** What is left of the blocks that were made together. Its span is that of the next one. */
export const blockSeries = newBlock
  .omit({ repeat_weekly_until: true, event_id: true })
  .extend({ id, last_starts_at: instant, last_ends_at: instant });
export type BlockSeries = z.output<typeof blockSeries>;

export const blockRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/admin/blocks',
    summary: 'Each series of blocks that has not ended, soonest first',
    access: 'staff',
    query: pageQuery.extend({ series_id: id.optional() }),
    reply: pageOf(blockSeries),
  },
  create: {
    method: 'POST',
    path: '/admin/blocks',
    summary: 'Close courts or kiosks for a time, once or weekly; the id is that of the series',
    access: 'staff',
    query: strandingQuery,
    body: newBlock,
    reply: newBlock.extend({ id }),
  },
  lift: {
    method: 'DELETE',
    path: '/admin/blocks/:id',
    summary: "Lift one block, or by a series' id all of it that has not ended; with a date, only that day",
    access: 'staff',
    params: byId,
    query: z.object({ date: localDate.optional() }),
    reply: done,
  },
});
