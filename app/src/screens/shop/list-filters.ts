import type { AgeBand, FilterName, Range, Sort } from '@shop/contract';
import type { ListRequest } from '../../services/products';

// The contract's own lists of these sit beside its schemas, and would bring zod into the first load.
export const SHOP_RANGES: readonly Range[] = ['women', 'men', 'kids'];
export const SORT_ORDERS: readonly Sort[] = ['newest', 'price-asc', 'price-desc'];
const AGES: readonly AgeBand[] = ['baby', 'younger', 'older'];
export const LONGEST_TEXT = 200;
const MOST_VALUES = 100;

export const FACET_NAMES = ['category', 'ageBand', 'size', 'colour', 'sport'] as const;
export type FacetName = (typeof FACET_NAMES)[number];

export interface Filters extends Record<FacetName, string[]> {
  gender?: Range;
  minPrice?: number;
  maxPrice?: number;
  reduced: boolean;
  sort?: Sort;
}

/** A list's filters as its link carries them; several values are joined by commas. */
export type ListParams = Partial<Record<keyof Filters, string>>;

/** Clears what narrows a list, and keeps its range and its order. */
export const UNFILTERED = {
  category: [],
  ageBand: [],
  size: [],
  colour: [],
  sport: [],
  minPrice: undefined,
  maxPrice: undefined,
  reduced: false,
} satisfies Filters;

const ESCAPED_COMMA = '%2C';

// A link that repeats a name gives an array, which `String` joins by commas too.
function valuesOf(param: unknown = ''): string[] {
  const values = String(param)
    .split(',')
    .map(value => value.split(ESCAPED_COMMA).join(',').slice(0, LONGEST_TEXT));
  return [...new Set(values)].filter(Boolean).slice(0, MOST_VALUES);
}

const amountOf = (param = ''): number | undefined =>
  /^\d{1,12}$/.test(param) ? Number(param) : undefined;

/** Anyone can edit a link, so whatever the server would refuse is left out or put right. */
export function readFilters(params: ListParams): Filters {
  const [low, high] = [amountOf(params.minPrice), amountOf(params.maxPrice)];
  const swapped = low !== undefined && high !== undefined && low > high;
  return {
    gender: SHOP_RANGES.find(range => range === params.gender),
    category: valuesOf(params.category),
    ageBand: AGES.filter(age => valuesOf(params.ageBand).includes(age)),
    size: valuesOf(params.size),
    colour: valuesOf(params.colour),
    sport: valuesOf(params.sport),
    minPrice: swapped ? high : low,
    maxPrice: swapped ? low : high,
    reduced: params.reduced === 'true',
    sort: SORT_ORDERS.find(sort => sort === params.sort),
  };
}

function paramOf(value: Filters[keyof Filters]): string | undefined {
  if (Array.isArray(value))
    return value.map(item => item.split(',').join(ESCAPED_COMMA)).join(',') || undefined;
  return value === undefined || value === false ? undefined : String(value);
}

export function paramsFor(change: Partial<Filters>): ListParams {
  return Object.fromEntries(Object.entries(change).map(([name, value]) => [name, paramOf(value)]));
}

export function requestFor({ reduced, ageBand, ...rest }: Filters): ListRequest {
  return { ...rest, ageBand: ageBand as AgeBand[], reduced: reduced ? 'true' : undefined };
}

export function toggled(values: readonly string[], value: string): string[] {
  return values.includes(value) ? values.filter(other => other !== value) : [...values, value];
}

export function hasPriceBounds({ minPrice, maxPrice }: Filters): boolean {
  return minPrice !== undefined || maxPrice !== undefined;
}

export function countApplied(filters: Filters): number {
  const values = FACET_NAMES.flatMap(name => filters[name]);
  return values.length + Number(hasPriceBounds(filters)) + Number(filters.reduced);
}

/** The change that drops these filters. A search's words and a collection are not filters here. */
export function without(names: readonly FilterName[]): Partial<Filters> {
  const changes = names.map(name => {
    if (name === 'price') return { minPrice: undefined, maxPrice: undefined };
    if (name === 'gender') return { gender: undefined };
    return name === 'q' || name === 'collection' ? {} : { [name]: UNFILTERED[name] };
  });
  return Object.assign({}, ...changes);
}

export function fullestFirst<T extends { count: number }>(values: readonly T[]): T[] {
  return [...values].sort((a, b) => b.count - a.count);
}
