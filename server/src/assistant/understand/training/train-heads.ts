import { DIMENSIONS, type Meaning } from '../../encoder';
import type { Regression } from '../classifier';
import { INTENTS_HEAD, type StoredHead, type StoredHeads, inPlainEnglish, weighMeaning } from '../meaning';
import { type Example, byIntent } from './examples';
import { shuffled } from './fit';

type Lesson = { meaning: Meaning; thread: number; label: string };

const EPOCHS = { intent: 3, about: 8 };
const LEARNING_RATE = 2;
const THREAD_RATE = 0.1;
const NEGLIGIBLE = 0.004;
const LARGEST_BYTE = 127;

function learn(head: Regression, { meaning, thread, label }: Lesson, rate: number): void {
  const { odds, attention } = weighMeaning(head, meaning, thread);
  for (const [index, name] of head.labels.entries()) {
    const error = odds[index]! - Number(name === label);
    const own = head.weights.subarray((index * head.weights.length) / head.labels.length);
    const descend = (offset: number, vector: Float32Array, share: number): void => {
      if (Math.abs(error * share) < NEGLIGIBLE) return;
      for (let at = 0; at < DIMENSIONS; at++) own[offset + at]! -= rate * error * share * vector[at]!;
    };
    descend(0, meaning.vector, 1);
    meaning.words.forEach(({ vector }, word) => descend(DIMENSIONS, vector, attention[index]![word]!));
    own[2 * DIMENSIONS + 1 + thread]! -= rate * error * THREAD_RATE;
  }
}

/** Everything that is learned from meanings. */
export async function trainHeads(
  examples: Example[],
  meaningOf: (text: string) => Promise<Meaning>,
): Promise<StoredHeads> {
  const threads = [...new Set(examples.flatMap(({ thread }) => thread ?? []))].sort();

  async function fit(some: Example[], field: 'intent' | 'about'): Promise<StoredHead> {
    const lessons: Lesson[] = [];
    for (const { shapes, thread, [field]: label } of some) {
      for (const shape of shapes)
        lessons.push({
          meaning: await meaningOf(inPlainEnglish(shape)),
          thread: threads.indexOf(thread ?? ''),
          label: label!,
        });
    }
    const labels = [...new Set(lessons.map(({ label }) => label))].sort();
    const head = { labels, weights: new Float32Array(labels.length * (2 * DIMENSIONS + 1 + threads.length)) };
    const steps = Array.from({ length: EPOCHS[field] }, (_, epoch) => shuffled(lessons, epoch)).flat();
    steps.forEach((lesson, step) => learn(head, lesson, LEARNING_RATE * (1 - step / steps.length)));
    const scale = head.weights.reduce((most, weight) => Math.max(most, Math.abs(weight)), 0) / LARGEST_BYTE;
    const bytes = Int8Array.from(head.weights, (weight) => Math.round(weight / scale));
    return { labels, scale, weights: Buffer.from(bytes.buffer).toString('base64') };
  }

  const heads: StoredHeads['heads'] = { [INTENTS_HEAD]: await fit(examples, 'intent') };
  for (const [intent, some] of byIntent(examples)) heads[intent] = await fit(some, 'about');
  return { threads, heads };
}
