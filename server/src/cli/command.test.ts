import { once } from 'node:events';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { version } from '../../../package.json';
import {
  OWNER,
  launch,
  preload,
  readyDataDir,
  run,
  scratchFolder,
  setUpComplex,
  startProcess,
} from '../../test/process';
import { readSettings } from '../core/settings';
import { openEmbedded } from '../db/embedded';
import { describeAddress } from './announce';

vi.setConfig({ testTimeout: 240_000 });

function expectOneLine({ code, stderr }, words) {
  expect(stderr.trimEnd().split('\n')).toEqual([expect.stringContaining(words)]);
  expect(code).toBe(1);
}

async function takePort() {
  const holder = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  onTestFinished(() => void holder.close());
  await once(holder, 'listening');
  return String(holder.address().port);
}

test('has help and a version', async () => {
  expect((await run(['--version'])).stdout.trim()).toBe(version);
  expect((await run(['--help'])).stdout).toMatch(/start[^]*demo[^]*backup[^]*restore[^]*restore-access/);
});

test('offers a QR code only for an address that the owner has set', () => {
  const linesFor = (address, publicUrl) =>
    describeAddress({ address, port: 3000, family: 'IPv4' }, publicUrl);
  expect(linesFor(readSettings({}).HOST)).toEqual([
    'Ready at http://127.0.0.1:3000',
    expect.stringContaining('HTTPS proxy'),
    expect.stringContaining('HOST=0.0.0.0'),
  ]);
  const [ready, trial, code] = linesFor('192.0.2.7');
  expect(ready).toBe('Ready at http://192.0.2.7:3000');
  expect(trial).toContain('unencrypted');
  expect(code.split('\n').length).toBeGreaterThan(10);
  expect(linesFor('127.0.0.1', 'https://courts.example.com')[1]).toContain('https://courts.example.com');
});

const AS_ON_ALPINE = `
  import fs from 'node:fs';
  import { syncBuiltinESMExports } from 'node:module';
  const { existsSync } = fs;
  fs.existsSync = (path) => path === '/etc/alpine-release' || existsSync(path);
  syncBuiltinESMExports();`;

test.runIf(process.platform === 'linux')(
  'starts, and locks its folder, where it seems to be on Alpine',
  async () => {
    const env = { DATA_DIR: readyDataDir(), PATH: process.env.PATH };
    const server = await startProcess(env, preload(AS_ON_ALPINE));
    expect((await server.as().get('/status')).status).toBe(200);
    expectOneLine(await launch(['start'], env, preload(AS_ON_ALPINE)).ended, 'Another process');
  },
);

test.each([
  ['PORT', 'eighty'],
  ['DATABASE_URL', 'mysql://here'],
  ['SMTP_URL', 'mail'],
  ['TRUST_PROXY', 'yes'],
])('a bad %s gets one line', async (name, value) => {
  expectOneLine(await run(['start'], { [name]: value }), `${name} must`);
});

test('an unreachable database, an unusable folder and missing data each get one line', async () => {
  const DATABASE_URL = `postgres://owner:secret@127.0.0.1:${await takePort()}/complex`;
  const unreachable = await run(['start'], { DATABASE_URL });
  expectOneLine(unreachable, "Can't reach the database");
  expect(unreachable.stderr).not.toContain('secret');
  const file = join(scratchFolder(), 'file');
  writeFileSync(file, '');
  expectOneLine(await run(['start'], { DATA_DIR: join(file, 'data') }), 'not a folder');
  expectOneLine(await run(['backup'], { DATA_DIR: scratchFolder() }), 'There is no data');
});

test('beside a running server, a second is refused while backup and restore-access work', async () => {
  const env = { DATA_DIR: readyDataDir() };
  const server = await startProcess(env);
  expect(server.printed.stdout).toContain('Set-up code: 123456');
  const { owner } = await setUpComplex(server);
  expect((await server.as().post('/stand-in/clock', { now: '2030-01-01T00:00:00Z' })).status).toBe(404);
  expectOneLine(await run(['start'], env), 'Another process is using the data');

  const file = join(scratchFolder(), 'saved.tar.gz');
  const { port } = JSON.parse(readFileSync(join(env.DATA_DIR, 'control.json'), 'utf8'));
  const body = JSON.stringify({ name: 'backup', argument: file });
  expect((await fetch(`http://127.0.0.1:${port}`, { method: 'POST', body })).status).toBe(401);
  expect(existsSync(file)).toBe(false);
  expect(await run(['backup', file], env)).toMatchObject({ code: 0, stderr: '' });
  expectOneLine(await run(['restore', file, '--replace'], env), 'Another process');

  expectOneLine(await run(['restore-access', 'nobody@example.com'], env), 'No account');
  const [code] = /\d{6}/.exec((await run(['restore-access', OWNER.email], env)).stdout);
  const signedIn = await server.as().post('/auth/code/verify', { email: OWNER.email, code });
  expect(signedIn.body.user.role).toBe('staff');
  await server.stop();

  expectOneLine(await run(['start'], { ...env, PORT: await takePort() }), 'is taken');
  expectOneLine(await run(['restore', file], env), '--replace');
  expect(await run(['restore', file, '--replace'], env)).toMatchObject({ code: 0, stderr: '' });
  const restored = await startProcess(env);
  expect(restored.printed.stdout).not.toContain('Set-up code');
  expect((await restored.as(owner).get('/me')).body.email).toBe(OWNER.email);
  await restored.stop();

  const { db, close } = await openEmbedded(env.DATA_DIR);
  await sql`insert into kysely_migration values ('999-later', '2099-01-01')`.execute(db).finally(close);
  expectOneLine(await run(['start'], env), 'newer version');
});
