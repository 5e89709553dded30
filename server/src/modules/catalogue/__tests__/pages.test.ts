import { expect, test } from 'vitest';
import { saveCollection } from '../save-collection';
import { saveDrop } from '../save-drop';
import { colourway, countsOf, NOW, useCatalogue } from './shopping';

const shopping = useCatalogue();
const { add, list, titles, page } = shopping;

const get = (key, params, query = { region: 'GB' }) => shopping.t.anyone.ok(key, { params, query });
const collect = (products, terms) =>
  saveCollection(shopping.t.shop.db, 'GB', {
    slug: 'spring',
    title: 'First Light',
    productIds: products.map(({ id }) => id),
    startsAt: NOW,
    endsAt: '2027-04-01T00:00:00Z',
    ...terms,
  });

test('a Berlin launch at 10:00 appears nowhere at 07:59:59Z and everywhere at 08:00:00Z', async () => {
  const { id } = await add({ region: 'DE', liveAt: '2027-03-28T10:00:00+02:00' });
  const { anyone, clock, shop } = shopping.t;
  const query = { region: 'DE', q: 'tempo' };
  const sightings = async () => [
    (await list(query)).total,
    (await list({ region: 'DE' })).facets.size.length,
    (await get('GET /suggestions', {}, query)).total,
    (await shop.catalogue.cardsByIds('DE', [id])).length,
    (await shop.catalogue.newest('DE', { limit: 5 })).length,
    (await anyone.send('GET /products/:id', { params: { id } })).status,
  ];
  clock.set('2027-03-28T07:59:59Z');
  expect(await sightings()).toEqual([0, 0, 0, 0, 0, 404]);
  clock.set('2027-03-28T08:00:00Z');
  expect(await sightings()).toEqual([1, 1, 1, 1, 1, 200]);
  expect(
    (await anyone.send('GET /products/:id', { params: { id }, query: { region: 'GB' } })).status,
  ).toBe(404);
});

test('a product page has its sizes in order, unreserved stock by location and its legal text', async () => {
  const details = {
    materials: 'Wool',
    fit: 'Roomy',
    manufacturer: 'Maker Ltd',
    safety: 'Keep from fire',
  };
  const stock = { warehouse: 3, 'gb-soho': 2 };
  const product = await add({
    ...details,
    colourways: [colourway('Red', { size: 'L', stock: {} }, { size: 'S', stock })],
  });
  await shopping.t.shop.db
    .updateTable('stock')
    .set({ reserved: 2 })
    .where('locationId', '=', 'warehouse')
    .execute();
  expect(await page(product)).toMatchObject({
    ...details,
    currency: 'GBP',
    variants: [
      { size: 'S', colour: 'Red', available: 2, warehouseStock: 1, storeStock: { 'gb-soho': 2 } },
      { size: 'L', available: 0 },
    ],
  });
});

test('a collection keeps its order, shows from its start until its end, and leaves its products on sale', async () => {
  const [a, b] = [
    await add({ title: 'A', gender: 'men' }),
    await add({ title: 'B', gender: 'kids' }),
  ];
  const id = await collect([b, await add({ status: 'draft' }), a], {
    startsAt: '2027-03-02T00:00:00Z',
  });
  const seen = async () => [
    (await get('GET /collections/:id', { id: 'spring' })).state,
    (await get('GET /collections')).items.length,
    await titles({ collection: id }),
  ];
  expect(await seen()).toEqual(['upcoming', 0, []]);
  shopping.t.clock.set('2027-03-02T00:00:00Z');
  expect(await seen()).toEqual(['live', 1, ['B', 'A']]);
  expect(await get('GET /collections/:id', { id })).toMatchObject({
    productCount: 2,
    genders: [{ value: 'men' }, { value: 'kids' }],
  });
  shopping.t.clock.set('2027-04-01T00:00:00Z');
  expect(await seen()).toEqual(['ended', 0, []]);
  expect(await titles()).toHaveLength(2);
});

test("a card's drop starts on time and ends with its collection, wherever that end is moved", async () => {
  const product = await add();
  const collectionId = await collect([product]);
  await saveDrop(shopping.t.shop.db, 'GB', {
    productId: product.id,
    collectionId,
    startsAt: '2027-03-02T00:00:00Z',
  });
  const state = async () => (await list()).items[0].drop.state;
  expect(await state()).toBe('upcoming');
  shopping.t.clock.set('2027-03-05T00:00:00Z');
  expect(await state()).toBe('live');
  await collect([product], { endsAt: '2027-03-04T00:00:00Z' });
  expect(await state()).toBe('ended');
});

test("a range's landing page and a product's related ones keep to its people", async () => {
  const shoe = { category: ['Shoes'], sportTags: ['running'], gender: 'women' };
  const [racer, tee] = [await add(shoe), await add({ gender: 'unisex', category: ['Tops'] })];
  const trainer = await add(shoe);
  await collect([racer, tee, await add({ ...shoe, gender: 'men' })]);
  expect(await get('GET /ranges/:gender', { gender: 'women' })).toMatchObject({
    total: 3,
    collections: [{ slug: 'spring' }],
    categories: [
      { value: 'shoes', count: 2 },
      { value: 'tops', count: 1 },
    ],
    sports: [{ label: 'Running', count: 2 }],
  });
  expect(await get('GET /ranges/:gender', { gender: 'kids' })).toMatchObject({
    collections: [],
    newIn: [],
  });
  expect(await get('GET /products/:id/related', { id: racer.id })).toMatchObject({
    collection: { items: [{ id: tee.id }] },
    similar: [{ id: trainer.id }],
  });
});

test("staff can move a colour's name to another family", async () => {
  await add({ colours: ['Teal/White'] });
  const merchandiser = await shopping.t.staff('merchandiser');
  expect((await list({ colour: 'green' })).total).toBe(1);
  await merchandiser.ok('POST /staff/colours', { body: { name: 'Teal', family: 'blue' } });
  expect(countsOf((await list()).facets.colour)).toEqual({ blue: 1 });
});
