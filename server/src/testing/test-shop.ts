import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { StaffRole } from '@shop/contract';
import type { FastifyInstance } from 'fastify';
import { pino } from 'pino';
import { restoreBackup } from '../backup/restore-backup';
import { openTestDatabase } from '../db/test-database';
import { createDemo } from '../demo/create-demo';
import { buildServer } from '../http/build-server';
import { newId } from '../ids';
import { openMediaStore } from '../media/media-store';
import { createMember, type NewMember } from '../modules/accounts/members';
import { findSession, startGuestSession, startMemberSession } from '../modules/accounts/sessions';
import { readSettings } from '../settings';
import { openShop, type Shop } from '../shop';
import { sweeps } from '../sweeps';
import { TestClient } from './test-client';
import { TestClock } from './test-clock';

export interface TestShopOptions {
  /** Fills the shop with the demo's products and content. */
  stocked?: boolean;
  env?: Record<string, string>;
  /** An archive to restore in place of the demo. */
  backup?: string;
  clock?: TestClock;
  /** A PostgreSQL server in place of `TEST_DATABASE_URL`, or '' for the embedded engine. */
  serverUrl?: string;
}

export interface TestShop {
  shop: Shop;
  app: FastifyInstance;
  clock: TestClock;
  /** Set on PostgreSQL, where other processes can open the same shop. */
  databaseUrl?: string;
  /** Sends no token. */
  anyone: TestClient;
  guest(region?: string): Promise<TestClient>;
  member(details?: Partial<NewMember>): Promise<TestClient>;
  staff(role: StaffRole, details?: Partial<NewMember>): Promise<TestClient>;
  /** Runs all timed work once. */
  sweep(): Promise<void>;
  close(): Promise<void>;
}

/** The real server over a database of its own, with the demo's regions, stores, staff and codes. */
export async function startTestShop(options: TestShopOptions = {}): Promise<TestShop> {
  const { stocked = false, clock = new TestClock(), env } = options;
  const dataDir = await mkdtemp(join(tmpdir(), 'shop-test-'));
  const settings = readSettings({ DATA_DIR: dataDir, RATE_LIMIT_PER_MINUTE: '0', ...env });
  const database = await openTestDatabase(options.serverUrl);
  const { db } = database;
  const media = await openMediaStore(join(dataDir, 'media'));
  if (options.backup) await restoreBackup(db, media, options.backup);
  else await createDemo(db, { empty: !stocked, now: clock.now(), media, report: () => undefined });
  const shop = await openShop({ database, clock, settings, log: pino({ level: 'error' }) });
  const app = buildServer(shop);
  // No sweeps run here, so each read stands in for the one that keeps the index fresh.
  app.addHook('onRequest', async ({ method }) => {
    if (method === 'GET') await shop.catalogue.refresh().catch(() => undefined);
  });

  async function member(details: Partial<NewMember> = {}): Promise<TestClient> {
    const { region = 'GB', email = `${newId()}@example.com` } = details;
    const id = await createMember(db, { ...details, region, email }, clock.now());
    return new TestClient(app, await startMemberSession(db, id, region, clock.now()), id);
  }

  return {
    shop,
    app,
    clock,
    databaseUrl: database.url,
    anyone: new TestClient(app),
    member,
    staff: (role, details) =>
      member({ roles: ['member', role], staffRegion: details?.region ?? 'GB', ...details }),
    async guest(region = 'GB') {
      const token = await startGuestSession(db, region, clock.now());
      return new TestClient(app, token, (await findSession(db, token, clock.now()))?.shopperId);
    },
    async sweep() {
      for (const sweep of sweeps) await sweep.run(shop);
    },
    async close() {
      await app.close();
      await database.close();
      await rm(dataDir, { recursive: true });
    },
  };
}
