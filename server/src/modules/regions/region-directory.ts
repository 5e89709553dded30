import type { Region, Store } from '@shop/contract';
import type { Db } from '../../db/database';
import { refuse } from '../../refusal';

/** Regions and open stores, held in memory: nearly every request reads them and few change them. */
export class RegionDirectory {
  private regions = new Map<string, Region>();
  private stores: Store[] = [];

  constructor(private readonly db: Db) {}

  async refresh(): Promise<void> {
    const regions = await this.db.selectFrom('regions').selectAll().orderBy('name').execute();
    this.stores = await this.db
      .selectFrom('stores')
      .select(['id', 'region', 'name', 'address', 'city', 'lat', 'lng', 'hours'])
      .where('open', '=', true)
      .orderBy('name')
      .execute();
    this.regions = new Map(regions.map(({ version: _, ...region }) => [region.code, region]));
  }

  all(): Region[] {
    return [...this.regions.values()];
  }

  get(code: string): Region {
    const region = this.regions.get(code);
    if (region) return region;
    const known = [...this.regions.keys()];
    return refuse('unknown_region', `No region "${code}". This shop has ${known.join(', ')}.`, {
      known,
    });
  }

  storesIn(regionCode: string): Store[] {
    return this.stores.filter(store => store.region === regionCode);
  }
}
