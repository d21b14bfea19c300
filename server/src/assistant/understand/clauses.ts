import type { Context } from './context';
import { type Details, readDetails } from './details';
import { titleWordsOf } from './facts';
import { type Guess, type Intent, guessIntent, intentModel, usagesIn } from './intents';
import { nameWords } from './names';
import { normalise, wordsOf } from './normalise';
import { correctSpelling } from './spelling';
import { threadOf } from './threads';

/** One question or instruction within a message. */
export type Clause = Details &
  Guess & {
    text: string;
    /** It holds details and no verb of its own, as "and friday?" does. */
    isFragment: boolean;
  };

/** Below this, the best real intent is only the least bad one. */
const THRESHOLD = 0.2;
/** A part of a message is answered separately only when it is this clear. */
const PART_THRESHOLD = 0.5;
const MAX_CLAUSES = 3;

const FILLER = new Set(
  `and or but so ok oh hmm um no not yes please thanks sorry actually then instead rather maybe perhaps what how
  about make it that try lets say do for on at in the a an of to from around only just same again also too bit
  little slightly even anything something any meant mean i we time hi hey hello sometime either ideally
  preferably early late later earlier sooner cheaper cheapest asap next one wait longer before after court courts first second third
  fourth last 1st 2nd 3rd 4th option`.split(/\s+/),
);
const MODIFIER = '[A-Z]+|later|earlier|sooner|cheaper|cheapest|longer|[ap]m(?! i)|(?:before|after) that';
const OUR_NOUNS =
  'SPORT|COURT|EVENT|courts?|kiosks?|rackets?|clinics?|tournaments?|ranking|(?:the|your) (?:club|complex)';
const ASKS_WHAT_WE_HAVE =
  '^(?:do you (?:guys )?(?:have|offer|do|sell|rent)|have you got|(?:you )?got|is there)(?! (?:to|time))';
const BARE_ORDINAL = /^(?:(?:ok|yes|then|take|,) )*the ([1-4](?:st|nd|rd|th))(?: please| then| \.)*$/;
const KEEPS_ITS_DAY: Intent[] = [
  'find_court',
  'find_kiosk',
  'cancel_booking',
  'move_booking',
  'watch_slot',
  'hours',
  'record_result',
];
const HALVES_OF_A_MOVE: Intent[] = ['my_bookings', 'cancel_booking', 'find_court', 'follow_up'];
const SURE_MOVE = 0.8;
const ASIDES: Intent[] = ['greeting', 'thanks', 'help', 'do_it', 'follow_up', 'off_topic'];

/** Our own nouns vouch for a message, and words that only off-topic examples use count against it. */
function isInScope(
  { shape }: Details,
  { intent, confidence, offTopic }: Guess,
  isInThread: boolean,
): boolean {
  if (shape.has(OUR_NOUNS)) return offTopic < 0.85;
  const usages = usagesIn(shape.text);
  if (usages.includes('off_topic')) return confidence > Math.max(2 * THRESHOLD, 2.5 * offTopic);
  if (intent === 'facility' && usages.includes('facility')) return confidence > offTopic / 2;
  const mayBeOurs = intent === 'facility' || shape.has('DAY|TIME|book\\w*|game|match|play\\w*');
  if (usages.includes('unknown')) return confidence > (mayBeOurs ? 1 : 1.5) * Math.max(THRESHOLD, offTopic);
  return confidence > Math.max(THRESHOLD, offTopic) * (isInThread ? 0.5 : 1);
}

function readClause(text: string, context: Context): Clause {
  const details = readDetails(text, context);
  const { shape } = details;
  const words = wordsOf(shape.text);
  const isBare = wordsOf(shape.text.replace(/\b[ap]m\b(?! i\b)/, '')).every(
    (word) => FILLER.has(word) || /^[A-Z]/.test(word),
  );
  const rulesOut = Object.values(details.ruledOut).flat().length > 0;
  const isFragment =
    isBare && (shape.has(MODIFIER) || details.choice !== null || rulesOut) && !shape.has('SCORE|EVENT');
  const thread = threadOf(context.memory);
  const guess = guessIntent(shape.text, thread);
  const clause = { ...details, ...guess, text, isFragment };
  if (words.length === 0) return { ...clause, intent: text === '' ? 'thanks' : 'help' };
  if (isFragment) return { ...clause, intent: 'follow_up', confidence: 1 };
  // A day or time with nothing foreign beside it, and no clear verb, is about playing then.
  const isAboutThen =
    shape.has('DAY|TIME|PART|LENGTH|COURT') &&
    guess.offTopic < 0.6 &&
    (shape.has('SPORT|COURT') ||
      (context.memory.subject !== null && !usagesIn(shape.text).includes('off_topic')));
  if (isAboutThen && guess.confidence < 1.5 * THRESHOLD && !KEEPS_ITS_DAY.includes(guess.intent))
    return { ...clause, intent: 'follow_up' };
  if (isInScope(details, guess, thread !== null)) return clause;
  return {
    ...clause,
    intent: guess.offTopic < 0.6 && shape.has(ASKS_WHAT_WE_HAVE) ? 'facility' : 'off_topic',
    topic: null,
  };
}

