import type { Fulfilment, Totals } from '../schemas/checkout';
import type { Region } from '../schemas/shop';
import { pointsEarnedOn, spendPoints } from './points';

export interface PricedLine {
  unitPriceMinor: number;
  quantity: number;
  /** False where the promo code does not apply, as on a drop. */
  discountable: boolean;
}

export type PricingRegion = Pick<
  Region,
  'currency' | 'taxRateBps' | 'deliveryFeeMinor' | 'freeDeliveryFromMinor'
>;

export interface PricingInput {
  region: PricingRegion;
  lines: readonly PricedLine[];
  fulfilment: Fulfilment;
  isMember: boolean;
  percentOff?: number;
  voucherValueMinor?: number;
  pointsAsked?: number;
  pointsBalance?: number;
}

export function subtotalOf(lines: readonly Omit<PricedLine, 'discountable'>[]): number {
  return lines.reduce((sum, line) => sum + line.unitPriceMinor * line.quantity, 0);
}

/** What a guest must still add for free delivery; 0 when delivery is free already. */
export function freeDeliveryGap(
  region: PricingRegion,
  subtotalMinor: number,
  isMember: boolean,
): number {
  if (isMember || region.deliveryFeeMinor === 0) return 0;
  return Math.max(0, region.freeDeliveryFromMinor - subtotalMinor);
}

/** The one place an order is priced: subtotal, code, voucher, points, then delivery. */
export function priceOrder(input: PricingInput): Totals {
  const { region, lines, fulfilment, isMember } = input;
  const { percentOff = 0, voucherValueMinor = 0, pointsAsked = 0, pointsBalance = 0 } = input;
  const { currency, taxRateBps } = region;

  const subtotalMinor = subtotalOf(lines);
  const discountableMinor = subtotalOf(lines.filter(line => line.discountable));
  const discountMinor = Math.round((discountableMinor * percentOff) / 100);
  const voucherMinor = Math.min(voucherValueMinor, subtotalMinor - discountMinor);
  const goodsMinor = subtotalMinor - discountMinor - voucherMinor;

  const pointsCapMinor = Math.min(Math.floor(subtotalMinor / 2) - voucherMinor, goodsMinor);
  const spent = spendPoints(Math.min(pointsAsked, pointsBalance), pointsCapMinor, currency);

  const paysDelivery =
    fulfilment === 'delivery' &&
    lines.length > 0 &&
    freeDeliveryGap(region, subtotalMinor, isMember) > 0;
  const deliveryMinor = paysDelivery ? region.deliveryFeeMinor : 0;
  const totalMinor = goodsMinor - spent.minor + deliveryMinor;

  return {
    currency,
    subtotalMinor,
    discountMinor,
    voucherMinor,
    pointsRedeemed: spent.points,
    pointsMinor: spent.minor,
    pointsAllowed: spendPoints(pointsBalance, pointsCapMinor, currency).points,
    deliveryMinor,
    totalMinor,
    taxMinor: Math.round((totalMinor * taxRateBps) / (10_000 + taxRateBps)),
    pointsToEarn: isMember ? pointsEarnedOn(totalMinor, currency) : 0,
  };
}
