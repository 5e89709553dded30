import { useMemo } from 'react';
import { useRegion, useShop } from '../context/region';
import { formatsFor, type Formats } from './formats';

/** Money and dates for the shopper's region, or for another, such as an old order's. */
export function useFormat(regionCode?: string | null): Formats {
  const current = useRegion();
  const region = useShop().regions.find(({ code }) => code === regionCode) ?? current;
  return useMemo(() => formatsFor(region), [region]);
}
