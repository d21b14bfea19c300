import type { Phrase } from './phrase';

/** Minutes since midnight. Until it is `settled`, it may mean twelve hours later: "at 7". */
export type ClockTime = { minutes: number; settled: boolean };

/** A start ("at 7"), or a range that may be open at one end ("after 7", "morning"). */
export type TimeWish = {
  kind: 'at' | 'range';
  from: ClockTime | null;
  to: ClockTime | null;
  /** "From 2 to 4" may ask for all of it, where "between 2 and 4" asks for any part. */
  isWhole?: boolean;
};

export const NOON = 12 * 60;
export const MIDNIGHT = 24 * 60;

type DayPart = { words: string; from: number | null; to: number | null };

const DAY_PARTS: DayPart[] = [
  {
    words:
      'early (?:in the )?morning|(?<!^)first thing(?! available| free| you)|first thing(?= DAY| in| on)|before (?:work|(?:the |my )?(?:job|shift|office)|breakfast)|sunrise|dawn|breakfast time',
    from: null,
    to: 9,
  },
  { words: '(?:late|mid) ?morning', from: 10, to: 12 },
  { words: 'early afternoon', from: 12, to: 15 },
  { words: '(?:late|mid) ?afternoon|after school', from: 15, to: 18 },
  { words: 'early evening|sunset', from: 17, to: 20 },
  { words: 'late (?:evening|night|at night)|after (?:dinner|dark)', from: 20, to: null },
  { words: 'after lunch', from: 13, to: 17 },
  { words: 'morning|forenoon|before lunch|(?<=DAY |the )am(?! i)', from: null, to: 12 },
  { words: 'middle of the day|lunch ?time|lunch(?: break| hour)?', from: 12, to: 14 },
  { words: 'afternoon|(?<=DAY |the )pm', from: 12, to: 17 },
  {
    words:
      'evening|night|after (?:work|(?:the |my )?(?:office|job|work))(?: hours)?|(?:dinner|supper)(?: ?time)?|end of (?:the )?day',
    from: 17,
    to: null,
  },
  { words: 'daytime|during the day', from: null, to: 17 },
  { words: '(?<=DAY )early|(?<!too )early(?= DAY)', from: null, to: 10 },
  { words: '(?<=DAY )late|(?<!too |open )late(?= DAY)', from: 20, to: null },
];

const HOUR = '(?:[01]?\\d|2[0-4])';
const CLOCK = `(${HOUR}(?::[0-5]\\d)?(?:am|pm|h)?)`;
const CANNOT = '(?:cant|wont|(?:nobody|no one|none of us) can|not free|not available)((?: [a-z]+){0,3}?)';
const ABOUT = '(?:(?:about|around|at|like|say|the) )*';

function writeAsClockTimes(phrase: Phrase): void {
  phrase.rewrite('(\\d[\\d:.]*(?:[ap]m)?)[ -]?ish', 'around $1');
  phrase.rewrite('(?:a )?quarter (?:to|until|of|before)', '15 short of');
  phrase.rewrite('(?:a )?quarter (?:past|after)', '15 past');
  phrase.rewrite('half(?: past)?(?= \\d| noon)', '30 past');
  phrase.rewrite('(20|25) to(?= (?:\\d|1[0-2])(?!\\d))', '$1 short of');
  phrase.rewrite('(?:12 )?(?:noon|mid ?day)(?:ish)?', '12pm');
  phrase.rewrite('(?:12 )?midnight', '24h');
  phrase.rewrite('(?<!from |between )10 to(?= [5-9](?![\\d:]))', '10 short of');
  phrase.rewrite('(\\d{1,2}) short of 12 ?pm', ([count]) => `11:${60 - Number(count)}am`);
  phrase.rewrite(
    '(\\d{1,2}) (past|short of) (\\d{1,2})([ap]m|h)?',
    ([count = '', side, hour, suffix = '']) =>
      side === 'past'
        ? `${hour}:${count.padStart(2, '0')}${suffix}`
        : `${Number(hour) - 1 || 12}:${60 - Number(count)}${suffix}`,
  );
  phrase.rewrite('(\\d[\\d:.]*) ?(?:hs|uhr)|kl (?:\\. )?(\\d[\\d:.]*)', '$1$2h');
  phrase.rewrite(`(${HOUR})h([0-5]\\d)`, '$1:$2h');
  phrase.rewrite(`(${HOUR})(?:[.,]([0-5]\\d)| (00|15|30|45)|:(\\d\\d):\\d\\d)([ap]m?|h)?`, '$1:$2$3$4$5');
  phrase.rewrite(`(${HOUR})([0-5]\\d) ?([ap]m?|h)`, '$1:$2$3');
  phrase.rewrite(`(?<=\\b(?:at|around|from|to|after|before|DAY|DAY [.,]) )(${HOUR})(00|15|30|45)`, '$1:$2');
  phrase.rewrite(
    '(\\d[\\d:]*) +oclock(?: ([ap]m))?',
    ([time = '', half = '']) => `${time}${time.includes(':') ? '' : ':00'}${half}`,
  );
  phrase.rewrite('(\\d[\\d:]*)(?: ?([ap])m|([ap]))', '$1$2$3m');
  phrase.rewrite('(\\d[\\d:]*) h', '$1h');
  phrase.rewrite(
    `${CANNOT} (?:(before|earlier than)|after|later than)(?= \\d)`,
    ([verb = '', isBefore]) => `can${verb} ${isBefore ? 'after' : 'before'}`,
  );
  phrase.rewrite(
    '(?:not|no|nothing) (?:before|earlier than)|later than(?<!no later than|not later than)',
    'after',
  );
  phrase.rewrite(
    '(?<=(?:work|working|busy|tied up|occupied|meetings?|unavailable|office|school|class|out|away|(?:not|dont|cant|wont|doesnt|isnt)(?: [a-z]+){0,4}) )until',
    'after',
  );
  phrase.rewrite('(?:not|no|nothing) (?:after|later than)|earlier than', 'before');
  phrase.rewrite(
    '(?<=(?:finish|get off|get out of|leave)(?: work| school| the office) |\\bi (?:finish|get off) )at',
    'after',
  );
}

