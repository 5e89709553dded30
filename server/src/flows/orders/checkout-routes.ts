import type { Route } from '../../http/route';
import { readBag } from '../../modules/bag/bag-contents';
import { buyerOf } from '../../modules/bag/buyer';
import { readOwnOrder } from '../../modules/orders/order-store';
import { orderView } from '../../modules/orders/order-view';
import { forgetCards } from '../../payments/saved-cards';
import type { Shop } from '../../shop';
import { checkoutOptions } from './checkout-options';
import { placeOrder } from './place-order';
import { quoteBag } from './quote-bag';
import { advancePayment, cancelPayment } from './settle-payment';

export function checkoutRoutes(route: Route, shop: Shop): void {
  const { db } = shop;

  route('GET /checkout', call => checkoutOptions(shop, buyerOf(call)));

  route('POST /checkout/quote', async call => {
    const buyer = buyerOf(call);
    const bag = await readBag(shop, buyer);
    return (await quoteBag(shop, buyer, bag, call.body)).quote;
  });

  route('POST /orders', async call => {
    const order = await placeOrder(shop, buyerOf(call), call.headers['idempotency-key'], call.body);
    return orderView(order, call.caller.shopperId);
  });

  route('POST /orders/:id/payment/resume', async ({ params, query, caller }) => {
    const order = await readOwnOrder(db, params.id, { caller, key: query.key });
    return orderView(await advancePayment(shop, order, { mayCharge: true }), caller?.shopperId);
  });

  route('POST /orders/:id/payment/cancel', async ({ params, query, caller }) => {
    const order = await readOwnOrder(db, params.id, { caller, key: query.key });
    return orderView(await cancelPayment(shop, order), caller?.shopperId);
  });

  route('DELETE /me/saved-card', ({ caller }) => forgetCards(db, caller.member.id));
}
