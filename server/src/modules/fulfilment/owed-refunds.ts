import { isPayLater, type OwedRefund } from '@shop/contract';
import type { Db } from '../../db/database';
import { recordRefundPaid } from '../../payments/refunds';
import { refuse } from '../../refusal';
import { QUEUE_PAGE_SIZE, queuePage, type Page } from './queue-page';

const refundsIn = (db: Db, region: string) =>
  db.selectFrom('refunds').innerJoin('orders', 'orders.id', 'orderId').where('region', '=', region);

export async function listOwedRefunds(
  db: Db,
  region: string,
  cursor = '',
): Promise<Page<OwedRefund>> {
  const rows = await refundsIn(db, region)
    .select(['refunds.id', 'number', 'email', 'paymentMethod', 'amountMinor', 'refunds.createdAt'])
    .where('refunds.paidAt', 'is', null)
    .where('dueAt', 'is', null)
    .where('refunds.id', '>', cursor)
    .orderBy('refunds.id')
    .limit(QUEUE_PAGE_SIZE + 1)
    .execute();
  const owed = rows.map(({ number, createdAt, ...refund }) => ({
    ...refund,
    orderNumber: String(number),
    createdAt: createdAt.toISOString(),
  }));
  return queuePage(owed, refund => refund.id);
}

/** A gateway's refund is not staff's to record, since that would stop it from being sent. */
export async function recordOwedRefund(
  db: Db,
  region: string,
  id: string,
  now: Date,
): Promise<void> {
  const refund = await refundsIn(db, region)
    .select('paymentMethod')
    .where('refunds.id', '=', id)
    .executeTakeFirst();
  if (!refund || !isPayLater(refund.paymentMethod)) {
    refuse('not_found', 'There is no such refund for you to pay out.');
  }
  await recordRefundPaid(db, id, now);
}
