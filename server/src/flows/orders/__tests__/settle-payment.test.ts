import { afterAll, afterEach, beforeAll, describe, expect, test, vi } from 'vitest';
import { NOTICE_PATH } from '../../../payments/gateway';
import { auditBooks } from '../../../testing/audit-books';
import {
  addCode,
  byCard,
  checkOut,
  memberWithPoints,
  orderRequest,
  pointsOf,
  putLine,
  quote,
  readOrder,
  sendOrder,
  stockOf,
  withLine,
} from '../../../testing/test-checkout';
import { addGoods } from '../../../testing/test-goods';
import { mailTo } from '../../../testing/test-mail';
import { startTestShop } from '../../../testing/test-shop';

let t, gateway;
beforeAll(async () => {
  t = await startTestShop({ env: { PAYMENT_TIMEOUT_MS: '1500' } });
  gateway = t.shop.gateway;
  t.app.log.level = 'silent';
});
afterEach(async () => {
  vi.restoreAllMocks();
  expect(await auditBooks(t.shop.db)).toEqual([]);
});
afterAll(() => t.close());

async function guestWithBag() {
  const { variantId } = await addGoods(t);
  return { variantId, guest: await withLine(t.guest(), variantId) };
}

async function placed(choices) {
  const { guest, variantId } = await guestWithBag();
  const order = await checkOut(guest, choices);
  const call = action =>
    guest.send(`POST /orders/:id/payment/${action}`, { params: { id: order.id } });
  return { guest, variantId, order, call, reread: () => readOrder(guest, order) };
}

async function after(duration) {
  t.clock.advance(duration);
  await t.sweep();
}

const post = (url, payload, headers) => t.app.inject({ method: 'POST', url, payload, headers });
const notify = ({ body, headers }) =>
  post(NOTICE_PATH, body, { ...headers, 'content-type': 'application/json' });
const failing = call => vi.spyOn(gateway, call).mockRejectedValue(new Error('Connection reset'));

describe('the gateway’s page', () => {
  test('is labelled as a test, runs no script, and approving it pays the order', async () => {
    const { guest, order, variantId, reread } = await placed(byCard('test_challenge'));
    expect(order).toMatchObject({ status: 'pending', expiresAt: expect.any(String) });
    expect(await stockOf(t, variantId)).toEqual({ onHand: 10, reserved: 1 });
    const page = await t.app.inject(order.paymentUrl);
    expect(page.body).toContain('Test payment');
    expect(page.headers['content-security-policy']).toContain("default-src 'none'");

    const addedSince = (await addGoods(t)).variantId;
    await putLine(guest, addedSince);
    expect((await post(`${order.paymentUrl}/approve`)).headers.location).toBe(
      `/confirmation/${order.id}`,
    );
    expect(await reread()).toMatchObject({ status: 'paid', paymentUrl: null, expiresAt: null });
    expect((await guest.ok('GET /bag')).lines).toMatchObject([{ variantId: addedSince }]);
  });

  test('takes a wallet’s decline, and leads back to the phone app', async () => {
    const { order, reread } = await placed({ payment: { method: 'wallet', returnTo: 'app' } });
    const { headers } = await post(`${order.paymentUrl}/decline`);
    expect(headers.location).toBe(`sportswearshop://confirmation/${order.id}`);
    await post(`${order.paymentUrl}/approve`);
    expect(await reread()).toMatchObject({ status: 'failed', failureReason: 'declined' });
  });

  test('cannot be reached from the order’s id alone', async () => {
    const { order } = await placed(byCard('test_challenge'));
    expect((await post(`/test-gateway/pay/${order.id}/guess/approve`)).statusCode).toBe(404);
  });
});

describe('a notice', () => {
  test('is refused unless the gateway signed those bytes', async () => {
    const { order, reread } = await placed(byCard('test_challenge'));
    await gateway.changePending(order.id, { status: 'succeeded' });
    const notice = gateway.noticeFor(order.id);
    for (const forged of [
      { headers: {} },
      { headers: gateway.noticeFor('other').headers },
      { body: '' },
    ]) {
      expect((await notify({ ...notice, ...forged })).statusCode).toBe(403);
    }
    expect((await reread()).status).toBe('pending');

    const answers = await Promise.all([notice, notice, gateway.noticeFor('unknown')].map(notify));
    expect(answers.map(answer => answer.statusCode)).toEqual([200, 200, 200]);
    expect((await reread()).status).toBe('paid');
    expect(await mailTo(t.shop, order.email)).toHaveLength(1);
  });

  test('of a decline, twice, gives stock, points and code back once', async () => {
    const { variantId } = await addGoods(t);
    const member = await withLine(memberWithPoints(t, 400), variantId);
    const promoCode = await addCode(t, { totalLimit: 1 });
    const { id } = await checkOut(member, { promoCode, points: 400, ...byCard('test_challenge') });
    expect((await quote(member, { promoCode })).body.reason).toBe('usedUp');
    await gateway.changePending(id, { status: 'declined' });
    await Promise.all([notify(gateway.noticeFor(id)), notify(gateway.noticeFor(id))]);
    await after({ minutes: 15 });
    expect(await pointsOf(member)).toBe(400);
    expect(await stockOf(t, variantId)).toEqual({ onHand: 10, reserved: 0 });
    expect((await quote(member, { promoCode })).status).toBe(200);
  });
});

