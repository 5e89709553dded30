import assert from 'node:assert/strict';
import { isPayLater, type Order } from '@shop/contract';
import { addMinutes } from 'date-fns/addMinutes';
import { sql } from 'kysely';
import countBy from 'lodash/countBy.js';
import { checkPayments } from '../../server/src/flows/orders/check-payments';
import { sendDueRefunds } from '../../server/src/payments/refunds';
import type { Shop } from '../../server/src/shop';
import { auditBooks } from '../../server/src/testing/audit-books';
import type { Buyers } from './buyers';
import { until, type Trial } from './drill';
import { OPENING_STOCK, type Site } from './site';

/** Counts from the orders themselves, without the shop's own ledger. */
async function checkStock({ db }: Shop, variantIds: string[]): Promise<void> {
  const { rows } = await sql`
    with taken as (
      select line ->> 'variantId' as "variantId",
        sum((line ->> 'quantity')::int) filter (where status = 'paid') as sold,
        sum((line ->> 'quantity')::int) filter (where status = 'pending') as held
      from orders, jsonb_array_elements(lines) line group by 1
    )
    select * from stock left join taken using ("variantId")
    where "variantId" = any(${variantIds})
      and ("onHand" <> ${OPENING_STOCK} - coalesce(sold, 0) or reserved <> coalesce(held, 0))
  `.execute(db);
  assert.deepEqual(rows, [], 'Stock does not match the orders.');
}

async function checkOrders(shop: Shop, acknowledged: Order[]): Promise<Record<string, number>> {
  const orders = await shop.db
    .selectFrom('orders')
    .select(['id', 'status', 'totalMinor', 'paymentMethod'])
    .execute();
  const stored = new Map(orders.map(order => [order.id, order]));
  for (const { id, status, totalMinor } of acknowledged) {
    assert.equal(stored.get(id)?.totalMinor, totalMinor, `Order ${id} was lost or changed.`);
    if (status !== 'pending') assert.equal(stored.get(id)?.status, status, `Order ${id} moved.`);
  }
  for (const { id, status, totalMinor, paymentMethod } of orders) {
    const intent = await shop.gateway?.status(id);
    const kept = intent?.status === 'succeeded' ? intent.amountMinor - intent.refundedMinor : 0;
    const owed = status === 'paid' && !isPayLater(paymentMethod) ? totalMinor : 0;
    assert.equal(kept, owed, `The gateway holds ${kept} for the ${status} order ${id}.`);
  }
  return countBy(orders, 'status');
}

/** Checks a stopped shop as it lies, and again once its timed work has had an hour. */
export function checkBooksOf(site: Site, acknowledged: Order[]): Promise<Record<string, number>> {
  const later = addMinutes(new Date(), 60);
  return site.inspect(
    async shop => {
      await checkStock(shop, site.variantIds);
      assert.deepEqual(await auditBooks(shop.db, { settled: false }), []);
      const due = shop.db.selectFrom('orders').select('id').where('checkAt', '<=', later).limit(1);
      await until('every payment is settled', async () => {
        await checkPayments(shop);
        await sendDueRefunds(shop);
        return (await due.execute()).length === 0;
      });
      await checkStock(shop, site.variantIds);
      // Only the built-in gateway keeps its books in the shop's database.
      const settled = !site.env.PAYMENT_GATEWAY;
      assert.deepEqual(await auditBooks(shop.db, { settled }), []);
      const statuses = await checkOrders(shop, acknowledged);
      assert.equal(statuses.pending, undefined, 'An order still holds stock.');
      return statuses;
    },
    { now: () => later },
  );
}

/** Ends a drill: every purchase gets its answer, the server stops, and the books must balance. */
export async function closeBooks(trial: Trial, site: Site, ...crowds: Buyers[]): Promise<void> {
  await Promise.all(crowds.map(buyers => buyers.finish()));
  await site.stop();
  const acknowledged = crowds.flatMap(buyers => [...buyers.acknowledged.values()]);
  const statuses = await checkBooksOf(site, acknowledged);
  const stored = Object.values(statuses).reduce((sum, count) => sum + count, 0);
  assert.equal(stored, acknowledged.length, 'A repeated request made a second order.');
  for (const [said, times] of crowds.flatMap(buyers => [...buyers.outages])) {
    trial.say(`${times} times: ${said}`);
  }
  trial.say(`${stored} orders ${JSON.stringify(statuses)}; stock, points and payments balance`);
}
