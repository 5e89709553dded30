import { MOST_WISHLIST_ITEMS } from '@shop/contract';
import { expect, test } from 'vitest';
import { productInput, saveAll } from '../../../testing/test-products';
import { signInByCode } from '../../../testing/test-sign-in';
import { useCatalogue } from '../../catalogue/__tests__/shopping';

const shopping = useCatalogue();
const { add } = shopping;

const heart = (client, { id }, body = {}) =>
  client.send('PUT /wishlist/:productId', { params: { productId: id }, body });
const hearted = async client => (await client.ok('GET /wishlist')).items;

test("a heart keeps its colourway and size, at today's price and stock, until it is removed", async () => {
  const guest = await shopping.t.guest();
  const product = await add({ colours: ['Red', 'Blue'] });
  const [, blue] = product.colourways;
  await heart(guest, product, { variantId: blue.variants[0].id });
  await add({ handle: product.handle, colours: ['Red', 'Blue'], priceMinor: 1900 });
  expect(await hearted(guest)).toMatchObject([
    {
      variantId: blue.variants[0].id,
      product: { colourwayId: blue.id, priceMinor: 1900 },
      variants: [{ available: 5 }],
    },
  ]);
  expect(await hearted(await shopping.t.guest())).toEqual([]);
  await guest.ok('DELETE /wishlist/:productId', { params: { productId: product.id } });
  expect(await hearted(guest)).toEqual([]);
});

test('only what the shopper can see is hearted or listed', async () => {
  const guest = await shopping.t.guest();
  const product = await add();
  expect((await heart(guest, await add({ status: 'draft' }))).status).toBe(404);
  expect((await heart(guest, await add({ region: 'US' }))).status).toBe(404);
  expect((await heart(guest, product, { variantId: 'other' })).status).toBe(404);
  await heart(guest, product);
  await add({ handle: product.handle, status: 'archived' });
  expect(await hearted(guest)).toEqual([]);
});

test('a full wishlist refuses a new heart but lets one be changed', async () => {
  const guest = await shopping.t.guest();
  const [extra, ...products] = await saveAll(
    shopping.t,
    Array.from({ length: MOST_WISHLIST_ITEMS + 1 }, () => productInput()),
  );
  const rows = products.map(({ id }) => ({
    shopperId: guest.id,
    productId: id,
    addedAt: new Date(0),
  }));
  await shopping.t.shop.db.insertInto('wishlistItems').values(rows).execute();
  expect((await heart(guest, extra)).body.code).toBe('wishlist_full');
  expect((await heart(guest, products[0])).status).toBe(204);
});

test("a guest's hearts join the member's at sign-in", async () => {
  const email = 'hearts@example.com';
  const [member, guest] = [await shopping.t.member({ email }), await shopping.t.guest()];
  const [shared, own] = [await add(), await add()];
  await heart(member, shared);
  shopping.t.clock.advance({ minutes: 1 });
  for (const product of [shared, own]) await heart(guest, product);
  await signInByCode(shopping.t, email, { from: guest });
  expect((await hearted(member)).map(item => item.productId)).toEqual([own.id, shared.id]);
});
