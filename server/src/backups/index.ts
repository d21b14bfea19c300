export { dailyBackups } from './daily';
export { backupPath, lastBackupAt } from './folder';
export type { BackupSource } from './format';
export { restoreBackup } from './restore';
export { writeBackup } from './write-backup';
