import { afterAll, beforeAll, beforeEach } from 'vitest';
import { addProduct } from '../../../testing/test-products';
import { startTestShop } from '../../../testing/test-shop';

export const NOW = '2027-03-01T09:00:00Z';

/** One shop for a file, emptied of products before each test. */
export function useCatalogue() {
  const shopping = {
    t: undefined,
    add: details => addProduct(shopping.t, details),
    list: query => shopping.t.anyone.ok('GET /products', { query: { region: 'GB', ...query } }),
    titles: async query => (await shopping.list(query)).items.map(card => card.title),
    page: ({ id }) => shopping.t.anyone.ok('GET /products/:id', { params: { id } }),
    async clear() {
      shopping.t.clock.set(NOW);
      for (const table of ['products', 'collections', 'categories', 'colourNames']) {
        await shopping.t.shop.db.deleteFrom(table).execute();
      }
    },
  };
  beforeAll(async () => {
    shopping.t = await startTestShop();
  });
  beforeEach(() => shopping.clear());
  afterAll(() => shopping.t.close());
  return shopping;
}

export const countsOf = facet =>
  Object.fromEntries(facet.map(({ value, count }) => [value, count]));

export const colourway = (name, ...variants) => ({
  name,
  variants: variants.map(variant => ({
    stock: { warehouse: 5 },
    ...(typeof variant === 'string' ? { size: variant } : variant),
  })),
});
