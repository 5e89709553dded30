import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Runs `command demo` on a free port and a new data folder, with none of the caller's settings. */
export async function startDemo(command, args = []) {
  const dataDir = await mkdtemp(join(tmpdir(), 'shop-demo-'));
  const { PATH, HOME, TMPDIR } = process.env;
  const child = spawn(command, [...args, 'demo'], {
    cwd: dataDir,
    env: { PATH, HOME, TMPDIR, DATA_DIR: dataDir, PORT: '0', RATE_LIMIT_PER_MINUTE: '0' },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const ended = once(child, 'close').finally(() => rm(dataDir, { recursive: true, force: true }));

  let printed = '';
  child.stderr.on('data', text => (printed += text));
  const url = await new Promise((resolve, reject) => {
    child.stdout.on('data', text => {
      const address = /is open at (\S+)/.exec(text)?.[1];
      if (address) resolve(address);
      for (const fault of String(text).match(/^\{"level".*$/gm) ?? []) console.error(fault);
    });
    ended.then(() => reject(new Error(`The demo shop did not start:\n${printed}`)), reject);
  });

  async function stop() {
    child.kill();
    await ended;
  }
  return { url, dataDir, stop };
}
