import { beforeEach, expect, test } from 'vitest';
import { productInput, saveAll } from '../../../testing/test-products';
import { colourway, useCatalogue } from './shopping';

const shopping = useCatalogue();
const { add, list, titles } = shopping;

const RUNNERS = 'Women’s Running Shoes';
const TIGHTS = "Men's Thermal Tights";
const HOODIE = 'Café Hoodie';

beforeEach(() =>
  saveAll(shopping.t, [
    productInput({
      title: RUNNERS,
      gender: 'women',
      category: ['Footwear', 'Running shoes'],
      colourways: [colourway('Red', { size: '5', sku: 'RS-100-5' })],
    }),
    productInput({
      title: TIGHTS,
      gender: 'men',
      colourways: [colourway('Black', { size: 'M', sku: 'RS-1001-5' })],
    }),
    productInput({ title: HOODIE, gender: 'kids', handle: 'hoodie' }),
  ]),
);

test.each([
  ['men', TIGHTS],
  ['therm', TIGHTS],
  ['tight', TIGHTS],
  ['leggings', TIGHTS],
  ['tights for men', TIGHTS],
  ["women's", RUNNERS],
  ['women’s', RUNNERS],
  ['womens', RUNNERS],
  ['trainers', RUNNERS],
  ['sneakers', RUNNERS],
  ['rs-100-5', RUNNERS],
  ['cafe', HOODIE],
  ['CAFÉ hoodies', HOODIE],
])('%j finds only %j', async (q, title) => {
  expect(await list({ q })).toMatchObject({ items: [{ title }], correctedQuery: null });
});

test.each([
  ['runing', 'running', RUNNERS],
  ['tihgts', 'tights', TIGHTS],
  ['red sneekers', 'red sneakers', RUNNERS],
])('%j shows results for %j', async (q, correctedQuery, title) => {
  expect(await list({ q })).toMatchObject({ items: [{ title }], correctedQuery });
});

test('exact ranks above corrected, and title above description', async () => {
  await add({ title: 'Trail Cap', liveAt: '2027-01-01T00:00:00Z' });
  await add({
    title: 'Wind Jacket',
    description: 'For the trail.',
    liveAt: '2027-01-02T00:00:00Z',
  });
  await add({ title: 'Train Tee', liveAt: '2027-01-03T00:00:00Z' });
  expect(await titles({ q: 'trail' })).toEqual(['Trail Cap', 'Wind Jacket', 'Train Tee']);
});

test('a word that is well stocked is not corrected', async () => {
  for (const title of ['Run Shorts', 'Gym Shorts', 'Long Shorts', 'Polo Shirts'])
    await add({ title });
  expect(await titles({ q: 'shorts' })).not.toContain('Polo Shirts');
});

test('a renamed product is found by its new words alone', async () => {
  await add({ handle: 'hoodie', title: 'Studio Fleece' });
  expect(await titles({ q: 'studio' })).toEqual(['Studio Fleece']);
  expect(await titles({ q: 'cafe' })).toEqual([]);
});

test('suggestions offer products and categories for a word begun', async () => {
  expect(
    await shopping.t.anyone.ok('GET /suggestions', { query: { region: 'GB', q: 'run' } }),
  ).toMatchObject({
    products: [{ title: RUNNERS }],
    categories: [{ value: 'running-shoes', count: 1 }],
    total: 1,
  });
});
