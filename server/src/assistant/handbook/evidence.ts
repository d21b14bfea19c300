import { tellingWords } from '@sports-complex/contract';
import { LRUCache } from 'lru-cache';
import { type Encoder, type Meaning, type Vector, blend, similarity } from '../encoder';
import type { Passage } from './passage';
import type { Phrasebook, Phrased } from './phrasebook';
import { indexWords, stemsOf } from './words';

/** Signs, by name, that a passage answers a question. */
export type Evidence = Record<string, number>;

type ReadPassage = { asAsked: Phrased; asWritten: Vector; words: Vector[] };

/** A longer question is less like any one fact, up to about this many words. */
const LONG_QUESTION = 5;
const TOPIC_WEIGHT = 0.5;

function tellingVectors({ words, vector }: Meaning): Vector[] {
  const telling = words.filter(({ word }) => tellingWords(word).length > 0);
  return telling.length > 0 ? telling.map((word) => word.vector) : [vector];
}

/** A passage's meaning, in which its topic counts for more than its other words. */
export async function readPassage(
  encoder: Encoder,
  { topic, question, text }: Omit<Passage, 'id'>,
): Promise<Meaning> {
  const whole = await encoder.read([topic, question, text].filter(Boolean).join('. '));
  if (!topic) return whole;
  return { ...whole, vector: blend([whole.vector, (await encoder.read(topic)).vector], [1, TOPIC_WEIGHT]) };
}

/** Holds questions against passages: by their words and, given an encoder, by their meaning. */
export class Examiner {
  readonly #passages: LRUCache<string, ReadPassage>;
  readonly #indexes = new LRUCache<string, ReturnType<typeof indexWords>>({
    max: 50,
    memoMethod: (passages) => indexWords(JSON.parse(passages)),
  });

  constructor(
    readonly encoder: Encoder | null,
    readonly phrasebook: Phrasebook,
  ) {
    this.#passages = new LRUCache({
      max: 1000,
      async fetchMethod(passage) {
        if (!encoder) return undefined;
        const meaning = await readPassage(encoder, JSON.parse(passage));
        return {
          asAsked: phrasebook.asAsked(meaning.vector),
          asWritten: meaning.vector,
          words: tellingVectors(meaning),
        };
      },
    });
  }

  read({ topic, question, text }: Passage): Promise<ReadPassage | undefined> {
    return this.#passages.fetch(JSON.stringify({ topic, question, text }));
  }

  async examine(question: string, passages: readonly Passage[]): Promise<Evidence[]> {
    const length = Math.log(Math.min(tellingWords(question).length || 1, LONG_QUESTION));
    const byWords = this.#indexes
      .memo(JSON.stringify(passages))(question)
      .map((match) => ({ always: 1, length, ...match }));
    if (!this.encoder || passages.length === 0) return byWords;

    const meaning = await this.encoder.read(question);
    const { vector, subjects, bestPossible } = this.phrasebook.asQuestion(meaning.vector, stemsOf(question));
    const askedWords = tellingVectors(meaning);
    const evidence: Evidence[] = [];
    for (const [index, passage] of passages.entries()) {
      const { asAsked, asWritten, words } = (await this.read(passage))!;
      const nearest = askedWords.map((asked) => Math.max(...words.map((word) => similarity(asked, word))));
      evidence.push({
        ...byWords[index],
        asAsked: similarity(vector, asAsked.vector),
        usualWords: subjects.reduce((sum, share, subject) => sum + share * asAsked.subjects[subject]!, 0),
        asWritten: similarity(meaning.vector, asWritten),
        bestPossible,
        nearestWord: Math.max(...nearest),
        furthestWord: Math.min(...nearest),
      });
    }
    return evidence;
  }
}

/** The chance that each passage answers. What they leave is the chance that none does. */
export function chancesOf(evidence: Evidence[], weights: Evidence): number[] {
  const signs = Object.entries(weights);
  const odds = evidence.map((seen) =>
    Math.exp(signs.reduce((sum, [sign, weight]) => sum + weight * seen[sign]!, 0)),
  );
  const total = odds.reduce((sum, value) => sum + value, 1);
  return odds.map((value) => value / total);
}
