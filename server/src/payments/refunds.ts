import { isPayLater } from '@shop/contract';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import { newId } from '../ids';
import type { Shop } from '../shop';
import { askGateway, NO_ANSWER } from './ask-gateway';
import type { RefundRequest } from './gateway';

const BATCH = 50;
const LONGEST_PAUSE_MINUTES = 60;

export interface NewRefund {
  order: { id: string; paymentMethod: string };
  amountMinor: number;
  reason: string;
}

/**
 * Owes the shopper money once the caller's transaction commits. A sweep sends it to the gateway;
 * for a pay-later order it waits until staff call `recordRefundPaid`.
 */
export async function queueRefund(trx: Db, refund: NewRefund, now: Date): Promise<string | null> {
  const { order, amountMinor, reason } = refund;
  if (amountMinor === 0) return null;
  const id = newId();
  const dueAt = isPayLater(order.paymentMethod) ? null : now;
  await trx
    .insertInto('refunds')
    .values({ id, orderId: order.id, amountMinor, reason, dueAt, createdAt: now })
    .execute();
  return id;
}

/** Adds the refund to its order's `refundedMinor`. A repeat changes nothing. */
export async function recordRefundPaid(db: Db, refundId: string, now: Date): Promise<void> {
  await sql`
    with refund as (
      update refunds set "paidAt" = ${now}, "dueAt" = null
      where id = ${refundId} and "paidAt" is null returning "orderId", "amountMinor"
    )
    update orders set "refundedMinor" = "refundedMinor" + "amountMinor",
      "paymentState" = case when "refundedMinor" + "amountMinor" = "totalMinor"
        then 'refunded' else "paymentState" end
    from refund where id = "orderId"`.execute(db);
}

/** Taking a refund also books its next try, each time twice as late, so a crash loses none. */
export async function sendDueRefunds(shop: Shop): Promise<void> {
  const now = shop.clock.now();
  const { rows } = await sql<RefundRequest>`
    update refunds set tries = tries + 1, "dueAt" = ${now}::timestamptz
      + least(2 ^ least(tries, 10), ${LONGEST_PAUSE_MINUTES}) * interval '1 minute'
    where id = any(array(
      select id from refunds where "dueAt" <= ${now}
      order by "dueAt" limit ${BATCH} for update skip locked
    ))
    returning id as "refundId", "orderId", "amountMinor"`.execute(shop.db);
  await Promise.all(
    rows.map(async refund => {
      const answer = await askGateway(shop, gateway => gateway.refund(refund));
      if (answer === NO_ANSWER) shop.log.warn(refund, 'refund not sent; it will be tried again');
      else await recordRefundPaid(shop.db, refund.refundId, shop.clock.now());
    }),
  );
}
