import type { Details } from './details';
import { type Guess, usagesIn } from './intents';
import { stem, wordsOf } from './normalise';
import { trainedModel } from './trained-model';

/** Below this, the best real intent is only the least bad one. */
export const THRESHOLD = 0.2;
/** How many times likelier than "off topic" the best real intent must be, by the strange words beside it. */
const LEADS = { several: 15, foreign: 4, unknown: 3, familiar: 1.3, inThread: 0.5 };
const SHORT_MESSAGE_WORDS = 10;

const SOMETHING_OF_MINE = 'my (?!book|reserv|game|match|slot|session|car\\b)[a-z]+';
const OUR_NOUNS =
  'SPORT|COURT|EVENT|courts?|kiosks?|rackets?|clinics?|tournaments?|ranking|(?:the|your) (?:club|complex)';

/** Our own nouns vouch for a message, and words of the off-topic examples count against it. */
export function isInScope(
  { shape, unknownSport }: Details,
  { confidence, offTopic }: Guess,
  isInThread: boolean,
): boolean {
  if (shape.has(OUR_NOUNS)) return offTopic < (unknownSport ? 0.5 : 0.85);
  const usages = usagesIn(shape.text);
  const strange = usages.filter((usage) => usage === 'off_topic' || usage === 'unknown');
  const hasOwnWord = wordsOf(shape.text).some((word) => trainedModel().ownStems.has(stem(word)));
  if (hasOwnWord && strange.length === 0 && confidence > Math.max(THRESHOLD, offTopic)) return true;
  // A story has strange words too, but is longer.
  if (strange.length > 1 && wordsOf(shape.text).length <= SHORT_MESSAGE_WORDS && !isInThread)
    return confidence > Math.max(2 * THRESHOLD, LEADS.several * offTopic);
  if (usages.includes('off_topic')) return confidence > Math.max(2 * THRESHOLD, LEADS.foreign * offTopic);
  if (isInThread) return confidence > LEADS.inThread * Math.max(THRESHOLD, offTopic);
  if (strange.length > 0 || shape.has(SOMETHING_OF_MINE))
    return confidence > Math.max(1.5 * THRESHOLD, LEADS.unknown * offTopic);
  return confidence > Math.max(THRESHOLD, LEADS.familiar * offTopic);
}
