import { sql } from 'kysely';
import type { Db } from '../../db/database';
import { openStock, recountStock } from '../catalogue/writing/write-stock';
import { refuseValue } from './editable';

export interface StockAdjustment {
  variantId: string;
  locationId: string;
  delta: number;
  /** The field to blame if it is refused. */
  path: string;
}

/** Adds each difference to the units on hand now, whatever has been sold since the form was read. */
export async function adjustStock(
  trx: Db,
  adjustments: StockAdjustment[],
  now: Date,
): Promise<void> {
  if (adjustments.length === 0) return;
  await openStock(
    trx,
    adjustments.map(adjustment => ({ ...adjustment, onHand: 0 })),
    now,
  );
  const { rows } = await sql<StockAdjustment & { onHand: number; reserved: number }>`
    select "variantId", "locationId", path, delta, "onHand" + delta as "onHand", reserved
    from json_to_recordset(${JSON.stringify(adjustments)}::json)
      as adjusted ("variantId" id, "locationId" id, delta integer, path text)
    join stock using ("variantId", "locationId")
    order by "variantId", "locationId" for no key update of stock`.execute(trx);
  const short = rows.find(({ onHand, reserved }) => onHand < reserved);
  if (short) {
    const { path, onHand, delta, reserved } = short;
    refuseValue(path, 'belowReserved', { onHand: onHand - delta, reserved });
  }
  await recountStock(trx, rows, now);
}
