import { DIMENSIONS, type Meaning, similarity } from '../encoder';
import type { Odds, Regression } from './classifier';
import { gistOf } from './features';
import heads from './meaning-heads.json' with { type: 'json' };

/** For each label, weights on the whole meaning, on a word's, and on each thread, as signed bytes in base 64. */
export type StoredHead = { labels: string[]; scale: number; weights: string };
/** `npm run train:assistant` fits these. They are kept in the source, so that a build needs no encoder. */
export type StoredHeads = { threads: string[]; heads: Record<string, StoredHead> };

export const INTENTS_HEAD = 'intents';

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
  PERSONS: "john's",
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

/**
 * A label's score is what the whole meaning says for it, what the thread does, and what the word that speaks
 * most for it does, so that a long story can't drown the few words that ask. `attention` is each word's part in that.
 */
export function weighMeaning(
  { labels, weights }: Regression,
  { vector, words }: Meaning,
  thread: number,
): { odds: number[]; attention: number[][] } {
  const size = weights.length / labels.length;
  const softened = (scores: number[]): number[] => {
    const total = scores.reduce((sum, score) => sum + score, 0);
    return scores.map((score) => score / total);
  };
  const attention: number[][] = [];
  const scores = labels.map((_, label) => {
    const [whole, byWord] = [weights.subarray(label * size), weights.subarray(label * size + DIMENSIONS)];
    const votes = words.map((word) => Math.exp(similarity(byWord, word.vector)));
    attention.push(softened(votes));
    const loudest = votes.reduce((sum, vote) => sum + vote, Number(votes.length === 0));
    return loudest * Math.exp(similarity(whole, vector) + whole[2 * DIMENSIONS + 1 + thread]!);
  });
  return { odds: softened(scores), attention };
}

const stored: StoredHeads = heads;

export const HEADS = new Map(
  Object.entries(stored.heads).map(([name, { labels, scale, weights }]): [string, Regression] => [
    name,
    {
      labels,
      weights: Float32Array.from(new Int8Array(Buffer.from(weights, 'base64')), (byte) => byte * scale),
    },
  ]),
);

export function classifyMeaning(head: Regression, meaning: Meaning, thread: string | null): Odds {
  const { odds } = weighMeaning(head, meaning, stored.threads.indexOf(thread ?? ''));
  return new Map(head.labels.map((label, index) => [label, odds[index]!]));
}