function readClock(text = '', part: DayPart | undefined): ClockTime {
  const [hour = 0, minute = 0] = text.split(':').map((digits) => parseInt(digits, 10));
  const minutes = hour * 60 + minute;
  const onDial = minutes % NOON;
  if (hour > 12 || /^0|h$/.test(text)) return { minutes, settled: true };
  if (text.endsWith('m')) return { minutes: onDial + (text.endsWith('pm') ? NOON : 0), settled: true };
  if (!part) return { minutes: hour === 12 ? minutes : onDial, settled: hour === 12 };
  if (part.to === null)
    return { minutes: hour === 12 || hour < 4 ? onDial + MIDNIGHT : onDial + NOON, settled: true };
  const isMorning = hour !== 12 && (part.to <= 12 || (hour >= 9 && part.to < 20));
  return { minutes: isMorning ? onDial : onDial + NOON, settled: true };
}

/** The first time on the dial after `start`. */
export function timeAfter(start: number, { minutes }: ClockTime): ClockTime {
  return { minutes: start + ((((minutes - start) % NOON) + NOON) % NOON) || start + NOON, settled: true };
}

/** In "5 to 6pm" and "9am to 11", the end that is settled settles the other. */
function readRange(first = '', second = '', part: DayPart | undefined): TimeWish {
  const [from, to] = [readClock(first, undefined), readClock(second, undefined)];
  if (from.settled) return { kind: 'range', from, to: to.settled ? to : timeAfter(from.minutes, to) };
  if (to.settled) {
    const end = to.minutes || MIDNIGHT;
    const minutes = from.minutes + NOON < end ? from.minutes + NOON : from.minutes;
    return { kind: 'range', from: { minutes, settled: true }, to };
  }
  const start = readClock(first, part);
  return { kind: 'range', from: start, to: start.settled ? timeAfter(start.minutes, to) : to };
}

export function takeTime(phrase: Phrase): TimeWish | null {
  phrase.rewrite('good (morning|afternoon|evening|night)', 'good$1');
  const parts = DAY_PARTS.flatMap((part) =>
    phrase.take(`(?:in the |at |the )?(?:${part.words})`, 'PART', () => part),
  );
  const [part] = parts;
  writeAsClockTimes(phrase);
  const hour = (hours: number | null | undefined): ClockTime | null =>
    hours ? { minutes: hours * 60, settled: true } : null;
  const clock = (groups: (string | undefined)[]): ClockTime => readClock(groups.find(Boolean), part);
  const range = ([first, second]: (string | undefined)[]): TimeWish => readRange(first, second, part);

  const [between] = [
    ...phrase.take(`between ${CLOCK} (?:PART )?and ${CLOCK}`, 'TIME', range),
    ...phrase.take(
      `(between |(?:some|any) ?(?:time|where|thing) (?:from )?)?(?:from )?${CLOCK} ?(?:PART )?(?:-|to|until|through) ?${CLOCK}`,
      'TIME',
      ([isLoose, ...ends]) => ({ ...range(ends), isWhole: !isLoose }),
    ),
  ];
  const [after] = phrase.take(
    `(?:after|from|past|since) ${ABOUT}${CLOCK}(?: on(?:wards?)?(?! DAY))?|${CLOCK} (?:onwards?|or later|or after|and later)`,
    'TIME',
    clock,
  );
  const [before] = phrase.take(
    `(?:before|until|by|up to) ${ABOUT}${CLOCK}|${CLOCK} (?:or earlier|at the latest)`,
    'TIME',
    clock,
  );
  const [either] = phrase.take(`(?:at )?${CLOCK} or (?:at )?${CLOCK}`, 'TIME', range);
  const [at] = [
    ...phrase.take(`${ABOUT}(${HOUR}(?::[0-5]\\d(?:am|pm|h)?|am|pm|h))`, 'TIME', clock),
    ...phrase.take(`(?:at|around) ${ABOUT}${CLOCK}`, 'TIME', clock),
    ...phrase.take(
      `(?<=(?:DAY|PART) (?:about )?)${CLOCK}|(?<!for |of )${CLOCK}(?= (?:on |of )?(?:DAY|PART))`,
      'TIME',
      clock,
    ),
  ];
  if (between) return between;
  if (after || before) {
    const from =
      after ??
      (before && (part?.from ?? 0) * 60 < before.minutes && before.settled ? hour(part?.from) : null);
    return { kind: 'range', from, to: before ?? null };
  }
  if (either?.to) return { ...either, to: { ...either.to, minutes: either.to.minutes + 60 } };
  if (at) return { kind: 'at', from: at, to: null };
  return part ? { kind: 'range', from: hour(part.from), to: hour(parts.at(-1)?.to) } : null;
}
