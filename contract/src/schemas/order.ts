import { z } from 'zod';
import { addressSchema } from './address';
import { amountsSchema, fulfilmentSchema, quoteRequestSchema } from './checkout';
import { emailSchema, idSchema, instantSchema } from './common';
import { cardSummarySchema, paymentChoiceSchema } from './payment';
import { storeSchema } from './shop';

export const ORDER_STATUSES = [
  'pending',
  'paid',
  'packed',
  'shipped',
  'delivered',
  'readyForPickup',
  'collected',
  'cancelled',
  'failed',
] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

export const PAYMENT_STATES = ['due', 'paid', 'refunded', 'void'] as const;
export type PaymentState = (typeof PAYMENT_STATES)[number];

/** `paidLate`: the money arrived after the order had failed, and is refunded in full. */
export const FAILURE_REASONS = ['declined', 'expired', 'cancelled', 'paidLate'] as const;
export type FailureReason = (typeof FAILURE_REASONS)[number];

export const CANCEL_REASONS = ['shopper', 'withdrawal', 'staff', 'uncollected'] as const;
export type CancelReason = (typeof CANCEL_REASONS)[number];

export const trackingSchema = z.object({
  carrier: z.string(),
  number: z.string(),
  url: z.string().nullable(),
});
export type Tracking = z.infer<typeof trackingSchema>;

/** One unit's part of the order's totals. Refunds are made of these. */
export const unitShareSchema = z.object({
  paidMinor: z.int(),
  discountMinor: z.int(),
  voucherMinor: z.int(),
  pointsMinor: z.int(),
  pointsRedeemed: z.int(),
  pointsEarned: z.int(),
});
export type UnitShare = z.infer<typeof unitShareSchema>;

export const orderLineSchema = z.object({
  variantId: z.string(),
  productId: z.string(),
  colourwayId: z.string(),
  sku: z.string(),
  title: z.string(),
  colour: z.string(),
  size: z.string(),
  imagePath: z.string().nullable(),
  quantity: z.int(),
  unitPriceMinor: z.int(),
  units: z.array(unitShareSchema),
});
export type OrderLine = z.infer<typeof orderLineSchema>;

export const orderSchema = amountsSchema.extend({
  id: z.string(),
  number: z.string(),
  /** The secret of the order's link: see `orderPath`. */
  key: z.string(),
  memberId: z.string().nullable(),
  email: z.string().nullable(),
  region: z.string(),
  status: z.enum(ORDER_STATUSES),
  failureReason: z.enum(FAILURE_REASONS).nullable(),
  lines: z.array(orderLineSchema),
  promoCode: z.string().nullable(),
  taxRateBps: z.int(),
  /** Credited once `paymentState` is `paid`. */
  pointsEarned: z.int(),
  returnFeeMinor: z.int(),
  /** Paid back so far. */
  refundedMinor: z.int(),

  fulfilment: fulfilmentSchema,
  addressId: z.string().nullable(),
  address: addressSchema.nullable(),
  /** `YYYY-MM-DD`, as promised at checkout. */
  deliveryDate: z.iso.date().nullable(),
  storeId: z.string().nullable(),
  store: storeSchema.nullable(),
  /** For a pickup, once it is accepted. */
  collectionCode: z.string().nullable(),

  paymentMethod: z.string(),
  paymentState: z.enum(PAYMENT_STATES),
  paymentIntentId: z.string().nullable(),
  card: cardSummarySchema.nullable(),
  /**
   * While pending, the gateway's page that waits for the shopper: absolute, or a path on the shop's
   * server. A pending order without one waits for the gateway's answer.
   */
  paymentUrl: z.string().nullable(),
  /** While pending, when its stock is released. */
  expiresAt: instantSchema.nullable(),

  createdAt: instantSchema,
  paidAt: instantSchema.nullable(),
  /** Also set on collection. */
  deliveredAt: instantSchema.nullable(),
  /** When it was packed, or made ready for pickup. */
  preparedAt: instantSchema.nullable(),
  shippedAt: instantSchema.nullable(),
  tracking: trackingSchema.nullable(),
  cancelledAt: instantSchema.nullable(),
  cancelReason: z.enum(CANCEL_REASONS).nullable(),
});
export type Order = z.infer<typeof orderSchema>;

export const idempotencyKeySchema = z.string().regex(/^[\x21-\x7e]{1,200}$/);

export const orderRequestSchema = quoteRequestSchema.extend({
  /** A guest must give one. A member's order goes to their own. */
  email: emailSchema.optional(),
  /** A delivery needs this or `addressId`. */
  address: addressSchema.nullish(),
  /** One of the member's saved addresses. */
  addressId: idSchema.nullish(),
  /** Adds `address` to the member's saved addresses. */
  saveAddress: z.boolean().optional(),
  /** The total that the shopper saw. */
  expectedTotalMinor: z.int().min(0),
  /** Not needed when the total is 0. */
  payment: paymentChoiceSchema.optional(),
});
export type OrderRequest = z.infer<typeof orderRequestSchema>;
