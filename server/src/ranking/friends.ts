import { refused } from '../core/errors';
import type { Write } from '../core/write';
import { readPlayer } from './players';

export async function addFriend(tx: Write, user_id: string, friend_id: string): Promise<void> {
  if (user_id === friend_id) throw refused('self_friend', "You can't add yourself as a friend.");
  await readPlayer(tx.db, user_id, friend_id);
  await tx.db
    .insertInto('friendships')
    .values({ user_id, friend_id, created_at: tx.instant })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  tx.outdate({ user_id }, 'friends', 'ranking');
}

export async function removeFriend(tx: Write, user_id: string, friend_id: string): Promise<void> {
  await tx.db
    .deleteFrom('friendships')
    .where((eb) => eb.and({ user_id, friend_id }))
    .execute();
  tx.outdate({ user_id }, 'friends', 'ranking');
}
