import { isRemovable, KEPT_BY, RECORD_KINDS, STAFF_PAGE_SIZE } from '@shop/contract';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { mailTo } from '../../../testing/test-mail';
import { addProduct, productInput, saveAll } from '../../../testing/test-products';
import { startTestShop } from '../../../testing/test-shop';
import { blamed, change, samples } from './samples';

let t, admin;
beforeAll(async () => {
  t = await startTestShop();
  admin = await t.staff('admin');
});
afterAll(() => t.close());

const post = async (kind, changes = {}) =>
  admin.send(`POST /staff/${kind}`, { body: { ...(await samples[kind](t)), ...changes } });
const add = async (kind, changes?) => (await post(kind, changes)).body;

const CHANGES = {
  products: { title: 'Renamed' },
  collections: { slug: 'renamed' },
  drops: { limitPerCustomer: 2 },
  promotions: { percentOff: 20 },
  rewards: { costPoints: 450 },
  colours: { family: 'blue' },
  stories: { status: 'draft' },
  events: { capacity: 9 },
  interests: { name: 'Squash' },
  team: { roles: ['merchandiser'] },
  stores: { open: false },
  regions: { deliveryFeeMinor: 700 },
};

describe.each(RECORD_KINDS)('%s', kind => {
  test('are added, found by search, changed and removed by the role that keeps them', async () => {
    const keeper = await t.staff(KEPT_BY[kind]);
    const { id } = await keeper.ok(`POST /staff/${kind}`, { body: await samples[kind](t) });
    const { items } = await keeper.ok(`GET /staff/${kind}`, { query: { id } });
    expect(items).toMatchObject([{ id }]);
    const found = async q => (await keeper.ok(`GET /staff/${kind}`, { query: { q } })).items;
    expect(await found(items[0].title.toUpperCase())).toContainEqual(items[0]);
    expect(await found('%nothing_')).toEqual([]);

    const record = await keeper.ok(`GET /staff/${kind}/:id`, { params: { id } });
    const { body } = await change(keeper, kind, record, CHANGES[kind]);
    expect(body).toEqual({ ...record, ...CHANGES[kind], version: record.version + 1 });

    if (!isRemovable(kind)) return;
    await keeper.ok(`DELETE /staff/${kind}/:id`, { params: { id } });
    expect((await keeper.send(`GET /staff/${kind}/:id`, { params: { id } })).status).toBe(404);
  });

  test('take only one of two forms opened at the same version', async () => {
    const record = await add(kind);
    const answers = await Promise.all([1, 2].map(() => change(admin, kind, record, CHANGES[kind])));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect((await change(admin, kind, record)).body.code).toBe('stale_version');
    expect(await admin.ok(`GET /staff/${kind}/:id`, { params: record })).toMatchObject(
      CHANGES[kind],
    );
  });
});

test('a long list comes in pages that hold every record once', async () => {
  await saveAll(
    t,
    Array.from({ length: STAFF_PAGE_SIZE + 3 }, () => productInput({ title: 'Paged sock' })),
  );
  const first = await admin.ok('GET /staff/products', { query: { q: 'sock paged' } });
  const second = await admin.ok('GET /staff/products', {
    query: { q: 'sock paged', cursor: first.nextCursor },
  });
  expect(second).toMatchObject({ items: { length: 3 }, nextCursor: null });
  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(
    STAFF_PAGE_SIZE + 3,
  );
});

test("a record cannot refer to another region's things, or to a picture that was never uploaded", async () => {
  const { id: product } = await addProduct(t, { region: 'DE' });
  const german = await t.staff('editor', { region: 'DE' });
  const { id: interest } = await german.ok('POST /staff/interests', { body: samples.interests() });
  const [{ id: store }] = t.shop.regions.storesIn('DE');
  const cases = [
    ['collections', { productIds: [product] }],
    ['collections', { heroPath: '../secret' }],
    ['drops', { productId: product }],
    ['drops', { collectionId: 'none' }],
    ['stories', { productIds: [product] }],
    ['stories', { interestIds: [interest] }],
    ['stories', { mediaPaths: [`${'0'.repeat(32)}.webp`] }],
    ['events', { imagePath: 'none' }],
    ['products', { interestIds: [interest] }],
    ['products', { colourways: [{ variants: [{ stock: { [store]: 1 } }] }] }],
    ['team', { storeId: store }],
  ];
  for (const [kind, changes] of cases)
    expect(blamed(await post(kind, changes)), kind).toEqual(Object.keys(changes));
});

