import { WEEKDAY_NAMES, daysBetween, shiftDate, weekdayOf } from '@sports-complex/contract';
import * as chrono from 'chrono-node/en';
import type { Phrase } from './phrase';
import { MONTH } from './numbers';

const WEEKDAYS = WEEKDAY_NAMES.map((name) => name.toLowerCase());
const WEEKDAY = WEEKDAYS.join('|');
const NTH = '(?:st|nd|rd|th)';
const YEAR = '(?: ,)?(?: (20\\d\\d))?';
const LEADING_WEEKDAY = `(?:(?:${WEEKDAY})(?: ,)? )?(?:the )?`;
const FROM_THE_NEXT_DAY =
  '(?:(?<!DAY |week |PART )after|(?:away|busy|abroad|travell?ing|holiday|vacation|town|working) until) DAY(?! (?:s|game|match|booking|SPORT)\\b)';
const MAX_DATES = 31;
/** A date this recent, given with no year, is a slip or a look back rather than next year's. */
const RECENT_DAYS = 45;

const mondayOf = (date: string): string => shiftDate(date, -((weekdayOf(date) + 6) % 7));

function datesFrom(first: string, count: number): string[] {
  return Array.from({ length: Math.min(count, MAX_DATES) }, (_, days) => shiftDate(first, days));
}

function askChrono(text: string, today: string, forwardDate = false): string | null {
  const reference = { instant: new Date(`${today}T12:00:00Z`), timezone: 0 };
  const [found] = chrono.casual.parse(text, reference, { forwardDate });
  if (!found?.start.isCertain('day')) return null;
  const date = found.start.date().toISOString().slice(0, 10);
  return !forwardDate && daysBetween(date, today) > RECENT_DAYS ? askChrono(text, today, true) : date;
}

/** "10/3" is whichever of 10 March and 3 October comes sooner. */
function readNumericDate([a, b, year]: (string | undefined)[], today: string): string | null {
  const suffix = year ? `/${year}` : '';
  const readings = [`${a}/${b}`, `${b}/${a}`].flatMap((text) => askChrono(text + suffix, today) ?? []);
  const remoteness = (date: string): number => Math.abs(daysBetween(today, date)) * (date < today ? 10 : 1);
  return readings.sort((x, y) => remoteness(x) - remoteness(y))[0] ?? null;
}

function readDayOfMonth(day: number, month: string | undefined, today: string): string | null {
  const thisMonth = today.slice(0, 7);
  const isWanted = (date: string): boolean => {
    if (month === 'this') return date.startsWith(thisMonth);
    return month === 'next' ? !date.startsWith(thisMonth) : date >= today;
  };
  const coming = Array.from({ length: 93 }, (_, days) => shiftDate(`${thisMonth}-01`, days));
  return coming.find((date) => Number(date.slice(8)) === day && isWanted(date)) ?? null;
}

