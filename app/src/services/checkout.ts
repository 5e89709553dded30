import type {
  Card,
  CardTokenAnswer,
  CheckoutOptions,
  Order,
  OrderRequest,
  Quote,
  QuoteRequest,
} from '@shop/contract';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import axios from 'axios';
import { apiOrigin } from '../config';
import { api } from './api';
import { ApiFailure } from './api-failure';
import { refreshBag } from './bag';
import type { BagView } from './bag-edits';
import { holdOrderKey } from './order-key';
import { storeOrder } from './orders';
import { queryCache } from './query-cache';

const CHECKOUT_KEY = ['checkout'];
const TOKEN_TIME_LIMIT_MS = 20_000;

const contentsOf = (bag: BagView | undefined): string | undefined =>
  bag?.lines.map(line => `${line.variantId}×${line.quantity}`).join();

/** Waits until the server has taken every edit to the bag. */
export function useCheckoutOptions(
  bag: BagView | undefined,
  settled: boolean,
): UseQueryResult<CheckoutOptions> {
  return useQuery({
    enabled: !!bag && settled,
    queryKey: [...CHECKOUT_KEY, 'options', contentsOf(bag)],
    queryFn: ({ signal }) => api('GET /checkout', { signal }),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

export function useQuote(bag: BagView, body: QuoteRequest): UseQueryResult<Quote> {
  return useQuery({
    queryKey: [...CHECKOUT_KEY, 'quote', contentsOf(bag), body],
    queryFn: ({ signal }) => api('POST /checkout/quote', { body, signal }),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

export async function refreshCheckout(): Promise<void> {
  await Promise.all([refreshBag(), queryCache.invalidateQueries({ queryKey: CHECKOUT_KEY })]);
}

export async function forgetSavedCard(): Promise<void> {
  await api('DELETE /me/saved-card');
  await refreshCheckout();
}

/** A gateway's address is absolute, or a path on the shop's server. */
export function gatewayAddress(url: string): string {
  return url.startsWith('/') ? apiOrigin + url : url;
}

/** The card goes to the gateway alone, outside the shop's client and without its token. */
export async function tokeniseCard(tokenUrl: string, card: Card): Promise<CardTokenAnswer> {
  const answer = await axios
    .post<CardTokenAnswer | undefined>(gatewayAddress(tokenUrl), card, {
      timeout: TOKEN_TIME_LIMIT_MS,
      validateStatus: status => status < 500,
    })
    .catch(() => undefined);
  const body = answer?.data;
  if (body && typeof body === 'object' && ('token' in body || 'field' in body)) return body;
  throw new ApiFailure('gateway_unavailable');
}

export async function placeOrder(body: OrderRequest): Promise<Order> {
  const headers = { 'Idempotency-Key': await holdOrderKey() };
  const order = await api('POST /orders', { body, headers });
  storeOrder(order);
  return order;
}
