import { restoreOwnerAccess } from '../accounts';
import { type BackupSource, writeBackup } from '../backups';
import type { Services } from '../core/services';

/** What a command can ask of the process that has the data open. Each answers with the line to print. */
export const TASKS = {
  async backup(source: BackupSource, file: string): Promise<string> {
    await writeBackup(source, file);
    return `Saved the data and photos to ${file}`;
  },
  async restoreAccess(services: Services, email: string): Promise<string> {
    const code = await restoreOwnerAccess(services, email);
    return `${email} is staff. Sign in with a code within 10 minutes, using ${code}, then set a new password.`;
  },
};

export type TaskName = keyof typeof TASKS;
