import { sql } from 'kysely';
import type { Db } from '../db/database';

/** An engine opens only the folders that were written with its own two numbers. */
export async function embeddedFormat(db: Db): Promise<unknown> {
  const numbers = sql`select pg_control_version, catalog_version_no from pg_control_system()`;
  return (await numbers.execute(db)).rows[0];
}
