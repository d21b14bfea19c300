import { type Classifier, type Vector, featuresOf, predict, vectorOf } from '../classifier';

export type Example<Label> = { text: string; label: Label; context: string | null };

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

function learn(classifier: Classifier<unknown>, vector: Vector, target: number, rate: number): void {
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

/** Stochastic gradient descent, at a falling rate. */
export function fit<Label>(examples: readonly Example<Label>[]): Classifier<Label> {
  const documents = examples.map(({ text, context }) => featuresOf(text, context));
  const classifier = untrained([...new Set(examples.map(({ label }) => label))], documents);
  const lessons = examples.map(({ label }, index) => ({
    vector: vectorOf(classifier, documents[index]!),
    target: classifier.labels.indexOf(label),
  }));
  for (let epoch = 0; epoch < EPOCHS; epoch++) {
    const rate = LEARNING_RATE * (1 - epoch / EPOCHS);
    for (const { vector, target } of shuffled(lessons, epoch)) learn(classifier, vector, target, rate);
  }
  return classifier;
}
