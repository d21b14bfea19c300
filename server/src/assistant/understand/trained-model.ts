import { readFileSync } from 'node:fs';
import { deserialize } from 'node:v8';
import type { Classifier } from './classifier';
import type { Usage } from './features';
import { isIn, stem } from './words';

/** All that is learned from the examples' words. */
export type Model = {
  intents: Classifier;
  /** For each intent that has them, which side of it is asked about. */
  facets: Map<string, Classifier>;
  /** Whether a part of a message only tells a story. */
  stories: Classifier;
  vocabulary: ReadonlySet<string>;
  /** Of the examples that are in scope, commonest first. */
  frequentWords: readonly string[];
  usages: ReadonlyMap<string, Usage>;
};

/** The build trains it, and puts a copy beside the bundle. */
export const MODEL_FILE = new URL('trained-model.bin', import.meta.url);

const COMMON_FROM = 4;

let model: Model | undefined;

export function trainedModel(): Model {
  return (model ??= deserialize(readFileSync(MODEL_FILE)) as Model);
}

export const usageOf = (root: string): Usage => trainedModel().usages.get(root) ?? [0, 0];

export function rarityOf(word: string): 'unknown' | 'rare' | 'common' {
  if (isIn('name_words', word)) return 'common';
  if (!trainedModel().vocabulary.has(word)) return 'unknown';
  return usageOf(stem(word))[1] < COMMON_FROM ? 'rare' : 'common';
}
