import { expect, it } from 'vitest';
import { checkOut, pointsOf, readOrder, stockOf, withLine } from '../../../testing/test-checkout';
import { addGoods } from '../../../testing/test-goods';
import { mailTo } from '../../../testing/test-mail';
import {
  askToReturn,
  deliver,
  moveThrough,
  readReturns,
  receive,
  TRACKING,
} from '../../../testing/test-returns';
import { AT_SOHO, buy, useShopWithStaff } from './setting';

const t = useShopWithStaff();

async function readyToSwap(choices) {
  const bought = await buy(t, choices);
  const { shopper, order, medium, large } = bought;
  if (order.storeId) await moveThrough(t.associate, order, 'readyForPickup', 'collected');
  else await deliver(t.warehouse, order);
  const swap = (exchangeVariantId = large, quantity = 1) =>
    askToReturn(shopper, order, [{ variantId: medium, quantity, exchangeVariantId }]);
  return { ...bought, swap };
}

const sellOut = async variantId => checkOut(await withLine(t.guest(), variantId, 10));

it('reserves the new size, and sends it at no difference in price when the old one arrives', async () => {
  const { shopper, order, medium, large, swap } = await readyToSwap({ promoCode: 'TEN' });
  await t.shop.db
    .updateTable('variants')
    .set({ priceMinor: 9900 })
    .where('id', '=', large)
    .execute();
  const request = await swap();
  expect(request).toMatchObject({
    heldUntil: '2027-03-15T09:00:00.000Z',
    refund: { totalMinor: 0 },
  });
  expect(await stockOf(t, large)).toEqual({ onHand: 10, reserved: 1 });

  expect(await receive(t.warehouse, request)).toMatchObject({
    status: 'exchanged',
    tracking: TRACKING,
  });
  expect(await stockOf(t, large)).toEqual({ onHand: 9, reserved: 0 });
  expect(await stockOf(t, medium)).toEqual({ onHand: 10, reserved: 0 });
  expect(await pointsOf(shopper)).toBe(27);

  const returnOf = variantId => askToReturn(shopper, order, [{ variantId, quantity: 1 }]);
  expect((await returnOf(medium)).code).toBe('not_returnable');
  expect((await receive(t.warehouse, await returnOf(large))).refund).toMatchObject({
    totalMinor: 2700,
    pointsRemoved: 27,
  });
  expect((await returnOf(large)).code).toBe('not_returnable');
  expect((await stockOf(t, large)).onHand).toBe(10);
});

it('is only for another size of the same colourway', async () => {
  const { variantIds } = await addGoods(t, { colours: ['Red', 'Blue'], sizes: ['M', 'L'] });
  const [redMedium, redLarge, , blueLarge] = variantIds;
  const shopper = await withLine(withLine(t.member(), redMedium), blueLarge);
  const order = await deliver(t.warehouse, await checkOut(shopper));
  const red = (await readReturns(shopper, order)).returnable.find(item => item.colour === 'Red');
  expect(red.otherSizes).toEqual([{ variantId: redLarge, size: 'L', available: 10 }]);
  for (const exchangeVariantId of [redMedium, blueLarge, 'unknown']) {
    const answer = await askToReturn(shopper, order, [
      { variantId: redMedium, quantity: 1, exchangeVariantId },
    ]);
    expect(answer.fields).toMatchObject([{ path: 'lines.0.exchangeVariantId' }]);
  }
});

it('needs stock in the new size', async () => {
  const { shopper, order, large, swap } = await readyToSwap({ quantity: 2 });
  await checkOut(await withLine(t.guest(), large, 9));
  expect(await swap(large, 2)).toMatchObject({ code: 'exchange_unavailable', available: 1 });
  const rival = await withLine(t.guest(), large);
  const answers = await Promise.all([swap(), checkOut(rival)]);
  expect(answers.filter(answer => answer.code)).toHaveLength(1);
  expect((await readReturns(shopper, order)).returnable[0].otherSizes[0].available).toBe(0);
});

it('lets the new size go after 14 days, and still sends it if it is there', async () => {
  const { large, swap } = await readyToSwap();
  const request = await swap();
  t.clock.set('2027-03-15T08:59:59Z');
  await t.sweep();
  expect((await stockOf(t, large)).reserved).toBe(1);
  t.clock.advance({ seconds: 1 });
  await Promise.all([t.sweep(), t.sweep()]);
  expect((await stockOf(t, large)).reserved).toBe(0);
  expect((await receive(t.warehouse, request)).status).toBe('exchanged');
  expect(await stockOf(t, large)).toEqual({ onHand: 9, reserved: 0 });
});

it('refunds a late parcel whose new size has sold out, and says why', async () => {
  const { shopper, order, large, swap } = await readyToSwap();
  const request = await swap();
  t.clock.advance({ days: 15 });
  await t.sweep();
  await sellOut(large);
  await receive(t.warehouse, request);
  await t.sweep();
  expect((await readOrder(shopper, order)).refundedMinor).toBe(3000);
  expect((await mailTo(t.shop, order.email)).map(mail => mail.text).join()).toContain(
    'no longer available',
  );
});

it('sends only as many as arrived, and to the store for a pickup', async () => {
  const { order, large, swap } = await readyToSwap({ ...AT_SOHO, quantity: 2 });
  expect((await receive(t.warehouse, await swap(large, 2), [1])).store.id).toBe('gb-soho');
  expect(await stockOf(t, large)).toEqual({ onHand: 9, reserved: 0 });
  expect((await mailTo(t.shop, order.email)).map(mail => mail.text).join()).toContain(
    'on its way to Tarnway Soho',
  );
});

it('becomes a refund when the account, and so the address, is gone', async () => {
  const { shopper, large, swap } = await readyToSwap();
  const request = await swap();
  await shopper.ok('DELETE /me');
  expect((await receive(t.warehouse, request)).refund.totalMinor).toBe(3000);
  expect(await stockOf(t, large)).toEqual({ onHand: 10, reserved: 0 });
});
