import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';
import { takePoints } from '../../../modules/points/points-ledger';
import { issueVoucher } from '../../../modules/vouchers/vouchers';
import { auditBooks } from '../../../testing/audit-books';
import { ShopProcess } from '../../../testing/shop-process';
import {
  addCode,
  byCard,
  checkOut,
  memberWithPoints,
  newEmail,
  orderRequest,
  pointsOf,
  sendOrder,
  stockOf,
  withLine,
} from '../../../testing/test-checkout';
import { TestClient } from '../../../testing/test-client';
import { TestClock } from '../../../testing/test-clock';
import { addGoods } from '../../../testing/test-goods';
import { startTestShop } from '../../../testing/test-shop';

const times = (count, make) =>
  Promise.all(Array.from({ length: count }, (_, index) => make(index)));

/** Lets a test client reach a server in another process. */
const overHttp = address => ({
  async inject({ method, url, headers, payload }) {
    const body = JSON.stringify(payload);
    const reply = await fetch(address + url, {
      method,
      body,
      headers: { ...headers, 'content-type': 'application/json' },
    });
    const parsed = await reply.json();
    return {
      statusCode: reply.status,
      headers: Object.fromEntries(reply.headers),
      json: () => parsed,
    };
  },
});

function tally(answers) {
  const counts = {};
  for (const { code, status } of answers)
    counts[code ?? status] = (counts[code ?? status] ?? 0) + 1;
  return counts;
}

