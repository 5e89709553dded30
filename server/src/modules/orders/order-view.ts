import { orderSchema, type Order } from '@shop/contract';
import type { OrderRow } from './order-store';

const SHOWN = Object.keys(orderSchema.shape) as (keyof Order)[];

/**
 * An order as the contract has it. Only its member sees `memberId`: a guest who gave a member's
 * email must not learn that it is one.
 */
export function orderView(row: OrderRow, viewerId: string | undefined): Order {
  const shown = Object.fromEntries(SHOWN.map(field => [field, row[field]]));
  return {
    ...(shown as Pick<OrderRow, keyof Order>),
    number: String(row.number),
    memberId: row.memberId === viewerId ? row.memberId : null,
    expiresAt: row.expiresAt?.toISOString() ?? null,
    createdAt: row.createdAt.toISOString(),
    paidAt: row.paidAt?.toISOString() ?? null,
    preparedAt: row.preparedAt?.toISOString() ?? null,
    shippedAt: row.shippedAt?.toISOString() ?? null,
    deliveredAt: row.deliveredAt?.toISOString() ?? null,
    cancelledAt: row.cancelledAt?.toISOString() ?? null,
  };
}
