import { afterAll, beforeAll, expect, test } from 'vitest';
import { addCode, byCard, checkOut, quote, withLine } from '../../../testing/test-checkout';
import { addGoods } from '../../../testing/test-goods';
import { startTestShop } from '../../../testing/test-shop';

let t, tee;
beforeAll(async () => {
  t = await startTestShop();
  tee = (await addGoods(t, { priceMinor: 1999, stock: { warehouse: 500 } })).variantId;
});
afterAll(() => t.close());

const guestWithTee = (quantity = 1) => withLine(t.guest(), tee, quantity);
const reasonFor = async (client, promoCode) => (await quote(client, { promoCode })).body.reason;

test('a code is trimmed and case-blind, and the bag shows the total that is charged', async () => {
  const guest = await guestWithTee(7);
  const bag = await guest.ok('PUT /bag/promo', { body: { code: ' ten ' } });
  const totals = { discountMinor: 1399, totalMinor: 12_594 };
  expect(bag).toMatchObject({ promo: { code: 'TEN', refusal: null }, totals });
  expect(await checkOut(guest, { promoCode: ' Ten' })).toMatchObject({
    promoCode: 'TEN',
    ...totals,
  });
  expect((await guest.ok('GET /bag')).promo).toBeNull();
});

test('each refusal says why', async () => {
  const guest = await guestWithTee();
  const reasons = {
    notStarted: { validFrom: new Date('2030-01-01') },
    expired: { validTo: t.clock.now() },
    membersOnly: { membersOnly: true },
    needsSignIn: { perCustomerLimit: 1 },
    belowMinimum: { minSubtotalMinor: 2000 },
    usedUp: { totalLimit: 1, uses: 1 },
    unknown: { region: 'DE' },
  };
  for (const [reason, terms] of Object.entries(reasons)) {
    expect(await reasonFor(guest, await addCode(t, terms))).toBe(reason);
  }
});

test('the minimum looks at the subtotal before discount, and a kept code says when it lapses', async () => {
  const guest = await guestWithTee(2);
  const code = await addCode(t, { minSubtotalMinor: 3998 });
  expect((await guest.ok('PUT /bag/promo', { body: { code } })).totals.discountMinor).toBe(400);
  expect(await (await withLine(guest, tee)).ok('GET /bag')).toMatchObject({
    promo: { code, refusal: 'belowMinimum' },
    totals: { discountMinor: 0 },
  });
  expect((await guest.ok('DELETE /bag/promo')).promo).toBeNull();
});

test('an app-only code needs the app’s header', async () => {
  const guest = await guestWithTee();
  const body = { fulfilment: 'delivery', promoCode: 'APP15' };
  expect((await guest.send('POST /checkout/quote', { body })).body.reason).toBe('appOnly');
  expect((await quote(guest, body)).body.discountMinor).toBe(300);
});

test('a code skips drop products unless it includes them', async () => {
  const { variantId } = await addGoods(t, { priceMinor: 20_000, drop: {} });
  const guest = await withLine(t.guest(), variantId);
  expect(await reasonFor(guest, 'TEN')).toBe('nothingEligible');
  await withLine(guest, tee);
  expect((await quote(guest, { promoCode: 'TEN' })).body.discountMinor).toBe(200);
  const promoCode = await addCode(t, { includesDrops: true });
  expect((await quote(guest, { promoCode })).body.discountMinor).toBe(2200);
});

test('a per-customer code is spent by a paid order, and not by a declined one', async () => {
  const member = await withLine(t.member(), tee);
  const promoCode = 'MEMBER20';
  expect((await checkOut(member, { promoCode, ...byCard('test_declined') })).status).toBe('failed');
  expect((await checkOut(member, { promoCode })).status).toBe('paid');
  expect(await reasonFor(await withLine(member, tee), promoCode)).toBe('alreadyUsed');
  expect(await reasonFor(await withLine(t.member(), tee), promoCode)).toBeUndefined();
});

test('after ten wrong guesses even a right one waits, but the code on the bag still works', async () => {
  const guest = await guestWithTee();
  await guest.ok('PUT /bag/promo', { body: { code: 'TEN' } });
  for (let guess = 0; guess < 10; guess++)
    expect(await reasonFor(guest, `NO${guess}`)).toBe('unknown');
  for (const promoCode of ['APP15', 'NO'])
    expect((await quote(guest, { promoCode })).status).toBe(429);
  expect((await quote(guest, { promoCode: 'TEN' })).status).toBe(200);
  t.clock.advance({ minutes: 10 });
  expect((await quote(guest, { promoCode: 'APP15' })).status).toBe(200);
});

test('a code works to the last second before its end', async () => {
  t.clock.set('2027-06-30T21:59:59Z');
  const guest = await guestWithTee();
  const code = await addCode(t, { validTo: new Date('2027-07-01T00:00:00+02:00') });
  expect(await reasonFor(guest, code)).toBeUndefined();
  t.clock.set('2027-06-30T22:00:00Z');
  expect(await reasonFor(guest, code)).toBe('expired');
});
