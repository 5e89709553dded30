import { resolve } from 'node:path';
import { Command } from 'commander';
import { report } from '../context';
import { backupTask } from '../tasks/backup-task';
import { runTask } from '../tasks/run-task';

export const backupCommand = new Command('backup')
  .description('save the whole shop with its pictures, whether or not it is being served')
  .argument('<file>', 'the archive to write, such as shop.tar.gz')
  .action(async (file: string) => {
    const { rows, pictures } = await runTask(backupTask, { file: resolve(file) });
    report(`Saved ${rows} rows and ${pictures} pictures to ${file}`);
  });
