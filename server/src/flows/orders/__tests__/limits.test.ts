import { addHours } from 'date-fns';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import {
  ADDRESS,
  byCard,
  checkOut,
  newEmail,
  pointsOf,
  putLine,
  readOrder,
  stockOf,
  withLine,
} from '../../../testing/test-checkout';
import { addGoods } from '../../../testing/test-goods';
import { mailTo } from '../../../testing/test-mail';
import { startTestShop } from '../../../testing/test-shop';
import { signInByCode } from '../../../testing/test-sign-in';

let t;
beforeAll(async () => {
  t = await startTestShop();
});
afterAll(() => t.close());

const IN_SOHO = { stock: { warehouse: 100, 'gb-soho': 100 } };
const ON_COLLECTION = {
  fulfilment: 'pickup',
  storeId: 'gb-soho',
  payment: { method: 'payOnCollection' },
};
const hoursFromNow = hours => addHours(t.clock.now(), hours);

describe('a drop', () => {
  test('acceptance 8: in early access a member buys while a guest waits', async () => {
    const drop = {
      access: 'membersEarly',
      memberEarlyAt: hoursFromNow(-1),
      startsAt: hoursFromNow(1),
    };
    const { variantId } = await addGoods(t, { drop });
    const guest = await t.guest();
    expect((await checkOut(await withLine(t.member(), variantId))).status).toBe('paid');
    expect((await putLine(guest, variantId)).body.code).toBe('not_started');
    t.clock.advance({ hours: 1 });
    expect((await checkOut(await withLine(guest, variantId))).status).toBe('paid');
  });

  test('that is for members, or only in the app, refuses others', async () => {
    const forMembers = await addGoods(t, { drop: { access: 'members' } });
    const { variantId } = await addGoods(t, { drop: { appOnly: true } });
    const guest = await t.guest();
    expect((await putLine(guest, forMembers.variantId)).body.code).toBe('members_only');
    const outsideApp = { params: { variantId }, body: { quantity: 1 } };
    expect((await guest.send('PUT /bag/lines/:variantId', outsideApp)).body.code).toBe('app_only');
    expect((await checkOut(await withLine(guest, variantId))).status).toBe('paid');
  });

  test('is limited across sizes and across orders that did not fail', async () => {
    const [nine, ten] = (await addGoods(t, { sizes: ['9', '10'], drop: {} })).variantIds;
    const member = await t.member();
    expect((await putLine(member, nine, 2)).body.lines).toMatchObject([
      { quantity: 1, notices: [{ kind: 'limit', limit: 1 }] },
    ]);
    expect((await putLine(member, ten)).body).toMatchObject({ code: 'over_limit', limit: 1 });
    expect((await checkOut(member, byCard('test_declined'))).status).toBe('failed');
    expect((await checkOut(member)).status).toBe('paid');
    expect((await putLine(member, ten)).body.code).toBe('over_limit');
  });

  test('counts guests by mailbox and by door, however they are written', async () => {
    const { variantId } = await addGoods(t, { drop: {} });
    const tryAs = async choices => checkOut(await withLine(t.guest(), variantId), choices);
    expect((await tryAs({ email: 'sam.lee@gmail.com', address: ADDRESS })).status).toBe('paid');
    expect((await tryAs({ email: 'SamLee+2@googlemail.com' })).code).toBe('over_limit');
    const sameDoor = { ...ADDRESS, name: 'Other', line1: '4, MILL  lane', postcode: 'n19gu' };
    expect((await tryAs({ address: sameDoor })).code).toBe('over_limit');
    expect((await tryAs({})).status).toBe('paid');
  });

  test('never tells a guest what a member bought, but counts a guest order once it is theirs', async () => {
    const { variantId } = await addGoods(t, { drop: {} });
    const [email, joiner] = [newEmail(), newEmail()];
    await checkOut(await withLine(t.member({ email }), variantId), { address: ADDRESS });
    expect(
      (await checkOut(await withLine(t.guest(), variantId), { email, address: ADDRESS })).status,
    ).toBe('paid');

    await checkOut(await withLine(t.guest(), variantId), { email: joiner });
    const { client } = await signInByCode(t, joiner);
    expect((await putLine(client, variantId)).body.code).toBe('over_limit');
  });

  test('that sold out comes back when a hold is released', async () => {
    const { variantId } = await addGoods(t, { drop: {}, stock: { warehouse: 1 } });
    await checkOut(await withLine(t.guest(), variantId), byCard('test_no_answer'));
    const guest = await t.guest();
    expect((await putLine(guest, variantId)).body.code).toBe('out_of_stock');
    t.clock.advance({ minutes: 15 });
    await t.sweep();
    expect((await putLine(guest, variantId)).status).toBe(200);
  });

  test('that has ended is an ordinary product', async () => {
    const { variantId } = await addGoods(t, { drop: { endsAt: hoursFromNow(1) } });
    t.clock.advance({ hours: 1 });
    expect((await putLine(await t.guest(), variantId, 3)).body.itemCount).toBe(3);
  });
});

