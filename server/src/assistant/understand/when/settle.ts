import { type Timetable, minutesOfDay, slotsOn, weekdayOf } from '@sports-complex/contract';
import type { TimeWindow } from '../../request';
import { type ClockTime, NOON, type TimeWish, timeAfter } from './times';

/** With both readings open, an hour up to this one is taken as p.m. People play earlier at weekends. */
const LAST_EVENING_HOUR = { weekday: 8, weekend: 7 };

type Setting = {
  timetable: Timetable;
  now: number;
  dates: string[];
  /** A time already under discussion, such as that of the booking being moved. */
  near?: string | null;
};

export function toTime(minutes: number): string {
  const parts = [Math.floor(minutes / 60) % 24, minutes % 60];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}

function settle(time: ClockTime, isEnd: boolean, { timetable, now, dates, near }: Setting): number {
  if (time.settled) return time.minutes;
  const [early, late] = [time.minutes, time.minutes + NOON];
  const slots = dates.flatMap((date) => slotsOn(timetable, 'court', date));
  const coming = slots.filter((slot) => Date.parse(slot.starts_at) >= now);
  const isOpen = (minutes: number): boolean =>
    (coming.length > 0 ? coming : slots).some((slot) => {
      const sinceStart = (isEnd ? minutes - 1 : minutes) - minutesOfDay(slot.time);
      return sinceStart >= 0 && sinceStart * 60_000 < Date.parse(slot.ends_at) - Date.parse(slot.starts_at);
    });
  if (isOpen(early) !== isOpen(late)) return isOpen(early) ? early : late;
  if (near) return minutesOfDay(near) > early + NOON / 2 ? late : early;
  const isWeekend = dates.every((date) => weekdayOf(date) % 6 === 0);
  return Math.floor(early / 60) <= LAST_EVENING_HOUR[isWeekend ? 'weekend' : 'weekday'] ? late : early;
}

/** Settles "at 7": by the hours still to come on those days, then by the time under discussion, then by custom. */
export function settleTime(wish: TimeWish, setting: Setting): TimeWindow {
  const from = wish.from && settle(wish.from, false, setting);
  const end = wish.to && from !== null && !wish.to.settled ? timeAfter(from, wish.to) : wish.to;
  const to = end && settle(end, true, setting);
  return { kind: wish.kind, from: from === null ? null : toTime(from), to: to === null ? null : toTime(to) };
}
