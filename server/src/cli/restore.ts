import { accessSync } from 'node:fs';
import { resolve } from 'node:path';
import { restoreBackup } from '../backups';
import { systemClock } from '../core/clock';
import type { Settings } from '../core/settings';
import { openDatabase } from './open-database';

export async function restore(
  settings: Settings,
  given: string,
  options: { replace: boolean },
): Promise<void> {
  const file = resolve(given);
  accessSync(file);
  const { close, ...database } = await openDatabase(settings);
  const restored = await restoreBackup({ ...database, settings, clock: systemClock }, file, options).finally(
    close,
  );
  if (restored.replacedDataIn) console.log(`The data that was here is saved in ${restored.replacedDataIn}`);
  console.log(`Restored the data and photos as they were at ${restored.takenAt}.`);
}
