import { z } from 'zod';
import { PROMO_REFUSALS, totalsSchema } from './checkout';
import { idSchema } from './common';

export const MOST_BAG_LINES = 50;

export const lineNoticeSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(['soldOut', 'withdrawn', 'membersOnly', 'notStarted', 'appOnly']) }),
  z.object({ kind: z.literal('onlyLeft'), available: z.int() }),
  /** The most of this line that one order, or one customer of a drop, may have. */
  z.object({ kind: z.literal('limit'), limit: z.int() }),
  z.object({ kind: z.literal('priceChanged'), wasMinor: z.int() }),
  /** Signing in changed the quantity; `was` is 0 for a line that came from the member's bag. */
  z.object({ kind: z.literal('merged'), was: z.int() }),
]);
export type LineNotice = z.infer<typeof lineNoticeSchema>;

export const bagLineSchema = z.object({
  variantId: z.string(),
  productId: z.string(),
  colourwayId: z.string(),
  title: z.string(),
  colour: z.string(),
  size: z.string(),
  imagePath: z.string().nullable(),
  unitPriceMinor: z.int(),
  /** The struck price, during a reduction. */
  priorPriceMinor: z.int().nullable(),
  quantity: z.int(),
  /** Where the quantity control stops: the lesser of stock and limit. */
  maxQuantity: z.int(),
  /** At the best single location. */
  available: z.int(),
  /** The warehouse cannot cover this quantity, but a store can. */
  pickupOnly: z.boolean(),
  /** Most pressing first. Those about a past change last until the line is next set. */
  notices: z.array(lineNoticeSchema),
  /** It must be removed or lowered to `maxQuantity` before an order can be placed. */
  blocked: z.boolean(),
  /** Every size of this colourway, in order, this one included. */
  sizes: z.array(z.object({ variantId: z.string(), size: z.string(), available: z.int() })),
});
export type BagLine = z.infer<typeof bagLineSchema>;

export const bagSchema = z.object({
  /** In the order they were added. */
  lines: z.array(bagLineSchema),
  itemCount: z.int(),
  promo: z
    .object({
      code: z.string(),
      percentOff: z.int(),
      minSubtotalMinor: z.int(),
      /** Why the code takes nothing off this bag any more. */
      refusal: z.enum(PROMO_REFUSALS).nullable(),
    })
    .nullable(),
  /** For delivery, with the code applied. */
  totals: totalsSchema,
  /** `YYYY-MM-DD` */
  deliveryDate: z.iso.date(),
  /** What is still to add for free delivery; 0 when it is free. */
  freeDeliveryGapMinor: z.int(),
  pendingOrderId: z.string().nullable(),
});
export type Bag = z.infer<typeof bagSchema>;

export const bagLineChangeSchema = z.object({
  /** 0 removes the line. More than can be had is lowered, with a notice on the line. */
  quantity: z.int().min(0).max(9999),
  /** The variant whose place in the bag this one takes, to change size. */
  replaces: idSchema.optional(),
});
export type BagLineChange = z.infer<typeof bagLineChangeSchema>;
