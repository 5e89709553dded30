import { addHours } from 'date-fns';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { addProduct } from '../../../testing/test-products';
import { startTestShop } from '../../../testing/test-shop';
import { signInByCode } from '../../../testing/test-sign-in';
import { TestClient } from '../../../testing/test-client';
import { saveDrop } from '../../catalogue/save-drop';

let t;
beforeAll(async () => void (t = await startTestShop()));
afterAll(() => t.close());

const inHours = hours => addHours(t.clock.now(), hours).toISOString();
const calendar = async region => (await t.anyone.ok('GET /drops', { query: { region } })).items;

async function addDrop(region, title, terms, details = {}) {
  const { id: productId } = await addProduct(t, { region, title, ...details });
  const id = await saveDrop(t.shop.db, region, { productId, ...terms });
  await t.shop.catalogue.refresh();
  return id;
}

test('the calendar lists what is to come by start, then what is out, and nothing ended or hidden', async () => {
  await addDrop('US', 'Later', { startsAt: inHours(48) });
  await addDrop('US', 'Out', { startsAt: inHours(-1) });
  await addDrop('US', 'Soon', { startsAt: inHours(2) });
  await addDrop('US', 'Over', { startsAt: inHours(-9), endsAt: inHours(-1) });
  await addDrop('US', 'Secret', { startsAt: inHours(3) }, { status: 'draft' });
  expect(
    (await calendar('US')).map(({ product, drop }) => `${product.title} ${drop.state}`),
  ).toEqual(['Soon upcoming', 'Later upcoming', 'Out live']);
  expect(await calendar('DE')).toEqual([]);
});

test("a guest's Notify me is kept once, outlasts sign-in and can be taken back", async () => {
  const params = { id: await addDrop('GB', 'Proto', { startsAt: inHours(5) }) };
  const guest = await t.guest();
  await guest.ok('PUT /me/drop-alerts/:id', { params });
  await guest.ok('PUT /me/drop-alerts/:id', { params });
  const { token } = await signInByCode(t, 'wren@example.com', { from: guest });
  const member = new TestClient(t.app, token);
  expect((await member.ok('GET /me/drop-alerts')).items).toMatchObject([{ drop: params }]);
  await member.ok('DELETE /me/drop-alerts/:id', { params });
  expect((await member.ok('GET /me/drop-alerts')).items).toEqual([]);
});

test("Notify me is refused for an unknown drop and for another region's", async () => {
  const guest = await t.guest();
  for (const id of ['nothing', await addDrop('JP', 'Far', { startsAt: inHours(5) })]) {
    expect((await guest.send('PUT /me/drop-alerts/:id', { params: { id } })).status).toBe(404);
  }
});
