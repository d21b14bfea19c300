import type { AssistantRequest, RequestOf } from '../request';
import type { Clause } from './clauses';
import type { Context } from './context';
import { matchFacts } from './facts';
import { chosenCard, followUp } from './follow-ups';
import { type Intent, usagesIn } from './intents';
import { filterOf, moveOf } from './own-bookings';
import { CARRIES_ON, courtSearchOf, kioskSearchOf, resourceIdsOf } from './searches';

const KIOSK = 'kiosks?|barbecue|grills?';
const ABOUT_ONESELF =
  'my|mine|our|me|am i|are we|(?:do|did|have) (?:i|we)|(?:i|we) (?:have|got|play)|im|ive|book\\w*|reserv\\w*';
const EVENT_NOUNS = 'events?|clinics?|tournaments?|happening|going on|whats on';
const OWN_BOOKING = 'my|our|booking|reservation|booked|reschedule|move|postpone|cancel';
/** Answered from the settings, to which a fact on the same matter adds. */
const ABOUT_THE_COMPLEX: Intent[] = [
  'hours',
  'prices',
  'courts',
  'cancel_policy',
  'booking_rules',
  'payment',
];

const hasWhen = ({ dates, time }: Clause): boolean => dates.length > 0 || time !== null;

/** Where the words alone can't tell two intents apart, the details and the conversation can. */
function intentInContext(clause: Clause, { memory }: Context): Intent {
  const { intent, shape } = clause;
  const subject = memory.subject?.intent;
  const isSearching = subject === 'find_court' || subject === 'find_kiosk';
  if (clause.eventId && !['override', 'off_topic', 'facility', 'find_court', 'find_kiosk'].includes(intent))
    return 'events';
  if (
    clause.eventId &&
    intent !== 'override' &&
    intent !== 'off_topic' &&
    !shape.has(`courts?|${KIOSK}`) &&
    clause.confidence < 0.8
  )
    return 'events';
  if (
    (intent === 'find_court' || intent === 'follow_up') &&
    shape.has(KIOSK) &&
    !shape.has('SPORT|courts?')
  ) {
    return memory.previous?.intent === 'prices' && !hasWhen(clause) ? 'prices' : 'find_kiosk';
  }
  if (
    intent === 'move_booking' &&
    (isSearching || subject === 'move_booking') &&
    !shape.has(isSearching ? OWN_BOOKING : 'my|our')
  )
    return 'follow_up';
  if (intent === 'courts' && (hasWhen(clause) || (isSearching && shape.has(CARRIES_ON)))) return 'find_court';
  if (intent === 'my_bookings' && hasWhen(clause) && !shape.has(ABOUT_ONESELF)) return 'find_court';
  if (intent === 'cancel_booking' && shape.has('any (?:SPORT|courts?)') && !shape.has('my|cancel'))
    return 'find_court';
  if (intent === 'find_court' && shape.has('whats on') && !shape.has('SPORT|courts?|TIME')) return 'events';
  if (intent === 'my_bookings' && shape.has('^(?:please )?cancel')) return 'cancel_booking';
  if (intent === 'events' && clause.time?.kind === 'at' && !shape.has(EVENT_NOUNS)) return 'find_court';
  if (intent === 'do_it' && (hasWhen(clause) || clause.sports.length > 0))
    return isSearching ? 'follow_up' : 'find_court';
  if (intent === 'find_court' && subject === 'find_kiosk' && !shape.has('SPORT|COURT|courts?|play|game'))
    return 'follow_up';
  const refersBack =
    shape.has('it|that|there|rules') && !hasWhen(clause) && !shape.has('SPORT|courts?|book\\w*');
  if (
    memory.previous?.intent === 'events' &&
    memory.event_id &&
    refersBack &&
    ['prices', 'hours', 'booking_rules', 'do_it', 'other_people'].includes(intent)
  )
    return 'events';
  return intent;
}

/** "How much is the sauna" has the form of a question about prices, and a subject that the settings don't hold. */
function asksAboutSomethingElse({ shape, confidence }: Clause): boolean {
  const usages = usagesIn(shape.text);
  if (shape.has(`SPORT|COURT|courts?|${KIOSK}`)) return false;
  const afterArticle = [...shape.text.matchAll(/\b(?:the|an?|your) (\w+)/g)].flatMap(([, word = '']) =>
    usagesIn(word),
  );
  return (
    afterArticle.some((usage) => usage !== 'booking') ||
    (confidence < 0.9 && usages.some((usage) => usage !== 'booking' && usage !== 'club'))
  );
}

