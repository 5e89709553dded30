import { returnRequestSchema, type ReturnRequest, type StaffReturn } from '@shop/contract';
import type { Selectable } from 'kysely';
import pick from 'lodash/pick.js';
import type { Db } from '../../db/database';
import type { Tables } from '../../db/tables';
import { refuse } from '../../refusal';
import { orderNumberIn, QUEUE_PAGE_SIZE, queuePage, type Page } from '../fulfilment/queue-page';
import type { OrderRow } from '../orders/order-store';

export type ReturnRow = Selectable<Tables['returns']> & { refundPaidAt?: Date | null };
type StaffReturnRow = ReturnRow & Pick<OrderRow, 'address' | 'store'>;

const SHOWN = Object.keys(returnRequestSchema.shape) as (keyof ReturnRequest)[];

export function returnView(row: ReturnRow): ReturnRequest {
  return {
    ...pick(row, SHOWN),
    status: row.refundId && !row.refundPaidAt ? 'received' : row.status,
    heldUntil: row.heldUntil?.toISOString() ?? null,
    createdAt: row.createdAt.toISOString(),
    receivedAt: row.receivedAt?.toISOString() ?? null,
  };
}

export function staffReturnView(row: StaffReturnRow): StaffReturn {
  return { ...returnView(row), address: row.address, store: row.store };
}

const allReturns = (db: Db) =>
  db
    .selectFrom('returns')
    .leftJoin('refunds', 'refunds.id', 'refundId')
    .selectAll('returns')
    .select('refunds.paidAt as refundPaidAt');

const returnsIn = (db: Db, region: string) =>
  allReturns(db)
    .innerJoin('orders', 'orders.id', 'returns.orderId')
    .select(['address', 'store'])
    .where('returns.region', '=', region);

/** Oldest first. */
export function returnsOf(db: Db, orderId: string): Promise<ReturnRow[]> {
  return allReturns(db).where('returns.orderId', '=', orderId).orderBy('position').execute();
}

export async function readStaffReturn(db: Db, region: string, id: string): Promise<StaffReturnRow> {
  const row = await returnsIn(db, region).where('returns.id', '=', id).executeTakeFirst();
  return row ?? refuse('not_found', 'There is no such return in your queue.');
}

export async function listReturnQueue(
  db: Db,
  region: string,
  { q, cursor = '' }: { q?: string; cursor?: string },
): Promise<Page<StaffReturn>> {
  const rows = await returnsIn(db, region)
    .where(eb => (q ? eb('orders.number', '=', orderNumberIn(q)) : eb('receivedAt', 'is', null)))
    .where('returns.id', '>', cursor)
    .orderBy('returns.id')
    .limit(QUEUE_PAGE_SIZE + 1)
    .execute();
  return queuePage(rows.map(staffReturnView), request => request.id);
}

/** The reason is the shopper's own words. Nothing else in a return is personal. */
export async function forgetReturnReasons(trx: Db, memberId: string): Promise<void> {
  const orders = await trx
    .selectFrom('orders')
    .select('id')
    .where('memberId', '=', memberId)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  await trx
    .updateTable('returns')
    .set({ reason: '' })
    .where(eb => eb('orderId', '=', eb.fn.any(eb.val(orders.map(({ id }) => id)))))
    .execute();
}
