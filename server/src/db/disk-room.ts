import { readdir, stat, statfs } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { StartupError } from '../core/startup-error';

export async function freeBytesIn(folder: string): Promise<number> {
  const { bavail, bsize, blocks } = await statfs(folder);
  // Some network file systems give no figures.
  return blocks > 0 ? bavail * bsize : Infinity;
}

/** A copy that filled the disk would stop the database, so there must be room for it and for its archive. */
export async function requireRoomForCopy(from: string, to: string): Promise<void> {
  let bytes = 0;
  for (const name of await readdir(from, { recursive: true }))
    bytes += (await stat(join(from, name)).catch(() => null))?.size ?? 0;
  if (2 * bytes > (await freeBytesIn(to)))
    throw new StartupError(`A backup needs ${Math.ceil((2 * bytes) / 1e6)} MB free in ${dirname(to)}.`);
}
