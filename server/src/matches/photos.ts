import { forbidden } from '../core/errors';
import type { Actor } from '../core/services';
import type { Write } from '../core/write';
import { removePhoto } from '../photos';
import { type StoredMatch, readMatch } from './queries';

export async function removeMatchPhoto(tx: Write, actor: Actor, id: string): Promise<StoredMatch> {
  const match = await readMatch(tx.db, id);
  if (actor.id !== match.recorded_by && actor.role !== 'staff')
    throw forbidden('Only the player who added a photo, or staff, can remove it.');
  if (!match.photo_url) return match;
  await tx.db.updateTable('matches').set({ photo_url: null }).where('id', '=', id).execute();
  await removePhoto(tx, match.photo_url);
  tx.outdate('everyone', 'matches');
  return { ...match, photo_url: null };
}
