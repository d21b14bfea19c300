import {
  MAX_PAGE_SIZE,
  type Player,
  type RankingPage,
  type RankingQuery,
  type RankingRow,
  type Sport,
  type SportStanding,
} from '@sports-complex/contract';
import { type RawBuilder, sql } from 'kysely';
import { positionKey, readCursor, toPage } from '../db/paging';
import type { Db } from '../db/schema';
import { findSeason } from './seasons';

const DEFAULT_SPORT: Sport = 'padel';

export type Table = { season_id: string; sport: Sport };

/**
 * The entries that hold a position: a player who asked to be deleted holds none.
 * NOT IN would be planned as a join, which loses the index's order.
 */
const listed = sql`(select * from ranking_entries where user_id in (select id from users where hidden) is false)`;

/** The position of the entry named `own`. Counting along the index is quicker than numbering the whole table. */
const ownPosition = sql`1 + (
  select count(*) from ${listed} as ahead
  where ahead.season_id = own.season_id and ahead.sport = own.sport and ahead.merit > own.merit)`;

function entriesIn({ season_id, sport }: Table): RawBuilder<unknown> {
  return sql`(select * from ${listed} as entry where season_id = ${season_id} and sport = ${sport})`;
}

async function rowsOf(db: Db, table: Table, userIds: string[]): Promise<RankingRow[]> {
  const { rows } = await sql<RankingRow>`
    select user_id, name, photo_url, points, wins, losses, ${ownPosition} as position
    from ${entriesIn(table)} as own join users on users.id = user_id
    where user_id = any(${userIds}::uuid[])`.execute(db);
  return rows;
}

/** Returns a look-up for these players' positions. Unranked players share last place. */
export async function positionsIn(db: Db, table: Table, userIds: string[]): Promise<(id: string) => number> {
  const ranked = await rowsOf(db, table, userIds);
  const { size } = await db
    .selectNoFrom(sql<number>`(select count(*) from ${entriesIn(table)} as entry)`.as('size'))
    .executeTakeFirstOrThrow();
  return (id) => ranked.find(({ user_id }) => user_id === id)?.position ?? size + 1;
}

/** The sports in which a player is ranked in a season, by default the active one, the most played first. */
export async function standingsOf(db: Db, userId: string, seasonId?: string): Promise<SportStanding[]> {
  const { rows } = await sql<SportStanding>`
    select sport, points, wins, losses, ${ownPosition} as position
    from ${listed} as own
    where user_id = ${userId} and season_id = ${seasonId ?? sql`(select id from seasons where active)`}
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

/** Cut before it is numbered, so that the scan of the index stops at the end of the page. */
function everyoneAfter(table: Table, after: number, count: number): RawBuilder<unknown> {
  return sql`
    select *, ${after}::bigint + row_number() over (order by merit desc) as position
    from (select * from ${entriesIn(table)} as entry order by merit desc offset ${after} limit ${count}) as cut`;
}

/** Numbers the whole table from its index alone, as an array, which is quicker than a window function. */
function friendsAfter(table: Table, userId: string, after: number, count: number): RawBuilder<unknown> {
  return sql`
    select *
    from unnest(array(select user_id from ${entriesIn(table)} as entry order by merit desc))
      with ordinality as ranked (user_id, position)
    join ${entriesIn(table)} as entry using (user_id)
    where position > ${after}
      and user_id = any(array(select friend_id from friendships where user_id = ${userId}) || ${userId}::uuid)
    order by position limit ${count}`;
}

async function unrankedFriends(db: Db, table: Table, userId: string): Promise<Player[]> {
  const { rows } = await sql<Player>`
    select id, name, photo_url from friendships join users on id = friend_id
    where user_id = ${userId} and not hidden
      and not exists (select from ${entriesIn(table)} as entry where entry.user_id = friend_id)
    order by search_name limit ${MAX_PAGE_SIZE}`.execute(db);
  return rows;
}

export async function readRanking(db: Db, userId: string, query: RankingQuery): Promise<RankingPage> {
  const after = readCursor(query.cursor, positionKey) ?? 0;
  const season = await findSeason(db, query.season_id);
  if (!season)
    return {
      items: [],
      next_cursor: null,
      sport: query.sport ?? DEFAULT_SPORT,
      season: null,
      me: null,
      unranked: [],
    };

  const sport = query.sport ?? (await mostPlayedSport(db, season.id, userId));
  const table = { season_id: season.id, sport };
  const count = query.limit + 1;
  const page =
    query.scope === 'all' ? everyoneAfter(table, after, count) : friendsAfter(table, userId, after, count);
  const { rows } = await sql<RankingRow>`
    select user_id, name, photo_url, points, wins, losses, position
    from (${page}) as page join users on users.id = user_id order by position`.execute(db);
  const [me = null] = await rowsOf(db, table, [userId]);
  const unranked = query.scope === 'friends' ? await unrankedFriends(db, table, userId) : [];
  return { ...toPage(rows, query.limit, (row) => row.position), sport, season, me, unranked };
}
