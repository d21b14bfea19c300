import { stem, wordsOf } from './normalise';
import wordClasses from './word-classes.json' with { type: 'json' };

type Example<Label> = { text: string; label: Label; context: string | null };
export type Classifier<Label> = (text: string, context: string | null) => Map<Label, number>;

type Vector = { ids: number[]; values: number[] };

const EPOCHS = 5;
const LEARNING_RATE = 4.5;
const NEGLIGIBLE_ERROR = 0.004;
/** A word has a dozen character n-grams, which would otherwise drown it. */
const CHARACTER_WEIGHT = 0.5;
const CLASS_WEIGHT = 1.3;
const CONTEXT_WEIGHT = 0.7;

/** What is learned of one word of a class carries over to the others. */
const CLASSES = new Map(
  Object.entries(wordClasses).flatMap(([name, words]) =>
    wordsOf(words).map((word) => [stem(word), name] as const),
  ),
);
const OPENING_CHATTER =
  /^(?:(?:ok|so|um|uh|er|oh|ah|hmm|well|and|also|btw|actually|sorry|hi|hey|hiya|hello|yo|lol|haha|ugh|cool|great|thanks|just wondering|i was wondering(?: if)?|quick question|[.,]) )+(?=\w+ \w)/;

/** Word 1–2-grams, word classes, character 3–5-grams, and the context alone and with each word. Each has its weight. */
function featuresOf(text: string, context: string | null): Map<string, number> {
  const features = new Map<string, number>();
  const words = wordsOf(text.replace(OPENING_CHATTER, ''));
  const stems = ['^', ...words.map(stem), '$'];
  stems.slice(1).forEach((word, index) => features.set(`${stems[index]} ${word}`, 0.8));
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

/** A fixed shuffle, so that every server trains the same model. */
function shuffled<T>(items: T[], round: number): T[] {
  const keyOf = (index: number): number => Math.sin((index + 1) * (round + 12.9898)) * 43758.5453;
  const keyed = items.map((item, index) => ({ item, key: keyOf(index) - Math.floor(keyOf(index)) }));
  return keyed.sort((a, b) => a.key - b.key).map(({ item }) => item);
}

/** Softmax regression over TF-IDF features, fitted by stochastic gradient descent. */
export function train<Label>(examples: readonly Example<Label>[]): Classifier<Label> {
  const labels = [...new Set(examples.map(({ label }) => label))];
  const width = labels.length;
  const documents = examples.map(({ text, label, context }) => ({
    features: featuresOf(text, context),
    target: labels.indexOf(label),
  }));
  const seen = new Map<string, { id: number; count: number }>();
  for (const { features } of documents) {
    for (const name of features.keys()) {
      const entry = seen.get(name) ?? { id: seen.size, count: 0 };
      entry.count++;
      seen.set(name, entry);
    }
  }
  const weights = new Float32Array(seen.size * width);

  /** Unseen features count toward the length, so a message of mostly unknown words scores low everywhere. */
  function vectorOf(features: Map<string, number>): Vector {
    const ids: number[] = [];
    const values: number[] = [];
    let squares = 0;
    for (const [name, weight] of features) {
      const entry = seen.get(name);
      const value = weight * (1 + Math.log(examples.length / (1 + (entry?.count ?? 0))));
      if (!name.startsWith('@')) squares += value * value;
      if (!entry) continue;
      ids.push(entry.id * width);
      values.push(value);
    }
    return { ids, values: values.map((value) => value / Math.sqrt(squares || 1)) };
  }

  function predict({ ids, values }: Vector): Float64Array {
    const scores = new Float64Array(width);
    for (let feature = 0; feature < ids.length; feature++) {
      const row = ids[feature]!;
      const value = values[feature]!;
      for (let label = 0; label < width; label++) scores[label]! += weights[row + label]! * value;
    }
    let total = 0;
    for (let label = 0; label < width; label++) total += scores[label] = Math.exp(scores[label]!);
    for (let label = 0; label < width; label++) scores[label]! /= total;
    return scores;
  }

  function learn(vector: Vector, target: number, rate: number): void {
    const { ids, values } = vector;
    const predicted = predict(vector);
    for (let label = 0; label < width; label++) {
      const error = predicted[label]! - (label === target ? 1 : 0);
      if (Math.abs(error) < NEGLIGIBLE_ERROR) continue;
      for (let feature = 0; feature < ids.length; feature++)
        weights[ids[feature]! + label]! -= rate * error * values[feature]!;
    }
  }

  const rows = documents.map(({ features, target }) => ({ vector: vectorOf(features), target }));
  for (let epoch = 0; epoch < EPOCHS; epoch++) {
    const rate = LEARNING_RATE * (1 - epoch / (EPOCHS + 2));
    for (const { vector, target } of shuffled(rows, epoch)) learn(vector, target, rate);
  }
  return (text, context) => {
    const predicted = predict(vectorOf(featuresOf(text, context)));
    return new Map(labels.map((label, index) => [label, predicted[index] ?? 0]));
  };
}
