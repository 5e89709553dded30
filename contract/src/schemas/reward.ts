import { z } from 'zod';
import { REWARD_KINDS } from '../rules/membership';
import { instantSchema, lineOfText, minorSchema } from './common';

export const rewardFieldsSchema = z.object({
  title: lineOfText(120),
  description: z.string().trim().max(1000),
  kind: z.enum(REWARD_KINDS),
  costPoints: z.int().min(1).max(100_000_000),
  /** What a voucher takes off. An experience has none. */
  valueMinor: minorSchema.min(1).nullable(),
});

export const rewardSchema = rewardFieldsSchema.extend({ id: z.string(), region: z.string() });
export type Reward = z.infer<typeof rewardSchema>;

export const redemptionSchema = z.object({
  id: z.string(),
  title: z.string(),
  kind: z.enum(REWARD_KINDS),
  /** A voucher's worth. It is offered at checkout until it is spent. */
  valueMinor: z.int().nullable(),
  /** An experience's code, to show in store. */
  code: z.string().nullable(),
});
export type Redemption = z.infer<typeof redemptionSchema>;

export const pointsEntrySchema = z.object({
  id: z.string(),
  memberId: z.string(),
  delta: z.int(),
  reason: z.enum(['purchase', 'redeem', 'refund', 'bonus']),
  orderId: z.string().nullable(),
  createdAt: instantSchema,
});
export type PointsEntry = z.infer<typeof pointsEntrySchema>;
