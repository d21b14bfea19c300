import type { Match, MatchStatus, Page, PageQuery, Player } from '@sports-complex/contract';
import { sql } from 'kysely';
import { missing } from '../core/errors';
import { positionKey, readCursor, toPage } from '../db/paging';
import type { Db } from '../db/schema';

function selectMatches(db: Db) {
  return db
    .selectFrom('matches')
    .selectAll()
    .select(
      sql<Player[]>`(select json_agg(json_build_object('id', id, 'name', name, 'photo_url', users.photo_url))
        from users where id = any(side_a || side_b))`.as('players'),
    );
}

export function readMatch(db: Db, id: string): Promise<Match> {
  return selectMatches(db)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => missing('match'));
}

export function listOverdue(db: Db, now: string): Promise<Match[]> {
  return selectMatches(db)
    .where('status', '=', 'pending')
    .where('confirms_at', '<=', now)
    .orderBy('confirms_at')
    .orderBy('position')
    .execute();
}

export async function listMatchesOf(
  db: Db,
  userId: string,
  statuses: MatchStatus[],
  { cursor, limit }: PageQuery,
): Promise<Page<Match>> {
  const before = readCursor(cursor, positionKey);
  const rows = await selectMatches(db)
    .where(sql<boolean>`(side_a || side_b) @> array[${userId}::uuid]`)
    .where('status', 'in', statuses)
    .$if(before !== undefined, (query) => query.where('position', '<', before ?? 0))
    .orderBy('position', 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, (row) => row.position);
}

export async function listDisputes(db: Db, { cursor, limit }: PageQuery): Promise<Page<Match>> {
  const rows = await selectMatches(db)
    .where('status', '=', 'disputed')
    .where('position', '>', readCursor(cursor, positionKey) ?? 0)
    .orderBy('position')
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, (row) => row.position);
}
