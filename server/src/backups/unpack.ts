import { createReadStream, existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';
import { extract } from 'tar';
import { StartupError } from '../core/startup-error';
import { MIGRATION_NAMES } from '../db/migrate';
import { FORMAT, MANIFEST_FILE, type Manifest, manifestSchema, tableFile } from './format';
import { listPhotos } from './photo-files';

export function damaged(): StartupError {
  return new StartupError('That file is not a backup, or it is damaged. Nothing was changed.');
}

/** tar stops reading at its last entry, before gzip's checksum. */
function verifyChecksum(file: string): Promise<void> {
  const discard = new Writable({ write: (_chunk, _encoding, next) => next() });
  return pipeline(createReadStream(file), createGunzip(), discard);
}

async function extractManifest(file: string, folder: string): Promise<Manifest> {
  await verifyChecksum(file);
  // Otherwise tar would still be writing files after it had reported a fault.
  extract({
    sync: true,
    file,
    cwd: folder,
    strict: true,
    preserveOwner: false,
    filter: (_path, entry) => 'type' in entry && entry.type === 'File',
  });
  return manifestSchema.parse(JSON.parse(await readFile(join(folder, MANIFEST_FILE), 'utf8')));
}

/** Unpacks a backup into a folder, and refuses one that is incomplete or from a later version. */
export async function unpack(file: string, folder: string): Promise<Manifest> {
  const manifest = await extractManifest(file, folder).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'ENOSPC' || error.code === 'EACCES' ? error : damaged();
  });
  if (manifest.format > FORMAT || !MIGRATION_NAMES.includes(manifest.migration)) {
    throw new StartupError(
      'That backup was written by a newer version. Install that version or a later one.',
    );
  }
  const hasTables = manifest.tables.every(({ name }) => existsSync(tableFile(folder, name)));
  if (!hasTables || (await listPhotos(folder)).length !== manifest.photos) throw damaged();
  return manifest;
}
