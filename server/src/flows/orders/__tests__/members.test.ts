import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';
import { issueVoucher } from '../../../modules/vouchers/vouchers';
import { auditBooks } from '../../../testing/audit-books';
import {
  ADDRESS,
  byCard,
  checkOut,
  memberWithPoints,
  newEmail,
  pointsOf,
  quote,
  readOrder,
  withLine,
} from '../../../testing/test-checkout';
import { addGoods } from '../../../testing/test-goods';
import { startTestShop } from '../../../testing/test-shop';
import { signInByCode } from '../../../testing/test-sign-in';

let t;
beforeAll(async () => {
  t = await startTestShop();
});
afterEach(async () => expect(await auditBooks(t.shop.db)).toEqual([]));
afterAll(() => t.close());

const buying = async (client, priceMinor = 3000) =>
  withLine(client, (await addGoods(t, { priceMinor })).variantId);
const voucherFor = (member, valueMinor, currency = 'GBP') =>
  issueVoucher(
    t.shop.db,
    { memberId: member.id, currency, title: 'Thanks', valueMinor },
    t.clock.now(),
  );

describe('points', () => {
  test('acceptance 12: 120.00 earns 120, and at most 500 go on a 10.00 subtotal', async () => {
    const member = await memberWithPoints(t, 2000);
    expect((await checkOut(await buying(member, 12_000))).pointsEarned).toBe(120);
    expect(await pointsOf(member)).toBe(2120);

    await buying(member, 1000);
    expect((await quote(member, { points: 200 })).body).toMatchObject({
      pointsRedeemed: 200,
      totalMinor: 800,
    });
    expect(await checkOut(member, { points: 2000 })).toMatchObject({
      pointsRedeemed: 500,
      totalMinor: 500,
    });
    expect(await pointsOf(member)).toBe(2120 - 500 + 5);
  });

  test('are held while an order is pending, and come back when it fails', async () => {
    const member = await buying(memberWithPoints(t, 300));
    const { id } = await checkOut(member, { points: 300, ...byCard('test_challenge') });
    expect(await pointsOf(member)).toBe(0);
    for (const _ of [1, 2]) await member.ok('POST /orders/:id/payment/cancel', { params: { id } });
    expect(await pointsOf(member)).toBe(300);
  });

  test('are per currency, and a guest has none', async () => {
    const member = await memberWithPoints(t, 300);
    await member.ok('PUT /me/region', { body: { region: 'DE' } });
    expect(await pointsOf(member)).toBe(0);
    expect((await quote(await buying(t.guest()), { points: 300 })).body.pointsRedeemed).toBe(0);
  });

  test('each unit keeps its share of code and points', async () => {
    const member = await buying(memberWithPoints(t, 2000), 12_999);
    await withLine(member, (await addGoods(t, { priceMinor: 3499 })).variantId, 2);
    const { lines, totalMinor } = await checkOut(member, { promoCode: 'APP15', points: 2000 });
    expect(totalMinor).toBe(14_997);
    expect(lines.flatMap(line => line.units.map(unit => unit.paidMinor))).toEqual([
      9749, 2624, 2624,
    ]);
  });
});

describe('a voucher', () => {
  test('that covers everything needs no payment, calls no gateway, and works once', async () => {
    const member = await buying(t.member());
    const voucherId = await voucherFor(member, 5000);
    const order = await checkOut(member, { voucherId, payment: undefined });
    expect(order).toMatchObject({
      status: 'paid',
      voucherMinor: 3000,
      totalMinor: 0,
      paymentMethod: 'none',
    });
    expect(await t.shop.gateway.status(order.id)).toBeNull();
    expect((await quote(await buying(member), { voucherId })).body.code).toBe('voucher_refused');
  });

  test('comes back after a decline', async () => {
    const member = await buying(t.member());
    const voucherId = await voucherFor(member, 500);
    await checkOut(member, { voucherId, ...byCard('test_declined') });
    expect((await member.ok('GET /checkout')).vouchers).toMatchObject([{ id: voucherId }]);
  });

  test('is refused to others, in another currency, and below a balance of zero', async () => {
    const [member, indebted] = [await t.member(), await memberWithPoints(t, -1)];
    const refused = [
      [member, await voucherFor(indebted, 500)],
      [member, await voucherFor(member, 500, 'EUR')],
      [indebted, await voucherFor(indebted, 500)],
    ];
    for (const [client, voucherId] of refused) {
      expect((await quote(await buying(client), { voucherId })).body.code).toBe('voucher_refused');
    }
  });
});

