import type { BookingStatus, CancelReason, PayMethod, Place, Sport } from '@sports-complex/contract';
import type { Generated } from 'kysely';
import type { BillTotalsColumns } from './money';

type BookingsTable = Place &
  BillTotalsColumns & {
    id: Generated<string>;
    user_id: string | null;
    walk_in_name: string | null;
    walk_in_phone: string | null;
    sport: Sport | null;
    guests: Generated<string[]>;
    open_spots: Generated<number>;
    open_note: Generated<string>;
    invite_code: Generated<string>;
    /** Whether it is completed is read from the clock. */
    status: Exclude<BookingStatus, 'completed'>;
    cancel_reason: CancelReason | null;
    cancel_notice_hours: Generated<number>;
    /** A later deadline than the notice gives: the minutes to undo, or the deadline before a staff move. */
    grace_until: string | null;
    pay_method: PayMethod;
    price_cents: number;
    price_set_by_staff: Generated<boolean>;
    hold_expires_at: string | null;
    remind_at: string | null;
    /** Calendars replace an entry only with one of a higher sequence. */
    calendar_sequence: Generated<number>;
    standing_id: string | null;
    note: Generated<string>;
    no_show: Generated<boolean>;
    match_id: string | null;
    /** Prefixed with the sender's id, so that members' keys can't collide. */
    idempotency_key: string | null;
    request_hash: string | null;
    created_at: string;
  };

/** How a member came to be in another's booking. All but `added` were their own choice. */
export type Entry = 'added' | 'open_spot' | 'link' | 'challenge';

type BookingPlayersTable = {
  booking_id: string;
  /** The booking's, kept so by the foreign key. */
  starts_at: string;
  user_id: string;
  entry: Entry;
  position: Generated<number>;
};

export type BookingTables = {
  bookings: BookingsTable;
  booking_players: BookingPlayersTable;
};
