import { statSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { HOUR } from '@sports-complex/contract';
import type { Chore } from '../core/chore';
import type { Services } from '../core/services';
import { PHOTO_FILE_NAME, PHOTO_PATH, deleteFile, photoFolder } from './files';

/** An upload's file is written before its row, perhaps by another server. */
const TIME_TO_RECORD = HOUR;

async function deleteOrphans(services: Services): Promise<void> {
  const { db, settings, clock } = services;
  const folder = photoFolder(settings);
  const names = (await readdir(folder)).filter((name) => PHOTO_FILE_NAME.test(name));
  const known = new Set((await db.selectFrom('photos').select('url').execute()).map(({ url }) => url));
  const oldest = await db
    .selectFrom('users')
    .select('created_at')
    .orderBy('created_at')
    .limit(1)
    .executeTakeFirst();
  if (!oldest) return;

  for (const name of names.filter((name) => !known.has(PHOTO_PATH + name))) {
    const written = statSync(join(folder, name), { throwIfNoEntry: false })?.mtimeMs ?? 0;
    // A file older than every account is another database's, as after a wrong DATABASE_URL.
    if (written >= Date.parse(oldest.created_at) && written < clock.now() - TIME_TO_RECORD)
      deleteFile(services, name);
  }
}

/** Deletes the files that a crash left between the disk and the database, in an upload or in a removal. */
export const orphanSweep: Chore = { name: 'The sweep of photo files', every: HOUR, run: deleteOrphans };
