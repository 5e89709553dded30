import { sql } from 'kysely';
import type { Db } from '../database';

const CHECKPOINT_AFTER_BYTES = 32 * 1024 * 1024;

/** PostgreSQL's own rules for automatic vacuum, with a higher floor since a vacuum here holds up queries. */
async function tablesDue(db: Db): Promise<{ name: string; bloated: boolean }[]> {
  const { rows } = await sql<{ name: string; bloated: boolean }>`
    select name, bloated from (
      select oid::regclass::text as name,
        pg_stat_get_dead_tuples(oid) > 1000 + 0.2 * reltuples as bloated,
        pg_stat_get_mod_since_analyze(oid) > 500 + 0.5 * reltuples as changed
      from pg_class where relkind = 'r'
    ) tables where bloated or changed`.execute(db);
  return rows;
}

async function logSinceCheckpoint(db: Db): Promise<number> {
  const { rows } = await sql<{ bytes: number }>`
    select (pg_current_wal_lsn() - redo_lsn)::bigint as bytes from pg_control_checkpoint()
  `.execute(db);
  return rows[0]?.bytes ?? 0;
}

/** The work of the background processes that the embedded engine lacks. */
export async function runUpkeep(db: Db): Promise<void> {
  await sql`select pg_stat_force_next_flush()`.execute(db);
  for (const { name, bloated } of await tablesDue(db)) {
    await sql.raw(`${bloated ? 'vacuum analyze' : 'analyze'} ${name}`).execute(db);
  }
  if ((await logSinceCheckpoint(db)) > CHECKPOINT_AFTER_BYTES) await sql`checkpoint`.execute(db);
}
