import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import { systemClock } from '../../clock';
import { FolderInUse } from '../../db/embedded/folder-in-use';
import { createLogger } from '../../logger';
import { OperatorError } from '../../operator-error';
import { readSettings } from '../../settings';
import { openShop } from '../../shop';
import { report, withDatabase } from '../context';
import { withSocketPath } from './socket-path';
import type { Task, TaskMessage, TaskOutput } from './task';

const RETRY_MS = 250;
const MOST_TRIES = 240;

const terminal: TaskOutput = {
  report,
  print: promisify((text: string, done: (error?: Error | null) => void) => {
    process.stdout.write(text, done);
  }),
};

async function askServer(name: string, input: unknown): Promise<IncomingMessage | undefined> {
  const { dataDir, databaseUrl } = readSettings(process.env);
  if (databaseUrl) return undefined;
  return withSocketPath(dataDir, async socketPath => {
    const call = request({ socketPath, method: 'POST', path: `/${name}`, agent: false });
    const [answer] = await once(call.end(JSON.stringify(input)), 'response');
    return answer as IncomingMessage;
  }).catch((error: NodeJS.ErrnoException) => {
    if (error.code === 'ENOENT' || error.code === 'ECONNREFUSED') return undefined;
    throw error;
  });
}

async function relay(answer: IncomingMessage): Promise<unknown> {
  const stopped = new OperatorError('The server stopped before it had finished.');
  try {
    for await (const line of createInterface({ input: answer })) {
      const message = JSON.parse(line) as TaskMessage;
      if (message.kind === 'done') return message.result;
      if (message.kind === 'failed') throw new OperatorError(message.text);
      await terminal[message.kind](message.text);
    }
  } catch (error) {
    throw answer.errored ? stopped : error;
  }
  throw stopped;
}

function runHere<Input, Result>(task: Task<Input, Result>, input: Input): Promise<Result> {
  return withDatabase(async (database, settings) => {
    const log = createLogger('warn', process.stderr);
    const shop = await openShop({ database, settings, log, clock: systemClock });
    return task.run(shop, input, terminal);
  });
}

/** Runs a task in the server that holds the embedded database, or else in this process. */
export async function runTask<Input, Result>(
  task: Task<Input, Result>,
  input: Input,
): Promise<Result> {
  for (let tries = 1; ; tries++) {
    const answer = await askServer(task.name, input);
    if (answer) return (await relay(answer)) as Result;
    try {
      return await runHere(task, input);
    } catch (error) {
      // The holder is a server that is starting or stopping, or another command.
      if (!(error instanceof FolderInUse) || tries === MOST_TRIES) throw error;
      if (tries === 1) report('Waiting for another process that is using the data folder');
      await sleep(RETRY_MS);
    }
  }
}
