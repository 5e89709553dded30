import { sql } from 'kysely';
import type { Db } from '../../db/database';
import { saveAddress } from '../../modules/addresses/address-book';
import { stakeClaims } from '../../modules/orders/claims';
import { stockMoveOf, type OrderRow } from '../../modules/orders/order-store';
import { changingStock, lockingStock } from '../../modules/stock/stock-moves';
import type { Shop } from '../../shop';
import type { Draft, NewOrder, Placing } from './draft-order';
import { takeBenefits } from './order-effects';
import { claimsOf } from './order-limits';

/** Something that the draft relied on changed before it could be written. Nothing was. */
export class Overtaken extends Error {}

/**
 * One statement writes the order and reserves every line, or does neither. It needs the bag to be
 * as it was read, which is what stops two taps with different keys from buying it twice.
 */
async function writeOrder(db: Db, order: NewOrder, bagVersion: number): Promise<OrderRow> {
  const reservation = stockMoveOf(order, 'reserve', order.createdAt);
  const columns = sql.raw(`"${Object.keys(order).join('", "')}"`);
  const { rows } = await sql<{ number: number }>`
    with bag as (
      update bags set version = version + 1
      where "shopperId" = ${order.shopperId} and region = ${order.region} and version = ${bagVersion}
      returning version
    ),
    ${lockingStock(reservation, sql`exists (select from bag)`)},
    placed as (
      insert into orders (${columns})
      select ${columns} from jsonb_populate_record(null::orders, ${order})
      where (select count(*) from locked) = ${order.lines.length}
      on conflict do nothing returning number
    ),
    ${changingStock(reservation, sql`exists (select from placed)`)}
    select number from placed`.execute(db);
  const [placed] = rows;
  if (!placed) throw new Overtaken();
  return { ...order, ...placed };
}

/** Holds the stock and all else that the order needs, as one unit, and leaves it pending. */
export function reserveOrder(shop: Shop, placing: Placing, draft: Draft): Promise<OrderRow> {
  const { order, bag } = draft;
  const { memberId, address } = order;
  const claims = claimsOf(shop, placing.buyer, draft);
  const keepsAddress = memberId && address && !order.addressId && placing.request.saveAddress;
  const hasBenefits = order.pointsRedeemed > 0 || order.voucherId || order.promotionId;
  if (claims.length === 0 && !hasBenefits && !keepsAddress) {
    return writeOrder(shop.db, order, bag.version);
  }
  return shop.db.transaction().execute(async trx => {
    await stakeClaims(trx, order.id, claims);
    const saved = keepsAddress ? await saveAddress(trx, memberId, address) : null;
    const addressId = saved?.id ?? order.addressId;
    const placed = await writeOrder(trx, { ...order, addressId }, bag.version);
    if (!(await takeBenefits(trx, placed, order.createdAt))) throw new Overtaken();
    return placed;
  });
}
