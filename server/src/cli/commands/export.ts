import { Command } from 'commander';
import { regionOption } from '../context';
import { exportTask } from '../tasks/catalogue-tasks';
import { runTask } from '../tasks/run-task';

export const exportCommand = new Command('export')
  .description("print a region's catalogue as CSV")
  .addOption(regionOption())
  .action(async (options: { region: string }) => {
    await runTask(exportTask, options);
  });
