import type { Shop } from '../../shop';

export interface TaskOutput {
  /** A line of progress, for standard error. */
  report(line: string): void;
  /** Part of the result, for standard output. Resolves when there is room for more. */
  print(text: string): Promise<void>;
}

/**
 * A command's work, which may run inside the server. So its input and result are JSON, and
 * its paths are absolute.
 */
export interface Task<Input, Result> {
  name: string;
  run(shop: Shop, input: Input, output: TaskOutput): Promise<Result>;
}

/** One line of the server's answer. The last one is `done` or `failed`. */
export type TaskMessage =
  { kind: 'report' | 'print' | 'failed'; text: string } | { kind: 'done'; result: unknown };
