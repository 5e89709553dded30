import { createServer } from 'node:http';
import { once } from 'node:events';
import { parse } from 'csv-parse/sync';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { addProduct } from '../../../testing/test-products';
import { startTestShop } from '../../../testing/test-shop';
import { imageDownloader } from '../download-image';
import { exported, importSheet, stored, variantsOf } from './sheets';

const OLDER =
  'Handle,Title,Body (HTML),Type,Tags,Published,Option1 Name,Option1 Value,Option2 Name,Option2 Value,Option3 Name,Option3 Value,Variant SKU,Variant Inventory Qty,Variant Price,Variant Compare At Price,Image Src,Variant Image';

const picture = background =>
  sharp({ create: { width: 8, height: 8, channels: 3, background } })
    .png()
    .toBuffer();

let t;
beforeAll(async () => {
  t = await startTestShop();
});
afterAll(() => t.close());

test("Shopify's rows become colourways with their pictures, and every row stays a variant", async () => {
  const files = new Map(['red', 'blue', 'navy'].map(name => [`${name}.png`, () => picture(name)]));
  files.set('red-back.png', () => picture('pink'));
  const sheet = `${OLDER}
goggles,Women's Peak&trade; Goggles,<p>Clear</p>,Goggles,"Skiing, Sale",true,GRÖSSE,Medium,Lens,Amber,Farbe,Red,'0042,-2,40.00,50.00,https://cdn.example.com/Red.png?v=1,red.png
goggles,,,,,,,m,,Clear,,Red,'0042,3,45.00,30.00,blue.png,red.png
goggles,,,,,,,L,,Amber,,Blue,,,40.00,,lost.png,blue.png
goggles,,,,,,,,,,,,,,,,red-back.png,`;
  const report = await importSheet(t, sheet, { files });
  expect(report).toMatchObject({ products: 1, variants: 3, created: 1, errors: [] });
  expect(report.warnings.map(({ row, column }) => `${row} ${column}`)).toEqual([
    '2 ',
    '2 Variant Inventory Qty',
    '3 Variant Compare At Price',
    '3 Variant SKU',
    '4 Image Src',
    '4 Variant Inventory Qty',
    '4 Variant SKU',
  ]);
  const product = await stored(t, 'goggles');
  expect(product).toMatchObject({
    title: "Women's Peak™ Goggles",
    gender: 'women',
    sportTags: ['skiing'],
    priceMinor: 4000,
  });
  expect(variantsOf(product)).toMatchObject([
    { colour: 'Red, Amber', size: 'M', sku: '0042', priceMinor: null, compareAtMinor: 5000 },
    {
      colour: 'Red, Clear',
      size: 'M',
      priceMinor: 4500,
      compareAtMinor: null,
      stock: { warehouse: 3 },
    },
    { colour: 'Blue, Amber', size: 'L', sku: '' },
  ]);
  const [amber, clear, blue] = product.colourways.map(({ imagePaths }) => imagePaths);
  expect([amber[0], blue[0]].map(path => path === clear[0])).toEqual([true, false]);
  expect(amber).toHaveLength(2);
});

test("Shopify's newer headings load, and the age group makes a product a child's", async () => {
  const sheet = `Title,URL handle,Description,Status,SKU,Option1 name,Option1 value,Price,Inventory quantity,Google Shopping / Gender,Google Shopping / Age group
Mini Ball,mini-ball,Soft,Active,B1,Title,Default Title,9.99,7,Female,Toddler (1-5 years old)`;
  await importSheet(t, sheet);
  const product = await stored(t, 'mini-ball');
  expect(product).toMatchObject({ gender: 'kids', ageBands: ['baby'], status: 'live' });
  expect(variantsOf(product)).toMatchObject([
    { colour: '', size: 'One size', stock: { warehouse: 7 } },
  ]);
});

test('gender comes from the file, then its words, then the option, then is unisex', async () => {
  await importSheet(t, 'Title,Price,Gender\nA mens cap,5,women\nB womens cap,5,\nC cap,5,', {
    gender: 'men',
  });
  await importSheet(t, 'Title,Price\nD cap,5');
  const handles = ['a-mens-cap', 'b-womens-cap', 'c-cap', 'd-cap'];
  const products = await Promise.all(handles.map(handle => stored(t, handle)));
  expect(products.map(({ gender }) => gender)).toEqual(['women', 'women', 'men', 'unisex']);
});

test('only publishing puts a product on sale, and never one that is unpriced or marked a draft', async () => {
  const sheet = 'Title,Price,Status\nReady,5,active\nUnpriced,0,active\nHeld,5,draft';
  const statuses = () =>
    Promise.all(
      ['ready', 'unpriced', 'held'].map(async handle => (await stored(t, handle)).status),
    );
  expect(await importSheet(t, sheet, { publish: false })).toMatchObject({ products: 3, drafts: 3 });
  await importSheet(t, sheet);
  expect(await statuses()).toEqual(['live', 'draft', 'draft']);
  await importSheet(t, sheet, { publish: false });
  expect(await statuses()).toEqual(['live', 'draft', 'draft']);
});

