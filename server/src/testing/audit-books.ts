import { sql } from 'kysely';
import type { Db } from '../db/database';

/** Each query lists the rows that break its rule. */
const RULES: Record<string, string> = {
  'reserved stock is what the ledger says': `
    select "variantId" as id from stock
    left join (
      select "variantId", "locationId", sum("reservedDelta") as moved from "stockMoves" group by 1, 2
    ) as ledger using ("variantId", "locationId")
    where reserved <> coalesce(moved, 0)`,

  'a pending order holds its units, a paid one took them, and a failed one neither': `
    select id from orders
    left join (
      select "orderId" as id, sum("reservedDelta") as held, -sum("onHandDelta") as taken
      from "stockMoves" group by 1
    ) as ledger using (id),
    lateral (select sum((line ->> 'quantity')::int) as units from jsonb_array_elements(lines) line) as own
    where status in ('pending', 'paid', 'failed') and (held, taken) is distinct from
      (case status when 'pending' then units else 0 end, case status when 'paid' then units else 0 end)`,

  'a balance is the sum of its entries': `
    select "memberId" as id from "pointsBalances"
    full join (
      select "memberId", currency, sum(delta) as moved from "pointsEntries" group by 1, 2
    ) as ledger using ("memberId", currency)
    where balance is distinct from moved`,

  'an order moved the points that it states': `
    select id from orders
    left join (select "orderId" as id, sum(delta) as moved from "pointsEntries" group by 1) as ledger using (id)
    where "memberId" is not null and status in ('pending', 'paid', 'failed')
      and coalesce(moved, 0) <> case when status = 'failed' then 0
        when "paymentState" = 'paid' then "pointsEarned" - "pointsRedeemed" else -"pointsRedeemed" end`,

  'a code is used by its live orders': `
    select id from promotions where uses <> (
      select count(*) from orders
      where "promotionId" = promotions.id and status not in ('failed', 'cancelled'))`,

  'a voucher is spent by its one live order': `
    select vouchers.id from vouchers
    left join orders on "voucherId" = vouchers.id and status not in ('failed', 'cancelled')
    where "orderId" is distinct from orders.id`,

  'a closed order holds no claim': `
    select id from orders join claims on "orderId" = id where status in ('failed', 'cancelled')`,
};

const SETTLED_RULES: Record<string, string> = {
  "the gateway took and refunded what the shop's orders say": `
    select coalesce(paid.id, "orderId") as id from (
      select * from orders where "paymentIntentId" is not null and "paymentState" in ('paid', 'refunded')
    ) as paid
    full join (select * from "testPayments" where status = 'succeeded') as taken on "orderId" = paid.id
    where ("totalMinor", paid."refundedMinor") is distinct from ("amountMinor", taken."refundedMinor")`,

  'no money is kept for a failed order': `
    select id from orders where status = 'failed' and "paymentState" not in ('void', 'refunded')`,
};

/**
 * What does not balance between orders, stock, points, codes and the test gateway. With `settled`
 * off, the gateway may be ahead of the shop, as it is until the sweeps have run.
 */
export async function auditBooks(db: Db, { settled = true } = {}): Promise<string[]> {
  const faults: string[] = [];
  for (const [rule, query] of Object.entries({ ...RULES, ...(settled && SETTLED_RULES) })) {
    const { rows } = await sql.raw<{ id: string }>(query).execute(db);
    faults.push(...rows.map(({ id }) => `${rule}: ${id}`));
  }
  return faults;
}
