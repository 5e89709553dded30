import type { BackupTotals } from '../../backup/archive';
import { writeBackup } from '../../backup/write-backup';
import type { Task } from './task';

export const backupTask: Task<{ file: string }, BackupTotals> = {
  name: 'backup',
  run: (shop, { file }) => writeBackup(shop.db, shop.media, file),
};
