import type { Calendar, Player, PlayerProfile, PointsTotal, Sport } from '@sports-complex/contract';
import { sql } from 'kysely';
import { readCatalog } from '../complex';
import { missing } from '../core/errors';
import type { Services } from '../core/services';
import type { Db } from '../db/schema';
import { findSeason } from './seasons';
import { standingsOf } from './standings';

const HISTORY_LENGTH = 100;

/** A hidden player is found only by themselves. */
export function readPlayer(db: Db, viewerId: string, id: string): Promise<Player & { can_play: boolean }> {
  return db
    .selectFrom('users')
    .select(['id', 'name', 'photo_url', sql<boolean>`not (suspended or hidden)`.as('can_play')])
    .where('id', '=', id)
    .$if(id !== viewerId, (query) => query.where('hidden', '=', false))
    .executeTakeFirstOrThrow(() => missing('player'));
}

/** Others learn the day on which someone played, but not the hour at which they can be found. */
export function dayOnly(calendar: Calendar, instant: string): string {
  return calendar.instantOf(calendar.dateOf(instant), '00:00');
}

async function historyOf(
  db: Db,
  userId: string,
  seasonId?: string,
): Promise<(PointsTotal & { sport: Sport })[]> {
  const { rows } = await sql<PointsTotal & { sport: Sport }>`
    select sport, created_at as at, delta, sum(delta) over (partition by sport order by position) as points
    from points_log where user_id = ${userId} and season_id = ${seasonId ?? null}
    order by position`.execute(db);
  return rows;
}

export async function readProfile(
  services: Services,
  viewerId: string,
  id: string,
  seasonId?: string,
): Promise<PlayerProfile> {
  const { db } = services;
  const season = await findSeason(db, seasonId);
  const [{ calendar }, player, standings, history, friendship] = await Promise.all([
    readCatalog(services),
    readPlayer(db, viewerId, id),
    standingsOf(db, id, seasonId),
    historyOf(db, id, season?.id),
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
    season: season ?? null,
    standings: standings.map((standing) => ({
      ...standing,
      history: history
        .filter(({ sport }) => sport === standing.sport)
        .slice(-HISTORY_LENGTH)
        .map((total) => (id === viewerId ? total : { ...total, at: dayOnly(calendar, total.at) })),
    })),
  };
}
