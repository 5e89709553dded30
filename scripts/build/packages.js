import { existsSync } from 'node:fs';
import { fromRoot, npm, readJson } from '../project.js';

/** npm writes this last, so an interrupted install has none. */
const INSTALLED = 'node_modules/.package-lock.json';

export const packages = {
  doing: 'Installing packages',
  isFresh() {
    if (!existsSync(fromRoot(INSTALLED))) return false;
    const installed = readJson(INSTALLED).packages;
    return Object.entries(readJson('package-lock.json').packages).every(
      ([path, { version, optional }]) =>
        !path.includes('node_modules') || optional || installed[path]?.version === version,
    );
  },
  // The build needs the development packages whatever NODE_ENV says, and none needs its script.
  make: () =>
    npm([
      ...(existsSync(fromRoot(INSTALLED)) ? ['install', '--no-save'] : ['ci']),
      ...['--include=dev', '--ignore-scripts', '--no-global', '--no-dry-run'],
      ...['--no-audit', '--no-fund', '--loglevel=warn'],
    ]),
};
