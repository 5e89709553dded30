import { MOST_BAG_LINES } from '@shop/contract';
import { addHours } from 'date-fns';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { checkOut, newEmail, putLine, withLine } from '../../../testing/test-checkout';
import { addGoods, changeProduct } from '../../../testing/test-goods';
import { startTestShop } from '../../../testing/test-shop';
import { signInByCode } from '../../../testing/test-sign-in';

let t;
beforeAll(async () => {
  t = await startTestShop();
});
afterAll(() => t.close());

const linesOf = async client => (await client.ok('GET /bag')).lines;

describe('quantities', () => {
  test('acceptance 5: asking for 4 of 3 caps the line and says how many are left', async () => {
    const { variantId } = await addGoods(t, { stock: { warehouse: 3 } });
    const member = await t.member();
    const line = { quantity: 3, blocked: false, notices: [{ kind: 'onlyLeft', available: 3 }] };
    expect((await putLine(member, variantId, 4)).body.lines).toMatchObject([line]);
    expect(await linesOf(member)).toMatchObject([line]);
    expect((await putLine(member, variantId, 2)).body.lines[0].notices).toEqual([]);
  });

  test('the cap is the best single location, not their sum', async () => {
    const stock = { warehouse: 1, 'gb-soho': 2, 'gb-manchester': 2 };
    const { variantId } = await addGoods(t, { stock });
    const { body } = await putLine(await t.guest(), variantId, 5);
    expect(body.lines).toMatchObject([{ quantity: 2, maxQuantity: 2, pickupOnly: true }]);
  });

  test('an order has at most 10 of a line by default', async () => {
    const { variantId } = await addGoods(t, { stock: { warehouse: 50 } });
    const { body } = await putLine(await t.guest(), variantId, 11);
    expect(body.lines).toMatchObject([{ quantity: 10, notices: [{ kind: 'limit', limit: 10 }] }]);
  });

  test('a sold-out size is refused', async () => {
    const { variantId } = await addGoods(t, { stock: { warehouse: 0 } });
    const { body } = await putLine(await t.guest(), variantId);
    expect(body).toMatchObject({ status: 409, code: 'out_of_stock', available: 0 });
  });

  test('a replayed edit changes nothing more, and 0 removes', async () => {
    const { variantId } = await addGoods(t);
    const guest = await withLine(withLine(t.guest(), variantId, 2), variantId, 2);
    expect(await guest.ok('GET /bag')).toMatchObject({ itemCount: 2 });
    for (const _ of [1, 2]) expect((await putLine(guest, variantId, 0)).body.lines).toEqual([]);
  });

  test('edits to different lines can be sent at once', async () => {
    const { variantIds } = await addGoods(t, { sizes: ['S', 'M', 'L', 'XL'] });
    const guest = await t.guest();
    await Promise.all(variantIds.map(id => putLine(guest, id)));
    expect(await linesOf(guest)).toHaveLength(4);
  });

  test('a full bag takes no new line, but its lines can still change', async () => {
    const sizes = Array.from({ length: MOST_BAG_LINES + 1 }, (_, index) => `Fit ${index}`);
    const [extra, ...variantIds] = (await addGoods(t, { sizes })).variantIds;
    const guest = await t.guest();
    for (const id of variantIds) await withLine(guest, id);
    expect((await putLine(guest, extra)).body.code).toBe('bag_full');
    expect((await putLine(guest, variantIds[0], 2)).body.itemCount).toBe(MOST_BAG_LINES + 1);
  });
});

test('a size is changed in place, among the sizes that the line lists', async () => {
  const tee = await addGoods(t, { sizes: ['S', 'M'] });
  const cap = await addGoods(t);
  const [small, medium] = tee.variantIds;
  const guest = await withLine(withLine(t.guest(), small, 2), cap.variantId);
  expect((await linesOf(guest))[0].sizes).toEqual([
    { variantId: small, size: 'S', available: 10 },
    { variantId: medium, size: 'M', available: 10 },
  ]);
  await guest.ok('PUT /bag/lines/:variantId', {
    params: { variantId: medium },
    body: { quantity: 2, replaces: small },
  });
  expect((await linesOf(guest)).map(line => line.variantId)).toEqual([medium, cap.variantId]);
});

