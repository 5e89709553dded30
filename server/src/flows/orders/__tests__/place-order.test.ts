import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';
import { auditBooks } from '../../../testing/audit-books';
import {
  ADDRESS,
  byCard,
  checkOut,
  newEmail,
  orderRequest,
  quote,
  readOrder,
  sendOrder,
  stockOf,
  withLine,
} from '../../../testing/test-checkout';
import { addGoods, changeProduct } from '../../../testing/test-goods';
import { mailTo } from '../../../testing/test-mail';
import { startTestShop } from '../../../testing/test-shop';

let t;
beforeAll(async () => {
  t = await startTestShop();
});
afterEach(async () => expect(await auditBooks(t.shop.db)).toEqual([]));
afterAll(() => t.close());

const AT_SOHO = { fulfilment: 'pickup', storeId: 'gb-soho' };

async function guestWith(terms, quantity = 1) {
  const goods = await addGoods(t, terms);
  return { ...goods, guest: await withLine(t.guest(terms?.region), goods.variantId, quantity) };
}

test('a guest pays, the stock falls, the bag empties and a receipt is mailed', async () => {
  const { guest, variantId } = await guestWith({ title: 'Trail <Tee>', priceMinor: 2000 }, 2);
  const order = await checkOut(guest, { address: ADDRESS });
  expect(order).toMatchObject({
    status: 'paid',
    paymentState: 'paid',
    totalMinor: 4500,
    taxMinor: 750,
    returnFeeMinor: 500,
    pointsEarned: 0,
    deliveryDate: '2027-03-03',
    card: { last4: '4242' },
    lines: [{ variantId, title: 'Trail <Tee>', quantity: 2, unitPriceMinor: 2000 }],
  });
  expect(await readOrder(guest, order)).toEqual(order);
  expect(await stockOf(t, variantId)).toEqual({ onHand: 8, reserved: 0 });
  expect((await guest.ok('GET /bag')).lines).toEqual([]);

  const [mail, ...others] = await mailTo(t.shop, order.email);
  expect(others).toEqual([]);
  expect(mail.subject).toBe(`Order ${order.number} is confirmed`);
  for (const words of [
    'Total paid: £45.00',
    '3 March',
    'N1 9GU',
    `/orders/${order.id}?key=${order.key}`,
  ]) {
    expect(mail.text).toContain(words);
  }
  expect(mail.html).toContain('Trail &lt;Tee&gt;');
});

test('a German order is confirmed in German', async () => {
  const { guest } = await guestWith({ region: 'DE', priceMinor: 8995 });
  const order = await checkOut(guest, {
    address: { ...ADDRESS, postcode: '10115', country: 'DE' },
  });
  const [{ subject, text }] = await mailTo(t.shop, order.email);
  expect(subject).toBe(`Bestellung ${order.number} ist bestätigt`);
  expect(text).toMatch(/Bezahlt: 89,95\s€[^]*widerrufen/);
});

test('acceptance 6: delivery is free for a member and 5.00 for a guest under the threshold', async () => {
  const { guest, variantId } = await guestWith({ priceMinor: 4999 });
  const member = await withLine(t.member(), variantId);
  expect(await checkOut(member)).toMatchObject({ deliveryMinor: 0, totalMinor: 4999 });
  expect(await checkOut(guest)).toMatchObject({ deliveryMinor: 500, totalMinor: 5499 });
});

test('acceptance 7: a decline fails the order, returns the stock and keeps the bag', async () => {
  const { guest, variantId } = await guestWith({}, 2);
  const order = await checkOut(guest, byCard('test_declined'));
  expect(order).toMatchObject({
    status: 'failed',
    failureReason: 'declined',
    paymentState: 'void',
  });
  expect(await stockOf(t, variantId)).toEqual({ onHand: 10, reserved: 0 });
  expect((await guest.ok('GET /bag')).lines).toMatchObject([{ variantId, quantity: 2 }]);
  expect(await mailTo(t.shop, order.email)).toEqual([]);
  expect((await checkOut(guest)).status).toBe('paid');
});

