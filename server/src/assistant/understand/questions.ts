import type { BookingRule, RequestOf } from '../request';
import type { Clause } from './clauses';
import { saysOnly } from './common-words';
import type { Context } from './context';
import { EVENT_BASICS, KIOSK } from './intent-in-context';
import { sharedWords } from './passages';
import { ANY_SPORT, resourceIdsOf } from './searches';

const BRIEF_QUESTION =
  'when|what time|how much|fee|pay|full|spots?|left|sign\\w*|waitlist|waiting|accept|cancel|withdraw';

const CLINIC = 'clinics?|workshops?|class(?:es)?';
const TOURNAMENT = 'tournaments?|comps?|competitions?|championships?';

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

function eventTypeOf({ shape }: Clause): RequestOf<'events'>['type'] {
  const [isClinic, isTournament] = [shape.has(CLINIC), shape.has(TOURNAMENT)];
  if (isClinic === isTournament || shape.has('events?|socials?')) return null;
  return isClinic ? 'clinic' : 'tournament';
}

/** An event that isn't named: "the clinic" when there is one, "the food truck night", or "it" just after it came up. */
export function eventDescribed(clause: Clause, { events, memory }: Context): string | null {
  const { shape } = clause;
  const isOfType = shape.has(`(?:the|DAY) (?:\\w+ )?(?:${CLINIC}|${TOURNAMENT})`);
  const enough = shape.has('an? (?:event|clinic|tournament) (?:for|with)') ? 1 : 2;
  const asked = clause.text.replace(/\ban? (?:event|clinic|tournament)\b/, '');
  const [only, ...others] = events.filter(
    ({ type, title, description }) =>
      (isOfType && type === eventTypeOf(clause)) || sharedWords(asked, `${title} ${description}`) >= enough,
  );
  if (only && others.length === 0) return only.id;
  return memory.previous?.intent === 'events' && shape.has('(?:to|for|at|in) (?:it|that)')
    ? memory.event_id
    : null;
}

/** "And how is deuce settled?" takes up the rules or description of the event just spoken of. */
export function takesUpEvent({ shape }: Clause, { events, memory }: Context): boolean {
  const event = memory.previous?.intent === 'events' && events.find(({ id }) => id === memory.event_id);
  return (
    !!event &&
    !shape.has('[A-Z]+|courts?|kiosks?|rank\\w*') &&
    sharedWords(shape.text, `${event.description} ${event.rules}`) > 0
  );
}

export function eventsOf(clause: Clause, context: Context): RequestOf<'events'> {
  const { shape, dates } = clause;
  const [sport = null] = clause.sports;
  const type = eventTypeOf(clause);
  const isOpenEnded =
    type !== null ||
    sport !== null ||
    dates.length > 0 ||
    shape.has('events|else|other|whats on|coming up|upcoming');
  return {
    intent: 'events',
    event_id:
      clause.eventId ?? eventDescribed(clause, context) ?? (isOpenEnded ? null : context.memory.event_id),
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
