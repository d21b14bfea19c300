import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { request } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import {
  OWNER,
  eventually,
  launch,
  preload,
  readyDataDir,
  scratchFolder,
  setUpComplex,
  startProcess,
} from '../../test/process';

const KILLS = Number(process.env.KILL_ROUNDS ?? 3);
const PROGRESS = ['held', 'confirmed', 'cancelled'];

vi.setConfig({ testTimeout: 180_000 + KILLS * 20_000 });

/** Books, pays and cancels until the server dies, noting the last state that it acknowledged. */
async function churn(client, slot, acknowledged) {
  async function post(path, body) {
    const reply = await client.post(path, body);
    expect(reply.status, JSON.stringify(reply.body)).toBeLessThan(300);
    return reply.body;
  }
  for (;;) {
    const { id } = await post('/bookings', slot);
    acknowledged.set(id, 'held');
    await post('/payments', { booking_id: id });
    acknowledged.set(id, 'confirmed');
    await post(`/bookings/${id}/cancel`);
    acknowledged.set(id, 'cancelled');
  }
}

/** Checks what a kill left, then settles the booking that it interrupted. */
async function expectIntact(client, acknowledged) {
  for (const [id, status] of acknowledged) {
    const { body } = await client.get(`/bookings/${id}`);
    expect(PROGRESS.indexOf(body.status)).toBeGreaterThanOrEqual(PROGRESS.indexOf(status));
  }
  const { items } = (await client.get('/bookings?when=upcoming')).body;
  const paid = items.filter(({ status }) => status === 'confirmed');
  expect((await client.get('/me')).body.credit_cents).toBe(100_000 - paid.length * 1000);
  for (const { id } of items) {
    await client.post('/payments', { booking_id: id });
    await client.post(`/bookings/${id}/cancel`);
  }
}

test(`a kill during first start, then ${KILLS} under load, lose nothing acknowledged`, async () => {
  const env = { DATA_DIR: scratchFolder() };
  const drafts = () => readdirSync(env.DATA_DIR).filter((name) => name.startsWith('draft'));
  const first = launch(['start'], env);
  await eventually(() => expect(drafts()).toHaveLength(1));
  await first.stop('SIGKILL');

  let server = await startProcess(env);
  expect(drafts()).toEqual([]);
  const { slotAt, addPlayer } = await setUpComplex(server);
  const players = await Promise.all(['ana', 'ben', 'cai', 'dee'].map(addPlayer));
  for (let round = 0; round < KILLS; round++) {
    const acknowledged = players.map(() => new Map());
    const load = Promise.allSettled(
      players.map((player, index) => churn(server.as(player), slotAt(8 + index), acknowledged[index])),
    );
    await eventually(() => expect(acknowledged.every(({ size }) => size > 1)).toBe(true));
    await sleep((round * 137) % 500);
    await server.stop('SIGKILL');
    for (const { reason } of await load) expect(reason).toBeInstanceOf(TypeError);
    server = await startProcess(env);
    for (const [index, player] of players.entries())
      await expectIntact(server.as(player), acknowledged[index]);
  }
});

const REPORT_LOG_SYNCS = `
  import fs from 'node:fs';
  import { syncBuiltinESMExports } from 'node:module';
  const { openSync, fsyncSync } = fs, paths = new Map();
  fs.openSync = (path, ...rest) => { const fd = openSync(path, ...rest); paths.set(fd, path); return fd; };
  fs.fsyncSync = (fd) => { fsyncSync(fd); if (/pg_wal/.test(paths.get(fd))) console.log('synced'); };
  syncBuiltinESMExports();`;
const AN_HOUR_LATER = 'const { now } = Date; Date.now = () => now() + 3_600_000;';

test('commits are synced, SIGTERM drains, and a deadline missed while down applies on start', async () => {
  const env = { DATA_DIR: readyDataDir() };
  const server = await startProcess(env, preload(REPORT_LOG_SYNCS));
  const { owner, slotAt, addPlayer } = await setUpComplex(server);
  const player = await addPlayer('ana');

  const syncs = () => server.printed.stdout.split('synced').length;
  await sleep(200);
  const before = syncs();
  for (let commit = 0; commit < 20; commit++)
    await server.as(owner).post(`/admin/users/${player.user.id}/credit`, { amount_cents: 1 });
  await eventually(() => expect(syncs() - before).toBeGreaterThanOrEqual(20));

  const hold = (await server.as(player).post('/bookings', slotAt(10))).body;
  const socket = await server.as(player).connect();
  const headers = { 'content-type': 'application/json', expect: '100-continue' };
  const inFlight = request(`${server.origin}/api/v1/auth/login`, { method: 'POST', headers });
  await once(inFlight, 'continue');
  const stopped = server.stop('SIGTERM');
  await socket.closed;
  const [reply] = await once(inFlight.end(JSON.stringify(OWNER)), 'response');
  expect(reply.resume().statusCode).toBe(200);
  expect((await stopped).code).toBe(0);

  const later = await startProcess(env, preload(AN_HOUR_LATER));
  expect((await later.as(player).get(`/bookings/${hold.id}`)).body.status).toBe('cancelled');
});
