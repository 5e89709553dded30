import { SORTS, type ColourFamily, type ProductCard, type Region, type Sort } from '@shop/contract';
import type { Selectable } from 'kysely';
import type { Tables } from '../../../db/tables';
import { CategoryTree, type Category } from '../category-tree';
import { viewProduct, type Setting } from '../product-view';
import type { ProductRecord } from '../records';
import { Bits, Postings } from './bits';
import { entryOf, TAG_NAMES, type Entry, type TagName } from './entry';
import { SlotOrder } from './orders';
import { SizeDirectory } from './size-directory';
import { UnitPostings } from './unit-postings';
import { Vocabulary } from './vocabulary';

type CollectionRow = Selectable<Tables['collections']>;

export interface Outline {
  tree: CategoryTree;
  colourNames: Map<string, ColourFamily>;
  collections: CollectionRow[];
}

export interface IndexedCollection extends CollectionRow {
  /** Visible or not. */
  members: Bits;
  order: SlotOrder;
}

/** One region's visible products. Each has a slot, which is its bit in every set. */
export class RegionIndex {
  private readonly ids: string[] = [];
  private readonly slots = new Map<string, number>();
  private readonly entries: (Entry | undefined)[] = [];

  readonly all = new Bits();
  readonly soldOut = new Bits();
  readonly partlyReduced = new Bits();
  readonly whollyReduced = new Bits();
  /** By slot, over the units on offer. */
  readonly lowestPrices: number[] = [];
  readonly highestPrices: number[] = [];
  readonly tags = Object.fromEntries(TAG_NAMES.map(name => [name, new Postings()])) as Record<
    TagName,
    Postings
  >;
  readonly orders = Object.fromEntries(
    SORTS.map(sort => [sort, new SlotOrder(this.ids)]),
  ) as Record<Sort, SlotOrder>;
  readonly units = new UnitPostings();
  readonly sizes = new SizeDirectory();
  readonly vocabulary = new Vocabulary();

  setting: Setting;
  categories: Category[] = [];
  collections: IndexedCollection[] = [];

  constructor(readonly region: Region) {
    this.setting = {
      currency: region.currency,
      tree: new CategoryTree([]),
      colourNames: new Map(),
    };
  }

  /** An empty set with room for every slot. */
  get blank(): Bits {
    return Bits.fromWords(new Uint32Array(this.all.words.length));
  }

  setOutline({ tree, colourNames, collections }: Outline): void {
    this.setting = { ...this.setting, tree, colourNames };
    this.categories = tree.inOrder();
    this.collections = collections.map(collection => {
      const slots = collection.productIds.map(id => this.slotFor(id));
      const order = new SlotOrder(this.ids);
      slots.forEach((slot, position) => order.move(slot, position));
      return { ...collection, order, members: new Bits(slots) };
    });
  }

  /** Brings one product up to date, at a cost that does not depend on the others. */
  put(record: ProductRecord, now: Date): void {
    const view = viewProduct(record, this.setting, now);
    if (view) this.replace(this.slotFor(record.id), entryOf(record, view, this));
    else this.remove(record.id);
  }

  remove(id: string): void {
    const slot = this.slotOf(id);
    if (slot !== undefined) this.replace(slot, undefined);
  }

  /** Undefined unless the product is visible. */
  slotOf(id: string): number | undefined {
    const slot = this.slots.get(id);
    return slot !== undefined && this.entries[slot] ? slot : undefined;
  }

  entryAt(slot: number): Entry {
    const entry = this.entries[slot];
    if (!entry) throw new Error(`The catalogue index has no product in slot ${slot}.`);
    return entry;
  }

  /** In pieces, so that a list copies each card once. */
  cardJson(slot: number, colourwayId?: string): Uint8Array[] {
    const { cardTail, units } = this.entryAt(slot);
    // Only `newId` makes these ids, so they need no escaping.
    return [Buffer.from(`{"colourwayId":"${colourwayId ?? units[0]?.colourwayId}",`), cardTail];
  }

  card(slot: number, colourwayId?: string): ProductCard {
    return JSON.parse(Buffer.concat(this.cardJson(slot, colourwayId)).toString()) as ProductCard;
  }

  private slotFor(id: string): number {
    const known = this.slots.get(id);
    if (known !== undefined) return known;
    this.slots.set(id, this.ids.length);
    this.entries.push(undefined);
    this.lowestPrices.push(0);
    this.highestPrices.push(0);
    return this.ids.push(id) - 1;
  }

  private replace(slot: number, after: Entry | undefined): void {
    const before = this.entries[slot];
    this.entries[slot] = after;
    if (before) this.mark(slot, before, false);
    if (after) this.mark(slot, after, true);
    this.vocabulary.replace(slot, before?.wording, after?.wording);
    for (const sort of SORTS) this.orders[sort].move(slot, after?.sortKeys[sort]);
  }

  private mark(slot: number, { tags, units, soldOut }: Entry, has: boolean): void {
    for (const name of TAG_NAMES)
      for (const tag of tags[name]) this.tags[name].mark(tag, slot, has);
    for (const unit of units) this.units.mark(unit, slot, has);
    const flag = (set: Bits, applies: boolean): void =>
      has && applies ? set.add(slot) : set.remove(slot);
    flag(this.all, true);
    flag(this.soldOut, soldOut);
    flag(
      this.partlyReduced,
      units.some(unit => unit.reduced),
    );
    flag(
      this.whollyReduced,
      units.every(unit => unit.reduced),
    );
    this.lowestPrices[slot] = units.reduce((low, unit) => Math.min(low, unit.priceMinor), Infinity);
    this.highestPrices[slot] = units.reduce((high, unit) => Math.max(high, unit.priceMinor), 0);
  }
}
