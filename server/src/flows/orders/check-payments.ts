import { sql } from 'kysely';
import type { OrderRow } from '../../modules/orders/order-store';
import type { Shop } from '../../shop';
import { advancePayment } from './settle-payment';

const BATCH = 50;
const LONGEST_RUN_MS = 2000;

/**
 * Taking an order also books its next check, so a crash loses none. A pending one is checked each
 * minute and as its hold ends; a failed one ever more rarely, for a week.
 */
async function takeDueOrders({ db, clock }: Shop): Promise<OrderRow[]> {
  const { rows } = await sql<OrderRow>`
    update orders set "checkAt" = case
      when status = 'pending' and "expiresAt" > now then least(now + minute, "expiresAt")
      when status = 'pending' then now + minute
      when now - "createdAt" < interval '7 days' then now + greatest(minute, (now - "createdAt") / 4)
    end
    from (select ${clock.now()}::timestamptz as now, interval '1 minute' as minute) as clock
    where id = any(array(
      select id from orders where "checkAt" <= ${clock.now()}
      order by "checkAt" limit ${BATCH} for no key update skip locked
    ))
    returning orders.*`.execute(db);
  return rows;
}

/** Finishes payments whose answer was lost, releases lapsed holds, and catches money that came late. */
export async function checkPayments(shop: Shop): Promise<void> {
  const stopAt = performance.now() + LONGEST_RUN_MS;
  let due: OrderRow[];
  do {
    due = await takeDueOrders(shop);
    await Promise.all(
      due.map(order =>
        advancePayment(shop, order, { mayCharge: false }).catch((err: unknown) => {
          shop.log.error({ err, orderId: order.id }, 'payment check failed');
        }),
      ),
    );
  } while (due.length === BATCH && performance.now() < stopAt);
}
