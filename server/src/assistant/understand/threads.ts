import type { Memory } from '../memory';
import type { AssistantRequest } from '../request';
import type inContext from './examples/in-context.json';

/** What the last answer was about, which decides what "and if I lose?" or "put me down" means. */
export type Thread = keyof typeof inContext;

const THREADS: Partial<Record<AssistantRequest['intent'], Thread>> = {
  find_court: 'search',
  watch_slot: 'watch',
  my_watches: 'watch',
  find_kiosk: 'kiosk',
  my_bookings: 'bookings',
  cancel_booking: 'bookings',
  move_booking: 'bookings',
  events: 'events',
  event_fees: 'events',
  standing: 'ranking',
  points_rules: 'ranking',
  record_result: 'ranking',
  challenge: 'challenge',
  payment: 'payment',
  prices: 'prices',
  hours: 'hours',
  booking_rules: 'rules',
  cancel_policy: 'rules',
  courts: 'courts',
  account: 'account',
  needs_staff: 'staff',
  facility: 'facility',
  more_on: 'facility',
};

/** After an answer that starts no thread, such as "I don't know", the subject's carries on. */
export function threadOf({ previous, subject }: Memory): Thread | null {
  const isUnknown = previous?.intent === 'facility' && previous.fact_ids.length === 0;
  return (
    (previous && !isUnknown ? THREADS[previous.intent] : null) ?? (subject && THREADS[subject.intent]) ?? null
  );
}
