import { ABILITIES, abilityOf } from '../abilities';
import { chosenIndex, readChoice } from '../abilities/choose';
import { moreOnFacts } from '../abilities/facility';
import type { Context } from '../ability';
import { type AssistantRequest, type Intent, request } from '../request';
import { type Clause, type Guess, names, oddsOf, says } from '../understand';
import type { Memory } from './memory';

/** Below this, the best reading is only the least bad one. */
const SURE_ENOUGH = 0.34;
const SURE = 0.6;
const BEYOND_DOUBT = 0.85;
/** "Off topic" wins even when another reading is this many times likelier, since it then offers the desk. */
const OFF_TOPIC_WEIGHT = { alone: 3, inThread: 0.8, withOurNouns: 0.3 };
const MORE_ON_WEIGHT = 1.5;
/** A fragment changes a side question only straight after it, but a task also from further back. */
const REACH_OF_TASKS = 5;

const isIntent = (label: string): label is Intent => label in ABILITIES;

/** The last answer's thread and then, if that was to a side question, the last task's. */
export function threadsOf({ turns }: Memory): string[] {
  const task = turns.slice(0, REACH_OF_TASKS).find((turn) => abilityOf(turn.request.intent).isTask);
  return [...new Set([turns[0], task].flatMap((turn) => turn?.thread ?? []))];
}

function weightOf(label: string, clause: Clause, context: Context): number {
  const { turns } = context.memory;
  if (isIntent(label)) return abilityOf(label).weigh?.(clause, context) ?? 1;
  if (label === 'more_on')
    return (
      MORE_ON_WEIGHT *
      Number(
        turns[0]?.thread === 'facility' &&
          !turns.some(({ message, thread }) => message === turns[0]!.message && thread === 'events'),
      )
    );
  if (label !== 'off_topic') return 1;
  if (names(clause, 'sport', 'court', 'kiosk', 'event', 'person', 'score'))
    return OFF_TOPIC_WEIGHT.withOurNouns;
  return turns.length > 0 ? OFF_TOPIC_WEIGHT.inThread : OFF_TOPIC_WEIGHT.alone;
}

/** A fragment changes the latest request that can take its details, and is otherwise a wish to play. */
function followUp(clause: Clause, context: Context): AssistantRequest | AssistantRequest[] {
  const { turns } = context.memory;
  const before = turns.find(({ request: { intent }, message }, age) => {
    const { isTask, follows } = abilityOf(intent);
    return (
      (isTask ? age < REACH_OF_TASKS : message === turns[0]!.message && !says(clause, 'settles')) &&
      follows?.(clause, context)
    );
  })?.request;
  const picksAmongOwn = before && 'which' in before && before.intent !== 'move_booking';
  if (!picksAmongOwn && chosenIndex(clause, context) !== null) return readChoice(clause, context, null);
  if (before)
    return abilityOf(before.intent).read(clause, {
      ...context,
      before,
      about: 'about' in before ? before.about : null,
    });
  if (clause.details.length === 0) return request('talk', { about: 'unclear' });
  return abilityOf(says(clause, 'kiosk') ? 'find_kiosk' : 'find_court').read(clause, {
    ...context,
    about: null,
  });
}

function readAs(
  { intent, about, odds }: Guess,
  clause: Clause,
  context: Context,
): AssistantRequest | AssistantRequest[] {
  if (isIntent(intent)) return abilityOf(intent).read(clause, { ...context, about });
  if (intent === 'more_on') return moreOnFacts(clause, context);
  if (intent === 'override') return request('talk', { about: intent });
  if (intent === 'off_topic')
    return request('talk', { about: odds > BEYOND_DOUBT ? intent : 'maybe_off_topic' });
  const picksCard =
    intent === 'choose' && !names(clause, 'day', 'time', 'number', 'sport', 'length', 'person');
  return picksCard ? readChoice(clause, context, about) : followUp(clause, context);
}

/** What a clause asks for, given the conversation so far. */
export function requestsOf(clause: Clause, context: Context): AssistantRequest[] {
  const weighed = clause.guesses.map((guess) => ({
    ...guess,
    score: guess.odds * weightOf(guess.intent, clause, context),
  }));
  const best = weighed.sort((a, b) => b.score - a.score)[0]!;
  // With nothing before it to change, "make saturday 2 hours" is a move and "morning" a greeting.
  const opens = context.memory.turns.length === 0;
  if (opens && clause.words.length === 1 && clause.details[0]?.mark === 'PART')
    return [request('talk', { about: 'greeting' })];
  if (clause.isFragment && !(opens && best.intent === 'move_booking'))
    return [followUp(clause, context)].flat();
  const { verdict, ids, confidence } = clause.fact;
  const fact = request('facility', { fact_ids: ids, manner: verdict === 'close' ? 'close' : 'quote' });
  const hasDetails = names(clause, 'day', 'time', 'length', 'court', 'person', 'event');
  const isDoubtful =
    Math.max(best.odds, best.score / weighed.reduce((sum, { score, odds }) => sum + score - odds, 1)) <
      SURE_ENOUGH && best.intent !== 'off_topic';
  if (isDoubtful && hasDetails && oddsOf(clause, 'find_court') + oddsOf(clause, 'follow_up') > best.odds)
    return [followUp(clause, context)].flat();
  if (
    (isDoubtful || (best.intent === 'off_topic' && best.odds < BEYOND_DOUBT)) &&
    clause.passage &&
    verdict !== 'sure'
  )
    return [
      request('events', { about: 'list', event_id: clause.passage.event_id, passage: clause.passage.text }),
    ];
  if (isDoubtful) return [verdict !== 'none' ? fact : request('talk', { about: 'unclear' })];

  const own = [readAs(best, clause, context)].flat();
  if (verdict !== 'sure' || own.some((one) => 'fact_ids' in one) || names(clause, 'event')) return own;
  if (best.intent === 'off_topic')
    return confidence > (best.odds < SURE ? best.odds : Math.max(best.odds, 0.8)) ? [fact] : own;
  if (best.odds < SURE && !hasDetails && !names(clause, 'sport'))
    return best.odds < confidence / 2 ? [fact] : [fact, ...own];
  const isBesideThePoint = own.some(({ intent }) => abilityOf(intent).isTask || intent === 'talk');
  return isBesideThePoint || confidence < Math.min(BEYOND_DOUBT, best.odds) || names(clause, 'day', 'time')
    ? own
    : [fact, ...own];
}
