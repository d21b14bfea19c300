export type Vector = Float32Array;

export const DIMENSIONS = 384;

/** The cosine, for vectors of length 1. */
export function similarity(a: Vector, b: Vector): number {
  let sum = 0;
  for (let index = 0; index < DIMENSIONS; index++) sum += a[index]! * b[index]!;
  return sum;
}

export function weightedSum(vectors: readonly Vector[], weights?: readonly number[]): Vector {
  const sum = new Float32Array(DIMENSIONS);
  vectors.forEach((vector, row) => {
    const weight = weights?.[row] ?? 1 / vectors.length;
    for (let index = 0; index < DIMENSIONS; index++) sum[index]! += weight * vector[index]!;
  });
  return sum;
}

/** Their weighted sum, by default their mean, scaled to length 1. */
export function blend(vectors: readonly Vector[], weights?: readonly number[]): Vector {
  const sum = weightedSum(vectors, weights);
  const length = Math.sqrt(similarity(sum, sum));
  return sum.map((value) => value / length);
}
