import {
  isToPay,
  type Order,
  type OrderStatus,
  type ReturnStatus,
  type StaffOrder,
} from '@shop/contract';
import type { Tone } from '../../theme';

export const ORDER_TONES: Record<OrderStatus, Tone> = {
  pending: 'warning',
  paid: 'info',
  packed: 'info',
  shipped: 'info',
  readyForPickup: 'good',
  delivered: 'good',
  collected: 'good',
  cancelled: 'neutral',
  failed: 'error',
};

export const RETURN_TONES: Record<ReturnStatus, Tone> = {
  requested: 'info',
  labelIssued: 'info',
  received: 'info',
  refunded: 'good',
  exchanged: 'good',
  rejected: 'error',
};

export interface Step {
  status: OrderStatus;
  /** Null until it is reached. */
  at: string | null;
}

/** The way of an accepted order. A cancelled one shows only the steps that it made. */
export function stepsOf(order: Order): Step[] {
  const { createdAt, preparedAt, shippedAt, deliveredAt, cancelledAt } = order;
  const onward: Step[] =
    order.fulfilment === 'pickup'
      ? [
          { status: 'readyForPickup', at: preparedAt },
          { status: 'collected', at: deliveredAt },
        ]
      : [
          { status: 'packed', at: preparedAt },
          { status: 'shipped', at: shippedAt },
          { status: 'delivered', at: deliveredAt },
        ];
  const steps: Step[] = [{ status: 'paid', at: createdAt }, ...onward];
  return cancelledAt
    ? [...steps.filter(step => step.at), { status: 'cancelled', at: cancelledAt }]
    : steps;
}

/** What cancelling would pay back. */
export function paidSoFar(order: StaffOrder): number {
  return isToPay(order) ? 0 : order.totalMinor;
}
