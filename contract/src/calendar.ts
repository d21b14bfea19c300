export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** An ISO 8601 instant, or milliseconds since the epoch. */
export type Moment = string | number;

export type Span = { starts_at: string; ends_at: string };

/** The complex's wall clock, whatever the zone of the phone or the server. */
export type Calendar = {
  /** "2027-03-10" */
  dateOf(moment: Moment): string;
  /** "18:00" */
  timeOf(moment: Moment): string;
  /** A time that a clock change repeats is its first; one that it skips moves forward. */
  instantOf(date: string, time: string): string;
};

/** From `from` on, the complex's clocks are `minutes` ahead of UTC. */
export type UtcOffset = { from: string; minutes: number };

export function toMillis(moment: Moment): number {
  return typeof moment === 'number' ? moment : Date.parse(moment);
}

export function toInstant(millis: number): string {
  return new Date(millis).toISOString();
}

export function shiftDate(date: string, days: number): string {
  return toInstant(Date.parse(date) + days * DAY).slice(0, 10);
}

/** 0 is Sunday. */
export function weekdayOf(date: string): number {
  return new Date(date).getUTCDay();
}

export function daysBetween(fromDate: string, toDate: string): number {
  return (Date.parse(toDate) - Date.parse(fromDate)) / DAY;
}

export function minutesOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

export function minutesIn(span: Span): number {
  return (Date.parse(span.ends_at) - Date.parse(span.starts_at)) / MINUTE;
}

/** Spans that only touch don't overlap. */
export function overlaps(a: Span, b: Span): boolean {
  return a.starts_at < b.ends_at && b.starts_at < a.ends_at;
}

export function contains(outer: Span, inner: Span): boolean {
  return outer.starts_at <= inner.starts_at && inner.ends_at <= outer.ends_at;
}

export function createCalendar(offsetMinutesAt: (millis: number) => number): Calendar {
  function wallClock(moment: Moment): string {
    const millis = toMillis(moment);
    return toInstant(millis + offsetMinutesAt(millis) * MINUTE);
  }
  return {
    dateOf: (moment) => wallClock(moment).slice(0, 10),
    timeOf: (moment) => wallClock(moment).slice(11, 16),
    instantOf(date, time) {
      const wall = Date.parse(date) + minutesOfDay(time) * MINUTE;
      const before = offsetMinutesAt(wall - DAY);
      const fitting = [before, offsetMinutesAt(wall + DAY)].find(
        (offset) => offsetMinutesAt(wall - offset * MINUTE) === offset,
      );
      return toInstant(wall - (fitting ?? before) * MINUTE);
    },
  };
}

/** For phones, whose JavaScript engine may know no time zones: the server sends the offsets. */
export function calendarFromOffsets(offsets: readonly UtcOffset[]): Calendar {
  const latestFirst = offsets.map(({ from, minutes }) => ({ from: Date.parse(from), minutes })).reverse();
  return createCalendar(
    (millis) => (latestFirst.find(({ from }) => from <= millis) ?? offsets[0])?.minutes ?? 0,
  );
}
