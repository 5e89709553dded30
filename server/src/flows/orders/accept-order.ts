import { randomInt } from 'node:crypto';
import { isPayLater } from '@shop/contract';
import { sql } from 'kysely';
import type { Db } from '../../db/database';
import { mailInsertFrom } from '../../mail/outbox';
import { confirmationMail } from '../../modules/orders/order-mail';
import { stockMoveOf, type OrderRow } from '../../modules/orders/order-store';
import { changingStock, lockingStock } from '../../modules/stock/stock-moves';
import type { Intent } from '../../payments/gateway';
import { saveCard } from '../../payments/saved-cards';
import type { Shop } from '../../shop';
import { earnPoints } from './order-effects';

type Owner = Pick<OrderRow, 'memberId' | 'card'>;

function asAccepted(order: OrderRow, intent: Intent | null, now: Date): OrderRow {
  const isDue = isPayLater(order.paymentMethod);
  return {
    ...order,
    status: 'paid',
    paymentState: isDue ? 'due' : 'paid',
    paidAt: isDue ? null : now,
    paymentIntentId: intent?.id ?? null,
    card: intent?.card ? { brand: intent.card.brand, last4: intent.card.last4 } : null,
    collectionCode: order.storeId && String(randomInt(100_000, 1_000_000)),
    paymentUrl: null,
    expiresAt: null,
  };
}

/** One statement, so the stock rows are locked for no round trip. It does nothing a second time. */
async function writeAcceptance(db: Db, shop: Shop, order: OrderRow): Promise<Owner | undefined> {
  const now = shop.clock.now();
  const sale = stockMoveOf(order, 'sell', now);
  const bought = order.lines.map(line => line.variantId);
  const { rows } = await sql<Owner>`
    with accepted as (
      update orders set status = 'paid', "paymentState" = ${order.paymentState},
        "paidAt" = ${order.paidAt}, "paymentIntentId" = ${order.paymentIntentId},
        card = case when "erasedAt" is null then ${order.card}::jsonb end,
        "collectionCode" = ${order.collectionCode},
        "paymentRequest" = null, "paymentUrl" = null, "expiresAt" = null, "checkAt" = null
      where id = ${order.id} and status = 'pending'
      returning id, "shopperId", "memberId", email, region, "paymentState", card
    ),
    ${lockingStock(sale, sql`exists (select from accepted)`)}, ${changingStock(sale)},
    emptied as (
      update bags set lines = lines - ${bought}::text[], "promoCode" = null, version = version + 1
      from accepted where (bags."shopperId", bags.region) = (accepted."shopperId", accepted.region)
    ),
    unclaimed as (
      delete from claims using accepted
      where "orderId" = ${order.id} and kind = 'unpaid' and "paymentState" = 'paid'
    ),
    mailed as (${mailInsertFrom(sql`accepted`, confirmationMail(shop, order), now)})
    select "memberId", card from accepted`.execute(db);
  return rows[0];
}

/**
 * Turns a pending order's reservation into a sale. `intent` is null when no gateway is involved.
 * Returns null if the order was no longer pending.
 */
export async function acceptOrder(
  shop: Shop,
  pending: OrderRow,
  intent: Intent | null,
): Promise<OrderRow | null> {
  const now = shop.clock.now();
  async function accept(db: Db): Promise<OrderRow | null> {
    const draft = asAccepted(pending, intent, now);
    const owner = await writeAcceptance(db, shop, draft);
    if (!owner) return null;
    const order = { ...draft, ...owner };
    const { memberId, region, paymentMethod: method, card } = order;
    if (order.paymentState === 'paid') await earnPoints(db, order, now);
    if (memberId && card && intent?.savedToken && pending.paymentRequest?.saveCard) {
      await saveCard(db, { memberId, region, method, token: intent.savedToken, ...card });
    }
    return order;
  }
  // A guest's order earns no points and saves no card, so its one statement is the whole of it.
  return pending.memberId ? shop.db.transaction().execute(accept) : accept(shop.db);
}
