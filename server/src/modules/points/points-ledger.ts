import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../../db/database';
import type { Tables } from '../../db/tables';

export interface PointsMove {
  memberId: string;
  currency: string;
  delta: number;
  reason: Tables['pointsEntries']['reason'];
  orderId?: string;
}

async function withEntry(
  db: Db,
  change: RawBuilder<unknown>,
  { delta, reason, orderId }: PointsMove,
  now: Date,
): Promise<boolean> {
  if (delta === 0) return true;
  const { rows } = await sql`
    with changed as (${change} returning "memberId", currency)
    insert into "pointsEntries" ("memberId", currency, delta, reason, "orderId", "createdAt")
    select "memberId", currency, ${delta}, ${reason}, ${orderId ?? null}, ${now} from changed
    returning id`.execute(db);
  return rows.length > 0;
}

/** Changes the balance and writes its entry. The balance may go below zero. */
export async function movePoints(db: Db, move: PointsMove, now: Date): Promise<void> {
  const change = sql`
    insert into "pointsBalances" as held ("memberId", currency, balance)
    values (${move.memberId}, ${move.currency}, ${move.delta})
    on conflict ("memberId", currency) do update set balance = held.balance + excluded.balance`;
  await withEntry(db, change, move, now);
}

/** Spends points if the balance covers them, and says whether it did. */
export function takePoints(
  db: Db,
  { points, ...spender }: Omit<PointsMove, 'delta' | 'reason'> & { points: number },
  now: Date,
): Promise<boolean> {
  const change = sql`
    update "pointsBalances" set balance = balance - ${points}
    where "memberId" = ${spender.memberId} and currency = ${spender.currency}
      and balance >= ${points}`;
  return withEntry(db, change, { ...spender, delta: -points, reason: 'redeem' }, now);
}

export async function readPointsBalance(
  db: Db,
  memberId: string,
  currency: string,
): Promise<number> {
  const row = await db
    .selectFrom('pointsBalances')
    .select('balance')
    .where('memberId', '=', memberId)
    .where('currency', '=', currency)
    .executeTakeFirst();
  return row?.balance ?? 0;
}
