import {
  type Booking,
  KIOSK_LIMIT_MESSAGE,
  MAX_UNPAID_HOLDS_PER_SLOT,
  type Place,
  type ResourceType,
  bookingAsOf,
  bookingLimitMessage,
  openingDateOf,
  overlaps,
} from '@sports-complex/contract';
import { sql } from 'kysely';
import type { Catalog } from '../complex';
import { missing, refused } from '../core/errors';
import type { Db } from '../db/schema';
import { earliestLiveStart } from './queries';
import type { Seated } from './stored-booking';

type Counted = Place & Pick<Booking, 'id' | 'sport' | 'status' | 'cancel_reason' | 'hold_expires_at'>;
type Account = Omit<Seated, 'entry'> & { credit_cents: number };

/** A member, with those of their own recent and upcoming bookings that the limits count. */
export type Booker = Account & { bookings: Counted[] };

/** The limits bind only `owners`, so the bookings of mere `players` are not read. */
export async function loadBookers(
  db: Db,
  { owners = [], players = [] }: { owners?: string[]; players?: string[] },
  now: number,
): Promise<Map<string, Booker>> {
  const ownerIds = new Set(owners);
  const userIds = [...new Set([...ownerIds, ...players])];
  const bookers = new Map<string, Booker>();
  if (userIds.length === 0) return bookers;
  const { rows } = await sql<{ account: Account } & (Counted | { id: null })>`
    select to_json(account) as account, counted.*
    from unnest(${userIds}::uuid[]) with ordinality as wanted (id, turn),
    lateral (
      select id, name, photo_url, phone, hidden, suspended, credit_cents
      from users where users.id = wanted.id and not deleted offset 0
    ) as account
    left join lateral (
      select id, resource_id, starts_at, ends_at, sport, status, cancel_reason, hold_expires_at
      from bookings
      where turn <= ${ownerIds.size} and user_id = account.id and starts_at > ${earliestLiveStart(now)}
        and (standing_id is null or sport is null) and coalesce(cancel_reason, '') not in ('player', 'staff')
      offset 0
    ) as counted on true`.execute(db);
  for (const row of rows) {
    const booker = bookers.get(row.account.id) ?? { ...row.account, bookings: [] };
    if (row.id !== null) booker.bookings.push(bookingAsOf(row, now));
    bookers.set(booker.id, booker);
  }
  return bookers;
}

export function checkMayBook(booker: Booker | undefined): asserts booker is Booker {
  if (!booker) throw missing('member');
  if (booker.suspended)
    throw refused('suspended', "This account is suspended, so it can't book. Ask at the desk.");
}

/** One kiosk a day, and so many upcoming courts. Staff are free of both. */
export function checkLimit(catalog: Catalog, bookings: Counted[], type: ResourceType, wanted: Place): void {
  const standing = bookings.filter(({ status }) => status !== 'cancelled');
  if (type === 'court') {
    const upcoming = standing.filter(({ sport, status }) => sport && status !== 'completed');
    if (upcoming.length >= catalog.rules.max_upcoming)
      throw refused('booking_limit', bookingLimitMessage(catalog.rules));
    return;
  }
  const date = openingDateOf(catalog, wanted.starts_at);
  if (standing.some(({ sport, starts_at }) => !sport && openingDateOf(catalog, starts_at) === date))
    throw refused('kiosk_limit', KIOSK_LIMIT_MESSAGE);
}

export function checkHoldLimit(bookings: Counted[], wanted: Place): void {
  const unpaidHolds = bookings.filter(
    (other) =>
      (other.cancel_reason === 'hold_lapsed' || other.cancel_reason === 'hold_dropped') &&
      other.resource_id === wanted.resource_id &&
      overlaps(other, wanted),
  );
  // Holds on neighbouring slots don't add up. Where holds pile up most, one of them starts.
  const isHeldTooOften = ({ starts_at }: Counted): boolean =>
    unpaidHolds.filter((hold) => hold.starts_at <= starts_at && starts_at < hold.ends_at).length >=
    MAX_UNPAID_HOLDS_PER_SLOT;
  if (unpaidHolds.some(isHeldTooOften)) {
    throw refused(
      'hold_limit',
      'You have held this slot twice without paying. To book it, choose to pay at the desk.',
    );
  }
}
