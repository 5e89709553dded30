import {
  FILTER_NAMES,
  PAGE_SIZE,
  type FilterName,
  type ListQuery,
  type ProductList,
  type Sort,
} from '@shop/contract';
import { countFacets, countReduced, priceRangeOf } from './index/facets';
import { fits, readFilters, Selection, type Filters } from './index/filters';
import { pageOf, type Ranking } from './index/paging';
import type { RegionIndex } from './index/region-index';

const OPENING = Buffer.from('{"items":[');
const COMMA = Buffer.from(',');

export function rankingFor(
  { orders }: RegionIndex,
  { q, collection }: Filters,
  sort?: Sort,
): Ranking {
  if (sort) return { name: sort, order: orders[sort] };
  if (q) return { name: 'match', order: orders.newest, tiers: q.tiers };
  return collection
    ? { name: 'curated', order: collection.order }
    : { name: 'newest', order: orders.newest };
}

/** The first colourway that passes the filters, in the colour that a search names if there is one. */
export function matchingColourway(
  index: RegionIndex,
  slot: number,
  filters: Filters,
): string | undefined {
  const { units } = index.entryAt(slot);
  const named = filters.q?.family;
  const inNamedColour = named && units.find(unit => unit.family === named && fits(unit, filters));
  return (inNamedColour || units.find(unit => fits(unit, filters)))?.colourwayId;
}

/** One filter if that is enough, else as few as can be, giving up the least essential first. */
function widen(index: RegionIndex, filters: Filters): ProductList['widen'] {
  const inUse = FILTER_NAMES.filter(name => filters[name] !== undefined);
  const totalWithout = (names: FilterName[]): number =>
    new Selection(index, {
      ...filters,
      ...Object.fromEntries(names.map(name => [name, undefined])),
    }).matches.size();
  const enough = inUse.find(name => totalWithout([name]) > 0);
  const drop = enough
    ? [enough]
    : inUse.reduceRight((dropped, name) => {
        const fewer = dropped.filter(other => other !== name);
        return totalWithout(fewer) > 0 ? fewer : dropped;
      }, inUse);
  const total = totalWithout(drop);
  return total > 0 ? { drop, total } : null;
}

/** A `ProductList` as JSON, joined from the cards that the index holds ready. */
export function listProducts(index: RegionIndex, query: ListQuery, now: Date): Buffer {
  const filters = readFilters(index, query, now);
  const selection = new Selection(index, filters);
  const { matches } = selection;
  const { slots, nextCursor } = pageOf(
    index,
    matches,
    rankingFor(index, filters, query.sort),
    PAGE_SIZE,
    query.cursor,
  );
  const total = matches.size();
  const rest: Omit<ProductList, 'items'> = {
    total,
    nextCursor,
    facets: countFacets(selection),
    reducedCount: countReduced(selection),
    priceRange: priceRangeOf(selection),
    correctedQuery: filters.q?.correctedQuery ?? null,
    widen: total === 0 ? widen(index, filters) : null,
  };
  const pieces: Uint8Array[] = [OPENING];
  for (const slot of slots) {
    if (pieces.length > 1) pieces.push(COMMA);
    pieces.push(...index.cardJson(slot, matchingColourway(index, slot, filters)));
  }
  pieces.push(Buffer.from(`],${JSON.stringify(rest).slice(1)}`));
  return Buffer.concat(pieces);
}
