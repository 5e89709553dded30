import type { Order, UnitShare } from '../schemas/order';
import type { Article, Refund, ReturnLine } from '../schemas/returns';

export interface OrderUnit {
  place: number;
  /** What the shopper has, which an exchange changes. The share never changes. */
  article: Article;
  share: UnitShare;
  state: 'kept' | 'returning' | 'exchanging' | 'refunded';
}

function applyLine(line: ReturnLine, unit: OrderUnit): OrderUnit {
  const { exchangeVariantId: variantId, exchangeSku: sku, exchangeSize: size, received } = line;
  if (received === null) return { ...unit, state: variantId ? 'exchanging' : 'returning' };
  if (line.units.indexOf(unit.place) >= received) return unit;
  return line.replaced && variantId && sku !== null && size !== null
    ? { ...unit, article: { ...unit.article, variantId, sku, size } }
    : { ...unit, state: 'refunded' };
}

/** Where each of an order's units stands after its returns, which are given oldest first. */
export function traceUnits(
  order: Pick<Order, 'lines'>,
  returns: readonly { lines: readonly ReturnLine[] }[],
): OrderUnit[] {
  const units = order.lines
    .flatMap(({ variantId, colourwayId, sku, title, colour, size, imagePath, units: shares }) => {
      const article = { variantId, colourwayId, sku, title, colour, size, imagePath };
      return shares.map(share => ({ article, share }));
    })
    .map((unit, place): OrderUnit => ({ ...unit, place, state: 'kept' }));
  for (const line of returns.flatMap(request => request.lines)) {
    for (const place of line.units) {
      const unit = units[place];
      if (unit) units[place] = applyLine(line, unit);
    }
  }
  return units;
}

/** What one request brings back for these units. Nothing comes back that was never paid or earned. */
export function refundFor(
  order: Pick<Order, 'deliveryMinor' | 'returnFeeMinor' | 'paymentState'>,
  units: readonly Pick<OrderUnit, 'share'>[],
  { includesLastUnit }: { includesLastUnit: boolean },
): Refund {
  const sum = (part: keyof UnitShare): number =>
    units.reduce((total, { share }) => total + share[part], 0);
  const isPaid = order.paymentState !== 'due';
  const goodsMinor = isPaid ? sum('paidMinor') : 0;
  const deliveryMinor = isPaid && includesLastUnit && units.length > 0 ? order.deliveryMinor : 0;
  const feeMinor = Math.min(order.returnFeeMinor, goodsMinor + deliveryMinor);
  return {
    goodsMinor,
    deliveryMinor,
    feeMinor,
    totalMinor: goodsMinor + deliveryMinor - feeMinor,
    voucherMinor: sum('voucherMinor'),
    pointsBack: sum('pointsRedeemed'),
    pointsRemoved: isPaid ? sum('pointsEarned') : 0,
  };
}
