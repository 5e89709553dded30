import { sql, type Migration } from 'kysely';
import { OperatorError } from '../operator-error';
import type { Db } from './database';
import { migrations } from './migrations';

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
  const { rows } = await sql<{ name: string }>`select name from migrations order by 1`.execute(db);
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

/** Applies those of `wanted` that are missing, inside the caller's transaction. */
export async function applyMigrations(
  trx: Db,
  wanted: Record<string, Migration> = migrations,
): Promise<void> {
  await sql`select pg_advisory_xact_lock(${SCHEMA_LOCK})`.execute(trx);
  await sql`create table if not exists migrations (name text primary key)`.execute(trx);
  const applied = await appliedMigrations(trx);
  refuseNewerData(applied, 'This database');
  for (const [name, migration] of Object.entries(wanted)) {
    if (applied.includes(name)) continue;
    await migration.up(trx);
    await sql`insert into migrations values (${name})`.execute(trx);
  }
}

/** All or nothing. Processes that start together take turns. */
export function migrate(db: Db): Promise<void> {
  return db.transaction().execute(trx => applyMigrations(trx));
}
