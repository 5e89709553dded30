import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { createGzip } from 'node:zlib';
import { pack, type Pack } from 'tar-stream';
import type { Db } from '../db/database';
import { appliedMigrations } from '../db/migrate';
import { writeWhole } from '../files';
import { MEDIA_PATH, type MediaStore } from '../media/media-store';
import { END, FORMAT, MANIFEST, type BackupTotals, type Manifest } from './archive';
import { sequenceValues, storedTables } from './schema-shape';
import { readRows } from './table-rows';

type AddEntry = (name: string, content: string | Buffer) => Promise<void>;

function entryAdder(archive: Pack): AddEntry {
  return promisify(
    (name: string, content: string | Buffer, done: (error?: Error | null) => void) => {
      archive.entry({ name, mtime: new Date(0), mode: 0o600 }, content, done);
    },
  );
}

async function addTables(trx: Db, add: AddEntry): Promise<number> {
  const tables = await storedTables(trx);
  const manifest: Manifest = {
    format: FORMAT,
    migrations: await appliedMigrations(trx),
    columns: Object.fromEntries(
      tables.map(({ name, columns }) => [name, columns.map(column => column.name)]),
    ),
    sequences: await sequenceValues(trx),
  };
  await add(MANIFEST, JSON.stringify(manifest, null, 2));
  let total = 0;
  for (const table of tables) {
    let part = 0;
    for await (const rows of readRows(trx, table)) {
      await add(`tables/${table.name}/${++part}.json`, `[\n${rows.join(',\n')}\n]\n`);
      total += rows.length;
    }
  }
  return total;
}

/** Pictures never change or go, so those read after the rows include all that the rows name. */
async function addPictures({ originalsDir }: MediaStore, add: AddEntry): Promise<number> {
  const paths = (await readdir(originalsDir)).filter(name => MEDIA_PATH.test(name)).sort();
  for (const path of paths) await add(`media/${path}`, await readFile(join(originalsDir, path)));
  return paths.length;
}

async function fill(archive: Pack, db: Db, media: MediaStore): Promise<BackupTotals> {
  const add = entryAdder(archive);
  const rows = await db
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute(trx => addTables(trx, add));
  const totals = { rows, pictures: await addPictures(media, add) };
  await add(END, JSON.stringify(totals));
  archive.finalize();
  return totals;
}

/** The shop at one instant. `file` appears only once it is whole, readable by its owner alone. */
export async function writeBackup(db: Db, media: MediaStore, file: string): Promise<BackupTotals> {
  const archive = pack();
  const compressed = createGzip({ level: 3 });
  archive.on('error', error => compressed.destroy(error)).pipe(compressed);
  // Whichever side fails stops the other, so that neither waits for ever.
  const abandon = (error: Error): never => {
    archive.destroy(error);
    throw error;
  };
  compressed.on('error', () => undefined);
  const written = writeWhole(file, compressed, { durable: true, mode: 0o600 }).catch(abandon);
  const filled = fill(archive, db, media).catch(abandon);
  await Promise.allSettled([written, filled]);
  await written;
  return filled;
}
