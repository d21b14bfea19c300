import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { bundleServer } from '../../scripts/bundle-server';

/** Makes one empty database that each test file opens a copy of, which is quicker than making its own. */
export default async function setUp({ provide }) {
  const folder = mkdtempSync(join(tmpdir(), 'sports-complex-tests-'));
  const pglite = await PGlite.create(join(folder, 'database'));
  const snapshot = join(folder, 'empty.tar');
  writeFileSync(snapshot, Buffer.from(await (await pglite.dumpDataDir('none')).arrayBuffer()));
  await pglite.close();
  provide('emptySnapshot', snapshot);
  provide('emptyDatabase', join(folder, 'database'));

  // Inside the checkout, where the bundle finds its libraries.
  mkdirSync('dist', { recursive: true });
  const bundle = mkdtempSync(resolve('dist/test-'));
  await bundleServer(join(bundle, 'server'));
  mkdirSync(join(bundle, 'web'));
  provide('command', join(bundle, 'server/main.js'));
  return () => [folder, bundle].forEach((path) => rmSync(path, { recursive: true }));
}
