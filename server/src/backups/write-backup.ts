import { createWriteStream, existsSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { toInstant } from '@sports-complex/contract';
import { sql } from 'kysely';
import { create } from 'tar';
import { StartupError } from '../core/startup-error';
import { requireRoomForCopy } from '../db/disk-room';
import type { Db } from '../db/schema';
import { syncToDisk } from '../db/sync-to-disk';
import { lastMigration, listSequences, listTables } from './catalogue';
import { DRAFT_MARK } from './folder';
import {
  type BackupSource,
  FORMAT,
  MANIFEST_FILE,
  type Manifest,
  PHOTOS_FOLDER,
  TABLES_FOLDER,
  tableFile,
} from './format';
import { copyPhotos } from './photo-files';
import { exportRows } from './table-rows';

type Snapshot = Pick<Manifest, 'migration' | 'tables' | 'sequences'>;

async function exportTables(snapshot: Db, draft: string): Promise<Snapshot> {
  await sql`set local datestyle = 'ISO'; set local timezone = 'UTC'`.execute(snapshot);
  const migration = await lastMigration(snapshot);
  if (!migration) throw new StartupError('This database is empty, so there is nothing to back up.');
  const tables: Snapshot['tables'] = [];
  for (const table of await listTables(snapshot)) {
    const rows = await exportRows(snapshot, table, tableFile(draft, table.name));
    tables.push({ name: table.name, columns: table.columns.map(({ name }) => name), rows });
  }
  return { migration, tables, sequences: await listSequences(snapshot) };
}

/** The file appears whole or not at all, and only its owner can read it. */
export async function writeBackup({ snapshot, settings, clock }: BackupSource, file: string): Promise<void> {
  if (existsSync(file)) throw new StartupError(`${file} already exists. Name a new file.`);
  await mkdir(dirname(file), { recursive: true, mode: 0o700 });
  const draft = await mkdtemp(file + DRAFT_MARK);
  try {
    await mkdir(join(draft, TABLES_FOLDER));
    const photoFolder = join(settings.DATA_DIR, PHOTOS_FOLDER);
    if (existsSync(photoFolder)) await requireRoomForCopy(photoFolder, draft);
    const taken_at = toInstant(clock.now());
    const manifest = await snapshot(async (db): Promise<Manifest> => ({
      format: FORMAT,
      taken_at,
      // First, while the folder still matches the snapshot.
      photos: (await copyPhotos(settings.DATA_DIR, draft)).length,
      ...(await exportTables(db, draft)),
    }));
    await writeFile(join(draft, MANIFEST_FILE), JSON.stringify(manifest));
    const archive = join(draft, 'archive');
    await pipeline(
      create({ cwd: draft, portable: true, strict: true }, [MANIFEST_FILE, TABLES_FOLDER, PHOTOS_FOLDER]),
      // tar's own gzip would run on this thread.
      createGzip(),
      createWriteStream(archive, { mode: 0o600 }),
    );
    await syncToDisk(archive);
    await rename(archive, file);
    await syncToDisk(dirname(file));
  } finally {
    await rm(draft, { recursive: true, force: true });
  }
}
