import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export type Environment = Record<string, string>;

export interface Ended {
  /** `null` when a signal ended it. */
  status: number | null;
  stdout: string;
  stderr: string;
}

const MAIN = fileURLToPath(new URL('../cli/main.ts', import.meta.url));
const FROM_SOURCE = ['--import', 'tsx', MAIN];
const MOST_OUTPUT_KEPT = 4_000_000;

/** The real command in a process of its own that sees only the settings given. */
export class ShopProcess {
  readonly child: ChildProcess;
  readonly ended: Promise<Ended>;
  readonly output = { stdout: '', stderr: '' };

  /** `program` is what Node is given ahead of the command's own arguments. */
  constructor(args: string[], env: Environment, program = FROM_SOURCE) {
    this.child = spawn(process.execPath, [...program, ...args], {
      cwd: join(MAIN, '..'),
      env: { PATH: process.env.PATH, PORT: '0', ...env },
    });
    for (const stream of ['stdout', 'stderr'] as const) {
      this.child[stream]?.setEncoding('utf8').on('data', (text: string) => {
        this.output[stream] = (this.output[stream] + text).slice(-MOST_OUTPUT_KEPT);
      });
    }
    this.ended = once(this.child, 'close').then(([status]) => ({ status, ...this.output }));
  }

  /** Resolves once the shop is being served. */
  address(): Promise<string> {
    return new Promise((resolve, reject) => {
      const watch = setInterval(() => {
        const address = /is open at (\S+)\n/.exec(this.output.stdout + this.output.stderr)?.[1];
        if (!address) return;
        clearInterval(watch);
        resolve(address);
      }, 20);
      void this.ended.then(({ stderr }) => {
        clearInterval(watch);
        reject(new Error(`The shop did not start:\n${stderr}`));
      });
    });
  }

  stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<Ended> {
    this.child.kill(signal);
    return this.ended;
  }
}

export function runCommand(args: string[], env: Environment): Promise<Ended> {
  return new ShopProcess(args, env).ended;
}

export async function scratchFolder(
  parent = tmpdir(),
): Promise<{ path: string; remove(): Promise<void> }> {
  const path = await mkdtemp(join(parent, 'shop-test-'));
  return { path, remove: () => rm(path, { recursive: true, force: true, maxRetries: 5 }) };
}
