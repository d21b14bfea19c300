import {
  type DeskBooking,
  type Page,
  type PageQuery,
  id,
  instant,
  toInstant,
} from '@sports-complex/contract';
import { type Expression, type SqlBool, sql } from 'kysely';
import { z } from 'zod';
import { missing } from '../core/errors';
import type { Actor, Services } from '../core/services';
import { readCursor, toPage } from '../db/paging';
import type { Db } from '../db/schema';

const pageKey = z.tuple([instant, id]);

// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- Kysely's builder type is best inferred.
export function selectBookings(db: Db) {
  return db
    .selectFrom('bookings')
    .innerJoin('resources', 'resources.id', 'bookings.resource_id')

    .selectAll('bookings')
    .select(['resources.type as resource_type', 'resources.name as resource_name', 'resources.sport'])
    .select(
      sql<string>`coalesce(walk_in_name, (select name from users where users.id = user_id))`.as(
        'player_name',
      ),
    );
}

/** Held or confirmed, and not yet over. */
export function isUpcomingAt(now: number): Expression<SqlBool> {
  const at = toInstant(now);
  // As an OR, each status can use its own index, and history is never read.
  return sql`((status = 'held' or status = 'confirmed') and ends_at > ${at} and coalesce(hold_expires_at > ${at}, true))`;
}

/** The booking as the next sweep will leave it, so that nothing depends on when that runs. */
export function asOf<T extends Pick<DeskBooking, 'status' | 'hold_expires_at' | 'ends_at'>>(
  booking: T,
  now: number,
): T {
  if (booking.hold_expires_at && Date.parse(booking.hold_expires_at) <= now) {
    return {
      ...booking,
      status: 'cancelled',
      cancel_reason: 'hold_lapsed',
      payment_status: 'none',
      hold_expires_at: null,
    };
  }
  if (booking.status === 'confirmed' && Date.parse(booking.ends_at) <= now)
    return { ...booking, status: 'completed' };
  return booking;
}

export function findBooking(db: Db, id: string): Promise<DeskBooking | undefined> {
  return selectBookings(db).where('bookings.id', '=', id).executeTakeFirst();
}

/** For its player, their opponent and staff. */
export async function readBooking(db: Db, actor: Actor, id: string, now: number): Promise<DeskBooking> {
  const booking = await findBooking(db, id);
  if (!booking || (actor.role !== 'staff' && ![booking.user_id, booking.opponent_id].includes(actor.id))) {
    throw missing('booking');
  }
  return asOf(booking, now);
}

export async function listBookings(
  { db, clock }: Services,
  userId: string,
  { when, cursor, limit }: PageQuery & { when?: 'upcoming' | 'past' },
): Promise<Page<DeskBooking>> {
  const now = clock.now();
  const direction = when === 'upcoming' ? 'asc' : 'desc';
  const after = readCursor(cursor, pageKey);
  const inOrder = db
    .selectFrom('bookings')
    .select('id')
    .$if(when === 'upcoming', (query) => query.where(isUpcomingAt(now)))
    .$if(when === 'past', (query) => query.where((eb) => eb.not(isUpcomingAt(now))))
    .$if(after !== undefined, (query) =>
      query.where(sql`(starts_at, id)`, direction === 'asc' ? '>' : '<', sql`(${after?.[0]}, ${after?.[1]})`),
    )
    .orderBy('starts_at', direction)
    .orderBy('id', direction)
    .limit(limit + 1);
  // A page from each of two indexes, since an OR would read the member's whole history.
  const [own, asOpponent] = (['user_id', 'opponent_id'] as const).map((column) =>
    inOrder.where(column, '=', userId),
  );
  const rows = await selectBookings(db)
    .where('bookings.id', '=', sql<string>`any(array(${own} union all ${asOpponent}))`)
    .orderBy('starts_at', direction)
    .orderBy('bookings.id', direction)
    .limit(limit + 1)
    .execute();
  return toPage(
    rows.map((row) => asOf(row, now)),
    limit,
    (row) => [row.starts_at, row.id],
  );
}
