import { sql } from 'kysely';
import type { Db } from '../../db/database';
import { dropExpiredMail } from '../../mail/send-mail';
import type { Shop } from '../../shop';

const BATCH = 500;
const MOST_BATCHES = 40;

/** A guest has one session, so they and all they own go with it. Returns how many ended. */
async function dropExpiredSessions(db: Db, now: Date): Promise<number> {
  const { rows } = await sql<{ count: number }>`
    with ended as (
      delete from sessions where "tokenHash" = any(array(
        select "tokenHash" from sessions where "expiresAt" <= ${now}
        limit ${BATCH} for update skip locked))
      returning "shopperId"),
    guests as (
      delete from shoppers where id = any(array(select "shopperId" from ended))
        and not exists (select from members where members.id = shoppers.id))
    select count(*) from ended`.execute(db);
  return rows[0]?.count ?? 0;
}

export async function clearExpiredAccess(shop: Shop): Promise<void> {
  const { db } = shop;
  const now = shop.clock.now();
  await db.deleteFrom('signInCodes').where('expiresAt', '<=', now).execute();
  await db.deleteFrom('attempts').where('resetsAt', '<=', now).execute();
  await dropExpiredMail(shop);
  for (let batch = 0; batch < MOST_BATCHES; batch++) {
    if ((await dropExpiredSessions(db, now)) < BATCH) return;
  }
}
