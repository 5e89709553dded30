import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { openDatabase, openPostgres } from '../database';
import { appliedMigrations, LEDGER, migrate } from '../migrate';
import { migrations } from '../migrations';
import { createScratchDatabase, openTestDatabase } from '../test-database';

let database;
let db;
beforeAll(async () => {
  database = await openTestDatabase();
  db = database.db;
});
afterAll(() => database.close());

test('either engine returns the same JavaScript types', async () => {
  const at = new Date('2027-03-28T01:30:00.123Z');
  const { rows } = await sql`select ${2 ** 40}::int8 as big, ${at}::timestamptz as at,
    ${['a,"b"', 'é']}::text[] as list, ${{ a: [1] }}::jsonb as json, '2027-03-28'::date as day
  `.execute(db);
  expect(rows).toEqual([
    { big: 2 ** 40, at, list: ['a,"b"', 'é'], json: { a: [1] }, day: '2027-03-28' },
  ]);
});

test('a failed statement undoes its transaction and harms no later one', async () => {
  const insert = (trx, id) =>
    trx.insertInto('shoppers').values({ id, createdAt: new Date() }).execute();
  for (let round = 0; round < 5; round++) {
    const twice = db.transaction().execute(async trx => {
      await insert(trx, 'twice');
      await insert(trx, 'twice');
    });
    await expect(twice).rejects.toMatchObject({ code: '23505' });
    await expect(sql`select nonsense(${1})`.execute(db)).rejects.toMatchObject({ code: '42883' });
  }
  await insert(db, 'once');
  expect(await db.selectFrom('shoppers').select('id').execute()).toEqual([{ id: 'once' }]);
});

test('a repeated statement is prepared once, up to a bound', async () => {
  await db.connection().execute(async connection => {
    const prepared = async () => (await sql`table pg_prepared_statements`.execute(connection)).rows;
    for (let n = 0; n < 3; n++) await sql`select ${n}::int as repeated`.execute(connection);
    await sql`select ${1}::int as alone`.execute(connection);
    const texts = (await prepared()).map(row => row.statement);
    expect(texts.filter(text => /repeated|alone/.test(text))).toEqual([
      'select $1::int as repeated',
    ]);

    for (let n = 0; n < 1400; n++) await sql`select ${sql.lit(n >> 1)}`.execute(connection);
    expect((await prepared()).length).toBeLessThanOrEqual(600);
  });
});

test('a run of queries leaves the event loop its turns', async () => {
  let turns = 0;
  let next = setImmediate(function count() {
    turns++;
    next = setImmediate(count);
  });
  for (let n = 0; n < 50; n++) await sql`select 1`.execute(db);
  clearImmediate(next);
  expect(turns).toBeGreaterThanOrEqual(50);
});

test('data from a newer release is refused untouched', async () => {
  const [first] = Object.keys(migrations);
  await sql`update ${sql.table(LEDGER)} set name = '999-future' where name = ${first}`.execute(db);
  const before = await appliedMigrations(db);
  await expect(migrate(db)).rejects.toThrow(/newer release \(it has 999-future\)/);
  expect(await appliedMigrations(db)).toEqual(before);
});

describe.runIf(process.env.TEST_DATABASE_URL)('on PostgreSQL', () => {
  test('processes that start together migrate once', async ({ onTestFinished }) => {
    const { url, drop } = await createScratchDatabase(process.env.TEST_DATABASE_URL);
    onTestFinished(drop);
    const opened = await Promise.all([1, 2, 3, 4].map(() => openDatabase({ url, dataDir: '' })));
    expect(await appliedMigrations(opened[0].db)).toEqual(Object.keys(migrations));
    await Promise.all(opened.map(({ close }) => close()));
  });

  test("a database that holds someone else's tables is refused", async ({ onTestFinished }) => {
    const { url, drop } = await createScratchDatabase(process.env.TEST_DATABASE_URL);
    onTestFinished(drop);
    const other = openPostgres(url);
    await sql`create table payroll ()`.execute(other.db).finally(other.close);
    await expect(openDatabase({ url, dataDir: '' })).rejects.toThrow(
      /other tables, such as payroll/,
    );
  });
});
