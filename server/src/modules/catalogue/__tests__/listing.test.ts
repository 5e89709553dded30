import { expect, test } from 'vitest';
import { productInput, saveAll } from '../../../testing/test-products';
import { colourway, countsOf, useCatalogue } from './shopping';

const shopping = useCatalogue();
const { add, list, titles } = shopping;

test('a product has one card, which shows the colourway that the colour filter matches', async () => {
  const { colourways } = await add({ colours: ['Black', 'Navy/White', 'Gray'] });
  const shown = async query => (await list(query)).items.map(card => card.colourwayId);
  expect(await shown({})).toEqual([colourways[0].id]);
  expect(await shown({ colour: 'blue' })).toEqual([colourways[1].id]);
  expect(await shown({ colour: 'Grey' })).toEqual([colourways[2].id]);
  expect(await shown({ q: 'blue tee' })).toEqual([colourways[1].id]);
  expect(await shown({ colour: 'white' })).toEqual([]);
});

test('unisex shows under women and men, not under kids, and once in search', async () => {
  await add({ title: 'Cap', gender: 'unisex' });
  await add({ title: 'Bib', gender: 'kids', ageBands: ['baby'] });
  expect(await titles({ gender: 'women' })).toEqual(['Cap']);
  expect(await titles({ gender: 'men' })).toEqual(['Cap']);
  expect(await titles({ gender: 'kids' })).toEqual(['Bib']);
  expect(await titles({ gender: 'kids', ageBand: 'older' })).toEqual([]);
  expect(await titles({ q: 'cap' })).toEqual(['Cap']);
  expect(await titles({ region: 'US' })).toEqual([]);
});

test('a category holds everything under it, and is found by value or label', async () => {
  await add({ title: 'Racer', category: ['Shoes', 'Road Running'], sportTags: ['Laufen'] });
  await add({ title: 'Vest', category: ['Clothing', 'Road Running'] });
  expect(await titles({ category: 'SHOES' })).toEqual(['Racer']);
  expect(await titles({ category: 'clothing-road-running' })).toEqual(['Vest']);
  expect(await titles({ category: 'Road Running' })).toHaveLength(2);
  expect(await titles({ sport: 'RUNNING' })).toEqual(['Racer']);
  expect((await list()).facets.category.map(({ value, parent }) => [value, parent])).toEqual([
    ['shoes', null],
    ['road-running', 'shoes'],
    ['clothing', null],
    ['clothing-road-running', 'clothing'],
  ]);
});

test('size and colour must hold on the same variant, and counts ignore their own filter', async () => {
  const category = ['Shoes'];
  await add({
    title: 'X',
    category,
    colourways: [colourway('Red', '40'), colourway('Blue', '42')],
  });
  await add({ title: 'Y', category, colourways: [colourway('Red', '42')] });
  const { items, facets } = await list({ colour: 'red', size: '42' });
  expect(items.map(card => card.title)).toEqual(['Y']);
  expect(countsOf(facets.size)).toEqual({ 'shoes:40': 1, 'shoes:42': 1 });
  expect(countsOf(facets.colour)).toEqual({ red: 1, blue: 1 });
  expect(await titles({ colour: ['red', 'blue'], size: '42' })).toHaveLength(2);
});

test('a sold-out size does not match, and price bounds are inclusive on the same variant', async () => {
  await add({
    colourways: [colourway('Red', 'S', { size: 'M', stock: {} }, { size: 'L', priceMinor: 3000 })],
  });
  const total = async query => (await list(query)).total;
  expect(await total({ size: 'M' })).toBe(0);
  expect(await total({ size: 'large', minPrice: 3000, maxPrice: 3000 })).toBe(1);
  expect(await total({ size: 's', minPrice: 2501 })).toBe(0);
  expect(await list({ maxPrice: 2500 })).toMatchObject({
    items: [{ priceMinor: 2500, priceVaries: true }],
    priceRange: { minMinor: 2500, maxMinor: 3000 },
  });
});

