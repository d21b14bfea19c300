import {
  type BookingToTell,
  type Page,
  type PageQuery,
  id,
  instant,
  toInstant,
} from '@sports-complex/contract';
import { sql } from 'kysely';
import { z } from 'zod';
import { findBookings, hasIdAmong } from '../bookings';
import type { Services } from '../core/services';
import type { Write } from '../core/write';
import { readCursor, toPage } from '../db/paging';

/** Keeps for the desk those of the cancelled bookings whose owner has no e-mail, as no walk-in has. */
export async function listToTellOf(tx: Write, cancelled: { id: string }[], why: string): Promise<void> {
  await sql`
    insert into bookings_to_tell (booking_id, why)
    select bookings.id, ${why} from bookings left join users on users.id = user_id
    where bookings.id = any(${cancelled.map((booking) => booking.id)}::uuid[]) and users.email is null`.execute(
    tx.db,
  );
}

/** Each stays until staff have told its player, or its time is over. */
export async function readToTell(
  { db, clock }: Services,
  { cursor, limit }: PageQuery,
): Promise<Page<BookingToTell>> {
  const after = readCursor(cursor, z.tuple([instant, id]));
  const now = clock.now();
  const listed = await db
    .selectFrom('bookings_to_tell')
    .innerJoin('bookings', 'bookings.id', 'booking_id')
    .select(['id', 'why'])
    .where('ends_at', '>', toInstant(now))
    .$if(after !== undefined, (query) =>
      query.where(sql`(starts_at, id)`, '>', sql`(${after?.[0]}, ${after?.[1]})`),
    )
    .orderBy('starts_at')
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  const reasons = new Map(listed.map((row) => [row.id, row.why]));
  const bookings = await findBookings(db, now, (all) =>
    all
      .where(hasIdAmong([...reasons.keys()]))
      .orderBy('starts_at')
      .orderBy('id'),
  );
  const rows = bookings.map((booking) => ({ ...booking, why: reasons.get(booking.id) ?? '' }));
  return toPage(rows, limit, (row) => [row.starts_at, row.id]);
}

export async function markTold(tx: Write, bookingIds: string[]): Promise<void> {
  await tx.db.deleteFrom('bookings_to_tell').where('booking_id', 'in', bookingIds).execute();
  tx.outdate('staff', 'desk');
}