test('an order keeps what it was sold as', async () => {
  const { guest, productId } = await guestWith({ title: 'Before' });
  const order = await checkOut(guest);
  await changeProduct(t, productId, { title: 'After', priceMinor: 1 });
  expect(await readOrder(guest, order)).toEqual(order);
});

describe('pickup', () => {
  test('draws on that store alone, costs nothing and has a code', async () => {
    const { guest, variantId } = await guestWith({ stock: { warehouse: 10, 'gb-soho': 1 } });
    const order = await checkOut(guest, AT_SOHO);
    expect(order).toMatchObject({ deliveryMinor: 0, address: null, store: { id: 'gb-soho' } });
    expect(order.collectionCode).toMatch(/^\d{6}$/);
    expect((await stockOf(t, variantId)).onHand).toBe(10);
    expect((await stockOf(t, variantId, 'gb-soho')).onHand).toBe(0);
    expect((await mailTo(t.shop, order.email))[0].text).toContain(order.collectionCode);
  });

  test('acceptance 9: a store without one line cannot be chosen, and names it', async () => {
    const { guest } = await guestWith({ stock: { 'gb-soho': 2, 'gb-manchester': 2 } });
    const { variantId } = await addGoods(t, { title: 'Cap', stock: { 'gb-manchester': 1 } });
    const { stores, delivery } = await (await withLine(guest, variantId)).ok('GET /checkout');
    expect(stores.filter(store => store.shortLines.length === 0)).toMatchObject([
      { id: 'gb-manchester' },
    ]);
    expect(stores.find(store => store.id === 'gb-soho').shortLines).toMatchObject([
      { title: 'Cap', available: 0 },
    ]);
    expect(delivery.shortLines).toHaveLength(2);
    expect(await checkOut(guest, AT_SOHO)).toMatchObject({ code: 'out_of_stock', variantId });
  });
});

describe('the idempotency key', () => {
  test('returns the same order, sent again or at once, and finds it after a kill', async () => {
    const { guest, variantId } = await guestWith();
    const request = await orderRequest(guest);
    const answers = await Promise.all([1, 2, 3].map(() => sendOrder(guest, request, 'key')));
    await withLine(guest, variantId);
    answers.push(
      await sendOrder(guest, Object.fromEntries(Object.entries(request).reverse()), 'key'),
    );
    const found = await guest.ok('GET /orders', { query: { idempotencyKey: 'key' } });
    expect(found.items).toMatchObject([{ status: 'paid' }]);
    for (const { body } of answers) expect(body).toEqual(found.items[0]);
    expect(await stockOf(t, variantId)).toEqual({ onHand: 9, reserved: 0 });
  });

  test('of a declined order returns that order, and charges nothing', async () => {
    const { guest } = await guestWith();
    const request = await orderRequest(guest, byCard('test_declined'));
    const first = await sendOrder(guest, request, 'key');
    expect((await sendOrder(guest, request, 'key')).body).toEqual(first.body);
    const { body } = await sendOrder(guest, { ...request, ...byCard('test_ok') }, 'key');
    expect(body).toMatchObject({ code: 'key_reused', orderId: first.body.id });
  });

  test('is not used up by a refusal, and belongs to its shopper', async () => {
    const { guest, variantId } = await guestWith({ priceMinor: 6000 });
    const request = await orderRequest(guest);
    const { body } = await sendOrder(guest, { ...request, expectedTotalMinor: 1 }, 'key');
    expect(body).toMatchObject({ status: 409, code: 'total_changed', quote: { totalMinor: 6000 } });
    const own = await sendOrder(guest, request, 'key');
    const other = await sendOrder(await withLine(t.guest(), variantId), request, 'key');
    expect([own.body.status, other.body.status]).toEqual(['paid', 'paid']);
    expect(other.body.id).not.toBe(own.body.id);
  });

  test('a new one is refused while an order is pending', async () => {
    const { guest } = await guestWith();
    const { id } = await checkOut(guest, byCard('test_challenge'));
    expect(await checkOut(guest)).toMatchObject({
      status: 409,
      code: 'order_pending',
      orderId: id,
    });
    expect((await guest.ok('GET /checkout')).pendingOrderId).toBe(id);
  });
});

