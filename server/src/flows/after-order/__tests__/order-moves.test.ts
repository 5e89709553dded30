import { describe, expect, it } from 'vitest';
import { issueVoucher, unspentVouchers } from '../../../modules/vouchers/vouchers';
import {
  addCode,
  memberWithPoints,
  pointsOf,
  readOrder,
  stockOf,
} from '../../../testing/test-checkout';
import { mailTo } from '../../../testing/test-mail';
import { cancel, deliver, move, moveThrough, TRACKING } from '../../../testing/test-returns';
import { AT_SOHO, buy, IN_GERMANY, useShopWithStaff } from './setting';

const t = useShopWithStaff();

const subjectsOf = async order => (await mailTo(t.shop, order.email)).map(mail => mail.subject);

describe('a delivery', () => {
  it('is packed, shipped with tracking and delivered, with one mail a step however often it is repeated', async () => {
    const { shopper, order } = await buy(t);
    await deliver(t.warehouse, order);
    const delivered = await readOrder(shopper, order);
    expect(delivered).toMatchObject({
      status: 'delivered',
      tracking: TRACKING,
      deliveredAt: '2027-03-01T09:00:00.000Z',
    });

    t.clock.advance({ days: 1 });
    await deliver(t.warehouse, order);
    expect(await readOrder(shopper, order)).toEqual(delivered);
    const mails = await mailTo(t.shop, order.email);
    expect(mails).toHaveLength(4);
    expect(mails.find(mail => mail.subject.endsWith('on its way')).text).toContain(TRACKING.url);
    expect(mails.find(mail => mail.subject.endsWith('delivered')).text).toContain(
      'until 31 March 2027',
    );
  });

  it.each(['shipped', 'delivered', 'readyForPickup'])('cannot go from paid to %s', async to => {
    const { order } = await buy(t);
    const { body } = await move(t.warehouse, order, to);
    expect(body).toMatchObject({ status: 409, code: 'move_refused', orderStatus: 'paid' });
  });

  it('ships only with a tracking number, and a link that is https', async () => {
    const order = await moveThrough(t.warehouse, (await buy(t)).order, 'packed');
    for (const tracking of [undefined, { ...TRACKING, url: 'javascript:alert(1)' }]) {
      expect((await move(t.warehouse, order, 'shipped', { tracking })).status).toBe(400);
    }
  });

  it('is announced in German in Germany', async () => {
    const { order } = await buy(t, IN_GERMANY);
    await deliver(t.warehouseDE, order);
    expect(await subjectsOf(order)).toContain(`Bestellung ${order.number} ist unterwegs`);
  });

  it('sends no news to a member who has switched it off', async () => {
    const { shopper, order } = await buy(t);
    await t.shop.db
      .updateTable('members')
      .set({ wantsOrderUpdates: false })
      .where('id', '=', shopper.id)
      .execute();
    await deliver(t.warehouse, order);
    expect(await subjectsOf(order)).toEqual([`Order ${order.number} is confirmed`]);
  });
});

describe('a pickup', () => {
  it('is collected with its code, which staff never see', async () => {
    const { order } = await buy(t, AT_SOHO);
    const ready = await move(t.associate, order, 'readyForPickup');
    expect(Object.keys(ready.body)).not.toContain('collectionCode');
    expect(Object.keys(ready.body)).not.toContain('key');
    const mail = (await mailTo(t.shop, order.email)).find(({ subject }) =>
      subject.includes('ready'),
    );
    expect(mail.text).toContain(order.collectionCode);

    const wrong = await move(t.associate, order, 'collected', { collectionCode: '000000' });
    expect(wrong.body.code).toBe('wrong_collection_code');
    expect((await move(t.associate, order, 'collected')).body.status).toBe('collected');
  });

  it('is cancelled and refunded 7 days after Ready', async () => {
    const { shopper, order, medium } = await buy(t, AT_SOHO);
    t.clock.set('2027-03-02T12:00:00Z');
    await move(t.associate, order, 'readyForPickup');
    t.clock.set('2027-03-09T11:59:59Z');
    await t.sweep();
    expect((await readOrder(shopper, order)).status).toBe('readyForPickup');

    t.clock.advance({ seconds: 1 });
    await Promise.all([t.sweep(), t.sweep()]);
    expect(await readOrder(shopper, order)).toMatchObject({
      status: 'cancelled',
      cancelReason: 'uncollected',
      refundedMinor: 3000,
    });
    expect(await stockOf(t, medium, 'gb-soho')).toEqual({ onHand: 10, reserved: 0 });
    expect((await move(t.associate, order, 'collected')).body.code).toBe('move_refused');
  });
});

