import type { OrderMove, OwedRefund, ReturnReceipt, StaffOrder, StaffReturn } from '@shop/contract';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { api } from './api';
import { queryCache } from './query-cache';

const QUEUES_KEY = ['queues'];
const POLL_MS = 20_000;

export type PickupStage = 'paid' | 'readyForPickup';
export type DeliveryStage = 'paid' | 'packed' | 'shipped';

type ReadPage<T> = (
  cursor: string | undefined,
  signal: AbortSignal,
) => Promise<{ items: T[]; nextCursor: string | null }>;

function useQueue<T>(key: string[], read: ReadPage<T>): UseInfiniteQueryResult<T[]> {
  return useInfiniteQuery({
    queryKey: [...QUEUES_KEY, ...key],
    queryFn: ({ pageParam, signal }) => read(pageParam, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(page => page.items),
    // Colleagues work the same queue, so an old copy is worse than a short wait.
    gcTime: 0,
    refetchInterval: POLL_MS,
  });
}

export function usePickups(status: PickupStage, q: string): UseInfiniteQueryResult<StaffOrder[]> {
  return useQueue(['pickups', status, q], (cursor, signal) =>
    api('GET /staff/pickups', { query: { status, q, cursor }, signal }),
  );
}

export function useDeliveries(
  status: DeliveryStage,
  q: string,
): UseInfiniteQueryResult<StaffOrder[]> {
  return useQueue(['deliveries', status, q], (cursor, signal) =>
    api('GET /staff/deliveries', { query: { status, q, cursor }, signal }),
  );
}

export function useReturnQueue(q: string): UseInfiniteQueryResult<StaffReturn[]> {
  return useQueue(['returns', q], (cursor, signal) =>
    api('GET /staff/returns', { query: { q, cursor }, signal }),
  );
}

export function useOwedRefunds(): UseInfiniteQueryResult<OwedRefund[]> {
  return useQueue(['refunds'], (cursor, signal) =>
    api('GET /staff/refunds', { query: { cursor }, signal }),
  );
}

export function refreshQueues(): Promise<void> {
  return queryCache.invalidateQueries({ queryKey: QUEUES_KEY });
}

export function sendMove(id: string, body: OrderMove): Promise<StaffOrder> {
  return api('POST /staff/orders/:id/move', { params: { id }, body });
}

export function sendPaymentTaken(id: string): Promise<StaffOrder> {
  return api('POST /staff/orders/:id/payment', { params: { id } });
}

export function sendReceipt(id: string, body: ReturnReceipt): Promise<StaffReturn> {
  return api('POST /staff/returns/:id/receive', { params: { id }, body });
}

export function sendRefundPaid(id: string): Promise<void> {
  return api('POST /staff/refunds/:id/paid', { params: { id } });
}
