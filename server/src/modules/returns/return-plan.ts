import {
  lastReturnDay,
  refundFor,
  returnsAreOpen,
  traceUnits,
  withdrawalWay,
  type OrderReturns,
  type OrderUnit,
  type Refund,
  type ReturnChoice,
  type ReturnLine,
} from '@shop/contract';
import countBy from 'lodash/countBy.js';
import sumBy from 'lodash/sumBy.js';
import uniqBy from 'lodash/uniqBy.js';
import type { Db } from '../../db/database';
import { refuse, refuseField } from '../../refusal';
import type { Shop } from '../../shop';
import type { OrderRow } from '../orders/order-store';
import { readSizes, type SizeOnOffer } from './exchange-stock';
import { returnsOf, returnView, type ReturnRow } from './return-store';

export interface ReturnPlan {
  lines: ReturnLine[];
  refund: Refund;
}

const isKept = (unit: OrderUnit): boolean => unit.state === 'kept';

function checkWindow(shop: Shop, order: OrderRow, { withdrawal }: ReturnChoice): void {
  const region = shop.regions.get(order.region);
  const now = shop.clock.now();
  if (withdrawal && withdrawalWay(order, region, now) !== 'return') {
    refuse('withdrawal_closed', 'This order cannot be withdrawn from by a return.');
  }
  if (withdrawal || returnsAreOpen(order, region, now)) return;
  const lastDay = lastReturnDay(order, region);
  const detail = lastDay
    ? `Returns closed on ${lastDay}.`
    : 'Returns open once you have the order.';
  refuse('returns_closed', detail, { lastReturnDay: lastDay });
}

function newSizeFor(
  choice: ReturnChoice,
  index: number,
  unit: OrderUnit,
  sizes: SizeOnOffer[],
): SizeOnOffer | undefined {
  const wanted = choice.lines[index]?.exchangeVariantId;
  if (!wanted) return undefined;
  const field = `lines.${index}.exchangeVariantId`;
  if (choice.withdrawal) refuseField(field, 'A withdrawal is refunded, not exchanged');
  const size = sizes.find(({ variantId }) => variantId === wanted);
  if (size?.colourwayId !== unit.article.colourwayId || wanted === unit.article.variantId) {
    refuseField(field, 'An exchange is for another size in the same colour');
  }
  const { variantId, available } = size;
  const needed = sumBy(choice.lines, line =>
    line.exchangeVariantId === wanted ? line.quantity : 0,
  );
  if (needed <= available) return size;
  const detail = `Size ${size.size} has ${available} left.`;
  return refuse('exchange_unavailable', detail, { variantId, available });
}

function chooseLines(choice: ReturnChoice, kept: OrderUnit[], sizes: SizeOnOffer[]): ReturnLine[] {
  const free = new Set(kept);
  return choice.lines.map(({ variantId, quantity }, index) => {
    const units = [...free].filter(unit => unit.article.variantId === variantId).slice(0, quantity);
    const [first] = units;
    if (!first || units.length < quantity) {
      const available = units.length;
      const detail = `${available} of this item can be returned, not ${quantity}.`;
      refuse('not_returnable', detail, { variantId, available });
    }
    for (const unit of units) free.delete(unit);
    const newSize = newSizeFor(choice, index, first, sizes);
    return {
      ...first.article,
      quantity,
      exchangeVariantId: newSize?.variantId ?? null,
      exchangeSku: newSize?.sku ?? null,
      exchangeSize: newSize?.size ?? null,
      units: units.map(unit => unit.place),
      received: null,
      replaced: false,
    };
  });
}

/** Checks a request and works out its refund, as if every parcel on its way will arrive. */
export async function planReturn(
  db: Db,
  shop: Shop,
  { order, earlier }: { order: OrderRow; earlier: ReturnRow[] },
  choice: ReturnChoice,
): Promise<ReturnPlan> {
  checkWindow(shop, order, choice);
  const kept = traceUnits(order, earlier).filter(isKept);
  const exchanges = choice.lines.some(line => line.exchangeVariantId);
  const sizes = await readSizes(db, exchanges ? order.lines.map(line => line.colourwayId) : []);
  const lines = chooseLines(choice, kept, sizes);

  const after = traceUnits(order, [...earlier, { lines }]);
  const places = new Set(lines.flatMap(line => (line.exchangeVariantId ? [] : line.units)));
  const includesLastUnit = after.every(
    ({ state }) => state === 'returning' || state === 'refunded',
  );
  const refunded = after.filter(unit => places.has(unit.place));
  return { lines, refund: refundFor(order, refunded, { includesLastUnit }) };
}

export async function describeReturns(shop: Shop, order: OrderRow): Promise<OrderReturns> {
  const region = shop.regions.get(order.region);
  const now = shop.clock.now();
  const returns = await returnsOf(shop.db, order.id);
  const isOpen = returnsAreOpen(order, region, now);
  const way = withdrawalWay(order, region, now);
  const kept = isOpen || way === 'return' ? traceUnits(order, returns).filter(isKept) : [];
  const articles = kept.map(unit => unit.article);
  const counts = countBy(articles, 'variantId');
  const distinct = uniqBy(articles, 'variantId');
  const sizes = await readSizes(
    shop.db,
    distinct.map(article => article.colourwayId),
  );
  return {
    items: returns.map(returnView),
    returnable: distinct.map(article => ({
      ...article,
      quantity: counts[article.variantId] ?? 0,
      otherSizes: sizes
        .filter(
          size => size.colourwayId === article.colourwayId && size.variantId !== article.variantId,
        )
        .map(({ variantId, size, available }) => ({ variantId, size, available })),
    })),
    canReturn: isOpen && kept.length > 0,
    lastReturnDay: lastReturnDay(order, region),
    withdrawBy: way === 'return' && kept.length === 0 ? null : way,
  };
}
