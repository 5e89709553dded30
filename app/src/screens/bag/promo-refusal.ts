import type { PromoRefusal } from '@shop/contract';
import { describeProblem } from '../../i18n/describe-problem';
import { hasProblem } from '../../services/api-failure';
import { useBagText } from '../../translations/bag';

type Money = (minor: number) => string;

export function describePromoRefusal(
  reason: PromoRefusal,
  minSubtotalMinor: number,
  money: Money,
): string {
  return useBagText.t(`promo.refused.${reason}`, { minimum: money(minSubtotalMinor) });
}

/** As `describeProblem`, but a refused code says why. */
export function describeBagProblem(error: unknown, money: Money): string {
  if (!hasProblem(error, 'promo_refused')) return describeProblem(error);
  const { reason, minSubtotalMinor = 0 } = error.facts;
  return describePromoRefusal(reason as PromoRefusal, Number(minSubtotalMinor), money);
}
