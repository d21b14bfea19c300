import { type Awards, type Match, awardsFor, playersOn, sideOf, totalOf } from '@sports-complex/contract';
import { sql } from 'kysely';
import type { Write } from '../core/write';
import { recount } from './entries';
import { seasonAt } from './seasons';
import { positionsIn } from './standings';

type Result = Pick<Match, 'id' | 'sport' | 'side_a' | 'side_b' | 'winner' | 'challenge_id' | 'played_at'>;

/** Counts a match in the season in which it was played. A deleted player gets nothing. */
export async function awardPoints(tx: Write, match: Result): Promise<{ season_id: string; awards: Awards }> {
  const table = { season_id: (await seasonAt(tx, match.played_at)).id, sport: match.sport };
  const userIds = [...match.side_a, ...match.side_b];
  const positionOf = await positionsIn(tx.db, table, userIds);
  const awards = awardsFor({
    winner: match.winner,
    positions: { a: playersOn(match, 'a').map(positionOf), b: playersOn(match, 'b').map(positionOf) },
    isChallenge: match.challenge_id !== null,
  });
  const deleted = await tx.db
    .selectFrom('users')
    .select('id')
    .where('id', 'in', userIds)
    .where('deleted', '=', true)
    .execute();
  const rows = userIds
    .filter((userId) => !deleted.some(({ id }) => id === userId))
    // Partners who end level reach their total together; the one who stood higher stays higher.
    .sort((one, other) => positionOf(one) - positionOf(other))
    .map((user_id) => {
      const side = sideOf(match, user_id) ?? 'a';
      const earned = { won: side === match.winner, delta: totalOf(awards[side]) };
      return { ...table, ...earned, user_id, match_id: match.id, created_at: tx.instant };
    });
  if (rows.length > 0) await tx.db.insertInto('points_log').values(rows).execute();
  await recount(tx, userIds);
  return { season_id: table.season_id, awards };
}

/** Takes a match's points, win and loss back, in the season in which it counted. */
export async function reversePoints(tx: Write, matchId: string): Promise<void> {
  const { rows } = await sql<{ user_id: string }>`
    insert into points_log (user_id, match_id, season_id, sport, won, reversal, delta, created_at)
    select user_id, match_id, season_id, sport, won, true, -delta, ${tx.instant}
    from points_log where match_id = ${matchId}
    returning user_id`.execute(tx.db);
  await recount(
    tx,
    rows.map(({ user_id }) => user_id),
  );
}
