import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fromRoot } from '../project.js';

const SHARED_INPUTS = ['package.json', 'package-lock.json', 'scripts/build', 'contract/src'];
const NEVER_BUNDLED = /^(\..*|__tests__|node_modules|android|ios|vendor|maestro|jest)$/;

function describe(path) {
  const stats = statSync(path);
  if (!stats.isDirectory()) return `${path} ${stats.size} ${stats.mtimeMs}`;
  const names = readdirSync(path).filter(name => !NEVER_BUNDLED.test(name));
  return names.map(name => describe(join(path, name))).join('\n');
}

/** A folder of dist/ that is built again when a file under `inputs` is added, changed or removed. */
export function output({ name, doing, inputs, build }) {
  const folder = fromRoot('dist', name);
  const stamp = `${folder}.stamp`;
  const fingerprint = () =>
    createHash('sha256')
      .update([...SHARED_INPUTS, ...inputs].map(input => describe(fromRoot(input))).join('\n'))
      .digest('hex');

  return {
    doing,
    isFresh: () =>
      [folder, stamp].every(existsSync) && readFileSync(stamp, 'utf8') === fingerprint(),
    async make() {
      const builtFrom = fingerprint();
      await rm(stamp, { force: true });
      await rm(folder, { recursive: true, force: true });
      await build(folder);
      await writeFile(stamp, builtFrom);
    },
  };
}
