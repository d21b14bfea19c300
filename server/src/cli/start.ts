import { setTimeout as sleep } from 'node:timers/promises';
import { setupCodeOf } from '../accounts';
import { buildApp } from '../app';
import { dailyBackups } from '../backups';
import { startChore } from '../core/chore';
import type { Settings } from '../core/settings';
import type { Database } from '../db/connection';
import { FolderInUse, hasEmbeddedData } from '../db/data-folder';
import { orphanSweep } from '../photos';
import { acceptTasks } from './control';
import { openDatabase } from './open-database';
import { WEB_ROOT, serve } from './serve';

const LOCK_TRIES = 12;
const LOCK_RETRY_DELAY = 250;

/** A stopped `npm start` returns while its server still drains, so a prompt restart waits for the folder. */
async function openWhenFree(settings: Settings, tries = LOCK_TRIES): Promise<Database> {
  try {
    return await openDatabase(settings);
  } catch (error) {
    if (!(error instanceof FolderInUse) || tries === 0) throw error;
    await sleep(LOCK_RETRY_DELAY);
    return openWhenFree(settings, tries - 1);
  }
}

export async function start(settings: Settings): Promise<void> {
  const isEmbedded = !settings.DATABASE_URL;
  if (isEmbedded && !hasEmbeddedData(settings.DATA_DIR))
    console.log(`Starting with new data in ${settings.DATA_DIR}`);
  const database = await openWhenFree(settings);
  const { app, services } = await buildApp({ settings, database, webRoot: WEB_ROOT });
  for (const chore of [dailyBackups, orphanSweep]) app.addHook('preClose', startChore(services, chore));
  if (isEmbedded) app.addHook('preClose', await acceptTasks(services));
  const setupCode = await setupCodeOf(services);
  await serve(app, settings, setupCode ? [`Set-up code: ${setupCode}`] : []);
}