describe('the hold', () => {
  test('lasts to minute 15 and no longer', async () => {
    const { guest, variantId, reread } = await placed(byCard('test_no_answer'));
    await after({ minutes: 14, seconds: 59 });
    expect((await reread()).status).toBe('pending');
    await after({ seconds: 1 });
    expect(await reread()).toMatchObject({ status: 'failed', failureReason: 'expired' });
    expect(await stockOf(t, variantId)).toEqual({ onHand: 10, reserved: 0 });
    expect(await guest.ok('GET /bag')).toMatchObject({ itemCount: 1, pendingOrderId: null });
  });

  test('ends with a question to the gateway, so what was paid while the shop was down stays paid', async () => {
    const { order, reread } = await placed(byCard('test_challenge'));
    await gateway.changePending(order.id, { status: 'succeeded' });
    await after({ hours: 3 });
    expect((await reread()).status).toBe('paid');
  });

  test('can be given up, unless the money has been taken', async () => {
    const waiting = await placed(byCard('test_challenge'));
    expect((await waiting.call('cancel')).body).toMatchObject({
      status: 'failed',
      failureReason: 'cancelled',
    });
    const taken = await placed(byCard('test_challenge'));
    await gateway.changePending(taken.order.id, { status: 'succeeded' });
    expect((await taken.call('cancel')).body.status).toBe('paid');
    expect((await taken.call('cancel')).body.status).toBe('paid');
  });
});

test('a payment that succeeds too late is refunded in full, once, and the shopper is told', async () => {
  const { order, variantId, reread } = await placed(byCard('test_late'));
  await after({ minutes: 15 });
  expect(await reread()).toMatchObject({ status: 'failed', paymentState: 'void' });

  const refund = failing('refund');
  await after({ minutes: 1 });
  await notify(gateway.noticeFor(order.id));
  expect(await reread()).toMatchObject({ failureReason: 'paidLate', paymentState: 'paid' });
  refund.mockRestore();
  await after({ minutes: 1 });
  expect(await reread()).toMatchObject({
    status: 'failed',
    paymentState: 'refunded',
    refundedMinor: order.totalMinor,
  });
  expect(await stockOf(t, variantId)).toEqual({ onHand: 10, reserved: 0 });
  expect(await mailTo(t.shop, order.email)).toMatchObject([
    { subject: expect.stringContaining('refunding') },
  ]);
});

test.each([
  ['a card', 0, {}],
  [
    'payment on collection',
    1,
    { fulfilment: 'pickup', storeId: 'gb-soho', payment: { method: 'payOnCollection' } },
  ],
])(
  'an order by %s that was cut off before its last step is finished by the sweep',
  async (_, transactionsBefore, choices) => {
    const { variantId } = await addGoods(t, { stock: { warehouse: 1, 'gb-soho': 1 } });
    const member = await withLine(t.member(), variantId);
    const begin = t.shop.db.transaction.bind(t.shop.db);
    const spy = vi.spyOn(t.shop.db, 'transaction');
    if (transactionsBefore > 0) spy.mockImplementationOnce(begin);
    spy.mockImplementationOnce(() => {
      throw new Error('Connection terminated');
    });
    expect((await checkOut(member, choices)).status).toBe(503);
    await after({ seconds: 30 });
    expect((await member.ok('GET /orders')).items).toMatchObject([{ status: 'paid' }]);
  },
);

describe('a gateway that fails', () => {
  test('by hanging leaves the order pending, and resuming sends the payment', async () => {
    vi.spyOn(gateway, 'createIntent').mockReturnValueOnce(new Promise(() => {}));
    const { order, call } = await placed();
    expect(order).toMatchObject({ status: 'pending', paymentIntentId: null });
    await after({ minutes: 2 });
    expect(await gateway.status(order.id)).toBeNull();
    expect((await call('resume')).body.status).toBe('paid');
  });

  test('after taking the money is caught up with by the sweep', async () => {
    const charge = gateway.createIntent.bind(gateway);
    vi.spyOn(gateway, 'createIntent').mockImplementationOnce(async request => {
      await charge(request);
      throw new Error('Connection reset');
    });
    const { order, reread } = await placed();
    expect(order.status).toBe('pending');
    await after({ seconds: 30 });
    expect((await reread()).status).toBe('paid');
  });

  test('is tried again by the same key', async () => {
    const { guest } = await guestWithBag();
    const request = await orderRequest(guest);
    const down = failing('createIntent');
    const { body: first } = await sendOrder(guest, request, 'key');
    down.mockRestore();
    expect((await sendOrder(guest, request, 'key')).body).toMatchObject({
      id: first.id,
      status: 'paid',
    });
  });

  test('blocks a cancel but not the release, and money found later goes back', async () => {
    const { order, variantId, call, reread } = await placed(byCard('test_challenge'));
    await gateway.changePending(order.id, { status: 'succeeded' });
    for (const name of ['status', 'cancel']) failing(name);
    expect((await call('cancel')).body.code).toBe('gateway_unavailable');
    expect((await notify(gateway.noticeFor(order.id))).statusCode).toBe(503);
    await after({ minutes: 15 });
    expect(await stockOf(t, variantId)).toEqual({ onHand: 10, reserved: 0 });
    vi.restoreAllMocks();
    await after({ minutes: 1 });
    expect((await reread()).paymentState).toBe('refunded');
  });

  test('by charging after the shopper has cancelled ends in a refund', async () => {
    const { guest } = await guestWithBag();
    const charge = gateway.createIntent.bind(gateway);
    vi.spyOn(gateway, 'createIntent').mockImplementationOnce(async request => {
      await guest.ok('POST /orders/:id/payment/cancel', { params: { id: request.orderId } });
      return charge(request);
    });
    const order = await checkOut(guest);
    expect(order).toMatchObject({ status: 'failed', failureReason: 'paidLate' });
    await t.sweep();
    expect((await readOrder(guest, order)).paymentState).toBe('refunded');
  });
});
