import { resolve } from 'node:path';
import { backupPath } from '../backups';
import { systemClock } from '../core/clock';
import type { Settings } from '../core/settings';
import { runTask } from './control';
import { TASKS } from './tasks';

/** Never migrates, so the new version can back up the old one's data before an upgrade. */
export function backup(settings: Settings, given: string | undefined): Promise<void> {
  const file = given ? resolve(given) : backupPath(settings, 'manual', systemClock.now());
  return runTask(settings, { name: 'backup', argument: file }, (database) =>
    TASKS.backup({ ...database, settings, clock: systemClock }, file).finally(database.close),
  );
}
