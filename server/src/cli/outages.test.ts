import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { appendFileSync, cpSync, rmSync } from 'node:fs';
import { connect, createServer } from 'node:net';
import { join } from 'node:path';
import { expect, inject, onTestFinished, test, vi } from 'vitest';
import { createPostgresDatabase, onPostgres } from '../../test/database';
import { eventually, preload, run, scratchFolder, setUpComplex, startProcess } from '../../test/process';

vi.setConfig({ testTimeout: 240_000 });

/** Top-ups of one cent, counted as they are acknowledged. */
async function openTill(server) {
  const { owner } = await setUpComplex(server);
  const statuses = [];
  async function topUp() {
    const { status } = await server
      .as(owner)
      .post(`/admin/users/${owner.user.id}/credit`, { amount_cents: 1 });
    statuses.push(status);
    return status;
  }
  return {
    topUp,
    async expectRecovery() {
      await eventually(async () => expect(await topUp()).toBe(200));
      await healthBecomes(server, 200);
      expect(new Set(statuses)).toEqual(new Set([200, 503]));
      const { credit_cents } = (await server.as(owner).get('/me')).body;
      expect(credit_cents).toBeGreaterThanOrEqual(statuses.filter((status) => status === 200).length);
    },
  };
}

const healthBecomes = (server, status) =>
  eventually(async () => expect((await server.as().get('/health')).status).toBe(status));

const CHECKPOINT_OFTEN =
  'const { setInterval } = globalThis; globalThis.setInterval = (run, every, ...rest) => setInterval(run, every === 300_000 ? 300 : every, ...rest);';

test.skipIf(onPostgres)(
  'on a full disk, health is 503 until there is room, and then writes resume',
  async ({ skip }) => {
    const DATA_DIR = scratchFolder();
    const mounted = spawnSync('mount', ['-t', 'tmpfs', '-o', 'size=120m', 'tmpfs', DATA_DIR]);
    skip(mounted.status !== 0, 'Mounting a small disk needs root on Linux');
    onTestFinished(() => void spawnSync('umount', [DATA_DIR]));
    cpSync(inject('emptyDatabase'), join(DATA_DIR, 'database'), { recursive: true });
    const server = await startProcess({ DATA_DIR, NODE_NO_WARNINGS: '1' }, preload(CHECKPOINT_OFTEN));
    const { topUp, expectRecovery } = await openTill(server);

    const filler = join(DATA_DIR, 'filler');
    await eventually(async () => {
      expect(() => appendFileSync(filler, Buffer.alloc(120e6))).toThrow('ENOSPC');
      expect(await Promise.all(Array.from({ length: 20 }, topUp))).toContain(503);
    });
    expect((await server.as().get('/health')).body.message).toBe("The server's disk is full.");
    expect((await run(['backup'], { DATA_DIR })).stderr).toMatch(/^A backup needs \d+ MB free in .*\n$/);
    for (let count = 0; count < 20; count++) await topUp();

    rmSync(filler);
    await expectRecovery();
    expect((await server.stop()).code).toBe(0);
  },
);

/** In front of the test's PostgreSQL. Once armed, a commit silences the open connections; new ones get through. */
async function startProxy(databaseUrl) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const [open, silenced] = [new Set(), new Set()];
  let isArmed = false;
  function relay(from, to) {
    open.add(from);
    from.on('error', () => {}).on('close', () => silenced.has(from) || to.destroy());
    from.on('data', (bytes) => {
      if (isArmed && bytes.includes('commit')) {
        isArmed = false;
        for (const socket of open) silenced.add(socket);
      }
      if (!silenced.has(from)) to.write(bytes);
    });
  }
  const proxy = createServer((near) => {
    const far = connect(target);
    relay(near, far);
    relay(far, near);
  }).listen(0, '127.0.0.1');
  await once(proxy, 'listening');
  onTestFinished(() => void (proxy.close(), open.forEach((socket) => socket.destroy())));
  url.host = `127.0.0.1:${proxy.address().port}`;
  return { url: url.href, failOverAtNextCommit: () => (isArmed = true), silenced };
}

test.runIf(onPostgres)(
  'when PostgreSQL goes silent with the write lock held, writes fail and then resume',
  async () => {
    const database = await createPostgresDatabase();
    onTestFinished(database.drop);
    const proxy = await startProxy(database.url);
    const server = await startProcess({ DATABASE_URL: proxy.url, DATA_DIR: scratchFolder() });
    const { topUp, expectRecovery } = await openTill(server);

    proxy.failOverAtNextCommit();
    const caught = Promise.all([topUp(), topUp()]);
    await eventually(() => expect(proxy.silenced.size).toBeGreaterThan(0));
    await healthBecomes(server, 503);
    expect(await caught).toContain(503);
    await expectRecovery();
  },
);
