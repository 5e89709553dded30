import { Command } from 'commander';
import { version } from '../../../package.json';
import { backupCommand } from './commands/backup';
import { demoCommand } from './commands/demo';
import { initCommand } from './commands/init';
import { restoreCommand } from './commands/restore';
import { serveCommand } from './commands/serve';
import { report } from './context';
import { explain } from './explain';

const program = new Command('sportswear-shop')
  .description('Runs and looks after a sportswear shop. Settings come from the environment.')
  .version(version)
  .addCommand(demoCommand)
  .addCommand(initCommand)
  .addCommand(serveCommand)
  .addCommand(backupCommand)
  .addCommand(restoreCommand);

try {
  await program.parseAsync();
} catch (error) {
  report(explain(error));
  process.exitCode = 1;
}
