import { WAREHOUSE, type ReturnLine } from '@shop/contract';
import { sql } from 'kysely';
import type { Db } from '../../db/database';
import { moveStock, type StockMove } from '../stock/stock-moves';

export interface SizeOnOffer {
  variantId: string;
  colourwayId: string;
  sku: string;
  size: string;
  available: number;
}

type Counted = { variantId: string | null; quantity: number };

/** These colourways' sizes in order, with what the warehouse can spare. */
export async function readSizes(db: Db, colourwayIds: string[]): Promise<SizeOnOffer[]> {
  if (colourwayIds.length === 0) return [];
  const { rows } = await sql<SizeOnOffer>`
    select variants.id as "variantId", "colourwayId", sku, size,
      coalesce("onHand" - reserved, 0) as available
    from variants
    join products on products.id = "productId"
    left join stock on "variantId" = variants.id and "locationId" = ${WAREHOUSE}
    where "colourwayId" = any(${colourwayIds}) and not retired
      and coalesce(variants."priceMinor", products."priceMinor") > 0
    order by position`.execute(db);
  return rows;
}

export function newSizesOf(lines: readonly ReturnLine[]): Counted[] {
  return lines.map(line => ({ variantId: line.exchangeVariantId, quantity: line.quantity }));
}

/** Several moves in one transaction lock their rows together first, so that none can deadlock. */
export async function lockWarehouseRows(trx: Db, variantIds: string[]): Promise<void> {
  await sql`
    select from stock where "locationId" = ${WAREHOUSE} and "variantId" = any(${variantIds})
    order by "variantId" for no key update`.execute(trx);
}

/** `moveStock` at the warehouse, for counts in which a variant may repeat or be missing. */
export async function moveAtWarehouse(
  trx: Db,
  move: Pick<StockMove, 'reason' | 'orderId' | 'now'>,
  counts: Counted[],
): Promise<boolean> {
  const totals = new Map<string, number>();
  for (const { variantId, quantity } of counts) {
    if (variantId && quantity > 0) totals.set(variantId, (totals.get(variantId) ?? 0) + quantity);
  }
  const lines = [...totals].map(([variantId, quantity]) => ({ variantId, quantity }));
  return lines.length === 0 || moveStock(trx, { ...move, locationId: WAREHOUSE, lines });
}
