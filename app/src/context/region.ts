import type { Region, ShopInfo } from '@shop/contract';
import { createContext, use } from 'react';

export const RegionContext = createContext<{ shop: ShopInfo; region: Region } | null>(null);

function usePlace(): { shop: ShopInfo; region: Region } {
  const place = use(RegionContext);
  if (!place) throw new Error('A region is known only after onboarding.');
  return place;
}

/** The shopper's region. Change it with `switchRegion`. */
export function useRegion(): Region {
  return usePlace().region;
}

export function useShop(): ShopInfo {
  return usePlace().shop;
}
