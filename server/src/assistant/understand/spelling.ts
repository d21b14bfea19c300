import { distance } from 'fastest-levenshtein';
import wordLists from './lexicon/word-lists.json' with { type: 'json' };
import { trainedModel } from './trained-model';
import { isIn } from './words';

/** The words that change a reply when misread. */
const KEY_WORDS = wordLists.key.split(' ');
/** Few words are like these, so even their first letter may be wrong. */
const UNMISTAKABLE = /^(?:padel|tennis|tomorrow|tonight|\w{3,}day)$/;

function slips(typed: string, word: string): number {
  const at = [...typed].findIndex((letter, index) => letter !== word[index]);
  const swapped = typed.slice(0, at) + typed.charAt(at + 1) + typed.charAt(at) + typed.slice(at + 2);
  return swapped === word ? 0.5 : distance(typed, word);
}

function isTypoOf(typed: string, word: string): boolean {
  if (typed[0] !== word[0] && !UNMISTAKABLE.test(word)) return false;
  return slips(typed, word) <= (word.length >= 8 && typed.length >= 7 ? 2 : 1);
}

const undoubled = (word: string): string => word.replace(/(.)\1/g, '$1');

/** Slips that seldom make another real word: "acount", "goin", "lokcer". */
function isSureTypoOf(typed: string, word: string): boolean {
  if (typed[0] !== word[0]) return false;
  const isClipped = typed.endsWith('in') && word === `${typed}g`;
  return (
    isClipped || undoubled(typed) === undoubled(word) || slips(typed, word) <= (word.length >= 8 ? 1 : 0.5)
  );
}

/** Mends words that are nearly a key word, one of `names` or common in the examples, and leaves known words alone. */
export function correctSpelling(
  words: string[],
  names: string[],
  isKnown: (word: string) => boolean,
): string[] {
  const targets = [...KEY_WORDS, ...names.filter((name) => name.length > 4)];
  return words.map((typed) => {
    if (!/^[a-z]{4,24}$/.test(typed) || isKnown(typed) || isIn('near_key', typed)) return typed;
    const near = targets.filter((word) => isTypoOf(typed, word));
    near.sort((a, b) => slips(typed, a) - slips(typed, b));
    return near[0] ?? trainedModel().frequentWords.find((word) => isSureTypoOf(typed, word)) ?? typed;
  });
}
