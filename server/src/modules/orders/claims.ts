import { sql } from 'kysely';
import type { Db } from '../../db/database';
import type { Tables } from '../../db/tables';
import type { Refusal } from '../../refusal';

type ClaimRow = Tables['claims'];
export type ClaimKey = Pick<ClaimRow, 'kind' | 'subject' | 'holder'>;

/** An order's part of a limit that spans orders. */
export interface Claim extends ClaimKey {
  quantity: number;
  /** Given what other orders hold already: the reason that this one may not, if any. */
  check(held: number): Refusal | undefined;
}

const asJson = (claims: readonly ClaimKey[]): string => JSON.stringify(claims);

/** How much live orders hold under each key, in the order given. */
export async function countClaims(db: Db, keys: readonly ClaimKey[]): Promise<number[]> {
  if (keys.length === 0) return [];
  const { rows } = await sql<{ held: number }>`
    select (
      select coalesce(sum(quantity), 0) from claims
      where (holder, subject, kind) = (key ->> 'holder', key ->> 'subject', key ->> 'kind')
    ) as held
    from jsonb_array_elements(${asJson(keys)}) with ordinality as keys (key, place)
    order by place`.execute(db);
  return rows.map(row => row.held);
}

/** Throws the first claim's refusal. Orders that share a holder take turns until they commit. */
export async function stakeClaims(trx: Db, orderId: string, claims: Claim[]): Promise<void> {
  if (claims.length === 0) return;
  const holders = claims.map(claim => claim.holder);
  await sql`
    select pg_advisory_xact_lock(lock) from (
      select distinct hashtextextended(holder, 0) as lock
      from unnest(${holders}::text[]) as holder order by lock
    ) as locks`.execute(trx);
  // A statement of its own, so that it sees what the lock's last holder committed.
  const held = await countClaims(trx, claims);
  const refusal = claims.map((claim, index) => claim.check(held[index] ?? 0)).find(Boolean);
  if (refusal) throw refusal;
  await sql`
    insert into claims ("orderId", kind, subject, holder, quantity)
    select ${orderId}, kind, subject, holder, quantity
    from jsonb_populate_recordset(null::claims, ${asJson(claims)})`.execute(trx);
}

export async function releaseClaims(
  db: Db,
  orderId: string,
  kind?: ClaimRow['kind'],
): Promise<void> {
  await db
    .deleteFrom('claims')
    .where(eb => eb.and({ orderId, kind }))
    .execute();
}
