import type { Region } from '@shop/contract';
import { useRegion, useShop } from '../../../context/region';
import { useSession } from '../../../context/session';

/** The region that the member works in, which need not be the one that they shop in. */
export function useStaffRegion(): Region {
  const { member } = useSession();
  const shopping = useRegion();
  return useShop().regions.find(({ code }) => code === member?.staffRegion) ?? shopping;
}
