import { BOOKING_DAYS_AHEAD, KIOSK_PERIODS } from './booking-rules';
import {
  type Calendar,
  MINUTE,
  type Moment,
  type Span,
  minutesIn,
  shiftDate,
  toInstant,
  toMillis,
  weekdayOf,
} from './calendar';
import type { OpeningHours, ResourceType } from './complex';

export type Slot = Span & { time: string };

export type Timetable = { calendar: Calendar; hours: readonly OpeningHours[] };

function hoursOn({ hours }: Timetable, date: string): OpeningHours | undefined {
  const weekday = weekdayOf(date);
  return hours.find((day) => day.weekday === weekday);
}

/** From opening to closing, which may be after midnight. Null on a closed day. */
export function openSpan(timetable: Timetable, date: string): Span | null {
  const day = hoursOn(timetable, date);
  if (!day) return null;
  const closingDate = day.closes <= day.opens ? shiftDate(date, 1) : date;
  return {
    starts_at: timetable.calendar.instantOf(date, day.opens),
    ends_at: timetable.calendar.instantOf(closingDate, day.closes),
  };
}

/** The day under which a moment is listed: 00:30 belongs to yesterday while yesterday's hours still run. */
export function openingDateOf(timetable: Timetable, moment: Moment): string {
  const date = timetable.calendar.dateOf(moment);
  const yesterday = shiftDate(date, -1);
  const lateHours = openSpan(timetable, yesterday);
  return lateHours && toMillis(moment) < Date.parse(lateHours.ends_at) ? yesterday : date;
}

export function slotsOn(timetable: Timetable, type: ResourceType, date: string): Slot[] {
  const { calendar } = timetable;
  const day = hoursOn(timetable, date);
  const open = openSpan(timetable, date);
  if (!day || !open) return [];
  if (type === 'kiosk') {
    return KIOSK_PERIODS.map(({ from, to }) => ({
      starts_at: calendar.instantOf(date, from),
      ends_at: calendar.instantOf(date, to),
      time: from,
    }));
  }
  const step = day.slot_minutes * MINUTE;
  const opens = Date.parse(open.starts_at);
  return Array.from({ length: Math.floor(minutesIn(open) / day.slot_minutes) }, (_, index) => {
    const start = opens + index * step;
    return { starts_at: toInstant(start), ends_at: toInstant(start + step), time: calendar.timeOf(start) };
  });
}

export function lastBookableDate({ calendar }: Timetable, now: number): string {
  return shiftDate(calendar.dateOf(now), BOOKING_DAYS_AHEAD);
}

/** The days that players can book, first the one whose hours run now. */
export function bookableDates(timetable: Timetable, now: number): string[] {
  const last = lastBookableDate(timetable, now);
  const dates: string[] = [];
  for (let date = openingDateOf(timetable, now); date <= last; date = shiftDate(date, 1)) dates.push(date);
  return dates;
}
