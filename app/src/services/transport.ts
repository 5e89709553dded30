import { API_PREFIX, type Problem } from '@shop/contract';
import axios, { isAxiosError, isCancel, type AxiosRequestConfig } from 'axios';
import { apiOrigin } from '../config';
import { ApiFailure } from './api-failure';
import { isOnline } from './online';

export interface CallOptions {
  headers?: Record<string, string>;
  signal?: AbortSignal;
  /** Milliseconds; 0 waits for ever. */
  timeout?: number;
  responseType?: 'text' | 'blob';
  /** A multipart body, in place of `body`. */
  form?: FormData;
}

export interface Call extends CallOptions {
  params?: Record<string, string | number>;
  query?: Record<string, unknown>;
  body?: unknown;
}

const RETRY_AFTER_MS = [300, 900, 2700];

const http = axios.create({
  timeout: 20_000,
  headers: { 'X-Client': 'app' },
  paramsSerializer: { indexes: null },
});

function requestFor(route: string, call: Call, token: string | null): AxiosRequestConfig {
  const { params = {}, query, body, form, headers, ...options } = call;
  const [method, path = ''] = route.split(' ');
  const data = form ?? body;
  return {
    ...options,
    method,
    url:
      apiOrigin +
      API_PREFIX +
      path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? '')),
    params: query,
    data,
    headers: {
      // Axios would label an empty POST as a form, which the server refuses.
      ...(data === undefined && { 'Content-Type': false }),
      ...(form && { 'Content-Type': 'multipart/form-data' }),
      ...(token && { Authorization: `Bearer ${token}` }),
      ...headers,
    },
  };
}

function failureOf(error: unknown): unknown {
  if (!isAxiosError<Partial<Problem> | undefined>(error) || isCancel(error as unknown))
    return error;
  if (!error.response) return new ApiFailure(isOnline() ? 'unreachable' : 'offline');
  const { status, data } = error.response;
  if (data?.code) return new ApiFailure(data.code, data);
  return new ApiFailure(status === 401 ? 'unauthenticated' : 'unavailable', { status });
}

/** Sends one call. One that is safe to repeat is tried again, with backoff, while the fault looks brief. */
export async function transmit<T>(route: string, call: Call, token: string | null): Promise<T> {
  const repeatable = /^(GET|PUT) /.test(route) || !!call.headers?.['Idempotency-Key'];
  for (let attempt = 0; ; attempt++) {
    try {
      return (await http.request<T>(requestFor(route, call, token))).data;
    } catch (error) {
      const failure = failureOf(error);
      const wait = RETRY_AFTER_MS[attempt];
      const passing = failure instanceof ApiFailure && failure.isPassing && isOnline();
      if (!repeatable || !passing || wait === undefined) throw failure;
      await new Promise<void>(resolve => setTimeout(resolve, wait * (0.5 + Math.random())));
    }
  }
}
