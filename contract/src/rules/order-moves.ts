import type { Fulfilment } from '../schemas/checkout';
import type { Order, OrderStatus } from '../schemas/order';

/** How long an unconfirmed payment holds an order's stock. */
export const HOLD_MINUTES = 15;

type Moves = Partial<Record<OrderStatus, readonly OrderStatus[]>>;

/** Every move an order can make. A status with no entry is final. */
export const ORDER_MOVES: Record<Fulfilment, Moves> = {
  delivery: {
    pending: ['paid', 'failed'],
    paid: ['packed', 'cancelled'],
    packed: ['shipped', 'cancelled'],
    shipped: ['delivered'],
  },
  pickup: {
    pending: ['paid', 'failed'],
    paid: ['readyForPickup', 'cancelled'],
    readyForPickup: ['collected', 'cancelled'],
  },
};

export const HANDED_OVER_STATUSES: readonly OrderStatus[] = ['delivered', 'collected'];
export const CLOSED_STATUSES: readonly OrderStatus[] = [
  ...HANDED_OVER_STATUSES,
  'cancelled',
  'failed',
];

type OrderState = Pick<Order, 'fulfilment' | 'status' | 'paymentState'>;

/** Goods are not handed over while their payment is due. */
export function canMove(order: OrderState, to: OrderStatus): boolean {
  if (order.paymentState === 'due' && HANDED_OVER_STATUSES.includes(to)) return false;
  return ORDER_MOVES[order.fulfilment][order.status]?.includes(to) ?? false;
}

/** Staff may also cancel a packed order. */
export function shopperCanCancel(order: OrderState): boolean {
  return order.status !== 'packed' && canMove(order, 'cancelled');
}

/** An accepted order that is paid on collection or delivery, and has not been yet. */
export function isToPay(order: OrderState): boolean {
  return order.paymentState === 'due' && order.status !== 'pending';
}
