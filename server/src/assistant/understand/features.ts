import { LRUCache } from 'lru-cache';
import type { Features } from './classifier';
import { CLASSES, isIn, isMark, isPause, isTelling, stem } from './words';

/** How often the examples use a stem: off topic, and in all. */
export type Usage = [offTopic: number, all: number];

/** A word has several character 4-grams, which would otherwise drown it. */
const WEIGHTS = { characters: 0.6, pair: 0.8, farPair: 0.5, word: 1, class: 1.3, thread: 0.7, strange: 2 };
const MOSTLY = 0.75;
const CLASS_OF_MARK = new Map([
  ['EVENT', 'event'],
  ['KIOSK', 'party'],
]);

const pieces = new LRUCache<string, string[]>({
  max: 10_000,
  memoMethod: (word) => Array.from({ length: word.length - 1 }, (_, at) => `<${word}>`.slice(at, at + 4)),
});

/** The words that count, without pauses or the chatter that opens a message. */
export function gistOf(shape: string[]): string[] {
  const words = shape.filter((word) => !isPause(word));
  const first = words.findIndex((word) => !isIn('chatter', word));
  const isSigned = words.length > 3 && ['please', 'thanks'].includes(words.at(-1)!);
  return words.slice(Math.max(0, Math.min(first, words.length - 2)), isSigned ? -1 : undefined);
}

/**
 * Words, their classes and their character 4-grams; neighbours; each class with each mark; each word with
 * what the last answer was about; and how many words are unknown, or known only from off-topic examples.
 */
export function featuresOf(
  shape: string[],
  thread: string | null,
  usageOf: (root: string) => Usage,
): Features {
  const features: Features = new Map();
  const words = gistOf(shape);
  const stems = ['^', ...words.map(stem), '$'];
  const classed = stems.map((root) => {
    const name = CLASSES.get(root) ?? CLASS_OF_MARK.get(root);
    return name ? `#${name}` : root;
  });
  for (const tokens of [['^', ...words, '$'], classed])
    tokens.slice(1).forEach((word, index) => features.set(`${tokens[index]} ${word}`, WEIGHTS.pair));
  if (thread) for (const word of stems.slice(0, -1)) features.set(`@${thread} ${word}`, WEIGHTS.thread);
  const marks = new Set(words.filter(isMark));
  const strange = { unknown: 0, foreign: 0 };
  for (const [index, word] of words.entries()) {
    const [root, group] = [stems[index + 1]!, classed[index + 1]!];
    features.set(`=${root}`, WEIGHTS.word);
    if (group !== root) features.set(group, WEIGHTS.class);
    for (const mark of marks) if (mark !== word) features.set(`${group}&${mark}`, WEIGHTS.farPair);
    if (isMark(word)) continue;
    for (const piece of pieces.get(word) ?? pieces.memo(word)) features.set(piece, WEIGHTS.characters);
    const [offTopic, all] = usageOf(root)[1] > 0 ? usageOf(root) : usageOf(group);
    const kind = all === 0 ? 'unknown' : offTopic >= MOSTLY * all && 'foreign';
    if (kind && isTelling(word)) features.set(`?${kind} ${++strange[kind]}`, WEIGHTS.strange);
  }
  return features;
}
