import { sql } from 'kysely';
import type { Db } from '../db/database';
import { LEDGER } from '../db/migrate';

export interface ColumnShape {
  name: string;
  type: string;
  isKey: boolean;
  isText: boolean;
}

export interface TableShape {
  name: string;
  /** Without the columns that the database computes. */
  columns: ColumnShape[];
}

/**
 * The tables that a backup holds, as the database lists them. A table of transaction ids is left
 * out: it tells running processes what changed, and means nothing to another server.
 */
export async function storedTables(db: Db): Promise<TableShape[]> {
  const { rows } = await sql<TableShape>`
    select c.relname as name, json_agg(json_build_object(
      'name', a.attname,
      'type', format_type(a.atttypid, a.atttypmod),
      'isKey', coalesce(a.attnum = any(k.conkey), false),
      'isText', a.attcollation <> 0
    ) order by a.attnum) as columns
    from pg_class c
    join pg_attribute a on a.attrelid = c.oid
      and a.attnum > 0 and not a.attisdropped and a.attgenerated = ''
    left join pg_constraint k on k.conrelid = c.oid and k.contype = 'p'
    where c.relkind = 'r' and c.relnamespace = current_schema()::regnamespace
      and c.relname <> ${LEDGER}
    group by c.relname
    having not bool_or(a.atttypid = 'xid8'::regtype)
    order by c.relname`.execute(db);
  return rows;
}

export async function sequenceValues(db: Db): Promise<Record<string, string>> {
  const { rows } = await sql<{ name: string; value: string }>`
    select sequencename as name, last_value::text as value from pg_sequences
    where schemaname = current_schema() and last_value is not null order by 1`.execute(db);
  return Object.fromEntries(rows.map(({ name, value }) => [name, value]));
}

async function runAll(db: Db, statements: string[]): Promise<void> {
  for (const statement of statements) await sql.raw(statement).execute(db);
}

/** Drops what migrations made. The schema itself, its grants and its extensions stay. */
export async function dropEverything(trx: Db): Promise<void> {
  const { rows } = await sql<{ statement: string }>`
    select format('drop %s if exists %s cascade', object.type, object.identity) as statement
    from pg_depend d, pg_identify_object(d.classid, d.objid, 0) object
    where d.refclassid = 'pg_namespace'::regclass and d.refobjid = current_schema()::regnamespace
      and object.type in ('table', 'view', 'sequence', 'function', 'type')
      and not exists (
        select from pg_depend owner
        where (owner.classid, owner.objid) = (d.classid, d.objid) and owner.deptype in ('e', 'i')
      )`.execute(trx);
  await runAll(
    trx,
    rows.map(({ statement }) => statement),
  );
}

/** A table measured while it is tiny would get plans that scan it, and keep them as it grows. */
export async function analyseLargeTables(trx: Db): Promise<void> {
  const { rows } = await sql<{ statement: string }>`
    select format('analyze %s', oid::regclass) as statement from pg_class
    where relkind = 'r' and relnamespace = current_schema()::regnamespace
      and pg_relation_size(oid) > 256 * 1024`.execute(trx);
  await runAll(
    trx,
    rows.map(({ statement }) => statement),
  );
}

/** Lets `load` fill tables in any order without firing triggers. References are checked after it. */
export async function whileUnlinked<T>(trx: Db, load: () => Promise<T>): Promise<T> {
  const { rows } = await sql<{ before: string; after: string }>`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as before,
      format('alter table %s add constraint %I %s',
        conrelid::regclass, conname, pg_get_constraintdef(oid)) as after
    from pg_constraint where contype = 'f' and connamespace = current_schema()::regnamespace
    union all
    select format('alter table %s disable trigger %I', tgrelid::regclass, tgname),
      format('alter table %s enable trigger %I', tgrelid::regclass, tgname)
    from pg_trigger join pg_class c on c.oid = tgrelid
    where not tgisinternal and c.relnamespace = current_schema()::regnamespace`.execute(trx);
  await runAll(
    trx,
    rows.map(({ before }) => before),
  );
  const result = await load();
  await runAll(
    trx,
    rows.map(({ after }) => after),
  );
  return result;
}
