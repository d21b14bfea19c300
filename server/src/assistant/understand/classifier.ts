/** Softmax regression. `weights` has a row for each feature and a column for each label. */
export type Regression = { labels: string[]; weights: Float32Array };

/** A regression over TF-IDF features. */
export type Classifier = Regression & {
  rows: Map<string, number>;
  /** Each row's inverse document frequency. */
  rarities: Float32Array;
  unseenRarity: number;
};

export type Features = Map<string, number>;
export type Vector = { rows: ArrayLike<number>; values: ArrayLike<number> };
/** Each label's probability. */
export type Odds = Map<string, number>;

/** Unseen features count toward the length, so a message of mostly unknown words scores low everywhere. */
export function vectorOf(classifier: Omit<Classifier, keyof Regression>, features: Features): Vector {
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
  return {
    rows: Int32Array.from(rows),
    values: new Float32Array(values.map((value) => value / Math.sqrt(squares || 1))),
  };
}

export function predict({ labels, weights }: Regression, { rows, values }: Vector): Float64Array {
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

export function classify(classifier: Classifier, features: Features): Odds {
  const predicted = predict(classifier, vectorOf(classifier, features));
  return new Map(classifier.labels.map((label, index) => [label, predicted[index]!]));
}

/** The weighted geometric mean of several opinions, over the labels of the first. */
export function pooled(opinions: [Odds, number][]): Odds {
  const total = opinions.reduce((sum, [, weight]) => sum + weight, 0);
  const scores = [...opinions[0]![0]].map(([label, first]): [string, number] => [
    label,
    opinions.reduce((score, [odds, weight]) => score * (odds.get(label) ?? first) ** (weight / total), 1),
  ]);
  const sum = scores.reduce((all, [, score]) => all + score, 0);
  return new Map(scores.map(([label, score]) => [label, score / sum]));
}
