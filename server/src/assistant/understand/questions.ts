import type { BookingRule, RequestOf } from '../request';
import type { Clause } from './clauses';
import { saysOnly } from './common-words';
import type { Context } from './context';
import { EVENT_BASICS, KIOSK } from './intent-in-context';
import { ANY_SPORT, resourceIdsOf } from './searches';

const BRIEF_QUESTION =
  'when|what time|how much|fee|pay|full|spots?|left|sign\\w*|waitlist|waiting|accept|cancel|withdraw';

const RULE_WORDS: [BookingRule, string][] = [
  [
    'limits',
    'ahead|advance|far|early|released|window|limit\\w*|cap|fourth|4th|bookings|reservations|courts|days|weeks|month',
  ],
  ['length', 'long\\w*|length|duration|hours?|slots?|row|LENGTH'],
  ['guests', 'guests?|friends?|visitors?|people|players|bring|members?|PEOPLE'],
  ['holds', 'hold\\w*|held|pay\\w*'],
  ['cancelling', 'cancel\\w*'],
  ['kiosks', KIOSK],
];

export function rulesOf({ shape }: Clause): RequestOf<'booking_rules'> {
  return {
    intent: 'booking_rules',
    rules: RULE_WORDS.filter(([, words]) => shape.has(words)).map(([rule]) => rule),
  };
}

export function eventsOf(clause: Clause, { memory }: Context): RequestOf<'events'> {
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
    mine: shape.has(
      'my events|(?:am i|have i|did i|im|i am) (?:registered|signed|sign|entered|in)|(?:my|any) invit\\w+',
    ),
    brief:
      shape.has(BRIEF_QUESTION) &&
      !shape.has('rules?|about') &&
      saysOnly(shape.text, `${EVENT_BASICS} tournament clinic event`),
  };
}

export function pricesOf(clause: Clause, { memory }: Context): RequestOf<'prices'> {
  const { shape } = clause;
  const refersBack = !shape.has(
    `SPORT|COURT|${KIOSK}|prices|rates|fees|list|all(?! in)|altogether|both|courts|${ANY_SPORT}`,
  );
  const subject = refersBack ? memory.subject : null;
  const priced = refersBack && memory.previous?.intent === 'prices' ? memory.previous : null;
  const search = priced?.sport ? priced : subject?.intent === 'find_court' ? subject : null;
  const [isKiosk, isCourt] = [
    shape.has(KIOSK) || (priced ? priced.type === 'kiosk' : subject?.intent === 'find_kiosk'),
    shape.has('SPORT|COURT|courts?') || search !== null,
  ];
  return {
    intent: 'prices',
    type: isKiosk === isCourt ? null : isKiosk ? 'kiosk' : 'court',
    sport: clause.sports.length > 1 ? null : (clause.sports[0] ?? search?.sport ?? null),
    resource_ids: resourceIdsOf(clause, isKiosk ? 'kiosk' : 'court'),
    minutes: clause.minutes ?? search?.minutes ?? null,
    people: clause.people ?? (shape.has('between|split|each|per (?:head|person)') ? clause.number : null),
  };
}
