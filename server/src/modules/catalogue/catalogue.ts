import { setImmediate as yieldToRequests } from 'node:timers/promises';
import type { ProductCard } from '@shop/contract';
import { sql } from 'kysely';
import chunk from 'lodash/chunk.js';
import pLimit from 'p-limit';
import type { Clock } from '../../clock';
import type { Db } from '../../db/database';
import type { RegionDirectory } from '../regions/region-directory';
import { readCategoryTree } from './category-tree';
import { forgetChanges, readChanges } from './changes';
import { anyOf, Bits, everyOf } from './index/bits';
import { newestOf } from './index/paging';
import { RegionIndex } from './index/region-index';
import { Schedule } from './index/schedule';
import { turningPoints } from './product-view';
import { readRecords } from './records';

const PRODUCTS_A_BATCH = 100;
/** Changes are kept for at least this long. A process that is away for half of it reloads everything. */
const KEEP_CHANGES_MS = 10 * 60_000;

export interface NewestChoice {
  /** With either list, only products that have one of its values. */
  interestIds?: readonly string[];
  sportTags?: readonly string[];
  /** Only among these. */
  productIds?: readonly string[];
  limit: number;
}

/** Every region's index, kept in step with the database and the clock. */
export class Catalogue {
  private readonly indexes = new Map<string, RegionIndex>();
  private readonly oneAtATime = pLimit(1);
  private readonly schedule = new Schedule();
  private seen?: { snapshot: string; at: number };
  private forgettable?: { snapshot: string; at: number };
  private waiting?: Promise<void>;

  constructor(
    private readonly db: Db,
    private readonly regions: RegionDirectory,
    private readonly clock: Clock,
  ) {}

  get isLoaded(): boolean {
    return this.seen !== undefined;
  }

  /** Waits only until the region is first loaded. */
  async of(regionCode: string): Promise<RegionIndex> {
    const { code } = this.regions.get(regionCode);
    if (!this.seen || !this.indexes.has(code)) await this.refresh();
    return this.indexes.get(code) as RegionIndex;
  }

  /** The region's index and the slot of a product that shoppers can see. */
  async find(productId: string): Promise<{ index: RegionIndex; slot: number } | undefined> {
    if (!this.seen) await this.refresh();
    for (const index of this.indexes.values()) {
      const slot = index.slotOf(productId);
      if (slot !== undefined) return { index, slot };
    }
    return undefined;
  }

  /** In the order given, leaving out what shoppers cannot see. */
  async cardsByIds(region: string, ids: readonly string[]): Promise<ProductCard[]> {
    const index = await this.of(region);
    return ids.flatMap(id => index.slotOf(id) ?? []).map(slot => index.card(slot));
  }

  /** Sold-out products come last. */
  async newest(
    region: string,
    { interestIds, sportTags, productIds, limit }: NewestChoice,
  ): Promise<ProductCard[]> {
    const index = await this.of(region);
    const matches = everyOf(index.all, [
      (interestIds ?? sportTags) &&
        anyOf([index.tags.interest.any(interestIds ?? []), index.tags.sport.any(sportTags ?? [])]),
      productIds && new Bits(productIds.flatMap(id => index.slotOf(id) ?? [])),
    ]);
    return newestOf(index, matches, limit).map(slot => index.card(slot));
  }

  /** Takes in all that was committed or fell due before the call. Callers who wait share one run. */
  refresh(): Promise<void> {
    return (this.waiting ??= this.oneAtATime(() => {
      this.waiting = undefined;
      return this.catchUp();
    }));
  }

  private async catchUp(): Promise<void> {
    const at = performance.now();
    const now = this.clock.now();
    const since = this.seen && at - this.seen.at < KEEP_CHANGES_MS / 2 ? this.seen.snapshot : null;
    const { snapshot, productIds, outline } = await readChanges(this.db, since);
    for (const region of this.regions.all()) {
      const current = this.indexes.get(region.code);
      const isSound =
        since &&
        current?.region.language === region.language &&
        current.region.currency === region.currency;
      if (!isSound)
        this.indexes.set(region.code, await this.loadRegion(new RegionIndex(region), now));
      else if (outline) await this.loadOutline(current);
    }
    await this.reload([...new Set([...productIds, ...this.schedule.due(now)])], now, this.indexes);
    this.seen = { snapshot, at };
    this.forgettable ??= this.seen;
    if (at - this.forgettable.at < KEEP_CHANGES_MS) return;
    await forgetChanges(this.db, this.forgettable.snapshot);
    this.forgettable = this.seen;
  }

  private async loadRegion(index: RegionIndex, now: Date): Promise<RegionIndex> {
    const { code } = index.region;
    await this.loadOutline(index);
    const live = await this.db
      .selectFrom('products')
      .select('id')
      .where('region', '=', code)
      .where('status', '=', 'live')
      .execute();
    await this.reload(
      live.map(({ id }) => id),
      now,
      new Map([[code, index]]),
    );
    return index;
  }

  private async loadOutline(index: RegionIndex): Promise<void> {
    const { db } = this;
    const { code } = index.region;
    const names = await db
      .selectFrom('colourNames')
      .selectAll()
      .where('region', '=', code)
      .execute();
    index.setOutline({
      tree: await readCategoryTree(db, code),
      colourNames: new Map(names.map(({ name, family }) => [name, family])),
      collections: await db
        .selectFrom('collections')
        .selectAll()
        .where('region', '=', code)
        .orderBy('endsAt')
        .orderBy('id')
        .execute(),
    });
  }

  private async reload(ids: string[], now: Date, indexes: Map<string, RegionIndex>): Promise<void> {
    for (const batch of chunk(ids, PRODUCTS_A_BATCH)) {
      const gone = new Set(batch);
      for (const record of await readRecords(this.db, sql`p.id = any(${batch})`)) {
        gone.delete(record.id);
        indexes.get(record.region)?.put(record, now);
        this.schedule.set(record.id, turningPoints(record), now);
      }
      for (const id of gone) {
        for (const index of indexes.values()) index.remove(id);
        this.schedule.set(id, [], now);
      }
      await yieldToRequests();
    }
  }
}
