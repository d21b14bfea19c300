import type { AssistantRequest, RequestOf } from '../request';
import type { Clause } from './clauses';
import type { Context } from './context';
import { matchFacts } from './facts';
import { chosenCard, followUp } from './follow-ups';
import { BARE_YES, KIOSK, hasWhen, intentInContext } from './intent-in-context';
import { type Intent, usagesIn } from './intents';
import { filterOf, moveOf } from './own-bookings';
import { courtSearchOf, kioskSearchOf, resourceIdsOf } from './searches';

/** Answered from the settings, to which a fact on the same matter adds. */
const ABOUT_THE_COMPLEX: Intent[] = [
  'hours',
  'prices',
  'courts',
  'cancel_policy',
  'booking_rules',
  'payment',
];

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
