import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import { join } from 'node:path';
import { sql } from 'kysely';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';
import { scratchFolder } from '../../testing/shop-process';
import { openDatabase } from '../database';
import { runUpkeep } from '../embedded/upkeep';
import { describeOutage } from '../outage';

let folder;
let database;
const run = async text => (await sql.raw(text).execute(database.db)).rows;

beforeAll(async () => {
  folder = await scratchFolder();
  // What a kill during the first start leaves behind.
  fs.mkdirSync(join(folder.path, 'database.part-killed'));
  fs.writeFileSync(join(folder.path, 'database.part-killed', 'PG_VERSION'), '1');
  database = await openDatabase({ dataDir: folder.path });
  await run('create table notes (id int primary key, body text)');
});
afterEach(() => {
  vi.restoreAllMocks();
  syncBuiltinESMExports();
});
afterAll(async () => {
  await database.close();
  await folder.remove();
});

function spyOnFsync() {
  const spy = vi.spyOn(fs, 'fsyncSync');
  syncBuiltinESMExports();
  return spy;
}

test('an interrupted creation is cleared away and made again', () => {
  expect(fs.readdirSync(folder.path).sort()).toEqual(['database', 'database.lock']);
});

test('every commit is flushed to the disk before it is answered', async () => {
  const fsync = spyOnFsync();
  for (let id = 1; id <= 10; id++) {
    fsync.mockClear();
    await run(`insert into notes values (${id})`);
    expect(fsync).toHaveBeenCalled();
  }
});

test('a folder that is open cannot be opened again', async () => {
  await expect(openDatabase({ dataDir: folder.path })).rejects.toThrow(/in use by another process/);
});

test('upkeep keeps the log and a much-updated table from growing', async () => {
  await run(`insert into notes select n, repeat('x', 1000) from generate_series(100, 5099) n`);
  const churn = async rounds => {
    for (let round = 0; round < rounds; round++) {
      await run(`update notes set body = body where id >= 100`);
      await runUpkeep(database.db);
    }
    const [sizes] = await run(`select pg_relation_size('notes') as table,
      (select sum(size)::bigint from pg_ls_waldir()) as log`);
    return sizes;
  };
  const early = await churn(4);
  const late = await churn(30);
  expect(late.table).toBeLessThan(early.table * 1.5);
  expect(late.log).toBeLessThanOrEqual(112 * 2 ** 20);
});

test('an engine that cannot flush its log fails the commit, and a new one recovers', async () => {
  await run(`insert into notes values (50, 'kept')`);
  spyOnFsync().mockImplementationOnce(() => {
    throw Object.assign(new Error('full'), { code: 'ENOSPC' });
  });
  const failure = await run(`insert into notes values (51)`).catch(error => error);
  expect(describeOutage(failure)).toBe("The shop's disk is full.");

  await run(`insert into notes values (52, 'after')`);
  expect(await run('select body from notes where id in (50, 52) order by id')).toEqual([
    { body: 'kept' },
    { body: 'after' },
  ]);
});
