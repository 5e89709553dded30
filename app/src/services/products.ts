import type {
  ProductCard,
  ProductList,
  Range,
  RangePage,
  RouteInput,
  Suggestions,
} from '@shop/contract';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useRegion } from '../context/region';
import { api } from './api';
import { queryCache } from './query-cache';

export type ListRequest = Omit<RouteInput<'GET /products'>['query'], 'region' | 'cursor'>;
export type PagedProducts = UseInfiniteQueryResult<InfiniteData<ProductList>>;

const MOST_REMEMBERED = 20;
const opened = new Map<string, ProductCard>();

/** Keeps a tapped card, so that its product's page can draw before the server answers. */
export function rememberCard(card: ProductCard): void {
  if (opened.size >= MOST_REMEMBERED) opened.clear();
  opened.set(card.id, card);
}

export function rememberedCard(id: string): ProductCard | undefined {
  return opened.get(id);
}

type ListOptions = UseInfiniteQueryOptions<
  ProductList,
  Error,
  InfiniteData<ProductList>,
  QueryKey,
  string | undefined
>;

function listOptions(request: ListRequest, region: string): ListOptions {
  const query = { ...request, region };
  return {
    queryKey: ['products', query],
    queryFn: ({ pageParam: cursor, signal }) =>
      api('GET /products', { query: { ...query, cursor }, signal }),
    initialPageParam: undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    meta: { persist: 'GET /products' },
  };
}

/** While a new request loads, the answer to the last one stands in. */
export function useProductList(request: ListRequest): PagedProducts {
  const options = listOptions(request, useRegion().code);
  return useInfiniteQuery({ ...options, placeholderData: keepPreviousData });
}

/** Sends a list's request now, so that it travels while the screen redraws. */
export function askAhead(request: ListRequest, region: string): void {
  void queryCache.prefetchInfiniteQuery(listOptions(request, region));
}

export function useRangePage(gender: Range): UseQueryResult<RangePage> {
  const { code: region } = useRegion();
  return useQuery({
    queryKey: ['range', region, gender],
    queryFn: ({ signal }) =>
      api('GET /ranges/:gender', { params: { gender }, query: { region }, signal }),
    meta: { persist: 'GET /ranges/:gender' },
  });
}

export function useSuggestions(q: string): UseQueryResult<Suggestions> {
  const { code: region } = useRegion();
  return useQuery({
    queryKey: ['suggestions', region, q],
    queryFn: ({ signal }) => api('GET /suggestions', { query: { region, q }, signal }),
    placeholderData: keepPreviousData,
    gcTime: 60_000,
  });
}
