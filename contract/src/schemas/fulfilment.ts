import { z } from 'zod';
import { instantSchema } from './common';
import { orderSchema } from './order';
import { returnRequestSchema, trackingInputSchema } from './returns';

/** Without the link's key and the collection code, which are the shopper's proof. */
export const staffOrderSchema = orderSchema.omit({
  key: true,
  collectionCode: true,
  memberId: true,
});
export type StaffOrder = z.infer<typeof staffOrderSchema>;

export const orderMoveSchema = z.discriminatedUnion('to', [
  z.object({ to: z.enum(['packed', 'delivered', 'readyForPickup', 'cancelled']) }),
  z.object({ to: z.literal('shipped'), tracking: trackingInputSchema }),
  z.object({ to: z.literal('collected'), collectionCode: z.string().trim().max(20) }),
]);
export type OrderMove = z.infer<typeof orderMoveSchema>;

/** The order's address or store is where a new size goes. */
export const staffReturnSchema = returnRequestSchema.extend(
  orderSchema.pick({ address: true, store: true }).shape,
);
export type StaffReturn = z.infer<typeof staffReturnSchema>;

/** Money owed for an order that was paid on collection or delivery. */
export const owedRefundSchema = z.object({
  id: z.string(),
  orderNumber: z.string(),
  email: z.string().nullable(),
  paymentMethod: z.string(),
  amountMinor: z.int(),
  createdAt: instantSchema,
});
export type OwedRefund = z.infer<typeof owedRefundSchema>;
