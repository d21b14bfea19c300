import sharp from 'sharp';
import { expect, test } from 'vitest';
import { refusal, register, useClub } from '../../test/events';
import { useServer } from '../../test/server';
import { storePhoto } from '../photos';

const server = useServer();
const club = useClub(server);

async function upload(player) {
  const image = sharp({ create: { width: 8, height: 8, channels: 3, background: 'gold' } });
  return storePhoto(server.services, player.id, await image.png().toBuffer());
}

const add = (player, event, url) => player.post(`/events/${event.id}/photos`, { url });
const album = async (event) => (await club.di.get(`/events/${event.id}/photos`)).body.items;
const storedPhotos = () => server.services.db.selectFrom('photos').select('url').execute();

test('only a confirmed registrant adds a photo, and only one of their own', async () => {
  const { ana, bo, cy } = club;
  const event = await club.addEvent({ capacity: 1 });
  for (const player of [ana, bo]) await register(player, event);
  for (const outsider of [bo, cy])
    expect((await add(outsider, event, await upload(outsider))).status).toBe(403);
  expect(await add(ana, event, await upload(bo))).toMatchObject(refusal('unknown_photo'));

  const url = await upload(ana);
  await add(ana, event, url);
  await add(ana, event, url);

  expect(await album(event)).toMatchObject([{ url, user_name: 'Ana' }]);
});

test('the owner and staff remove a photo, which deletes the upload', async () => {
  const { ana, bo, staff } = club;
  const event = await club.addEvent();
  await register(ana, event);
  for (const remover of [ana, staff]) {
    const { body: photo } = await add(ana, event, await upload(ana));
    expect((await bo.delete(`/event-photos/${photo.id}`)).status).toBe(404);
    expect((await remover.delete(`/event-photos/${photo.id}`)).status).toBe(200);
  }
  expect(await album(event)).toEqual([]);
  expect(await storedPhotos()).toEqual([]);
});

test('removing an event deletes its photos', async () => {
  const event = await club.addEvent();
  await add(club.staff, event, await upload(club.staff));
  await club.staff.delete(`/admin/events/${event.id}`);
  expect(await storedPhotos()).toEqual([]);
});
