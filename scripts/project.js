import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

export const fromRoot = (...parts) => resolve(ROOT, ...parts);

export const readJson = path => JSON.parse(readFileSync(fromRoot(path), 'utf8'));

/** Standard output is left to a command's result. */
export const report = line => void process.stderr.write(`${line}\n`);

/** Runs a program in the project's root, with its output on standard error. Throws if it fails. */
export async function run(command, args, options = {}) {
  const child = spawn(command, args, { cwd: ROOT, stdio: ['ignore', 2, 2], ...options });
  const [code, signal] = await once(child, 'exit');
  if (code !== 0) throw new Error(`\`${command} ${args.join(' ')}\` failed (${signal ?? code}).`);
}

export const npm = (args, options) =>
  run('npm', args, { shell: process.platform === 'win32', ...options });
