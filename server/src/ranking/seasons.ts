import { SEASON_DAYS, type Season, type SeasonDetails, shiftDate } from '@sports-complex/contract';
import { sql } from 'kysely';
import { catalogIn } from '../complex';
import { missing } from '../core/errors';
import type { Write } from '../core/write';
import type { Db } from '../db/schema';

export function listSeasons(db: Db): Promise<Season[]> {
  return db.selectFrom('seasons').selectAll().orderBy('position', 'desc').execute();
}

export function findActiveSeason(db: Db): Promise<Season | undefined> {
  return db.selectFrom('seasons').selectAll().where('active', '=', true).executeTakeFirst();
}

export function readSeason(db: Db, id: string): Promise<Season> {
  return db
    .selectFrom('seasons')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => missing('season'));
}

export async function openSeason(tx: Write, details: SeasonDetails): Promise<Season> {
  const today = (await catalogIn(tx)).calendar.dateOf(tx.now);
  // A season that is cut short ends today.
  const ends_on = sql<string>`greatest(starts_on, least(ends_on, ${today}))`;
  await tx.db.updateTable('seasons').set({ active: false, ends_on }).where('active', '=', true).execute();
  tx.outdate('everyone', 'ranking');
  return tx.db
    .insertInto('seasons')
    .values({ ...details, active: true })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Returns the active season, which it opens only if there is none. */
export async function openFirstSeason(tx: Write): Promise<Season> {
  const active = await findActiveSeason(tx.db);
  if (active) return active;
  const today = (await catalogIn(tx)).calendar.dateOf(tx.now);
  return openSeason(tx, {
    name: `Season ${today.slice(0, 4)}`,
    starts_on: today,
    ends_on: shiftDate(today, SEASON_DAYS - 1),
  });
}

export function editSeason(tx: Write, id: string, details: SeasonDetails): Promise<Season> {
  tx.outdate('everyone', 'ranking');
  return tx.db
    .updateTable('seasons')
    .set(details)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow(() => missing('season'));
}
