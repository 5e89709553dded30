import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from './database';

interface Batch<Ask, Result> {
  asks: Ask[];
  result: Promise<Result>;
}

/** Hides a list's length from the planner, which would otherwise plan every short one afresh. */
export function unsized(values: string[]): RawBuilder<unknown> {
  return sql`(select ${values}::text[])::text[]`;
}

/**
 * Calls that arrive in one turn of the event loop, or while a connection is awaited, share one run
 * of `query`. None joins a run that has begun, so nobody gets a result from before they asked.
 * A run fails for all its callers, so an ask must hold nothing that the database could refuse.
 */
export function sharedQuery<Ask, Result>(
  query: (db: Db, asks: Ask[]) => Promise<Result>,
): (db: Db, ask: Ask) => Promise<Result> {
  const gathering = new WeakMap<Db, Batch<Ask, Result>>();

  async function run(db: Db, asks: Ask[]): Promise<Result> {
    const close = (): unknown => gathering.get(db)?.asks === asks && gathering.delete(db);
    await nextTurn();
    return db
      .connection()
      .execute(connection => {
        close();
        return query(connection, asks);
      })
      .finally(close);
  }

  return (db, ask) => {
    let batch = gathering.get(db);
    if (!batch) {
      const asks: Ask[] = [];
      batch = { asks, result: run(db, asks) };
      gathering.set(db, batch);
    }
    batch.asks.push(ask);
    return batch.result;
  };
}
