import { join } from 'node:path';
import type { Database } from '../database';
import { connectEngine } from './connect-engine';
import { lockFolder } from './folder-lock';
import { startEngine } from './start-engine';

export async function openEmbedded(dataDir: string): Promise<Database> {
  const unlock = lockFolder(dataDir);
  const engine = await startEngine(join(dataDir, 'database')).catch((error: unknown) => {
    unlock();
    throw error;
  });
  const db = connectEngine(async () => engine);
  return {
    db,
    engine: 'embedded',
    async close() {
      await db.destroy();
      await engine.close();
      unlock();
    },
  };
}
