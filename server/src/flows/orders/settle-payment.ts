import {
  APP_LINK_PREFIX,
  confirmationPath,
  isPayLater,
  localeOf,
  NOTHING_TO_PAY,
  type FailureReason,
} from '@shop/contract';
import { findOrder, rereadOrder, type OrderRow } from '../../modules/orders/order-store';
import { askGateway, NO_ANSWER } from '../../payments/ask-gateway';
import type { Intent, IntentRequest, Notice } from '../../payments/gateway';
import { refuse } from '../../refusal';
import { publicOrigin } from '../../settings';
import type { Shop } from '../../shop';
import { acceptOrder } from './accept-order';
import { failOrder, refundLatePayment } from './fail-order';

const needsGateway = ({ paymentMethod }: OrderRow): boolean =>
  paymentMethod !== NOTHING_TO_PAY && !isPayLater(paymentMethod);

function intentRequestFor(shop: Shop, order: OrderRow): IntentRequest | null {
  const { id: orderId, totalMinor: amountMinor, currency, paymentMethod: method } = order;
  if (!order.paymentRequest) return null;
  const { token, saveCard, returnTo } = order.paymentRequest;
  const base = returnTo === 'app' ? APP_LINK_PREFIX : `${publicOrigin(shop.settings)}/`;
  const returnUrl = base + confirmationPath(orderId);
  const locale = localeOf(shop.regions.get(order.region));
  return { orderId, amountMinor, currency, method, token, saveCard, locale, returnUrl };
}

async function noteIntent(shop: Shop, order: OrderRow, intent: Intent): Promise<OrderRow | null> {
  const noted = { paymentIntentId: intent.id, paymentUrl: intent.pageUrl ?? null };
  if (order.paymentIntentId === intent.id && order.paymentUrl === noted.paymentUrl) return order;
  const { numUpdatedRows } = await shop.db
    .updateTable('orders')
    .set(noted)
    .where('id', '=', order.id)
    .where('status', '=', 'pending')
    .executeTakeFirst();
  return numUpdatedRows > 0 ? { ...order, ...noted } : null;
}

async function stopChecking(shop: Shop, order: OrderRow): Promise<OrderRow> {
  await shop.db.updateTable('orders').set({ checkAt: null }).where('id', '=', order.id).execute();
  return order;
}

/** Null when the order has moved since it was read. */
async function step(shop: Shop, order: OrderRow, intent: Intent): Promise<OrderRow | null> {
  if (order.status === 'pending') {
    if (intent.status === 'succeeded') return acceptOrder(shop, order, intent);
    if (intent.status === 'pending') return noteIntent(shop, order, intent);
    return failOrder(shop, order, intent.status, intent);
  }
  const isOpen = order.status === 'failed' && order.paymentState === 'void';
  if (!isOpen || intent.status === 'pending') return order;
  if (intent.status === 'succeeded') return refundLatePayment(shop, order, intent);
  return stopChecking(shop, order);
}

/** Brings an order in line with what the gateway says. Safe to repeat, and beside a copy of itself. */
async function follow(
  shop: Shop,
  order: OrderRow,
  answer: Intent | null | typeof NO_ANSWER,
): Promise<OrderRow> {
  if (answer === NO_ANSWER || answer === null) return order;
  return (
    (await step(shop, order, answer)) ?? follow(shop, await rereadOrder(shop.db, order), answer)
  );
}

/** Asks the gateway first: if it has the money, the order is paid instead. */
async function giveUp(shop: Shop, order: OrderRow, reason: FailureReason): Promise<OrderRow> {
  const answer = await askGateway(shop, gateway => gateway.cancel(order.id));
  if (answer === NO_ANSWER && reason === 'cancelled') {
    refuse('gateway_unavailable', 'The payment service is not answering. Try again shortly.');
  }
  const intent = answer === NO_ANSWER ? null : answer;
  if (intent?.status === 'succeeded' || intent?.status === 'declined') {
    return follow(shop, order, intent);
  }
  return (await failOrder(shop, order, reason, intent)) ?? rereadOrder(shop.db, order);
}

/**
 * Takes an order's payment one step on from wherever it stands, a crash included. With `mayCharge`
 * off, a payment that never reached the gateway is not sent: only the shopper starts one.
 */
export async function advancePayment(
  shop: Shop,
  order: OrderRow,
  { mayCharge }: { mayCharge: boolean },
): Promise<OrderRow> {
  if (order.status !== 'pending') {
    if (order.status !== 'failed' || !order.checkAt) return order;
    return follow(shop, order, await askGateway(shop, gateway => gateway.cancel(order.id)));
  }
  if (!needsGateway(order)) {
    return (await acceptOrder(shop, order, null)) ?? rereadOrder(shop.db, order);
  }
  if (order.expiresAt && order.expiresAt <= shop.clock.now()) return giveUp(shop, order, 'expired');
  const request = mayCharge && !order.paymentIntentId ? intentRequestFor(shop, order) : null;
  const answer = await askGateway(shop, gateway =>
    request ? gateway.createIntent(request) : gateway.status(order.id),
  );
  return follow(shop, order, answer);
}

export function cancelPayment(shop: Shop, order: OrderRow): Promise<OrderRow> {
  const canStop = order.status === 'pending' && needsGateway(order);
  return canStop
    ? giveUp(shop, order, 'cancelled')
    : advancePayment(shop, order, { mayCharge: false });
}

/** A notice only says where to look. The state comes from the gateway, so order and repeats do not matter. */
export async function receiveNotice(shop: Shop, notice: Notice): Promise<void> {
  const read = await askGateway(shop, gateway => gateway.readNotice(notice));
  if (read === NO_ANSWER || !read) refuse('forbidden', "This is not the payment gateway's notice.");
  const order = read.orderId ? await findOrder(shop.db, read.orderId) : undefined;
  if (!order) return;
  const answer = await askGateway(shop, gateway => gateway.status(order.id));
  if (answer === NO_ANSWER) refuse('gateway_unavailable', 'Send this notice again later.');
  await follow(shop, order, answer);
}
