import { inflateSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { takePoints } from '../../../modules/points/points-ledger';
import { issueVoucher, unspentVouchers } from '../../../modules/vouchers/vouchers';
import {
  addCode,
  ADDRESS,
  checkOut,
  memberWithPoints,
  pointsOf,
  quote,
  readOrder,
  stockOf,
  withLine,
} from '../../../testing/test-checkout';
import { addGoods } from '../../../testing/test-goods';
import { mailTo } from '../../../testing/test-mail';
import {
  askToReturn,
  deliver,
  move,
  moveThrough,
  readReturns,
  receive,
} from '../../../testing/test-returns';
import { buy, IN_GERMANY, useShopWithStaff } from './setting';

const t = useShopWithStaff();

async function delivered(choices) {
  const bought = await buy(t, choices);
  await deliver(bought.order.region === 'DE' ? t.warehouseDE : t.warehouse, bought.order);
  return bought;
}

describe('the return window', () => {
  it('acceptance 11: an order delivered 31 days ago cannot be returned', async () => {
    const { shopper, order, one } = await delivered();
    t.clock.advance({ days: 31 });
    expect(await readReturns(shopper, order)).toMatchObject({ canReturn: false, returnable: [] });
    expect(await askToReturn(shopper, order, one)).toMatchObject({
      code: 'returns_closed',
      lastReturnDay: '2027-03-31',
    });
  });

  it("runs to the end of day 30 in the region's zone, across a change of clocks", async () => {
    const { shopper, order } = await delivered(IN_GERMANY);
    t.clock.set('2027-03-31T21:59:59Z');
    expect((await readReturns(shopper, order)).canReturn).toBe(true);
    t.clock.advance({ seconds: 1 });
    expect((await readReturns(shopper, order)).canReturn).toBe(false);
  });

  it('opens on delivery', async () => {
    const { shopper, order, one } = await buy(t);
    await moveThrough(t.warehouse, order, 'packed', 'shipped');
    expect((await askToReturn(shopper, order, one)).code).toBe('returns_closed');
  });
});

describe('a refund', () => {
  it('is made of the frozen shares, and is what was shown first', async () => {
    const shoes = (await addGoods(t, { priceMinor: 12999 })).variantId;
    const tee = (await addGoods(t, { priceMinor: 3499 })).variantId;
    const member = await withLine(withLine(memberWithPoints(t, 2000), shoes), tee, 2);
    const order = await checkOut(member, {
      points: 2000,
      promoCode: await addCode(t, { percentOff: 15 }),
    });
    expect(order).toMatchObject({ totalMinor: 14997, pointsEarned: 149 });
    await deliver(t.warehouse, order);

    for (const [variantId, totalMinor, pointsBack, pointsRemoved] of [
      [tee, 2624, 350, 26],
      [shoes, 9749, 1300, 97],
      [tee, 2624, 350, 26],
    ]) {
      const lines = [{ variantId, quantity: 1 }];
      const before = await pointsOf(member);
      const shown = await member.ok('POST /orders/:id/returns/quote', {
        params: { id: order.id },
        body: { lines },
      });
      expect(shown).toMatchObject({ totalMinor, pointsBack, pointsRemoved, feeMinor: 0 });
      expect((await receive(t.warehouse, await askToReturn(member, order, lines))).refund).toEqual(
        shown,
      );
      expect(await pointsOf(member)).toBe(before + pointsBack - pointsRemoved);
    }
    await t.sweep();
    expect(await readOrder(member, order)).toMatchObject({
      refundedMinor: 14997,
      paymentState: 'refunded',
    });
    expect(await pointsOf(member)).toBe(2000);
  });

  it('covers only the units received, once, and the rest can still be sent', async () => {
    const { shopper, order, medium } = await delivered({ priceMinor: 2500, quantity: 3 });
    const request = await askToReturn(shopper, order, [{ variantId: medium, quantity: 3 }]);
    expect(request).toMatchObject({
      status: 'labelIssued',
      reason: '',
      number: `${order.number}-R1`,
    });
    expect((await receive(t.warehouse, request, [4])).code).toBe('invalid_request');
    expect((await receive(t.warehouseDE, request)).code).toBe('not_found');
    await Promise.all([receive(t.warehouse, request, [2]), receive(t.warehouse, request, [2])]);
    await t.sweep();
    expect((await readOrder(shopper, order)).refundedMinor).toBe(5000);
    expect((await stockOf(t, medium)).onHand).toBe(9);
    expect(await readReturns(shopper, order)).toMatchObject({
      items: [{ status: 'refunded' }],
      returnable: [{ quantity: 1 }],
    });
    const mails = (await mailTo(t.shop, order.email)).filter(mail =>
      mail.subject.includes('received return'),
    );
    expect(mails.map(mail => mail.text)).toEqual([
      expect.stringContaining('We are refunding £50.00'),
    ]);
  });

  it('is nothing when nothing arrives', async () => {
    const { shopper, order, one } = await delivered();
    const closed = await receive(t.warehouse, await askToReturn(shopper, order, one), [0]);
    expect(closed).toMatchObject({
      status: 'rejected',
      refund: { totalMinor: 0, pointsRemoved: 0 },
    });
  });

  it("takes a guest's fee once a request, and adds delivery to the last unit", async () => {
    const { order, medium } = await delivered({ by: t.guest(), priceMinor: 1500, quantity: 3 });
    const byLink = async quantity => {
      const body = { lines: [{ variantId: medium, quantity }] };
      const request = await t.anyone.ok('POST /orders/:id/returns', {
        params: { id: order.id },
        query: { key: order.key },
        body,
      });
      expect((await receive(t.warehouse, request)).refund).toEqual(request.refund);
      return request.refund;
    };
    expect(await byLink(2)).toMatchObject({
      goodsMinor: 3000,
      deliveryMinor: 0,
      feeMinor: 500,
      totalMinor: 2500,
    });
    expect(await byLink(1)).toMatchObject({
      goodsMinor: 1500,
      deliveryMinor: 500,
      feeMinor: 500,
      totalMinor: 1500,
    });
  });

  it('never goes below zero', async () => {
    const { shopper, order, one } = await delivered({
      by: t.guest(),
      priceMinor: 300,
      quantity: 2,
    });
    const { refund } = await receive(t.warehouse, await askToReturn(shopper, order, one));
    expect(refund).toMatchObject({ feeMinor: 300, totalMinor: 0 });
  });

  it('gives a voucher back only as a voucher', async () => {
    const by = await t.member();
    const voucher = { memberId: by.id, currency: 'GBP', title: 'Ten off', valueMinor: 1000 };
    const voucherId = await issueVoucher(t.shop.db, voucher, t.clock.now());
    const { order, one } = await delivered({ by, voucherId, quantity: 2 });
    const { refund } = await receive(t.warehouse, await askToReturn(by, order, one));
    expect(refund).toMatchObject({ totalMinor: 2500, voucherMinor: 500 });
    expect(await unspentVouchers(t.shop.db, by.id, 'GBP')).toMatchObject([{ valueMinor: 500 }]);
  });

  it('brings no voucher back once the account has gone, and its other vouchers end too', async () => {
    const by = await t.member();
    const voucher = { memberId: by.id, currency: 'GBP', title: 'Ten off', valueMinor: 1000 };
    const [voucherId] = await Promise.all(
      [1, 2].map(() => issueVoucher(t.shop.db, voucher, t.clock.now())),
    );
    const { order, one } = await delivered({ by, voucherId });
    const request = await askToReturn(by, order, one);
    await by.ok('DELETE /me');
    expect((await receive(t.warehouse, request)).refund.totalMinor).toBe(2000);
    expect(await unspentVouchers(t.shop.db, by.id, 'GBP')).toEqual([]);
  });

  it('may leave the balance negative, which blocks vouchers and points but not buying', async () => {
    const { shopper, order, one, large } = await delivered();
    const owner = { memberId: shopper.id, currency: 'GBP' };
    await takePoints(t.shop.db, { ...owner, points: 30 }, t.clock.now());
    const voucherId = await issueVoucher(
      t.shop.db,
      { ...owner, title: 'Five off', valueMinor: 500 },
      t.clock.now(),
    );
    await receive(t.warehouse, await askToReturn(shopper, order, one));
    expect(await pointsOf(shopper)).toBe(-30);
    await withLine(shopper, large);
    expect((await quote(shopper, { voucherId })).body.code).toBe('voucher_refused');
    expect(await checkOut(shopper, { points: 100 })).toMatchObject({
      status: 'paid',
      pointsRedeemed: 0,
    });
  });
});

describe('a request', () => {
  it('cannot name a unit twice, in one request or in two at once', async () => {
    const { shopper, order, one, large } = await delivered();
    expect((await askToReturn(shopper, order, [...one, ...one])).code).toBe('not_returnable');
    expect((await askToReturn(shopper, order, [{ variantId: large, quantity: 1 }])).code).toBe(
      'not_returnable',
    );
    expect((await askToReturn(await t.member(), order, one)).code).toBe('not_found');
    const both = await Promise.all([
      askToReturn(shopper, order, one),
      askToReturn(shopper, order, one),
    ]);
    expect(both.map(answer => answer.code ?? answer.status).sort()).toEqual([
      'labelIssued',
      'not_returnable',
    ]);
  });

  it('is made once for one key, and joins the queue', async () => {
    const { shopper, order, one } = await delivered({ quantity: 2 });
    const call = {
      params: { id: order.id },
      body: { lines: one },
      headers: { 'idempotency-key': 'one' },
    };
    const [first, second] = await Promise.all(
      [1, 2].map(() => shopper.ok('POST /orders/:id/returns', call)),
    );
    expect(second).toEqual(first);
    const found = await t.warehouse.ok('GET /staff/returns', {
      query: { q: first.number.toLowerCase() },
    });
    expect(found.items).toMatchObject([first]);
  });

  it("loses its reason with the member's account", async () => {
    const { shopper, order, one } = await delivered();
    const request = await askToReturn(shopper, order, one, { reason: 'My knee has got worse' });
    await shopper.ok('DELETE /me');
    expect(await receive(t.warehouse, request)).toMatchObject({
      reason: '',
      address: null,
      refund: { totalMinor: 3000 },
    });
  });
});

describe('the label', () => {
  /** The text of a one-page PDF in a built-in font. */
  function textOf(pdf) {
    const content = inflateSync(pdf.subarray(pdf.indexOf('stream\n') + 7)).toString();
    return [...content.matchAll(/\[(.*)\] TJ/g)].map(([, run]) =>
      Buffer.from(run.match(/(?<=<)\w+(?=>)/g).join(''), 'hex').toString('latin1'),
    );
  }

  it.each([
    ['Zoë Müller', 'Zoë Müller'],
    ['Łukasz Nguyễn', 'Lukasz Nguyen'],
    ['山田 太郎 🏃', '_'.repeat(36)],
    ['محمد) Tj', '_'.repeat(36)],
  ])('has the return address and number for %s', async (name, printed) => {
    const { shopper, order, one } = await delivered({ address: { ...ADDRESS, name } });
    const request = await askToReturn(shopper, order, one);
    const label = key =>
      t.anyone.send('GET /orders/:id/returns/:returnId/label', {
        params: { id: order.id, returnId: request.id },
        query: { key },
      });
    const { body, headers } = await label(order.key);
    expect(headers['content-type']).toBe('application/pdf');
    expect(textOf(body)).toEqual(
      expect.arrayContaining([
        `Return ${request.number}`,
        '12 Tanners Yard',
        'London E2 7DJ',
        printed,
      ]),
    );
    expect((await label('wrong')).status).toBe(404);
  });
});

describe('withdrawing from the contract', () => {
  const withdraw = (client, { id }) => client.send('POST /orders/:id/withdraw', { params: { id } });
  const confirmationOf = async order =>
    (await mailTo(t.shop, order.email)).find(mail => mail.text.includes('Dein Widerruf'));

  it('cancels an order that has not shipped, even a packed one, and is confirmed by email', async () => {
    const { shopper, order } = await buy(t, IN_GERMANY);
    await move(t.warehouseDE, order, 'packed');
    expect((await readReturns(shopper, order)).withdrawBy).toBe('cancel');
    expect((await withdraw(shopper, order)).body).toMatchObject({
      status: 'cancelled',
      cancelReason: 'withdrawal',
    });
    expect((await confirmationOf(order)).text).toContain('am 1. März 2027 um 10:00');
  });

  it('is a return from shipping to 14 days after delivery', async () => {
    const { shopper, order, one } = await buy(t, { ...IN_GERMANY, quantity: 3 });
    await moveThrough(t.warehouseDE, order, 'packed', 'shipped');
    const byReturn = () => askToReturn(shopper, order, one, { withdrawal: true });
    expect((await withdraw(shopper, order)).body.code).toBe('move_refused');
    expect(await byReturn()).toMatchObject({ withdrawal: true, refund: { totalMinor: 3000 } });
    expect((await confirmationOf(order)).text).toContain('/label?key=');

    await move(t.warehouseDE, order, 'delivered');
    t.clock.set('2027-03-15T22:59:59Z');
    expect((await byReturn()).status).toBe('labelIssued');
    t.clock.advance({ seconds: 1 });
    expect((await byReturn()).code).toBe('withdrawal_closed');
    expect(await readReturns(shopper, order)).toMatchObject({ withdrawBy: null, canReturn: true });
  });

  it("forgets a deleted account's address once its undelivered parcel is back whole", async () => {
    const { shopper, order, one } = await buy(t, IN_GERMANY);
    await moveThrough(t.warehouseDE, order, 'packed', 'shipped');
    const request = await askToReturn(shopper, order, one, { withdrawal: true });
    await shopper.ok('DELETE /me');
    const stored = t.shop.db.selectFrom('orders').select('address').where('id', '=', order.id);
    expect((await stored.executeTakeFirst()).address).toEqual(IN_GERMANY.address);
    await receive(t.warehouseDE, request);
    await t.sweep();
    expect((await stored.executeTakeFirst()).address).toBeNull();
  });

  it('is not offered outside the EU', async () => {
    const { shopper, order } = await buy(t);
    expect((await readReturns(shopper, order)).withdrawBy).toBeNull();
    expect((await withdraw(shopper, order)).body.code).toBe('withdrawal_closed');
  });
});
