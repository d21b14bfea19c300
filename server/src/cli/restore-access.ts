import { buildApp } from '../app';
import type { Settings } from '../core/settings';
import { runTask } from './control';
import { TASKS } from './tasks';

export function restoreAccess(settings: Settings, email: string): Promise<void> {
  return runTask(settings, { name: 'restoreAccess', argument: email }, async (database) => {
    const { app, services } = await buildApp({ settings, database });
    return TASKS.restoreAccess(services, email).finally(() => app.close());
  });
}
