import type { Call, Route } from '../../http/route';
import { readOwnOrder, type OrderRow } from '../../modules/orders/order-store';
import { orderView } from '../../modules/orders/order-view';
import { drawLabel } from '../../modules/returns/return-label';
import { describeReturns, planReturn } from '../../modules/returns/return-plan';
import { returnsOf, returnView } from '../../modules/returns/return-store';
import { refuse } from '../../refusal';
import type { Shop } from '../../shop';
import { cancelOrder } from './cancel-order';
import { requestReturn } from './request-return';

export function afterOrderRoutes(route: Route, shop: Shop): void {
  const { db } = shop;
  const orderOf = ({ params, query, caller }: Call<'GET /orders/:id'>): Promise<OrderRow> =>
    readOwnOrder(db, params.id, { caller, key: query.key });

  route('POST /orders/:id/cancel', async call =>
    orderView(await cancelOrder(shop, await orderOf(call), 'shopper'), call.caller?.shopperId),
  );

  route('POST /orders/:id/withdraw', async call =>
    orderView(await cancelOrder(shop, await orderOf(call), 'withdrawal'), call.caller?.shopperId),
  );

  route('GET /orders/:id/returns', async call => describeReturns(shop, await orderOf(call)));

  route('POST /orders/:id/returns/quote', async call => {
    const order = await orderOf(call);
    const earlier = await returnsOf(db, order.id);
    return (await planReturn(db, shop, { order, earlier }, call.body)).refund;
  });

  route('POST /orders/:id/returns', async call => {
    const key = call.headers['idempotency-key'];
    return returnView(await requestReturn(shop, await orderOf(call), call.body, key));
  });

  route('GET /orders/:id/returns/:returnId/label', async call => {
    const order = await orderOf(call);
    const request = (await returnsOf(db, order.id)).find(({ id }) => id === call.params.returnId);
    if (!request) refuse('not_found', 'This order has no such return.');
    const label = await drawLabel(shop.regions.get(order.region), order, request);
    call.reply.header('content-disposition', `attachment; filename="${request.number}.pdf"`);
    return label;
  });
}
