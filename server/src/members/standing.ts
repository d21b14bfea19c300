import type { Member, MemberChanges } from '@sports-complex/contract';
import { replacePhoto } from '../accounts';
import { cancelUpcomingOf } from '../bookings';
import { refused } from '../core/errors';
import type { Write } from '../core/write';
import { notify } from '../notifications';
import { readMember } from './directory';

/** Staff who have asked for deletion don't count, since they are on their way out. */
export async function checkNotLastStaff(tx: Write, userId: string): Promise<void> {
  const staff = await tx.db
    .selectFrom('users')
    .select(['id', 'hidden'])
    .where('role', '=', 'staff')
    .execute();
  if (staff.some(({ id }) => id === userId) && !staff.some(({ id, hidden }) => id !== userId && !hidden)) {
    throw refused('last_staff', 'This is the last staff account. Make someone else staff first.');
  }
}

function describeChanges(before: Member, after: Member): string[] {
  return [
    before.role !== after.role &&
      (after.role === 'staff' ? 'You are now staff, and have the Admin tab.' : 'You are no longer staff.'),
    before.suspended !== after.suspended &&
      (after.suspended
        ? "Your account is suspended, so you can't book. Ask at the desk."
        : 'Your suspension is over. You can book again.'),
    before.photo_url !== after.photo_url && 'Staff removed your profile photo.',
  ].filter((text) => text !== false);
}

export async function updateMember(
  tx: Write,
  staffId: string,
  userId: string,
  changes: MemberChanges,
): Promise<Member> {
  const before = await readMember(tx.db, userId);
  const after = { ...before, ...changes };
  const { role, suspended } = after;
  if (role === 'staff' && suspended) {
    throw refused('suspended_staff', "An account can't be both staff and suspended. Undo one of them first.");
  }
  if (role === 'player') await checkNotLastStaff(tx, userId);

  await tx.db.updateTable('users').set({ role, suspended }).where('id', '=', userId).execute();
  await replacePhoto(tx, before, after.photo_url);
  if (suspended && !before.suspended) await cancelUpcomingOf(tx, userId, staffId);
  await notify(
    tx,
    describeChanges(before, after).map((text) => ({
      user_id: userId,
      kind: 'account',
      text,
      link: { type: 'settings' },
    })),
  );
  tx.recheckAccess(userId);
  tx.outdate({ user_id: userId }, 'me');
  tx.outdate('staff', 'members');
  return readMember(tx.db, userId);
}
