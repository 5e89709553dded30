import type { EventCity, LocalEvent, RouteOutput } from '@shop/contract';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useRegion } from '../context/region';
import { api } from './api';
import { queryCache } from './query-cache';

export interface EventSearch {
  city?: string;
  from?: string;
  to?: string;
}

const eventKey = (id: string): string[] => ['event', id];

export function useEventCities(): UseQueryResult<{ items: EventCity[] }> {
  const { code: region } = useRegion();
  return useQuery({
    queryKey: ['event-cities', region],
    queryFn: ({ signal }) => api('GET /events/cities', { query: { region }, signal }),
    meta: { persist: 'GET /events/cities' },
  });
}

export function useEvents(
  search: EventSearch,
): UseInfiniteQueryResult<InfiniteData<RouteOutput<'GET /events'>>> {
  const { code: region } = useRegion();
  return useInfiniteQuery({
    queryKey: ['events', region, search],
    queryFn: ({ pageParam: cursor, signal }) =>
      api('GET /events', { query: { region, ...search, cursor }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    meta: { persist: 'GET /events' },
  });
}

export function useEvent(id: string): UseQueryResult<LocalEvent> {
  return useQuery({
    queryKey: eventKey(id),
    queryFn: ({ signal }) => api('GET /events/:id', { params: { id }, signal }),
    // Places are counted again on every visit.
    staleTime: 0,
    meta: { persist: 'GET /events/:id' },
  });
}

export function useSetRegistration(id: string): UseMutationResult<LocalEvent, Error, boolean> {
  const queryKey = eventKey(id);
  return useMutation({
    mutationFn: wanted =>
      api(wanted ? 'PUT /events/:id/registration' : 'DELETE /events/:id/registration', {
        params: { id },
      }),
    async onSettled(event) {
      await queryCache.cancelQueries({ queryKey });
      if (event) queryCache.setQueryData(queryKey, event);
      else void queryCache.invalidateQueries({ queryKey });
      void queryCache.invalidateQueries({ queryKey: ['events'] });
    },
  });
}
