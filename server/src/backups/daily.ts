import { rm } from 'node:fs/promises';
import { HOUR, MINUTE, openSpan, openingDateOf } from '@sports-complex/contract';
import { readCatalog } from '../complex';
import type { Chore } from '../core/chore';
import type { Services } from '../core/services';
import { faultOf, noteTrouble } from '../core/troubles';
import { write } from '../core/write';
import { hasAccounts } from './catalogue';
import { backupPath, listBackups } from './folder';
import { outlivedBackups } from './retention';
import { writeBackup } from './write-backup';

/** Under a day, so that it settles just after closing. */
const INTERVAL = 20 * HOUR;

/** While open, only a backup that was due before opening is made, as when the server is off at night. */
async function isDue(services: Services, now: number): Promise<boolean> {
  const catalog = await readCatalog(services);
  const open = openSpan(catalog, openingDateOf(catalog, now));
  const isOpen = open !== null && Date.parse(open.starts_at) <= now && now < Date.parse(open.ends_at);
  const dailies = (await listBackups(services.settings)).filter(({ kind }) => kind === 'daily');
  // Another server's clock may be a little ahead.
  const last = dailies.find(({ takenAt }) => takenAt <= now + HOUR)?.takenAt ?? -Infinity;
  return last + INTERVAL <= (isOpen ? Date.parse(open.starts_at) : now);
}

/** Goes by the files in the folder, so restarts and other servers that share it are counted. */
async function keepDailyBackups(services: Services): Promise<void> {
  const { db, settings, clock } = services;
  // After data is lost, the empty database that takes its place must not push out the backups.
  if (!(await hasAccounts(db))) return;
  const now = clock.now();
  if (settings.BACKUPS === 'on' && (await isDue(services, now)))
    await writeBackup(services, backupPath(settings, 'daily', now));
  for (const { path } of outlivedBackups(await listBackups(settings), now))
    await rm(path, { recursive: true, force: true });
}

export const dailyBackups: Chore = {
  name: 'The daily backup',
  every: 10 * MINUTE,
  async run(services) {
    const fault = await keepDailyBackups(services).then(
      () => null,
      (err: unknown) => {
        services.log.error({ err }, 'The daily backup failed');
        return faultOf(err);
      },
    );
    await write(services, (tx) => noteTrouble(tx, 'backups', fault));
  },
};
