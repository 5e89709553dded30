import { EXCHANGE_HOLD_DAYS, type ReturnChoice } from '@shop/contract';
import { addHours } from 'date-fns/addHours';
import { newId } from '../../ids';
import { queueMail } from '../../mail/outbox';
import { lockOrder, type OrderRow } from '../../modules/orders/order-store';
import { moveAtWarehouse, newSizesOf } from '../../modules/returns/exchange-stock';
import { requestMail } from '../../modules/returns/return-mail';
import { planReturn } from '../../modules/returns/return-plan';
import { returnsOf, type ReturnRow } from '../../modules/returns/return-store';
import { refuse } from '../../refusal';
import type { Shop } from '../../shop';

/** Reserves any new sizes and issues the label. The same key returns the same request. */
export function requestReturn(
  shop: Shop,
  seen: OrderRow,
  choice: ReturnChoice,
  idempotencyKey?: string,
): Promise<ReturnRow> {
  const now = shop.clock.now();
  return shop.db.transaction().execute(async trx => {
    const order = await lockOrder(trx, seen);
    if (order.key !== seen.key) refuse('not_found', 'This order was erased with its account.');
    const earlier = await returnsOf(trx, order.id);
    const repeated = earlier.find(request => request.idempotencyKey === idempotencyKey);
    if (repeated) return repeated;

    const { lines, refund } = await planReturn(trx, shop, { order, earlier }, choice);
    if (
      !(await moveAtWarehouse(
        trx,
        { reason: 'reserve', orderId: order.id, now },
        newSizesOf(lines),
      ))
    ) {
      refuse('exchange_unavailable', 'The new size has just sold out.');
    }
    const position = earlier.length + 1;
    const holdsStock = lines.some(line => line.exchangeVariantId);
    const request = await trx
      .insertInto('returns')
      .values({
        id: newId(),
        orderId: order.id,
        position,
        number: `${order.number}-R${position}`,
        region: order.region,
        idempotencyKey,
        status: 'labelIssued',
        lines: JSON.stringify(lines),
        reason: choice.reason ?? '',
        withdrawal: choice.withdrawal ?? false,
        refund,
        heldUntil: holdsStock ? addHours(now, EXCHANGE_HOLD_DAYS * 24) : null,
        createdAt: now,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    if (order.email)
      await queueMail(trx, { to: order.email, ...requestMail(shop, order, request) }, now);
    return request;
  });
}

function releaseNextHold(shop: Shop): Promise<boolean> {
  const now = shop.clock.now();
  return shop.db.transaction().execute(async trx => {
    const due = await trx
      .selectFrom('returns')
      .select(['id', 'orderId', 'lines'])
      .where('heldUntil', '<=', now)
      .limit(1)
      .executeTakeFirst();
    if (!due) return false;
    const { id, orderId, lines } = due;
    await lockOrder(trx, { id: orderId });
    const { numUpdatedRows } = await trx
      .updateTable('returns')
      .set({ heldUntil: null })
      .where('id', '=', id)
      .where('heldUntil', 'is not', null)
      .executeTakeFirst();
    if (numUpdatedRows > 0)
      await moveAtWarehouse(trx, { reason: 'release', orderId, now }, newSizesOf(lines));
    return true;
  });
}

export async function releaseExchangeHolds(shop: Shop): Promise<void> {
  while (await releaseNextHold(shop));
}
