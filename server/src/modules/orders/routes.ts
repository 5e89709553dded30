import type { Route } from '../../http/route';
import type { Shop } from '../../shop';
import { findOrderByKey, listOrders, readOwnOrder } from './order-store';
import { orderView } from './order-view';

export function orderRoutes(route: Route, { db }: Shop): void {
  route('GET /orders', async ({ query, caller: { shopperId } }) => {
    if (query.idempotencyKey) {
      const order = await findOrderByKey(db, shopperId, query.idempotencyKey);
      return { items: order ? [orderView(order, shopperId)] : [], nextCursor: null };
    }
    const { rows, nextCursor } = await listOrders(db, shopperId, query.cursor);
    return { items: rows.map(order => orderView(order, shopperId)), nextCursor };
  });

  route('GET /orders/:id', async ({ params, query, caller }) => {
    const order = await readOwnOrder(db, params.id, { caller, key: query.key });
    return orderView(order, caller?.shopperId);
  });
}
