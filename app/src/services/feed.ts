import type { RouteOutput, Story } from '@shop/contract';
import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useRegion } from '../context/region';
import { api } from './api';
import { queryCache } from './query-cache';

export type FeedPage = RouteOutput<'GET /feed'>;

const FEED = 'feed';

export function useFeed(): UseInfiniteQueryResult<InfiniteData<FeedPage>> {
  const { code: region } = useRegion();
  return useInfiniteQuery({
    queryKey: [FEED, region],
    queryFn: ({ pageParam: cursor, signal }) =>
      api('GET /feed', { query: { region, cursor }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    meta: { persist: 'GET /feed' },
  });
}

/** Reads the first page again and forgets the others, which a refetch would ask for one by one. */
export function restartFeed(): Promise<void> {
  queryCache.setQueriesData<InfiniteData<FeedPage>>(
    { queryKey: [FEED] },
    data => data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
  );
  return queryCache.invalidateQueries({ queryKey: [FEED] });
}

export function useStory(id: string): UseQueryResult<Story> {
  return useQuery({
    queryKey: ['story', id],
    queryFn: ({ signal }) => api('GET /stories/:id', { params: { id }, signal }),
    meta: { persist: 'GET /stories/:id' },
  });
}
