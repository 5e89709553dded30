import { percentSaved } from '@shop/contract';
import { add as later } from 'date-fns';
import { expect, test } from 'vitest';
import { colourway, useCatalogue } from './shopping';

const shopping = useCatalogue();
const { add, list, page } = shopping;

const price = terms => add({ handle: 'jacket', priceMinor: 10_000, ...terms });
const wait = days => shopping.t.clock.advance({ days });
const shown = async () =>
  (await list()).items.map(card => [card.priceMinor, card.priorPriceMinor])[0];
const reduction = (priceMinor, fromDay, untilDay) => ({
  priceMinor,
  startsAt: later(shopping.t.clock.now(), { days: fromDay }).toISOString(),
  endsAt: later(shopping.t.clock.now(), { days: untilDay }).toISOString(),
});

test('normally 100, 80 three weeks ago and now 72 strikes 80 and saves 10%', async () => {
  await price({ reduction: reduction(8000, 0, 3) });
  wait(21);
  const product = await page(await price({ reduction: reduction(7200, 0, 60) }));
  expect(product).toMatchObject({ priceMinor: 7200, priorPriceMinor: 8000 });
  expect(percentSaved(product)).toBe(10);
  wait(40);
  expect(await shown()).toEqual([7200, 8000]);
});

test('a price from more than 30 days before the reduction is forgotten', async () => {
  await price({ priceMinor: 8000 });
  wait(1);
  await price();
  await price({ reduction: reduction(7200, 31, 40) });
  expect(await shown()).toEqual([10_000, null]);
  wait(31);
  expect(await shown()).toEqual([7200, 10_000]);
  expect((await list({ reduced: 'true', maxPrice: 7200 })).total).toBe(1);
  wait(9);
  expect(await shown()).toEqual([10_000, null]);
});

test('raising a price just before reducing it strikes nothing', async () => {
  await price({ priceMinor: 7000 });
  wait(1);
  await price({ reduction: reduction(7200, 0, 5) });
  expect(await shown()).toEqual([7200, null]);
});

test('extending a reduction keeps its struck price, and deepening it does not', async () => {
  await price({ reduction: reduction(8000, 0, 5) });
  wait(2);
  await price({ reduction: reduction(8000, -2, 9) });
  expect(await shown()).toEqual([8000, 10_000]);
  await price({ reduction: reduction(7200, -2, 9) });
  expect(await shown()).toEqual([7200, 8000]);
});

test('a compare-at price counts only above the price, and a variant at 0 is not sold', async () => {
  const sizes = [
    { size: 'S', compareAtMinor: 12_000 },
    { size: 'M', compareAtMinor: 9000 },
    { size: 'L', priceMinor: 0 },
  ];
  const { variants } = await page(await price({ colourways: [colourway('Red', ...sizes)] }));
  expect(variants.map(variant => variant.priorPriceMinor)).toEqual([12_000, null]);
});

test("a variant's own price is reduced in proportion", async () => {
  const colourways = [colourway('Red', 'S', { size: 'XL', priceMinor: 12_000 })];
  const { variants } = await page(await price({ colourways, reduction: reduction(7500, 0, 1) }));
  expect(variants.map(variant => variant.priceMinor)).toEqual([7500, 9000]);
});
