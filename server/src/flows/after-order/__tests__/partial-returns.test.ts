import fc from 'fast-check';
import { expect, it } from 'vitest';
import { issueVoucher, unspentVouchers } from '../../../modules/vouchers/vouchers';
import {
  addCode,
  checkOut,
  memberWithPoints,
  pointsOf,
  readOrder,
  stockOf,
  withLine,
} from '../../../testing/test-checkout';
import { addGoods } from '../../../testing/test-goods';
import { askToReturn, deliver, readReturns, receive } from '../../../testing/test-returns';
import { useShopWithStaff } from './setting';

const t = useShopWithStaff();

const upTo = (max, min = 0) => fc.integer({ min, max });
const sum = amounts => amounts.reduce((total, amount) => total + amount, 0);

const purchases = fc.record({
  goods: fc.array(fc.tuple(fc.oneof(upTo(900, 1), upTo(15_000, 1)), upTo(3, 1)), {
    minLength: 1,
    maxLength: 3,
  }),
  percentOff: upTo(100, 1),
  benefits: fc.option(fc.record({ points: upTo(9000), valueMinor: upTo(3000, 1) }), { freq: 2 }),
});

const steps = fc.array(
  fc.record({
    item: fc.nat(),
    quantity: upTo(3, 1),
    missing: upTo(1),
    exchange: fc.boolean(),
    staysOpen: fc.boolean(),
  }),
  { maxLength: 6 },
);

async function purchase({ goods, percentOff, benefits }) {
  const shopper = await (benefits ? memberWithPoints(t, benefits.points) : t.guest());
  const variantIds = [];
  for (const [priceMinor, quantity] of goods) {
    const added = await addGoods(t, { priceMinor, sizes: ['M', 'L'] });
    variantIds.push(...added.variantIds);
    await withLine(shopper, added.variantId, quantity);
  }
  const voucher = {
    memberId: shopper.id,
    currency: 'GBP',
    title: 'Gift',
    valueMinor: benefits?.valueMinor,
  };
  const order = await checkOut(shopper, {
    promoCode: await addCode(t, { percentOff }),
    ...(benefits && {
      points: benefits.points,
      voucherId: await issueVoucher(t.shop.db, voucher, t.clock.now()),
    }),
  });
  return { shopper, variantIds, order: await deliver(t.warehouse, order) };
}

async function returnInParts(shopper, order, parts) {
  const open = [];
  for (const { item, quantity: wanted, missing, exchange, staysOpen } of parts) {
    const { returnable } = await readReturns(shopper, order);
    if (returnable.length === 0) break;
    const { variantId, otherSizes, quantity: held } = returnable[item % returnable.length];
    const quantity = Math.min(wanted, held);
    const exchangeVariantId = exchange ? otherSizes[0].variantId : null;
    const request = await askToReturn(shopper, order, [{ variantId, quantity, exchangeVariantId }]);
    const arrive = () => receive(t.warehouse, request, [quantity - missing]);
    if (staysOpen) open.unshift(arrive);
    else await arrive();
  }
  for (const arrive of open) await arrive();
  const { returnable } = await readReturns(shopper, order);
  if (returnable.length > 0)
    await receive(t.warehouse, await askToReturn(shopper, order, returnable));
}

it('refunds exactly what was paid, less the stated fees, over any sequence of partial returns', async () => {
  const holds = fc.asyncProperty(purchases, steps, async (terms, parts) => {
    const { shopper, order, variantIds } = await purchase(terms);
    await returnInParts(shopper, order, parts);
    await t.sweep();

    const { items, returnable } = await readReturns(shopper, order);
    const fees = items.map(({ refund }) => refund.feeMinor);
    expect(returnable).toEqual([]);
    expect(Math.max(...fees)).toBeLessThanOrEqual(terms.benefits ? 0 : 500);
    expect((await readOrder(shopper, order)).refundedMinor).toBe(order.totalMinor - sum(fees));
    for (const id of variantIds) expect(await stockOf(t, id)).toEqual({ onHand: 10, reserved: 0 });
    if (!terms.benefits) return;
    const vouchers = await unspentVouchers(t.shop.db, shopper.id, 'GBP');
    expect(sum(vouchers.map(voucher => voucher.valueMinor))).toBe(
      order.voucherMinor || terms.benefits.valueMinor,
    );
    expect(await pointsOf(shopper)).toBe(terms.benefits.points);
  });
  await fc.assert(holds, { seed: 2027, numRuns: 30 });
}, 120_000);
