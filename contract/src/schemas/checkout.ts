import { z } from 'zod';
import { idSchema, lineOfText } from './common';
import { cardSummarySchema, paymentMethodSchema } from './payment';
import { storeSchema } from './shop';

export const fulfilmentSchema = z.enum(['delivery', 'pickup']);
export type Fulfilment = z.infer<typeof fulfilmentSchema>;

export const promoCodeSchema = lineOfText(40).toUpperCase();

/** The `reason` of a `promo_refused` problem. `belowMinimum` comes with `minSubtotalMinor`. */
export const PROMO_REFUSALS = [
  'unknown',
  'notStarted',
  'expired',
  'membersOnly',
  'appOnly',
  'needsSignIn',
  'belowMinimum',
  'nothingEligible',
  'usedUp',
  'alreadyUsed',
] as const;
export type PromoRefusal = (typeof PROMO_REFUSALS)[number];

export const amountsSchema = z.object({
  currency: z.string(),
  subtotalMinor: z.int(),
  /** From the promo code alone. */
  discountMinor: z.int(),
  voucherMinor: z.int(),
  pointsRedeemed: z.int(),
  /** What `pointsRedeemed` take off. */
  pointsMinor: z.int(),
  deliveryMinor: z.int(),
  totalMinor: z.int(),
  /** Included in the total. */
  taxMinor: z.int(),
});
export type Amounts = z.infer<typeof amountsSchema>;

export const totalsSchema = amountsSchema.extend({
  /** The most points that this shopper could spend on this order. */
  pointsAllowed: z.int(),
  pointsToEarn: z.int(),
});
export type Totals = z.infer<typeof totalsSchema>;

/** A line that a location cannot cover. An `out_of_stock` problem lists these as `lines`. */
export const shortLineSchema = z.object({
  variantId: z.string(),
  title: z.string(),
  size: z.string(),
  quantity: z.int(),
  available: z.int(),
});
export type ShortLine = z.infer<typeof shortLineSchema>;

export const quoteRequestSchema = z.object({
  fulfilment: fulfilmentSchema,
  storeId: idSchema.nullish(),
  /** The code kept on the bag is not applied by itself: send it here. */
  promoCode: z.string().trim().toUpperCase().max(40).nullish(),
  points: z.int().min(0).max(1_000_000_000).nullish(),
  voucherId: idSchema.nullish(),
});
export type QuoteRequest = z.infer<typeof quoteRequestSchema>;

export const quoteSchema = totalsSchema.extend({
  promoCode: z.string().nullable(),
  /** `YYYY-MM-DD`; null for a pickup. */
  deliveryDate: z.iso.date().nullable(),
  /** Taken from the refund for each return; 0 for members. State it before purchase. */
  returnFeeMinor: z.int(),
  /** An order is refused while there are any. */
  shortLines: z.array(shortLineSchema),
});
export type Quote = z.infer<typeof quoteSchema>;

export const voucherSchema = z.object({ id: z.string(), title: z.string(), valueMinor: z.int() });
export type Voucher = z.infer<typeof voucherSchema>;

export const pickupStoreSchema = storeSchema.extend({
  /** Units of each bag line here. */
  stock: z.array(z.object({ variantId: z.string(), available: z.int() })),
  /** The store can be chosen only when this is empty. */
  shortLines: z.array(shortLineSchema),
});
export type PickupStore = z.infer<typeof pickupStoreSchema>;

export const checkoutOptionsSchema = z.object({
  delivery: z.object({ date: z.iso.date(), shortLines: z.array(shortLineSchema) }),
  /** By name. */
  stores: z.array(pickupStoreSchema),
  /** Those open to this bag. Filter them by fulfilment with `methodSuits`. */
  paymentMethods: z.array(paymentMethodSchema),
  pointsBalance: z.int(),
  /** Those that can be used now. */
  vouchers: z.array(voucherSchema),
  savedCard: cardSummarySchema.extend({ method: z.string() }).nullable(),
  /** From the member's last accepted order in this region. */
  lastChoice: z
    .object({
      fulfilment: fulfilmentSchema,
      storeId: z.string().nullable(),
      addressId: z.string().nullable(),
      paymentMethod: z.string(),
    })
    .nullable(),
  /** Must be resumed or cancelled before another order is placed. */
  pendingOrderId: z.string().nullable(),
});
export type CheckoutOptions = z.infer<typeof checkoutOptionsSchema>;
