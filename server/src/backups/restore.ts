import { mkdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import { StartupError } from '../core/startup-error';
import { allowPauses } from '../db/connection';
import { excludeServers } from '../db/postgres';
import type { Db } from '../db/schema';
import { syncToDisk } from '../db/sync-to-disk';
import { hasAccounts, lastMigration, listTables } from './catalogue';
import { backupPath } from './folder';
import { type BackupSource, PHOTOS_FOLDER } from './format';
import { loadTables } from './load-tables';
import { copyPhotos, listPhotos } from './photo-files';
import { unpack } from './unpack';
import { writeBackup } from './write-backup';

type Restored = { takenAt: string; replacedDataIn: string | null };

async function requireNoServer(db: Db): Promise<void> {
  if (!(await excludeServers(db))) throw new StartupError('A server is using this database. Stop it first.');
}

/** Returns the backup of the data about to be replaced, or null if there is none to lose. */
async function protectExistingData(target: BackupSource, replace: boolean): Promise<string | null> {
  const { db, settings, clock } = target;
  if (!(await lastMigration(db)) && (await listTables(db)).length > 0) {
    throw new StartupError("This database holds another program's tables. Restore into an empty one.");
  }
  if (!(await hasAccounts(db))) return null;
  if (!replace) {
    throw new StartupError('There is data here already. Add --replace to back it up and then replace it.');
  }
  const file = backupPath(settings, 'replaced', clock.now());
  await writeBackup(target, file);
  return file;
}

/** Kysely's migrator can't run inside one of Kysely's own transactions. */
function atomically(db: Db, change: (connection: Db) => Promise<void>): Promise<void> {
  return db.connection().execute(async (connection) => {
    await sql`begin`.execute(connection);
    try {
      await allowPauses(connection);
      await change(connection);
      await sql`commit`.execute(connection);
    } catch (error) {
      await sql`rollback`.execute(connection);
      throw error;
    }
  });
}

async function removePhotosNotIn(unpacked: string, dataDir: string): Promise<void> {
  const kept = new Set(await listPhotos(unpacked));
  for (const name of await listPhotos(dataDir))
    if (!kept.has(name)) await rm(join(dataDir, PHOTOS_FOLDER, name));
}

/** The database changes in one transaction, so a restore that fails or is killed leaves it as it was. */
export async function restoreBackup(
  target: BackupSource,
  file: string,
  { replace }: { replace: boolean },
): Promise<Restored> {
  const { DATA_DIR } = target.settings;
  const unpacked = join(DATA_DIR, 'restoring');
  const cleanUp = (): Promise<void> => rm(unpacked, { recursive: true, force: true });
  await requireNoServer(target.db);
  await cleanUp();
  await mkdir(unpacked, { recursive: true, mode: 0o700 });
  try {
    const manifest = await unpack(file, unpacked);
    const replacedDataIn = await protectExistingData(target, replace);
    await atomically(target.db, async (db) => {
      await requireNoServer(db);
      await loadTables(db, manifest, unpacked);
      for (const path of await copyPhotos(unpacked, DATA_DIR)) await syncToDisk(path);
    });
    if (replacedDataIn) await removePhotosNotIn(unpacked, DATA_DIR);
    return { takenAt: manifest.taken_at, replacedDataIn };
  } finally {
    await cleanUp();
  }
}
