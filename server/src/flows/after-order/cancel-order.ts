import {
  canMove,
  PICKUP_DAYS,
  shopperCanCancel,
  withdrawalWay,
  type CancelReason,
  type OrderStatus,
} from '@shop/contract';
import { subHours } from 'date-fns/subHours';
import { sql } from 'kysely';
import type { Db } from '../../db/database';
import { queueMail } from '../../mail/outbox';
import { cancellationMail } from '../../modules/fulfilment/progress-mail';
import {
  changeOrder,
  lockOrder,
  stockMoveOf,
  type OrderRow,
} from '../../modules/orders/order-store';
import { movePoints } from '../../modules/points/points-ledger';
import { moveStock } from '../../modules/stock/stock-moves';
import { queueRefund } from '../../payments/refunds';
import { refuse } from '../../refusal';
import type { Shop } from '../../shop';
import { returnBenefits } from '../orders/order-effects';

export function refuseMove({ status, fulfilment }: OrderRow, to: OrderStatus): never {
  const detail = `A ${fulfilment} order that is ${status} cannot become ${to}.`;
  refuse('move_refused', detail, { orderStatus: status });
}

/** Takes an order that is locked and can be cancelled. */
async function undoOrder(
  trx: Db,
  shop: Shop,
  before: OrderRow,
  reason: CancelReason,
): Promise<OrderRow> {
  const now = shop.clock.now();
  const wasPaid = before.paymentState === 'paid';
  const order = await changeOrder(trx, before, {
    status: 'cancelled',
    cancelledAt: now,
    cancelReason: reason,
    paymentState: wasPaid ? 'paid' : 'void',
  });
  const { id: orderId, memberId, currency, email } = order;
  await moveStock(trx, stockMoveOf(order, 'restock', now));
  if (wasPaid && memberId) {
    const delta = -order.pointsEarned;
    await movePoints(trx, { memberId, currency, delta, reason: 'refund', orderId }, now);
  }
  await returnBenefits(trx, order, now);
  if (wasPaid)
    await queueRefund(trx, { order, amountMinor: order.totalMinor, reason: 'cancelled' }, now);
  if (email) await queueMail(trx, { to: email, ...cancellationMail(shop, order, reason) }, now);
  return order;
}

/** A repeat changes nothing. */
export function cancelOrder(shop: Shop, seen: OrderRow, reason: CancelReason): Promise<OrderRow> {
  return shop.db.transaction().execute(async trx => {
    const order = await lockOrder(trx, seen);
    if (order.status === 'cancelled') return order;
    const region = shop.regions.get(order.region);
    if (reason === 'withdrawal' && !withdrawalWay(order, region, shop.clock.now())) {
      refuse('withdrawal_closed', 'This order cannot be withdrawn from.');
    }
    const isAllowed = reason === 'shopper' ? shopperCanCancel(order) : canMove(order, 'cancelled');
    return isAllowed ? undoOrder(trx, shop, order, reason) : refuseMove(order, 'cancelled');
  });
}

function cancelNextUncollected(shop: Shop): Promise<OrderRow | undefined> {
  return shop.db.transaction().execute(async trx => {
    const order = await trx
      .selectFrom('orders')
      .selectAll()
      .where(sql<boolean>`status = 'readyForPickup'`)
      .where('preparedAt', '<=', subHours(shop.clock.now(), PICKUP_DAYS * 24))
      .orderBy('preparedAt')
      .limit(1)
      .forNoKeyUpdate()
      .skipLocked()
      .executeTakeFirst();
    return order && undoOrder(trx, shop, order, 'uncollected');
  });
}

export async function cancelUncollected(shop: Shop): Promise<void> {
  while (await cancelNextUncollected(shop));
}
