import type { AssistantRequest } from '../request';
import type { Clause } from './clauses';
import { saysOnly } from './common-words';
import type { Context } from './context';
import { type Intent, usagesIn } from './intents';
import { normalise, wordsOf } from './normalise';
import { MONTH } from './when';

/** Below this, a message with no subject of its own gets a question back. */
const SURE_ENOUGH = 0.3;
const TAKEN_ON_TRUST: Intent[] = ['follow_up', 'do_it', 'thanks'];
const NAMES_SOMETHING = '[A-Z]+|courts?|kiosks?|barbecue|book\\w*|game|play\\w*|you';
const UNREADABLE_WHEN = `(?!may)(?:${MONTH}) (?:NUMBER|\\d+\\w*)|NUMBER (?!may)(?:${MONTH})|\\d+:\\d+`;

/** What to do with a message that can't be taken at its word: one that leans on the last answer, or can't be read. */
export function vagueRequest(
  intent: Intent,
  clause: Clause,
  { memory, facts }: Context,
): AssistantRequest | null {
  const { shape } = clause;
  const { previous, subject } = memory;
  const isBare = saysOnly(shape.text, 'hmm um') && !shape.has(NAMES_SOMETHING);
  const isSearch = intent === 'find_court' || intent === 'follow_up';
  if (isSearch && shape.has(UNREADABLE_WHEN))
    return { intent: 'unclear_when', sport: clause.sports[0] ?? null };

  // "Is it free?" after a fact on parking isn't about the courts.
  const isOnFacts = previous?.intent === 'facility' || previous?.intent === 'more_on';
  const asksMore =
    isBare &&
    shape.has('it|they|that|^(?:and )?how much') &&
    !['thanks', 'do_it', 'follow_up'].includes(intent);
  if (isOnFacts && previous.fact_ids.length > 0) {
    const said = facts.filter(({ id }) => previous.fact_ids.includes(id)).map(({ text }) => text);
    const picksAWord =
      !isBare &&
      wordsOf(shape.text).length < 3 &&
      saysOnly(shape.text, normalise(said.join(' '))) &&
      !shape.has(NAMES_SOMETHING);
    if (picksAWord || (asksMore && (!subject || !shape.has('that'))))
      return { intent: 'more_on', fact_ids: previous.fact_ids };
  }
  if (previous?.intent === 'standing' && isBare && shape.has('me')) return previous;
  if (intent === 'follow_up' && isBare && !subject && !clause.isFragment) return { intent: 'unclear' };

  // In mid-conversation, words that are all ours are more likely misread than off topic.
  const isOurs = usagesIn(shape.text).every((usage) => usage !== 'off_topic' && usage !== 'unknown');
  const isTalking = previous !== null && previous.intent !== 'off_topic';
  const isGuess =
    intent === clause.intent &&
    clause.confidence < SURE_ENOUGH &&
    !TAKEN_ON_TRUST.includes(intent) &&
    saysOnly(shape.text, 'happen') &&
    !shape.has(NAMES_SOMETHING);
  // "Can we decorate?" in the middle of a search is one for staff.
  const asksLeave = shape.has('^(?:can (?:i|we)|do they)') && !usagesIn(shape.text).includes('off_topic');
  if (intent === 'off_topic' && isTalking && asksLeave && !isBare)
    return { intent: 'facility', fact_ids: [] };
  return isTalking && ((intent === 'off_topic' && isOurs) || isGuess) ? { intent: 'unclear' } : null;
}
