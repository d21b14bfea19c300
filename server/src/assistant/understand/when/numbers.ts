import type { Phrase } from './phrase';

const UNITS = `zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen
  sixteen seventeen eighteen nineteen`.split(/\s+/);
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const ORDINALS = `first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth
  fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth`.split(/\s+/);

export const MONTH =
  'jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?';
export const NUMBER_WORDS = [...UNITS, ...TENS, ...ORDINALS];

const tensOf = (word = ''): number => (TENS.includes(word) ? (TENS.indexOf(word) + 2) * 10 : 0);
const ordinalOf = (word = ''): number => ORDINALS.indexOf(word) + 1;
const ORDINAL = ORDINALS.join('|');

/** "one" and the first few ordinals stay words unless they count something: "the second one" is a choice. */
export function writeNumbersAsDigits(phrase: Phrase): void {
  phrase.rewrite(`(twenty|thirty) (${ORDINAL})`, ([tens, unit]) => `${tensOf(tens) + ordinalOf(unit)}th`);
  phrase.rewrite('thirtieth', '30th');
  phrase.rewrite(
    `(${ORDINAL})(?= (?:of )?(?:${MONTH}|this month|next month)\\b)`,
    ([day]) => `${ordinalOf(day)}th`,
  );
  phrase.rewrite(
    `(?<=\\b(?:${MONTH}|on|\\w+day) (?:the )?)(${ORDINAL})(?! (?:one|court|slot|free|available|thing|thoughts?))`,
    ([day]) => `${ordinalOf(day)}th`,
  );
  phrase.rewrite(`(${ORDINALS.slice(5).join('|')})`, ([day]) => `${ordinalOf(day)}th`);
  phrase.rewrite(`(${TENS.join('|')})(?: (${UNITS.slice(1, 10).join('|')}))?`, ([tens, unit = 'zero']) =>
    String(tensOf(tens) + UNITS.indexOf(unit)),
  );
  phrase.rewrite(`(${UNITS.slice(2).join('|')})`, ([unit = '']) => String(UNITS.indexOf(unit)));
  phrase.rewrite('one(?= (?:hour|day|week|month|[ap]m|oclock|in the|and a half|15|30|45|to \\d)\\b)', '1');
  phrase.rewrite(
    '(?<=\\b(?:at|past|quarter to|until|around|after|before|from|between|afternoon|court|kiosk|option|(?:on|is|about|book|want) (?:padel|tennis|beach)) )one',
    '1',
  );
  phrase.rewrite('(?:a )?couple(?: of)?(?= (?:hours|days|weeks))', '2');
  phrase.rewrite(
    '(?:(?<!that |same |the |next |all |any )(?:day|dia)|the day(?= (?:1[3-9]|[23]\\d))) (\\d{1,2})(?! ?(?:[ap]m|hours?|people))',
    '$1th',
  );
  phrase.rewrite('all [2-9](?! of us)', 'all');
  phrase.rewrite(
    '(?<=(?:first|second|third|last|1st|2nd|3rd|that|this|other|which) )1(?! ?(?:[ap]m|hour))',
    'one',
  );
  phrase.rewrite('(?:a|(\\d)) dozen', ([count = '1']) => String(12 * Number(count)));
  phrase.rewrite('for too? hours', 'for 2 hours');
  phrase.rewrite('(?:a )?fortnight', '2 weeks');
}
