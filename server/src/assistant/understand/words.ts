import { LRUCache } from 'lru-cache';
import { stemmer } from 'stemmer';
import shorthand from './lexicon/shorthand.json' with { type: 'json' };
import wordClasses from './lexicon/word-classes.json' with { type: 'json' };
import wordLists from './lexicon/word-lists.json' with { type: 'json' };
import { withDigits } from './when';

const LONG_FORMS = new Map(
  Object.entries(shorthand).flatMap(([long, shorts]) => shorts.map((short) => [short, long] as const)),
);
const LISTS = new Map(Object.entries(wordLists).map(([name, words]) => [name, new Set(words.split(' '))]));
const SHORT_DAY = '(?:mon|tues?|wed|thu|thurs?|fri|sat|sun)';

/** How typed text becomes words with a space between each. */
const SPACING: [RegExp, string][] = [
  [/\bo\s?['’"`]?\s?clock/g, ' oclock'],
  [/\bwe['’`]d\b|\bwed(?= (?:like|love|prefer|rather|need|want|be)\b)/g, 'we would'],
  [/['’`"\p{M}]/gu, ''],
  [/[-=]+>|→/g, ' to '],
  [/[–—~]/g, '-'],
  [/(?<![a-z])([ap])\.m\b\.?/g, '$1m'],
  [new RegExp(`\\b(${SHORT_DAY}|jan|feb|mar|apr|aug|sept?|oct|nov|dec)\\.(?= ?\\d)`, 'g'), '$1 '],
  [/\b(week(?=.end\b)|wi(?=.fi\b))[- ]/g, '$1'],
  [/\b(the|much|less|hot|strong|full|direct) sun\b(?! (?:one|game))/g, '$1 sunshine'],
  [/@/g, ' at '],
  [/&|\+(?!\d)/g, ' and '],
  [/\+/g, ' extra '],
  [/\p{Sc} ?([\d.,]*\d)/gu, '$1 dollars'],
  [new RegExp(`(?<=${SHORT_DAY}|day)-(?=[a-z])`, 'g'), ' - '],
  [/(?<=\bw)\/|(?<=[a-z\d])-(?=[a-z]{2})|[^\p{L}\d\s.,;:!?/\p{Extended_Pictographic}-]/gu, ' '],
  [/(?<=[a-z]{2})\/|\/(?=[a-z])/g, ' or '],
  [/[?!]*\?[?!]*/g, ' ? '],
  [/[;!\n\p{Extended_Pictographic}]+|(?<!\d)\.+|\.+(?!\d)/gu, ' . '],
  [/(?<!\d)[,:]+|[,:]+(?!\d)|(?<=\d-\d),/g, ' , '],
  [/([a-z])\1{2,}/g, '$1$1'],
  [/(?<=[a-z]{3})(?<!any|some)(?=\d)|(?<=\d)(?=(?:pax|ppl|people)\b)/g, ' '],
];

/** Lower case, with no accents or apostrophes and with shorthand spelled out. Each of `. , ?` is a word too. */
export function wordsOf(text: string): string[] {
  const spaced = SPACING.reduce((rest, step) => rest.replace(...step), text.normalize('NFKD').toLowerCase());
  return spaced.replace(/[a-z\d]+/g, (word) => LONG_FORMS.get(word) ?? word).match(/\S+/g) ?? [];
}

export const isPause = (word: string | undefined): boolean => word === undefined || '.,?-'.includes(word);
export const isMark = (word: string): boolean => word !== word.toLowerCase();
export const isIn = (list: keyof typeof wordLists, word = ''): boolean => LISTS.get(list)!.has(word);

const stems = new LRUCache<string, string>({
  max: 20_000,
  memoMethod: (word) => (isMark(word) ? word : stemmer(word)),
});
export const stem = (word: string): string => stems.get(word) ?? stems.memo(word);

const COMMON_STEMS = new Set(wordLists.common.split(' ').map(stem));

/** Whether a word says something about its message's subject. */
export const isTelling = (word: string): boolean => /^\p{Ll}{3}/u.test(word) && !COMMON_STEMS.has(stem(word));

/** Each stem's class. What is learned of one word of a class carries over to the others. */
export const CLASSES = new Map(
  Object.entries(wordClasses).flatMap(([name, words]) =>
    words.split(' ').map((word) => [stem(word), name] as const),
  ),
);

const written = new LRUCache<string, string[]>({
  max: 5000,
  memoMethod: (text) => withDigits(wordsOf(text)).filter((word) => !isPause(word)),
});

/** The words of a name or of something that staff wrote, against which every message is held. */
export const wordsOfName = (text: string): string[] => written.get(text) ?? written.memo(text);
