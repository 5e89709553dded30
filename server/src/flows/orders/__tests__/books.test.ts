import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { NOTICE_PATH } from '../../../payments/gateway';
import { auditBooks } from '../../../testing/audit-books';
import {
  addCode,
  byCard,
  memberWithPoints,
  orderRequest,
  pointsOf,
  putLine,
  readOrder,
  sendOrder,
  stockOf,
} from '../../../testing/test-checkout';
import { addGoods } from '../../../testing/test-goods';
import { startTestShop } from '../../../testing/test-shop';

const STOCK = 6;
const POINTS = 1500;
const CODE_USES = 2;
const FIRST_STATUS = {
  test_ok: 'paid',
  test_declined: 'failed',
  test_challenge: 'pending',
  test_no_answer: 'pending',
  test_late: 'pending',
};

let t;
beforeAll(async () => {
  t = await startTestShop();
});
afterAll(() => t.close());

const ordering = fc.record({
  kind: fc.constant('order'),
  who: fc.nat(2),
  variant: fc.nat(1),
  quantity: fc.integer({ min: 1, max: 3 }),
  token: fc.constantFrom(...Object.keys(FIRST_STATUS), 'test_challenge'),
  points: fc.constantFrom(0, 400, 5000),
  withCode: fc.boolean(),
});
const onAnOrder = fc.record({
  kind: fc.constantFrom('repeat', 'notice', 'approve', 'decline', 'cancel'),
  back: fc.nat(2),
});
const waiting = fc.record({ kind: fc.constant('wait'), minutes: fc.constantFrom(1, 8, 15) });
const step = fc.oneof(
  { arbitrary: ordering, weight: 3 },
  { arbitrary: onAnOrder, weight: 3 },
  waiting,
);

/** The shop as it should behave, kept beside the real one. */
class Model {
  orders = [];

  constructor(shoppers, variantIds, code) {
    Object.assign(this, { shoppers, variantIds, code });
  }

  units(variant, status) {
    const matching = this.orders.filter(
      order => order.variant === variant && order.status === status,
    );
    return matching.reduce((sum, order) => sum + order.quantity, 0);
  }

  expectedRefusal({ who, withCode }) {
    const live = this.orders.filter(order => order.status !== 'failed');
    if (live.some(order => order.who === who && order.status === 'pending')) return 'order_pending';
    if (withCode && live.filter(order => order.withCode).length === CODE_USES)
      return 'promo_refused';
  }

  async order(choice) {
    const { who, variant, token, points, withCode } = choice;
    const client = this.shoppers[who];
    const quantity = Math.min(
      choice.quantity,
      STOCK - this.units(variant, 'paid') - this.units(variant, 'pending'),
    );
    await putLine(client, this.variantIds[1 - variant], 0);
    const line = await putLine(client, this.variantIds[variant], choice.quantity);
    if (quantity === 0) return expect(line.body.code).toBe('out_of_stock');

    const request = await orderRequest(client, {
      ...byCard(token),
      points,
      promoCode: withCode ? this.code : null,
    });
    const key = String(this.orders.length);
    const { body: placed } = await sendOrder(client, request, key);
    expect(placed.code).toBe(this.expectedRefusal(choice));
    if (placed.code) return;
    this.orders.push({
      ...choice,
      quantity,
      client,
      request,
      key,
      placed,
      status: FIRST_STATUS[token],
      age: 0,
    });
  }

  async wait({ minutes }) {
    t.clock.advance({ minutes });
    await t.sweep();
    for (const order of this.orders) {
      order.age += minutes;
      if (order.status === 'pending' && order.age >= 15) order.status = 'failed';
    }
  }

  async act({ kind, back }) {
    const order = this.orders.at(-1 - back);
    if (!order) return;
    const { client, placed } = order;
    const settle = status => (order.status = order.status === 'pending' ? status : order.status);
    if (kind === 'repeat') {
      expect((await sendOrder(client, order.request, order.key)).body.id).toBe(placed.id);
    } else if (kind === 'notice') {
      const { body, headers } = t.shop.gateway.noticeFor(placed.id);
      await t.app.inject({
        method: 'POST',
        url: NOTICE_PATH,
        body,
        headers: { ...headers, 'content-type': 'application/json' },
      });
    } else if (kind === 'cancel') {
      await client.ok('POST /orders/:id/payment/cancel', { params: { id: placed.id } });
      settle('failed');
    } else if (placed.paymentUrl) {
      await t.app.inject({ method: 'POST', url: `${placed.paymentUrl}/${kind}` });
      settle(kind === 'approve' ? 'paid' : 'failed');
    }
  }

  async compare() {
    for (const { client, placed, status } of this.orders)
      expect((await readOrder(client, placed)).status).toBe(status);
    for (const [variant, id] of this.variantIds.entries()) {
      expect(await stockOf(t, id)).toEqual({
        onHand: STOCK - this.units(variant, 'paid'),
        reserved: this.units(variant, 'pending'),
      });
    }
    for (const who of [0, 1]) {
      const moves = this.orders
        .filter(order => order.who === who && order.status !== 'failed')
        .map(
          ({ placed, status }) =>
            (status === 'paid' ? Math.floor(placed.totalMinor / 100) : 0) - placed.pointsRedeemed,
        );
      expect(await pointsOf(this.shoppers[who])).toBe(
        moves.reduce((sum, move) => sum + move, POINTS),
      );
    }
  }
}

test('random orders, declines, expiries and repeated notices keep every book in balance', async () => {
  const endings = new Set();
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 12, maxLength: 24 }), async steps => {
      const { variantIds } = await addGoods(t, {
        sizes: ['S', 'M'],
        priceMinor: 1999,
        stock: { warehouse: STOCK },
      });
      const shoppers = [
        await memberWithPoints(t, POINTS),
        await memberWithPoints(t, POINTS),
        await t.guest(),
      ];
      const model = new Model(shoppers, variantIds, await addCode(t, { totalLimit: CODE_USES }));
      for (const next of steps) {
        await (model[next.kind] ?? model.act).call(model, next);
        await model.compare();
      }
      for (const minutes of [15, 15]) await model.wait({ minutes });
      await model.compare();
      expect(await auditBooks(t.shop.db)).toEqual([]);
      for (const { client, placed } of model.orders)
        endings.add((await readOrder(client, placed)).failureReason);
    }),
    { seed: 2027, numRuns: 15, endOnFailure: true },
  );
  expect(endings).toEqual(new Set([null, 'declined', 'expired', 'cancelled', 'paidLate']));
});
