import type { OrderRequest } from '@shop/contract';
import { hashSecret } from '../../ids';
import { readBag } from '../../modules/bag/bag-contents';
import type { CallingBuyer } from '../../modules/bag/buyer';
import { findOrderByKey, type OrderRow } from '../../modules/orders/order-store';
import { refuse, Refusal } from '../../refusal';
import type { Shop } from '../../shop';
import { draftOrder, type Placing } from './draft-order';
import { countLargeOrder } from './order-limits';
import { Overtaken, reserveOrder } from './reserve-order';
import { advancePayment } from './settle-payment';

const MOST_TRIES = 4;

async function earlierOrder(shop: Shop, placing: Placing): Promise<OrderRow | undefined> {
  const earlier = await findOrderByKey(shop.db, placing.buyer.shopperId, placing.idempotencyKey);
  if (!earlier || earlier.requestHash === placing.requestHash) return earlier;
  return refuse('key_reused', 'This key has placed a different order. Use a new one.', {
    orderId: earlier.id,
  });
}

/**
 * A key that has an order wins over any refusal. It is looked for after the attempt, which the
 * key's unique index stops, because only then is an order placed at the same moment sure to show.
 */
async function orderFor(shop: Shop, placing: Placing, triesLeft = MOST_TRIES): Promise<OrderRow> {
  try {
    const bag = await readBag(shop, placing.buyer);
    const draft = await draftOrder(shop, placing, bag);
    if (triesLeft === MOST_TRIES) await countLargeOrder(shop, placing.buyer.ip, draft);
    return await reserveOrder(shop, placing, draft);
  } catch (error) {
    if (!(error instanceof Refusal || error instanceof Overtaken)) throw error;
    const earlier = await earlierOrder(shop, placing);
    if (earlier) return earlier;
    if (error instanceof Refusal) throw error;
    // Reading again either succeeds or finds the exact reason to give.
    if (triesLeft > 1) return orderFor(shop, placing, triesLeft - 1);
    return refuse('unavailable', 'The bag or its stock kept changing. Send the order again.');
  }
}

/** Check, reserve, charge, settle. Sent again with its key, it carries on from where it stopped. */
export async function placeOrder(
  shop: Shop,
  buyer: CallingBuyer,
  idempotencyKey: string,
  request: OrderRequest,
): Promise<OrderRow> {
  // Validation has put the keys in the schema's order, so equal requests give equal text.
  const requestHash = hashSecret(JSON.stringify(request));
  const order = await orderFor(shop, { buyer, request, idempotencyKey, requestHash });
  return advancePayment(shop, order, { mayCharge: true });
}
