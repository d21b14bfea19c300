import { type Block, type DeskDay, type Span, daySpan, openSpan, totalTaken } from '@sports-complex/contract';
import { type SqlBool, sql } from 'kysely';
import { findBookings } from '../bookings';
import { readCatalog } from '../complex';
import type { Services } from '../core/services';
import type { Db } from '../db/schema';
import { readTaken, splitPaid } from '../payments';
import { timetableOn } from './hours-change';

function findBlocks(db: Db, { starts_at, ends_at }: Span): Promise<Block[]> {
  return db
    .selectFrom('blocks')
    .selectAll()
    .where(sql<SqlBool>`tstzrange(starts_at, ends_at) && tstzrange(${starts_at}, ${ends_at})`)
    .orderBy('starts_at')
    .orderBy('ends_at', 'desc')
    .orderBy('id')
    .execute();
}

export async function readDeskDay(services: Services, date: string): Promise<DeskDay> {
  const { db } = services;
  const now = services.clock.now();
  const timetable = await timetableOn(db, await readCatalog(services), date);
  const day = daySpan(timetable, date);
  const [stored, refunds_owed, blocks, taken] = await Promise.all([
    findBookings(db, now, (all) =>
      all
        .where('resource_id', '=', sql<string>`any(array(select id from resources))`)
        .where('starts_at', '>=', day.starts_at)
        .where('starts_at', '<', day.ends_at)
        .where('status', '<>', 'cancelled')
        .orderBy('starts_at')
        .orderBy('resource_name'),
    ),
    findBookings(db, now, (all) => all.where('to_pay_back_cents', '>', sql.lit(0)).orderBy('starts_at')),
    findBlocks(db, day),
    readTaken(db, date, date),
  ]);
  // A hold that has lapsed is cancelled, swept or not.
  const bookings = stored.filter(({ status }) => status !== 'cancelled');
  return {
    date,
    open: openSpan(timetable, date),
    bookings,
    blocks,
    refunds_owed,
    taken_cents: totalTaken(taken),
    ...(await splitPaid(
      db,
      bookings.map(({ id }) => id),
    )),
    unpaid_cents: bookings.reduce(
      (sum, { status, due_cents }) => sum + (status === 'held' ? 0 : due_cents),
      0,
    ),
  };
}
