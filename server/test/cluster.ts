import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, readdirSync } from 'node:fs';
import { createServer } from 'node:net';
import { onTestFinished } from 'vitest';
import { scratchFolder } from './process';

const DEBIAN_HOME = '/usr/lib/postgresql';

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** A PostgreSQL of the test's own, which it can stop without disturbing other tests. */
export async function startCluster() {
  const folder = scratchFolder();
  const bin = existsSync(DEBIAN_HOME) ? `${DEBIAN_HOME}/${readdirSync(DEBIAN_HOME).at(-1)}/bin/` : '';
  // PostgreSQL refuses to run as root.
  const idOf = (flag) => Number(execFileSync('id', [flag, 'postgres']));
  const user = process.getuid() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : null;
  if (user) chownSync(folder, user.uid, user.gid);
  const tool = (name, ...args) =>
    void execFileSync(bin + name, ['-D', folder, ...args], { ...user, cwd: folder, stdio: 'ignore' });
  const port = await freePort();
  const start = () => tool('pg_ctl', 'start', '-o', `-p ${port} -h 127.0.0.1 -k ${folder}`);
  const stop = () => tool('pg_ctl', 'stop', '-m', 'fast');
  tool('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-sync');
  start();
  onTestFinished(() => (existsSync(`${folder}/postmaster.pid`) ? stop() : undefined));
  return { url: `postgres://postgres@127.0.0.1:${port}/postgres`, start, stop };
}