function takeCalendarDates(phrase: Phrase, today: string): string[] {
  const named = (day = '', month = '', year = ''): string | null =>
    askChrono(`${day} ${month} ${year}`, today);
  phrase.rewrite(
    `(\\d{1,2}${NTH}) ?(-|to|or|and) ?(?:the )?(\\d{1,2}${NTH}?) (?:of )?(${MONTH})`,
    '$1 $4 $2 $3 $4',
  );
  phrase.rewrite(
    `(${MONTH}) (\\d{1,2}${NTH}?) ?(-|to|or|and) ?(\\d{1,2}${NTH}?)(?! ?[ap]m)`,
    '$1 $2 $3 $1 $4',
  );
  return [
    ...phrase.take('(\\d{4}[-/]\\d\\d?[-/]\\d\\d?)', 'DAY', ([date = '']) => askChrono(date, today)),
    ...phrase.take(`${LEADING_WEEKDAY}(\\d{1,2})(?:${NTH} (?:of )?| of )(${MONTH})${YEAR}`, 'DAY', (parts) =>
      named(...parts),
    ),
    ...phrase.take(
      `${LEADING_WEEKDAY}(${MONTH}) (?:the )?(\\d{1,2})${NTH}?(?! ?(?:[ap]m|oclock)|\\.\\d)${YEAR}`,
      'DAY',
      ([month, day, year]) => named(day, month, year),
    ),
    ...phrase.take(`${LEADING_WEEKDAY}(\\d{1,2})[ -]?(${MONTH})${YEAR}`, 'DAY', (parts) => named(...parts)),
    ...phrase.take(`${LEADING_WEEKDAY}(?!24/7)(\\d{1,2})/(\\d{1,2})(?:/(\\d{4}|\\d\\d))?`, 'DAY', (parts) =>
      readNumericDate(parts, today),
    ),
    ...phrase.take('(\\d{1,2})[.-](\\d{1,2})[.-](\\d{4}|\\d\\d)', 'DAY', (parts) =>
      readNumericDate(parts, today),
    ),
    // Nobody asks for a court at 16.03.
    ...phrase.take(`${LEADING_WEEKDAY}(\\d{1,2})\\.(0[1-9]|1[12])(?! ?[ap]m)`, 'DAY', (parts) =>
      readNumericDate(parts, today),
    ),
    ...phrase.take(
      `${LEADING_WEEKDAY}(\\d{1,2})${NTH}(?!(?<=\\b[1-5]..) (?:one|option|slot|card|court)| place)(?: (?:of )?(?:the )?(this|next) month)?`,
      'DAY',
      ([day, month]) => readDayOfMonth(Number(day), month, today),
    ),
    // "Wednesday 17" is a date when the 17th is a Wednesday, and otherwise an hour.
    ...phrase.take(
      `(${WEEKDAY}) (1[3-9]|[23]\\d)(?! ?(?:h|oclock|-|to(?! \\d+ ?[ap]m)|until|\\.?\\d\\d)(?![a-z:]))`,
      'DAY',
      ([name, day]) => {
        const date = readDayOfMonth(Number(day), undefined, today);
        return date && date !== today && WEEKDAYS[weekdayOf(date)] === name ? date : null;
      },
    ),
  ];
}

function takeWeekdays(phrase: Phrase, today: string, week: number | undefined): string[] {
  const inWeek = (name: string, weeks: number): string =>
    shiftDate(mondayOf(today), weeks * 7 + ((WEEKDAYS.indexOf(name) + 6) % 7));
  let previous = today;
  return phrase.take(
    `(?:(?:this |the )?(this|next|last|past|(?<!not |be |are |is |nt |am |im |re )coming|upcoming|following) )?(${WEEKDAY})s?( after next| week)?`,
    'DAY',
    ([which, name = '', after]) => {
      const coming = inWeek(name, inWeek(name, 0) < today ? 1 : 0);
      if (after) return shiftDate(coming, 7);
      if (week !== undefined) return inWeek(name, week);
      if (which === 'last' || which === 'past') return shiftDate(coming, -7);
      if (which === 'next' || which === 'following') return (previous = inWeek(name, 1));
      // In "friday to tuesday" and "next tuesday or thursday", the second day follows the first.
      const follows =
        coming < previous &&
        (phrase.has(`(?:-|to|through|until) ${name}`) ||
          (previous > shiftDate(today, 3) && phrase.has(`next (?:${WEEKDAY}) (?:or|and) ${name}`)));
      const isNextWeeks = follows || (coming === today && which?.endsWith('coming'));
      return (previous = isNextWeeks ? shiftDate(coming, 7) : coming);
    },
  );
}

const NAMED_DAYS: [string, number][] = [
  ['(?:the )?day after tomorrow|overmorrow|(?<=^|and |about )after tomorrow', 2],
  ['(?:the )?day before yesterday', -2],
  ['tomorrows?', 1],
  ['yesterdays?', -1],
  [
    '(?:later (?:on )?)?todays?|(?:the )?rest of the day|(?<=^|(?:free|available|play|courts?|COURT|SPORT|open|anything|for|about) )now(?= \\.|$)|right (?:now|away)',
    0,
  ],
];

/** Days counted from today, or from another day that the message names: "a week from friday". */
function takeOffset(phrase: Phrase, today: string): number | undefined {
  const amount = '(\\d{1,3}|an?) (day|week|month)s?';
  const read = ([count = '', unit]: (string | undefined)[]): number | null => {
    const date = askChrono(`in ${Number(count) || 1} ${unit}s`, today, true);
    return date ? daysBetween(today, date) : null;
  };
  return [
    ...phrase.take(
      `(?:in )?${amount} (?:from now|from|after|ahead|later|out|time|on(?= \\w+day))`,
      'DAY',
      read,
    ),
    ...phrase.take(`(?<!times )(?:in|after) ${amount}`, 'DAY', read),
    ...phrase.take(`${amount} ago`, 'DAY', (groups) => -(read(groups) ?? 0)),
  ][0];
}

