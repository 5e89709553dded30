import { sql } from 'kysely';
import type { Db } from '../../db/database';

export async function alertedDropIds(db: Db, shopperId: string): Promise<Set<string>> {
  const rows = await db
    .selectFrom('dropAlerts')
    .select('dropId')
    .where('shopperId', '=', shopperId)
    .execute();
  return new Set(rows.map(row => row.dropId));
}

export async function setDropAlert(
  db: Db,
  shopperId: string,
  dropId: string,
  wanted: boolean,
): Promise<void> {
  await (wanted
    ? db
        .insertInto('dropAlerts')
        .values({ shopperId, dropId })
        .onConflict(conflict => conflict.doNothing())
        .execute()
    : db
        .deleteFrom('dropAlerts')
        .where('shopperId', '=', shopperId)
        .where('dropId', '=', dropId)
        .execute());
}

export function mergeDropAlerts(
  trx: Db,
  { guestId, memberId }: { guestId: string; memberId: string },
): Promise<unknown> {
  return sql`
    insert into "dropAlerts" ("shopperId", "dropId")
    select ${memberId}, "dropId" from "dropAlerts" where "shopperId" = ${guestId}
    on conflict do nothing`.execute(trx);
}
