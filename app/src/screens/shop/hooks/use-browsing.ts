import type { Person, ProductCard, ProductList } from '@shop/contract';
import uniqBy from 'lodash/uniqBy';
import { useCallback, useLayoutEffect, useMemo, useRef } from 'react';
import { useRegion } from '../../../context/region';
import { useParams, useSetParams } from '../../../navigation/go';
import { askAhead, useProductList, type PagedProducts } from '../../../services/products';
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
  const { code: region } = useRegion();
  const latest = useRef({ params, scope });
  useLayoutEffect(() => void (latest.current = { params, scope }));
  const change = useCallback<Browsing['change']>(
    to => {
      const { params: now, scope: within } = latest.current;
      const changed = paramsFor(to);
      askAhead({ ...requestFor(readFilters({ ...now, ...changed })), ...within }, region);
      setParams(changed);
    },
    [setParams, region],
  );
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
  const people = usePeople();
  const wearers = useMemo(
    () => people.filter(({ sizes }) => sameSizes(sizes, filters.size)),
    [people, filters],
  );
  return { scope, filters, change, query, summary: pages?.[0], cards, wearers };
}
