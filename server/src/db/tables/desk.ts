import type { OpeningHours, Place } from '@sports-complex/contract';
import type { Generated, JSONColumnType } from 'kysely';

export type DeskTables = {
  blocks: Place & { id: Generated<string>; series_id: string; reason: string; event_id: string | null };
  bookings_to_tell: { booking_id: string; why: string };
  /** The week's hours as they were, up to and including `last_date`. */
  past_hours: { last_date: string; hours: JSONColumnType<OpeningHours[]> };
};
