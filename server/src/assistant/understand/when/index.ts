import { type Calendar, MINUTE, minutesOfDay } from '@sports-complex/contract';
import type { Phrase } from '../phrase';
import { takeDates } from './dates';
import { takeLengths } from './lengths';
import { type TimeWish, takeTime } from './times';

export { MONTH, NUMBER_WORDS, writeNumbersAsDigits } from './numbers';
export { settleTime, toTime } from './settle';
export { NOON, type TimeWish, timeAfter } from './times';

export type When = {
  dates: string[];
  /** A weekday with nothing to say which week. */
  namesWeekday: boolean;
  time: TimeWish | null;
  minutes: number | null;
  shiftMinutes: number | null;
};

export function takeWhen(phrase: Phrase, calendar: Calendar, now: number): When {
  const { minutes, minutesFromNow, shiftMinutes } = takeLengths(phrase);
  const namesWeekday = phrase.has('(?<!this |next )(?:mon|tues|wednes|thurs|fri|satur|sun)days?');
  const dates = takeDates(phrase, calendar.dateOf(now));
  const time = takeTime(phrase);
  if (minutesFromNow === null) return { dates, namesWeekday, time, minutes, shiftMinutes };
  const then = now + minutesFromNow * MINUTE;
  const from = { minutes: minutesOfDay(calendar.timeOf(then)), settled: true };
  return {
    dates: [calendar.dateOf(then)],
    time: { kind: 'at', from, to: null },
    namesWeekday,
    minutes,
    shiftMinutes,
  };
}
