import type { FactFinding } from '@sports-complex/contract';
import type { Encoder } from '../encoder';
import { Examiner, chancesOf } from './evidence';
import fitted from './fitted.json' with { type: 'json' };
import type { Passage } from './passage';
import { openPhrasebook } from './phrasebook';

/** `confidence` is the chance that the best passage answers. */
export type Finding = FactFinding & { confidence: number };

const SURE = 0.5;
/** A runner-up with more than this share of the best one's chance makes it a close call. */
const RIVAL = 1 / 3;
const WORTH_ASKING = 0.35;

export function findingOf(passages: readonly Passage[], chances: number[]): Finding {
  const ranked = passages
    .map(({ id }, index) => ({ id, chance: chances[index]! }))
    .sort((a, b) => b.chance - a.chance);
  const [confidence = 0, runnerUp = 0] = ranked.map(({ chance }) => chance);
  const best = (count: number): string[] => ranked.slice(0, count).map(({ id }) => id);
  if (confidence >= SURE && runnerUp < confidence * RIVAL)
    return { verdict: 'sure', ids: best(1), confidence };
  const isClose = ranked.length > 1 && confidence + runnerUp >= WORTH_ASKING && runnerUp >= confidence / 5;
  return isClose ? { verdict: 'close', ids: best(2), confidence } : { verdict: 'none', ids: [], confidence };
}

/** Finds what answers a question. `npm run fit:handbook` makes its phrasebook and weights. */
export class Handbook {
  readonly #examiner: Examiner;

  constructor(readonly encoder: Encoder | null) {
    this.#examiner = new Examiner(encoder, openPhrasebook(fitted.phrasebook));
  }

  /** Reads passages ahead, so that no question waits for that. */
  async prepare(passages: readonly Passage[]): Promise<void> {
    for (const passage of passages) await this.#examiner.read(passage);
  }

  async find(question: string, passages: readonly Passage[]): Promise<Finding> {
    const evidence = await this.#examiner.examine(question, passages);
    return findingOf(passages, chancesOf(evidence, this.encoder ? fitted.byMeaning : fitted.byWords));
  }
}