test('the bag shows the fee, the distance to free delivery and the date', async () => {
  const { variantId } = await addGoods(t, { priceMinor: 3000 });
  const guest = await withLine(t.guest(), variantId);
  expect(await guest.ok('GET /bag')).toMatchObject({
    totals: { subtotalMinor: 3000, deliveryMinor: 500, totalMinor: 3500 },
    freeDeliveryGapMinor: 2000,
    deliveryDate: '2027-03-03',
  });
});

describe('notices', () => {
  test('the bag holds no stock, and flags what others have bought', async () => {
    const { variantId } = await addGoods(t, { stock: { warehouse: 3 } });
    const waiting = await withLine(t.guest(), variantId, 3);
    await checkOut(await withLine(t.guest(), variantId, 2));
    expect(await linesOf(waiting)).toMatchObject([
      { blocked: true, maxQuantity: 1, notices: [{ kind: 'onlyLeft', available: 1 }] },
    ]);
    await checkOut(await withLine(t.guest(), variantId));
    expect((await linesOf(waiting))[0].notices).toEqual([{ kind: 'soldOut' }]);
  });

  test('a changed price is flagged, and a withdrawn product stops the order', async () => {
    const { productId, variantId } = await addGoods(t, { priceMinor: 3000 });
    const guest = await withLine(t.guest(), variantId);
    await changeProduct(t, productId, { priceMinor: 3500 });
    expect(await linesOf(guest)).toMatchObject([
      { unitPriceMinor: 3500, blocked: false, notices: [{ kind: 'priceChanged', wasMinor: 3000 }] },
    ]);
    await changeProduct(t, productId, { status: 'archived' });
    expect((await linesOf(guest))[0].notices[0]).toEqual({ kind: 'withdrawn' });
    expect(await checkOut(guest)).toMatchObject({ code: 'not_for_sale', variantId });
  });
});

test('a reduction is charged while it runs, and the line says when it has ended', async () => {
  const startsAt = t.clock.now().toISOString();
  const reduction = {
    priceMinor: 2400,
    startsAt,
    endsAt: addHours(t.clock.now(), 1).toISOString(),
  };
  const { variantId } = await addGoods(t, { reduction });
  const waiting = await withLine(t.guest(), variantId);
  expect(await linesOf(waiting)).toMatchObject([{ unitPriceMinor: 2400, priorPriceMinor: 3000 }]);
  expect((await checkOut(await withLine(t.guest(), variantId))).subtotalMinor).toBe(2400);
  t.clock.advance({ hours: 1 });
  expect(await linesOf(waiting)).toMatchObject([
    {
      unitPriceMinor: 3000,
      priorPriceMinor: null,
      notices: [{ kind: 'priceChanged', wasMinor: 2400 }],
    },
  ]);
});

test('a size that staff removed after a sale is withdrawn, and no longer offered', async () => {
  const [small, medium] = (await addGoods(t, { handle: 'shrinking', sizes: ['S', 'M'] }))
    .variantIds;
  await checkOut(await withLine(t.guest(), medium));
  const guest = await withLine(withLine(t.guest(), small), medium);
  await addGoods(t, { handle: 'shrinking', sizes: ['S'] });
  expect(await linesOf(guest)).toMatchObject([
    { blocked: false, sizes: [{ size: 'S' }] },
    { blocked: true, notices: [{ kind: 'withdrawn' }] },
  ]);
});

