import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { Catalogue } from '../catalogue';
import { forgetChanges, readChanges } from '../changes';
import { useCatalogue } from './shopping';

const shopping = useCatalogue();
const { add, list } = shopping;

const reserve = reserved => shopping.t.shop.db.updateTable('stock').set({ reserved }).execute();

test("another process's index follows an edit, a sell-out and a release", async () => {
  const { db, regions, clock } = shopping.t.shop;
  const other = new Catalogue(db, regions, clock);
  const { id, handle } = await add();
  const seen = async () => {
    await other.refresh();
    return other.cardsByIds('GB', [id]);
  };
  expect(await seen()).toMatchObject([{ title: 'Tempo Tee', soldOut: false }]);
  await add({ handle, title: 'Pace Tee' });
  await reserve(5);
  expect(await seen()).toMatchObject([{ title: 'Pace Tee', soldOut: true }]);
  await reserve(4);
  expect(await seen()).toMatchObject([{ soldOut: false }]);
  await add({ handle, status: 'archived' });
  expect(await seen()).toEqual([]);
});

test('a sale is noted only when it takes the last unit, and old notes are forgotten', async () => {
  const { db } = shopping.t.shop;
  const { id } = await add();
  const { snapshot } = await readChanges(db, null);
  const noted = async () => (await readChanges(db, snapshot)).productIds;
  await reserve(4);
  expect(await noted()).toEqual([]);
  await reserve(5);
  await forgetChanges(db, snapshot);
  expect(await noted()).toEqual([id]);
});

test('stock in a closed store does not count', async () => {
  await add({ stock: { 'gb-soho': 1 } });
  const setOpen = open =>
    shopping.t.shop.db.updateTable('stores').set({ open }).where('id', '=', 'gb-soho').execute();
  expect((await list({ size: 'M' })).total).toBe(1);
  await setOpen(false);
  expect((await list({ size: 'M' })).total).toBe(0);
  await setOpen(true);
});

test.runIf(process.env.TEST_DATABASE_URL)(
  'a change that commits after a later one is not missed',
  async () => {
    const [slow, quick] = [await add(), await add()];
    const rename = (db, { id }) =>
      sql`update products set title = 'Renamed' where id = ${id}`.execute(db);
    const trx = await shopping.t.shop.db.startTransaction().execute();
    await rename(trx, slow);
    await rename(shopping.t.shop.db, quick);
    expect((await list({ q: 'renamed' })).total).toBe(1);
    await trx.commit().execute();
    expect((await list({ q: 'renamed' })).total).toBe(2);
  },
);
