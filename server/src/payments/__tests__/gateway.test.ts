import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { buildServer } from '../../http/build-server';
import { byCard, checkOut, withLine } from '../../testing/test-checkout';
import { TestClient } from '../../testing/test-client';
import { addGoods } from '../../testing/test-goods';
import { startTestShop } from '../../testing/test-shop';
import { gatewayChecks } from '../conformance';
import { openGateway } from '../open-gateway';
import { tokenOrigins } from '../payment-methods';
import { TestGateway } from '../test-gateway/test-gateway';

const TOKENS = { success: 'test_ok', decline: 'test_declined', challenge: 'test_challenge' };

let t, samples;
beforeAll(async () => {
  t = await startTestShop();
  samples = {
    region: { code: 'GB', currency: 'GBP' },
    method: 'card',
    token: outcome => TOKENS[outcome],
    notice: orderId => t.shop.gateway.noticeFor(orderId),
  };
});
afterAll(() => t.close());

describe('the test gateway', () => {
  test.each(gatewayChecks)('$name', ({ run }) =>
    expect(run(t.shop.gateway, samples)).resolves.toBeUndefined(),
  );

  test('turns its published numbers into tokens, and no other', async () => {
    const [{ tokenUrl, testCards, test: isTest }] = (await (await t.guest()).ok('GET /checkout'))
      .paymentMethods;
    expect([isTest, testCards.length, tokenUrl.startsWith('/api')]).toEqual([true, 5, false]);
    const card = {
      number: testCards[0].number,
      expiryMonth: 3,
      expiryYear: 2027,
      securityCode: '123',
    };
    const post = async change =>
      (
        await t.app.inject({ method: 'POST', url: tokenUrl, payload: { ...card, ...change } })
      ).json();
    expect(await post()).toEqual({ token: 'test_ok' });
    expect((await post({ number: '5555555555554444' })).field).toBe('number');
    expect((await post({ expiryMonth: 2 })).field).toBe('expiryYear');
    expect((await post({ securityCode: '1' })).field).toBe('securityCode');
  });

  test('declines a token that it never gave, and its records outlive a restart', async () => {
    const guest = await withLine(t.guest(), (await addGoods(t)).variantId);
    const { id } = await checkOut(guest, byCard('made_up'));
    expect((await (await openGateway(t.shop)).status(id)).status).toBe('declined');
  });
});

describe('the conformance checks catch a gateway that', () => {
  const real = TestGateway.prototype;
  test.each([
    [
      'charges every repeat',
      'makes one intent',
      {
        createIntent(request) {
          return real.createIntent.call(this, { ...request, orderId: String(Math.random()) });
        },
      },
    ],
    [
      'refunds every repeat',
      'refunds in parts',
      {
        refund(request) {
          return real.refund.call(this, { ...request, refundId: String(Math.random()) });
        },
      },
    ],
    [
      'believes any notice',
      'reads its own notices',
      { readNotice: async ({ body }) => JSON.parse(body) },
    ],
    ['cannot cancel', 'names the page', { cancel: real.status }],
  ])('%s', async (_, rule, faults) => {
    const faulty = Object.assign(Object.create(t.shop.gateway), faults);
    await expect(
      gatewayChecks.find(({ name }) => name.startsWith(rule)).run(faulty, samples),
    ).rejects.toThrow();
  });
});

describe('a live shop', () => {
  async function liveShop(source) {
    const paymentGateway = source && join(t.shop.settings.dataDir, `gateway-${source.length}.mjs`);
    if (source) await writeFile(paymentGateway, source);
    const settings = { ...t.shop.settings, paymentGateway, publicUrl: 'https://shop.example.com' };
    const shop = { ...t.shop, settings, identity: { ...t.shop.identity, mode: 'live' } };
    return { ...shop, gateway: await openGateway(shop) };
  }

  async function guestOf(shop) {
    const { variantId } = await addGoods(t, { stock: { warehouse: 5, 'gb-soho': 5 } });
    return withLine(new TestClient(buildServer(shop), (await t.guest()).token), variantId);
  }

  const moduleWith = extra => `export default ({ noticeUrl }) => ({ ${extra}
    methods: () => [{ id: 'card', label: 'Card', tokenUrl: 'https://pay.example.com/tokens' }],
    createIntent: async ({ amountMinor, returnUrl }) =>
      ({ id: noticeUrl + ' ' + returnUrl, status: 'succeeded', amountMinor, refundedMinor: 0 }),
    status() {}, cancel() {}, refund() {}, readNotice() {},
  });`;

  test('has no test gateway, and sells by pay on collection', async () => {
    const shop = await liveShop();
    const guest = await guestOf(shop);
    expect((await guest.ok('GET /checkout')).paymentMethods).toMatchObject([
      { id: 'payOnCollection' },
    ]);
    expect((await checkOut(guest)).code).toBe('payment_method_refused');
    expect(
      (await buildServer(shop).inject({ method: 'POST', url: '/test-gateway/tokens' })).statusCode,
    ).toBe(404);
    const later = {
      fulfilment: 'pickup',
      storeId: 'gb-soho',
      payment: { method: 'payOnCollection' },
    };
    expect((await checkOut(guest, later)).status).toBe('paid');
  });

  test('takes cards through the operator’s module, which is given the shop’s own addresses', async () => {
    const shop = await liveShop(moduleWith(''));
    const { id, status, paymentIntentId } = await checkOut(await guestOf(shop));
    expect(status).toBe('paid');
    expect(paymentIntentId).toBe(
      `https://shop.example.com/payment-notices https://shop.example.com/confirmation/${id}`,
    );
    expect(tokenOrigins(shop)).toEqual(['https://pay.example.com']);
  });

  test('refuses a module that is a test or is incomplete', async () => {
    await expect(liveShop(moduleWith('test: true,'))).rejects.toThrow(
      'does not use a test gateway',
    );
    await expect(liveShop('export default () => ({ methods() {} })')).rejects.toThrow(
      'lacks createIntent',
    );
  });
});