describe.runIf(process.env.TEST_DATABASE_URL)('two server processes on one PostgreSQL', () => {
  let t, processes, servers;

  beforeAll(async () => {
    const clock = new TestClock();
    clock.set(new Date());
    t = await startTestShop({ clock });
    const env = {
      DATABASE_URL: t.databaseUrl,
      DATA_DIR: t.shop.settings.dataDir,
      RATE_LIMIT_PER_MINUTE: '0',
    };
    processes = [0, 1].map(() => new ShopProcess(['serve'], env));
    servers = await Promise.all(processes.map(async server => overHttp(await server.address())));
  });
  afterEach(async () => expect(await auditBooks(t.shop.db)).toEqual([]));
  afterAll(async () => {
    await Promise.all(processes.map(server => server.stop()));
    await t.close();
  });

  const via = (index, client) => new TestClient(servers[index % 2], client.token);

  /** Sends every order at once, to the two processes in turn. */
  const race = entries =>
    Promise.all(
      entries.map(
        async ({ client, request, key }, index) =>
          (await sendOrder(via(index, client), request, key)).body,
      ),
    );

  async function entry(shopper, variantId, choices) {
    const client = await withLine(shopper, variantId);
    return { client, request: await orderRequest(client, choices) };
  }

  async function charges() {
    const { db } = t.shop;
    return (
      await db.selectFrom('testPayments').select('id').where('status', '=', 'succeeded').execute()
    ).length;
  }

  async function raceCharging(entries) {
    const before = await charges();
    const answers = await race(entries);
    return { answers, outcomes: tally(answers), charged: (await charges()) - before };
  }

  test('500 shoppers for 20 pairs make 20 orders and 20 charges', async () => {
    const { variantId } = await addGoods(t, { stock: { warehouse: 20 } });
    const { answers, ...result } = await raceCharging(
      await times(500, () => entry(t.guest(), variantId)),
    );
    expect(result).toEqual({ outcomes: { paid: 20, out_of_stock: 480 }, charged: 20 });
    expect(answers.filter(answer => answer.available === 0)).toHaveLength(480);
    expect(await stockOf(t, variantId)).toEqual({ onHand: 0, reserved: 0 });
  }, 180_000);

  test('one order sent ten times at once is one order and one charge', async () => {
    const one = { ...(await entry(t.member(), (await addGoods(t)).variantId)), key: 'key' };
    const { answers, ...result } = await raceCharging(Array(10).fill(one));
    expect(result).toEqual({ outcomes: { paid: 10 }, charged: 1 });
    expect(new Set(answers.map(order => order.id)).size).toBe(1);
  });

  test('ten taps with ten keys buy the bag once', async () => {
    const one = await entry(t.guest(), (await addGoods(t)).variantId);
    expect(await raceCharging(Array(10).fill(one))).toMatchObject({
      outcomes: { paid: 1 },
      charged: 1,
    });
  });

  test('a one-use code has one winner, and the others are not charged', async () => {
    const promoCode = await addCode(t, { totalLimit: 1 });
    const entries = await times(12, async () =>
      entry(t.guest(), (await addGoods(t)).variantId, { promoCode }),
    );
    expect(await raceCharging(entries)).toMatchObject({
      outcomes: { paid: 1, promo_refused: 11 },
      charged: 1,
    });
  });

  test.each(['points', 'voucher'])(
    'one member’s %s, spent from two devices, has one winner',
    async benefit => {
      const { variantId } = await addGoods(t);
      const member = await memberWithPoints(t, 1000);
      const voucher = { memberId: member.id, currency: 'GBP', title: 'Thanks', valueMinor: 500 };
      const choices =
        benefit === 'points'
          ? { points: 1000 }
          : { voucherId: await issueVoucher(t.shop.db, voucher, t.clock.now()) };
      const { answers, charged } = await raceCharging(
        Array(8).fill(await entry(member, variantId, choices)),
      );
      const [winner, ...others] = answers.filter(answer => answer.status === 'paid');
      expect({ charged, others }).toEqual({ charged: 1, others: [] });
      expect(await pointsOf(member)).toBe(1000 - winner.pointsRedeemed + winner.pointsEarned);
    },
  );

  test('an order and a reward that want the same points have one winner', async () => {
    const { variantId } = await addGoods(t, { stock: { warehouse: 20 } });
    const winners = await times(20, async index => {
      const member = await memberWithPoints(t, 1000);
      const { request } = await entry(member, variantId, { points: 1000 });
      const spend = { memberId: member.id, currency: 'GBP', points: 1000 };
      const [{ body }, redeemed] = await Promise.all([
        sendOrder(via(index, member), request),
        sleep(index * 5).then(() => takePoints(t.shop.db, spend, t.clock.now())),
      ]);
      return `${body.code ?? body.status} ${redeemed}`;
    });
    for (const winner of winners) expect(['paid false', 'total_changed true']).toContain(winner);
  });

  test('a drop’s limit has one winner among guests with one email', async () => {
    const { variantIds } = await addGoods(t, { sizes: ['8', '9', '10'], drop: {} });
    const email = newEmail();
    const entries = await times(12, index => entry(t.guest(), variantIds[index % 3], { email }));
    expect(await raceCharging(entries)).toMatchObject({
      outcomes: { paid: 1, over_limit: 11 },
      charged: 1,
    });
  });

  test('bags that share lines in opposite orders, paid and declined, never deadlock', async () => {
    const { variantIds } = await addGoods(t, { sizes: ['S', 'M'], stock: { warehouse: 60 } });
    const entries = await times(60, index => {
      const shopper = withLine(
        index % 4 < 2 ? t.guest() : memberWithPoints(t, 100),
        variantIds[index % 2],
      );
      const card = byCard(index % 3 ? 'test_ok' : 'test_declined');
      return entry(shopper, variantIds[1 - (index % 2)], {
        ...card,
        points: 100,
        promoCode: index % 5 ? 'TEN' : null,
      });
    });
    expect(await raceCharging(entries)).toMatchObject({
      outcomes: { paid: 40, failed: 20 },
      charged: 40,
    });
  });

  test('a cancel against an approval ends one way or the other, with the books agreeing', async () => {
    const { variantId } = await addGoods(t, { stock: { warehouse: 20 } });
    const endings = await times(20, async () => {
      const guest = await withLine(t.guest(), variantId);
      const { id, paymentUrl } = await checkOut(guest, byCard('test_challenge'));
      const [{ status }] = await Promise.all([
        via(0, guest).ok('POST /orders/:id/payment/cancel', { params: { id } }),
        t.app.inject({ method: 'POST', url: `${paymentUrl}/approve` }),
      ]);
      return `${status} ${(await t.shop.gateway.status(id)).status}`;
    });
    for (const ending of endings) expect(['paid succeeded', 'failed cancelled']).toContain(ending);
  });
});