describe('paying later', () => {
  test('takes the stock, earns nothing yet, calls no gateway and never lapses', async () => {
    const { variantId } = await addGoods(t, IN_SOHO);
    const member = await withLine(t.member(), variantId);
    const order = await checkOut(member, ON_COLLECTION);
    expect(order).toMatchObject({ status: 'paid', paymentState: 'due', paidAt: null });
    t.clock.advance({ hours: 1 });
    await t.sweep();
    expect(await readOrder(member, order)).toEqual(order);
    expect(await stockOf(t, variantId, 'gb-soho')).toEqual({ onHand: 99, reserved: 0 });
    expect(await pointsOf(member)).toBe(0);
    expect(await t.shop.gateway.status(order.id)).toBeNull();
    expect((await mailTo(t.shop, order.email))[0].text).toContain('To pay on collection');
  });

  test('needs its own fulfilment, a region that offers it, and no drop', async () => {
    const guest = await withLine(t.guest(), (await addGoods(t, IN_SOHO)).variantId);
    for (const method of ['payOnCollection', 'payOnDelivery', 'none']) {
      expect(await checkOut(guest, { payment: { method } })).toMatchObject({
        code: 'payment_method_refused',
        offered: ['card', 'wallet'],
      });
    }
    await withLine(guest, (await addGoods(t, { ...IN_SOHO, drop: {} })).variantId);
    expect((await checkOut(guest, ON_COLLECTION)).code).toBe('payment_method_refused');
  });

  test('is limited to three orders and ten units of a product for a shopper', async () => {
    const { variantId } = await addGoods(t, IN_SOHO);
    const guest = await t.guest();
    const order = async (quantity, choices = ON_COLLECTION) => {
      const { code, status } = await checkOut(await withLine(guest, variantId, quantity), choices);
      return code ?? status;
    };
    expect([
      await order(7),
      await order(4),
      await order(1),
      await order(1),
      await order(1),
    ]).toEqual(['paid', 'too_many_unpaid', 'paid', 'paid', 'too_many_unpaid']);
    expect(await order(10, {})).toBe('paid');
  });
});

describe('one network address with many tokens', () => {
  let limited;
  beforeAll(async () => {
    limited = await startTestShop({ env: { RATE_LIMIT_PER_MINUTE: '6000' } });
  });
  afterAll(() => limited.close());

  async function outcome(variantIds, quantity, choices) {
    const guest = await limited.guest();
    for (const id of variantIds) await withLine(guest, id, quantity);
    const { code, status } = await checkOut(guest, choices);
    return code ?? status;
  }

  test('holds at most ten unpaid units of a product, while paid orders are not counted', async () => {
    const { variantIds } = await addGoods(limited, IN_SOHO);
    for (const _ of [1, 2]) expect(await outcome(variantIds, 10)).toBe('paid');
    expect(await outcome(variantIds, 6, byCard('test_no_answer'))).toBe('pending');
    expect(await outcome(variantIds, 4, ON_COLLECTION)).toBe('paid');
    expect(await outcome(variantIds, 1, byCard('test_no_answer'))).toBe('too_many_unpaid');
    limited.clock.advance({ minutes: 15 });
    await limited.sweep();
    expect(await outcome(variantIds, 6, byCard('test_no_answer'))).toBe('pending');
  });

  test('can place a large order, but not over and over', async () => {
    const { variantIds } = await addGoods(limited, { ...IN_SOHO, sizes: ['S', 'M'] });
    const outcomes = [];
    for (let count = 0; count < 6; count++) outcomes.push(await outcome(variantIds, 6));
    expect(outcomes).toEqual([...Array(5).fill('paid'), 'rate_limited']);
  });
});
