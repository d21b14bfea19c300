import { isFragment } from './common-words';
import type { Context } from './context';
import { type Details, readDetails } from './details';
import { type Guess, type Intent, guessIntent, usagesIn } from './intents';
import { wordsOf } from './normalise';
import { THRESHOLD, isInScope } from './scope';
import { threadsOf } from './threads';

/** One question or instruction within a message. */
export type Clause = Details & Guess & { text: string; isFragment: boolean };

const ASKS_WHAT_WE_HAVE =
  '^(?:do you (?:guys )?(?:have|offer|do|sell|rent)|have you got|(?:you )?got|is there)(?! (?:to|time))';
const KEEPS_ITS_DAY: Intent[] = [
  'find_court',
  'find_kiosk',
  'cancel_booking',
  'move_booking',
  'hours',
  'record_result',
];

const NEEDS_NO_DAY: Intent[] = ['points_rules', 'payment', 'standing', 'account'];

export function readClause(text: string, context: Context): Clause {
  const details = readDetails(text, context);
  const { shape } = details;
  const threads = threadsOf(context.memory);
  const guess = guessIntent(shape, threads);
  const clause = { ...details, ...guess, text, isFragment: isFragment(details) };
  if (wordsOf(shape.text).length === 0) return { ...clause, intent: text === '' ? 'thanks' : 'help' };
  if (clause.isFragment) return { ...clause, intent: 'follow_up', confidence: 1 };
  // A day or time with nothing foreign beside it, and no clear verb, is about playing then.
  const isAboutThen =
    shape.has('DAY|TIME|PART|LENGTH|COURT') &&
    guess.offTopic < 0.6 &&
    (shape.has('SPORT|COURT') ||
      (context.memory.subject !== null && !usagesIn(shape.text).includes('off_topic')));
  const doubtfulBelow = NEEDS_NO_DAY.includes(guess.intent) && shape.has('DAY') ? 0.5 : 1.5 * THRESHOLD;
  if (isAboutThen && guess.confidence < doubtfulBelow && !KEEPS_ITS_DAY.includes(guess.intent))
    return { ...clause, intent: 'follow_up' };
  if (isInScope(details, guess, threads.length > 0)) return clause;
  return {
    ...clause,
    intent: guess.offTopic < 0.6 && shape.has(ASKS_WHAT_WE_HAVE) ? 'facility' : 'off_topic',
    topic: null,
  };
}
