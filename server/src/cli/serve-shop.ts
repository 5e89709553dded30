import type { AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';
import type { FastifyInstance } from 'fastify';
import { systemClock } from '../clock';
import type { Database } from '../db/database';
import { runUpkeep } from '../db/embedded/upkeep';
import { buildServer } from '../http/build-server';
import { bufferedOutput, createLogger } from '../logger';
import { readShopIdentity } from '../modules/shop-info/identity';
import { listNeeds, unmetNeeds } from '../modules/shop-info/live-needs';
import { OperatorError } from '../operator-error';
import type { Settings } from '../settings';
import { openShop, type Shop } from '../shop';
import { startSweeps, sweeps, type Sweep } from '../sweeps';
import { report } from './context';
import { startTaskServer } from './tasks/task-server';

const GRACE_MS = 25_000;
const FROM_SOURCE = import.meta.url.endsWith('.ts');
const WEB_DIR = fileURLToPath(
  new URL(FROM_SOURCE ? '../../../dist/web' : '../web', import.meta.url),
);

const upkeep: Sweep = { name: 'upkeep', everyMs: 2000, run: shop => runUpkeep(shop.db) };

export interface Serving {
  shop: Shop;
  address: string;
  /** Aborted when the shop begins to stop. */
  signal: AbortSignal;
}

async function listen(app: FastifyInstance, { host, port }: Settings): Promise<string> {
  await app.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new OperatorError(`Port ${port} on ${host} is in use. Set PORT to another.`);
  });
  const bound = app.server.address() as AddressInfo;
  return `http://${host.includes(':') ? `[${host}]` : host}:${bound.port}`;
}

/** The handlers stay on, since a terminal and the npm script between may both send the signal. */
function stopSignal(): Promise<string> {
  return new Promise(resolve => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

/** A connection that was busy when closing began would otherwise stay open, idle, for a minute. */
async function drain(app: FastifyInstance): Promise<void> {
  const closingIdle = setInterval(() => app.server.closeIdleConnections(), 50);
  await app.close().finally(() => clearInterval(closingIdle));
}

function exitAfterGrace(): void {
  setTimeout(() => {
    report(`Work was still under way after ${GRACE_MS / 1000} seconds. Stopping without it.`);
    process.exit(1);
  }, GRACE_MS).unref();
}

/** Serves until a signal comes, then lets the requests, commands and sweeps under way finish. */
export async function serveShop(
  database: Database,
  settings: Settings,
  onReady: (serving: Serving) => void,
): Promise<void> {
  const { mode } = await readShopIdentity(database.db);
  // A demo's terminal is where its sign-in codes appear, so requests stay out of it.
  const level = settings.logLevel ?? (mode === 'demo' ? 'warn' : 'info');
  const log = createLogger(level, bufferedOutput(process.stdout.fd));
  const shop = await openShop({ database, settings, log, clock: systemClock });
  if (mode === 'demo') shop.announce = line => process.stdout.write(`${line}\n`);
  const needs = mode === 'live' ? unmetNeeds(settings, shop.regions.all()) : [];
  if (needs.length > 0) throw new OperatorError(listNeeds(needs));
  const app = buildServer(shop, { webDir: WEB_DIR });
  const address = await listen(app, settings);
  // With PORT=0, links must name the port that was given.
  settings.port = (app.server.address() as AddressInfo).port;

  const embedded = database.engine === 'embedded';
  const stopTasks = embedded ? await startTaskServer(shop) : undefined;
  const stopSweeps = startSweeps(shop, embedded ? [...sweeps, upkeep] : sweeps);
  const stopping = new AbortController();
  const stopped = stopSignal();
  onReady({ shop, address, signal: stopping.signal });

  log.info({ signal: await stopped }, 'stopping');
  exitAfterGrace();
  stopping.abort();
  await Promise.all([drain(app), stopTasks?.(), stopSweeps()]);
}
