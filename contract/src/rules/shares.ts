import type { Totals } from '../schemas/checkout';
import type { UnitShare } from '../schemas/order';
import type { PricedLine } from './pricing';

/** Splits `amount` by weight into whole parts: largest remainder first, ties to the earlier part. */
export function apportion(amount: number, weights: readonly number[]): number[] {
  const whole = BigInt(weights.reduce((sum, weight) => sum + weight, 0));
  if (amount === 0 || whole === 0n) return weights.map(() => 0);
  // An amount times a weight can pass the largest safe integer.
  const parts = weights.map((weight, index) => {
    const scaled = BigInt(amount) * BigInt(weight);
    return { index, share: Number(scaled / whole), remainder: Number(scaled % whole) };
  });
  const leftOver = amount - parts.reduce((sum, part) => sum + part.share, 0);
  const ranked = [...parts].sort((a, b) => b.remainder - a.remainder || a.index - b.index);
  for (const part of ranked.slice(0, leftOver)) part.share += 1;
  return parts.map(part => part.share);
}

const less = (amounts: number[], taken: number[]): number[] =>
  amounts.map((amount, index) => amount - (taken[index] ?? 0));

/**
 * Every unit's part of an order's totals, one list for each line. Each deduction is spread over
 * what the one before left, so no unit goes below zero and the parts add up to the totals.
 */
export function shareOut(lines: readonly PricedLine[], totals: Totals): UnitShare[][] {
  const units = lines.flatMap(line => Array<PricedLine>(line.quantity).fill(line));
  const prices = units.map(unit => unit.unitPriceMinor);
  const discountable = units.map(unit => (unit.discountable ? unit.unitPriceMinor : 0));

  const discounts = apportion(totals.discountMinor, discountable);
  const discounted = less(prices, discounts);
  const vouchers = apportion(totals.voucherMinor, discounted);
  const due = less(discounted, vouchers);
  const pointsOff = apportion(totals.pointsMinor, due);
  const paid = less(due, pointsOff);
  const pointsSpent = apportion(totals.pointsRedeemed, pointsOff);
  const pointsEarned = apportion(totals.pointsToEarn, paid);

  const shares = paid.map((paidMinor, index) => ({
    paidMinor,
    discountMinor: discounts[index] ?? 0,
    voucherMinor: vouchers[index] ?? 0,
    pointsMinor: pointsOff[index] ?? 0,
    pointsRedeemed: pointsSpent[index] ?? 0,
    pointsEarned: pointsEarned[index] ?? 0,
  }));
  return lines.map(line => shares.splice(0, line.quantity));
}