describe('a refusal moves no stock and charges nothing', () => {
  test('a short line gives the count left, and its neighbour is not held', async () => {
    const { guest, variantId: plenty } = await guestWith();
    const { variantId } = await addGoods(t, { stock: { warehouse: 3 } });
    const request = await orderRequest(await withLine(guest, variantId, 3));
    await checkOut(await withLine(t.guest(), variantId, 2));
    const { body } = await sendOrder(guest, request);
    expect(body).toMatchObject({ status: 409, code: 'out_of_stock', variantId, available: 1 });
    expect(await stockOf(t, plenty)).toEqual({ onHand: 10, reserved: 0 });
    expect((await quote(guest)).body.shortLines).toMatchObject([{ variantId, available: 1 }]);
  });

  test('a price or a rule that changed after the quote', async () => {
    const { guest, productId } = await guestWith();
    const request = await orderRequest(guest);
    await changeProduct(t, productId, { priceMinor: 9900 });
    expect((await sendOrder(guest, request)).body.code).toBe('total_changed');
    await changeProduct(t, productId, { memberExclusive: true });
    expect((await checkOut(guest)).code).toBe('members_only');
  });

  test.each([
    ['no email', { email: undefined }, 'email'],
    ['no address', { address: undefined }, 'address'],
    [
      'an address abroad',
      { address: { ...ADDRESS, postcode: '10115', country: 'DE' } },
      'address.country',
    ],
    ['no store', { fulfilment: 'pickup' }, 'storeId'],
    ['a store abroad', { fulfilment: 'pickup', storeId: 'de-berlin' }, 'storeId'],
    ['no payment', { payment: undefined }, 'payment'],
    ['no token', { payment: { method: 'card' } }, 'payment.token'],
    ['a card number as the token', byCard('4242 4242 4242 4242'), 'payment.token'],
    ['negative points', { points: -5 }, 'points'],
  ])('%s', async (_, choices, path) => {
    const { guest } = await guestWith();
    const { body } = await sendOrder(guest, { ...(await orderRequest(guest)), ...choices });
    expect(body).toMatchObject({ status: 400, fields: [{ path }] });
    expect((await guest.ok('GET /orders')).items).toEqual([]);
  });

  test('an empty bag, a missing key, a forged total of 0, and someone else’s address', async () => {
    expect((await checkOut(await t.guest())).code).toBe('bag_empty');
    const member = await withLine(t.member(), (await addGoods(t)).variantId);
    const body = await orderRequest(member);
    expect((await member.send('POST /orders', { body })).body.fields[0].path).toBe(
      'idempotency-key',
    );
    expect((await checkOut(member, { expectedTotalMinor: 0 })).code).toBe('total_changed');
    const theirs = await (await t.member()).ok('POST /me/addresses', { body: ADDRESS });
    expect((await checkOut(member, { addressId: theirs.id })).code).toBe('not_found');
  });
});

describe('who sees an order', () => {
  test('its shopper and whoever has its link, and nobody else', async () => {
    const order = await checkOut((await guestWith()).guest);
    const params = { id: order.id };
    expect(await t.anyone.ok('GET /orders/:id', { params, query: { key: order.key } })).toEqual(
      order,
    );
    expect((await t.anyone.send('GET /orders/:id', { params })).status).toBe(401);
    const routes = [
      'GET /orders/:id',
      'POST /orders/:id/payment/resume',
      'POST /orders/:id/payment/cancel',
    ];
    for (const client of [t.anyone, await t.guest(), await t.member({ email: newEmail() })]) {
      for (const route of routes) {
        expect((await client.send(route, { params, query: { key: 'guess' } })).status).toBe(404);
      }
    }
  });

  test('the list is newest first, in pages', async () => {
    const { guest } = await guestWith();
    const placed = [];
    for (let count = 0; count < 22; count++)
      placed.unshift((await checkOut(guest, byCard('test_declined'))).id);
    const first = await guest.ok('GET /orders');
    const second = await guest.ok('GET /orders', { query: { cursor: first.nextCursor } });
    expect([...first.items, ...second.items].map(order => order.id)).toEqual(placed);
    expect(second).toMatchObject({ items: { length: 2 }, nextCursor: null });
  });
});
