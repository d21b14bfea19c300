import type { EventPhoto, Page, PageQuery } from '@sports-complex/contract';
import { forbidden, missing, refused } from '../core/errors';
import type { Actor } from '../core/services';
import type { Write } from '../core/write';
import { pageByPosition } from '../db/paging';
import type { Db } from '../db/schema';
import { removePhoto, requireOwnPhoto } from '../photos';
import { findEntryOf, requireEvent } from './records';

const MAX_PHOTOS_EACH = 20;

function selectPhotos(db: Db) {
  return db
    .selectFrom('event_photos')
    .innerJoin('users', 'users.id', 'event_photos.user_id')
    .selectAll('event_photos')
    .select('users.name as user_name');
}

export async function listAlbum(db: Db, eventId: string, page: PageQuery): Promise<Page<EventPhoto>> {
  await requireEvent(db, eventId);
  const photos = selectPhotos(db).where('event_id', '=', eventId).where('users.hidden', '=', false);
  return pageByPosition(photos, page, 'newest');
}

export async function addToAlbum(tx: Write, actor: Actor, eventId: string, url: string): Promise<EventPhoto> {
  await requireEvent(tx.db, eventId);
  const entry = await findEntryOf(tx.db, eventId, actor.id);
  if (entry?.status !== 'confirmed' && actor.role !== 'staff')
    throw forbidden('Only those registered for an event can add photos to it.');
  const own = await selectPhotos(tx.db)
    .where('event_id', '=', eventId)
    .where('user_id', '=', actor.id)
    .execute();
  const repeated = own.find((photo) => photo.url === url);
  if (repeated) return repeated;
  if (own.length >= MAX_PHOTOS_EACH)
    throw refused('photo_limit', `You can add up to ${MAX_PHOTOS_EACH} photos to an event.`);
  await requireOwnPhoto(tx, actor.id, url);
  const { id } = await tx.db
    .insertInto('event_photos')
    .values({ event_id: eventId, user_id: actor.id, url })
    .returning('id')
    .executeTakeFirstOrThrow();
  tx.outdate('everyone', 'events');
  return selectPhotos(tx.db).where('event_photos.id', '=', id).executeTakeFirstOrThrow();
}

export async function removeFromAlbum(tx: Write, actor: Actor, photoId: string): Promise<void> {
  const { url } = await tx.db
    .deleteFrom('event_photos')
    .where('id', '=', photoId)
    .$if(actor.role !== 'staff', (query) => query.where('user_id', '=', actor.id))
    .returning('url')
    .executeTakeFirstOrThrow(() => missing('photo'));
  await removePhoto(tx, url);
  tx.outdate('everyone', 'events');
}

export async function removeAlbum(tx: Write, eventId: string): Promise<void> {
  const photos = await tx.db
    .deleteFrom('event_photos')
    .where('event_id', '=', eventId)
    .returning('url')
    .execute();
  await removePhoto(tx, ...photos.map(({ url }) => url));
}
