import { sql } from 'kysely';
import type { Write } from '../core/write';

/** Entries are only ever computed from the log. A voided match leaves no trace, not even on the reach. */
export async function recount(tx: Write, userIds: string[]): Promise<void> {
  const theirs = sql`user_id = any(${[...new Set(userIds)]}::uuid[])`;
  await sql`delete from ranking_entries where ${theirs}`.execute(tx.db);
  await sql`
    insert into ranking_entries (season_id, sport, user_id, points, wins, losses, reached)
    select season_id, sport, user_id, sum(delta), count(*) filter (where won), count(*) filter (where not won), max(position)
    from points_log as counted
    where ${theirs} and not exists (select from points_log where match_id = counted.match_id and reversal offset 0)
    group by season_id, sport, user_id`.execute(tx.db);
  tx.outdate('everyone', 'ranking');
}

type Border = { earlier: string; later: string; line: string };

/** Puts two seasons' matches on their own side of the line between them, with the points that they earned. */
export async function moveMatches(tx: Write, { earlier, later, line }: Border): Promise<void> {
  const { rows } = await sql<{ user_id: string }>`
    with moved as (
      update matches set season_id = case when played_at < ${line} then ${earlier}::uuid else ${later}::uuid end
      where season_id = case when played_at < ${line} then ${later}::uuid else ${earlier}::uuid end
      returning id, season_id
    )
    update points_log set season_id = moved.season_id from moved where match_id = moved.id
    returning user_id`.execute(tx.db);
  await recount(
    tx,
    rows.map(({ user_id }) => user_id),
  );
}
