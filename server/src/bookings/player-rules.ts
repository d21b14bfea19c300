import {
  BOOKING_LIMIT_MESSAGE,
  type Booking,
  DAY,
  KIOSK_LIMIT_MESSAGE,
  MAX_UNPAID_HOLDS_PER_SLOT,
  MAX_UPCOMING_COURT_BOOKINGS,
  type NewBooking,
  type Place,
  overlaps,
  toInstant,
} from '@sports-complex/contract';
import { sql } from 'kysely';
import { type Catalog, readCatalog } from '../complex';
import { ApiError, missing, refused } from '../core/errors';
import type { Actor, Services } from '../core/services';
import { PLAN_ONCE } from '../db/queries';
import type { Db } from '../db/schema';
import { checkPlace } from './place-rules';
import { asOf } from './queries';

type Counted = Place & Pick<Booking, 'id' | 'resource_type' | 'status' | 'cancel_reason' | 'hold_expires_at'>;

/** What the limits count for one member: their bookings from yesterday on. */
export type Standing = { name: string; suspended: boolean; bookings: Counted[] };

export async function loadStandings(db: Db, userIds: string[], now: number): Promise<Map<string, Standing>> {
  const standings = new Map<string, Standing>();
  if (userIds.length === 0) return standings;
  const { rows } = await sql<
    { user_id: string; name: string; suspended: boolean } & (Counted | { id: null })
  >`
    ${PLAN_ONCE} select users.id as user_id, users.name, suspended, counted.*
    from unnest(${[...new Set(userIds)]}::uuid[]) as wanted (id),
    lateral (select id, name, suspended from users where users.id = wanted.id and not deleted offset 0) as users
    left join lateral (
      select id, resource_id, starts_at, ends_at, status, cancel_reason, hold_expires_at,
        (select type from resources where resources.id = resource_id) as resource_type
      from bookings
      where user_id = users.id and starts_at > ${toInstant(now - DAY)}
        and coalesce(cancel_reason, '') not in ('player', 'staff')
      offset 0
    ) as counted on true`.execute(db);
  for (const row of rows) {
    const standing = standings.get(row.user_id) ?? { name: row.name, suspended: row.suspended, bookings: [] };
    if (row.id !== null) standing.bookings.push(asOf(row, now));
    standings.set(row.user_id, standing);
  }
  return standings;
}

export function checkMayBook(standing: Standing | undefined): asserts standing is Standing {
  if (!standing) throw missing('member');
  if (standing.suspended)
    throw refused('suspended', "This account is suspended, so it can't book. Ask at the desk.");
}

type Wanted = Place & Pick<NewBooking, 'resource_type' | 'pay_method'>;

export function checkKioskLimit({ calendar }: Catalog, bookings: Counted[], wanted: Place): void {
  const date = calendar.dateOf(wanted.starts_at);
  const sameDay = (other: Counted): boolean =>
    other.resource_type === 'kiosk' &&
    other.status !== 'cancelled' &&
    calendar.dateOf(other.starts_at) === date;
  if (bookings.some(sameDay)) throw refused('kiosk_limit', KIOSK_LIMIT_MESSAGE);
}

/** The limits on a player, which staff are free of. */
export function checkLimits(catalog: Catalog, bookings: Counted[], wanted: Wanted): void {
  if (wanted.resource_type === 'kiosk') checkKioskLimit(catalog, bookings, wanted);
  const upcomingCourts = bookings.filter(
    ({ resource_type, status }) => resource_type === 'court' && (status === 'held' || status === 'confirmed'),
  );
  if (wanted.resource_type === 'court' && upcomingCourts.length >= MAX_UPCOMING_COURT_BOOKINGS) {
    throw refused('booking_limit', BOOKING_LIMIT_MESSAGE);
  }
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
  if (wanted.pay_method === 'app' && unpaidHolds.some(isHeldTooOften)) {
    throw refused(
      'hold_limit',
      'You have held this slot twice without paying. To book it, choose to pay at the desk.',
    );
  }
}

/** The message that booking this place would be refused with, or null. It changes nothing. */
export async function whyNotBookable(services: Services, actor: Actor, place: Place): Promise<string | null> {
  const now = services.clock.now();
  const catalog = await readCatalog(services);
  const standing = (await loadStandings(services.db, [actor.id], now)).get(actor.id);
  const resource_type = catalog.resources.get(place.resource_id)?.type ?? 'court';
  try {
    checkMayBook(standing);
    checkPlace(catalog, resource_type, place, now, actor.role === 'staff');
    if (actor.role !== 'staff')
      checkLimits(catalog, standing.bookings, { ...place, resource_type, pay_method: 'desk' });
    return null;
  } catch (error) {
    if (error instanceof ApiError) return error.message;
    throw error;
  }
}
