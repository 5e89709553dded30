// What can be proven of the phone apps with no SDK: autolinking, codegen and Hermes bytecode.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, rmSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ensureBuilt } from '../build/index.js';
import { fromRoot, readJson } from '../project.js';
import { holdToBudget } from './budget.js';

const PLATFORMS = ['android', 'ios'];
const HOST = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC = fromRoot('node_modules/hermes-compiler/hermesc', HOST, 'hermesc');
const packageFolders = createRequire(fromRoot('app/index.js')).resolve.paths('any');

const reactNative = (...args) =>
  execFileSync(fromRoot('node_modules/.bin/react-native'), args, {
    cwd: fromRoot('app'),
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });

const hasNativeCode = name =>
  name !== 'react-native' &&
  packageFolders.some(folder => existsSync(join(folder, name, 'android')));

function checkAutolinking() {
  const { project, dependencies } = JSON.parse(reactNative('config'));
  const native = Object.keys(readJson('app/package.json').dependencies).filter(hasNativeCode);
  for (const platform of PLATFORMS) {
    assert(project[platform], `The ${platform} project was not found.`);
    const unlinked = native.filter(name => !dependencies[name]?.platforms[platform]);
    assert.deepEqual(unlinked, [], `Not linked on ${platform}: ${unlinked}`);
  }
  console.log(`Autolinking: ${native.length} libraries on both platforms`);
}

function checkCodegen(platform, folder) {
  const output = join(folder, `codegen-${platform}`);
  reactNative('codegen', '--platform', platform, '--outputPath', output);
  const headers = readdirSync(output, { recursive: true }).filter(name => name.endsWith('.h'));
  assert(
    headers.some(name => name.includes('rnscreens')),
    `Codegen passed over the app's libraries on ${platform}.`,
  );
  console.log(`Codegen for ${platform}: ${headers.length} headers`);
}

/** With the flags of a release build, which leaves minifying to Hermes and debug data to a map. */
function checkBytecode(platform, folder) {
  const bundle = join(folder, `${platform}.js`);
  reactNative(
    ...['bundle', '--platform', platform, '--entry-file', 'index.js', '--bundle-output', bundle],
    ...['--dev', 'false', '--minify', 'false'],
  );
  const flags = ['-O', '-w', '-emit-binary', '-output-source-map'];
  execFileSync(HERMESC, [...flags, '-out', `${bundle}.hbc`, bundle], { stdio: 'inherit' });
  holdToBudget(`Hermes bytecode for ${platform}`, statSync(`${bundle}.hbc`).size, 5_000_000);
}

await ensureBuilt();
const folder = mkdtempSync(join(tmpdir(), 'shop-phones-'));
try {
  checkAutolinking();
  for (const platform of PLATFORMS) checkCodegen(platform, folder);
  for (const platform of PLATFORMS) checkBytecode(platform, folder);
} finally {
  rmSync(folder, { recursive: true });
}