test('a dry run reports what would happen and changes nothing', async () => {
  expect(await importSheet(t, 'Title,Price\nTrial,5', { dryRun: true })).toMatchObject({
    created: 1,
  });
  expect(await stored(t, 'trial')).toBeUndefined();
});

test('importing again updates in place, and missing rows and columns delete nothing', async () => {
  const before = await addProduct(t, {
    handle: 'kept',
    sizes: ['S', 'M'],
    materials: 'Wool',
    memberExclusive: true,
  });
  const report = await importSheet(
    t,
    'Handle,Colour,Size,Price\nkept,black,m,30.00\nkept,Black,L,25.00',
  );
  expect(report).toMatchObject({ created: 0, updated: 1 });
  const after = await stored(t, 'kept');
  expect(after).toMatchObject({
    id: before.id,
    title: before.title,
    materials: 'Wool',
    memberExclusive: true,
  });
  const [small, medium] = variantsOf(before);
  expect(variantsOf(after)).toMatchObject([
    small,
    { ...medium, priceMinor: 3000 },
    { size: 'L', priceMinor: null },
  ]);
});

test('an export imported after a sale does not bring the stock back, unless asked', async () => {
  const [{ id: variantId }] = variantsOf(await addProduct(t, { handle: 'sold', priceMinor: 6000 }));
  const sheet = await exported(t);
  const guest = await t.guest();
  await guest.ok('PUT /bag/lines/:variantId', { params: { variantId }, body: { quantity: 1 } });
  await guest.ok('POST /orders', {
    headers: { 'idempotency-key': 'one' },
    body: {
      fulfilment: 'delivery',
      email: 'buyer@example.com',
      address: {
        name: 'A B',
        line1: '1 High St',
        city: 'London',
        postcode: 'N1 1AA',
        country: 'GB',
      },
      expectedTotalMinor: 6000,
      payment: { method: 'card', token: 'test_ok' },
    },
  });
  const left = async () => variantsOf(await stored(t, 'sold'))[0].stock.warehouse;
  expect(await importSheet(t, sheet, { publish: false })).toMatchObject({
    created: 0,
    updated: 0,
    errors: [],
  });
  expect(await left()).toBe(4);
  await importSheet(t, sheet, { stock: true });
  expect(await left()).toBe(5);
});

test('exported cells never run as formulas, and import back as they were', async () => {
  await addProduct(t, {
    handle: 'tricky',
    region: 'JP',
    title: '=SUM(A1) &amp; "co"',
    description: '- <b>literal</b>\n+ more',
    colours: ['@Home'],
  });
  const sheet = await exported(t, 'JP');
  expect(
    parse(sheet, { bom: true })
      .flat()
      .filter(cell => /^[-=+@]/.test(cell)),
  ).toEqual([]);
  expect(await importSheet(t, sheet, { region: 'JP', stock: true })).toMatchObject({
    unchanged: 1,
    errors: [],
  });
});

test('the template imports, through the console', async () => {
  const merchandiser = await t.staff('merchandiser', { region: 'DE' });
  const body = new FormData();
  body.append(
    'sheet',
    new Blob([await merchandiser.ok('GET /staff/import/template')]),
    'template.csv',
  );
  body.append('pictures', new Blob([await picture('navy')]), 'Front.JPG');
  const report = await merchandiser.ok('POST /staff/import', { query: { publish: 'true' }, body });
  expect(report).toMatchObject({ products: 1, variants: 2, created: 1, errors: [] });
  expect((await stored(t, 'trail-jacket', 'DE')).colourways[0].imagePaths).toHaveLength(1);
  expect(String(await merchandiser.ok('GET /staff/export'))).toContain('TJ-NAVY-M');
});

test('pictures are downloaded only when asked, and never from a private address', async () => {
  const bytes = await picture('green');
  let requests = 0;
  const host = createServer((_, response) => {
    requests += 1;
    response.end(bytes);
  }).listen(0, '127.0.0.1');
  await once(host, 'listening');
  const url = `http://127.0.0.1:${host.address().port}/green.png`;
  const sheet = `Title,Price,Gender,Images\nRemote,5,men,${url}`;
  expect((await importSheet(t, sheet)).warnings[0].message).toMatch(/1 pictures are left out/);
  expect((await importSheet(t, sheet, { downloadImages: true })).warnings[0].message).toMatch(
    /private/,
  );
  expect(requests).toBe(0);
  expect(await imageDownloader({ allowIPAddressList: ['127.0.0.1'] })(url)).toEqual(bytes);
  host.close();
});
