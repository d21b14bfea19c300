import { DIMENSIONS } from '../encoder';
import type { Regression, Vector } from './classifier';
import { gistOf } from './features';
import heads from './meaning-heads.json' with { type: 'json' };

/** A regression over the encoder's vector, with a signed byte in base 64 for each weight. */
export type StoredHead = { labels: string[]; scale: number; weights: string };
/** `npm run train:assistant` fits these. They are kept in the source, so that a build needs no encoder. */
export type StoredHeads = { threads: string[]; heads: Record<string, StoredHead> };

export const INTENTS_HEAD = 'intents';
const THREAD_WEIGHT = 0.4;

/** The encoder knows English and no marks, so each mark is given to it as a typical value. */
const TYPICAL: Record<string, string> = {
  DAY: 'friday',
  PAST: 'yesterday',
  TIME: '7pm',
  PART: 'evening',
  LENGTH: 'an hour',
  SPORT: 'tennis',
  OTHERSPORT: 'football',
  COURT: 'court 2',
  KIOSK: 'barbecue kiosk',
  EVENT: 'tournament',
  PERSON: 'john',
  SCORE: '6-4 6-3',
  PEOPLE: '8 people',
  NUMBER: '2',
  AGE: '12',
  MONEY: '$20',
  CHOICE: 'second one',
};

export const inPlainEnglish = (shape: string[]): string =>
  gistOf(shape)
    .map((word) => (Object.hasOwn(TYPICAL, word) ? TYPICAL[word] : word))
    .join(' ');

/** The meaning, then a row for each thread, the first for none. */
export function meaningVector(meaning: Float32Array, thread: string | null, threads: string[]): Vector {
  const rows = Int32Array.from({ length: DIMENSIONS + 1 }, (_, row) => row);
  rows[DIMENSIONS]! += 1 + threads.indexOf(thread ?? '');
  const values = new Float32Array(DIMENSIONS + 1).fill(THREAD_WEIGHT);
  values.set(meaning);
  return { rows, values };
}

const stored: StoredHeads = heads;

export const HEAD_THREADS = stored.threads;
export const HEADS = new Map(
  Object.entries(stored.heads).map(([name, { labels, scale, weights }]): [string, Regression] => [
    name,
    {
      labels,
      weights: Float32Array.from(new Int8Array(Buffer.from(weights, 'base64')), (byte) => byte * scale),
    },
  ]),
);
