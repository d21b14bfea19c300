import type {
  BookingStatus,
  CancelReason,
  ComplexDetails,
  LedgerEntry,
  NotificationKind,
  NotificationLink,
  OpeningHours,
  PayMethod,
  PaymentStatus,
  Place,
  ResourceType,
  Role,
  Span,
  Sport,
} from '@sports-complex/contract';
import type { Generated, JSONColumnType } from 'kysely';

type UsersTable = {
  id: Generated<string>;
  name: string;
  /** The name without accents or capitals; see `searchKey`. */
  search_name: string;
  /** Null once deleted. */
  email: string | null;
  email_verified: Generated<boolean>;
  password_hash: string | null;
  photo_url: string | null;
  role: Generated<Role>;
  push_token: string | null;
  credit_cents: Generated<number>;
  muted_kinds: Generated<NotificationKind[]>;
  suspended: Generated<boolean>;
  /** Set from the deletion request on: out of the ranking, search and registered lists. */
  hidden: Generated<boolean>;
  deleted: Generated<boolean>;
  created_at: string;
};

type ResourcesTable = {
  id: Generated<string>;
  type: ResourceType;
  name: string;
  sport: Sport | null;
  capacity: number | null;
  /** Per hour for a court, per period for a kiosk. */
  rate_cents: number;
  active: boolean;
  retired: Generated<boolean>;
};

type BookingsTable = Place & {
  id: Generated<string>;
  user_id: string | null;
  opponent_id: string | null;
  walk_in_name: string | null;
  guests: Generated<string[]>;
  status: BookingStatus;
  cancel_reason: CancelReason | null;
  pay_method: PayMethod;
  payment_status: PaymentStatus;
  price_cents: number;
  hold_expires_at: string | null;
  remind_at: string | null;
  no_show: Generated<boolean>;
  match_id: string | null;
  /** Prefixed with the sender's id, so that members' keys can't collide. */
  idempotency_key: string | null;
  request_hash: string | null;
  created_at: string;
};

type LedgerTable = Omit<LedgerEntry, 'id' | 'made_by_name'> & {
  id: Generated<string>;
  position: Generated<number>;
  user_id: string;
  made_by: string | null;
  /** The booking or registration paid for. */
  subject_id: string | null;
  /** Prefixed with the sender's id. */
  idempotency_key: string | null;
};

type NotificationsTable = {
  id: Generated<string>;
  position: Generated<number>;
  user_id: string;
  /** Members whose names the text holds, so that a deletion can find it. */
  named_user_ids: Generated<string[]>;
  kind: NotificationKind;
  text: string;
  link: JSONColumnType<NotificationLink>;
  read: Generated<boolean>;
  created_at: string;
};

export type CoreTables = {
  revision: { value: number };
  complex: ComplexDetails;
  users: UsersTable;
  sessions: { token_hash: string; user_id: string; expires_at: string; created_at: string };
  opening_hours: OpeningHours;
  resources: ResourcesTable;
  bookings: BookingsTable;
  blocks: Place & { id: Generated<string>; series_id: string; reason: string };
  watches: Span & { id: Generated<string>; user_id: string; sport: Sport };
  ledger: LedgerTable;
  notifications: NotificationsTable;
};
