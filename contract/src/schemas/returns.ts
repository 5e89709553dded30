import { z } from 'zod';
import { idSchema, instantSchema, lineOfText, optionalLine } from './common';
import { orderLineSchema, trackingSchema } from './order';

/** `received` lasts until the refund has been paid out. */
export const RETURN_STATUSES = [
  'requested',
  'labelIssued',
  'received',
  'refunded',
  'exchanged',
  'rejected',
] as const;
export type ReturnStatus = (typeof RETURN_STATUSES)[number];

const MOST_LINES = 200;

const articleSchema = orderLineSchema.pick({
  variantId: true,
  colourwayId: true,
  sku: true,
  title: true,
  colour: true,
  size: true,
  imagePath: true,
});
export type Article = z.infer<typeof articleSchema>;

export const refundSchema = z.object({
  goodsMinor: z.int(),
  deliveryMinor: z.int(),
  feeMinor: z.int(),
  /** The money back: goods and delivery, less the fee. */
  totalMinor: z.int(),
  /** Comes back as a new voucher. */
  voucherMinor: z.int(),
  pointsBack: z.int(),
  pointsRemoved: z.int(),
});
export type Refund = z.infer<typeof refundSchema>;

export const returnLineSchema = articleSchema.extend({
  quantity: z.int(),
  exchangeVariantId: z.string().nullable(),
  exchangeSku: z.string().nullable(),
  exchangeSize: z.string().nullable(),
  /** Which of the order's units these are, counted from 0 through all its lines. */
  units: z.array(z.int()),
  /** How many arrived: the first so many of `units`. Null until the parcel is opened. */
  received: z.int().nullable(),
  /** The new size was sent. An exchange that could not be made is refunded. */
  replaced: z.boolean(),
});
export type ReturnLine = z.infer<typeof returnLineSchema>;

export const returnRequestSchema = z.object({
  id: z.string(),
  orderId: z.string(),
  /** The order's number and a count, such as `100001-R1`. */
  number: z.string(),
  status: z.enum(RETURN_STATUSES),
  lines: z.array(returnLineSchema),
  reason: z.string(),
  withdrawal: z.boolean(),
  /** As quoted until the parcel is opened, and from then on as given. */
  refund: refundSchema,
  /** While new sizes are reserved, when they are let go. */
  heldUntil: instantSchema.nullable(),
  /** Of the parcel with the new sizes. */
  tracking: trackingSchema.nullable(),
  createdAt: instantSchema,
  receivedAt: instantSchema.nullable(),
});
export type ReturnRequest = z.infer<typeof returnRequestSchema>;

export const returnableSchema = articleSchema.extend({
  quantity: z.int(),
  otherSizes: z.array(z.object({ variantId: z.string(), size: z.string(), available: z.int() })),
});
export type Returnable = z.infer<typeof returnableSchema>;

export const orderReturnsSchema = z.object({
  items: z.array(returnRequestSchema),
  /** What the shopper still holds, while it can be returned or withdrawn from. */
  returnable: z.array(returnableSchema),
  canReturn: z.boolean(),
  /** The last day for returns in the region's zone, once the order has been handed over. */
  lastReturnDay: z.iso.date().nullable(),
  /** Whether "Withdraw from contract" is on offer, and what it comes to. */
  withdrawBy: z.enum(['cancel', 'return']).nullable(),
});
export type OrderReturns = z.infer<typeof orderReturnsSchema>;

export const returnChoiceSchema = z.object({
  lines: z
    .array(
      z.object({
        variantId: idSchema,
        quantity: z.int().min(1).max(10_000),
        exchangeVariantId: idSchema.nullish(),
      }),
    )
    .min(1)
    .max(MOST_LINES),
  reason: optionalLine(300).optional(),
  withdrawal: z.boolean().optional(),
});
export type ReturnChoice = z.infer<typeof returnChoiceSchema>;

export const trackingInputSchema = z.object({
  carrier: lineOfText(40),
  number: lineOfText(60),
  url: z
    .url({ protocol: /^https$/ })
    .max(500)
    .nullable()
    .default(null),
});

export const returnReceiptSchema = z.object({
  /** How many units arrived fit for resale, for each line in order. Left out, all did. */
  received: z.array(z.int().min(0)).max(MOST_LINES).optional(),
  tracking: trackingInputSchema.optional(),
});
export type ReturnReceipt = z.infer<typeof returnReceiptSchema>;
