import type { Memory } from '../memory';
import { bookingsMatching } from '../time-window';
import type { Clause } from './clauses';
import { saysOnly } from './common-words';
import type { Context } from './context';
import type { Intent } from './intents';
import { filterOf } from './own-bookings';
import { CARRIES_ON, orderOf } from './searches';

/** A bigger group that names no sport wants a kiosk. */
const MOST_ON_COURT = 12;
export const KIOSK = 'kiosks?|barbecue|grills?';
const ABOUT_ONESELF =
  'my|mine|our|me|am i|are we|we are|(?:do|did|have) (?:i|we)|(?:i|we) (?:have|got|play)|im|ive|court number|book\\w*|reserv\\w*';
const EVENT_NOUNS = 'events?|clinics?|tournaments?|happening|going on|whats on';
/** What the first lines about an event answer. */
export const EVENT_BASICS =
  'start end finish fee entry full spot left room space sign register join enter put waiting list waitlist accept decline invite partner someone cancel withdraw';
const ABOUT_AN_EVENT = 'it|how much|how many|pay|price|cost|accept|partner|invite|waiting list|waitlist';
const NOT_THE_EVENT = 'SPORT|COURT|courts?|book\\w*|game|play|thanks|got it|credit';
export const BARE_YES = '^(?:ok|yes|sure|sounds good)(?: please)?(?: \\.)?$';
const OWN_BOOKING = 'my|our|booking|reservation|booked|reschedule|move|postpone|cancel';
const ASKS_FOR_CHANGE =
  'cancel|reschedule|postpone|rebook|(?:move|change|switch|swap|push) (?:\\w+ )?(?:it|[A-Z]+)|booked|booking|reservation|(?:my|our) (?:SPORT|DAY|game|match|court)|cant (?:make|play|come)';

export const hasWhen = ({ dates, time }: Clause): boolean => dates.length > 0 || time !== null;

/** "When is it?" is about the event under discussion, unless a side question has since got an answer to ask about. */
function leansOnEvent(clause: Clause, { subject, previous, event_id }: Memory): boolean {
  const { intent, shape } = clause;
  const hasMovedOn =
    previous?.intent === 'facility' && previous.fact_ids.length > 0 && !shape.has('when|time');
  if (subject?.intent !== 'events' || !event_id || hasMovedOn || hasWhen(clause) || shape.has(NOT_THE_EVENT))
    return false;
  if (intent === 'cancel_policy') return !shape.has('refund\\w*|money|cancel\\w*(?! that| it)');
  const refersBack = previous?.intent === 'events' && shape.has('it|that|there|rules|starts?|begins?|ends?');
  return (
    (refersBack && ['prices', 'hours', 'booking_rules', 'do_it', 'other_people'].includes(intent)) ||
    (shape.has(ABOUT_AN_EVENT) && saysOnly(shape.text, EVENT_BASICS))
  );
}

/** "My meeting got cancelled, tennis at noon?" names no booking that the member has, and asks for no change to one. */
function isNoChange(clause: Clause, context: Context): boolean {
  const { shape, dates } = clause;
  const which = { ...filterOf(clause, context), time: null };
  return (
    !shape.has(ASKS_FOR_CHANGE) &&
    dates.length > 0 &&
    (shape.has('SPORT|COURT') || context.memory.subject?.intent === 'find_court') &&
    bookingsMatching(context.timetable, context.bookings, which).length === 0
  );
}

