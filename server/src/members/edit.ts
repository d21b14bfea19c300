import type { Member, MemberChanges, NewMember } from '@sports-complex/contract';
import { dropCodes, findAccount, profileChanged, replacePhoto } from '../accounts';
import { conflict, refused } from '../core/errors';
import type { Write } from '../core/write';
import { searchKey } from '../db/search-key';
import { notify } from '../notifications';
import { readMember } from './directory';
import { accountNotice, checkNotLastStaff, suspendMembers } from './standing';

async function checkEmailFree(tx: Write, email: string): Promise<void> {
  const holder = await findAccount(tx.db, email);
  if (holder)
    throw conflict('email_taken', `${holder.name} already has that e-mail address.`, { field: 'email' });
}

/** Makes an account that its person can claim with a code. */
export async function addMember(tx: Write, fields: NewMember): Promise<Member> {
  if (fields.email) await checkEmailFree(tx, fields.email);
  const { id } = await tx.db
    .insertInto('users')
    .values({ ...fields, search_name: searchKey(fields.name), claimed: false, created_at: tx.instant })
    .returning('id')
    .executeTakeFirstOrThrow();
  tx.outdate('staff', 'members', 'friends');
  return readMember(tx.db, id);
}

async function changeEmail(tx: Write, member: Member, email: string | null): Promise<void> {
  if (email) await checkEmailFree(tx, email);
  else if (member.claimed)
    throw refused('email_required', `${member.name} signs in with an e-mail address, so needs one.`, 'email');
  await dropCodes(tx, member.email);
  await dropCodes(tx, email);
  await tx.db
    .updateTable('users')
    .set({ email, email_verified: false })
    .where('id', '=', member.id)
    .execute();
}

function describeChanges(before: Member, after: Member): string[] {
  return [
    before.name !== after.name && `The desk changed your name to "${after.name}".`,
    before.email !== after.email && `The desk changed your e-mail address. Sign in with ${after.email}.`,
    before.phone !== after.phone &&
      (after.phone
        ? `The desk set your phone number to ${after.phone}.`
        : 'The desk removed your phone number.'),
    before.role !== after.role &&
      (after.role === 'staff' ? 'You are now staff, and have the Admin tab.' : 'You are no longer staff.'),
    before.suspended && !after.suspended && 'Your suspension is over. You can book again.',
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
  const { name, phone, role } = after;
  if (role === 'player') await checkNotLastStaff(tx, userId);
  if (after.email !== before.email) await changeEmail(tx, before, after.email);

  const suspended = before.suspended && after.suspended;
  await tx.db
    .updateTable('users')
    .set({ name, search_name: searchKey(name), phone, role, suspended })
    .where('id', '=', userId)
    .execute();
  await replacePhoto(tx, before, after.photo_url);
  if (after.suspended) await suspendMembers(tx, staffId, [userId]);

  const news = before.claimed ? describeChanges(before, after) : [];
  await notify(
    tx,
    news.map((text) => accountNotice(userId, text)),
  );
  if (role !== before.role || suspended !== before.suspended) tx.recheckAccess(userId);
  if (name !== before.name || suspended !== before.suspended) profileChanged(tx, userId);
  tx.outdate({ user_id: userId }, 'me');
  tx.outdate('staff', 'members', 'friends', 'desk');
  return readMember(tx.db, userId);
}
