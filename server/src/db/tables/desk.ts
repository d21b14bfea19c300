import type { OpeningHours, Place, StandingBooking } from '@sports-complex/contract';
import type { Generated, JSONColumnType } from 'kysely';

export type DeskTables = {
  blocks: Place & { id: Generated<string>; series_id: string; reason: string; event_id: string | null };
  standing_bookings: Omit<StandingBooking, 'user_id' | 'player_name' | 'resource_name' | 'weeks_left'>;
  bookings_to_tell: { booking_id: string; why: string };
  /** The week's hours as they were, up to and including `last_date`. */
  past_hours: { last_date: string; hours: JSONColumnType<OpeningHours[]> };
};
