import type { RouteKey } from '@shop/contract';
import { QueryClient } from '@tanstack/react-query';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Keeps the data on the device. It must be this route's answer, or pages of it, unchanged. */
      persist?: RouteKey;
    };
  }
}

export const queryCache = new QueryClient({
  defaultOptions: {
    // The HTTP client does the retrying. Data lingers so that it is still there offline.
    queries: { retry: false, staleTime: 30_000, gcTime: 24 * 60 * 60_000 },
    // A write fails at once when offline; one that waited could fire long after it was meant.
    mutations: { networkMode: 'always' },
  },
});
