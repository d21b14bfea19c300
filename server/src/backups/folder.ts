import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { toInstant } from '@sports-complex/contract';
import type { Settings } from '../core/settings';

/** Follows a backup's name in the folder where it is being put together. */
export const DRAFT_MARK = '.draft-';
const NAME = /^(daily|manual|replaced)-(\d{4}-\d\d-\d\dT\d\d)-(\d\d)-(\d\d)Z\.tar\.gz(\.draft-\w+)?$/;

type Kind = 'daily' | 'manual' | 'replaced';
export type Stored = { path: string; kind: Kind | 'draft'; takenAt: number };

function folderOf({ BACKUP_DIR, DATA_DIR }: Settings): string {
  return BACKUP_DIR ?? join(DATA_DIR, 'backups');
}

export function backupPath(settings: Settings, kind: Kind, now: number): string {
  return join(folderOf(settings), `${kind}-${toInstant(now).slice(0, 19).replaceAll(':', '-')}Z.tar.gz`);
}

/** Newest first. Files under any other name are the owner's, and are left alone. */
export async function listBackups(settings: Settings): Promise<Stored[]> {
  const folder = folderOf(settings);
  const stored = (existsSync(folder) ? await readdir(folder) : []).flatMap((name): Stored[] => {
    const [, kind, dayAndHour, minute, second, draft] = NAME.exec(name) ?? [];
    if (!kind) return [];
    const takenAt = Date.parse(`${dayAndHour}:${minute}:${second}Z`);
    return [{ path: join(folder, name), kind: draft ? 'draft' : (kind as Kind), takenAt }];
  });
  return stored.sort((a, b) => b.takenAt - a.takenAt);
}

export async function lastBackupAt(settings: Settings, now: number): Promise<string | null> {
  const last = (await listBackups(settings)).find(({ kind, takenAt }) => kind !== 'draft' && takenAt <= now);
  return last ? toInstant(last.takenAt) : null;
}
