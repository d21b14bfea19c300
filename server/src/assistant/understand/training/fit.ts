import {
  type Classifier,
  type Features,
  type Regression,
  type Vector,
  predict,
  vectorOf,
} from '../classifier';

type Lesson = { vector: Vector; label: string };

const RUNS = 2;
const EPOCHS = 4;
const LEARNING_RATE = 5;
const NEGLIGIBLE_ERROR = 0.004;

/** A fixed shuffle, so that every machine trains the same model. */
export function shuffled<T>(items: T[], round: number): T[] {
  const keyOf = (index: number): number => Math.sin((index + 1) * (round + 12.9898)) * 43758.5453;
  const keyed = items.map((item, index) => ({ item, key: keyOf(index) - Math.floor(keyOf(index)) }));
  return keyed.sort((a, b) => a.key - b.key).map(({ item }) => item);
}

function learn(regression: Regression, { vector, label: target }: Lesson, rate: number): void {
  const { weights, labels } = regression;
  const { rows, values } = vector;
  const predicted = predict(regression, vector);
  const width = labels.length;
  for (let label = 0; label < width; label++) {
    const error = predicted[label]! - (labels[label] === target ? 1 : 0);
    if (Math.abs(error) < NEGLIGIBLE_ERROR) continue;
    for (let feature = 0; feature < rows.length; feature++)
      weights[rows[feature]! * width + label]! -= rate * error * values[feature]!;
  }
}

/**
 * Stochastic gradient descent from zero, at a rate that falls to zero. It gives the mean of several runs, so
 * that a close call doesn't hang on the order of the examples.
 */
function fitRegression(lessons: Lesson[], rowCount: number): Regression {
  const labels = [...new Set(lessons.map(({ label }) => label))].sort();
  const mean = new Float32Array(rowCount * labels.length);
  for (let run = 0; run < RUNS; run++) {
    const regression = { labels, weights: new Float32Array(mean.length) };
    const steps = Array.from({ length: EPOCHS }, (_, epoch) =>
      shuffled(lessons, run * EPOCHS + epoch),
    ).flat();
    steps.forEach((lesson, step) => learn(regression, lesson, LEARNING_RATE * (1 - step / steps.length)));
    for (let at = 0; at < mean.length; at++) mean[at]! += regression.weights[at]! / RUNS;
  }
  return { labels, weights: mean };
}

/** A feature seen once is dropped, unless it is a whole word: that halves the model. */
export function fitClassifier(documents: { features: Features; label: string }[]): Classifier {
  const counts = new Map<string, number>();
  for (const { features } of documents)
    for (const name of features.keys()) counts.set(name, (counts.get(name) ?? 0) + 1);
  for (const [name, count] of counts) if (count < 2 && !name.startsWith('=')) counts.delete(name);
  const rarityOf = (count: number): number => 1 + Math.log(documents.length / (1 + count));
  const space = {
    rows: new Map([...counts.keys()].map((name, row) => [name, row])),
    rarities: Float32Array.from(counts.values(), rarityOf),
    unseenRarity: rarityOf(0),
  };
  const lessons = documents.map(({ features, label }) => ({ vector: vectorOf(space, features), label }));
  return { ...space, ...fitRegression(lessons, counts.size) };
}