function eventsOf(clause: Clause, { memory }: Context): RequestOf<'events'> {
  const { shape, dates } = clause;
  const [sport = null] = clause.sports;
  const isClinic = shape.has('clinics?|workshops?|class(?:es)?');
  const type = isClinic
    ? 'clinic'
    : shape.has('tournaments?|comps?|competitions?|championships?')
      ? 'tournament'
      : null;
  const isOpenEnded =
    type !== null ||
    sport !== null ||
    dates.length > 0 ||
    shape.has('events|else|other|whats on|coming up|upcoming');
  return {
    intent: 'events',
    event_id: clause.eventId ?? (isOpenEnded ? null : memory.event_id),
    type,
    sport,
    dates,
    mine: shape.has('my events|(?:am i|have i|did i|im|i am) (?:registered|signed|sign|entered|in)'),
  };
}

function pricesOf(clause: Clause, { memory }: Context): RequestOf<'prices'> {
  const { shape } = clause;
  const subject =
    shape.has('it|that|those|they|^and') && !shape.has(`SPORT|COURT|${KIOSK}`) ? memory.subject : null;
  const search = subject?.intent === 'find_court' ? subject : null;
  const [isKiosk, isCourt] = [
    shape.has(KIOSK) || subject?.intent === 'find_kiosk',
    shape.has('SPORT|COURT|courts?') || search !== null,
  ];
  return {
    intent: 'prices',
    type: isKiosk === isCourt ? null : isKiosk ? 'kiosk' : 'court',
    sport: clause.sports.length > 1 ? null : (clause.sports[0] ?? search?.sport ?? null),
    resource_ids: resourceIdsOf(clause, isKiosk ? 'kiosk' : 'court'),
    minutes: clause.minutes ?? search?.minutes ?? null,
  };
}

function ownRequests(
  intent: Exclude<Intent, 'facility'>,
  clause: Clause,
  context: Context,
): AssistantRequest[] {
  const [sport = null] = clause.sports;
  switch (intent) {
    case 'find_court':
      if (clause.sports.length > 1)
        return clause.sports.map((one) => courtSearchOf({ ...clause, sports: [one] }, context));
      return clause.choice !== null && context.memory.offered.length > 0 && !hasWhen(clause)
        ? followUp(clause, context)
        : [courtSearchOf(clause, context)];
    case 'find_kiosk':
      return [kioskSearchOf(clause, context)];
    case 'follow_up':
      return clause.sports.length > 1
        ? ownRequests('find_court', clause, context)
        : followUp(clause, context);
    case 'watch_slot': {
      const search = courtSearchOf({ ...clause, intent: 'follow_up' }, context);
      return [{ intent, sport: search.sport, dates: search.dates, time: search.time }];
    }
    case 'my_bookings':
      return [{ intent, which: { ...filterOf(clause, context), booking_id: null } }];
    case 'cancel_booking':
      return [{ intent, which: filterOf(clause, context) }];
    case 'move_booking':
      return [moveOf(clause, context)];
    case 'do_it':
      return [{ intent: 'choose', index: chosenCard(clause, context), insists: true }];
    case 'events':
      return [eventsOf(clause, context)];
    case 'hours':
      return [{ intent, dates: clause.dates }];
    case 'prices':
      return [
        pricesOf(clause, context),
        ...(sport && hasWhen(clause) ? [courtSearchOf(clause, context)] : []),
      ];
    case 'courts':
      return [{ intent, sport, unknown_sport: clause.unknownSport }];
    case 'standing':
      return [{ intent, sport }];
    default:
      return [{ intent }];
  }
}

export function requestsOf(clause: Clause, context: Context): AssistantRequest[] {
  const intent = intentInContext(clause, context);
  const facts = (isAboutFacility: boolean): RequestOf<'facility'> => ({
    intent: 'facility',
    fact_ids: matchFacts(context.facts, {
      shape: clause.shape.text,
      topic: isAboutFacility ? clause.topic : null,
      isAboutFacility,
    }),
  });
  if (intent === 'facility') return [facts(true)];
  if (clause.unknownSport && ['find_court', 'follow_up', 'prices'].includes(intent)) {
    return [{ intent: 'courts', sport: null, unknown_sport: clause.unknownSport }];
  }
  if (['hours', 'prices', 'courts'].includes(intent) && asksAboutSomethingElse(clause)) {
    const usages = usagesIn(clause.shape.text);
    const isForeign =
      !usages.includes('facility') && (usages.includes('off_topic') || clause.offTopic > 0.15);
    return [isForeign && facts(true).fact_ids.length === 0 ? { intent: 'off_topic' } : facts(true)];
  }
  const own = ownRequests(intent, { ...clause, intent }, context);
  const named = facts(false);

  if (named.fact_ids.length === 0 || intent === 'override' || intent === 'other_people') return own;
  if (ABOUT_THE_COMPLEX.includes(intent)) return [named, ...own];
  if (intent === 'off_topic') return [named];
  return clause.confidence < 0.5 && !hasWhen(clause) ? [named] : [...own, named];
}
