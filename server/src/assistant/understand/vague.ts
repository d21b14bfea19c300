import type { AssistantRequest } from '../request';
import type { Clause } from './clauses';
import type { Context } from './context';
import { type Intent, usagesIn } from './intents';
import { wordsOf } from './normalise';
import { sharedWords } from './passages';
import { threadsOf } from './threads';
import { MONTH } from './when';

/** Below this, a message that names nothing of ours gets a question back. */
const SURE_ENOUGH = 0.25;
/** In mid-conversation, a message less likely than this to be off topic was more likely misread. */
const SURELY_OFF_TOPIC = 0.4;
const NAMES_SOMETHING = '[A-Z]+|courts?|kiosks?|barbecue|book\\w*|game|play\\w*';
const UNREADABLE_WHEN = `(?!may)(?:${MONTH}) (?:NUMBER|\\d+\\w*)|NUMBER (?!may)(?:${MONTH})|\\d+:\\d+`;

/** What to do with a message that can't be taken at its word: one that leans on the last answer, or can't be read. */
export function vagueRequest(
  intent: Intent,
  clause: Clause,
  { memory, facts }: Context,
): AssistantRequest | null {
  const { shape } = clause;
  const { previous, subject } = memory;
  const isSearch = intent === 'find_court' || intent === 'follow_up';
  if (isSearch && !(clause.time && clause.dates.length > 0) && shape.has(UNREADABLE_WHEN))
    return { intent: 'unclear_when', sport: clause.sports[0] ?? null };
  if (shape.has(NAMES_SOMETHING) && intent !== 'off_topic') return null;

  // "A padlock?" picks a word out of the fact just given.
  if (
    threadsOf(memory)[0] === 'facility' &&
    previous &&
    'fact_ids' in previous &&
    (wordsOf(shape.text).length < 3 || intent === 'off_topic')
  ) {
    const said = facts.filter(({ id }) => previous.fact_ids.includes(id)).map(({ text }) => text);
    if (sharedWords(shape.text, said.join(' ')) > 0)
      return { intent: 'more_on', fact_ids: previous.fact_ids };
  }
  if (intent === 'follow_up' && !subject && !clause.isFragment) return { intent: 'unclear' };
  if (previous === null || previous.intent === 'off_topic') return null;

  if (intent !== 'off_topic') {
    const isGuess = intent === clause.intent && intent !== 'facility' && clause.confidence < SURE_ENOUGH;
    return isGuess ? { intent: 'unclear' } : null;
  }
  const usages = usagesIn(shape.text);
  // "Can we decorate?" in the middle of a search is one for staff.
  if (shape.has('^(?:can (?:i|we)|do they)') && usages.length > 0 && !usages.includes('off_topic'))
    return { intent: 'facility', fact_ids: [] };
  return clause.offTopic < SURELY_OFF_TOPIC && !usages.includes('off_topic') ? { intent: 'unclear' } : null;
}
