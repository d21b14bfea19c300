import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';

/** Makes one empty database that each test file opens a copy of, which is quicker than making its own. */
export default async function setUp({ provide }) {
  const folder = mkdtempSync(join(tmpdir(), 'sports-complex-tests-'));
  const pglite = await PGlite.create();
  const snapshot = join(folder, 'empty.tar');
  writeFileSync(snapshot, Buffer.from(await (await pglite.dumpDataDir('none')).arrayBuffer()));
  await pglite.close();
  provide('emptySnapshot', snapshot);
  return () => rmSync(folder, { recursive: true });
}
