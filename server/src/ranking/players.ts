import type { Player, PlayerProfile, PointsTotal, Sport } from '@sports-complex/contract';
import { sql } from 'kysely';
import { missing } from '../core/errors';
import type { Db } from '../db/schema';
import { standingsOf } from './standings';

const HISTORY_LENGTH = 100;

/** A hidden player is found only by themselves. */
export function readPlayer(db: Db, viewerId: string, id: string): Promise<Player> {
  return db
    .selectFrom('users')
    .select(['id', 'name', 'photo_url'])
    .where('id', '=', id)
    .$if(id !== viewerId, (query) => query.where('hidden', '=', false))
    .executeTakeFirstOrThrow(() => missing('player'));
}

async function historyOf(db: Db, userId: string): Promise<(PointsTotal & { sport: Sport })[]> {
  const { rows } = await sql<PointsTotal & { sport: Sport }>`
    select sport, created_at as at, delta, sum(delta) over (partition by sport order by position) as points
    from points_log where user_id = ${userId} and season_id = (select id from seasons where active)
    order by position`.execute(db);
  return rows;
}

export async function readProfile(db: Db, viewerId: string, id: string): Promise<PlayerProfile> {
  const [player, standings, history, friendship] = await Promise.all([
    readPlayer(db, viewerId, id),
    standingsOf(db, id),
    historyOf(db, id),
    db
      .selectFrom('friendships')
      .select('friend_id')
      .where('user_id', '=', viewerId)
      .where('friend_id', '=', id)
      .executeTakeFirst(),
  ]);
  return {
    ...player,
    is_friend: friendship !== undefined,
    standings: standings.map((standing) => ({
      ...standing,
      history: history.filter(({ sport }) => sport === standing.sport).slice(-HISTORY_LENGTH),
    })),
  };
}
