import {
  type Timetable,
  daySpan,
  daysOf,
  openingDateOf,
  shiftDate,
  weekdayOf,
} from '@sports-complex/contract';
import { sql } from 'kysely';
import { type Catalog, catalogIn } from '../complex';
import type { Write } from '../core/write';
import type { Db } from '../db/schema';

type WholeDays = { id: string; first: string; last: string };

async function findAllDayBlocks(tx: Write, catalog: Catalog): Promise<WholeDays[]> {
  const blocks = await tx.db
    .selectFrom('blocks')
    .select(['id', 'starts_at', 'ends_at'])
    .where('ends_at', '>', tx.instant)
    .execute();
  return blocks.map((block) => ({ id: block.id, ...daysOf(catalog, block) })).filter(({ whole }) => whole);
}

/** Runs a change that may alter the hours. Past days keep theirs, and all-day blocks follow the new ones. */
export async function followingHours<T>(tx: Write, change: () => Promise<T>): Promise<T> {
  const before = await catalogIn(tx);
  const allDay = await findAllDayBlocks(tx, before);
  const result = await change();
  const after = await catalogIn(tx);
  const oldHours = JSON.stringify(before.hours);
  if (oldHours === JSON.stringify(after.hours)) return result;

  const refitted = allDay.map(({ id, first, last }) => ({ id, ...daySpan(after, first, last) }));
  await sql`
    update blocks set starts_at = refitted.starts_at, ends_at = refitted.ends_at
    from json_populate_recordset(null::blocks, ${JSON.stringify(refitted)}) as refitted
    where blocks.id = refitted.id`.execute(tx.db);
  // After midnight, an earlier closing ends the day that was still running, which is then past too.
  const [wasToday, isToday] = [openingDateOf(before, tx.now), openingDateOf(after, tx.now)];
  await tx.db
    .insertInto('past_hours')
    .values({ last_date: shiftDate(isToday > wasToday ? isToday : wasToday, -1), hours: oldHours })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return result;
}

/** The timetable around a day, in which it and the day before have the hours that they had then. */
export async function timetableOn(db: Db, catalog: Catalog, date: string): Promise<Timetable> {
  const dayBefore = shiftDate(date, -1);
  const past = await db
    .selectFrom('past_hours')
    .selectAll()
    .where('last_date', '>=', dayBefore)
    .orderBy('last_date')
    .limit(2)
    .execute();
  if (past.length === 0) return catalog;
  const hours = [dayBefore, date].flatMap((day) =>
    (past.find(({ last_date }) => day <= last_date) ?? catalog).hours.filter(
      ({ weekday }) => weekday === weekdayOf(day),
    ),
  );
  return { ...catalog, hours };
}