describe('what cannot be added', () => {
  test('acceptance 2: a guest is asked to sign in for a members-only product', async () => {
    const { variantId } = await addGoods(t, { memberExclusive: true });
    const guest = await t.guest();
    expect((await putLine(guest, variantId)).body).toMatchObject({ code: 'members_only' });
    expect(await linesOf(guest)).toEqual([]);
    expect((await putLine(await t.member(), variantId)).status).toBe(200);
  });

  test.each([-1, 1.5, '2', null, 1e9])('a quantity of %s', async quantity => {
    const { variantId } = await addGoods(t);
    const { body } = await putLine(await t.guest(), variantId, quantity);
    expect(body).toMatchObject({ code: 'invalid_request', fields: [{ path: 'quantity' }] });
  });

  test('a variant that is unknown, a draft, not yet live or from another region', async () => {
    const [draft, future, german] = await Promise.all(
      [{}, {}, { region: 'DE' }].map(terms => addGoods(t, terms)),
    );
    await changeProduct(t, draft.productId, { status: 'draft' });
    await changeProduct(t, future.productId, { liveAt: new Date('2030-01-01') });
    const guest = await t.guest();
    for (const id of ['none', '__proto__', draft.variantId, future.variantId, german.variantId]) {
      expect((await putLine(guest, id)).body.code).toBe('not_found');
    }
  });
});

test('a closed store’s stock is not offered', async () => {
  const { variantId } = await addGoods(t, { stock: { warehouse: 1, 'gb-edinburgh': 5 } });
  await t.shop.db
    .updateTable('stores')
    .set({ open: false })
    .where('id', '=', 'gb-edinburgh')
    .execute();
  await t.sweep();
  const { body } = await putLine(await t.guest(), variantId, 5);
  expect(body.lines).toMatchObject([{ quantity: 1, sizes: [{ available: 1 }] }]);
});

test('each region keeps its own bag', async () => {
  const { variantId } = await addGoods(t);
  const guest = await withLine(t.guest(), variantId);
  await guest.ok('PUT /me/region', { body: { region: 'DE' } });
  expect(await guest.ok('GET /bag')).toMatchObject({ lines: [], totals: { currency: 'EUR' } });
  await guest.ok('PUT /me/region', { body: { region: 'GB' } });
  expect(await linesOf(guest)).toHaveLength(1);
});

describe('signing in', () => {
  test('keeps the larger quantity, within stock, and says what changed', async () => {
    const [more, less, own, scarce] = (await addGoods(t, { sizes: ['S', 'M', 'L', 'XL'] }))
      .variantIds;
    const email = newEmail();
    const [member, guest] = [await t.member({ email }), await t.guest()];
    for (const [id, quantity] of [
      [more, 3],
      [less, 1],
      [scarce, 1],
    ])
      await withLine(guest, id, quantity);
    for (const [id, quantity] of [
      [more, 1],
      [less, 4],
      [own, 2],
      [scarce, 5],
    ])
      await withLine(member, id, quantity);
    await guest.ok('PUT /bag/promo', { body: { code: 'TEN' } });
    await checkOut(await withLine(t.guest(), scarce, 8));

    const { client } = await signInByCode(t, email, { from: guest });
    expect(await client.ok('GET /bag')).toMatchObject({
      promo: { code: 'TEN' },
      lines: [
        { variantId: more, quantity: 3, notices: [] },
        { variantId: less, quantity: 4, notices: [{ kind: 'merged', was: 1 }] },
        {
          variantId: scarce,
          quantity: 2,
          notices: [
            { kind: 'onlyLeft', available: 2 },
            { kind: 'merged', was: 1 },
          ],
        },
        { variantId: own, quantity: 2, notices: [{ kind: 'merged', was: 0 }] },
      ],
    });
  });

  test('two sizes of a drop become the guest’s, with a notice of the limit', async () => {
    const [nine, ten] = (await addGoods(t, { sizes: ['9', '10'], drop: {} })).variantIds;
    const email = newEmail();
    await withLine(t.member({ email }), nine);
    const { client } = await signInByCode(t, email, { from: await withLine(t.guest(), ten) });
    expect(await linesOf(client)).toMatchObject([
      { variantId: ten, blocked: false, notices: [{ kind: 'limit', limit: 1 }] },
    ]);
  });
});
