import { isWithin } from '@shop/contract';
import type { PastPrice } from '../../../db/tables/catalogue';
import {
  isLive,
  isSellable,
  type PricedProduct,
  type ProductRow,
  type VariantRow,
} from '../records';

const LOOK_BACK_MS = 30 * 24 * 60 * 60 * 1000;

type Pricing = Pick<VariantRow, 'reducedMinor' | 'priorMinor' | 'pastPrices'>;
type Terms = PricedProduct & Pick<ProductRow, 'reducedMinor'>;

interface Before {
  product: ProductRow;
  variant: VariantRow;
}

const isRunning = ({ reducedFrom: startsAt, reducedUntil: endsAt }: Terms, now: Date): boolean =>
  startsAt !== null && endsAt !== null && isWithin({ startsAt, endsAt }, now);

/** What shoppers were charged under the terms that end now, and in the 30 days before. */
function pricesUpTo(now: Date, { product, variant }: Before): PastPrice[] {
  const { reducedFrom, reducedUntil } = product;
  const prices = [...variant.pastPrices];
  if (isLive(product, now) && isSellable(product, variant)) {
    const regularUntil = reducedFrom && isRunning(product, now) ? reducedFrom : now;
    prices.push({
      priceMinor: variant.priceMinor ?? product.priceMinor,
      until: regularUntil.toISOString(),
    });
    if (variant.reducedMinor !== null && reducedFrom && reducedUntil && reducedFrom < now) {
      prices.push({
        priceMinor: variant.reducedMinor,
        until: (reducedUntil < now ? reducedUntil : now).toISOString(),
      });
    }
  }
  return since(now, prices);
}

const since = (instant: Date, prices: PastPrice[]): PastPrice[] =>
  prices.filter(({ until }) => Date.parse(until) > instant.getTime() - LOOK_BACK_MS);

/** A variant's reduced price, the price struck beside it, and the history that the next one needs. */
export function planPricing(
  product: Terms,
  ownMinor: number | null,
  before: Before | undefined,
  now: Date,
): Pricing {
  const regular = ownMinor ?? product.priceMinor;
  const reducedMinor =
    product.reducedMinor &&
    Math.max(1, Math.round((regular * product.reducedMinor) / product.priceMinor));
  const sameAmount = before?.variant.reducedMinor === reducedMinor;
  if (
    before &&
    sameAmount &&
    (before.variant.priceMinor ?? before.product.priceMinor) === regular &&
    Number(before.product.reducedFrom) === Number(product.reducedFrom) &&
    Number(before.product.reducedUntil) === Number(product.reducedUntil)
  ) {
    return {
      reducedMinor,
      priorMinor: before.variant.priorMinor,
      pastPrices: before.variant.pastPrices,
    };
  }
  const pastPrices = before ? pricesUpTo(now, before) : [];
  if (!product.reducedFrom) return { reducedMinor, priorMinor: null, pastPrices };
  if (sameAmount && isRunning(before.product, now) && isRunning(product, now)) {
    return {
      reducedMinor,
      priorMinor: Math.min(regular, before.variant.priorMinor ?? regular),
      pastPrices,
    };
  }
  // A reduction cannot begin before it is saved, whatever start it is given.
  const began = product.reducedFrom > now ? product.reducedFrom : now;
  const priorMinor = Math.min(regular, ...since(began, pastPrices).map(past => past.priceMinor));
  return { reducedMinor, priorMinor, pastPrices };
}
