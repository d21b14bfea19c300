import {
  type Calendar,
  MINUTE,
  type Moment,
  type Span,
  minutesIn,
  overlaps,
  shiftDate,
  toInstant,
  toMillis,
  weekdayOf,
} from './calendar';
import type { OpeningHours, ResourceType } from './complex';
import type { HouseRules } from './house-rules';

export type Slot = Readonly<Span & { time: string }>;

export type Timetable = {
  readonly calendar: Calendar;
  readonly hours: readonly OpeningHours[];
  readonly rules: HouseRules;
};

const MAX_KEPT_DAYS = 800;

/** Remembers what is worked out for a day: every booking and search asks about the same few. */
export function perDay<Source extends object, T>(
  compute: (source: Source, date: string) => T,
): (source: Source, date: string) => T {
  const kept = new WeakMap<Source, Map<string, T>>();
  return (source, date) => {
    const days = kept.get(source) ?? new Map<string, T>();
    if (days.has(date)) return days.get(date) as T;
    if (days.size >= MAX_KEPT_DAYS) days.clear();
    const value = compute(source, date);
    kept.set(source, days.set(date, value));
    return value;
  };
}

export function hoursOn({ hours }: Timetable, date: string): OpeningHours | undefined {
  const weekday = weekdayOf(date);
  return hours.find((day) => day.weekday === weekday);
}

function spanFrom(calendar: Calendar, date: string, from: string, to: string): Span {
  return {
    starts_at: calendar.instantOf(date, from),
    ends_at: calendar.instantOf(to <= from ? shiftDate(date, 1) : date, to),
  };
}

/** From opening to closing, which may be after midnight. Null on a closed day. */
export const openSpan = perDay((timetable: Timetable, date): Readonly<Span> | null => {
  const day = hoursOn(timetable, date);
  return day ? spanFrom(timetable.calendar, date, day.opens, day.closes) : null;
});

/**
 * Two times of a day as the complex means them. Where Friday closes at 02:00, Friday's 01:00 is early on
 * Saturday. An end at or before the start is on the next day.
 */
export function spanOn(timetable: Timetable, date: string, from: string, to: string): Span {
  const day = hoursOn(timetable, date);
  const isAfterMidnight = day && day.closes <= day.opens && from < day.closes;
  return spanFrom(timetable.calendar, isAfterMidnight ? shiftDate(date, 1) : date, from, to);
}

/** The day under which a moment is listed: 00:30 belongs to yesterday while yesterday's hours still run. */
export function openingDateOf(timetable: Timetable, moment: Moment): string {
  const date = timetable.calendar.dateOf(moment);
  const yesterday = shiftDate(date, -1);
  const lateHours = openSpan(timetable, yesterday);
  return lateHours && toMillis(moment) < Date.parse(lateHours.ends_at) ? yesterday : date;
}

const courtSlotsOn = perDay((timetable: Timetable, date): readonly Slot[] => {
  const [day, open] = [hoursOn(timetable, date), openSpan(timetable, date)];
  if (!day || !open) return [];
  const step = day.slot_minutes * MINUTE;
  return Array.from({ length: Math.floor(minutesIn(open) / day.slot_minutes) }, (_, index) => {
    const start = Date.parse(open.starts_at) + index * step;
    const time = timetable.calendar.timeOf(start);
    return { starts_at: toInstant(start), ends_at: toInstant(start + step), time };
  });
});

/** The kiosk periods that overlap a day's opening hours, in order. */
export const periodsOn = perDay((timetable: Timetable, date): readonly (Slot & { name: string })[] => {
  const open = openSpan(timetable, date);
  return timetable.rules.kiosk_periods
    .map(({ name, from, to }) => ({ ...spanOn(timetable, date, from, to), time: from, name }))
    .filter((period) => open && overlaps(period, open) && minutesIn(period) > 0)
    .filter((period) => openingDateOf(timetable, period.starts_at) === date)
    .sort((a, b) => a.starts_at.localeCompare(b.starts_at));
});

export function slotsOn(timetable: Timetable, type: ResourceType, date: string): Slot[] {
  return [...(type === 'court' ? courtSlotsOn : periodsOn)(timetable, date)];
}

export function lastBookableDate({ calendar, rules }: Timetable, now: number): string {
  return shiftDate(calendar.dateOf(now), rules.days_ahead);
}

/** The days that players can book, first the one whose hours run now. */
export function bookableDates(timetable: Timetable, now: number): string[] {
  const last = lastBookableDate(timetable, now);
  const dates: string[] = [];
  for (let date = openingDateOf(timetable, now); date <= last; date = shiftDate(date, 1)) dates.push(date);
  return dates;
}
