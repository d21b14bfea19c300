import {
  type BookingsQuery,
  DAY,
  type Page,
  id,
  instant,
  maySeeBooking,
  toInstant,
} from '@sports-complex/contract';
import { type Expression, type RawBuilder, type SqlBool, sql } from 'kysely';
import { z } from 'zod';
import { missing } from '../core/errors';
import type { Actor, Services } from '../core/services';
import { readCursor, toPage } from '../db/paging';
import type { Db } from '../db/schema';
import { payersOf } from '../payments';
import { type Seated, type StoredBooking, bookingOf, shownTo } from './stored-booking';

const SEATED = sql<Seated[]>`(
  select coalesce(json_agg(member order by position), '[]')
  from (
    select bookings.user_id, 'owner' as entry, 0 as position
    union all select user_id, entry, position from booking_players where booking_id = bookings.id
  ) as seat,
  lateral (select id, name, photo_url, phone, hidden, suspended, entry from users where id = seat.user_id offset 0) as member)`;

function selectBookings(db: Db) {
  return db
    .selectFrom('bookings')
    .selectAll('bookings')
    .select([
      sql<string>`(select name from resources where id = bookings.resource_id)`.as('resource_name'),
      sql<string>`(select currency from complex)`.as('currency'),
      sql<string | null>`(select id from challenges where booking_id = bookings.id)`.as('challenge_id'),
      SEATED.as('seated'),
      payersOf('bookings.id').as('payers'),
    ]);
}

type BookingSelection = ReturnType<typeof selectBookings>;

/** `narrow` adds conditions and an order to a query of the bookings table. */
export async function findBookings(
  db: Db,
  now: number,
  narrow: (all: BookingSelection) => BookingSelection,
): Promise<StoredBooking[]> {
  return (await narrow(selectBookings(db)).execute()).map((row) => bookingOf(row, now));
}

export function hasIdAmong(ids: string[]): Expression<SqlBool> {
  return sql`bookings.id = any(${ids}::uuid[])`;
}

/** Held or confirmed, and not yet over. */
export function isUpcomingAt(now: number): RawBuilder<SqlBool> {
  const at = toInstant(now);
  return sql`(status <> 'cancelled' and ends_at > ${at} and coalesce(hold_expires_at > ${at}, true))`;
}

/** For code that has checked who is asking. */
export async function loadBooking(db: Db, id: string, now: number): Promise<StoredBooking> {
  const [booking] = await findBookings(db, now, (all) => all.where('id', '=', id));
  if (!booking) throw missing('booking');
  return booking;
}

/** For its players and staff. */
export async function readBooking(db: Db, actor: Actor, id: string, now: number): Promise<StoredBooking> {
  const booking = await loadBooking(db, id, now);
  if (!maySeeBooking(booking, actor)) throw missing('booking');
  return booking;
}

/** A booking lies within one day's hours, so what hasn't ended by `now` started after this. */
export function earliestLiveStart(now: number): string {
  return toInstant(now - 2 * DAY);
}

type Search = { where: Expression<SqlBool>[]; order: 'asc' | 'desc'; limit?: number };

/** The bookings that these members own or play in, by their start. */
export function findBookingsOf(
  db: Db,
  now: number,
  userIds: string[],
  { where, order, limit }: Search,
): Promise<StoredBooking[]> {
  // A page from each of two indexes, since an OR would read a member's whole history.
  const pageFrom = (source: RawBuilder<unknown>): RawBuilder<unknown> => sql`(
    select id from ${source} as bookings
    where ${sql.join([sql`user_id = member_id`, ...where], sql` and `)}
    order by starts_at ${sql.raw(order)}, id ${sql.raw(order)} limit ${limit ?? null})`;
  const joined = sql`(
    select user_id, starts_at, booking_id as id, booking.*
    from booking_players, lateral (
      select status, sport, ends_at, hold_expires_at, standing_id from bookings where id = booking_id offset 0
    ) as booking)`;
  return findBookings(db, now, (all) =>
    all
      .where(
        sql<SqlBool>`id = any(array(
          select id from unnest(${userIds}::uuid[]) as member_id,
            lateral (${pageFrom(sql`bookings`)} union all ${pageFrom(joined)}) as page))`,
      )
      .orderBy('starts_at', order)
      .orderBy('id', order)
      .limit(limit ?? null),
  );
}

export function upcomingOnly(now: number): Expression<SqlBool>[] {
  return [sql`starts_at > ${earliestLiveStart(now)}`, isUpcomingAt(now)];
}

function isAmongNextWeeks(weeks: number, now: number): Expression<SqlBool> {
  return sql`(standing_id is null or ${weeks} > (
    select count(*) from bookings as earlier
    where earlier.standing_id = bookings.standing_id and earlier.starts_at < bookings.starts_at and ${isUpcomingAt(now)}
      and (earlier.user_id = member_id
        or exists (select from booking_players where booking_id = earlier.id and user_id = member_id))))`;
}

export async function listBookings(
  { db, clock }: Services,
  userId: string,
  { when, standing_id, standing_weeks, cursor, limit }: BookingsQuery,
): Promise<Page<StoredBooking>> {
  const now = clock.now();
  const after = readCursor(cursor, z.tuple([instant, id]));
  const order = when === 'upcoming' ? 'asc' : 'desc';
  const where = when === 'upcoming' ? upcomingOnly(now) : [];
  if (when === 'past') where.push(sql`not ${isUpcomingAt(now)}`);
  if (standing_id) where.push(sql`standing_id = ${standing_id}`);
  if (standing_weeks) where.push(isAmongNextWeeks(standing_weeks, now));
  if (after)
    where.push(sql`(starts_at, id) ${sql.raw(order === 'asc' ? '>' : '<')} (${after[0]}, ${after[1]})`);
  const bookings = await findBookingsOf(db, now, [userId], { where, order, limit: limit + 1 });
  return toPage(
    bookings.map((booking) => shownTo({ id: userId, role: 'player' }, booking)),
    limit,
    (booking) => [booking.starts_at, booking.id],
  );
}
