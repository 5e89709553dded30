import { z } from 'zod';
import { idSchema, instantSchema } from './common';
import { productCardSchema, variantSchema } from './product';

export const MOST_WISHLIST_ITEMS = 200;

export const heartSchema = z.object({
  colourwayId: idSchema.optional(),
  variantId: idSchema.optional(),
});

export const wishlistItemSchema = z.object({
  productId: z.string(),
  variantId: z.string().nullable(),
  addedAt: instantSchema,
  /** Shows the colourway that was hearted. */
  product: productCardSchema,
  /** That colourway's sizes, in order, at today's price and stock. */
  variants: z.array(variantSchema),
});
export type WishlistItem = z.infer<typeof wishlistItemSchema>;
