import { sql } from 'kysely';
import type { Db } from '../../db/database';
import type { StoredBagLines } from '../../db/tables/orders';
import type { Buyer } from './buyer';

export interface BagChange {
  set?: StoredBagLines;
  remove?: string[];
  /** Null takes the code off. */
  promoCode?: string | null;
}

/** Touches only the lines named, so that changes to different lines can be sent at once. */
export async function changeBag(db: Db, buyer: Buyer, change: BagChange): Promise<void> {
  const { set = {}, remove = [], promoCode } = change;
  await sql`
    insert into bags ("shopperId", region, lines, "promoCode")
    select id, ${buyer.region.code}, ${set}, ${promoCode ?? null}
    from shoppers where id = ${buyer.shopperId} for key share
    on conflict ("shopperId", region) do update set
      lines = (bags.lines - ${remove}::text[]) || excluded.lines,
      "promoCode" = case when ${promoCode === undefined}
        then bags."promoCode" else excluded."promoCode" end,
      version = bags.version + 1`.execute(db);
}
