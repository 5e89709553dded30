import { colourFamilyOf, isWithin, slugOf, sportTagOf, type ListQuery } from '@shop/contract';
import { anyOf, everyOf, NOTHING, type Bits } from './bits';
import type { IndexedCollection, RegionIndex } from './region-index';
import { search, type Found } from './search';
import { UnitPostings, type Unit } from './unit-postings';

export const TAG_FILTERS = ['gender', 'category', 'sport', 'ageBand'] as const;
export type TagFilter = (typeof TAG_FILTERS)[number];

/** A query in the index's own terms. A filter that is not in use is undefined. */
export interface Filters extends Partial<Record<TagFilter | 'size' | 'colour', string[]>> {
  price?: { min: number; max: number };
  reduced?: true;
  q?: Found;
  /** Null for one that is unknown or not live, which holds nothing. */
  collection?: IndexedCollection | null;
}

export function findCollection(
  index: RegionIndex,
  idOrSlug: string,
): IndexedCollection | undefined {
  return index.collections.find(
    ({ id, slug }) => id === idOrSlug || slug === idOrSlug.toLowerCase(),
  );
}

function categoriesMeant({ categories }: RegionIndex, asked: string): string[] {
  const slug = slugOf(asked);
  const named = categories.some(category => category.slug === asked)
    ? []
    : categories.filter(({ name }) => slugOf(name) === slug);
  return [slug, ...named.map(category => category.slug)];
}

function chosen(
  asked: string[] | undefined,
  meant: (value: string) => string[] | string,
): string[] | undefined {
  const values = asked?.filter(value => value.trim());
  return values?.length ? [...new Set(values.flatMap(meant))] : undefined;
}

export function readFilters(
  index: RegionIndex,
  query: Omit<ListQuery, 'region'>,
  now: Date,
): Filters {
  const { minPrice, maxPrice } = query;
  const collection = query.collection ? findCollection(index, query.collection) : undefined;
  return {
    gender: query.gender && [query.gender],
    category: chosen(query.category, value => categoriesMeant(index, value)),
    sport: chosen(query.sport, sportTagOf),
    ageBand: chosen(query.ageBand, value => value),
    size: chosen(query.size, value => index.sizes.matching(value)),
    colour: chosen(query.colour, value => colourFamilyOf(value, index.setting.colourNames) ?? []),
    price:
      (minPrice ?? maxPrice) === undefined
        ? undefined
        : { min: minPrice ?? 0, max: maxPrice ?? Infinity },
    reduced: query.reduced === 'true' || undefined,
    q: query.q?.trim() ? search(index, query.q) : undefined,
    collection: query.collection
      ? collection && isWithin(collection, now)
        ? collection
        : null
      : undefined,
  };
}

function fitsPrice({ priceMinor, reduced }: Unit, filters: Filters): boolean {
  const { price } = filters;
  return (
    (reduced || !filters.reduced) &&
    (!price || (priceMinor >= price.min && priceMinor <= price.max))
  );
}

export function fits(unit: Unit, filters: Filters): boolean {
  const { size, colour } = filters;
  return (
    (size?.includes(unit.size ?? '') ?? true) &&
    (colour?.includes(unit.family ?? '') ?? true) &&
    fitsPrice(unit, filters)
  );
}

/** Units that pass the price filters: those of `units` that belong to products `within`. */
export interface PricedUnits {
  units: UnitPostings;
  within: Bits;
}

/**
 * Most products pass or fail the price filters whole, and the index's own postings serve for them.
 * For the few that a bound cuts through, the units that pass are posted afresh. No product is in both.
 */
function pricedUnits(index: RegionIndex, filters: Filters): PricedUnits[] {
  const { price, reduced } = filters;
  if (!price && !reduced) return [{ units: index.units, within: index.all }];
  const { min, max } = price ?? { min: 0, max: Infinity };
  const { lowestPrices, highestPrices } = index;
  const whole = { units: index.units, within: index.blank };
  const cut = { units: new UnitPostings(), within: index.all };
  for (let slot = 0; slot < lowestPrices.length; slot++) {
    const low = lowestPrices[slot] ?? 0;
    const high = highestPrices[slot] ?? 0;
    if (high < min || low > max || !(reduced ? index.partlyReduced : index.all).has(slot)) continue;
    if (low >= min && high <= max && (!reduced || index.whollyReduced.has(slot)))
      whole.within.add(slot);
    else
      for (const unit of index.entryAt(slot).units)
        if (fitsPrice(unit, filters)) cut.units.mark(unit, slot, true);
  }
  return [whole, cut];
}

/** The products that pass each filter, kept apart so that a count can leave its own filter out. */
export class Selection {
  readonly priced: PricedUnits[];
  /** Those that pass every filter on the product itself. */
  readonly products: Bits;
  readonly matches: Bits;
  private readonly byUnit: Bits;
  private readonly scope: Bits;
  private readonly byTag: (Bits | undefined)[];

  constructor(
    readonly index: RegionIndex,
    readonly filters: Filters,
  ) {
    const { q, collection, size, colour } = filters;
    this.scope = everyOf(index.all, [
      q?.tiers.at(-1),
      collection === null ? NOTHING : collection?.members,
    ]);
    this.byTag = TAG_FILTERS.map(name => filters[name] && index.tags[name].any(filters[name]));
    this.priced = pricedUnits(index, filters);
    this.byUnit = anyOf(
      this.priced.map(({ units, within }) => within.new_intersection(units.holders(size, colour))),
    );
    this.products = everyOf(this.scope, this.byTag);
    this.matches = this.products.new_intersection(this.byUnit);
  }

  matchesWithout(name: TagFilter): Bits {
    if (!this.filters[name]) return this.matches;
    return everyOf(this.scope, [
      this.byUnit,
      ...this.byTag.filter((_, at) => TAG_FILTERS[at] !== name),
    ]);
  }
}
