import { sql, type Migration } from 'kysely';
import { OperatorError } from '../operator-error';
import type { Db } from './database';
import { migrations } from './migrations';

/** The table that lists the applied migrations. */
export const LEDGER = 'shopMigrations';
const SCHEMA_LOCK = 7_305_001;

/** Makes processes that start together take turns to look for a shop and create it. */
export function whileCreatingShop<T>(db: Db, work: (connection: Db) => Promise<T>): Promise<T> {
  return db.connection().execute(async connection => {
    await sql`select pg_advisory_lock(${SCHEMA_LOCK})`.execute(connection);
    return work(connection).finally(() =>
      sql`select pg_advisory_unlock(${SCHEMA_LOCK})`.execute(connection),
    );
  });
}

export async function appliedMigrations(db: Db): Promise<string[]> {
  const { rows } = await sql<{
    name: string;
  }>`select name from ${sql.table(LEDGER)} order by 1`.execute(db);
  return rows.map(({ name }) => name);
}

export function refuseNewerData(applied: string[], what: string): void {
  const unknown = applied.filter(name => !Object.hasOwn(migrations, name));
  if (unknown.length === 0) return;
  throw new OperatorError(
    `${what} comes from a newer release (it has ${unknown.join(', ')}). ` +
      'Nothing was changed. Install that release or a later one.',
  );
}

/** Backups take every table and a restore replaces them, so the shop shares with nothing else. */
async function claimSchema(trx: Db): Promise<void> {
  const { rows } = await sql<{ name: string }>`
    select tablename as name from pg_tables where schemaname = current_schema()`.execute(trx);
  if (rows.some(({ name }) => name === LEDGER)) return;
  if (rows.length > 0) {
    throw new OperatorError(
      `This database holds other tables, such as ${rows[0]?.name}. Give the shop one of its own.`,
    );
  }
  await sql`create table ${sql.table(LEDGER)} (name text primary key)`.execute(trx);
}

/** Applies those of `wanted` that are missing, inside the caller's transaction. */
export async function applyMigrations(
  trx: Db,
  wanted: Record<string, Migration> = migrations,
): Promise<void> {
  await sql`select pg_advisory_xact_lock(${SCHEMA_LOCK})`.execute(trx);
  await claimSchema(trx);
  const applied = await appliedMigrations(trx);
  refuseNewerData(applied, 'This database');
  for (const [name, migration] of Object.entries(wanted)) {
    if (applied.includes(name)) continue;
    await migration.up(trx);
    await sql`insert into ${sql.table(LEDGER)} values (${name})`.execute(trx);
  }
}

/** All or nothing. Processes that start together take turns. */
export function migrate(db: Db): Promise<void> {
  return db.transaction().execute(trx => applyMigrations(trx));
}
