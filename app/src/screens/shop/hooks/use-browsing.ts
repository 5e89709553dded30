import type { Person, ProductCard, ProductList } from '@shop/contract';
import uniqBy from 'lodash/uniqBy';
import { useCallback, useMemo } from 'react';
import { useParams, useSetParams } from '../../../navigation/go';
import { useProductList, type PagedProducts } from '../../../services/products';
import { usePeople } from '../../../services/sizes';
import { paramsFor, readFilters, requestFor, type Filters } from '../list-filters';

export interface ListScope {
  q?: string;
  collection?: string;
}

export interface Browsing {
  scope: ListScope;
  filters: Filters;
  change: (change: Partial<Filters>) => void;
  query: PagedProducts;
  /** The first page, with the total and every count. */
  summary: ProductList | undefined;
  cards: ProductCard[];
  /** Those whose saved sizes are exactly the sizes chosen. */
  wearers: Person[];
}

const sameSizes = (a: string[], b: string[]): boolean =>
  a.length === b.length && a.every(size => b.includes(size));

/** A list whose filters live in its screen's link, so that Back, reload and sharing keep them. */
export function useBrowsing(scope: ListScope): Browsing {
  const params = useParams<'Listing'>();
  const setParams = useSetParams<'Listing'>();
  const filters = useMemo(() => readFilters(params), [params]);
  const change = useCallback<Browsing['change']>(to => setParams(paramsFor(to)), [setParams]);
  const query = useProductList({ ...requestFor(filters), ...scope });
  // Offline, the last list must not pass for the answer to other filters.
  const pages = query.isPlaceholderData && query.isPaused ? undefined : query.data?.pages;
  // A product that moves between two pages' requests can be in both.
  const cards = useMemo(
    () =>
      uniqBy(
        pages?.flatMap(page => page.items),
        'id',
      ),
    [pages],
  );
  const wearers = usePeople().filter(({ sizes }) => sameSizes(sizes, filters.size));
  return { scope, filters, change, query, summary: pages?.[0], cards, wearers };
}
