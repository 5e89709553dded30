import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../../db/database';

/** What one unit does to the on-hand and the reserved count. */
const EFFECTS = {
  reserve: [0, 1],
  release: [0, -1],
  sell: [-1, -1],
  restock: [1, 0],
} as const;

export interface StockMove {
  reason: keyof typeof EFFECTS;
  locationId: string;
  /** At most one for each variant. */
  lines: readonly { variantId: string; quantity: number }[];
  orderId: string;
  now: Date;
}

const ALWAYS = sql`true`;

/**
 * Common table expressions that lock a move's rows as `locked`, in id order so that two moves never
 * deadlock. A reservation passes over a row that is too short, without waiting for its lock.
 */
export function lockingStock(move: StockMove, when: RawBuilder<unknown>): RawBuilder<unknown> {
  const ids = move.lines.map(line => line.variantId);
  const quantities = move.lines.map(line => line.quantity);
  const covered = move.reason === 'reserve' ? sql`"onHand" - reserved >= quantity` : ALWAYS;
  return sql`
    locked as materialized (
      select "variantId", "locationId", quantity
      from unnest(${ids}::text[], ${quantities}::integer[]) as wanted ("variantId", quantity)
      join stock using ("variantId")
      where "locationId" = ${move.locationId} and ${covered} and ${when}
      order by "variantId" for no key update of stock
    )`;
}

/** Follows `lockingStock`: changes the locked rows and writes the ledger. */
export function changingStock(move: StockMove, when = ALWAYS): RawBuilder<unknown> {
  const [onHand, reserved] = EFFECTS[move.reason];
  return sql`
    changed as (
      update stock set "onHand" = "onHand" + quantity * ${onHand}::integer,
        reserved = reserved + quantity * ${reserved}::integer
      from locked
      where (stock."variantId", stock."locationId") = (locked."variantId", locked."locationId")
        and ${when}
      returning locked.*
    ), ledger as (
      insert into "stockMoves"
        ("variantId", "locationId", "onHandDelta", "reservedDelta", reason, "orderId", "createdAt")
      select "variantId", "locationId", quantity * ${onHand}::integer,
        quantity * ${reserved}::integer, ${move.reason}, ${move.orderId}, ${move.now}
      from changed
    )`;
}

/**
 * Moves every line or none, and says which. A reservation fails when a line is short. A restock
 * needs the location to have a row for the variant: see `openStockRows`.
 */
export async function moveStock(db: Db, move: StockMove): Promise<boolean> {
  const whole = sql`(select count(*) from locked) = ${move.lines.length}`;
  const { rows } = await sql`
    with ${lockingStock(move, ALWAYS)}, ${changingStock(move, whole)}
    select from changed`.execute(db);
  return rows.length === move.lines.length;
}

/** Gives a location a row, at zero, for each variant that it has never stocked. */
export async function openStockRows(db: Db, locationId: string, ids: string[]): Promise<void> {
  await sql`
    insert into stock ("variantId", "locationId", "onHand")
    select id, ${locationId}, 0 from variants where id = any(${ids}) order by id
    on conflict do nothing`.execute(db);
}
