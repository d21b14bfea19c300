import type { Phrase } from './phrase';

type Lengths = {
  /** "for 2 hours" */
  minutes: number | null;
  /** "in half an hour" */
  minutesFromNow: number | null;
  /** "an hour earlier" is -60. */
  shiftMinutes: number | null;
};

const MINUTES = '(\\d+) minutes';

function writeAsMinutes(phrase: Phrase): void {
  const minutes = (hours: number, extra = 0): string => `${Math.round(hours * 60 + extra)} minutes`;
  phrase.rewrite('(?:(\\d)|an?) (?:and a half hours?|hours? and a half)|hour and a half', ([hours = '1']) =>
    minutes(Number(hours), 30),
  );
  phrase.rewrite('(?:a )?half(?: an)? hour', '30 minutes');
  phrase.rewrite('(?<=(?:extra|another|additional|more|single|a second) )hour', '60 minutes');
  phrase.rewrite(
    '([4-9]|1[0-2]) hours(?= (?:in the |of the )?(?:morning|afternoon|evening|night))',
    '$1 oclock',
  );
  phrase.rewrite('(?:3 quarters) of an hour', '45 minutes');
  phrase.rewrite('(?:a )?quarter of an hour', '15 minutes');
  phrase.rewrite('(\\d) ?(?:hours?|hrs?) (?:and )?(15|30|45)(?: ?min\\w*)?', ([hours, extra]) =>
    minutes(Number(hours), Number(extra)),
  );
  // "2h" is a length and "18h" a time.
  phrase.rewrite('([12])h ?(\\d\\d)(?:m|min)?', ([hours, extra]) => minutes(Number(hours), Number(extra)));
  phrase.rewrite('([1-3](?:[.,]\\d+)?) ?h|(\\d{1,2}(?:[.,]\\d+)?)[ -]?(?:hours?|hrs?)', ([short, long]) => {
    const hours = Number((short ?? long)?.replace(',', '.'));
    return hours > 12 && hours < 24 ? `${hours}h` : minutes(hours);
  });
  phrase.rewrite('(?<!\\d )an hour', '60 minutes');
  phrase.rewrite('(\\d+)[ -]?(?:m|mins?|minutes?)', '$1 minutes');
}

export function takeLengths(phrase: Phrase): Lengths {
  writeAsMinutes(phrase);
  phrase.rewrite(`${MINUTES} (past|to|after|before) (?=\\d|noon)(\\w+)`, ([count, side, hour]) =>
    Number(count) < 30
      ? `${count} ${side === 'past' || side === 'after' ? 'past' : 'short of'} ${hour}`
      : null,
  );
  const amount = ([first, second]: (string | undefined)[]): number => Number(first ?? second);
  const [minutesFromNow = null] = phrase.take(
    `(?:with)?in (?:about |around )?${MINUTES}(?! of)|${MINUTES} from now`,
    'TIME',
    amount,
  );
  const isSooner = phrase.has('earlier|more early|sooner|forward|bring|advance');
  const [shift] = phrase.take(
    `${MINUTES}(?= (?:later|earlier|sooner|more (?:early|late)))|(?<=\\b(?:by|back|forward|(?:push|delay|postpone)(?: [a-zA-Z]+){1,3}(?<! to| for)) )${MINUTES}`,
    'LENGTH',
    amount,
  );
  const [minutes] = phrase.take(MINUTES, 'LENGTH', amount);
  return {
    minutes: minutes || null,
    minutesFromNow,
    shiftMinutes: shift ? shift * (isSooner ? -1 : 1) : null,
  };
}
