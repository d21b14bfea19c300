import { stem, wordsOf } from './normalise';
import { CLASSES } from './word-classes';

/** Softmax regression over TF-IDF features. `weights` has a row for each feature and a column for each label. */
export type Classifier<Label> = {
  labels: Label[];
  rows: Map<string, number>;
  /** Each row's inverse document frequency. */
  rarities: Float32Array;
  unseenRarity: number;
  weights: Float32Array;
};

export type Vector = { rows: number[]; values: number[] };

/** A word has a dozen character n-grams, which would otherwise drown it. */
const CHARACTER_WEIGHT = 0.5;
const PAIR_WEIGHT = 0.8;
const CLASS_WEIGHT = 1.3;
const CONTEXT_WEIGHT = 0.7;

const OPENING_CHATTER =
  /^(?:(?:ok|so|um|uh|er|oh|ah|hmm|well|and|also|btw|actually|sorry|hi|hey|hiya|hello|yo|lol|haha|ugh|cool|great|thanks|just wondering|i was wondering(?: if)?|quick question|[.,]) )+(?=\w+ \w)/;

/** 1–2-grams of words and of their classes, character 3–5-grams, and the context alone and with each word. Each has its weight. */
export function featuresOf(text: string, context: string | null): Map<string, number> {
  const features = new Map<string, number>();
  const words = wordsOf(text.replace(OPENING_CHATTER, ''));
  const stems = ['^', ...words.map(stem), '$'];
  const classed = stems.map((root) => (CLASSES.has(root) ? `#${CLASSES.get(root)}` : root));
  for (const tokens of [stems, classed])
    tokens.slice(1).forEach((word, index) => features.set(`${tokens[index]} ${word}`, PAIR_WEIGHT));
  if (context) for (const word of stems.slice(0, -1)) features.set(`@${context} ${word}`, CONTEXT_WEIGHT);
  for (const [index, word] of words.entries()) {
    const root = stems[index + 1] ?? '';
    features.set(`=${root}`, 1);
    if (CLASSES.has(root)) features.set(`#${CLASSES.get(root)}`, CLASS_WEIGHT);
    if (word !== word.toLowerCase()) continue;
    const padded = `<${word}>`;
    for (let size = 3; size <= 5; size++) {
      for (let at = 0; at + size <= padded.length; at++)
        features.set(padded.slice(at, at + size), CHARACTER_WEIGHT);
    }
  }
  return features;
}

/** Unseen features count toward the length, so a message of mostly unknown words scores low everywhere. */
export function vectorOf(classifier: Classifier<unknown>, features: Map<string, number>): Vector {
  const rows: number[] = [];
  const values: number[] = [];
  let squares = 0;
  for (const [name, weight] of features) {
    const row = classifier.rows.get(name);
    const value = weight * (row === undefined ? classifier.unseenRarity : classifier.rarities[row]!);
    if (!name.startsWith('@')) squares += value * value;
    if (row === undefined) continue;
    rows.push(row);
    values.push(value);
  }
  return { rows, values: values.map((value) => value / Math.sqrt(squares || 1)) };
}

export function predict({ labels, weights }: Classifier<unknown>, { rows, values }: Vector): Float64Array {
  const width = labels.length;
  const scores = new Float64Array(width);
  for (let feature = 0; feature < rows.length; feature++) {
    const start = rows[feature]! * width;
    const value = values[feature]!;
    for (let label = 0; label < width; label++) scores[label]! += weights[start + label]! * value;
  }
  let total = 0;
  for (let label = 0; label < width; label++) total += scores[label] = Math.exp(scores[label]!);
  for (let label = 0; label < width; label++) scores[label]! /= total;
  return scores;
}

/** Each label's probability. */
export function classify<Label>(
  classifier: Classifier<Label>,
  text: string,
  context: string | null,
): Map<Label, number> {
  const predicted = predict(classifier, vectorOf(classifier, featuresOf(text, context)));
  return new Map(classifier.labels.map((label, index) => [label, predicted[index] ?? 0]));
}
