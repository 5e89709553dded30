import {
  STAFF_PAGE_SIZE,
  type RouteOutput,
  type RouteRequest,
  type SavedRecord,
  type StaffRow,
} from '@shop/contract';
import { sql, type RawBuilder } from 'kysely';
import { offsetPage } from '../../http/offset-page';
import { newId } from '../../ids';
import { refuse } from '../../refusal';
import { refuseValue, type Desk, type Edit, type Editable } from './editable';

type Fields = Record<string, unknown>;
type List = 'GET /staff/products';

const UNIQUE_VIOLATION = '23505';

const keyOf = ({ key = 'id' }: Editable): RawBuilder<unknown> => sql.ref(`r.${key}`);

function visibleRows(editable: Editable, { shop, region }: Desk): RawBuilder<unknown> {
  return sql`
    from ${sql.table(editable.table)} r,
      (select ${region}::text as region, ${shop.clock.now()}::timestamptz as now) desk
    where ${sql.raw(editable.scope ?? 'r.region = desk.region')}`;
}

export function listRecords(
  editable: Editable,
  desk: Desk,
  { q, id: ids, cursor }: RouteRequest<List>['query'],
): Promise<RouteOutput<List>> {
  const {
    title,
    detail = 'null',
    tags = `'{}'::text[]`,
    imagePath = 'null',
    state = 'null',
    startsAt = 'null',
    amountMinor = 'null',
  } = editable.row;
  const searched = sql.raw(
    `concat_ws(' ', ${title}, ${detail}, ${editable.alsoSearched ?? 'null'})`,
  );
  const patterns = q.split(/\s+/).map(word => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
  return offsetPage(cursor, Math.max(STAFF_PAGE_SIZE, ids.length), async (offset, limit) => {
    const { rows } = await sql<Omit<StaffRow, 'startsAt'> & { startsAt: Date | null }>`
      select ${keyOf(editable)} as id, ${sql.raw(`${title} as title, ${detail} as detail, ${tags} as tags,
        ${imagePath} as "imagePath", ${state} as state, ${startsAt} as "startsAt", ${amountMinor} as "amountMinor"`)}
      ${visibleRows(editable, desk)}
        and ${q ? sql`${searched} ilike all(${patterns})` : sql`true`}
        and ${ids.length > 0 ? sql`${keyOf(editable)} = any(${ids})` : sql`true`}
      order by ${sql.raw(editable.order)}, ${keyOf(editable)} offset ${offset} limit ${limit}`.execute(
      desk.db,
    );
    return rows.map(row => ({ ...row, startsAt: row.startsAt?.toISOString() ?? null }));
  });
}

function missing(): never {
  refuse('not_found', 'There is no such record in your region.');
}

async function readRow(
  editable: Editable,
  desk: Desk,
  id: string,
  locking = sql``,
): Promise<SavedRecord> {
  const { rows } = await sql<SavedRecord>`
    select r.* ${visibleRows(editable, desk)} and ${keyOf(editable)} = ${id} ${locking}`.execute(
    desk.db,
  );
  return rows[0] ? { ...rows[0], id } : missing();
}

export async function readRecord(editable: Editable, desk: Desk, id: string): Promise<SavedRecord> {
  return (
    (await (editable.read ? editable.read(desk, id) : readRow(editable, desk, id))) ?? missing()
  );
}

/** Writes the fields to the columns of the same names. Returns the row's key. */
export async function writeRow(
  { table, key = 'id' }: Pick<Editable, 'table' | 'key'>,
  fields: object,
  { db, region, before }: Edit<object>,
): Promise<string> {
  const given = before || key !== 'id' ? fields : { ...fields, id: newId(), region };
  const columns = sql.join(Object.keys(given).map(name => sql.ref(name)));
  const values = sql`select ${columns} from json_populate_record(null::${sql.table(table)}, ${JSON.stringify(given)}::json)`;
  const statement = before
    ? sql`update ${sql.table(table)} set (${columns}) = (${values}), version = version + 1 where ${sql.ref(key)} = ${before.id}`
    : sql`insert into ${sql.table(table)} (${columns}) ${values}`;
  const { rows } = await sql<{ id: string }>`${statement} returning ${sql.ref(key)} as id`.execute(
    db,
  );
  return rows[0]?.id ?? missing();
}

async function change<T>(
  editable: Editable,
  desk: Desk,
  id: string | undefined,
  work: (edit: Edit<Fields>) => Promise<T>,
): Promise<T> {
  const result = await desk.db
    .transaction()
    .execute(async db => {
      const within = { ...desk, db };
      await editable.lock?.(within);
      const before = id
        ? await readRow(editable, within, id, sql`for no key update of r`)
        : undefined;
      return work({ ...within, before });
    })
    .catch((error: { code?: string }) => {
      if (error.code === UNIQUE_VIOLATION && editable.unique) refuseValue(editable.unique, 'taken');
      throw error;
    });
  await editable.refresh?.(desk.shop);
  return result;
}

/** Adds a record, or changes the one with this id if it is still at the version that was read. */
export function saveRecord(
  editable: Editable,
  desk: Desk,
  { version, ...fields }: Fields,
  id?: string,
): Promise<SavedRecord> {
  return change(editable, desk, id, async edit => {
    if (edit.before && edit.before.version !== version) {
      refuse('stale_version', 'Someone changed this after you opened it. Reload it and try again.');
    }
    await editable.check?.(fields, edit);
    const savedId = await (editable.write
      ? editable.write(fields, edit)
      : writeRow(editable, fields, edit));
    return readRecord(editable, edit, savedId);
  });
}

export function removeRecord(editable: Editable, desk: Desk, id: string): Promise<void> {
  return change(editable, desk, id, async edit => {
    if (editable.remove) return editable.remove(edit, id);
    await sql`delete from ${sql.table(editable.table)} where id = ${id}`.execute(edit.db);
  });
}
