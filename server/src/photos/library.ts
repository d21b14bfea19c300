import { DAY, toInstant } from '@sports-complex/contract';
import { type ExpressionOrFactory, type SqlBool, sql } from 'kysely';
import type { Deadline } from '../core/deadlines';
import { notSignedIn, refused } from '../core/errors';
import type { Services } from '../core/services';
import { type Write, write } from '../core/write';
import type { Tables } from '../db/schema';
import { encodePhoto } from './encode';
import { deleteFile, saveFile } from './files';

export const MAX_PHOTOS_PER_MEMBER = 500;
const UNUSED_PHOTO_LIFE = DAY;

type PhotoFilter = ExpressionOrFactory<Tables, 'photos', SqlBool>;

async function recordPhoto(tx: Write, userId: string, url: string): Promise<void> {
  const { count } = await tx.db
    .selectFrom('users')
    .leftJoin('photos', 'photos.user_id', 'users.id')
    .select((eb) => eb.fn.count<number>('url').as('count'))
    .where('id', '=', userId)
    .where('deleted', '=', false)
    .groupBy('id')
    .executeTakeFirstOrThrow(notSignedIn);
  if (count >= MAX_PHOTOS_PER_MEMBER) {
    throw refused('photo_limit', `You can keep ${MAX_PHOTOS_PER_MEMBER} photos. Remove one to add another.`);
  }
  await tx.db.insertInto('photos').values({ url, user_id: userId, created_at: tx.instant }).execute();
}

/** Re-encodes and stores an upload, and returns its address. Not for use inside a write. */
export async function storePhoto(services: Services, userId: string, bytes: Buffer): Promise<string> {
  const url = await saveFile(services.settings, await encodePhoto(bytes));
  try {
    return await write(services, (tx) => recordPhoto(tx, userId, url).then(() => url));
  } catch (error) {
    deleteFile(services, url);
    throw error;
  }
}

/** Call once for each place that starts to show the photo; an upload that nothing shows is deleted. */
export async function requireOwnPhoto(tx: Write, userId: string, url: string): Promise<void> {
  await tx.db
    .updateTable('photos')
    .set((eb) => ({ uses: eb('uses', '+', 1) }))
    .where('url', '=', url)
    .where('user_id', '=', userId)
    .returning('url')
    .executeTakeFirstOrThrow(() =>
      refused('unknown_photo', 'That photo is not one of your uploads. Add it again.', 'photo_url'),
    );
}

async function deletePhotos(tx: Write, filter: PhotoFilter): Promise<void> {
  const deleted = await tx.db.deleteFrom('photos').where(filter).returning('url').execute();
  for (const { url } of deleted) tx.afterCommit.push(() => deleteFile(tx.services, url));
}

/** Call when a place stops showing photos. Each is deleted unless another place still shows it. */
export async function removePhoto(tx: Write, ...urls: string[]): Promise<void> {
  const isNamed = sql<boolean>`url = any(${urls}::text[])`;
  await tx.db
    .updateTable('photos')
    .set((eb) => ({ uses: eb('uses', '-', 1) }))
    .where(isNamed)
    .execute();
  await deletePhotos(tx, (eb) => eb('uses', '<=', 0).and(isNamed));
}

export function forgetPhotosOf(tx: Write, userId: string): Promise<void> {
  return deletePhotos(tx, (eb) => eb('user_id', '=', userId));
}

function isAbandonedAt(now: string): PhotoFilter {
  return (eb) =>
    eb('uses', '=', eb.lit(0)).and('created_at', '<=', toInstant(Date.parse(now) - UNUSED_PHOTO_LIFE));
}

export const unusedPhotosExpire: Deadline = {
  due: (db, now) => db.selectFrom('photos').select('url').where(isAbandonedAt(now)),
  apply: (tx) => deletePhotos(tx, isAbandonedAt(tx.instant)),
};
