import type { Place } from '@shop/contract';
import { useQuery } from '@tanstack/react-query';
import { findPosition } from '../services/device/location';

/** Asks for permission on first use. `null` when it is denied, undefined until answered. */
export function usePosition(): Place | null | undefined {
  return useQuery({
    queryKey: ['position'],
    queryFn: findPosition,
    networkMode: 'always',
    staleTime: 10 * 60_000,
  }).data;
}
