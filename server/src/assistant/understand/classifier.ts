import { stem, wordsOf } from './normalise';

type Example<Label> = { text: string; label: Label };
export type Classifier<Label> = (text: string) => Map<Label, number>;

type Vector = { ids: number[]; values: number[] };

const EPOCHS = 10;
const LEARNING_RATE = 3;
const NEGLIGIBLE_ERROR = 0.004;
/** A word has a dozen character n-grams, which would otherwise drown it. */
const CHARACTER_WEIGHT = 0.4;

/** Word 1–2-grams and character 3–5-grams, each with its weight. */
function featuresOf(text: string): Map<string, number> {
  const features = new Map<string, number>();
  const words = wordsOf(text);
  const stems = ['^', ...words.map(stem), '$'];
  stems.slice(1).forEach((word, index) => features.set(`${stems[index]} ${word}`, 0.8));
  for (const word of words) {
    features.set(`=${stem(word)}`, 1);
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
  const documents = examples.map(({ text, label }) => ({
    features: featuresOf(text),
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
      squares += value * value;
      if (!entry) continue;
      ids.push(entry.id * width);
      values.push(value);
    }
    return { ids, values: values.map((value) => value / Math.sqrt(squares)) };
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
  return (text) => {
    const predicted = predict(vectorOf(featuresOf(text)));
    return new Map(labels.map((label, index) => [label, predicted[index] ?? 0]));
  };
}
