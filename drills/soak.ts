import assert from 'node:assert/strict';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { IMAGE_WIDTHS } from '@shop/contract';
import { sql } from 'kysely';
import chunk from 'lodash/chunk.js';
import range from 'lodash/range.js';
import { closeBooks } from './support/books';
import { Buyers } from './support/buyers';
import { Dice } from './support/dice';
import { run, type Drill, type Trial } from './support/drill';
import { Site } from './support/site';

const MOST_LOG_MB = 112;
const SAMPLES = 120;
const WORDS = ['running', 'trail', 'jacket', 'shoes', 'tights', 'training', 'socks', 'tennis'];
const GENDERS = ['women', 'men', 'kids'];

async function megabytes(command: string, ...args: string[]): Promise<number> {
  return Math.round(parseInt((await run(command, args)).stdout) / 1024);
}

/** Searches and filters vary, so that every cache keeps meeting new keys. */
async function browseOnce(site: Site, dice: Dice): Promise<void> {
  const word = dice.pick(WORDS);
  const typo = word.replace(/.$/, dice.below(1296).toString(36));
  await site.ok(`GET /products?region=GB&q=${dice.pick([word, typo])}`);
  const { items } = await site.ok<{ items: { id: string }[] }>(
    `GET /products?region=GB&gender=${dice.pick(GENDERS)}&minPrice=${dice.below(4000)}`,
  );
  const product = await site.ok(`GET /products/${dice.pick(items).id}?region=GB`);
  const picture = /\w{32}\.webp/.exec(JSON.stringify(product))?.[0];
  if (!picture) return;
  const answer = await fetch(`${site.address}/media/${picture}?w=${dice.pick(IMAGE_WIDTHS)}`);
  await answer.arrayBuffer();
  assert.equal(answer.status, 200);
}

/** The median of each fifth of the run. The first two are warming up. */
async function watchMemory(site: Site, seconds: number): Promise<number[]> {
  const samples: number[] = [];
  while (samples.length < SAMPLES) {
    await sleep((seconds * 1000) / SAMPLES);
    samples.push(await megabytes('ps', '-o', 'rss=', '-p', String(site.server?.child.pid)));
  }
  return chunk(samples, SAMPLES / 5).map(part => part.sort((a, b) => a - b)[part.length / 2] ?? 0);
}

async function checkFolder(trial: Trial, site: Site, logMb: number): Promise<void> {
  const [before, packed] = await site.inspect(async ({ db }) => {
    const size = sql<{ mb: number }>`select pg_database_size(current_database()) >> 20 as mb`;
    const measure = async () => (await size.execute(db)).rows[0]?.mb ?? 0;
    const asItWas = await measure();
    await sql`vacuum full`.execute(db);
    return [asItWas, await measure()];
  });
  trial.say(`folder: ${before} MB of tables (${packed} MB when packed) and ${logMb} MB of log`);
  assert(logMb <= MOST_LOG_MB, 'The log has outgrown its bound.');
  assert(before <= packed * 1.5 + 10, 'The tables hold too much dead space.');
}

export const soak: Drill = {
  about: 'mixed load leaves memory flat, and the embedded folder bounded by its data',
  engines: ['embedded', 'postgres'],
  size: 600,
  async run(trial) {
    const site = await Site.prepare(trial, { LOG_LEVEL: 'info' });
    await site.start(['demo']);
    await site.stop();
    await site.addGoods();
    await site.start();
    const buyers = new Buyers(site, trial.seed);
    const dice = new Dice(trial.seed);
    const load = { running: true, browsed: 0 };
    await buyers.start(4, 150);
    const browsers = range(4).map(async () => {
      for (; load.running; load.browsed++) {
        await browseOnce(site, dice);
        await sleep(60);
      }
    });
    const watching = watchMemory(site, trial.size).finally(() => (load.running = false));
    const [memory] = await Promise.all([watching, ...browsers]);
    const logFolder = join(site.env.DATA_DIR, 'database', 'pg_wal');
    const logMb = site.cluster ? 0 : await megabytes('du', '-sk', logFolder);
    trial.say(
      `${load.browsed} visits of a search, a list, a product and its picture; memory by fifths: ${memory.join(', ')} MB`,
    );

    await closeBooks(trial, site, buyers);
    const [, , settled = 0, , last = 0] = memory;
    assert(last <= settled * 1.1, 'Memory kept growing.');
    if (!site.cluster) await checkFolder(trial, site, logMb);
  },
};
