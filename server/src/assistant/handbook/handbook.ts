import { tellingWords } from '@sports-complex/contract';
import { LRUCache } from 'lru-cache';
import { type Encoder, type Meaning, similarity } from '../encoder';
import type { Passage } from './passage';
import { indexWords } from './words';

/** `ids` holds the passage that answers, or the two that are close, or none. */
export type Finding = { verdict: 'sure' | 'close' | 'none'; ids: string[]; confidence: number };

const SURE = 0.45;
const CLOSE = 0.15;

const wholeOf = ({ topic, question, text }: Passage): string =>
  [topic, question, text].filter(Boolean).join('. ');

/** Finds what answers a question, by its words and, given an encoder, by its meaning. */
export class Handbook {
  readonly #meanings: LRUCache<string, Meaning>;
  readonly #indexes = new LRUCache<string, ReturnType<typeof indexWords>>({
    max: 50,
    memoMethod: (passages) => indexWords(JSON.parse(passages)),
  });

  constructor(readonly encoder: Encoder | null) {
    this.#meanings = new LRUCache({ max: 2000, fetchMethod: (text) => encoder?.read(text) });
  }

  /** Reads passages ahead, so that no question waits for that. */
  async prepare(passages: readonly Passage[]): Promise<void> {
    for (const passage of passages) await this.#meanings.fetch(wholeOf(passage));
  }

  async find(question: string, passages: readonly Passage[]): Promise<Finding> {
    const matches = this.#indexes.memo(JSON.stringify(passages))(question);
    const length = Math.log(tellingWords(question).length || 1);
    const asked = await this.#meanings.fetch(question);
    const odds: number[] = [];
    for (const [index, { found, inHeading, ofTopic }] of matches.entries()) {
      const written = await this.#meanings.fetch(wholeOf(passages[index]!));
      const byWords = 6 * found + 2.2 * inHeading + 1.2 * ofTopic - 6.3;
      const score = asked && written ? 19 * similarity(asked.vector, written.vector) - 9.7 : byWords;
      odds.push(Math.exp(score + 3.2 * Math.min(length, 1.4)));
    }
    const total = odds.reduce((sum, value) => sum + value, 1);
    const [first, second] = passages
      .map(({ id }, index) => ({ id, chance: odds[index]! / total }))
      .sort((a, b) => b.chance - a.chance);
    const confidence = first?.chance ?? 0;
    if (first && confidence >= SURE) return { verdict: 'sure', ids: [first.id], confidence };
    if (first && second && second.chance >= CLOSE)
      return { verdict: 'close', ids: [first.id, second.id], confidence };
    return { verdict: 'none', ids: [], confidence };
  }
}
