import { join } from 'node:path';
import pg from 'pg';
import sharp from 'sharp';
import { expect, test, vi } from 'vitest';
import { startCluster } from '../../test/cluster';
import { onPostgres } from '../../test/database';
import { eventually, run, scratchFolder, setUpComplex, startProcess } from '../../test/process';

vi.setConfig({ testTimeout: 240_000 });

async function query(url, text, values = []) {
  const client = new pg.Client(url);
  await client.connect();
  return (await client.query(text, values).finally(() => client.end())).rows;
}

async function uploadPhoto(server, { token }) {
  const png = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
    .png()
    .toBuffer();
  const body = new FormData();
  body.set('file', new Blob([png], { type: 'image/png' }), 'photo.png');
  const headers = { authorization: `Bearer ${token}` };
  return (await (await fetch(`${server.origin}/api/v1/uploads`, { method: 'POST', headers, body })).json())
    .url;
}

test.runIf(onPostgres)('two servers on one PostgreSQL act as one, also across its restart', async () => {
  const cluster = await startCluster();
  const env = { DATABASE_URL: cluster.url, DATA_DIR: scratchFolder() };
  const [one, two] = await Promise.all([startProcess(env), startProcess(env)]);
  const { owner, court, date, slotAt, addPlayer } = await setUpComplex(one);
  const [ana, ben] = [await addPlayer('ana'), await addPlayer('ben')];
  async function statusOn(server, hour) {
    const { slots, courts } = (await server.as(ben).get(`/availability?date=${date}`)).body;
    const index = slots.findIndex(({ starts_at }) => starts_at === slotAt(hour).starts_at);
    return courts.find(({ id }) => id === court.id).statuses[index];
  }

  // A booking on one reaches the other's socket and cached grid.
  const socket = await two.as(ben).connect();
  expect(await statusOn(two, 10)).toBe('free');
  const hold = (await one.as(ana).post('/bookings', slotAt(10))).body;
  await socket.next({ type: 'slot.changed', status: 'held' });
  expect(await statusOn(two, 10)).toBe('held');

  // Both sweep, and a deadline fires once.
  const { starts_at, ends_at } = hold;
  await two.as(ben).post('/watches', { sport: 'padel', starts_at, ends_at });
  await query(cluster.url, "update bookings set hold_expires_at = '2020-01-01Z' where id = $1", [hold.id]);
  await socket.next({ type: 'slot.changed', status: 'free' });

  const photo = await uploadPhoto(one, ana);
  const headers = { authorization: `Bearer ${ben.token}` };
  expect((await fetch(two.origin + photo, { headers })).status).toBe(200);

  // A role and a sign-out apply on both.
  for (const [role, status] of [
    ['staff', 200],
    ['player', 403],
  ]) {
    await one.as(owner).call('PATCH', `/admin/users/${ana.user.id}`, { role });
    await eventually(async () => expect((await two.as(ana).get('/admin/users')).status).toBe(status));
  }
  const anasSocket = await two.as(ana).connect();
  await one.as(ana).post('/auth/logout');
  await anasSocket.closed;
  expect((await two.as(ana).get('/me')).status).toBe(401);

  const file = join(scratchFolder(), 'saved.tar.gz');
  expect((await run(['backup', file], env)).code).toBe(0);
  expect((await run(['restore', file, '--replace'], env)).stderr).toContain('A server is using');
  expect(socket.messages.filter(({ type }) => type === 'slot.changed')).toEqual([]);
  expect(await query(cluster.url, "select from notifications where kind = 'slot_freed'")).toHaveLength(1);

  // A change that neither server heard of shows after a restart.
  const booking = (await two.as(ben).post('/bookings', slotAt(12, 'desk'))).body;
  for (const server of [one, two])
    await eventually(async () => expect(await statusOn(server, 12)).toBe('booked'));
  await query(cluster.url, "update bookings set status = 'cancelled' where id = $1", [booking.id]);
  cluster.stop();
  for (const server of [one, two])
    await eventually(async () => expect((await server.as().get('/health')).status).toBe(503));
  cluster.start();
  for (const server of [one, two]) {
    await eventually(async () => expect((await server.as().get('/health')).status).toBe(200));
    expect(await statusOn(server, 12)).toBe('free');
  }
  await one.as(ben).post('/bookings', slotAt(12, 'desk'));
  await eventually(async () => expect(await statusOn(two, 12)).toBe('booked'));
});
