import type { Order } from '@shop/contract';
import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api } from './api';
import { queryCache } from './query-cache';

const PENDING_POLL_MS = 2000;

export const ORDERS_KEY = ['orders'];

const orderKey = (id: string): string[] => [...ORDERS_KEY, 'one', id];

/** The key lets in whoever holds the order's link. */
export interface OrderLink {
  id: string;
  key?: string;
}

export function orderCall({ id, key }: OrderLink): {
  params: { id: string };
  query: { key?: string };
} {
  return { params: { id }, query: { key } };
}

export function storeOrder(order: Order): void {
  queryCache.setQueryData(orderKey(order.id), order);
  void queryCache.invalidateQueries({ queryKey: [...ORDERS_KEY, 'list'] });
}

export function refreshOrders(): Promise<void> {
  return queryCache.invalidateQueries({ queryKey: ORDERS_KEY });
}

/** While the order is pending, the server is asked to check with the gateway again and again. */
export function useOrder(id: string, key?: string): UseQueryResult<Order> {
  return useQuery({
    queryKey: orderKey(id),
    queryFn: ({ signal }) => {
      const call = { ...orderCall({ id, key }), signal };
      return queryCache.getQueryData<Order>(orderKey(id))?.status === 'pending'
        ? api('POST /orders/:id/payment/resume', call)
        : api('GET /orders/:id', call);
    },
    refetchInterval: ({ state }) => state.data?.status === 'pending' && PENDING_POLL_MS,
    meta: { persist: 'GET /orders/:id' },
  });
}

export function useOrders(enabled: boolean): UseInfiniteQueryResult<Order[]> {
  return useInfiniteQuery({
    queryKey: [...ORDERS_KEY, 'list'],
    queryFn: ({ pageParam: cursor, signal }) => api('GET /orders', { query: { cursor }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(page => page.items),
    enabled,
    meta: { persist: 'GET /orders' },
  });
}

export async function cancelPayment(order: OrderLink): Promise<void> {
  storeOrder(await api('POST /orders/:id/payment/cancel', orderCall(order)));
}

/** Refused or not, the order may have moved on, so it is read again. */
export async function cancelOrder(order: OrderLink, way: 'cancel' | 'withdraw'): Promise<void> {
  try {
    storeOrder(await api(`POST /orders/:id/${way}`, orderCall(order)));
  } finally {
    void refreshOrders();
  }
}
