import { DIMENSIONS, type Vector, blend, similarity } from '../encoder';

/**
 * How far apart staff's words and members' are, over many subjects: "First aid" is asked as "she's twisted her ankle".
 * Vectors are in base64, a signed byte for each number.
 */
export type PackedPhrasebook = {
  /** What all questions share, then what all facts share. Neither tells them apart. */
  centres: string;
  /** For each subject, what staff write on it. */
  written: string;
  /** For each subject, the centre of what members ask on it. */
  asked: string;
  /** For each subject, the stems of its questions and its fact. The encoder knows little slang and few brands. */
  stems: string[];
};

const BYTE_SCALE = 400;
/** How quickly a subject counts for less as it is less alike. */
const SHARPNESS = 20;
/** A fact that is no more like any subject than this borrows little from them. */
const UNRELATED = 0.35;
const BORROWED_WEIGHT = 4;
/** Keeps a question of one common word from counting as fully covered. */
const LEAST_RARITY = 3;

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

/** A meaning in members' terms, and how much it has to do with each subject. */
export type Phrased = { vector: Vector; subjects: number[] };

export type Phrasebook = {
  /** A fact, drawn toward the way that members ask about facts like it. */
  asAsked(fact: Vector): Phrased;
  /** A question, to compare with that, and how well the likeliest subject of all would answer it. */
  asQuestion(question: Vector, stems: string[]): Phrased & { bestPossible: number };
};

/** For each stem, how often each subject has it. */
function usesOf(subjects: string[]): Map<string, Map<number, number>> {
  const uses = new Map<string, Map<number, number>>();
  for (const [subject, stems] of subjects.entries()) {
    for (const stem of stems.split(' ')) {
      const counts = uses.get(stem) ?? new Map<number, number>();
      uses.set(stem, counts.set(subject, (counts.get(subject) ?? 0) + 1));
    }
  }
  return uses;
}

export function openPhrasebook(packed: PackedPhrasebook): Phrasebook {
  const [anyQuestion, anyFact] = unpack(packed.centres) as [Vector, Vector];
  const [written, asked, uses] = [unpack(packed.written), unpack(packed.asked), usesOf(packed.stems)];
  const ideals = written.map((vector, index) => blend([vector, asked[index]!], [1, BORROWED_WEIGHT]));

  /** The share of these stems that each subject has, the rarer weighing more. */
  function coverageOf(stems: string[]): number[] {
    const found = written.map(() => 0);
    let total = LEAST_RARITY;
    for (const counts of stems.flatMap((stem) => uses.get(stem) ?? [])) {
      const rarity = Math.log(written.length / counts.size);
      total += rarity;
      for (const [subject, count] of counts) found[subject]! += (rarity * count) / (count + 1);
    }
    return found.map((weight) => weight / total);
  }

  return {
    asAsked(fact) {
      const own = blend([fact, anyFact], [1, -1]);
      const odds = written.map((subject) => Math.exp(SHARPNESS * (similarity(own, subject) - UNRELATED)));
      const total = odds.reduce((sum, value) => sum + value, 1);
      const subjects = odds.map((value) => value / total);
      return {
        vector: blend([own, ...asked], [1, ...subjects.map((share) => BORROWED_WEIGHT * share)]),
        subjects,
      };
    },
    asQuestion(question, stems) {
      const vector = blend([question, anyQuestion], [1, -1]);
      const bestPossible = Math.max(...ideals.map((ideal) => similarity(vector, ideal)));
      return { vector, subjects: coverageOf(stems), bestPossible };
    },
  };
}
