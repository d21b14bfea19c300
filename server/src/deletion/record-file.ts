import { mkdir, open, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { id } from '@sports-complex/contract';
import type { Services } from '../core/services';

// The ids of deleted members, kept beside the database rather than in it, so that a restore doesn't take them back.

type Place = Pick<Services, 'settings' | 'standIn'>;

const pathIn = ({ settings }: Place): string => join(settings.DATA_DIR, 'deleted-members.txt');

export async function readDeletedIds(place: Place): Promise<string[]> {
  const text = await readFile(pathIn(place), 'utf8').catch((error: NodeJS.ErrnoException) => {
    if (error.code === 'ENOENT') return '';
    throw error;
  });
  return text.split(/\s+/).filter((line) => id.safeParse(line).success);
}

export async function recordDeletedIds(place: Place, userIds: string[]): Promise<void> {
  if (place.standIn || userIds.length === 0) return;
  await mkdir(place.settings.DATA_DIR, { recursive: true });
  const file = await open(pathIn(place), 'a');
  try {
    // Each id starts a line, so that one cut short by a full disk doesn't spoil the next.
    await file.appendFile(userIds.map((userId) => `\n${userId}`).join(''));
    await file.sync();
  } finally {
    await file.close();
  }
}
