import { DIMENSIONS } from '../../encoder';
import { INTENTS_HEAD, type StoredHead, type StoredHeads, inPlainEnglish, meaningVector } from '../meaning';
import { type Example, byIntent } from './examples';
import { type Lesson, type Schedule, fitRegression } from './fit';

const SCHEDULE: Schedule = { runs: 1, epochs: 12, rate: 3 };
const LARGEST_BYTE = 127;

/** Everything that is learned from meanings. */
export async function trainHeads(
  examples: Example[],
  meaningOf: (text: string) => Promise<Float32Array>,
): Promise<StoredHeads> {
  const threads = [...new Set(examples.flatMap(({ thread }) => thread ?? []))].sort();

  async function fit(some: Example[], field: 'intent' | 'about'): Promise<StoredHead> {
    const lessons: Lesson[] = [];
    for (const example of some) {
      for (const shape of example.shapes) {
        const vector = meaningVector(await meaningOf(inPlainEnglish(shape)), example.thread, threads);
        lessons.push({ vector, label: example[field]! });
      }
    }
    const { labels, weights } = fitRegression(lessons, DIMENSIONS + 1 + threads.length, SCHEDULE);
    const scale = weights.reduce((most, weight) => Math.max(most, Math.abs(weight)), 0) / LARGEST_BYTE;
    const bytes = Int8Array.from(weights, (weight) => Math.round(weight / scale));
    return { labels, scale, weights: Buffer.from(bytes.buffer).toString('base64') };
  }

  const heads: StoredHeads['heads'] = { [INTENTS_HEAD]: await fit(examples, 'intent') };
  for (const [intent, some] of byIntent(examples)) heads[intent] = await fit(some, 'about');
  return { threads, heads };
}
