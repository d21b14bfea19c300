import { listActingStaff } from '../accounts';
import { refused } from '../core/errors';
import type { Write } from '../core/write';
import { type Notice, notify } from '../notifications';
import { takeOutOfEverything } from './take-out';

export function accountNotice(user_id: string, text: string): Notice {
  return { user_id, kind: 'account', text, link: { type: 'settings' } };
}

export async function checkNotLastStaff(tx: Write, userId: string): Promise<void> {
  const staff = await listActingStaff(tx.db);
  if (staff.length === 1 && staff[0] === userId)
    throw refused('last_staff', 'This is the last staff account. Make someone else staff first.');
}

/** Returns how many were not suspended before. */
export async function suspendMembers(tx: Write, staffId: string, userIds: string[]): Promise<number> {
  const members = await tx.db
    .selectFrom('users')
    .select(['id', 'name', 'role', 'suspended'])
    .where('id', 'in', userIds)
    .where('deleted', '=', false)
    .execute();
  const colleague = members.find(({ role }) => role === 'staff');
  if (colleague) {
    const message = `${colleague.name} can't be both staff and suspended. Undo one of them first.`;
    throw refused('suspended_staff', message);
  }
  const ids = members.filter(({ suspended }) => !suspended).map(({ id }) => id);
  if (ids.length === 0) return 0;

  await tx.db.updateTable('users').set({ suspended: true }).where('id', 'in', ids).execute();
  await takeOutOfEverything(tx, ids, staffId);
  const text =
    "Your account is suspended. You are out of your upcoming games, challenges and events, and can't book. Ask at the desk.";
  await notify(
    tx,
    ids.map((id) => accountNotice(id, text)),
  );
  for (const user_id of ids) {
    tx.recheckAccess(user_id);
    tx.outdate({ user_id }, 'me');
  }
  tx.outdate('staff', 'members');
  tx.outdate('everyone', 'friends', 'ranking');
  return ids.length;
}
