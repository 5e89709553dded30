import { expect, it } from 'vitest';
import { pointsOf, readOrder, stockOf } from '../../../testing/test-checkout';
import { mailTo } from '../../../testing/test-mail';
import {
  askToReturn,
  cancel,
  move,
  moveThrough,
  readReturns,
  receive,
  takePayment,
} from '../../../testing/test-returns';
import { AT_SOHO, buy, IN_GERMANY, useShopWithStaff } from './setting';

const t = useShopWithStaff();

const ON_COLLECTION = { ...AT_SOHO, payment: { method: 'payOnCollection' } };
const ON_DELIVERY = { ...IN_GERMANY, payment: { method: 'payOnDelivery' } };

const owedFor = async (staff, order) =>
  (await staff.ok('GET /staff/refunds')).items.filter(
    refund => refund.orderNumber === order.number,
  );
const payOut = (staff, { id }) => staff.send('POST /staff/refunds/:id/paid', { params: { id } });

it('is not collected until staff record the payment, which earns the points once', async () => {
  const { shopper, order } = await buy(t, ON_COLLECTION);
  await move(t.associate, order, 'readyForPickup');
  const ready = (await mailTo(t.shop, order.email)).find(mail => mail.subject.includes('ready'));
  expect(ready.text).toContain('To pay on collection: £30.00');
  expect((await move(t.associate, order, 'collected')).body.code).toBe('payment_due');
  expect(await pointsOf(shopper)).toBe(0);

  await Promise.all([takePayment(t.associate, order), takePayment(t.associate, order)]);
  expect(await pointsOf(shopper)).toBe(30);
  expect((await move(t.associate, order, 'collected')).body).toMatchObject({
    status: 'collected',
    paymentState: 'paid',
  });
});

it('is not delivered until staff record the payment', async () => {
  const order = await moveThrough(
    t.warehouseDE,
    (await buy(t, ON_DELIVERY)).order,
    'packed',
    'shipped',
  );
  expect((await move(t.warehouseDE, order, 'delivered')).body.code).toBe('payment_due');
  await takePayment(t.warehouseDE, order);
  expect((await move(t.warehouseDE, order, 'delivered')).body.status).toBe('delivered');
});

it('refunds nothing when cancelled while due, and then takes no payment', async () => {
  const { shopper, order, medium } = await buy(t, ON_COLLECTION);
  expect((await cancel(shopper, order)).body).toMatchObject({
    paymentState: 'void',
    refundedMinor: 0,
  });
  expect(await owedFor(t.warehouse, order)).toEqual([]);
  expect(await pointsOf(shopper)).toBe(0);
  expect((await stockOf(t, medium, 'gb-soho')).onHand).toBe(10);
  expect((await takePayment(t.associate, order)).body.code).toBe('move_refused');
});

it('has its refunds recorded by staff and never sent to the gateway', async () => {
  const { shopper, order, one } = await buy(t, ON_COLLECTION);
  await takePayment(t.associate, order);
  await moveThrough(t.associate, order, 'readyForPickup', 'collected');
  await receive(t.warehouse, await askToReturn(shopper, order, one));
  await t.sweep();
  expect((await readReturns(shopper, order)).items[0].status).toBe('received');
  const [owed] = await owedFor(t.warehouse, order);
  expect(owed.amountMinor).toBe(3000);
  expect((await payOut(t.warehouseDE, owed)).status).toBe(404);

  await Promise.all([payOut(t.warehouse, owed), payOut(t.warehouse, owed)]);
  expect(await readOrder(shopper, order)).toMatchObject({
    paymentState: 'refunded',
    refundedMinor: 3000,
  });
  expect((await readReturns(shopper, order)).items[0].status).toBe('refunded');
  expect(await owedFor(t.warehouse, order)).toEqual([]);
});

it("does not let staff record a card's refund", async () => {
  const { shopper, order } = await buy(t);
  await cancel(shopper, order);
  const refund = await t.shop.db
    .selectFrom('refunds')
    .select('id')
    .where('orderId', '=', order.id)
    .executeTakeFirst();
  expect(await owedFor(t.warehouse, order)).toEqual([]);
  expect((await payOut(t.warehouse, refund)).status).toBe(404);
});

it('refunds nothing for a parcel that is withdrawn from and comes back unpaid', async () => {
  const { shopper, order, medium } = await buy(t, { ...ON_DELIVERY, quantity: 2 });
  await moveThrough(t.warehouseDE, order, 'packed', 'shipped');
  const request = await askToReturn(shopper, order, [{ variantId: medium, quantity: 2 }], {
    withdrawal: true,
  });
  expect((await receive(t.warehouseDE, request, [1])).code).toBe('payment_due');
  expect((await receive(t.warehouseDE, request)).refund).toMatchObject({
    totalMinor: 0,
    pointsRemoved: 0,
  });
  expect((await readOrder(shopper, order)).paymentState).toBe('void');
  expect((await stockOf(t, medium)).onHand).toBe(10);
  const shipped = await t.warehouseDE.ok('GET /staff/deliveries', { query: { status: 'shipped' } });
  expect(shipped.items).toEqual([]);
});
