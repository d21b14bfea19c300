import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { API_PREFIX } from '@sports-complex/contract';
import { inject, onTestFinished, vi } from 'vitest';
import { connect } from './socket';

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'sports-complex-process-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true, maxRetries: 10 }));
  return folder;
}

/** A DATA_DIR with an empty database in it, which spares a start the seconds of making one. */
export function readyDataDir() {
  const folder = scratchFolder();
  cpSync(inject('emptyDatabase'), join(folder, 'database'), { recursive: true });
  return folder;
}

export function eventually(check) {
  return vi.waitFor(check, { timeout: 90_000, interval: 20 });
}

/** The bundled command as a process of its own, which ends with the test. */
export function launch(args, env = {}, nodeFlags = []) {
  // These processes end before the optimising compiler would pay for itself.
  const child = spawn(process.execPath, ['--liftoff-only', ...nodeFlags, inject('command'), ...args], {
    env: { PORT: '0', HOST: '127.0.0.1', RATE_LIMITS: 'off', ENCODER: 'off', SETUP_CODE: '123456', ...env },
  });
  const printed = { stdout: '', stderr: '' };
  child.stdout.on('data', (chunk) => (printed.stdout += chunk));
  child.stderr.on('data', (chunk) => (printed.stderr += chunk));
  const ended = once(child, 'close').then(([code]) => ({ code, ...printed }));
  const stop = (signal = 'SIGTERM') => (child.kill(signal), ended);
  onTestFinished(() => stop('SIGKILL'));
  return { printed, ended, stop };
}

export function run(args, env = {}) {
  return launch(args, env).ended;
}

export async function startProcess(env, nodeFlags = []) {
  const server = launch(['start'], env, nodeFlags);
  const origin = await eventually(() => server.printed.stderr || /http:\S+/.exec(server.printed.stdout)[0]);
  if (!origin.startsWith('http')) throw new Error(origin);

  /** Calls with a token; each call answers `{status, body}`. */
  function as({ token } = {}) {
    async function call(method, path, body = undefined) {
      const reply = await fetch(origin + API_PREFIX + path, {
        method,
        headers: { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) },
        body: JSON.stringify(body),
      });
      return { status: reply.status, body: await reply.json() };
    }
    return {
      call,
      get: (path) => call('GET', path),
      post: (path, body = {}) => call('POST', path, body),
      connect: () => connect(origin, token),
    };
  }
  return { ...server, origin, as };
}

export const OWNER = { name: 'Owner', email: 'owner@example.com', password: 'a long password' };

/** Sets a new complex up with one court at $10 an hour, open from 06:00 to 22:00 UTC. */
export async function setUpComplex(server) {
  const complex = { name: 'Arena', time_zone: 'UTC', currency: 'USD' };
  const owner = (await server.as().post('/setup', { setup_code: '123456', ...OWNER, complex })).body;
  const items = [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({
    weekday,
    opens: '06:00',
    closes: '22:00',
    slot_minutes: 60,
  }));
  await server.as(owner).call('PUT', '/admin/hours', { items });
  const court = (
    await server
      .as(owner)
      .post('/admin/courts', { name: 'Centre', sport: 'padel', price_per_hour_cents: 1000 })
  ).body;
  const date = new Date(Date.now() + 3 * 86_400_000).toISOString().slice(0, 10);
  const instant = (hour) => new Date(Date.parse(date) + hour * 3_600_000).toISOString();
  const slotAt = (hour, pay_method = 'app') => ({
    resource_type: 'court',
    resource_id: court.id,
    starts_at: instant(hour),
    ends_at: instant(hour + 1),
    pay_method,
  });
  async function addPlayer(name) {
    const account = { name, email: `${name}@example.com`, password: 'a long password' };
    const player = (await server.as().post('/auth/signup', account)).body;
    await server.as(owner).post(`/admin/users/${player.user.id}/credit`, { amount_cents: 100_000 });
    return player;
  }
  return { owner, court, date, slotAt, addPlayer };
}

/** Node flags that run some code before the command. */
export function preload(code) {
  return ['--import', `data:text/javascript,${encodeURIComponent(code)}`];
}
