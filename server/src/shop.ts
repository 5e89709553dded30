import { join } from 'node:path';
import type { FastifyBaseLogger } from 'fastify';
import type { Clock } from './clock';
import type { Database, Db } from './db/database';
import { openMediaStore, type MediaStore } from './media/media-store';
import { Catalogue } from './modules/catalogue/catalogue';
import { RegionDirectory } from './modules/regions/region-directory';
import { readShopIdentity, type ShopIdentity } from './modules/shop-info/identity';
import type { PaymentGateway } from './payments/gateway';
import { openGateway } from './payments/open-gateway';
import type { Settings } from './settings';

/** Everything that a route, flow or sweep works with. One per process. */
export interface Shop {
  db: Db;
  clock: Clock;
  settings: Settings;
  log: FastifyBaseLogger;
  /** Shows a line to whoever runs a demo, outside the log. */
  announce?: (line: string) => void;
  identity: ShopIdentity;
  media: MediaStore;
  regions: RegionDirectory;
  catalogue: Catalogue;
  /** Null in a live shop that has no gateway module. */
  gateway: PaymentGateway | null;
}

export interface ShopParts {
  database: Database;
  clock: Clock;
  settings: Settings;
  log: FastifyBaseLogger;
}

/** Opens a shop that has been created in this database. */
export async function openShop({ database, clock, settings, log }: ShopParts): Promise<Shop> {
  const { db } = database;
  const regions = new RegionDirectory(db);
  await regions.refresh();
  const identity = await readShopIdentity(db);
  return {
    db,
    clock,
    settings,
    log,
    identity,
    media: await openMediaStore(join(settings.dataDir, 'media')),
    regions,
    catalogue: new Catalogue(db, regions, clock),
    gateway: await openGateway({ db, clock, settings, identity }),
  };
}
