import { existsSync, readdirSync, realpathSync } from 'node:fs';
import { delimiter, dirname, join } from 'node:path';

const onPath = name => (process.env.PATH ?? '').split(delimiter).map(folder => join(folder, name));

export function findChromium() {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  return [
    ...['chromium', 'chromium-browser', 'google-chrome'].flatMap(onPath),
    '/Applications/Chromium.app/Contents/MacOS/Chromium',
    '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  ].find(existsSync);
}

/** Debian keeps PostgreSQL's server programs off the PATH, in a folder for each version. */
const DEBIAN_POSTGRES = '/usr/lib/postgresql';

/** The folder that holds `initdb` and `pg_ctl`. */
export function findPostgres() {
  const versions = existsSync(DEBIAN_POSTGRES) ? readdirSync(DEBIAN_POSTGRES) : [];
  const newestFirst = versions.sort((a, b) => b - a);
  const initdb = [
    ...onPath('initdb'),
    ...newestFirst.map(version => join(DEBIAN_POSTGRES, version, 'bin/initdb')),
  ].find(existsSync);
  return initdb && dirname(realpathSync(initdb));
}
