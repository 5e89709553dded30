import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { findSession } from '../../modules/accounts/sessions';
import { addGoods } from '../../testing/test-goods';
import { startTestShop } from '../../testing/test-shop';
import { sharedQuery } from '../shared-query';

let t;
beforeAll(async () => void (t = await startTestShop()));
afterAll(() => t.close());

const tenOver = async (db, asks) =>
  (await sql`select array(select 10 / unnest(${asks}::int[])) as all`.execute(db)).rows[0].all;

test('calls made together share a run, and a call made during it gets the next', async () => {
  let late;
  const ask = sharedQuery((db, asks) => {
    late ??= ask(t.shop.db, 5);
    return tenOver(db, asks);
  });
  const together = await Promise.all([ask(t.shop.db, 1), ask(t.shop.db, 2)]);
  expect(together).toEqual([
    [10, 5],
    [10, 5],
  ]);
  expect(await late).toEqual([2]);
});

test('a failed run leaves nothing behind for the next', async () => {
  const ask = sharedQuery(tenOver);
  await expect(ask(t.shop.db, 0)).rejects.toThrow('division by zero');
  expect(await ask(t.shop.db, 2)).toEqual([5]);
});

test('pages and sessions asked for at once each get their own answer', async () => {
  const guests = await Promise.all([t.guest('GB'), t.guest('US'), t.guest('JP')]);
  const sessions = await Promise.all(
    guests.map(({ token }) => findSession(t.shop.db, token, t.clock.now())),
  );
  expect(sessions.map(session => session.region)).toEqual(['GB', 'US', 'JP']);

  const { productId } = await addGoods(t, {});
  const pages = await Promise.all(
    ['a%00b', productId, 'unknown'].map(id => t.app.inject(`/api/v1/products/${id}`)),
  );
  expect(pages.map(page => page.statusCode)).toEqual([404, 200, 404]);
});
