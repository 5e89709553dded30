import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db/database';
import type { TableShape } from './schema-shape';

const ROWS_PER_BATCH = 2000;

/** By bytes, since servers differ in how they sort text. */
function stableOrder({ columns }: TableShape): RawBuilder<unknown> {
  const key = columns.filter(({ isKey }) => isKey);
  if (key.length === 0) return sql`stored::text collate "C"`;
  return sql.join(
    key.map(({ name, isText }) => (isText ? sql`${sql.id(name)} collate "C"` : sql.id(name))),
  );
}

/** Each row as a JSON array of texts, which every type survives exactly. Needs a transaction. */
export async function* readRows(trx: Db, table: TableShape): AsyncGenerator<string[]> {
  const texts = sql.join(table.columns.map(({ name }) => sql`${sql.id(name)}::text`));
  await sql`declare backup_rows no scroll cursor for
    select to_json(array[${texts}])::text as row from ${sql.id(table.name)} stored
    order by ${stableOrder(table)}`.execute(trx);
  for (;;) {
    const next = sql<{ row: string }>`fetch ${sql.lit(ROWS_PER_BATCH)} from backup_rows`;
    const { rows } = await next.execute(trx);
    if (rows.length === 0) break;
    yield rows.map(({ row }) => row);
  }
  await sql`close backup_rows`.execute(trx);
}

/** `json` is an array of such rows. Returns how many it held. */
export async function insertRows(trx: Db, table: TableShape, json: string): Promise<number> {
  const names = sql.join(table.columns.map(({ name }) => sql.id(name)));
  const values = table.columns.map(({ type }, at) => sql.raw(`(cells ->> ${at})::${type}`));
  const { numAffectedRows } = await sql`
    insert into ${sql.id(table.name)} (${names}) overriding system value
    select ${sql.join(values)} from jsonb_array_elements(${json}::jsonb) cells`.execute(trx);
  return Number(numAffectedRows);
}
