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

/** The last answer's thread and then, if that was to a side question, the subject's. "I don't know" starts none. */
export function threadsOf({ previous, subject }: Memory): Thread[] {
  const isUnknown = previous?.intent === 'facility' && previous.fact_ids.length === 0;
  const requests = isUnknown ? [subject] : [previous, subject];
  return [...new Set(requests.flatMap((request) => (request && THREADS[request.intent]) ?? []))];
}
