import type { Redemption, Reward, RouteOutput } from '@shop/contract';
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
import { useSession } from '../context/session';
import { api } from './api';
import { queryCache } from './query-cache';
import { refreshMember } from './session';

export function useRewards(): UseQueryResult<{ items: Reward[] }> {
  const { code: region } = useRegion();
  return useQuery({
    queryKey: ['rewards', region],
    queryFn: ({ signal }) => api('GET /rewards', { query: { region }, signal }),
    meta: { persist: 'GET /rewards' },
  });
}

export function useOwnRewards(): UseQueryResult<RouteOutput<'GET /me/rewards'>> {
  return useQuery({
    queryKey: ['points', 'rewards'],
    queryFn: ({ signal }) => api('GET /me/rewards', { signal }),
    enabled: useSession().member !== null,
    staleTime: 0,
    meta: { persist: 'GET /me/rewards' },
  });
}

export function usePointsHistory(): UseInfiniteQueryResult<
  InfiniteData<RouteOutput<'GET /me/points'>>
> {
  return useInfiniteQuery({
    queryKey: ['points', 'history'],
    queryFn: ({ pageParam: cursor, signal }) =>
      api('GET /me/points', { query: { cursor }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    enabled: useSession().member !== null,
    staleTime: 0,
    meta: { persist: 'GET /me/points' },
  });
}

export function refreshPoints(): Promise<void> {
  return queryCache.invalidateQueries({ queryKey: ['points'] });
}

export function useRedeem(): UseMutationResult<
  Redemption,
  Error,
  { rewardId: string; key: string }
> {
  return useMutation({
    mutationFn: ({ rewardId: id, key }) =>
      api('POST /rewards/:id/redeem', { params: { id }, headers: { 'idempotency-key': key } }),
    onSettled() {
      // Checkout offers the vouchers and points too.
      void queryCache.invalidateQueries();
      // The balance on Profile is read again at the next start if this fails.
      refreshMember().catch(() => undefined);
    },
  });
}
