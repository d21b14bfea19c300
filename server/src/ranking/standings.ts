import {
  type RankingPage,
  type RankingQuery,
  type RankingRow,
  type Sport,
  type SportStanding,
} from '@sports-complex/contract';
import { type RawBuilder, sql } from 'kysely';
import { positionKey, readCursor, toPage } from '../db/paging';
import type { Db } from '../db/schema';
import { findActiveSeason, readSeason } from './seasons';

const DEFAULT_SPORT: Sport = 'padel';

export type Table = { season_id: string; sport: Sport };

/** The entries that hold a position: a player who asked to be deleted holds none. */
const listed = sql`(select * from ranking_entries where user_id not in (select id from users where hidden))`;

function positioned({ season_id, sport }: Table): RawBuilder<unknown> {
  return sql`(
    select user_id, points, wins, losses, row_number() over (order by merit desc) as position
    from ${listed} as entry where season_id = ${season_id} and sport = ${sport})`;
}

/** Returns a look-up for these players' positions. Unranked players share last place. */
export async function positionsIn(db: Db, table: Table, userIds: string[]): Promise<(id: string) => number> {
  const { rows } = await sql<{ user_id: string; position: number }>`
    with ranked as ${positioned(table)}
    select user_id, position from ranked
    where user_id = any(${userIds}::uuid[]) or position = (select count(*) from ranked)`.execute(db);
  const lastPlace = Math.max(0, ...rows.map(({ position }) => position)) + 1;
  return (id) => rows.find(({ user_id }) => user_id === id)?.position ?? lastPlace;
}

/** The sports in which a player is ranked in the active season, the most played first. */
export async function standingsOf(db: Db, userId: string): Promise<SportStanding[]> {
  const { rows } = await sql<SportStanding>`
    select sport, points, wins, losses, 1 + (
      select count(*) from ${listed} as ahead
      where ahead.season_id = own.season_id and ahead.sport = own.sport and ahead.merit > own.merit
    ) as position
    from ${listed} as own
    where user_id = ${userId} and season_id = (select id from seasons where active)
    order by wins + losses desc, sport`.execute(db);
  return rows;
}

async function mostPlayedSport(db: Db, seasonId: string, userId: string): Promise<Sport> {
  const entries = db.selectFrom('ranking_entries').select('sport').where('season_id', '=', seasonId).limit(1);
  const found =
    (await entries
      .where('user_id', '=', userId)
      .orderBy(sql`wins + losses`, 'desc')
      .orderBy('sport')
      .executeTakeFirst()) ??
    (await entries
      .groupBy('sport')
      .orderBy(sql`count(*)`, 'desc')
      .orderBy('sport')
      .executeTakeFirst());
  return found?.sport ?? DEFAULT_SPORT;
}

export async function readRanking(db: Db, userId: string, query: RankingQuery): Promise<RankingPage> {
  const after = readCursor(query.cursor, positionKey) ?? 0;
  const season = await (query.season_id ? readSeason(db, query.season_id) : findActiveSeason(db));
  if (!season)
    return { items: [], next_cursor: null, sport: query.sport ?? DEFAULT_SPORT, season: null, me: null };

  const sport = query.sport ?? (await mostPlayedSport(db, season.id, userId));
  const inScope =
    query.scope === 'all'
      ? sql`true`
      : sql`(user_id = ${userId} or user_id in (select friend_id from friendships where user_id = ${userId}))`;
  const { rows } = await sql<RankingRow & { on_page: boolean }>`
    with ranked as ${positioned({ season_id: season.id, sport })}
    select wanted.*, name, photo_url from (
      (select *, true as on_page from ranked
        where position > ${after} and ${inScope} order by position limit ${query.limit + 1})
      union all
      select *, false from ranked where user_id = ${userId}
    ) as wanted join users on users.id = user_id
    order by position`.execute(db);
  const page = toPage(
    rows.filter((row) => row.on_page),
    query.limit,
    (row) => row.position,
  );
  return { ...page, sport, season, me: rows.find((row) => !row.on_page) ?? null };
}
