import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { PGlite } from '@electric-sql/pglite';
import { readSettings } from '../server/src/core/settings';
import { buildStandIn } from '../server/src/stand-in';

const DIST = fileURLToPath(new URL('../dist', import.meta.url));

export type Server = { url: string; stop(): Promise<void> };

let emptyDatabase: Promise<Blob> | undefined;

async function dumpEmptyDatabase() {
  const pglite = await PGlite.create();
  return pglite.dumpDataDir('none').finally(() => pglite.close());
}

/** A new demo in this process, which has compiled the database and trained the assistant once for all its tests. */
export async function startStandIn({ empty, port = 0 }: { empty: boolean; port?: number }): Promise<Server> {
  const { app } = await buildStandIn({
    settings: readSettings({ RATE_LIMITS: 'off', ENCODER: 'off' }),
    webRoot: join(DIST, 'web'),
    empty,
    cannedAssistant: false,
    snapshot: await (emptyDatabase ??= dumpEmptyDatabase()),
  });
  return { url: await app.listen({ host: '127.0.0.1', port }), stop: () => app.close() };
}

/** The built command, with its data on disk. It can be killed and started again at the same address. */
export async function startCommand() {
  const env = {
    HOST: '127.0.0.1',
    PORT: '0',
    DATA_DIR: mkdtempSync(join(tmpdir(), 'sports-complex-browser-')),
    ENCODER: 'off',
    SETUP_CODE: '000000',
  };
  let kill = async () => {};

  async function start() {
    const child = spawn(process.execPath, [join(DIST, 'server/main.js'), 'start'], {
      env,
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    const exited = once(child, 'exit');
    kill = async () => void (await Promise.all([exited, child.kill('SIGKILL')]));
    for await (const line of createInterface(child.stdout)) {
      const [url, port] = /http:\/\/127\.0\.0\.1:(\d+)/.exec(line) ?? [];
      if (!url) continue;
      env.PORT = port;
      return url;
    }
    throw new Error('The server ended before it listened.');
  }

  return {
    url: await start(),
    start,
    kill: () => kill(),
    stop: () => kill().then(() => rmSync(env.DATA_DIR, { recursive: true })),
  };
}
