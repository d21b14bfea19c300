import type { EventFields, RegistrationStatus } from '@sports-complex/contract';
import type { Generated } from 'kysely';
import type { BillTotalsColumns } from './money';

type EventsTable = EventFields & {
  id: Generated<string>;
  /** Null once the reminder has gone, or when there is no time for one. */
  remind_at: string | null;
  removed: Generated<boolean>;
};

type RegistrationsTable = BillTotalsColumns & {
  id: Generated<string>;
  /** The order of arrival, which is the waitlist's order. */
  position: Generated<number>;
  event_id: string;
  user_id: string;
  partner_id: string | null;
  partner_accepted: Generated<boolean>;
  /** Whose invite ended last, so that a late answer is told why it fails. */
  former_partner_id: string | null;
  status: RegistrationStatus;
  /** When it got its place. */
  held_since: string | null;
  /** The fee that binds it: the lowest that the event has asked since it was made. */
  price_cents: number;
  /** Staff have changed the event's time since it was made. */
  time_changed: Generated<boolean>;
  created_at: string;
};

type EventPhotosTable = {
  id: Generated<string>;
  position: Generated<number>;
  event_id: string;
  user_id: string;
  url: string;
};

export type EventTables = {
  events: EventsTable;
  registrations: RegistrationsTable;
  event_photos: EventPhotosTable;
};
