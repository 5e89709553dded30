import { Option } from 'commander';
import { openDatabase, type Database } from '../db/database';
import { readSettings, type Settings } from '../settings';

/** Progress goes to standard error, which leaves standard output to a command's result. */
export function report(line: string): void {
  process.stderr.write(`${line}\n`);
}

/** Opens the database that the environment names, for as long as `work` takes. */
export async function withDatabase<T>(
  work: (database: Database, settings: Settings) => Promise<T>,
): Promise<T> {
  const settings = readSettings(process.env);
  const { databaseUrl: url, dataDir, databasePoolSize: poolSize } = settings;
  const database = await openDatabase({ url, dataDir, poolSize });
  try {
    return await work(database, settings);
  } finally {
    await database.close();
  }
}

export function regionOption(): Option {
  return new Option('--region <code>', 'such as GB')
    .argParser(code => code.toUpperCase())
    .makeOptionMandatory();
}
