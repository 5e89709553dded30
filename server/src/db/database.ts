import type { Kysely } from 'kysely';
import { connect } from './connect';
import { migrate } from './migrate';
import type { Tables } from './tables';

export type Db = Kysely<Tables>;

export interface Database {
  db: Db;
  engine: 'embedded' | 'postgres';
  close(): Promise<void>;
}

export interface DatabasePlace {
  /** A PostgreSQL server. Without one the embedded engine keeps its files in `dataDir`. */
  url?: string;
  dataDir: string;
  poolSize?: number;
}

export const APPLICATION_NAME = 'sportswear-shop';
const LONGEST_WAIT_MS = 10_000;

export function openPostgres(url: string, poolSize = 10): Database {
  const db = connect({
    connectionString: url,
    max: poolSize,
    connectionTimeoutMillis: LONGEST_WAIT_MS,
    keepAlive: true,
    application_name: APPLICATION_NAME,
  });
  return { db, engine: 'postgres', close: () => db.destroy() };
}

/** Opens the database and brings its tables up to this release. */
export async function openDatabase({ url, dataDir, poolSize }: DatabasePlace): Promise<Database> {
  const database = url
    ? openPostgres(url, poolSize)
    : await (await import('./embedded/open-embedded')).openEmbedded(dataDir);
  try {
    await migrate(database.db);
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
}
