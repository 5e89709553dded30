import { canMove, isToPay, type OrderMove, type OrderStatus } from '@shop/contract';
import { sameSecret } from '../../ids';
import { queueMail, queueOrderUpdate } from '../../mail/outbox';
import { progressMail, type Progress } from '../../modules/fulfilment/progress-mail';
import { releaseClaims } from '../../modules/orders/claims';
import { changeOrder, lockOrder, type OrderRow } from '../../modules/orders/order-store';
import { refuse } from '../../refusal';
import type { Shop } from '../../shop';
import { earnPoints } from '../orders/order-effects';
import { cancelOrder, refuseMove } from './cancel-order';

const STAMPS = {
  packed: 'preparedAt',
  readyForPickup: 'preparedAt',
  shipped: 'shippedAt',
  delivered: 'deliveredAt',
  collected: 'deliveredAt',
} as const satisfies Record<Progress, keyof OrderRow>;

const PICKUP_STEPS: OrderStatus[] = ['readyForPickup', 'collected'];

/** True also when the order has gone further since. */
function hasMade(order: OrderRow, step: Progress): boolean {
  const isItsKind = PICKUP_STEPS.includes(step) === (order.fulfilment === 'pickup');
  return isItsKind && order.status !== 'cancelled' && order[STAMPS[step]] !== null;
}

function checkMove(order: OrderRow, move: OrderMove): void {
  if (!canMove({ ...order, paymentState: 'paid' }, move.to)) refuseMove(order, move.to);
  if (move.to === 'collected' && !sameSecret(move.collectionCode, order.collectionCode ?? '')) {
    refuse('wrong_collection_code', "That is not this order's collection code.");
  }
  if (!canMove(order, move.to)) refuse('payment_due', 'Take and record the payment first.');
}

export function moveOrder(shop: Shop, seen: OrderRow, move: OrderMove): Promise<OrderRow> {
  const { to } = move;
  if (to === 'cancelled') return cancelOrder(shop, seen, 'staff');
  const now = shop.clock.now();
  return shop.db.transaction().execute(async trx => {
    const before = await lockOrder(trx, seen);
    if (hasMade(before, to)) return before;
    checkMove(before, move);
    const tracking = move.to === 'shipped' ? move.tracking : undefined;
    const order = await changeOrder(trx, before, { status: to, [STAMPS[to]]: now, tracking });
    // Ready starts the days after which a pickup is cancelled, so it is no optional news.
    const send = to === 'readyForPickup' ? queueMail : queueOrderUpdate;
    if (order.email) await send(trx, { to: order.email, ...progressMail(shop, order, to) }, now);
    return order;
  });
}

/** For an order paid on collection or delivery. A repeat changes nothing. */
export function recordPayment(shop: Shop, seen: OrderRow): Promise<OrderRow> {
  const now = shop.clock.now();
  return shop.db.transaction().execute(async trx => {
    const before = await lockOrder(trx, seen);
    if (before.paidAt) return before;
    if (!isToPay(before)) {
      refuse('move_refused', 'No payment is due on this order.', { orderStatus: before.status });
    }
    const order = await changeOrder(trx, before, { paymentState: 'paid', paidAt: now });
    await earnPoints(trx, order, now);
    await releaseClaims(trx, order.id, 'unpaid');
    return order;
  });
}
