import {
  refundFor,
  traceUnits,
  WAREHOUSE,
  type Refund,
  type ReturnLine,
  type ReturnReceipt,
  type ReturnStatus,
} from '@shop/contract';
import type { Db } from '../../db/database';
import { queueMail } from '../../mail/outbox';
import { releaseClaims } from '../../modules/orders/claims';
import { changeOrder, lockOrder, type OrderRow } from '../../modules/orders/order-store';
import { movePoints } from '../../modules/points/points-ledger';
import {
  lockWarehouseRows,
  moveAtWarehouse,
  newSizesOf,
} from '../../modules/returns/exchange-stock';
import { receiptMail } from '../../modules/returns/return-mail';
import { returnsOf, type ReturnRow } from '../../modules/returns/return-store';
import { RETURN_WORDS } from '../../modules/returns/return-words';
import { openStockRows } from '../../modules/stock/stock-moves';
import { issueVoucher } from '../../modules/vouchers/vouchers';
import { queueRefund } from '../../payments/refunds';
import { refuse, refuseField } from '../../refusal';
import type { Shop } from '../../shop';

type CountedLine = ReturnLine & { received: number };

function countLines({ lines }: ReturnRow, { received }: ReturnReceipt): CountedLine[] {
  if (received && received.length !== lines.length) {
    refuseField('received', `Give one count for each of the ${lines.length} lines`);
  }
  return lines.map((line, index) => {
    const count = received?.[index] ?? line.quantity;
    if (count > line.quantity) refuseField(`received.${index}`, `At most ${line.quantity}`);
    return { ...line, received: count };
  });
}

/** Restocks what arrived and takes out each new size that there is, and somewhere to send it. */
async function swapStock(
  trx: Db,
  order: OrderRow,
  { lines, heldUntil }: { lines: CountedLine[]; heldUntil: Date | null },
  now: Date,
): Promise<CountedLine[]> {
  const move = { orderId: order.id, now };
  const ids = lines.flatMap(line => [line.variantId, line.exchangeVariantId ?? line.variantId]);
  await openStockRows(trx, WAREHOUSE, ids);
  await lockWarehouseRows(trx, ids);
  const arrived = lines.map(({ variantId, received }) => ({ variantId, quantity: received }));
  await moveAtWarehouse(trx, { ...move, reason: 'restock' }, arrived);
  if (heldUntil) await moveAtWarehouse(trx, { ...move, reason: 'release' }, newSizesOf(lines));

  const settled: CountedLine[] = [];
  for (const line of lines) {
    const wanted = [{ variantId: line.exchangeVariantId, quantity: line.received }];
    const isDue = line.exchangeVariantId !== null && line.received > 0 && !order.erasedAt;
    const replaced = isDue && (await moveAtWarehouse(trx, { ...move, reason: 'reserve' }, wanted));
    if (replaced) await moveAtWarehouse(trx, { ...move, reason: 'sell' }, wanted);
    settled.push({ ...line, replaced });
  }
  return settled;
}

async function giveBackBenefits(
  trx: Db,
  shop: Shop,
  order: OrderRow,
  { refund, number }: { refund: Refund; number: string },
): Promise<void> {
  const { id: orderId, memberId, currency } = order;
  if (!memberId) return;
  const now = shop.clock.now();
  for (const delta of [refund.pointsBack, -refund.pointsRemoved]) {
    await movePoints(trx, { memberId, currency, delta, reason: 'refund', orderId }, now);
  }
  if (refund.voucherMinor === 0) return;
  const title = RETURN_WORDS[shop.regions.get(order.region).language].title(number);
  await issueVoucher(trx, { memberId, currency, title, valueMinor: refund.voucherMinor }, now);
}

/** A parcel that was never paid for can only come back whole, and then nothing is due. */
async function waivePayment(trx: Db, order: OrderRow, isWhole: boolean): Promise<void> {
  if (!isWhole) refuse('payment_due', "Record the order's payment before taking back a part.");
  await changeOrder(trx, order, { paymentState: 'void' });
  await releaseClaims(trx, order.id);
}

function outcomeOf(lines: CountedLine[]): ReturnStatus {
  const arrived = lines.filter(line => line.received > 0);
  if (arrived.length === 0) return 'rejected';
  return arrived.every(line => line.replaced) ? 'exchanged' : 'refunded';
}

/** Refunds or exchanges only the units that arrived. A repeat changes nothing. */
export function receiveReturn(shop: Shop, seen: ReturnRow, receipt: ReturnReceipt): Promise<void> {
  const now = shop.clock.now();
  return shop.db.transaction().execute(async trx => {
    const order = await lockOrder(trx, { id: seen.orderId });
    const returns = await returnsOf(trx, order.id);
    const open = returns.find(({ id, receivedAt }) => id === seen.id && !receivedAt);
    if (!open) return;
    const lines = await swapStock(trx, order, { ...open, lines: countLines(open, receipt) }, now);

    const units = traceUnits(
      order,
      returns.map(request => (request === open ? { lines } : request)),
    );
    const places = new Set(lines.flatMap(line => line.units));
    const refunded = units.filter(unit => places.has(unit.place) && unit.state === 'refunded');
    const includesLastUnit = units.every(unit => unit.state === 'refunded');
    const refund = refundFor(order, refunded, { includesLastUnit });
    if (order.paymentState === 'due' && refunded.length > 0)
      await waivePayment(trx, order, includesLastUnit);
    await giveBackBenefits(trx, shop, order, { refund, number: open.number });
    const owed = { order, amountMinor: refund.totalMinor, reason: 'returned' };

    const request = await trx
      .updateTable('returns')
      .set({
        status: outcomeOf(lines),
        lines: JSON.stringify(lines),
        refund,
        refundId: await queueRefund(trx, owed, now),
        heldUntil: null,
        tracking: lines.some(line => line.replaced) ? receipt.tracking : undefined,
        receivedAt: now,
      })
      .where('id', '=', open.id)
      .returningAll()
      .executeTakeFirstOrThrow();
    if (order.email)
      await queueMail(trx, { to: order.email, ...receiptMail(shop, order, request) }, now);
  });
}
