import {
  type Span,
  type Timetable,
  minutesIn,
  minutesOfDay,
  shiftDate,
  weekdayOf,
} from '@sports-complex/contract';
import type { Context } from '../ability';
import type { CourtSearch, TimeWindow } from '../request';
import {
  type Clause,
  type Detail,
  MIDNIGHT,
  NOON,
  type TimeWish,
  detailsOf,
  says,
  settleTime,
  timeAfter,
  valuesOf,
} from '../understand';

/** "A court for 4" counts players; "a court for 7" names the hour. */
const MAX_PLAYERS = 4;
const LEADS_TO_A_COUNT = [
  'is',
  'are',
  'theres',
  'on',
  'got',
  'have',
  'all',
  'a',
  'our',
  'usual',
  'only',
  'top',
  'other',
  'number',
];
const FOLLOWS_AN_HOUR =
  /^(?:[.,?]|then|please|instead|if|is|would|works?|suits?|ok|on|for|with|one|and|or|but|so|too|rather|maybe|though|to|thanks|not|i|we|same|free|sharp|actually|padel|tennis|beach|game|slot|booking|that|this|at|in|only|even|alright|fine|good|possible|any|available|better|sounds|will|ish|now|$)$/;

/** Minutes since the midnight before the complex opened: 01:00 comes after 23:00 when hours run that late. */
export function minutesIntoDay({ hours }: Timetable, date: string, time: string): number {
  const day = hours.find(({ weekday }) => weekday === weekdayOf(date));
  const isAfterMidnight =
    time === '00:00'
      ? day?.opens !== time
      : day && day.closes <= day.opens && time <= day.closes && time < day.opens;
  return minutesOfDay(time) + (isAfterMidnight ? MIDNIGHT : 0);
}

/** By how many minutes a slot lies outside the window; 0 when it fits. */
export function distanceFrom(
  timetable: Timetable,
  window: TimeWindow | null,
  slot: Span & { date: string; time: string },
): number {
  if (!window) return 0;
  const start = minutesIntoDay(timetable, slot.date, slot.time);
  const from = window.from ? minutesIntoDay(timetable, slot.date, window.from) : 0;
  if (window.kind === 'at') return Math.abs(start - from);
  const to = window.to ? minutesIntoDay(timetable, slot.date, window.to) : Infinity;
  return Math.max(0, from - start, start + minutesIn(slot) - (to <= from ? to + MIDNIGHT : to));
}

/** A bare number as a time, unless its neighbours show that it counts something: "my kid is 9". */
export function hourOf({ words, details }: Clause, { value, from, to }: Detail<'number'>): TimeWish | null {
  const before = words[from - 1] ?? '';
  const counts =
    (LEADS_TO_A_COUNT.includes(before) && from > 1) || (before === 'for' && value <= MAX_PLAYERS);
  if (
    value < 1 ||
    value > 23 ||
    counts ||
    !(FOLLOWS_AN_HOUR.test(words[to] ?? '') || details.some((next) => next.from === to))
  )
    return null;
  return { kind: 'at', from: { minutes: value * 60, settled: value >= 12 }, to: null };
}

/** "7" and "evening", said apart, are one time. */
export function combined(wishes: (TimeWish | null | undefined)[]): TimeWish | null {
  const [start, range] = [
    wishes.find((wish) => wish?.kind === 'at'),
    wishes.find((wish) => wish?.kind === 'range'),
  ];
  if (!start?.from || start.from.settled || !range) return start ?? range ?? null;
  const minutes = start.from.minutes + ((range.from?.minutes ?? 0) >= NOON ? NOON : 0);
  return { ...start, from: { minutes, settled: true } };
}

export function timeWishOf(clause: Clause): TimeWish | null {
  const { time } = clause.when;
  if (detailsOf(clause, 'time').some(({ mark }) => mark.includes('TIME'))) return time;
  const wish = combined([time, ...detailsOf(clause, 'number').map((number) => hourOf(clause, number))]);
  const unwanted = detailsOf(clause, 'time', 'excluded', 'unable')[0]?.when?.time;
  const hasOneEnd = unwanted?.kind === 'range' && !(unwanted.from && unwanted.to);
  return wish ?? (hasOneEnd ? { kind: 'range', from: unwanted.to, to: unwanted.from } : null);
}

