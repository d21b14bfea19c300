import type { Notification, Page, PageQuery } from '@sports-complex/contract';
import type { Write } from '../core/write';
import { positionKey, readCursor, toPage } from '../db/paging';
import type { Db } from '../db/schema';

export async function listNotifications(
  db: Db,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Notification>> {
  const rows = await db
    .selectFrom('notifications')
    .selectAll()
    .where('user_id', '=', userId)
    .where('position', '<', readCursor(cursor, positionKey) ?? Number.MAX_SAFE_INTEGER)
    .orderBy('position', 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, (row) => row.position);
}

export function countUnread(db: Db, userId: string): Promise<{ count: number }> {
  return db
    .selectFrom('notifications')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('user_id', '=', userId)
    .where('read', '=', false)
    .executeTakeFirstOrThrow();
}

export async function markRead(tx: Write, userId: string, id: string | undefined): Promise<void> {
  const unread = tx.db
    .updateTable('notifications')
    .set({ read: true })
    .where('user_id', '=', userId)
    .where('read', '=', false);
  await (id ? unread.where('id', '=', id) : unread).execute();
  tx.outdate({ user_id: userId }, 'notifications');
}
