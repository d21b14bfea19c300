import { DAY, MINUTE } from '@sports-complex/contract';
import type { Services } from '../core/services';
import { hasAccounts } from './catalogue';
import { backupPath, listBackups, removeOldBackups } from './folder';
import type { BackupSource } from './format';
import { writeBackup } from './write-backup';

const CHECK_INTERVAL = 10 * MINUTE;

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

/** Returns a function that stops the schedule and waits for a backup in progress. */
export function startDailyBackups(services: Services): () => Promise<void> {
  let running: Promise<void> | undefined;
  function check(): void {
    running ??= keepDailyBackups(services)
      .catch((err: unknown) => services.log.error({ err }, 'The daily backup failed'))
      .finally(() => (running = undefined));
  }
  // The first minute is left to the phones that reconnect after a restart.
  const timers = [setTimeout(check, MINUTE), setInterval(check, CHECK_INTERVAL)];
  return async () => {
    timers.forEach(clearTimeout);
    await running;
  };
}
