import type { Region } from '@shop/contract';

/** The region that serves the device's country, or else the shop's first. */
export function suggestRegion<R extends Pick<Region, 'countries'>>(
  regions: R[],
  country: string,
): R | undefined {
  return regions.find(region => region.countries.includes(country)) ?? regions[0];
}
