import { offsetsIn } from '../../i18n/zone-offset';
import { byDistance, type EventCity, type Place } from '@shop/contract';
import type { EventSearch } from '../../services/events';

export const PERIODS = ['any', 'today', 'tomorrow', 'weekend', 'week'] as const;
export type Period = (typeof PERIODS)[number];

const SATURDAY = 6;

/** A period's first instant and the one after its last, in whole days of the region's zone. */
export function periodBounds(period: Period, timeZone: string, now: number): EventSearch {
  if (period === 'any') return {};
  const offsetAt = offsetsIn(timeZone);
  // Shifted so that its UTC fields read as the region's wall clock.
  const today = new Date(now + offsetAt(now));
  const midnight = (days: number): string => {
    const wall = Date.UTC(today.getUTCFullYear(), today.getUTCMonth(), today.getUTCDate() + days);
    return new Date(wall - offsetAt(wall - offsetAt(wall))).toISOString();
  };
  const saturday = today.getUTCDay() === 0 ? -1 : SATURDAY - today.getUTCDay();
  const days = {
    today: [0, 1],
    tomorrow: [1, 2],
    weekend: [saturday, saturday + 2],
    week: [0, 7],
  } as const;
  const [from, to] = days[period];
  return { from: midnight(from), to: midnight(to) };
}

/** The nearest city with events or, without a position, the profile's. Undefined means every city. */
export function homeCity(
  cities: readonly EventCity[],
  position: Place | null | undefined,
  profileCity: string | null | undefined,
): string | undefined {
  if (position) return byDistance(cities, position)[0]?.city;
  if (!profileCity) return undefined;
  return (
    cities.find(({ city }) => city.toLowerCase() === profileCity.toLowerCase())?.city ?? profileCity
  );
}
