import type { Phrase } from './phrase';

const DAY = '(?:on |this |next )?(?:\\w+day|tomorrow|tonight)';
const CLOCK = '(?:at |around )?(?:half )?\\d[\\d:]*(?: [0-5]\\d)?(?: ?[ap]m| oclock)?';
const SPORT = 'beach tennis|padel|tennis|volleyball';
const TAKEN_BACK =
  '(?: [,.]| -)?(?: (?:no|wait|sorry|oops|actually|i meant?|or rather|make (?:it|that)|scratch that|um|er|uh)(?: [,.])?)+';

/** "Six thirty no wait seven": of two details of one kind, the later stands. */
export function dropCorrected(phrase: Phrase): void {
  for (const detail of [DAY, SPORT]) phrase.rewrite(`(?:${detail})${TAKEN_BACK} (${detail})`, '$1');
  phrase.rewrite(`(at |around )?${CLOCK}${TAKEN_BACK} (${CLOCK})`, '$1$2');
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
  phrase.rewrite(`${RULES_OUT}morning(?!.*(?:afternoon|evening|${AN_HOUR}))`, 'from 12pm');
  phrase.rewrite(`${RULES_OUT}evening(?!.*(?:afternoon|morning|${AN_HOUR}))`, 'daytime');
  phrase.rewrite(
    'morning(.*) (?:not|nothing) too early|(?:not|nothing) too early (?:in the |on )?(.*)morning',
    ([a = '', b = '']) => `late morning ${a}${b}`.trim(),
  );
  phrase.rewrite(`(?:i|we) work (?:${PARTS}|lates?|days)`, '');
  phrase.rewrite(
    '(\\d+)( people)?(?: ,)? (?:maybe|or maybe|possibly|or|to|-) (\\d+)( people)?',
    ([, before, most, after]) => (before || after ? `${most} people` : null),
  );
  phrase.rewrite('\\d+ minutes late', 'late');
  phrase.rewrite('more (late|early|cheap|long)', ([word = '']) =>
    word.replace(/y$/, 'i').replace(/e?$/, 'er'),
  );
}
