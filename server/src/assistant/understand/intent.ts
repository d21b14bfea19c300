import type { Encoder, Meaning } from '../encoder';
import { type Classifier, type Odds, classify, pooled } from './classifier';
import { featuresOf } from './features';
import { HEADS, INTENTS_HEAD, classifyMeaning, inPlainEnglish } from './meaning';
import { trainedModel, usageOf } from './trained-model';
import { isMark } from './words';

export type Guess = { intent: string; about: string | null; odds: number };

/** A wording of a message, and what the encoder makes of it. */
type View = { shape: string[]; meaning?: Meaning };

const MEANING_WEIGHT = 1;
const WORTH_A_LOOK = 0.02;
/** After a side question, a day, time or sport more likely returns to the subject than asks further. */
const RETURN_TO_SUBJECT = { withDetails: 0.55, without: 0.2 };

function ask(classifier: Classifier, headName: string, views: View[], thread: string | null): Odds {
  const head = HEADS.get(headName);
  const opinions: [Odds, number][] = [];
  for (const { shape, meaning } of views) {
    opinions.push([classify(classifier, featuresOf(shape, thread, usageOf)), 1]);
    if (head && meaning) opinions.push([classifyMeaning(head, meaning, thread), MEANING_WEIGHT]);
  }
  return pooled(opinions);
}

const ranked = (odds: Odds): [string, number][] => [...odds].sort(([, a], [, b]) => b - a);

/** The likely intents of a message, best first. Its shapes are with and without any story that it tells. */
export async function guessIntents(
  shapes: string[][],
  threads: string[],
  encoder: Encoder | null,
): Promise<Guess[]> {
  const { intents, facets } = trainedModel();
  const views: View[] = [];
  for (const shape of shapes) views.push({ shape, meaning: await encoder?.read(inPlainEnglish(shape)) });
  const [last = null, subject] = threads;
  const odds = ask(intents, INTENTS_HEAD, views, last);
  if (subject) {
    const share = RETURN_TO_SUBJECT[shapes[0]!.some(isMark) ? 'withDetails' : 'without'];
    for (const [intent, other] of ask(intents, INTENTS_HEAD, views, subject))
      odds.set(intent, share * other + (1 - share) * odds.get(intent)!);
  }
  return ranked(odds)
    .filter(([, chance]) => chance > WORTH_A_LOOK)
    .map(([intent, chance]) => {
      const sides = facets.get(intent);
      return { intent, odds: chance, about: sides ? ranked(ask(sides, intent, views, last))[0]![0] : null };
    });
}
