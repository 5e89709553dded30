import { join } from 'node:path';
import { Command } from 'commander';
import { restoreBackup } from '../../backup/restore-backup';
import { openMediaStore } from '../../media/media-store';
import { report, withDatabase } from '../context';

export const restoreCommand = new Command('restore')
  .description('load a backup, from either engine, while no server is running')
  .argument('<file>', 'an archive made by backup')
  .option('--replace', 'discard the shop that is here', false)
  .action((file: string, options: { replace: boolean }) =>
    withDatabase(async ({ db }, { dataDir }) => {
      const media = await openMediaStore(join(dataDir, 'media'));
      const { rows, pictures } = await restoreBackup(db, media, file, options);
      report(`Restored ${rows} rows and ${pictures} pictures from ${file}`);
    }),
  );