export function settled(
  wish: TimeWish | null,
  { catalog, now }: Context,
  dates: string[],
  near?: string | null,
): TimeWindow | null {
  return wish && settleTime(wish, { timetable: catalog, now, dates, near });
}

/** The length that is asked for: "90 minutes", "another half hour", "double it", or "until 12" of a game at 10. */
export function lengthOf(clause: Clause, start: string | null, current: number): number | null {
  const { minutes, time } = clause.when;
  if (minutes) return minutes + (says(clause, 'extra') ? current : 0);
  const [hours = 0] = valuesOf(clause, 'number');
  if (hours > 0 && hours < MAX_PLAYERS && detailsOf(clause, 'length', 'unable', 'aside').length > 0)
    return hours * 60;
  if (says(clause, 'double')) return 2 * current;
  const end = says(clause, 'until') && (time?.kind === 'at' ? time.from : !time?.from && time?.to);
  const length = start && end ? timeAfter(minutesOfDay(start), end).minutes - minutesOfDay(start) : 0;
  return length > 0 && length <= NOON / 3 ? length : null;
}

export const datesIn = (details: Detail[]): string[] => details.flatMap(({ when }) => when?.dates ?? []);

/** "Not monday" rules out every Monday, and "not today" only today. */
export function isRuledOut(clause: Clause, date: string): boolean {
  return detailsOf(clause, 'day', 'excluded', 'unable').some(({ when }) =>
    when?.dates.some((one) => (when.namesWeekday ? weekdayOf(one) === weekdayOf(date) : one === date)),
  );
}

/** The days that are asked for, given those under discussion. */
export function datesAfter(
  clause: Clause,
  before: string[],
  { dates, namesWeekday } = clause.when,
): string[] {
  const wanted = (days: string[]): string[] =>
    days.filter((date) => (days.length === 1 && dates.length === 1 ? true : !isRuledOut(clause, date)));
  const step = (days: string[], by: number): string[] => days.map((date) => shiftDate(date, by));
  const isBeside = (day: string): boolean => [-1, 0, 1].some((days) => before.includes(shiftDate(day, days)));
  const sameWeekday = dates.filter((date) => before.map(weekdayOf).includes(weekdayOf(date)));
  if (before.length > 0 && (!namesWeekday || sameWeekday.length > 0) && !clause.words.includes('tomorrow')) {
    if (says(clause, 'next_day')) return step(before.slice(-1), 1);
    if (says(clause, 'previous_day')) return step(before.slice(0, 1), -1);
    if (says(clause, 'week_on')) return step(before, 7);
    if (says(clause, 'week_back')) return step(before, -7);
  }
  if (sameWeekday.length > 0 && dates.length > 2 && says(clause, 'same')) return sameWeekday;
  // While next week is under discussion, "thursday" is that week's.
  const inWeek = dates.map((date) =>
    namesWeekday && !isBeside(date) && isBeside(shiftDate(date, 7)) ? shiftDate(date, 7) : date,
  );
  if (dates.length > 0) return wanted(inWeek);
  return says(clause, 'any_day') ? [] : wanted(before);
}

/** Of a game that was played, "sunday" and "the 4th" are the last ones. */
export function pastDates({ dates, namesWeekday }: Clause['when'], today: string): string[] {
  const lastMonth = Array.from({ length: 31 }, (_, days) => shiftDate(today, -days));
  return dates.flatMap((date) => {
    if (namesWeekday || dates.length === 2) return [date, shiftDate(date, -7)].filter((day) => day <= today);
    return date <= today ? date : (lastMonth.find((day) => day.slice(8) === date.slice(8)) ?? date);
  });
}

export function orderOf(clause: Clause): CourtSearch['order'] | null {
  if (says(clause, 'cheapest', 'off_peak')) return 'cheapest';
  return says(clause, 'soonest') ? 'soonest' : says(clause, 'latest') ? 'latest' : null;
}
