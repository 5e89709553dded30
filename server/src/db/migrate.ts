import { sql, type Migration } from 'kysely';
import { OperatorError } from '../operator-error';
import type { Db } from './database';
import { migrations } from './migrations';

const SCHEMA_LOCK = 7_305_001;

/** Held until the transaction ends, by whoever creates or replaces tables or the shop itself. */
export async function lockSchema(trx: Db): Promise<void> {
  await sql`select pg_advisory_xact_lock(${SCHEMA_LOCK})`.execute(trx);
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
  await lockSchema(trx);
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
