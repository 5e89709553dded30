import { afterAll, afterEach, beforeAll, beforeEach, expect } from 'vitest';
import { auditBooks } from '../../../testing/audit-books';
import { checkOut, withLine } from '../../../testing/test-checkout';
import { addGoods } from '../../../testing/test-goods';
import { startTestShop } from '../../../testing/test-shop';

export const AT_SOHO = { fulfilment: 'pickup', storeId: 'gb-soho', address: null };

export const IN_GERMANY = {
  region: 'DE',
  address: { name: 'Jo Berg', line1: 'Weg 1', city: 'Berlin', postcode: '10119', country: 'DE' },
};

/** A shop with its staff for one test file. Each test starts on 1 March and must leave the books balanced. */
export function useShopWithStaff() {
  const t = {};
  beforeAll(async () => {
    Object.assign(t, await startTestShop());
    t.warehouse = await t.staff('fulfilment');
    t.warehouseDE = await t.staff('fulfilment', { region: 'DE' });
    t.associate = await t.staff('associate', { storeId: 'gb-soho' });
  });
  beforeEach(() => t.clock.set('2027-03-01T09:00:00Z'));
  afterEach(async () => {
    await t.sweep();
    expect(await auditBooks(t.shop.db)).toEqual([]);
  });
  afterAll(() => t.close());
  return t;
}

/** Orders size M of a new product that has 10 of M and L in the warehouse and in Soho. */
export async function buy(
  t,
  { by, quantity = 1, priceMinor = 3000, region = 'GB', ...choices } = {},
) {
  const stock = { warehouse: 10, ...(region === 'GB' && { 'gb-soho': 10 }) };
  const { variantIds } = await addGoods(t, { priceMinor, region, stock, sizes: ['M', 'L'] });
  const [medium, large] = variantIds;
  const shopper = await withLine(by ?? t.member({ region }), medium, quantity);
  const order = await checkOut(shopper, choices);
  expect(order).toMatchObject({ status: 'paid' });
  return { shopper, order, medium, large, one: [{ variantId: medium, quantity: 1 }] };
}
