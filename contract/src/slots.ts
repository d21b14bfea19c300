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

export type Slot = Readonly<Span & { time: string }>;

export type Timetable = { readonly calendar: Calendar; readonly hours: readonly OpeningHours[] };

type DayPlan = Record<ResourceType, readonly Slot[]> & { open: Span | null };

const CLOSED: DayPlan = { open: null, court: [], kiosk: [] };
const MAX_KEPT_DAYS = 400;

function planDay({ calendar, hours }: Timetable, date: string): DayPlan {
  const weekday = weekdayOf(date);
  const day = hours.find((other) => other.weekday === weekday);
  if (!day) return CLOSED;
  const open = {
    starts_at: calendar.instantOf(date, day.opens),
    ends_at: calendar.instantOf(day.closes <= day.opens ? shiftDate(date, 1) : date, day.closes),
  };
  const step = day.slot_minutes * MINUTE;
  return {
    open,
    court: Array.from({ length: Math.floor(minutesIn(open) / day.slot_minutes) }, (_, index) => {
      const start = Date.parse(open.starts_at) + index * step;
      return { starts_at: toInstant(start), ends_at: toInstant(start + step), time: calendar.timeOf(start) };
    }),
    kiosk: KIOSK_PERIODS.map(({ from, to }) => ({
      starts_at: calendar.instantOf(date, from),
      ends_at: calendar.instantOf(date, to),
      time: from,
    })),
  };
}

/** Every booking and search asks about the same few days. */
const plans = new WeakMap<Timetable, Map<string, DayPlan>>();

function planOf(timetable: Timetable, date: string): DayPlan {
  const days = plans.get(timetable) ?? new Map<string, DayPlan>();
  const kept = days.get(date);
  if (kept) return kept;
  if (days.size >= MAX_KEPT_DAYS) days.clear();
  const plan = planDay(timetable, date);
  plans.set(timetable, days.set(date, plan));
  return plan;
}

/** From opening to closing, which may be after midnight. Null on a closed day. */
export function openSpan(timetable: Timetable, date: string): Readonly<Span> | null {
  return planOf(timetable, date).open;
}

/** The day under which a moment is listed: 00:30 belongs to yesterday while yesterday's hours still run. */
export function openingDateOf(timetable: Timetable, moment: Moment): string {
  const date = timetable.calendar.dateOf(moment);
  const yesterday = shiftDate(date, -1);
  const lateHours = openSpan(timetable, yesterday);
  return lateHours && toMillis(moment) < Date.parse(lateHours.ends_at) ? yesterday : date;
}

export function slotsOn(timetable: Timetable, type: ResourceType, date: string): Slot[] {
  return [...planOf(timetable, date)[type]];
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
