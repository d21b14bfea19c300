import {
  type Calendar,
  SEASON_DAYS,
  SEASON_ORDER_MESSAGE,
  type Season,
  type SeasonDetails,
  formatDate,
  shiftDate,
  toInstant,
} from '@sports-complex/contract';
import { catalogIn } from '../complex';
import { malformed, missing, refused } from '../core/errors';
import type { Write } from '../core/write';
import type { Db } from '../db/schema';
import { moveMatches } from './entries';

type StoredSeason = Season & { opened_at: string };

/** The newest first. */
export function listSeasons(db: Db): Promise<StoredSeason[]> {
  return db.selectFrom('seasons').selectAll().orderBy('position', 'desc').execute();
}

/** With no id, the active season, if there is one. */
export function findSeason(db: Db, id?: string): Promise<Season | undefined> {
  const seasons = db.selectFrom('seasons').selectAll();
  return id
    ? seasons.where('id', '=', id).executeTakeFirstOrThrow(() => missing('season'))
    : seasons.where('active', '=', true).executeTakeFirst();
}

/** A season that is opened on its first day starts then, so that morning's matches belong to the one before. */
function startOf(calendar: Calendar, season: Pick<StoredSeason, 'starts_on' | 'opened_at'>): string {
  return season.starts_on < calendar.dateOf(season.opened_at)
    ? calendar.instantOf(season.starts_on, '00:00')
    : toInstant(Date.parse(season.opened_at) + 1);
}

type Neighbours = { previous?: StoredSeason; next?: StoredSeason };

function checkStart(startsOn: string, today: string, { previous, next }: Neighbours): void {
  const refuse = (why: string): never => {
    throw refused('season_start', why, 'starts_on');
  };
  if (startsOn > today) refuse("A season can't start in the future. Open it on its first day.");
  if (previous && previous.starts_on <= today && startsOn < previous.starts_on)
    refuse(`It can't start before ${previous.name}, which began on ${formatDate(previous.starts_on)}.`);
  if (next && startsOn > next.starts_on)
    refuse(`It can't start after ${next.name}, which began on ${formatDate(next.starts_on)}.`);
}

/** Ends a season where the next one starts, and gives each the matches that were played in it. */
async function drawLine(tx: Write, earlier: StoredSeason, later: StoredSeason): Promise<void> {
  const { calendar } = await catalogIn(tx);
  const line = startOf(calendar, later);
  const lastDay = calendar.dateOf(Date.parse(line) - 1);
  await tx.db
    .updateTable('seasons')
    .set({ ends_on: lastDay < earlier.starts_on ? earlier.starts_on : lastDay })
    .where('id', '=', earlier.id)
    .execute();
  await moveMatches(tx, { earlier: earlier.id, later: later.id, line });
}

/** Set-up dates the first season, which makes way for an earlier start until a match has counted in it. */
async function backdateUnusedSeason(tx: Write, starts_on: string): Promise<void> {
  const [first, ...others] = await listSeasons(tx.db);
  if (!first || others.length > 0 || first.starts_on <= starts_on) return;
  const counted = tx.db.selectFrom('matches').select('id').where('season_id', '=', first.id).limit(1);
  if (await counted.executeTakeFirst()) return;
  await tx.db.updateTable('seasons').set({ starts_on }).where('id', '=', first.id).execute();
}

export async function openSeason(tx: Write, details: SeasonDetails): Promise<Season> {
  await backdateUnusedSeason(tx, details.starts_on);
  const [previous] = await listSeasons(tx.db);
  checkStart(details.starts_on, (await catalogIn(tx)).calendar.dateOf(tx.now), { previous });
  await tx.db.updateTable('seasons').set({ active: false }).where('active', '=', true).execute();
  const season = await tx.db
    .insertInto('seasons')
    .values({ ...details, active: true, opened_at: tx.instant })
    .returningAll()
    .executeTakeFirstOrThrow();
  if (previous) await drawLine(tx, previous, season);
  tx.outdate('everyone', 'ranking', 'matches');
  return season;
}

/** Returns the active season, which it opens only if there is none. */
export async function openFirstSeason(tx: Write): Promise<Season> {
  const active = await findSeason(tx.db);
  if (active) return active;
  const today = (await catalogIn(tx)).calendar.dateOf(tx.now);
  return openSeason(tx, {
    name: `Season ${today.slice(0, 4)}`,
    starts_on: today,
    ends_on: shiftDate(today, SEASON_DAYS - 1),
  });
}

/** The first season also takes whatever was played before it. */
export async function seasonAt(tx: Write, playedAt: string): Promise<Season> {
  const { calendar } = await catalogIn(tx);
  const seasons = await listSeasons(tx.db);
  return (
    seasons.find((season) => startOf(calendar, season) <= playedAt) ?? seasons.at(-1) ?? openFirstSeason(tx)
  );
}

export async function editSeason(tx: Write, id: string, changes: Partial<SeasonDetails>): Promise<Season> {
  const seasons = await listSeasons(tx.db);
  const place = seasons.findIndex((season) => season.id === id);
  const [next, before, previous] = [seasons[place - 1], seasons[place], seasons[place + 1]];
  if (!before) throw missing('season');
  const after = { ...before, ...changes };
  const { name, starts_on, ends_on } = after;
  const { calendar } = await catalogIn(tx);
  if (ends_on < starts_on) throw malformed(SEASON_ORDER_MESSAGE, 'ends_on');
  if (starts_on !== before.starts_on) {
    checkStart(starts_on, calendar.dateOf(tx.now), { previous, next });
    // Put off beyond the day on which it was opened, it starts as one opened now would.
    if (starts_on > calendar.dateOf(before.opened_at)) after.opened_at = next?.opened_at ?? tx.instant;
    if (previous) await drawLine(tx, previous, after);
  }
  await tx.db
    .updateTable('seasons')
    .set({ name, starts_on, ends_on, opened_at: after.opened_at })
    .where('id', '=', id)
    .execute();
  tx.outdate('everyone', 'ranking', 'matches');
  return after;
}
