import { type Classifier, type Vector, featuresOf, predict, vectorOf } from '../classifier';

export type Example<Label> = { text: string; label: Label; context: string | null };

type Lesson = { vector: Vector; target: number };

const RUNS = 3;
const EPOCHS = 5;
const LEARNING_RATE = 4.5;
const NEGLIGIBLE_ERROR = 0.004;

/** A fixed shuffle, so that every machine trains the same model. */
function shuffled<T>(items: T[], round: number): T[] {
  const keyOf = (index: number): number => Math.sin((index + 1) * (round + 12.9898)) * 43758.5453;
  const keyed = items.map((item, index) => ({ item, key: keyOf(index) - Math.floor(keyOf(index)) }));
  return keyed.sort((a, b) => a.key - b.key).map(({ item }) => item);
}

/** A feature seen once is dropped, unless it is a whole word: that halves the model. */
function untrained<Label>(labels: Label[], documents: Map<string, number>[]): Classifier<Label> {
  const counts = new Map<string, number>();
  for (const features of documents)
    for (const name of features.keys()) counts.set(name, (counts.get(name) ?? 0) + 1);
  for (const [name, count] of counts) if (count < 2 && !name.startsWith('=')) counts.delete(name);
  const rarityOf = (count: number): number => 1 + Math.log(documents.length / (1 + count));
  return {
    labels,
    rows: new Map([...counts.keys()].map((name, row) => [name, row])),
    rarities: Float32Array.from(counts.values(), rarityOf),
    unseenRarity: rarityOf(0),
    weights: new Float32Array(counts.size * labels.length),
  };
}

function learn(classifier: Classifier<unknown>, { vector, target }: Lesson, rate: number): void {
  const { weights } = classifier;
  const { rows, values } = vector;
  const predicted = predict(classifier, vector);
  const width = predicted.length;
  for (let label = 0; label < width; label++) {
    const error = predicted[label]! - (label === target ? 1 : 0);
    if (Math.abs(error) < NEGLIGIBLE_ERROR) continue;
    for (let feature = 0; feature < rows.length; feature++)
      weights[rows[feature]! * width + label]! -= rate * error * values[feature]!;
  }
}

/** Stochastic gradient descent from zero, at a rate that falls to zero. */
function descend(start: Classifier<unknown>, lessons: Lesson[], run: number): Float32Array {
  const classifier = { ...start, weights: new Float32Array(start.weights.length) };
  const steps = Array.from({ length: EPOCHS }, (_, epoch) => shuffled(lessons, run * EPOCHS + epoch)).flat();
  steps.forEach((lesson, step) => learn(classifier, lesson, LEARNING_RATE * (1 - step / steps.length)));
  return classifier.weights;
}

/** The mean of several runs, so that a close call doesn't hang on the order of the examples. */
export function fit<Label>(examples: readonly Example<Label>[]): Classifier<Label> {
  const documents = examples.map(({ text, context }) => featuresOf(text, context));
  const classifier = untrained([...new Set(examples.map(({ label }) => label))], documents);
  const lessons = examples.map(({ label }, index) => ({
    vector: vectorOf(classifier, documents[index]!),
    target: classifier.labels.indexOf(label),
  }));
  for (let run = 0; run < RUNS; run++)
    descend(classifier, lessons, run).forEach((weight, at) => (classifier.weights[at]! += weight / RUNS));
  return classifier;
}
