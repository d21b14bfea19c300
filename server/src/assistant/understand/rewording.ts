import { Phrase } from './phrase';
import { writeNumbersAsDigits } from './when';

const DAY = '(?:on |this |next )?(?:\\w+day|tomorrow|tonight)';
const CLOCK = '(?:at |around )?(?:half )?\\d[\\d:]*(?: [0-5]\\d)?(?: ?[ap]m| oclock)?';
const SPORT = 'beach tennis|padel|tennis|volleyball';
const TAKEN_BACK =
  '(?: [,.]| -)?(?: (?:no|wait|sorry|oops|actually|i meant?|or rather|hang on|ah|oh|make (?:it|that)|scratch that|um|er|uh)(?: [,.])?)+';

/** "Six thirty no wait seven": of two details of one kind, the later stands. */
export function withoutCorrected(text: string): string {
  const phrase = new Phrase(text);
  writeNumbersAsDigits(phrase);
  const uncorrected = phrase.text;
  for (const detail of [DAY, SPORT]) phrase.rewrite(`(?<!not )(?:${detail})${TAKEN_BACK} (${detail})`, '$1');
  phrase.rewrite(`(?:an|\\d) hours?${TAKEN_BACK} ([12])(?! ?[ap]m)(?: hours?)?`, '$1 hours');
  phrase.rewrite(`\\d+ (?:people|of us)${TAKEN_BACK} (\\d+)(?: people| of us)?`, '$1 people');
  phrase.rewrite(
    '(?:an|1) hour(?: [a-z]+){1,4} (?:enough|short)(\\D*) (?:2(?! ?[ap]m)(?: hours)?|double(?: it| that)?)',
    '$1 2 hours',
  );
  phrase.rewrite(
    '(?:an|1) hour (?:isnt|wont be|is (?:not|never|too)) (?:long )?(?:enough|short)(?!.*(?:\\d|hour))',
    'longer',
  );
  phrase.rewrite(`(at |around )?${CLOCK}${TAKEN_BACK} (${CLOCK})`, '$1$2');
  // Digits would hide a name such as "Four Seasons Cup".
  return phrase.text === uncorrected ? text : phrase.text.trim();
}

const PARTS = 'morning|afternoon|evening|night';
const AN_HOUR = '\\b\\d+\\b(?! (?:hour|minutes|people))|\\d[ap]m';
const RULES_OUT = '(?:except|not|(?<=(?:anything|time) )but|cant do|cant make) (?:in )?(?:the )?';
const BUSY = 'away|busy|abroad|travell?ing|on holiday|on vacation|out of town|working|at work';

/** Roundabout wishes become plain ones: when a member can't play becomes when they can. */
export function sayPlainly(phrase: Phrase): void {
  phrase.rewrite(`(?:${BUSY}) until (${DAY}|the \\d+\\w\\w)`, 'playing after $1');
  phrase.rewrite(
    '(?:finish|get off|get out of|leave|done)(?: work| school| the office)? at (?=\\d)(\\S+)',
    'free after $1',
  );
  phrase.rewrite(
    `(${PARTS}) (?:(?:is|are) (?:out|no good|impossible)|(?:doesnt|dont|wont) (?:work|suit))`,
    'not $1',
  );
  if (!phrase.has('afternoon|evening|night'))
    phrase.rewrite(`${RULES_OUT}morning(?!.*(?:${AN_HOUR}))`, 'from 12pm');
  if (!phrase.has('afternoon|morning')) phrase.rewrite(`${RULES_OUT}evening(?!.*(?:${AN_HOUR}))`, 'daytime');
  phrase.rewrite(
    'morning(.*) (?:not|nothing) too early|(?:not|nothing) too early (?:in the |on )?(.*)morning',
    ([a = '', b = '']) => `late morning ${a}${b}`.trim(),
  );
  phrase.rewrite(`(?:i|we) work (?:${PARTS}|lates?|days)`, '');
  phrase.rewrite(
    '(\\d+)( people)?(?: ,)? (?:maybe|or maybe|possibly|or|to|-) (\\d+)( people)?',
    ([, before, most, after]) => (before || after ? `${most} people` : null),
  );
  phrase.rewrite(
    '(?:an?|1) (day|week) (?:later|on(?! \\w))|(?:by|back) (?:an?|1) (day|week)',
    'the $1$2 after',
  );
  phrase.rewrite(`the (${PARTS}) (before|after)(?! \\w)`, '$1 the day $2');
  phrase.rewrite(
    '([4-9]|1[0-2]) hours(?= (?:in the |of the )?(?:morning|afternoon|evening|night))',
    '$1 oclock',
  );
  phrase.rewrite('(?:an?|1|the) day (?:earlier|sooner)', 'the day before');
  phrase.rewrite(
    'double (?:it|that|slot|session|the (?:length|time))|(?:a second|an extra|another) hour(?! later| earlier)',
    '2 hours',
  );
  phrase.rewrite('\\d+ minutes late', 'late');
  phrase.rewrite('no longer (work|suit)s?', 'doesnt $1');
  phrase.rewrite('can no longer', 'cant');
  phrase.rewrite('(wrong (day|week).*) the one (before|after)', '$1 the $2 $3');
  phrase.rewrite('not the (?:pricey|pricier|expensive|dear|dearer)', 'the cheapest');
  phrase.rewrite(`(?:on top of|as well as|in addition to|besides) (?:my|our) ${DAY}(?: \\w+)?`, 'also');
  phrase.rewrite('as (late|early) as(?! \\d)', ([end]) => (end === 'late' ? 'latest' : 'earliest'));
  phrase.rewrite('as soon as (?:you|it|the \\w+) opens?', 'earliest');
  phrase.rewrite('costs? (?:the )?least', 'is cheapest');
  phrase.rewrite('(?:a |1 )?single hour', '1 hour');
  phrase.rewrite(
    '(my|his|her|sons|daughters|mums|moms|dads|wifes|husbands) (?:18th|21st|[3-9]0th)(?: birthday)?',
    '$1 birthday',
  );
  phrase.rewrite('(?<=(?:ladies|mens|usual|regular|our|make up a) )4(?! ?(?:[ap]m|oclock))', 'group');
  phrase.rewrite('more (late|early|cheap|long)', ([word = '']) =>
    word.replace(/y$/, 'i').replace(/e?$/, 'er'),
  );
}
