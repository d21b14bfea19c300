import { randomBytes } from 'node:crypto';
import { rmSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { API_PREFIX } from '@sports-complex/contract';
import type { Services } from '../core/services';
import type { Settings } from '../core/settings';

export const PHOTO_PATH = `${API_PREFIX}/photos/`;
export const PHOTO_FILE_NAME = /^[0-9a-f]{32}\.jpg$/;

export function photoFolder({ DATA_DIR }: Settings): string {
  return join(DATA_DIR, 'photos');
}

/** Returns the photo's address. It can't be guessed, which is all that guards it. */
export async function saveFile(settings: Settings, jpeg: Buffer): Promise<string> {
  const name = `${randomBytes(16).toString('hex')}.jpg`;
  await mkdir(photoFolder(settings), { recursive: true });
  await writeFile(join(photoFolder(settings), name), jpeg, { flush: true });
  return PHOTO_PATH + name;
}

export function deleteFile({ settings, log }: Pick<Services, 'settings' | 'log'>, url: string): void {
  try {
    rmSync(join(photoFolder(settings), basename(url)), { force: true });
  } catch (err) {
    log.error({ err }, 'A photo could not be deleted from the disk');
  }
}
