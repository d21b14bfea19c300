import type { Match, MatchStatus, Page, PageQuery, Player, Sport } from '@sports-complex/contract';
import { type RawBuilder, sql } from 'kysely';
import { missing } from '../core/errors';
import { pageByPosition } from '../db/paging';
import type { Db } from '../db/schema';

type StoredPlayer = Player & { hidden: boolean };

/** All that is known of a match. A reader gets it through `matchViewOf`. */
export type StoredMatch = Omit<Match, 'may_rule' | 'players' | 'recorded_by'> & {
  players: StoredPlayer[];
  recorded_by: string;
};

function selectMatches(db: Db) {
  return db
    .selectFrom('matches')
    .selectAll()
    .select(
      sql<StoredPlayer[]>`(select json_agg(player)
        from (select id, name, photo_url, hidden from users where id = any(side_a || side_b)) as player)`.as(
        'players',
      ),
    );
}

export function playedByAll(userIds: string[]): RawBuilder<boolean> {
  return sql`(side_a || side_b) @> ${userIds}::uuid[]`;
}

export function readMatch(db: Db, id: string): Promise<StoredMatch> {
  return selectMatches(db)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => missing('match'));
}

export function listOverdue(db: Db, now: string): Promise<StoredMatch[]> {
  return selectMatches(db)
    .where('status', '=', 'pending')
    .where('confirms_at', '<=', now)
    .orderBy('confirms_at')
    .orderBy('position')
    .execute();
}

/** Every one of `player_ids` played in the matches found. */
export type MatchSearch = PageQuery & {
  player_ids: string[];
  statuses: MatchStatus[];
  sport?: Sport;
  season_id?: string;
};

export function findMatches(
  db: Db,
  { sport, season_id, ...search }: MatchSearch,
): Promise<Page<StoredMatch>> {
  const matches = selectMatches(db)
    .where(playedByAll(search.player_ids))
    .where('status', 'in', search.statuses)
    .where((eb) => eb.and({ sport, season_id }));
  return pageByPosition(matches, search, 'newest');
}

export function findDisputes(db: Db, page: PageQuery): Promise<Page<StoredMatch>> {
  return pageByPosition(selectMatches(db).where('status', '=', 'disputed'), page, 'oldest');
}
