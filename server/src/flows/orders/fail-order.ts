import type { FailureReason } from '@shop/contract';
import { addSeconds } from 'date-fns/addSeconds';
import { queueMail } from '../../mail/outbox';
import { latePaymentMail } from '../../modules/orders/order-mail';
import { stockMoveOf, type OrderRow } from '../../modules/orders/order-store';
import { moveStock } from '../../modules/stock/stock-moves';
import type { Intent } from '../../payments/gateway';
import { queueRefund } from '../../payments/refunds';
import type { Shop } from '../../shop';
import { returnBenefits } from './order-effects';

export const FIRST_CHECK_SECONDS = 30;

/**
 * Gives back all that a pending order holds, once. Unless the gateway has given its last word, it
 * will be asked again, in case the money still arrives. Returns null if the order was not pending.
 */
export function failOrder(
  shop: Shop,
  pending: OrderRow,
  failureReason: FailureReason,
  intent: Intent | null,
): Promise<OrderRow | null> {
  const now = shop.clock.now();
  const isFinal = intent !== null && intent.status !== 'pending';
  return shop.db.transaction().execute(async trx => {
    const order = await trx
      .updateTable('orders')
      .set({
        status: 'failed',
        failureReason,
        paymentState: 'void',
        paymentIntentId: intent?.id,
        paymentRequest: null,
        paymentUrl: null,
        expiresAt: null,
        checkAt: isFinal ? null : addSeconds(now, FIRST_CHECK_SECONDS),
      })
      .where('id', '=', pending.id)
      .where('status', '=', 'pending')
      .returningAll()
      .executeTakeFirst();
    if (!order) return null;
    await moveStock(trx, stockMoveOf(order, 'release', now));
    await returnBenefits(trx, order, now);
    return order;
  });
}

/** Money for a failed order goes back in full, once, and the shopper is told. */
export function refundLatePayment(
  shop: Shop,
  failed: OrderRow,
  intent: Intent,
): Promise<OrderRow | null> {
  const now = shop.clock.now();
  return shop.db.transaction().execute(async trx => {
    const order = await trx
      .updateTable('orders')
      .set({
        failureReason: 'paidLate',
        paymentState: 'paid',
        paymentIntentId: intent.id,
        paidAt: now,
        checkAt: null,
      })
      .where('id', '=', failed.id)
      .where('paymentState', '=', 'void')
      .returningAll()
      .executeTakeFirst();
    if (!order) return null;
    await queueRefund(trx, { order, amountMinor: order.totalMinor, reason: 'paidLate' }, now);
    if (order.email)
      await queueMail(trx, { to: order.email, ...latePaymentMail(shop, order) }, now);
    return order;
  });
}
