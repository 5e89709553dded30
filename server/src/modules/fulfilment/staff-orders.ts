import { holdsRole, type Fulfilment, type OrderStatus, type StaffOrder } from '@shop/contract';
import { sql } from 'kysely';
import type { Db } from '../../db/database';
import type { MemberCaller } from '../../http/guards';
import { refuse } from '../../refusal';
import { findOrder, type OrderRow } from '../orders/order-store';
import { orderView } from '../orders/order-view';
import { orderNumberIn, QUEUE_PAGE_SIZE, queuePage, type Page } from './queue-page';

export function staffOrderView(row: OrderRow): StaffOrder {
  const {
    key: _key,
    collectionCode: _code,
    memberId: _member,
    ...shown
  } = orderView(row, undefined);
  return shown;
}

function mayHandle({ region, member }: MemberCaller, order: OrderRow): boolean {
  if (order.region !== region.code) return false;
  if (order.fulfilment === 'delivery') return holdsRole(member.roles, ['fulfilment']);
  const worksThere = member.roles.includes('associate') && member.storeId === order.storeId;
  return worksThere || member.roles.includes('admin');
}

/** An order of another region or store is refused in the same words as one that does not exist. */
export async function readStaffOrder(db: Db, caller: MemberCaller, id: string): Promise<OrderRow> {
  const order = await findOrder(db, id);
  if (order && mayHandle(caller, order)) return order;
  return refuse('not_found', 'There is no such order in your queue.');
}

export interface QueueFilter {
  fulfilment: Fulfilment;
  status: OrderStatus;
  q?: string;
  cursor?: string;
}

export async function listOrderQueue(
  db: Db,
  { region, member }: MemberCaller,
  { fulfilment, status, q, cursor }: QueueFilter,
): Promise<Page<StaffOrder>> {
  const ownStoreOnly = fulfilment === 'pickup' && !member.roles.includes('admin');
  // Written into the text, or a prepared statement could not use the index of open orders.
  const isIn = (wanted: OrderStatus) => sql<boolean>`status = ${sql.lit(wanted)}`;
  const number = orderNumberIn(q ?? '');
  const rows = await db
    .selectFrom('orders')
    .selectAll()
    .where(eb => eb.and({ region: region.code, fulfilment }))
    .$if(ownStoreOnly, query => query.where('storeId', '=', member.storeId ?? ''))
    .where(eb =>
      q
        ? eb.or([
            eb('number', '=', number).and('status', 'not in', ['pending', 'failed']),
            eb('collectionCode', '=', String(number)).and(isIn('readyForPickup')),
          ])
        : eb.and([
            isIn(status),
            eb('number', '>', Number(cursor ?? 0)),
            // A parcel that came back whole, after a withdrawal, will never be delivered.
            eb('paymentState', 'in', ['due', 'paid']),
          ]),
    )
    .orderBy('number')
    .limit(QUEUE_PAGE_SIZE + 1)
    .execute();
  return queuePage(rows.map(staffOrderView), order => order.number);
}
