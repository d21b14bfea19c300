import {
  type BookingReader,
  DELETED_PLAYER_NAME,
  HOUR,
  type HouseRules,
  MINUTE,
  type Player,
  type StaffBooking,
  bookingAsOf,
  equalShareOf,
  sharesOf,
  toInstant,
} from '@sports-complex/contract';
import type { Selectable } from 'kysely';
import type { Tables } from '../db/schema';
import type { Entry } from '../db/tables/bookings';
import { bookingBalance } from '../payments';

export type BookingColumns = Selectable<Tables['bookings']>;

/** A member in a booking. */
export type Seated = Player & {
  entry: Entry | 'owner';
  phone: string | null;
  hidden: boolean;
  suspended: boolean;
};

export type BookingRow = BookingColumns & {
  resource_name: string;
  currency: string;
  challenge_id: string | null;
  /** The owner first. */
  seated: Seated[];
  payers: { payer_id: string | null; paid_cents: number }[];
};

/** All that is known of a booking. A route's reply schema keeps only what its reader may have. */
export type StoredBooking = StaffBooking & Omit<BookingRow, keyof StaffBooking>;

type CancelTerms = Pick<BookingColumns, 'cancel_notice_hours' | 'grace_until'>;

/** The terms of a new booking. The minutes to undo run from when it was made. */
export function cancelTermsOf(rules: HouseRules, createdAt: string): CancelTerms {
  const undoUntil = toInstant(Date.parse(createdAt) + rules.undo_minutes * MINUTE);
  return {
    cancel_notice_hours: rules.cancel_notice_hours,
    grace_until: rules.undo_minutes > 0 ? undoUntil : null,
  };
}

/** With minutes to undo, or after a staff move to an earlier time, this can lie beyond the start. */
export function promisedDeadlineOf(booking: CancelTerms & { starts_at: string }): string {
  const byNotice = toInstant(Date.parse(booking.starts_at) - booking.cancel_notice_hours * HOUR);
  return booking.grace_until && booking.grace_until > byNotice ? booking.grace_until : byNotice;
}

export function bookingOf(row: BookingRow, now: number): StoredBooking {
  const { seated, payers, currency } = row;
  const current = bookingAsOf(row, now);
  const party = { ...row, players: seated };
  const shares = sharesOf(party, currency);
  const owner = seated.find(({ entry }) => entry === 'owner');
  const deadline = promisedDeadlineOf(row);
  return {
    ...current,
    ...bookingBalance(current),
    resource_type: row.sport ? 'court' : 'kiosk',
    opponent_id: seated.find(({ entry }) => entry === 'challenge')?.id ?? null,
    players: seated.map(({ id, name, photo_url }) => ({
      id,
      name,
      photo_url,
      share_cents: shares.get(id) ?? 0,
      paid_cents: payers.find(({ payer_id }) => payer_id === id)?.paid_cents ?? 0,
    })),
    share_cents: equalShareOf(party, currency),
    invite_code: row.sport && row.invite_code,
    cancel_until: deadline < row.starts_at ? deadline : row.starts_at,
    player_name: owner?.name ?? row.walk_in_name ?? '',
    phone: owner ? owner.phone : row.walk_in_phone,
  };
}

/** With the reader's own share. Members aren't shown a player who has asked to be deleted. */
export function shownTo(reader: BookingReader, booking: StoredBooking): StoredBooking {
  const own = booking.players.find(({ id }) => id === reader.id);
  const isUnseen = (id: string): boolean =>
    reader.role !== 'staff' &&
    id !== reader.id &&
    booking.seated.some((member) => member.id === id && member.hidden);
  return {
    ...booking,
    players: booking.players.map((player) =>
      isUnseen(player.id) ? { ...player, name: DELETED_PLAYER_NAME, photo_url: null } : player,
    ),
    share_cents: own?.share_cents ?? booking.share_cents,
    invite_code: own ? booking.invite_code : null,
  };
}
