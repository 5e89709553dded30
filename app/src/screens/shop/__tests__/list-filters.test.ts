import { AGE_BANDS, LONGEST_SEARCH, listQuerySchema, RANGES, SORTS } from '@shop/contract';
import {
  LONGEST_TEXT,
  paramsFor,
  readFilters,
  requestFor,
  SHOP_RANGES,
  SORT_ORDERS,
  UNFILTERED,
  without,
} from '../list-filters';
import { typedAmount } from '../price-bounds';

describe('filters in a link', () => {
  it('come back as they were written, a comma in a size included', () => {
    const filters = {
      ...UNFILTERED,
      gender: 'kids',
      size: ['other:1,5 kg', 'kidsShoes:2'],
      ageBand: [...AGE_BANDS],
      minPrice: 0,
      reduced: true,
      sort: 'price-desc',
    };
    expect(readFilters(paramsFor(filters))).toEqual(filters);
  });

  it.each([
    { gender: 'cats', sort: 'sideways', ageBand: 'teen' },
    { minPrice: '9000', maxPrice: '100' },
    { minPrice: '-1', maxPrice: '1e99' },
    { colour: 'x'.repeat(10_000), size: Array.from({ length: 500 }, (_, n) => n).join(',') },
    { sport: ['yoga', 'golf'], size: ',,' },
  ])('are never refused by the server, however the link was edited (%#)', params => {
    const request = { ...requestFor(readFilters(params)), region: 'GB' };
    expect(listQuerySchema.safeParse(request).error).toBeUndefined();
  });

  it('drop both bounds with the price', () => {
    const filters = readFilters({ minPrice: '100', maxPrice: '900', colour: 'red' });
    expect({ ...filters, ...without(['price']) }).toEqual(readFilters({ colour: 'red' }));
  });

  it("use the contract's ranges, orders and limit", () => {
    expect([SHOP_RANGES, SORT_ORDERS, LONGEST_TEXT]).toEqual([RANGES, SORTS, LONGEST_SEARCH]);
  });
});

it.each([
  ['19.99', 'GBP', 1999],
  ['19,9', 'EUR', 1990],
  ['13200', 'JPY', 13200],
  ['1,000', 'GBP', NaN],
  ['cheap', 'GBP', NaN],
  [' ', 'GBP', undefined],
])('a price typed as "%s" in %s is %s minor units', (text, currency, minor) => {
  expect(typedAmount(text, currency)).toBe(minor);
});
