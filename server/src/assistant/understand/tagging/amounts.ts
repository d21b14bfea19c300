import { isIn, isPause } from '../words';
import { type Span, isOneOf, span } from './span';

const GROUP_NOUNS =
  'people ways friend friends guests players colleagues coworkers buddies others adults kids children teens teenagers folks mates heads person';
const GROUP_LEADS =
  /\b(?:split between|between the|(?:headcount|party|group|family|team) (?:of|is)|we are(?: now)?|were(?: now)?|(?:well|will|therell) be|fits?|seats?|holds?|suits?)(?: about| around| only| just| like| more like)?$/;
const NOT_A_COUNT = 'am pm minutes hour hours oclock';
const ORDINALS = ['first 1st top', 'second 2nd middle', 'third 3rd', 'fourth 4th', 'fifth 5th'];
const RESULT_WORDS =
  'won win lost loss beat beaten score scores set sets result log record thrashed smashed versus';

/** "6-3 6-4" is a score wherever it stands; "6-3" alone, or "6 3 6 4", only beside talk of a result. */
export function tagScores(words: string[]): Span[] {
  const isAboutResult = words.some((word) => isOneOf(word, RESULT_WORDS));
  const spans: Span[] = [];
  for (let from = 0, to = 0; from < words.length; from = to = Math.max(to, from + 1)) {
    const sets: [number, number][] = [];
    for (let at = from; at < words.length; at = to + Number(isOneOf(words[to], ', and then'))) {
      const [set, a, b] =
        /^(\d\d?)(?:[-/x]| - | )(\d\d?)(?= |$)(?! [ap]m)/.exec(words.slice(at, at + 4).join(' ')) ?? [];
      if (!set || (!isAboutResult && set.includes(' '))) break;
      sets.push([Number(a), Number(b)]);
      to = at + set.split(' ').length;
    }
    if (sets.length > (isAboutResult ? 0 : 1)) spans.push(span('score', sets, from, to - from));
  }
  return spans;
}

/** Numbers that the words beside them explain, and which so are no hour or date. */
export function tagCounts(words: string[]): Span[] {
  return words.flatMap((word, at) => {
    const [next, afterNext] = [words[at + 1], words[at + 2]];
    if (isOneOf(word, '4th fourth 3rd third') && words[at - 1] === 'a' && !isOneOf(next, 'court booking'))
      return span('spots', 1, at - 1, 2, 'a fourth');
    if (
      isOneOf(word, '18th 21st 30th 40th 50th 60th 70th') &&
      (next === 'birthday' || isOneOf(words[at - 1], 'my his her'))
    )
      return span('age', parseInt(word), at);
    const count = word === 'one' ? 1 : /^\d{1,4}(?:[.,]\d\d)?$/.test(word) ? parseInt(word) : null;
    if (count === null) return [];
    if (
      isOneOf(next, 'spot spots place places short down player') ||
      (next === 'more' && !isOneOf(afterNext, NOT_A_COUNT))
    )
      return span('spots', count, at, 1, 'NUMBER');
    if (word === 'one') return [];
    if (
      count === 4 &&
      isOneOf(words[at - 1], 'ladies mens usual regular our a') &&
      !isOneOf(next, NOT_A_COUNT)
    )
      return span('people', count, at);
    if (isOneOf(next, 'dollars bucks quid euros pounds reais')) return span('money', count, at, 2);
    if (
      isOneOf(next, 'year years yo yr yrs') ||
      isOneOf(words[at - 1], 'aged age turns turning hes shes theyre under')
    )
      return span('age', count, at);
    if (
      count < 7 &&
      words.slice(at + 1, at + 4).find((one) => !isOneOf(one, 'beach tennis padel sand covered')) === 'courts'
    )
      return isOneOf(words[at - 1], 'at after than') ? [] : span('courts', count, at, 1, 'NUMBER');
    if (isOneOf(next, GROUP_NOUNS)) return span('people', count, at, 2);
    if (next === 'of' && afterNext === 'us') return span('people', count, at, 3);
    const isLedTo = GROUP_LEADS.test(words.slice(Math.max(0, at - 5), at).join(' '));
    return isLedTo && !isOneOf(next, NOT_A_COUNT) ? span('people', count, at) : [];
  });
}

/** "The second one", "option 2", "the last". */
export function tagChoices(words: string[]): Span[] {
  return words.flatMap((word, at) => {
    const next = words[at + 1];
    if (
      isOneOf(word, 'option number') &&
      isOneOf(next, '1 2 3 4 5') &&
      words.slice(0, at).every((one) => isIn('filler', one) || isOneOf(one, ', ill take book cancel'))
    )
      return span('choice', Number(next) - 1, at, 2);
    const place = isOneOf(word, 'last final bottom')
      ? -1
      : ORDINALS.findIndex((names) => isOneOf(word, names));
    if (place < 0 && !isOneOf(word, 'last final bottom')) return [];
    if (isOneOf(next, 'one option card')) return span('choice', place, at, 2);
    const isBare = isPause(next) || isOneOf(next, 'please looks sounds is works then');
    const isPicked = words
      .slice(0, at)
      .every((one) => isOneOf(one, 'ok yes then take ill the , go with for book lets do'));
    return isBare && isPicked ? span('choice', place, at) : [];
  });
}

/** Whatever number nothing else explains. */
export const tagNumbers = (words: string[]): Span[] =>
  words.flatMap((word, at) => (/^\d{1,4}$/.test(word) ? span('number', Number(word), at) : []));