describe('cancelling', () => {
  it('refunds, restocks and reverses points, voucher and code, once', async () => {
    const by = await memberWithPoints(t, 1000);
    const voucher = { memberId: by.id, currency: 'GBP', title: 'Five off', valueMinor: 500 };
    const voucherId = await issueVoucher(t.shop.db, voucher, t.clock.now());
    const promoCode = await addCode(t, { totalLimit: 1 });
    const { order, medium } = await buy(t, { by, quantity: 2, points: 1000, voucherId, promoCode });
    expect([order.totalMinor, await pointsOf(by)]).toEqual([3900, 39]);

    const answers = await Promise.all([
      cancel(by, order),
      cancel(by, order),
      move(t.warehouse, order, 'cancelled'),
    ]);
    expect(answers.map(({ body }) => body.status)).toEqual(Array(3).fill('cancelled'));
    await t.sweep();
    expect(await readOrder(by, order)).toMatchObject({
      paymentState: 'refunded',
      refundedMinor: 3900,
    });
    expect(await stockOf(t, medium)).toEqual({ onHand: 10, reserved: 0 });
    expect(await pointsOf(by)).toBe(1000);
    expect(await unspentVouchers(t.shop.db, by.id, 'GBP')).toMatchObject([{ id: voucherId }]);
    expect((await buy(t, { promoCode })).order.discountMinor).toBe(300);
    expect((await subjectsOf(order)).filter(subject => subject.includes('cancelled'))).toHaveLength(
      1,
    );
  });

  it.each([
    [{}, ['packed'], 409, 200],
    [{}, ['packed', 'shipped'], 409, 409],
    [AT_SOHO, ['readyForPickup'], 200, 200],
    [AT_SOHO, ['readyForPickup', 'collected'], 409, 409],
  ])(
    '%j after %j answers the shopper %i and staff %i',
    async (choices, steps, toShopper, toStaff) => {
      const { shopper, order } = await buy(t, choices);
      const staff = order.storeId ? t.associate : t.warehouse;
      await moveThrough(staff, order, ...steps);
      expect((await cancel(shopper, order)).status).toBe(toShopper);
      expect((await move(staff, order, 'cancelled')).status).toBe(toStaff);
    },
  );

  it('and packing at the same moment lets one of them through', async () => {
    const { shopper, order } = await buy(t);
    const answers = await Promise.all([cancel(shopper, order), move(t.warehouse, order, 'packed')]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it("needs the shopper's token or the link's key", async () => {
    const { order } = await buy(t, { by: t.guest() });
    expect((await cancel(await t.member(), order)).status).toBe(404);
    const byKey = key =>
      t.anyone.send('POST /orders/:id/cancel', { params: { id: order.id }, query: { key } });
    expect((await byKey('wrong')).status).toBe(404);
    expect((await byKey(order.key)).body.status).toBe('cancelled');
  });
});

describe('the queues', () => {
  const idsIn = async (staff, route, query) =>
    (await staff.ok(route, { query })).items.map(({ id }) => id);

  it("keep to the associate's store and the staff's region", async () => {
    const pickup = (await buy(t, AT_SOHO)).order;
    const delivery = (await buy(t)).order;
    const elsewhere = await t.staff('associate', { storeId: 'gb-manchester' });
    const admin = await t.staff('admin');
    expect(await idsIn(t.associate, 'GET /staff/pickups')).toContain(pickup.id);
    expect(await idsIn(admin, 'GET /staff/pickups')).toContain(pickup.id);
    expect(await idsIn(elsewhere, 'GET /staff/pickups', { q: pickup.number })).toEqual([]);
    expect(await idsIn(await t.staff('associate'), 'GET /staff/pickups')).toEqual([]);
    expect(await idsIn(t.warehouseDE, 'GET /staff/deliveries', { q: delivery.number })).toEqual([]);
    for (const [staff, order] of [
      [elsewhere, pickup],
      [t.warehouse, pickup],
      [t.associate, delivery],
      [t.warehouseDE, delivery],
    ]) {
      expect((await move(staff, order, 'cancelled')).status).toBe(404);
    }
  });

  it('find an order by its number, and a ready one by its code', async () => {
    const order = await moveThrough(t.associate, (await buy(t, AT_SOHO)).order, 'readyForPickup');
    for (const q of [order.number, `#${order.number}`, order.collectionCode]) {
      expect(await idsIn(t.associate, 'GET /staff/pickups', { q })).toContain(order.id);
    }
    expect(await idsIn(t.associate, 'GET /staff/pickups', { q: "100%'" })).toEqual([]);
  });

  it('come in pages, oldest first', async () => {
    const staff = await t.staff('associate', { region: 'DE', storeId: 'de-berlin' });
    const { order } = await buy(t, AT_SOHO);
    const { number: _, ...row } = await t.shop.db
      .selectFrom('orders')
      .selectAll()
      .where('id', '=', order.id)
      .executeTakeFirst();
    const ids = Array.from({ length: 35 }, (__, index) => `copy${index}`);
    const copy = { ...row, region: 'DE', storeId: 'de-berlin', shopperId: null, lines: '[]' };
    await t.shop.db
      .insertInto('orders')
      .values(ids.map(id => ({ ...copy, id })))
      .execute();
    const first = await staff.ok('GET /staff/pickups');
    const second = await staff.ok('GET /staff/pickups', { query: { cursor: first.nextCursor } });
    await t.shop.db.deleteFrom('orders').where('id', 'in', ids).execute();
    expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(ids);
    expect([first.items.length, second.nextCursor]).toEqual([30, null]);
  });
});
