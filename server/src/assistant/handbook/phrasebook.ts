import { DIMENSIONS, type Vector, blend, similarity } from '../encoder';

/**
 * How far apart staff's words and members' are, over many subjects: "First aid" is asked as "she's twisted her ankle".
 * Each field is vectors in base64, a signed byte for each number.
 */
export type PackedPhrasebook = {
  /** What all questions share, then what all facts share. Neither tells them apart. */
  centres: string;
  /** For each subject, what staff write on it. */
  written: string;
  /** For each subject, the centre of what members ask on it. */
  asked: string;
};

const BYTE_SCALE = 400;
/** How quickly a subject counts for less as it is less alike. */
const SHARPNESS = 15;
/** A fact that is no more like any subject than this borrows little from them. */
const UNRELATED = 0.35;
const BORROWED_WEIGHT = 2;

export function pack(vectors: Vector[]): string {
  const numbers = vectors.flatMap((vector) => [...vector]);
  const bytes = Int8Array.from(numbers, (value) =>
    Math.max(-127, Math.min(127, Math.round(value * BYTE_SCALE))),
  );
  return Buffer.from(bytes.buffer).toString('base64');
}

function unpack(packed: string): Vector[] {
  const numbers = Float32Array.from(
    new Int8Array(Buffer.from(packed, 'base64')),
    (byte) => byte / BYTE_SCALE,
  );
  return Array.from({ length: numbers.length / DIMENSIONS }, (_, row) =>
    numbers.subarray(row * DIMENSIONS, (row + 1) * DIMENSIONS),
  );
}

export type Phrasebook = {
  /** A fact's meaning, drawn toward the way that members ask about facts like it. */
  asAsked(fact: Vector): Vector;
  /** A question's meaning, to compare with that, and how well the likeliest subject of all would answer it. */
  asQuestion(question: Vector): { vector: Vector; bestPossible: number };
};

export function openPhrasebook(packed: PackedPhrasebook): Phrasebook {
  const [anyQuestion, anyFact] = unpack(packed.centres) as [Vector, Vector];
  const [written, asked] = [unpack(packed.written), unpack(packed.asked)];
  const subjects = written.map((vector, index) => blend([vector, asked[index]!], [1, BORROWED_WEIGHT]));
  return {
    asAsked(fact) {
      const own = blend([fact, anyFact], [1, -1]);
      const odds = written.map((subject) => Math.exp(SHARPNESS * (similarity(own, subject) - UNRELATED)));
      const total = odds.reduce((sum, value) => sum + value, 1);
      return blend([own, ...asked], [1, ...odds.map((value) => (BORROWED_WEIGHT * value) / total)]);
    },
    asQuestion(question) {
      const vector = blend([question, anyQuestion], [1, -1]);
      return { vector, bestPossible: Math.max(...subjects.map((subject) => similarity(vector, subject))) };
    },
  };
}
