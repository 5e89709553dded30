import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { addProduct, productInput, saveAll } from '../../../testing/test-products';
import { startTestShop } from '../../../testing/test-shop';
import { readProducts } from '../read-products';

let t;
beforeAll(async () => {
  t = await startTestShop();
});
afterAll(() => t.close());

const variantsOf = product => product.colourways.flatMap(colourway => colourway.variants);
const reread = async ({ id }) => (await readProducts(t.shop.db, 'GB', { ids: [id] }))[0];
const outcomeOf = async (input, options) => (await saveAll(t, [input], options))[0].outcome;

test('saving the same input, or what was read back, changes nothing', async () => {
  const input = productInput({
    category: ['Clothing', 'Tops'],
    colours: ['Red', 'Blue'],
    sizes: ['large', 's', 's'],
    reduction: {
      priceMinor: 2000,
      startsAt: '2027-03-01T00:00:00+01:00',
      endsAt: '2027-04-01T00:00:00Z',
    },
  });
  const [saved] = await saveAll(t, [input]);
  expect(saved.outcome).toBe('created');
  t.clock.advance({ days: 1 });
  expect(await outcomeOf(input, { stock: 'all' })).toBe('unchanged');
  const stored = await reread(saved);
  expect(stored).toMatchObject({ category: ['Clothing', 'Tops'], version: 1 });
  expect(stored.colourways[0].variants.map(variant => variant.size)).toEqual(['S', 'S', 'L']);
  expect(await outcomeOf(stored, { stock: 'all' })).toBe('unchanged');
});

test('a variant that is left out is retired, and comes back with its id and stock', async () => {
  const first = await addProduct(t, { sizes: ['S', 'M'] });
  const { handle } = first;
  expect(variantsOf(await addProduct(t, { handle, sizes: ['M'] }))).toEqual([variantsOf(first)[1]]);
  expect(variantsOf(await addProduct(t, { handle, sizes: ['S', 'M'], stock: {} }))).toEqual(
    variantsOf(first),
  );
  expect(await outcomeOf(productInput({ handle, sizes: ['M'] }), { keepMissing: true })).toBe(
    'unchanged',
  );
});

test('a renamed colourway keeps its variants by their SKUs', async () => {
  const colourways = name => [{ name, variants: [{ size: 'M', sku: 'KEPT-1' }] }];
  const first = await addProduct(t, { colourways: colourways('Gray') });
  const second = await addProduct(t, { handle: first.handle, colourways: colourways('Grey') });
  expect(second.colourways.map(({ name }) => name)).toEqual(['Grey']);
  expect(variantsOf(second)).toEqual(variantsOf(first));
});

test('stock applies to new variants only unless asked, keeps reservations and is in the ledger', async () => {
  const product = await addProduct(t);
  const [{ id }] = variantsOf(product);
  const recount = productInput({ handle: product.handle, stock: { warehouse: 1, 'gb-soho': 4 } });
  expect(await outcomeOf(recount)).toBe('unchanged');
  await t.shop.db.updateTable('stock').set({ reserved: 2 }).where('variantId', '=', id).execute();
  expect(await outcomeOf(recount, { stock: 'all' })).toBe('updated');
  expect(variantsOf(await reread(product))[0].stock).toEqual({ warehouse: 2, 'gb-soho': 4 });
  const { rows } =
    await sql`select sum("onHandDelta") from "stockMoves" where "variantId" = ${id}`.execute(
      t.shop.db,
    );
  expect(rows).toEqual([{ sum: 6 }]);
});

test('a product with nothing priced stays a draft, and is new from when it goes live', async () => {
  const draft = await addProduct(t, { priceMinor: 0 });
  expect(draft).toMatchObject({ status: 'draft', liveAt: null });
  t.clock.advance({ days: 3 });
  expect(await addProduct(t, { handle: draft.handle })).toMatchObject({
    status: 'live',
    liveAt: t.clock.now().toISOString(),
  });
});

test('a dry run reports and writes nothing', async () => {
  const [saved] = await saveAll(t, [productInput()], { dryRun: true });
  expect(saved.outcome).toBe('created');
  expect(await reread(saved)).toBeUndefined();
});

test.each([
  [[{ title: '' }], /title/],
  [[{ stock: { nowhere: 1 } }], /no store "nowhere"/],
  [[{ handle: 'twice' }, { handle: 'twice' }], /given twice/],
  [
    [
      {
        reduction: {
          priceMinor: 2500,
          startsAt: '2027-03-01T00:00:00Z',
          endsAt: '2027-04-01T00:00:00Z',
        },
      },
    ],
    /below the price/,
  ],
])('refuses %j', async (details, message) => {
  await expect(saveAll(t, details.map(productInput))).rejects.toThrow(message);
});
