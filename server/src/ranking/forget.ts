import type { Write } from '../core/write';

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
