import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { formatMoney } from '../money';
import { freeDeliveryGap, priceOrder } from '../pricing';
import { apportion, shareOut } from '../shares';

const GB = {
  currency: 'GBP',
  taxRateBps: 2000,
  deliveryFeeMinor: 500,
  freeDeliveryFromMinor: 5000,
};
const JP = { ...GB, currency: 'JPY' };

const line = (unitPriceMinor, quantity = 1) => ({ unitPriceMinor, quantity, discountable: true });
const guest = (lines, more) =>
  priceOrder({ region: GB, lines, fulfilment: 'delivery', isMember: false, ...more });
const member = (lines, more) => guest(lines, { isMember: true, pointsBalance: 100_000, ...more });

describe('a code', () => {
  test('is rounded once, on the sum', () => {
    expect(guest([line(1999, 7)], { percentOff: 10 })).toMatchObject({
      discountMinor: 1399,
      totalMinor: 12_594,
    });
  });

  test('rounds a half up', () => {
    expect(member([line(1005)], { percentOff: 10 }).discountMinor).toBe(101);
  });

  test('leaves out the lines that it does not apply to', () => {
    const lines = [line(3000), { ...line(20_000), discountable: false }];
    expect(guest(lines, { percentOff: 10 }).discountMinor).toBe(300);
  });

  test('works in yen', () => {
    expect(formatMoney(13_200, { ...JP, language: 'en', countries: ['JP'] })).toBe('¥13,200');
    expect(guest([line(13_200)], { region: JP, percentOff: 15 }).totalMinor).toBe(11_220);
  });
});

describe('delivery', () => {
  test.each([
    [4999, 0, 5499],
    [5000, 0, 5000],
    [5200, 5, 4940],
  ])('a guest with %i and %i%% off pays %i', (price, percentOff, totalMinor) => {
    expect(guest([line(price)], { percentOff }).totalMinor).toBe(totalMinor);
  });

  test('is free for members, for pickups and for an empty bag', () => {
    expect(member([line(1000)]).deliveryMinor).toBe(0);
    expect(guest([line(1000)], { fulfilment: 'pickup' }).deliveryMinor).toBe(0);
    expect(guest([]).totalMinor).toBe(0);
  });

  test('is a known distance from free', () => {
    expect([4999, 5000].map(subtotal => freeDeliveryGap(GB, subtotal, false))).toEqual([1, 0]);
  });
});

describe('points', () => {
  test.each([
    [200, 200, 800],
    [2000, 500, 500],
  ])('asking for %i on 10.00 uses %i and pays %i', (pointsAsked, pointsRedeemed, totalMinor) => {
    expect(member([line(1000)], { pointsAsked })).toMatchObject({
      pointsRedeemed,
      totalMinor,
      pointsAllowed: 500,
    });
  });

  test('are capped by the goods still due, the balance, and half less any voucher', () => {
    const used = more => member([line(10_000)], { pointsAsked: 9999, ...more }).pointsRedeemed;
    expect(used({ percentOff: 60 })).toBe(4000);
    expect(used({ pointsBalance: 123 })).toBe(123);
    expect(used({ pointsBalance: -5 })).toBe(0);
    expect(used({ voucherValueMinor: 1000 })).toBe(4000);
    expect(used({ voucherValueMinor: 6000 })).toBe(0);
  });

  test('are spent in whole yen', () => {
    expect(member([line(13_200)], { region: JP, pointsAsked: 250 })).toMatchObject({
      pointsRedeemed: 200,
      totalMinor: 13_198,
    });
  });

  test('are earned by members on whole units paid', () => {
    expect([12_000, 12_099].map(price => member([line(price)]).pointsToEarn)).toEqual([120, 120]);
    expect(guest([line(12_000)]).pointsToEarn).toBe(0);
  });
});

test('tax is the part of the total that the rate accounts for', () => {
  expect(member([line(12_000)]).taxMinor).toBe(2000);
});

describe('shares', () => {
  test('go by largest remainder, ties to the earlier unit', () => {
    expect(apportion(100, [1, 1, 1])).toEqual([34, 33, 33]);
    expect(apportion(10, [14, 37, 49])).toEqual([1, 4, 5]);
  });

  test('of shoes and two tees with a code and points', () => {
    const lines = [line(12_999), line(3499, 2)];
    const totals = member(lines, { percentOff: 15, pointsAsked: 2000 });
    expect(totals).toMatchObject({ totalMinor: 14_997, pointsToEarn: 149 });
    const tee = { paidMinor: 2624, pointsRedeemed: 350, pointsEarned: 26 };
    expect(shareOut(lines, totals)).toMatchObject([
      [{ paidMinor: 9749, pointsRedeemed: 1300, pointsEarned: 97 }],
      [tee, tee],
    ]);
  });

  test('always add up to the totals, and are never negative', () => {
    const orders = fc.record({
      region: fc.constantFrom(GB, JP, { ...GB, currency: 'KWD' }),
      lines: fc.array(
        fc.record({
          unitPriceMinor: fc.integer({ min: 1, max: 1_000_000_000 }),
          quantity: fc.integer({ min: 1, max: 10 }),
          discountable: fc.boolean(),
        }),
        { minLength: 1, maxLength: 6 },
      ),
      percentOff: fc.nat(100),
      voucherValueMinor: fc.nat(100_000),
      pointsAsked: fc.nat(1_000_000),
    });
    fc.assert(
      fc.property(orders, ({ lines, ...more }) => {
        const totals = member(lines, more);
        const units = shareOut(lines, totals).flat();
        const sum = field => units.reduce((total, unit) => total + unit[field], 0);
        for (const field of ['discountMinor', 'voucherMinor', 'pointsMinor', 'pointsRedeemed']) {
          expect(sum(field)).toBe(totals[field]);
        }
        expect(sum('paidMinor')).toBe(totals.totalMinor);
        expect(sum('pointsEarned')).toBe(totals.pointsToEarn);
        expect(Math.min(...units.flatMap(Object.values))).toBeGreaterThanOrEqual(0);
      }),
      { seed: 4, numRuns: 400 },
    );
  });
});