function takeWeek(phrase: Phrase): number | undefined {
  return [
    ...phrase.take('(?:the )?week after next', 'DAY', () => 2),
    ...phrase.take('(?:the )?(?:next|following) weeks?', 'DAY', () => 1),
    ...phrase.take('(?:this|the current|(?:rest|end) of the) weeks?', 'DAY', () => 0),
    ...phrase.take('last weeks?', 'DAY', () => -1),
  ][0];
}

function takeSpans(phrase: Phrase, today: string, week: number | undefined): string[] {
  const weekOf = (weeks: number): string[] => datesFrom(shiftDate(mondayOf(today), weeks * 7), 7);
  const weekendWeeks: Record<string, number> = { next: 1, last: -1 };
  return [
    ...phrase.take(
      '(?:(?:this|the) )?(?:(next|last|coming) )?weekend( after next)?',
      'DAY',
      ([which = '', after]) => weekOf(after ? 2 : (weekendWeeks[which] ?? week ?? 0)).slice(5),
    ),
    ...phrase.take('(?:a )?week ?(?:days?|nights?)|during the week', 'DAY', () =>
      week ? weekOf(week).slice(0, 5) : datesFrom(today, 7).filter((date) => weekdayOf(date) % 6 !== 0),
    ),
    ...phrase.take('mid ?week', 'DAY', () =>
      weekOf(week ?? (weekdayOf(today) % 5 === 0 || weekdayOf(today) === 6 ? 1 : 0)).slice(1, 4),
    ),
    ...phrase.take('(?:the )?(?:next|coming|within) (\\d{1,2}|few) (day|week)s', 'DAY', ([count, unit]) =>
      datesFrom(today, (Number(count) || 3) * (unit === 'week' ? 7 : 1)),
    ),
    ...phrase.take('(this|next) month', 'DAY', ([which]) => {
      const first = which === 'this' ? today : (readDayOfMonth(1, 'next', today) ?? today);
      return datesFrom(first, MAX_DATES).filter((date) => date.startsWith(first.slice(0, 7)));
    }),
  ].flat();
}

/** Of several days, those already gone are dropped: on a Sunday, "this weekend" is today. */
function stillToCome(dates: string[], today: string): string[] {
  return dates.some((date) => date >= today) ? dates.filter((date) => date >= today) : dates;
}

/** Every day that the phrase names, in order. Weeks start on Monday, and "next friday" is next week's. */
export function takeDates(phrase: Phrase, today: string): string[] {
  phrase.rewrite('tonights?', 'today night');
  phrase.rewrite('(weeks?) (today|tomorrow)', '$1 from $2');
  phrase.rewrite('last night', 'yesterday night');
  phrase.rewrite('this (morning|afternoon|evening|lunchtime)s?', 'today $1');
  const calendarDates = takeCalendarDates(phrase, today);
  const week = takeWeek(phrase);
  const offset = takeOffset(phrase, today);
  const weekdays = takeWeekdays(phrase, today, week);
  const namedDays = NAMED_DAYS.flatMap(([source, days]) =>
    phrase.take(source, 'DAY', () => shiftDate(today, days)),
  );
  const spans = takeSpans(phrase, today, week);

  let dates = [...calendarDates, ...weekdays, ...namedDays];
  if (offset !== undefined)
    dates = (dates.length > 0 ? dates : [today]).map((date) => shiftDate(date, offset));
  if (dates.length === 0 || phrase.has('DAY (?:PART )?(?:or|and) (?:on |at )?DAY'))
    dates.push(...stillToCome(spans, today));
  if (dates.length === 0 && week !== undefined) {
    dates = stillToCome(datesFrom(shiftDate(mondayOf(today), week * 7), 7), today);
  }
  dates = [...new Set(dates)].sort();
  const [first = today, last] = dates;
  if (dates.length === 1 && phrase.has(FROM_THE_NEXT_DAY)) return datesFrom(shiftDate(first, 1), 7);
  if (
    last &&
    phrase.has(
      'DAY ?(?:-|to|through|until) ?DAY|(?<!split |torn |choose |choosing |decide )between DAY and DAY',
    )
  ) {
    return datesFrom(first, daysBetween(first, last) + 1);
  }
  return dates;
}
