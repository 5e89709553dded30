import type { Order } from '@shop/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from './api';
import { queryCache } from './query-cache';

const PENDING_POLL_MS = 2000;

export const ORDERS_KEY = ['orders'];

const orderKey = (id: string): string[] => [...ORDERS_KEY, 'one', id];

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
      const call = { params: { id }, query: { key }, signal };
      return queryCache.getQueryData<Order>(orderKey(id))?.status === 'pending'
        ? api('POST /orders/:id/payment/resume', call)
        : api('GET /orders/:id', call);
    },
    refetchInterval: ({ state }) => state.data?.status === 'pending' && PENDING_POLL_MS,
  });
}

export async function cancelPayment({ id, key }: Pick<Order, 'id' | 'key'>): Promise<void> {
  storeOrder(await api('POST /orders/:id/payment/cancel', { params: { id }, query: { key } }));
}
