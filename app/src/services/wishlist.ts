import type { RouteInput, RouteOutput } from '@shop/contract';
import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { api } from './api';
import { queryCache } from './query-cache';
import { sessionState } from './session-state';
import { createStore, useStore } from './store';

type Heart = RouteInput<'PUT /wishlist/:productId'>['body'];

const wishlistQuery = queryOptions({
  queryKey: ['wishlist'],
  queryFn: ({ signal }) => api('GET /wishlist', { signal }),
  meta: { persist: 'GET /wishlist' },
});

/** The last tap on each heart that the server has not confirmed; `null` takes the heart away. */
const wishes = createStore<ReadonlyMap<string, Heart | null>>(new Map());
let sending: Promise<unknown> = Promise.resolve();

export function useWishlist(): UseQueryResult<RouteOutput<'GET /wishlist'>> {
  return useQuery({ ...wishlistQuery, enabled: useStore(sessionState).token !== null });
}

export function useUnheartedIds(): string[] {
  return [...useStore(wishes)].filter(([, heart]) => !heart).map(([productId]) => productId);
}

export function useHearted(productId: string): boolean {
  const { data: saved = false } = useQuery({
    ...wishlistQuery,
    enabled: useStore(sessionState).token !== null,
    // Every card has a heart, and one that scrolls into view is no reason to ask again.
    refetchOnMount: false,
    select: ({ items }) => items.some(item => item.productId === productId),
  });
  const wish = useSyncExternalStore(wishes.subscribe, () => wishes.get().get(productId));
  return wish === undefined ? saved : wish !== null;
}

export function refreshWishlist(): Promise<void> {
  return queryCache.invalidateQueries({ queryKey: wishlistQuery.queryKey });
}

/** Shows at once. Quick taps are sent in turn and the last one wins; a failure undoes it. */
export function saveHeart(productId: string, heart: Heart | null): Promise<void> {
  wishes.set(new Map(wishes.get()).set(productId, heart));
  const isLatest = (): boolean => wishes.get().get(productId) === heart;
  async function send(): Promise<void> {
    if (!isLatest()) return;
    const params = { productId };
    try {
      if (heart) await api('PUT /wishlist/:productId', { params, body: heart });
      else await api('DELETE /wishlist/:productId', { params });
      await queryCache.cancelQueries({ queryKey: wishlistQuery.queryKey });
      await queryCache.prefetchQuery({ ...wishlistQuery, staleTime: 0, networkMode: 'always' });
    } finally {
      if (isLatest()) wishes.set(new Map([...wishes.get()].filter(([id]) => id !== productId)));
    }
  }
  const sent = sending.then(send);
  sending = sent.catch(() => undefined);
  return sent;
}
