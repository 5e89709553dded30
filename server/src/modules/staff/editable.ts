import { FIELD_FAULTS, type FieldFault, type SavedRecord, type StaffRow } from '@shop/contract';
import { sql } from 'kysely';
import type { Db } from '../../db/database';
import { refuse } from '../../refusal';
import type { Shop } from '../../shop';

/** Where a member of staff is working. During a write, `db` is its transaction. */
export interface Desk {
  shop: Shop;
  db: Db;
  region: string;
}

export interface Edit<Fields> extends Desk {
  /** The stored row, locked. Absent for a new record. */
  before?: Fields & { id: string };
}

/** What differs between the kinds of record that staff keep. SQL sees the table's row as `r`. */
export interface Editable<Fields = Record<string, unknown>> {
  table: string;
  /** The column that identifies a row, when it is not `id`. */
  key?: string;
  /** The rows that `desk.region` may see, when they are not those with that `region`. */
  scope?: string;
  /** SQL for the parts of a list row. It may read `desk.now`. */
  row: Partial<Record<Exclude<keyof StaffRow, 'id'>, string>> & { title: string };
  order: string;
  /** SQL for text that is searched beside the title and the detail. */
  alsoSearched?: string;
  /** The field that a unique index guards. */
  unique?: keyof Fields & string;
  /** Runs before the row is locked, for a kind that has a wider lock to take first. */
  lock?(desk: Desk): Promise<unknown>;
  /** Refuses values that are well formed but do not fit the shop as it stands. */
  check?(fields: Fields, edit: Edit<Fields>): Promise<void> | void;
  /** These three replace the plain statements, for a record that is more than its row. */
  read?(desk: Desk, id: string): Promise<SavedRecord | undefined>;
  write?(fields: Fields, edit: Edit<Fields>): Promise<string>;
  remove?(desk: Desk, id: string): Promise<void>;
  /** Brings this process's copy in memory up to date, so that staff see their change at once. */
  refresh?(shop: Shop): Promise<unknown>;
}

export function refuseValue(
  path: string,
  fault: FieldFault,
  facts?: Record<string, unknown>,
): never {
  const message = FIELD_FAULTS[fault];
  refuse('invalid_request', `${path}: ${message}`, { ...facts, fields: [{ path, message }] });
}

export async function requireInRegion(
  { db, region }: Desk,
  table: 'products' | 'collections' | 'interests' | 'stores',
  path: string,
  given: readonly (string | null)[],
): Promise<void> {
  const ids = [...new Set(given)].filter(id => id !== null);
  if (ids.length === 0) return;
  const { rows } = await sql`
    select from ${sql.table(table)} where region = ${region} and id = any(${ids})`.execute(db);
  if (rows.length < ids.length) refuseValue(path, 'notInRegion');
}

export function requirePictures(
  { shop }: Desk,
  path: string,
  given: readonly (string | null)[],
): void {
  if (given.some(picture => picture !== null && !shop.media.has(picture)))
    refuseValue(path, 'noPicture');
}

/** SQL for the state of something that runs between two instants. */
export function stateBetween(start: string, end = 'null'): string {
  return `case when ${end} <= desk.now then 'ended' when ${start} > desk.now then 'scheduled' else 'live' end`;
}
