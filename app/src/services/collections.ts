import type { CollectionPage, RouteOutput } from '@shop/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useRegion } from '../context/region';
import { api } from './api';

export function useCollections(): UseQueryResult<RouteOutput<'GET /collections'>> {
  const { code: region } = useRegion();
  return useQuery({
    queryKey: ['collections', region],
    queryFn: ({ signal }) => api('GET /collections', { query: { region }, signal }),
    meta: { persist: 'GET /collections' },
  });
}

/** By id or slug. */
export function useCollection(id: string): UseQueryResult<CollectionPage> {
  const { code: region } = useRegion();
  return useQuery({
    queryKey: ['collections', region, id],
    queryFn: ({ signal }) =>
      api('GET /collections/:id', { params: { id }, query: { region }, signal }),
    meta: { persist: 'GET /collections/:id' },
  });
}