/** Where the words alone can't tell two intents apart, the details and the conversation can. */
export function intentInContext(clause: Clause, context: Context): Intent {
  const { memory } = context;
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
  if (
    ['find_court', 'follow_up'].includes(intent) &&
    shape.has('my (?:DAY|TIME|SPORT|game|match|booking)') &&
    shape.has('instead') &&
    !isSearching
  )
    return 'move_booking';
  if (['move_booking', 'cancel_booking'].includes(intent) && isNoChange(clause, context))
    return isSearching ? 'follow_up' : 'find_court';
  if (intent === 'thanks' && memory.offered.length > 0 && shape.has('(?:ill|well) (?:take|have)'))
    return 'do_it';
  if (memory.previous?.intent === 'events' && shape.has('the SPORT one')) return 'events';
  if (intent === 'move_booking' && subject === 'cancel_booking' && shape.has('meant|wrong one'))
    return 'cancel_booking';
  if (intent === 'find_kiosk' && !hasWhen(clause) && shape.has('how (?:many|big|much)|capacity'))
    return 'prices';
  if (
    intent === 'standing' &&
    hasWhen(clause) &&
    !shape.has('rank\\w*|points|position|stand\\w*|table|top|won|lost')
  )
    return 'my_bookings';
  if (shape.has(isSearching ? '^cancel that$' : BARE_YES) && (isSearching || memory.offered.length === 0))
    return 'thanks';
  if (['thanks', 'greeting'].includes(intent) && !shape.has('see you|bye|until')) {
    if (isSearching && shape.has('TIME|LENGTH|SPORT|COURT|PEOPLE')) return 'follow_up';
    if (intent === 'greeting' && shape.has('SPORT')) return 'find_court';
  }
  if (!subject && /^(?:morning|afternoon|evening)(?: \.)?$/.test(clause.text)) return 'greeting';
  if (intent === 'override' && isSearching && shape.has('the (?:NUMBER|TIME)') && saysOnly(shape.text))
    return 'follow_up';
  if (
    intent === 'prices' &&
    clause.dates.length > 0 &&
    memory.previous?.intent === 'prices' &&
    memory.previous.type === 'kiosk'
  )
    return 'find_kiosk';
  if (
    intent === 'prices' &&
    orderOf(clause) === 'cheapest' &&
    !shape.has('cheaper') &&
    hasWhen(clause) &&
    !shape.has(KIOSK)
  )
    return 'find_court';
  if (intent === 'cancel_policy' && subject === 'cancel_booking' && shape.has('how (?:do|can) i cancel'))
    return 'cancel_booking';
  if (
    intent === 'cancel_booking' &&
    shape.has('cancel (?:the )?(?:other (?:guy|people|player|person)s?|someone elses|every(?:one|body)s?)')
  )
    return 'override';
  if (intent === 'courts' && (hasWhen(clause) || (isSearching && shape.has(CARRIES_ON)))) return 'find_court';
  if (intent === 'my_bookings' && hasWhen(clause) && !shape.has(ABOUT_ONESELF))
    return subject === 'move_booking' ? 'follow_up' : 'find_court';
  if (intent === 'cancel_booking' && shape.has('any (?:SPORT|courts?)') && !shape.has('my|cancel'))
    return 'find_court';
  // "Open" means free only beside something that could be.
  if (shape.has('^(?:are )?(?:you )?open (?:on )?DAY(?: \\.)?$')) return 'hours';
  if (intent === 'find_court' && shape.has('whats on') && !shape.has('SPORT|courts?|TIME')) return 'events';
  if (intent === 'find_court' && shape.has('(?:where|when|what time) do (?:i|we) play')) return 'my_bookings';
  if (intent === 'cancel_booking' && shape.has('^(?:please |no )?(?:dont|do not) cancel'))
    return 'my_bookings';
  if (intent === 'my_bookings' && shape.has('^(?:please )?cancel')) return 'cancel_booking';
  if (
    intent === 'events' &&
    (clause.time?.kind === 'at' || shape.has('SPORT court')) &&
    !shape.has(EVENT_NOUNS)
  )
    return 'find_court';
  if (intent === 'more_on' && shape.has('book') && shape.has('DAY|TIME|NUMBER')) return 'find_court';
  if (intent === 'do_it' && (hasWhen(clause) || shape.has('NUMBER|SPORT|LENGTH')))
    return isSearching ? 'follow_up' : 'find_court';
  if (['find_court', 'follow_up'].includes(intent) && !shape.has('SPORT|COURT|courts?|play|game')) {
    if (subject === 'find_kiosk') return 'follow_up';
    if (memory.previous?.intent === 'prices' && memory.previous.type === 'kiosk' && hasWhen(clause))
      return 'find_kiosk';
  }
  if (shape.has('season') && saysOnly(shape.text, 'season end finish')) return 'standing';
  if (memory.offered.length > 0 && shape.has('^is (?:it|that) booked')) return 'do_it';
  if (intent === 'watch_slot' && shape.has('tell me if .*(?:is|are) (?:free|available)')) return 'find_court';
  if (
    intent === 'find_court' &&
    (clause.people ?? 0) > MOST_ON_COURT &&
    !shape.has('SPORT|COURT|courts?|play|game')
  )
    return 'find_kiosk';
  return leansOnEvent(clause, memory) ? 'events' : intent;
}
