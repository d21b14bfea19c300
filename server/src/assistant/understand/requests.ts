import type { AssistantRequest, RequestOf } from '../request';
import type { Clause } from './clauses';
import type { Context } from './context';
import { matchFacts } from './facts';
import { chosenCard, followUp } from './follow-ups';
import { BARE_YES, KIOSK, hasWhen, intentInContext } from './intent-in-context';
import { type Intent, usagesIn } from './intents';
import { kioskSearchOf } from './kiosk-searches';
import { moveOf } from './moves';
import { filterOf } from './own-bookings';
import { eventDescribed, eventsOf, pricesOf, rulesOf, takesUpEvent } from './questions';
import { courtSearchOf } from './searches';
import { vagueRequest } from './vague';

/** Answered from the settings, to which a fact on the same matter adds. */
const ABOUT_THE_COMPLEX: Intent[] = [
  'hours',
  'prices',
  'courts',
  'cancel_policy',
  'booking_rules',
  'payment',
];

const ALSO_OF_EVENTS: Intent[] = ['facility', 'hours', 'prices', 'off_topic'];

const OWN_WATCHES =
  '(?:my|stop|remove|delete|cancel|am i) (?:the )?(?:watch(?:es|ing)|slot alerts?)|(?:stop|remove|delete|cancel) (?:my|the|that) watch';
const AND_A_COURT = '(?:and|plus|also) an? (?:SPORT )?court';
const REFUND = 'refund\\w*|money back';
const HOLIDAYS = 'holidays?|easter|christmas|new years?';

/** "How much is the sauna" has the form of a question about prices, and a subject that the settings don't hold. */
function asksAboutSomethingElse({ shape, confidence }: Clause): boolean {
  const usages = usagesIn(shape.text);
  if (shape.has(`SPORT|COURT|courts?|${KIOSK}`)) return false;
  const afterArticle = [...shape.text.matchAll(/\b(?:the|an?|your) (\w+)/g)].flatMap(([, word = '']) =>
    usagesIn(word),
  );
  return (
    afterArticle.some((usage) => usage !== 'booking') ||
    (confidence < 0.9 &&
      !shape.has('it|that|altogether|total') &&
      usages.some((usage) => usage !== 'booking' && usage !== 'club'))
  );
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
      return [
        kioskSearchOf(clause, context),
        ...(clause.shape.has(AND_A_COURT)
          ? [courtSearchOf({ ...clause, time: null, number: null }, context)]
          : []),
      ];
    case 'follow_up':
      return clause.sports.length > 1
        ? ownRequests('find_court', clause, context)
        : followUp(clause, context);
    case 'watch_slot': {
      const search = courtSearchOf({ ...clause, intent: 'follow_up' }, context);
      return [{ intent, sport: search.sport, dates: search.dates, time: search.time }];
    }
    case 'my_bookings': {
      const which = filterOf(clause, context);
      // "Is saturday's at 11?" asks about the time, and doesn't pick by it.
      const time = which.dates.length > 0 && which.time?.kind === 'at' ? null : which.time;
      return [
        {
          intent,
          which: {
            ...which,
            time,
            booking_id: clause.shape.has('next|other|after that') ? which.booking_id : null,
          },
        },
      ];
    }
    case 'cancel_booking':
      return [{ intent, which: filterOf(clause, context) }];
    case 'move_booking':
      return [moveOf(clause, context)];
    case 'do_it':
      return [{ intent: 'choose', index: chosenCard(clause, context), insists: !clause.shape.has(BARE_YES) }];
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
    case 'booking_rules':
      return [rulesOf(clause)];
    case 'more_on': {
      const { previous } = context.memory;
      return [
        previous && 'fact_ids' in previous ? { intent, fact_ids: previous.fact_ids } : { intent: 'unclear' },
      ];
    }
    case 'needs_staff': {
      const contact = { shape: '', topic: 'contact', isAboutFacility: true, isOffTopic: false } as const;
      return [{ intent, fact_ids: matchFacts(context.facts, contact) }];
    }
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
      isOffTopic: intent === 'off_topic',
    }),
  });
  const { shape } = clause;
  const vague = vagueRequest(intent, clause, context);
  if (vague && facts(false).fact_ids.length === 0 && !takesUpEvent(clause, context)) return [vague];
  if (shape.has(OWN_WATCHES) && (intent !== 'off_topic' || context.memory.subject?.intent === 'watch_slot'))
    return [{ intent: 'my_watches' }];
  const isOnEvents =
    shape.has('EVENT|events?|tournaments?|clinics?') ||
    (context.memory.subject?.intent === 'events' &&
      !shape.has('SPORT|courts?|kiosks?|book\\w*|game|credit|balance|top'));
  if (
    isOnEvents &&
    (['payment', 'cancel_policy'].includes(clause.intent)
      ? shape.has(`pay|${REFUND}`)
      : intent === 'events' && shape.has(REFUND))
  )
    return [
      ...(clause.eventId || intent === 'events' ? [eventsOf(clause, context)] : []),
      { intent: 'event_fees' },
    ];
  // An event's own rules and description come before what holds for the whole complex.
  const isOpenToEvents = ALSO_OF_EVENTS.includes(intent);
  if (
    (isOpenToEvents && (clause.eventId ?? eventDescribed(clause, context))) ||
    ((isOpenToEvents || clause.confidence < 0.8) && takesUpEvent(clause, context))
  ) {
    const general = facts(intent === 'facility');
    return [eventsOf(clause, context), ...(general.fact_ids.length > 0 ? [general] : [])];
  }
  if (intent === 'facility') {
    const alsoSearches =
      clause.sports.length > 0 &&
      clause.dates.length > 0 &&
      shape.has('anything|available|slots?|^(?:\\w+ ){0,2}SPORT DAY');
    return alsoSearches ? [courtSearchOf(clause, context), facts(true)] : [facts(true)];
  }
  if (intent === 'hours' && shape.has(HOLIDAYS)) return [facts(true), { intent, dates: [] }];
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
  if (own[0]?.intent === 'find_court' && shape.has('every DAY|weekly|each DAY'))
    own.push({ intent: 'recurring' });

  if (named.fact_ids.length === 0 || ['override', 'other_people', 'move_booking'].includes(intent))
    return own;
  if (ABOUT_THE_COMPLEX.includes(intent)) return [named, ...own];
  if (intent === 'off_topic') return [named];
  if (clause.confidence > 0.8 && !hasWhen(clause) && intent !== 'needs_staff') return own;
  return clause.confidence < 0.5 && !hasWhen(clause) ? [named] : [...own, named];
}