test("one label is two sizes for a baby's shoe and a child's", async () => {
  const shoe = { category: ['Shoes'], gender: 'kids', sizes: ['2'] };
  await add({ ...shoe, title: 'Crib', ageBands: ['baby'] });
  await add({ ...shoe, title: 'School', ageBands: ['older'] });
  expect(await titles({ size: 'kidsShoes:2' })).toEqual(['School']);
  expect(await titles({ size: 'babyShoes:2' })).toEqual(['Crib']);
  expect(await titles({ size: '2' })).toHaveLength(2);
});

test('newest goes by go-live time, and sold-out products come last in every order', async () => {
  await add({ title: 'Gone', liveAt: '2027-02-28T00:00:00Z', priceMinor: 100, stock: {} });
  await add({ title: 'Recent', liveAt: '2027-02-20T00:00:00Z', priceMinor: 300 });
  await add({ title: 'Old', liveAt: '2027-01-01T00:00:00Z', priceMinor: 200 });
  expect((await list()).items.map(({ title, isNew }) => [title, isNew])).toEqual([
    ['Recent', true],
    ['Old', false],
    ['Gone', true],
  ]);
  expect(await titles({ sort: 'price-asc' })).toEqual(['Old', 'Recent', 'Gone']);
  expect(await titles({ sort: 'price-desc' })).toEqual(['Recent', 'Old', 'Gone']);
});

test('50 products at one price page as 24, 24 and 2, even when one is withdrawn meanwhile', async () => {
  const saved = await saveAll(
    shopping.t,
    Array.from({ length: 50 }, () => productInput()),
  );
  const first = await list({ sort: 'price-asc' });
  await shopping.t.shop.db
    .updateTable('products')
    .set({ status: 'archived' })
    .where('id', '=', first.items.at(-1).id)
    .execute();
  const second = await list({ sort: 'price-asc', cursor: first.nextCursor });
  const third = await list({ sort: 'price-asc', cursor: second.nextCursor });
  expect([first, second, third].map(page => page.items.length)).toEqual([24, 24, 2]);
  expect(third.nextCursor).toBeNull();
  expect([first, second, third].flatMap(page => page.items.map(card => card.id))).toEqual(
    saved.map(({ id }) => id).sort(),
  );
  const query = { region: 'GB', sort: 'newest', cursor: first.nextCursor };
  expect((await shopping.t.anyone.send('GET /products', { query })).status).toBe(400);
});

test('an empty list says what to drop and how many that gives', async () => {
  await add({ colours: ['Red'], sizes: ['S'] });
  await add({ colours: ['Blue'], sizes: ['M'] });
  await add({ colours: ['Green'], sizes: ['M'] });
  const empty = await list({ colour: 'red', size: 'M' });
  expect(empty.widen).toEqual({ drop: ['colour'], total: 2 });
  expect(countsOf(empty.facets.colour)).toEqual({ red: 0, green: 1, blue: 1 });
  expect((await list({ size: 'S', colour: 'pink', minPrice: 9000 })).widen).toEqual({
    drop: ['price', 'colour'],
    total: 1,
  });
});

test.each([
  { size: 'XXXXXXL' },
  { size: '*' },
  { colour: '__proto__' },
  { sport: 'constructor' },
  { category: "'; --" },
  { collection: 'none' },
  { q: '👟' },
  { q: '"\'%\\' },
  { q: 'z'.repeat(200) },
  { minPrice: 1e15 },
])('%j gives an empty list', async query => {
  await add();
  expect(await list(query)).toMatchObject({ items: [], total: 0, nextCursor: null });
});

test.each([
  { minPrice: 5, maxPrice: 4 },
  { minPrice: 'cheap' },
  { minPrice: -1 },
  { cursor: 'stale' },
  { q: 'a'.repeat(10_000) },
  { sort: 'best' },
  { gender: 'pets' },
  { region: 'XX' },
])('bad query %# is refused', async query => {
  const { status, body } = await shopping.t.anyone.send('GET /products', {
    query: { region: 'GB', ...query },
  });
  expect([status, typeof body.detail]).toEqual([400, 'string']);
});

test.each(['nothing', 'a\0b'])('the unknown product id %j is refused', async id => {
  for (const key of ['GET /products/:id', 'GET /products/:id/related']) {
    expect([400, 404]).toContain((await shopping.t.anyone.send(key, { params: { id } })).status);
  }
});
