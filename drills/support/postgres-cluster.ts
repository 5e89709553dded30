import { findPostgres } from '../../scripts/test/find-programs.js';
import { startScratchPostgres } from '../../scripts/test/scratch-postgres.js';
import type { Trial } from './drill';

export type Cluster = Awaited<ReturnType<typeof startScratchPostgres>>;

/** A PostgreSQL server of the drill's own, which it may stop as it likes. */
export async function startCluster(trial: Trial, parent?: string): Promise<Cluster> {
  const bin = findPostgres();
  if (!bin) throw new Error('PostgreSQL was not found. Install it, or add --engine embedded.');
  const cluster = await startScratchPostgres(bin, { parent, durable: true });
  trial.defer(cluster.remove);
  return cluster;
}
