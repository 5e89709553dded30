// Runs every suite, or those named: `npm test -- lint app`.
import { existsSync } from 'node:fs';
import { ensureBuilt } from './build/index.js';
import { fromRoot, report, run } from './project.js';
import { findChromium, findPostgres } from './test/find-programs.js';
import { startScratchPostgres } from './test/scratch-postgres.js';

const { TEST_DATABASE_URL, TEST_NO_SKIPS } = process.env;
const NOT_FOR_TESTS = ['DATABASE_URL', 'DATA_DIR', 'TEST_DATABASE_URL', 'NODE_ENV'];
const TYPED = ['contract', 'server', 'app', 'bench', 'drills'];

const tool = (name, args, options) => run(fromRoot('node_modules/.bin', name), args, options);

/** A suite throws when it fails, and returns a reason when it cannot run. */
const suites = {
  format: () => tool('prettier', ['--check', '--log-level=warn', '.']),
  lint: () => tool('eslint', ['--max-warnings=0', '.']),
  translations: () => run(process.execPath, ['scripts/lint/translations.js']),
  async types() {
    for (const project of TYPED.filter(name => existsSync(fromRoot(name, 'tsconfig.json')))) {
      await tool('tsc', ['-p', project]);
    }
  },
  server: () => tool('vitest', ['run']),
  async postgres() {
    const bin = findPostgres();
    const url = TEST_DATABASE_URL || (bin && (await startScratchPostgres(bin)).url);
    if (!url) return 'PostgreSQL was not found. Install it, or set TEST_DATABASE_URL.';
    await tool('vitest', ['run', 'server/'], { env: { ...process.env, TEST_DATABASE_URL: url } });
  },
  app: () => tool('jest', [], { cwd: fromRoot('app') }),
  async browser() {
    if (!findChromium()) return 'Chromium was not found. Install it, or set CHROMIUM_PATH.';
    await tool('playwright', ['test']);
  },
};

async function outcomeOf(name) {
  report(`\n=== ${name}`);
  const started = performance.now();
  try {
    const note = await suites[name]();
    if (note) return { name, note, result: TEST_NO_SKIPS ? 'FAILED' : 'SKIPPED' };
    return {
      name,
      result: 'passed',
      note: `${Math.round((performance.now() - started) / 1000)} s`,
    };
  } catch (error) {
    report(error.message);
    return { name, result: 'FAILED', note: `Run it alone with: npm test -- ${name}` };
  }
}

const named = process.argv.slice(2);
if (!named.every(name => Object.hasOwn(suites, name))) {
  report(`The suites are: ${Object.keys(suites).join(', ')}.`);
  process.exit(2);
}

for (const setting of NOT_FOR_TESTS) delete process.env[setting];
// Leaving through `exit` stops the scratch cluster.
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit(1));
await ensureBuilt();

const outcomes = [];
for (const name of named.length ? named : Object.keys(suites)) outcomes.push(await outcomeOf(name));

report('\n=== summary');
for (const { name, result, note } of outcomes) console.log(name.padEnd(13), result.padEnd(8), note);
process.exitCode = outcomes.some(({ result }) => result === 'FAILED') ? 1 : 0;
