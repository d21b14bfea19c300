import type { Notification, Page, PageQuery } from '@sports-complex/contract';
import type { Write } from '../core/write';
import { pageByPosition } from '../db/paging';
import type { Db } from '../db/schema';

export function listNotifications(db: Db, userId: string, page: PageQuery): Promise<Page<Notification>> {
  return pageByPosition(
    db.selectFrom('notifications').selectAll().where('user_id', '=', userId),
    page,
    'newest',
  );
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
