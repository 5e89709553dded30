import type { Product, RouteOutput } from '@shop/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useRegion } from '../context/region';
import { api } from './api';

export function useProduct(id: string): UseQueryResult<Product> {
  const { code: region } = useRegion();
  return useQuery({
    queryKey: ['product', region, id],
    queryFn: ({ signal }) =>
      api('GET /products/:id', { params: { id }, query: { region }, signal }),
    // Stock is asked for again on every visit.
    staleTime: 0,
    meta: { persist: 'GET /products/:id' },
  });
}

export function useRelatedProducts(
  id: string,
): UseQueryResult<RouteOutput<'GET /products/:id/related'>> {
  return useQuery({
    queryKey: ['related', id],
    queryFn: ({ signal }) => api('GET /products/:id/related', { params: { id }, signal }),
  });
}