test.each([
  ['products', 'handle'],
  ['collections', 'slug'],
  ['drops', 'productId'],
  ['promotions', 'code'],
  ['colours', 'name'],
  ['team', 'email'],
  ['regions', 'code'],
])('adding to %s with a %s in use is refused and replaces nothing', async (kind, field) => {
  const first = await add(kind);
  expect(blamed(await post(kind, { [field]: first[field] }))).toEqual([field]);
  expect(await admin.ok(`GET /staff/${kind}/:id`, { params: first })).toEqual(first);
});

test.each([
  ['events', { endsAt: '2020-01-01T00:00:00Z' }],
  ['promotions', { validTo: '2020-01-01T00:00:00Z' }],
  ['promotions', { code: 'two words' }],
  ['rewards', { valueMinor: null }],
  ['regions', { timeZone: 'Europe/Atlantis' }],
  ['regions', { currency: 'QQQ' }],
  ['regions', { countries: ['QQ'] }],
  ['regions', { paymentMethods: ['barter'] }],
  ['team', { storeId: null, roles: ['associate'] }],
])('%s refuse %j', async (kind, changes) => {
  expect(blamed(await post(kind, changes))).toEqual(Object.keys(changes).slice(0, 1));
});

test('a drop keeps the end of its collection when that is removed', async () => {
  const collection = await add('collections');
  const drop = await add('drops', { collectionId: collection.id, endsAt: null });
  await admin.ok('DELETE /staff/collections/:id', { params: collection });
  const { endsAt } = await admin.ok('GET /staff/drops/:id', { params: drop });
  expect(endsAt).toBe(collection.endsAt);
});

test("an event's capacity cannot go below those registered, who are told if it is removed", async () => {
  const event = await add('events');
  const emails = ['ada@example.com', 'ben@example.com'];
  for (const email of emails) {
    const member = await t.member({ email });
    await member.ok('PUT /events/:id/registration', { params: event });
  }
  expect(blamed(await change(admin, 'events', event, { capacity: 1 }))).toEqual(['capacity']);
  await admin.ok('DELETE /staff/events/:id', { params: event });
  for (const email of emails) {
    expect(await mailTo(t.shop, email)).toMatchObject([{ subject: 'Cancelled: Track night' }]);
  }
});

test('removing an interest untags its stories and products, which stay editable', async () => {
  const { id } = await add('interests');
  const tagged = {
    stories: await add('stories', { interestIds: [id] }),
    products: await add('products', { interestIds: [id] }),
  };
  await admin.ok('DELETE /staff/interests/:id', { params: { id } });
  for (const [kind, params] of Object.entries(tagged)) {
    const record = await admin.ok(`GET /staff/${kind}/:id`, { params });
    expect((await change(admin, kind, record)).body.interestIds).toEqual([]);
  }
});

test('a new region serves shoppers at once, and its currency is fixed by its first price', async () => {
  const { body: region } = await change(admin, 'regions', await add('regions'), {
    currency: 'CHF',
  });
  expect((await t.anyone.ok('GET /shop')).regions).toContainEqual(
    expect.objectContaining({ code: region.code, currency: 'CHF' }),
  );
  await addProduct(t, { region: region.code });
  expect(blamed(await change(admin, 'regions', region, { currency: 'EUR' }))).toEqual(['currency']);
});

test('a role given by email works at once and ends when it is taken away', async () => {
  const member = await t.member({ email: 'sam@example.com' });
  const mayEdit = async () => (await member.send('GET /staff/stories')).status === 200;
  expect(await mayEdit()).toBe(false);
  const { id } = await add('team', { email: ' Sam@Example.com' });
  expect(await mayEdit()).toBe(true);
  await admin.ok('DELETE /staff/team/:id', { params: { id } });
  expect(await mayEdit()).toBe(false);
  expect((await member.ok('GET /me')).member.roles).toEqual(['member']);
});

test('of two admins who step down at once, one stays', async () => {
  const own = await startTestShop();
  const pair = [await own.staff('admin'), await own.staff('admin')];
  const { items } = await pair[0].ok('GET /staff/team', { query: { q: 'admin@example.com' } });
  await pair[0].ok('DELETE /staff/team/:id', { params: items[0] });
  const answers = await Promise.all(
    pair.map(client => client.send('DELETE /staff/team/:id', { params: { id: client.id } })),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([204, 409]);
  const last = pair[answers.findIndex(({ status }) => status === 409)];
  const record = await last.ok('GET /staff/team/:id', { params: { id: last.id } });
  expect((await change(last, 'team', record, { roles: ['editor'] })).body.code).toBe('last_admin');
  await own.close();
});
