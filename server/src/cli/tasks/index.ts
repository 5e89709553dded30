import { backupTask } from './backup-task';
import { exportTask, importTask } from './catalogue-tasks';
import type { Task } from './task';

/** What a running server will do for a command. */
export const tasks: Task<never, unknown>[] = [backupTask, importTask, exportTask];
