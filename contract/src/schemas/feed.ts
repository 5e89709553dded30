import { z } from 'zod';
import { dropSchema, productCardSchema } from './product';
import { storySummarySchema } from './story';

export const dropListingSchema = z.object({ drop: dropSchema, product: productCardSchema });
export type DropListing = z.infer<typeof dropListingSchema>;

export const feedItemSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('story'), story: storySummarySchema }),
  dropListingSchema.extend({ type: z.literal('drop') }),
  z.object({
    type: z.literal('products'),
    /** Whether they were picked by what the shopper follows, or are simply the newest. */
    followed: z.boolean(),
    products: z.array(productCardSchema),
  }),
]);
export type FeedItem = z.infer<typeof feedItemSchema>;
