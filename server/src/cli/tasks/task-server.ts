import { once } from 'node:events';
import { mkdir, rm } from 'node:fs/promises';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';
import { OperatorError } from '../../operator-error';
import type { Shop } from '../../shop';
import { explain } from '../explain';
import { tasks } from './index';
import { controlDir, withSocketPath } from './socket-path';
import type { TaskMessage } from './task';

async function answer(shop: Shop, call: IncomingMessage, reply: ServerResponse): Promise<void> {
  const hungUp = new Promise(resolve => reply.once('close', resolve));
  const send = (message: TaskMessage): Promise<unknown> =>
    Promise.race([
      hungUp,
      new Promise(written => reply.write(`${JSON.stringify(message)}\n`, written)),
    ]);
  try {
    const task = tasks.find(({ name }) => call.url === `/${name}`);
    if (!task) throw new OperatorError('The running server is of another release. Restart it.');
    const result = await task.run(shop, (await json(call)) as never, {
      report: text => void send({ kind: 'report', text }),
      print: async text => void (await send({ kind: 'print', text })),
    });
    await send({ kind: 'done', result });
  } catch (error) {
    await send({ kind: 'failed', text: explain(error) });
  }
  reply.end();
}

/** For the holder of the data folder's lock. Returns a function that stops once tasks have ended. */
export async function startTaskServer(shop: Shop): Promise<() => Promise<void>> {
  const { dataDir } = shop.settings;
  const removeSocket = () => rm(controlDir(dataDir), { recursive: true, force: true });
  await removeSocket();
  await mkdir(controlDir(dataDir), { mode: 0o700 });
  const server = createServer((call, reply) => void answer(shop, call, reply));
  await withSocketPath(dataDir, path => once(server.listen(path), 'listening'));
  return async () => {
    await once(server.close(), 'close');
    await removeSocket();
  };
}
