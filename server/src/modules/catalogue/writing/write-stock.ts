import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../../../db/database';

export interface StockCount {
  variantId: string;
  locationId: string;
  onHand: number;
}

const asRows = (counts: StockCount[]): RawBuilder<unknown> => sql`
  json_to_recordset(${JSON.stringify(counts)}::json) as counted ("variantId" id, "locationId" id, "onHand" integer)`;

const toLedger = (now: Date): RawBuilder<unknown> => sql`
  insert into "stockMoves" ("variantId", "locationId", "onHandDelta", "reservedDelta", reason, "createdAt")
  select "variantId", "locationId", delta, 0, 'count', ${now} from moved where delta <> 0`;

/** Makes the stock rows that do not exist yet. */
export async function openStock(trx: Db, counts: StockCount[], now: Date): Promise<void> {
  if (counts.length === 0) return;
  await sql`
    with moved as (
      insert into stock ("variantId", "locationId", "onHand") select * from ${asRows(counts)}
      on conflict do nothing returning "variantId", "locationId", "onHand" as delta
    ) ${toLedger(now)}`.execute(trx);
}

/** Sets units on hand, but never below those that orders have reserved. */
export async function recountStock(trx: Db, counts: StockCount[], now: Date): Promise<void> {
  if (counts.length === 0) return;
  await openStock(trx, counts, now);
  await sql`
    with locked as materialized (
      select "variantId", "locationId", greatest(counted."onHand", reserved) - stock."onHand" as delta
      from ${asRows(counts)} join stock using ("variantId", "locationId")
      order by "variantId", "locationId" for no key update of stock
    ), moved as (
      update stock set "onHand" = "onHand" + delta from locked
      where (stock."variantId", stock."locationId") = (locked."variantId", locked."locationId") and delta <> 0
      returning locked.*
    ) ${toLedger(now)}`.execute(trx);
}
