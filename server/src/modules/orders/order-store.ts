import { WAREHOUSE, type Order } from '@shop/contract';
import type { Selectable, Updateable } from 'kysely';
import type { Db } from '../../db/database';
import type { Tables } from '../../db/tables';
import type { Caller } from '../../http/guards';
import { sameSecret } from '../../ids';
import { refuse } from '../../refusal';
import type { StockMove } from '../stock/stock-moves';

export type OrderRow = Selectable<Tables['orders']>;

const PAGE_SIZE = 20;

export function findOrder(db: Db, id: string): Promise<OrderRow | undefined> {
  return db.selectFrom('orders').selectAll().where('id', '=', id).executeTakeFirst();
}

export function rereadOrder(db: Db, { id }: { id: string }): Promise<OrderRow> {
  return db.selectFrom('orders').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
}

/** Whatever changes an accepted order, or one of its returns, takes this lock first. */
export function lockOrder(trx: Db, { id }: { id: string }): Promise<OrderRow> {
  return trx
    .selectFrom('orders')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}

export function changeOrder(
  trx: Db,
  { id }: { id: string },
  change: Updateable<Tables['orders']>,
): Promise<OrderRow> {
  return trx
    .updateTable('orders')
    .set(change)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function findOrderByKey(
  db: Db,
  shopperId: string,
  idempotencyKey: string,
): Promise<OrderRow | undefined> {
  return db
    .selectFrom('orders')
    .selectAll()
    .where(eb => eb.and({ shopperId, idempotencyKey }))
    .executeTakeFirst();
}

/** Someone else's order is refused in the same words as one that does not exist. */
export async function readOwnOrder(
  db: Db,
  id: string,
  { caller, key }: { caller: Caller | null; key?: string },
): Promise<OrderRow> {
  if (!caller && !key) refuse('unauthenticated', "Send a current token, or the order's key.");
  const order = await findOrder(db, id);
  const isOwn = order && caller && [order.shopperId, order.memberId].includes(caller.shopperId);
  if (order && (isOwn || (key && sameSecret(key, order.key)))) return order;
  return refuse('not_found', 'There is no such order, or it is not yours.');
}

export async function listOrders(
  db: Db,
  shopperId: string,
  cursor?: string,
): Promise<{ rows: OrderRow[]; nextCursor: string | null }> {
  const found = await db
    .selectFrom('orders')
    .selectAll()
    .where(eb => eb.or({ shopperId, memberId: shopperId }))
    .where('number', '<', Number(cursor ?? Number.MAX_SAFE_INTEGER))
    .orderBy('number', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  const rows = found.slice(0, PAGE_SIZE);
  return { rows, nextCursor: found.length > PAGE_SIZE ? String(rows.at(-1)?.number) : null };
}

export function lastAcceptedOrder(
  db: Db,
  memberId: string,
  region: string,
): Promise<Pick<Order, 'fulfilment' | 'storeId' | 'addressId' | 'paymentMethod'> | undefined> {
  return db
    .selectFrom('orders')
    .select(['fulfilment', 'storeId', 'addressId', 'paymentMethod'])
    .where(eb => eb.and({ memberId, shopperId: memberId, region }))
    .where('status', 'not in', ['pending', 'failed'])
    .orderBy('number', 'desc')
    .limit(1)
    .executeTakeFirst();
}

/** All of an order's units, at the location that it draws on. */
export function stockMoveOf(
  order: Pick<OrderRow, 'id' | 'storeId' | 'lines'>,
  reason: StockMove['reason'],
  now: Date,
): StockMove {
  const { id: orderId, storeId, lines } = order;
  return { reason, locationId: storeId ?? WAREHOUSE, lines, orderId, now };
}
