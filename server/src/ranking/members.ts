import { sql } from 'kysely';
import type { Write } from '../core/write';
import { recount } from './entries';

/** Deletes a member's friendships and points. Their opponents keep theirs. */
export async function forgetRankingOf(tx: Write, userId: string): Promise<void> {
  await tx.db
    .deleteFrom('friendships')
    .where((eb) => eb.or({ user_id: userId, friend_id: userId }))
    .execute();
  await tx.db.deleteFrom('ranking_entries').where('user_id', '=', userId).execute();
  await tx.db.deleteFrom('points_log').where('user_id', '=', userId).execute();
  tx.outdate('everyone', 'ranking', 'friends');
}

/** Nobody has signed in to `from`, so it follows nobody. The two share no match but a voided one. */
export async function mergeRankingOf(
  tx: Write,
  { from, into }: { from: string; into: string },
): Promise<void> {
  await sql`
    insert into friendships (user_id, friend_id, created_at)
    select user_id, ${into}::uuid, created_at from friendships where friend_id = ${from} and user_id <> ${into}
    on conflict do nothing`.execute(tx.db);
  await sql`
    update points_log set user_id = ${into}
    where user_id = ${from} and match_id not in (select match_id from points_log where user_id = ${into})`.execute(
    tx.db,
  );
  await forgetRankingOf(tx, from);
  await recount(tx, [into]);
}
