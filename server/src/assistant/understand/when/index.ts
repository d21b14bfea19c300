import { minutesOfDay, shiftDate } from '@sports-complex/contract';
import { takeDates } from './dates';
import { takeLengths } from './lengths';
import { writeNumbersAsDigits } from './numbers';
import { Phrase } from './phrase';
import { MIDNIGHT, type TimeWish, takeTime } from './times';

export { NUMBER_WORDS } from './numbers';
export type { Stretch } from './phrase';
export { settleTime, toTime } from './settle';
export { MIDNIGHT, NOON, type TimeWish, timeAfter } from './times';

/** The complex's wall clock. */
export type Moment = { date: string; time: string };

export type When = {
  dates: string[];
  /** A weekday with nothing to say which week. */
  namesWeekday: boolean;
  time: TimeWish | null;
  minutes: number | null;
  shiftMinutes: number | null;
};

export function withDigits(words: string[]): string[] {
  const phrase = new Phrase(words);
  writeNumbersAsDigits(phrase);
  return phrase.text.split(' ').filter(Boolean);
}

/** The days, time and length that some words name, and which words name them. */
export function readWhen(words: string[], now: Moment): { when: When; marks: ReturnType<Phrase['marks']> } {
  const phrase = new Phrase(words.map((word) => (word === '?' ? '.' : word)));
  const { minutes, minutesFromNow, shiftMinutes } = takeLengths(phrase);
  const namesWeekday = phrase.has('(?<!this |next |last )(?:mon|tues|wednes|thurs|fri|satur|sun)days?');
  const isDated = phrase.has('\\d+(?:st|nd|rd|th)|weeks?');
  const dates = takeDates(phrase, now.date);
  const when = {
    dates,
    namesWeekday: namesWeekday && !isDated,
    time: takeTime(phrase),
    minutes,
    shiftMinutes,
  };
  if (minutesFromNow !== null) {
    const then = minutesOfDay(now.time) + minutesFromNow;
    when.dates = [shiftDate(now.date, Math.floor(then / MIDNIGHT))];
    when.time = { kind: 'at', from: { minutes: then % MIDNIGHT, settled: true }, to: null };
  }
  return { when, marks: phrase.marks() };
}
