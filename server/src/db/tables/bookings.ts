import type { BookingStatus, CancelReason, PayMethod, PaymentStatus, Place } from '@sports-complex/contract';
import type { Generated } from 'kysely';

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

export type BookingTables = {
  bookings: BookingsTable;
};
