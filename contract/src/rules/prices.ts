export interface PriceTerms {
  regularMinor: number;
  /** An imported prior price. */
  compareAtMinor: number | null;
  reduction: {
    priceMinor: number;
    /** The lowest price of the 30 days before the reduction began. */
    priorMinor: number;
    startsAt: Date;
    endsAt: Date;
  } | null;
}

export interface Price {
  priceMinor: number;
  /** The struck price. */
  priorPriceMinor: number | null;
}

export function isWithin(period: { startsAt: Date; endsAt: Date }, now: Date): boolean {
  return period.startsAt.getTime() <= now.getTime() && now.getTime() < period.endsAt.getTime();
}

export function priceAt({ regularMinor, compareAtMinor, reduction }: PriceTerms, now: Date): Price {
  const reduced = reduction && isWithin(reduction, now);
  const priceMinor = reduced ? reduction.priceMinor : regularMinor;
  const prior = reduced ? reduction.priorMinor : compareAtMinor;
  return { priceMinor, priorPriceMinor: prior !== null && prior > priceMinor ? prior : null };
}

/** Rounded down, so that a saving is never overstated. 0 when the price is not reduced. */
export function percentSaved({ priceMinor, priorPriceMinor }: Price): number {
  return priorPriceMinor ? Math.floor(((priorPriceMinor - priceMinor) * 100) / priorPriceMinor) : 0;
}
