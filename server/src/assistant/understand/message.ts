import { type Clause, readClause } from './clauses';
import type { Context } from './context';
import { focused } from './focus';
import type { Intent } from './intents';
import { normalise, wordsOf } from './normalise';
import { LIKELY_BACKGROUND, type Part, joinParts, readParts, wordingOf } from './parts';
import { passageOf } from './passages';
import { withoutCorrected } from './rewording';
import { correctSpelling } from './spelling';

/** A part of a message is answered separately only when it is this clear. */
const PART_THRESHOLD = 0.5;
const SURE = 0.8;
const MAX_CLAUSES = 3;

const BARE_ORDINAL = /^(?:(?:ok|yes|then|take|,) )*the ([1-4](?:st|nd|rd|th))(?: please| then| \.)*$/;
const ASKING_WORDS =
  '^(?:(?:ok|oh|hi|hey|um|uh|sorry|then|now|please) )*(?:is|are|am|do|does|did|have|will|would|should)|what\\w*|when\\w*|where\\w*|how|any\\w*|can|could|may|please|want|which|need(?! \\w+ing)|(?:id|would) like|looking|cancel|scrap|drop|move|push|book|find|show|tell|check|reserve|know|remind|dont have';
/** "What have you got" and "which day is it" ask about the rest of their message. */
const NEEDS_A_NOUN: Intent[] = ['my_bookings', 'courts', 'find_kiosk', 'standing'];
const NOUNS = 'SPORT|COURT|my|i|we|courts?|sports?|kiosks?|barbecue|grill|book\\w*|rank\\w*';
const HALVES_OF_A_MOVE: Intent[] = ['my_bookings', 'cancel_booking', 'find_court', 'follow_up'];
const ASIDES: Intent[] = [
  'greeting',
  'thanks',
  'help',
  'do_it',
  'follow_up',
  'off_topic',
  'unclear',
  'more_on',
];

const lastWordOf = (text: string): string => wordsOf(text).at(-1) ?? '';

function standsAlone(part: Clause): boolean {
  if (part.isFragment) return part.sports.length > 0 && (part.dates.length > 0 || part.time !== null);
  if (NEEDS_A_NOUN.includes(part.intent) && !part.shape.has(NOUNS)) return false;
  return part.confidence >= PART_THRESHOLD && !ASIDES.includes(part.intent);
}

/** "Got monday off" leads up to a question, and isn't one. */
function asks(part: Clause): boolean {
  const { isFragment, shape, intent } = part;
  const isTerse = wordsOf(shape.text).length < 4 && !shape.has('DAY');
  return (
    standsAlone(part) &&
    (isFragment ||
      isTerse ||
      (intent.startsWith('find') && shape.has('SPORT|courts?|kiosks?|barbecue')) ||
      shape.has(ASKING_WORDS))
  );
}

function isSameQuestion(a: Clause, b: Clause): boolean {
  const isSearch = ({ intent }: Clause): boolean => intent === 'find_court' || intent === 'follow_up';
  if (isSearch(a) && isSearch(b)) return !a.sports[0] || !b.sports[0] || a.sports[0] === b.sports[0];
  // "Can't make friday, move it to saturday" asks for one thing.
  if (b.intent === 'move_booking')
    return a.intent === b.intent || (HALVES_OF_A_MOVE.includes(a.intent) && !b.shape.has('DAY.* to'));
  return (
    a.intent === b.intent &&
    (a.intent !== 'facility' || a.topic === b.topic) &&
    (a.eventId ?? b.eventId) === (b.eventId ?? a.eventId) &&
    !(a.eventId && b.shape.has('the (?:clinic|tournament)'))
  );
}

/** Gathers a message's parts round those that ask something, each of which leads a group. `questionEnds` are the words before a "?". */
function groupParts(
  parts: Part[],
  questionEnds: string[],
  context: Context,
): { lead: Clause; parts: Part[] }[] {
  const groups: { lead: Clause; parts: Part[] }[] = [];
  const opening: Part[] = [];
  for (const part of parts) {
    const clause = readClause(wordingOf(part.text), context);
    const current = groups.at(-1);
    const isMarked = questionEnds.includes(lastWordOf(part.text));
    // "Is there wifi and somewhere to eat" asks twice with one verb.
    const sharesVerb = current !== undefined && part.text.startsWith('and ') && clause.confidence > SURE;
    const leads =
      part.background < LIKELY_BACKGROUND && (isMarked || sharesVerb ? standsAlone(clause) : asks(clause));
    if (leads && !(current && isSameQuestion(current.lead, clause))) {
      groups.push({ lead: clause, parts: [...opening.splice(0), part] });
    } else {
      (current?.parts ?? opening).push(part);
      if (current && leads && clause.intent === 'move_booking') current.lead = clause;
    }
  }
  return groups;
}

const speaksForAll = (part: Clause): boolean =>
  standsAlone(part) && (part.intent !== 'facility' || part.topic !== null);

const meaning = (clause: Clause, { intent, topic, confidence, offTopic }: Clause): Clause => ({
  ...clause,
  intent,
  topic,
  confidence,
  offTopic,
});

function splitClauses(text: string, questionEnds: string[], context: Context): Clause[] {
  const whole = readClause(text, context);
  const parts = readParts(text, context);
  if (parts.length < 2 || (whole.intent === 'override' && whole.confidence >= PART_THRESHOLD)) return [whole];
  const groups = groupParts(parts, questionEnds, context);
  // "I booked padel but meant tennis" has two halves and one request.
  const isOneMove =
    whole.intent === 'move_booking' &&
    whole.confidence > SURE &&
    groups.every(({ lead }) => HALVES_OF_A_MOVE.includes(lead.intent));
  if (groups.length > 1 && !isOneMove) {
    return groups
      .slice(0, MAX_CLAUSES)
      .map((group) => meaning(readClause(joinParts(group.parts).replace(/^[.,] /, ''), context), group.lead));
  }
  if (whole.isFragment) return [whole];
  // A story or chatter round one clear question mustn't drown it.
  const asked = joinParts(parts.filter(({ background }) => background < LIKELY_BACKGROUND));
  const core = readClause(wordingOf(asked), context);
  const isClearer = speaksForAll(core) && (!standsAlone(whole) || core.confidence > whole.confidence);
  const isSmallTalk = whole.intent === 'off_topic' && core.intent === 'help' && core.confidence > SURE;
  if (isClearer || isSmallTalk) return [meaning(whole, core)];
  const [only] = groups;
  const isDrowned =
    only &&
    speaksForAll(only.lead) &&
    !standsAlone(whole) &&
    whole.intent !== 'follow_up' &&
    whole.offTopic < 0.7;
  return [isDrowned ? meaning(whole, only.lead) : whole];
}

function spelled(message: string, { resources, events, facts }: Context): string {
  const names = [
    ...resources.map(({ name }) => name),
    ...events.map(({ title }) => title),
    ...facts.map(({ topic }) => topic),
  ];
  const ownWords = [...new Set(names.flatMap((name) => passageOf(name).words))].filter(
    (word) => word.length > 4,
  );
  return correctSpelling(normalise(message), ownWords);
}

/** A message as the one or more things that it asks. */
export function readClauses(message: string, context: Context): Clause[] {
  const typed = withoutCorrected(spelled(message, context));
  // With cards on offer, "ok the 2nd" is one of them and no date.
  const text = context.memory.offered.length > 1 ? typed.replace(BARE_ORDINAL, '$1') : typed;
  const questionEnds = message.split('?').slice(0, -1).map(normalise).map(lastWordOf);
  return splitClauses(text, questionEnds, context).map((clause) => focused(clause, context));
}
