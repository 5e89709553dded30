import type { Region } from '@shop/contract';

/** What a region starts with. The amounts suit a currency with two decimals. */
export const REGION_DEFAULTS = {
  language: 'en',
  sizeSystem: 'EU',
  taxRateBps: 0,
  deliveryFeeMinor: 500,
  freeDeliveryFromMinor: 5000,
  orderCutOff: '14:00',
  deliveryWorkingDays: 2,
  guestReturnFeeMinor: 500,
  welcomeBonusPoints: 0,
  offersWithdrawal: false,
} as const satisfies Partial<Region>;