test('a member’s card is remembered only with consent, and pays the next order', async () => {
  const member = await buying(t.member());
  await checkOut(member);
  expect((await member.ok('GET /checkout')).savedCard).toBeNull();

  const payment = { method: 'card', token: 'test_ok', saveCard: true };
  await checkOut(await buying(member), { payment, address: ADDRESS, saveAddress: true });
  const { savedCard, lastChoice } = await (await buying(member)).ok('GET /checkout');
  expect(savedCard).toEqual({ method: 'card', brand: 'Test card', last4: '4242' });
  expect(lastChoice).toMatchObject({ fulfilment: 'delivery', paymentMethod: 'card' });

  const again = {
    addressId: lastChoice.addressId,
    payment: { method: 'card', useSavedCard: true },
  };
  expect(await checkOut(member, again)).toMatchObject({ status: 'paid', address: ADDRESS });
  await member.ok('DELETE /me/saved-card');
  expect((await checkOut(await buying(member), again)).code).toBe('payment_method_refused');
});

describe('guest orders', () => {
  test('join the account when its email signs in, and the guest learns nothing', async () => {
    const email = newEmail();
    const member = await t.member({ email });
    const guest = await buying(t.guest());
    const order = await checkOut(guest, { email });
    expect(order).toMatchObject({ memberId: null, deliveryMinor: 500 });

    const { client } = await signInByCode(t, email);
    expect((await client.ok('GET /orders')).items).toMatchObject([
      { id: order.id, memberId: member.id },
    ]);
    expect(await readOrder(guest, order)).toEqual(order);
  });

  test('that are pending follow the shopper through sign-in', async () => {
    const guest = await buying(t.guest());
    const { id, paymentUrl } = await checkOut(guest, byCard('test_challenge'));
    const { client } = await signInByCode(t, newEmail(), { from: guest });
    expect((await client.ok('GET /bag')).pendingOrderId).toBe(id);
    await t.app.inject({ method: 'POST', url: `${paymentUrl}/approve` });
    expect((await readOrder(client, { id })).status).toBe('paid');
    expect((await client.ok('GET /bag')).lines).toEqual([]);
  });
});

test('a deleted account’s orders keep their amounts, lose the person, and never come back', async () => {
  const email = newEmail();
  const member = await buying(t.member({ email }));
  const failed = await checkOut(member, byCard('test_declined'));
  const open = await checkOut(member, { address: ADDRESS });
  const asGuest = await checkOut(await buying(t.guest()), { email });
  await member.ok('DELETE /me');

  const row = ({ id }) =>
    t.shop.db.selectFrom('orders').selectAll().where('id', '=', id).executeTakeFirst();
  const erased = { email: null, memberId: null, shopperId: null, card: null };
  expect(await row(failed)).toMatchObject({ ...erased, address: null, totalMinor: 3000 });
  expect(await row(open)).toMatchObject({ ...erased, address: ADDRESS });
  expect(await row(asGuest)).toMatchObject(erased);
  const byLink = { params: { id: open.id }, query: { key: open.key } };
  expect((await t.anyone.send('GET /orders/:id', byLink)).status).toBe(404);

  await t.shop.db
    .updateTable('orders')
    .set({ status: 'delivered' })
    .where('id', '=', open.id)
    .execute();
  await t.sweep();
  expect((await row(open)).address).toBeNull();
  expect((await (await signInByCode(t, email)).client.ok('GET /orders')).items).toEqual([]);
});

test('joining earns the region’s welcome bonus, once', async () => {
  await t.shop.db
    .updateTable('regions')
    .set({ welcomeBonusPoints: 250 })
    .where('code', '=', 'US')
    .execute();
  await t.sweep();
  const email = newEmail();
  for (const _ of [1, 2]) {
    expect((await signInByCode(t, email, { region: 'US' })).member.pointsBalance).toBe(250);
  }
});
