import { constants, existsSync } from 'node:fs';
import { copyFile, mkdir, readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { PHOTOS_FOLDER } from './format';

export async function listPhotos(root: string): Promise<string[]> {
  const folder = join(root, PHOTOS_FOLDER);
  if (!existsSync(folder)) return [];
  const entries = await readdir(folder, { withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map(({ name }) => name);
}

/** Copies `photos/` from one root to another, and returns the paths written. */
export async function copyPhotos(from: string, to: string): Promise<string[]> {
  await mkdir(join(to, PHOTOS_FOLDER), { recursive: true });
  const written: string[] = [];
  for (const name of await listPhotos(from)) {
    const target = join(to, PHOTOS_FOLDER, name);
    await copyFile(join(from, PHOTOS_FOLDER, name), target, constants.COPYFILE_FICLONE).then(
      () => written.push(target),
      // A running server may have removed it since it was listed.
      (error: NodeJS.ErrnoException) => (error.code === 'ENOENT' ? null : Promise.reject(error)),
    );
  }
  return written;
}
