import { minorPerUnit } from './money';

/** This many points take one whole unit of the currency off. */
export const POINTS_PER_UNIT = 100;

export interface PointsSpend {
  points: number;
  minor: number;
}

/** One point for each whole unit of the currency paid. */
export function pointsEarnedOn(paidMinor: number, currency: string): number {
  return Math.floor(paidMinor / minorPerUnit(currency));
}

/** Spends only whole steps, so no point is wasted: a yen costs 100 points, and 250 spend 200. */
export function spendPoints(points: number, mostMinor: number, currency: string): PointsSpend {
  const perUnit = minorPerUnit(currency);
  const stepPoints = Math.max(1, POINTS_PER_UNIT / perUnit);
  const stepMinor = Math.max(1, perUnit / POINTS_PER_UNIT);
  const steps = Math.max(0, Math.floor(Math.min(points / stepPoints, mostMinor / stepMinor)));
  return { points: steps * stepPoints, minor: steps * stepMinor };
}
