import type { Player, ProfileChanges, User } from '@sports-complex/contract';
import type { Actor } from '../core/services';
import { checkMayTakePart } from '../core/sessions';
import type { Write } from '../core/write';
import { searchKey } from '../db/search-key';
import { removePhoto, requireOwnPhoto } from '../photos';
import { readUser } from './account';

/** Tells every screen that shows a member's name or photo to read it again. */
export function profileChanged(tx: Write, userId: string): void {
  tx.outdate({ user_id: userId }, 'me');
  tx.outdate('staff', 'members', 'desk');
  tx.outdate('everyone', 'ranking', 'friends', 'matches', 'challenges', 'events', 'bookings');
}

export async function replacePhoto(tx: Write, { id, photo_url }: Player, url: string | null): Promise<void> {
  if (url === photo_url) return;
  if (url) await requireOwnPhoto(tx, id, url);
  await tx.db.updateTable('users').set({ photo_url: url }).where('id', '=', id).execute();
  if (photo_url) await removePhoto(tx, photo_url);
  profileChanged(tx, id);
}

export async function updateProfile(tx: Write, actor: Actor, changes: ProfileChanges): Promise<User> {
  const userId = actor.id;
  const user = await readUser(tx.db, userId);
  const { name = user.name, photo_url = user.photo_url, ...settings } = changes;
  if (name !== user.name || (photo_url && photo_url !== user.photo_url)) checkMayTakePart(actor);
  await replacePhoto(tx, user, photo_url);
  await tx.db
    .updateTable('users')
    .set({ ...settings, name, search_name: searchKey(name) })
    .where('id', '=', userId)
    .execute();
  if (name !== user.name) profileChanged(tx, userId);
  if (changes.phone !== undefined) tx.outdate('staff', 'members', 'desk');
  tx.outdate({ user_id: userId }, 'me');
  return readUser(tx.db, userId);
}
