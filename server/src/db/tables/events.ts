import type { EventFields, RegistrationStatus } from '@sports-complex/contract';
import type { Generated } from 'kysely';

type EventsTable = EventFields & {
  id: Generated<string>;
  /** Null once the reminder has gone, or when there is no time for one. */
  remind_at: string | null;
  removed: Generated<boolean>;
};

type RegistrationsTable = {
  id: Generated<string>;
  /** The order of arrival, which is the waitlist's order. */
  position: Generated<number>;
  event_id: string;
  user_id: string;
  partner_id: string | null;
  partner_accepted: Generated<boolean>;
  status: RegistrationStatus;
  /** When it got its place. */
  held_since: string | null;
  /** Null until the fee is paid. */
  paid_cents: number | null;
  refunded: Generated<boolean>;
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
