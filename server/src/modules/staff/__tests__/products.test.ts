import { afterAll, beforeAll, expect, test } from 'vitest';
import { auditBooks } from '../../../testing/audit-books';
import { byCard, checkOut, quote, stockOf, withLine } from '../../../testing/test-checkout';
import { productInput } from '../../../testing/test-products';
import { startTestShop } from '../../../testing/test-shop';
import { blamed, change } from './samples';

let t, staff;
beforeAll(async () => {
  t = await startTestShop();
  staff = await t.staff('merchandiser');
});
afterAll(() => t.close());

const add = (details?) => staff.ok('POST /staff/products', { body: productInput(details) });
const variantOf = product => product.colourways[0].variants[0];
const withVariants = (product, variants) =>
  change(staff, 'products', product, { colourways: [{ ...product.colourways[0], variants }] });
const recount = (product, stock) => withVariants(product, [{ ...variantOf(product), stock }]);
const buy = async (product, quantity, choices?) =>
  checkOut(await withLine(t.guest(), variantOf(product).id, quantity), choices);
const listed = async query =>
  (await t.anyone.ok('GET /products', { query: { region: 'GB', ...query } })).items.map(
    ({ id }) => id,
  );
const inHours = hours => new Date(t.clock.now().getTime() + hours * 3_600_000).toISOString();

test('acceptance 4: a live product with 2 variants of stock 3 appears in Shop for that region only', async () => {
  const { id } = await add({ sizes: ['M', 'L'], stock: { warehouse: 3 }, status: 'live' });
  expect(await listed({})).toEqual([id]);
  for (const region of ['US', 'DE', 'JP']) expect(await listed({ region })).toEqual([]);
  const { variants } = await t.anyone.ok('GET /products/:id', { params: { id } });
  expect(variants).toMatchObject([
    { size: 'M', available: 3 },
    { size: 'L', available: 3 },
  ]);
});

test.each([
  [5, 4],
  [8, 7],
  [1, 0],
])('a form opened at stock 5 and saved at %i after a sale leaves %i', async (typed, left) => {
  const product = await add();
  await buy(product, 1);
  const { body } = await withVariants({ ...product, title: 'Renamed' }, [
    { ...variantOf(product), stock: { warehouse: typed } },
  ]);
  expect(body.title).toBe('Renamed');
  expect(await stockOf(t, variantOf(product).id)).toEqual({ onHand: left, reserved: 0 });
  expect(await auditBooks(t.shop.db)).toEqual([]);
});

test('a stock change that is sent twice counts once', async () => {
  const product = await add();
  const [{ id: store }] = t.shop.regions.storesIn('GB');
  const stock = { warehouse: 9, [store]: 2 };
  expect(variantOf((await recount(product, stock)).body).stock).toEqual(stock);
  expect((await recount(product, stock)).body.code).toBe('stale_version');
  expect((await stockOf(t, variantOf(product).id)).onHand).toBe(9);
});

test('stock cannot go below what orders have reserved, and the rest of the form is not saved', async () => {
  const product = await add();
  await buy(product, 2, byCard('test_no_answer'));
  const refusal = await recount({ ...product, title: 'Renamed' }, { warehouse: 1 });
  expect(blamed(refusal)).toEqual(['colourways.0.variants.0.stock.warehouse']);
  expect(refusal.body).toMatchObject({ onHand: 5, reserved: 2 });
  expect(await staff.ok('GET /staff/products/:id', { params: product })).toEqual(product);
});

test("a count without the one that was seen, another product's variant and a repeated size are refused", async () => {
  const [product, other] = [await add(), await add()];
  const variant = variantOf(product);
  const faultIn = async variants => blamed(await withVariants(product, variants))[0];
  expect(await faultIn([{ ...variant, seenStock: undefined }])).toBe(
    'colourways.0.variants.0.seenStock',
  );
  expect(await faultIn([variantOf(other)])).toBe('colourways.0.variants.0.id');
  expect(await faultIn([variant, { size: 'Medium' }])).toBe('colourways.0.variants.1.size');
});

test('a size that is removed and added again takes the stock that is typed', async () => {
  const product = await add({ sizes: ['M', 'L'] });
  const { body: shorter } = await withVariants(product, [variantOf(product)]);
  const { body } = await withVariants(shorter, [
    variantOf(shorter),
    { size: 'L', stock: { warehouse: 2 } },
  ]);
  expect(body.colourways[0].variants.map(({ stock }) => stock.warehouse)).toEqual([5, 2]);
});

test('a product that is put among the shoes later gets shoe sizes', async () => {
  const details = { title: 'Kestrel', gender: 'men', sizes: ['9'] };
  const [unplaced, shoe] = [await add(details), await add({ ...details, category: ['Shoes'] })];
  const { body } = await change(staff, 'products', unplaced, { category: ['Shoes'] });
  expect(variantOf(body).sizeScale).toBe(variantOf(shoe).sizeScale);
  const { body: trousers } = await change(staff, 'products', body, { category: ['Trousers'] });
  expect(variantOf(trousers).sizeScale).not.toBe(variantOf(shoe).sizeScale);
});

test('archiving takes a product out of Shop, and staff still find it by SKU', async () => {
  const product = await add();
  await change(staff, 'products', product, { status: 'archived' });
  expect(await listed({})).not.toContain(product.id);
  const { items } = await staff.ok('GET /staff/products', { query: { q: variantOf(product).sku } });
  expect(items).toMatchObject([{ id: product.id, state: 'archived' }]);
});

test('a colour name given a family moves its products under that filter', async () => {
  const { id } = await add({ colours: ['Midnight Haze'] });
  expect(await listed({ colour: 'purple' })).toEqual([]);
  await staff.ok('POST /staff/colours', { body: { name: 'Midnight Haze', family: 'purple' } });
  expect(await listed({ colour: 'purple' })).toEqual([id]);
});

test('a new code works at checkout', async () => {
  const guest = await withLine(t.guest(), variantOf(await add()).id);
  await staff.ok('POST /staff/promotions', {
    body: { code: ' spring20 ', percentOff: 20, validFrom: inHours(0) },
  });
  expect((await quote(guest, { promoCode: 'Spring20' })).body.discountMinor).toBe(500);
});

test('a scheduled collection and its products appear at their time, in the order given', async () => {
  const startsAt = inHours(1);
  const made = [
    await add({ liveAt: startsAt }),
    await add({ liveAt: startsAt }),
    await add({ liveAt: startsAt }),
  ];
  const productIds = [1, 2, 0].map(at => made[at].id);
  const { id } = await staff.ok('POST /staff/collections', {
    body: { slug: 'autumn', title: 'Autumn', productIds, startsAt, endsAt: inHours(9) },
  });
  const shown = async () =>
    (await t.anyone.ok('GET /collections', { query: { region: 'GB' } })).items.map(item => item.id);
  expect(await shown()).toEqual([]);
  expect((await staff.ok('GET /staff/collections')).items).toMatchObject([
    { id, state: 'scheduled' },
  ]);
  t.clock.set(startsAt);
  expect(await shown()).toEqual([id]);
  expect(await listed({ collection: id })).toEqual(productIds);
});
