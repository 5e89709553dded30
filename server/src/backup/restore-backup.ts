import { join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { sql } from 'kysely';
import pick from 'lodash/pick.js';
import { APPLICATION_NAME, type Db } from '../db/database';
import { applyMigrations, refuseNewerData, whileCreatingShop } from '../db/migrate';
import { migrations } from '../db/migrations';
import { writeWhole } from '../files';
import { MEDIA_PATH, type MediaStore } from '../media/media-store';
import { findShopIdentity } from '../modules/shop-info/identity';
import { OperatorError } from '../operator-error';
import { END, FORMAT, MANIFEST, manifestSchema, type BackupTotals, type Manifest } from './archive';
import { damaged, readArchive, type ArchiveEntry } from './read-archive';
import {
  analyseLargeTables,
  dropEverything,
  storedTables,
  whileUnlinked,
  type TableShape,
} from './schema-shape';
import { insertRows } from './table-rows';

type Entries = AsyncGenerator<ArchiveEntry, void>;

async function readManifest(entries: Entries): Promise<Manifest> {
  const { value: first } = await entries.next();
  if (!first || first.name !== MANIFEST) throw damaged('it has no manifest');
  const { data: manifest } = manifestSchema.safeParse(JSON.parse(first.content.toString()));
  if (manifest?.format !== FORMAT) throw damaged('its format is unknown to this release');
  refuseNewerData(manifest.migrations, 'This backup');
  return manifest;
}

async function refuseToReplace(db: Db, asked: boolean): Promise<void> {
  const existing = await findShopIdentity(db);
  if (!existing) return;
  if (!asked) {
    throw new OperatorError(
      `The ${existing.mode} shop "${existing.name}" is here already. Add --replace to discard it.`,
    );
  }
  const { rows: others } = await sql`
    select from pg_stat_activity where datname = current_database()
      and application_name = ${APPLICATION_NAME} and pid <> pg_backend_pid()`.execute(db);
  if (others.length > 0) throw new OperatorError('Stop the servers on this database first.');
}

/** Empty tables as the backup's release had them, with their columns in the backup's order. */
async function recreateTables(trx: Db, manifest: Manifest): Promise<Map<string, TableShape>> {
  await dropEverything(trx);
  await applyMigrations(trx, pick(migrations, manifest.migrations));
  const tables = await storedTables(trx);
  for (const { name, columns } of tables) {
    const names = columns.map(column => column.name);
    if (!isDeepStrictEqual(names, manifest.columns[name])) {
      throw damaged(`its table ${name} is not as its release defines it`);
    }
  }
  await sql`truncate ${sql.join(tables.map(({ name }) => sql.id(name)))} cascade`.execute(trx);
  return new Map(tables.map(table => [table.name, table]));
}

async function loadEntries(
  trx: Db,
  media: MediaStore,
  tables: Map<string, TableShape>,
  entries: Entries,
): Promise<BackupTotals> {
  const totals = { rows: 0, pictures: 0 };
  let promised: string | undefined;
  for await (const { name, content } of entries) {
    const [folder, item = ''] = name.split('/');
    const table = tables.get(item);
    if (name === END) promised = content.toString();
    else if (folder === 'tables' && table) {
      totals.rows += await insertRows(trx, table, content.toString());
    } else if (folder === 'media' && MEDIA_PATH.test(item)) {
      const file = join(media.originalsDir, item);
      if (!media.has(item)) await writeWhole(file, content, { durable: true });
      totals.pictures++;
    } else throw damaged(`it holds the unknown entry ${JSON.stringify(name)}`);
  }
  if (promised !== JSON.stringify(totals)) throw damaged('part of it is missing');
  return totals;
}

async function load(trx: Db, media: MediaStore, entries: Entries): Promise<BackupTotals> {
  const manifest = await readManifest(entries);
  const tables = await recreateTables(trx, manifest);
  const totals = await whileUnlinked(trx, () => loadEntries(trx, media, tables, entries));
  for (const [name, value] of Object.entries(manifest.sequences)) {
    await sql`select setval(quote_ident(${name})::regclass, ${value})`.execute(trx);
  }
  await applyMigrations(trx);
  await analyseLargeTables(trx);
  return totals;
}

/** A first pass, so that a damaged file is found before any of its pictures is kept. */
async function verify(file: string): Promise<void> {
  const entries = readArchive(file);
  await readManifest(entries);
  while (!(await entries.next()).done);
}

/** All or nothing. A backup from an earlier release is brought up to this one. */
export async function restoreBackup(
  db: Db,
  media: MediaStore,
  file: string,
  { replace = false } = {},
): Promise<BackupTotals> {
  return whileCreatingShop(db, async connection => {
    await refuseToReplace(connection, replace);
    await verify(file);
    return connection.transaction().execute(trx => load(trx, media, readArchive(file)));
  });
}
