import {
  AGE_BANDS,
  COLOUR_FAMILIES,
  COLOUR_FAMILY_IDS,
  RANGES,
  sportName,
  type Facets,
  type ProductList,
} from '@shop/contract';
import { fits, type Selection, type TagFilter } from './filters';
import { AGE_BAND_LABELS, GENDER_LABELS } from './labels';

type Count = (value: string) => number;

/** The values that give something, and those that are chosen, so that they can be removed again. */
function listed<Item, Facet>(
  items: readonly Item[],
  valueOf: (item: Item) => string,
  countOf: Count,
  chosen: string[] | undefined,
  describe: (item: Item, count: number) => Facet,
): Facet[] {
  const facet: Facet[] = [];
  for (const item of items) {
    const count = countOf(valueOf(item));
    if (count > 0 || chosen?.includes(valueOf(item))) facet.push(describe(item, count));
  }
  return facet;
}

function tagCount(selection: Selection, name: TagFilter): Count {
  const others = selection.matchesWithout(name);
  return value => others.intersection_size(selection.index.tags[name].get(value));
}

function unitFacets({
  index,
  filters,
  priced,
  products,
}: Selection): Pick<Facets, 'size' | 'colour'> {
  const sources = priced.map(({ units, within }) => ({
    units,
    scope: within.new_intersection(products),
  }));
  const count = (sizes?: string[], families?: string[]): number =>
    sources.reduce(
      (sum, { units, scope }) => sum + scope.intersection_size(units.holders(sizes, families)),
      0,
    );
  const { language } = index.region;
  return {
    size: listed(
      index.sizes.inOrder(),
      ({ value }) => value,
      value => count([value], filters.colour),
      filters.size,
      ({ value, size, sizeScale }, count) => ({ value, label: size, count, scale: sizeScale }),
    ),
    colour: listed(
      COLOUR_FAMILY_IDS,
      String,
      value => count(filters.size, [value]),
      filters.colour,
      (value, count) => ({
        value,
        label: COLOUR_FAMILIES[value][language],
        count,
        swatch: COLOUR_FAMILIES[value].swatch,
      }),
    ),
  };
}

export function tagFacets(selection: Selection): Pick<Facets, TagFilter> {
  const { index, filters } = selection;
  const { language } = index.region;
  return {
    sport: listed(
      index.tags.sport.keys().sort(),
      String,
      tagCount(selection, 'sport'),
      filters.sport,
      (value, count) => ({ value, label: sportName(value, language), count }),
    ),
    category: listed(
      index.categories,
      ({ slug }) => slug,
      tagCount(selection, 'category'),
      filters.category,
      ({ slug, name, parentSlug }, count) => ({
        value: slug,
        label: name,
        count,
        parent: parentSlug,
      }),
    ),
    ageBand: listed(
      AGE_BANDS,
      String,
      tagCount(selection, 'ageBand'),
      filters.ageBand,
      (value, count) => ({ value, label: AGE_BAND_LABELS[value][language], count }),
    ),
    gender: listed(
      RANGES,
      String,
      tagCount(selection, 'gender'),
      filters.gender,
      (value, count) => ({ value, label: GENDER_LABELS[value][language], count }),
    ),
  };
}

export function countFacets(selection: Selection): Facets {
  return { ...unitFacets(selection), ...tagFacets(selection) };
}

export function countReduced({ index, filters, matches }: Selection): number {
  const mixed = matches
    .new_intersection(index.partlyReduced)
    .difference(index.whollyReduced)
    .array();
  const passing = mixed.filter(slot =>
    index.entryAt(slot).units.some(unit => unit.reduced && fits(unit, filters)),
  );
  return matches.intersection_size(index.whollyReduced) + passing.length;
}

export function priceRangeOf({
  index,
  filters,
  products,
  matches,
}: Selection): ProductList['priceRange'] {
  const { size, colour, price, reduced } = filters;
  const unbounded = price ? products.new_intersection(index.units.holders(size, colour)) : matches;
  if (price && reduced) unbounded.intersection(index.partlyReduced);
  let [minMinor, maxMinor] = [Infinity, 0];
  unbounded.forEach(slot => {
    minMinor = Math.min(minMinor, index.lowestPrices[slot] ?? minMinor);
    maxMinor = Math.max(maxMinor, index.highestPrices[slot] ?? maxMinor);
  });
  return maxMinor > 0 ? { minMinor, maxMinor } : null;
}