function standsAlone(part: Clause): boolean {
  if (part.isFragment) return part.sports.length > 0 && (part.dates.length > 0 || part.time !== null);
  return part.confidence >= PART_THRESHOLD && !ASIDES.includes(part.intent);
}

function isSameQuestion(a: Clause, b: Clause): boolean {
  const isSearch = ({ intent }: Clause): boolean => intent === 'find_court' || intent === 'follow_up';
  if (isSearch(a) && isSearch(b)) return !a.sports[0] || !b.sports[0] || a.sports[0] === b.sports[0];
  // "Can't make friday, move it to saturday" asks for one thing.
  if (b.intent === 'move_booking')
    return a.intent === 'cancel_booking' || a.intent === 'my_bookings' || a.intent === b.intent;
  return (
    a.intent === b.intent &&
    (a.intent !== 'facility' || a.topic === b.topic) &&
    (a.eventId ?? b.eventId) === (b.eventId ?? a.eventId)
  );
}

/** Gathers a message's parts round those that stand alone, each of which leads a group. */
function groupParts(text: string, context: Context): { lead: Clause; text: string }[] {
  const parts = text.split(/ (?=(?:[.,]|and|also|plus|btw|but) )/);
  const groups: { lead: Clause; text: string }[] = [];
  let opening = '';
  for (const part of parts.length > 1 ? parts : []) {
    const clause = readClause(part.replace(/^(?:[.,]|and|also|plus|btw|but) /, ''), context);
    const current = groups.at(-1);
    if (standsAlone(clause) && !(current && isSameQuestion(current.lead, clause))) {
      groups.push({ lead: clause, text: current ? part.replace(/^[.,] /, '') : opening + part });
    } else if (current) {
      current.text += ` ${part}`;
      if (standsAlone(clause) && clause.intent === 'move_booking') current.lead = clause;
    } else opening += `${part} `;
  }
  return groups;
}

function spelled(message: string, { resources, events, facts }: Context): string {
  const names = [...resources.map(({ name }) => name), ...events.map(({ title }) => title)].flatMap(
    nameWords,
  );
  const ownWords = [...new Set([...names, ...titleWordsOf(facts)])].filter((word) => word.length > 4);
  return correctSpelling(normalise(message), intentModel().vocabulary, ownWords);
}

/** A message as the one or more things that it asks. */
export function readClauses(message: string, context: Context): Clause[] {
  const typed = spelled(message, context);
  // With cards on offer, "ok the 2nd" is one of them and no date.
  const text = context.memory.offered.length > 1 ? typed.replace(BARE_ORDINAL, '$1') : typed;
  const whole = readClause(text, context);
  if (whole.intent === 'override' && whole.confidence >= PART_THRESHOLD) return [whole];
  const groups = groupParts(text, context);
  // "I booked padel but meant tennis" has two halves and one request.
  const isOneMove = groups.every(({ lead }) => HALVES_OF_A_MOVE.includes(lead.intent));
  if (whole.intent === 'move_booking' && whole.confidence > SURE_MOVE && isOneMove) return [whole];
  const led = groups.slice(0, MAX_CLAUSES).map(({ lead, text: groupText }) => {
    const { intent, topic, confidence } = lead;
    return { ...readClause(groupText, context), intent, topic, confidence };
  });
  if (led.length > 1) return led;
  // Chatter round one clear question mustn't drown it.
  const isDrowned = led[0] && !standsAlone(whole) && !whole.isFragment && whole.offTopic < 0.7;
  return isDrowned ? led : [whole];
}
