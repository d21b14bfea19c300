import type { Match, MatchStatus, Page, PageQuery, Player } from '@sports-complex/contract';
import { sql } from 'kysely';
import { missing } from '../core/errors';
import { pageByPosition } from '../db/paging';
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

export function listMatchesOf(
  db: Db,
  userId: string,
  statuses: MatchStatus[],
  page: PageQuery,
): Promise<Page<Match>> {
  const matches = selectMatches(db)
    .where(sql<boolean>`(side_a || side_b) @> array[${userId}::uuid]`)
    .where('status', 'in', statuses);
  return pageByPosition(matches, page, 'newest');
}

export function listDisputes(db: Db, page: PageQuery): Promise<Page<Match>> {
  return pageByPosition(selectMatches(db).where('status', '=', 'disputed'), page, 'oldest');
}
