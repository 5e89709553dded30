import { z } from 'zod';
import { STORY_KINDS } from '../rules/membership';
import { productCardSchema } from './product';
import { idSchema, instantSchema, lineOfText } from './common';
import { interestSchema } from './interest';

export const storyFieldsSchema = z.object({
  kind: z.enum(STORY_KINDS),
  title: lineOfText(140),
  summary: z.string().trim().max(300),
  body: z.string().max(50_000),
  mediaPaths: z.array(z.string().max(100)).max(12),
  interestIds: z.array(idSchema).max(30),
  productIds: z.array(idSchema).max(30),
  status: z.enum(['draft', 'published']),
  /** A published story stays hidden until then. */
  publishedAt: instantSchema,
});

const savedStorySchema = storyFieldsSchema.extend({ id: z.string(), region: z.string() });

export const storySummarySchema = savedStorySchema.omit({
  body: true,
  productIds: true,
  status: true,
});
export type StorySummary = z.infer<typeof storySummarySchema>;

export const storySchema = savedStorySchema.extend({
  interests: z.array(interestSchema),
  products: z.array(productCardSchema),
});
export type Story = z.infer<typeof storySchema>;
