import { gistOf } from './features';
import { type Guess, guessIntents } from './intent';
import { LIKELY_STORY, type Part, isFragment } from './parts';
import type { Tagged } from './stance';
import { isOneOf } from './tagging';
import type { Stretch } from './when';
import { isIn, isMark, isTelling } from './words';

/** A part is answered by itself only when it is this clear. */
const CLEAR = 0.5;
const SURE = 0.8;
const MAX_QUESTIONS = 3;

const ASIDES = 'talk choose follow_up off_topic more_on';
/** These often take several sentences to ask, which alone would be read as the intents beside them. */
const SPOKEN_IN_STEPS: Record<string, string> = {
  move_booking: 'my_bookings cancel_booking find_court',
  change_players: 'my_bookings cancel_booking find_court open_games other_people',
  watch_slot: 'find_court',
  record_result: 'results standing my_bookings',
  challenge: 'find_court record_result',
  override: 'cancel_booking find_court pay needs_staff',
  cancel_policy: 'cancel_booking',
};

type Lead = Guess & { shape: string[] };

const opensWithVerb = (shape: string[]): boolean => isIn('yes_no', gistOf(shape)[0]);

export function isYesNo({ words, parts }: Tagged): boolean {
  const asks = words.includes('?') || parts.some(({ shape }) => opensWithVerb(shape));
  return (
    asks &&
    !/\b(?:(?:what|when|where|who|how)s?|which|why|or|(?:can|could|would) you)\b/.test(words.join(' '))
  );
}

/** "Got monday off" leads up to a question, and "what have you got" asks about the rest of its message. */
async function leadOf(part: Part, words: string[], threads: string[]): Promise<Lead | null> {
  const { shape, from, to } = part;
  const namesSearch = shape.includes('SPORT') && shape.some((word) => isOneOf(word, 'DAY TIME PART'));
  if (isFragment(shape)) {
    if (shape.includes('KIOSK')) return { intent: 'find_kiosk', about: null, odds: 1, shape };
    const isWhole = namesSearch || (shape.includes('DAY') && shape.includes('TIME') && words[from] === 'and');
    return isWhole ? { intent: 'find_court', about: null, odds: 1, shape } : null;
  }
  const [guess] = await guessIntents([shape], threads, null);
  if (!guess || guess.odds < CLEAR || isOneOf(guess.intent, ASIDES)) return null;
  const hasSubject =
    guess.odds > SURE || shape.some((word) => isMark(word) || isTelling(word) || isOneOf(word, 'my i court'));
  const asks =
    words[to - 1] === '?' ||
    opensWithVerb(shape) ||
    shape.some((word) => isIn('asking', word)) ||
    (guess.odds > SURE && (words[from] === 'and' || namesSearch || guess.intent === 'find_kiosk')) ||
    (shape.length < 4 && !shape.some((word) => isOneOf(word, 'DAY is my i im')));
  return hasSubject && asks ? { ...guess, shape } : null;
}

function isSameQuestion(a: Lead, b: Lead): boolean {
  const bothName = (...marks: string[]): boolean =>
    marks.every((mark) => a.shape.includes(mark) && b.shape.includes(mark));
  if (a.intent !== b.intent)
    return (
      isOneOf(a.intent, SPOKEN_IN_STEPS[b.intent] ?? '') &&
      (!bothName('DAY') || b.shape.some((word) => isOneOf(word, 'it that instead do')))
    );
  if (a.intent === 'find_court') return !bothName('SPORT', 'DAY') && !bothName('DAY', 'TIME');
  if (isOneOf(a.intent, 'events pay venue standing booking_rules'))
    return a.about === b.about && !bothName('EVENT');
  return a.intent !== 'facility';
}

/** Where each thing that a message asks lies. Parts that ask nothing go with the question before them. */
export async function splitQuestions({ words, parts }: Tagged, threads: string[]): Promise<Stretch[]> {
  const whole = [{ from: 0, to: words.length }];
  if (parts.length < 2) return whole;
  const questions: (Stretch & { lead: Lead })[] = [];
  for (const part of parts) {
    const lead = part.story < LIKELY_STORY ? await leadOf(part, words, threads) : null;
    const last = questions.at(-1);
    if (lead && !(last && isSameQuestion(last.lead, lead)))
      questions.push({ lead, from: last?.to ?? 0, to: part.to });
    else if (last) Object.assign(last, { to: part.to, lead: lead ?? last.lead });
  }
  if (questions.length < 2) return whole;
  const [overall] = await guessIntents([parts.flatMap(({ shape }) => shape)], threads, null);
  const steps =
    (overall &&
      overall.odds > SURE &&
      !questions.some(({ from }) => isOneOf(words[from], 'and also')) &&
      SPOKEN_IN_STEPS[overall.intent]) ||
    '';
  return questions.every(({ lead }) => isOneOf(lead.intent, steps))
    ? whole
    : questions.slice(0, MAX_QUESTIONS);
}
