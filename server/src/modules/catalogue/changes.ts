import { sql } from 'kysely';
import type { Db } from '../../db/database';

export interface Changes {
  /** Pass it to the next call. */
  snapshot: string;
  productIds: string[];
  /** The category tree, colour names or collections changed. */
  outline: boolean;
}

/**
 * What was committed since a snapshot. Transactions commit out of order, so a serial cursor would
 * skip some; a snapshot says exactly which ones it had not seen.
 */
export async function readChanges(db: Db, since: string | null): Promise<Changes> {
  const { rows } = await sql<Changes>`
    with unseen as (
      select "productIds" from "catalogueChanges"
      where xid >= pg_snapshot_xmin(${since}::pg_snapshot) and not pg_visible_in_snapshot(xid, ${since}::pg_snapshot)
    )
    select pg_current_snapshot()::text as snapshot,
      array(select distinct unnest("productIds") from unseen) as "productIds",
      exists (select from unseen where "productIds" is null) as outline`.execute(db);
  return rows[0] as Changes;
}

/** Forgets the changes that had all been committed when this snapshot was taken. */
export async function forgetChanges(db: Db, before: string): Promise<void> {
  await sql`delete from "catalogueChanges" where xid < pg_snapshot_xmin(${before}::pg_snapshot)`.execute(
    db,
  );
}
