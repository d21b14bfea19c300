import { setupCodeOf } from '../accounts';
import { buildApp } from '../app';
import { startDailyBackups } from '../backups';
import type { Settings } from '../core/settings';
import { hasEmbeddedData } from '../db/embedded';
import { acceptTasks } from './control';
import { openDatabase } from './open-database';
import { WEB_ROOT, serve } from './serve';

export async function start(settings: Settings): Promise<void> {
  const isEmbedded = !settings.DATABASE_URL;
  if (isEmbedded && !hasEmbeddedData(settings.DATA_DIR))
    console.log(`Starting with new data in ${settings.DATA_DIR}`);
  const database = await openDatabase(settings);
  const { app, services } = await buildApp({ settings, database, webRoot: WEB_ROOT });
  app.addHook('preClose', startDailyBackups(services));
  if (isEmbedded) app.addHook('preClose', await acceptTasks(services));
  const setupCode = await setupCodeOf(services);
  await serve(app, {
    host: settings.HOST ?? '0.0.0.0',
    port: settings.PORT,
    notes: setupCode ? [`Set-up code: ${setupCode}`] : [],
  });
}
