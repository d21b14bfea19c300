import { HOUR, chatCard, id, sport } from '@sports-complex/contract';
import { z } from 'zod';
import { assistantRequest, courtSearch, kioskSearch } from './request';

/** After this long a silence, "and friday?" no longer refers to anything. */
const MEMORY_SPAN = 6 * HOUR;

const memory = z.object({
  at: z.number(),
  /** The latest request that a fragment such as "and friday?" can change. Side questions leave it alone. */
  subject: assistantRequest.nullable(),
  /** The request just before this message, side questions included. */
  previous: assistantRequest.nullable(),
  court: courtSearch.nullable(),
  kiosk: kioskSearch.nullable(),
  /** The sport last named, in a message of any kind. */
  sport: sport.nullable(),
  /** The cards that "the second one" chooses from. */
  offered: z.array(chatCard),
  /** The bookings and the event that were last spoken of. */
  booking_ids: z.array(id),
  event_id: id.nullable(),
});
export type Memory = z.output<typeof memory>;

export function recall(stored: unknown, now: number): Memory {
  const { data } = memory.safeParse(stored);
  if (data && Math.abs(now - data.at) < MEMORY_SPAN) return { ...data, at: now };
  return {
    at: now,
    subject: null,
    previous: null,
    court: null,
    kiosk: null,
    sport: null,
    offered: [],
    booking_ids: [],
    event_id: null,
  };
}
