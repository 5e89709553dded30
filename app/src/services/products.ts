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
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useRegion } from '../context/region';
import { api } from './api';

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

/** While a new request loads, the answer to the last one stands in. */
export function useProductList(request: ListRequest): PagedProducts {
  const query = { ...request, region: useRegion().code };
  return useInfiniteQuery({
    queryKey: ['products', query],
    queryFn: ({ pageParam: cursor, signal }) =>
      api('GET /products', { query: { ...query, cursor }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    placeholderData: keepPreviousData,
    meta: { persist: 'GET /products' },
  });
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
