import type { MapFrame, RouteOutput } from '@shop/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from './api';

export function useMapOutline(frame: MapFrame): UseQueryResult<RouteOutput<'GET /map'>> {
  return useQuery({
    queryKey: ['map', frame],
    queryFn: ({ signal }) => api('GET /map', { query: frame, signal }),
    staleTime: Infinity,
  });
}
