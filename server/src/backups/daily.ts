import { DAY, MINUTE } from '@sports-complex/contract';
import type { Chore } from '../core/chore';
import { hasAccounts } from './catalogue';
import { backupPath, listBackups, removeOldBackups } from './folder';
import type { BackupSource } from './format';
import { writeBackup } from './write-backup';

/** Goes by the files in the folder, so restarts and other servers that share it are counted. */
export async function keepDailyBackups(source: BackupSource): Promise<void> {
  const { db, settings, clock } = source;
  // After data is lost, the empty database that takes its place must not push out the backups.
  if (!(await hasAccounts(db))) return;
  const now = clock.now();
  const isFresh = (await listBackups(settings)).some(
    ({ kind, takenAt }) => kind === 'daily' && Math.abs(now - takenAt) < DAY,
  );
  try {
    if (settings.BACKUPS === 'on' && !isFresh) await writeBackup(source, backupPath(settings, 'daily', now));
  } finally {
    await removeOldBackups(settings, now);
  }
}

export const dailyBackups: Chore = { name: 'The daily backup', every: 10 * MINUTE, run: keepDailyBackups };
