import {
  API_PREFIX,
  labelPath,
  type Order,
  type OrderReturns,
  type Refund,
  type ReturnChoice,
  type ReturnRequest,
} from '@shop/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { apiOrigin } from '../config';
import { api } from './api';
import { openOutsidePage } from './device/outside-page';
import { orderCall, ORDERS_KEY, refreshOrders, type OrderLink } from './orders';

export function useReturns(order: OrderLink): UseQueryResult<OrderReturns> {
  return useQuery({
    queryKey: [...ORDERS_KEY, 'returns', order.id],
    queryFn: ({ signal }) => api('GET /orders/:id/returns', { ...orderCall(order), signal }),
    staleTime: 0,
  });
}

export function useRefundQuote(order: OrderLink, body: ReturnChoice): UseQueryResult<Refund> {
  return useQuery({
    queryKey: ['refund-quote', order.id, body],
    queryFn: ({ signal }) =>
      api('POST /orders/:id/returns/quote', { ...orderCall(order), body, signal }),
    enabled: body.lines.length > 0,
    gcTime: 0,
  });
}

/** A retry with the same `attemptKey` is the same request. */
export async function askForReturn(
  order: OrderLink,
  body: ReturnChoice,
  attemptKey: string,
): Promise<ReturnRequest> {
  const headers = { 'Idempotency-Key': attemptKey };
  try {
    return await api('POST /orders/:id/returns', { ...orderCall(order), body, headers });
  } finally {
    void refreshOrders();
  }
}

export function openLabel(order: Order, request: ReturnRequest): Promise<void> {
  return openOutsidePage(apiOrigin + API_PREFIX + labelPath(order, request.id));
}
