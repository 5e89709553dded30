import type { Db } from '../../db/database';
import { releaseClaims } from '../../modules/orders/claims';
import type { OrderRow } from '../../modules/orders/order-store';
import { movePoints, takePoints } from '../../modules/points/points-ledger';
import { giveBackUse, takeUse } from '../../modules/promotions/promotions';
import { restoreVoucher, spendVoucher } from '../../modules/vouchers/vouchers';

// Every transaction locks in the same order: order or bag, stock, points, voucher, code.

/** False when another order got to the points, the voucher or the code first. Then roll back. */
export async function takeBenefits(trx: Db, order: OrderRow, now: Date): Promise<boolean> {
  const { id: orderId, memberId, currency, pointsRedeemed: points, voucherId, promotionId } = order;
  return (
    (!memberId || (await takePoints(trx, { memberId, currency, points, orderId }, now))) &&
    (!voucherId || (await spendVoucher(trx, voucherId, orderId))) &&
    (!promotionId || (await takeUse(trx, promotionId)))
  );
}

/** Undoes `takeBenefits` and the order's claims. Call it once, with the move to failed or cancelled. */
export async function returnBenefits(trx: Db, order: OrderRow, now: Date): Promise<void> {
  const { id: orderId, memberId, currency, pointsRedeemed: delta, voucherId, promotionId } = order;
  if (memberId)
    await movePoints(trx, { memberId, currency, delta, reason: 'refund', orderId }, now);
  if (voucherId) await restoreVoucher(trx, voucherId, orderId);
  if (promotionId) await giveBackUse(trx, promotionId);
  await releaseClaims(trx, orderId);
}

export async function earnPoints(trx: Db, order: OrderRow, now: Date): Promise<void> {
  const { id: orderId, memberId, currency, pointsEarned: delta } = order;
  if (!memberId) return;
  await movePoints(trx, { memberId, currency, delta, reason: 'purchase', orderId }, now);
}
