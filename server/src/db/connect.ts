import { CompiledQuery, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Db } from './database';
import { PreparedClient } from './prepared-client';

const { INT8, DATE } = pg.types.builtins;
const types = new pg.TypeOverrides();
types.setTypeParser(INT8, Number);
// A calendar day is no instant, and must not shift with the process's time zone.
types.setTypeParser(DATE, String);

// Every query here is short and its data mostly in memory: compiling it costs more than it saves.
const SESSION_SETUP = CompiledQuery.raw(
  `select set_config('jit', 'off', false), set_config('random_page_cost', '1.1', false),
    set_config('timezone', 'UTC', false)`,
);

/** Both engines are reached through `pg`, so they take and return the same types. */
export function connect(config: pg.PoolConfig): Db {
  const pool = new pg.Pool({ Client: PreparedClient, types, idleTimeoutMillis: 0, ...config });
  // A lost connection fails the query that is using it, and the pool replaces it.
  const reportedByItsQuery = (): void => undefined;
  pool.on('error', reportedByItsQuery);
  pool.on('connect', client => client.on('error', reportedByItsQuery));
  return new Kysely({
    dialect: new PostgresDialect({
      pool,
      async onCreateConnection(connection) {
        await connection.executeQuery(SESSION_SETUP);
      },
    }),
  });
}
