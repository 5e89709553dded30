import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, DehydrateOptions, InfiniteData } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  persistQueryClientSubscribe,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import { queryCache } from './query-cache';
import { onAccountChange, sessionState, type AccountChange } from './session-state';
import { accountStorage } from './storage';

export type StoredQuery = DehydratedState['queries'][number];

const KEY = 'queries';
const MOST_QUERIES = 60;
const MOST_PAGES = 3;
const MOST_AGE_MS = 14 * 24 * 60 * 60_000;

/** Whatever was fetched before this belongs to another account, and is not stored. */
let accountSince = 0;

const accountName = (): string => sessionState.get().member?.id ?? 'guest';

export function isPaged(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

/** The last good answer, even if a refresh has failed since. */
function lastAnswer({ state, ...query }: StoredQuery): StoredQuery {
  const data = isPaged(state.data)
    ? {
        pages: state.data.pages.slice(0, MOST_PAGES),
        pageParams: state.data.pageParams.slice(0, MOST_PAGES),
      }
    : state.data;
  return {
    ...query,
    promise: undefined,
    state: {
      ...state,
      data,
      status: 'success',
      fetchStatus: 'idle',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  };
}

function serialize({ clientState, timestamp }: PersistedClient): string {
  const queries = clientState.queries
    .filter(({ state }) => state.dataUpdatedAt > accountSince)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .slice(0, MOST_QUERIES)
    .map(lastAnswer);
  return JSON.stringify({
    timestamp,
    buster: accountName(),
    clientState: { queries, mutations: [] },
  });
}

async function deserialize(text: string): Promise<PersistedClient> {
  const stored: PersistedClient = JSON.parse(text);
  if (stored.clientState.queries.length === 0) return stored;
  const { fitsContract } = await import('./stored-cache-check');
  const queries = stored.clientState.queries.filter(
    query => query.state.dataUpdatedAt > accountSince && fitsContract(query),
  );
  return { ...stored, clientState: { queries, mutations: [] } };
}

const persister = createAsyncStoragePersister({
  key: KEY,
  serialize,
  deserialize,
  storage: {
    getItem: accountStorage.read<string>,
    setItem: accountStorage.write,
    removeItem: accountStorage.remove,
  },
});

const dehydrateOptions: DehydrateOptions = {
  shouldDehydrateQuery: ({ meta, state }) => !!meta?.persist && state.data !== undefined,
  shouldDehydrateMutation: () => false,
};

function forgetAccount(change: AccountChange): void {
  accountSince = Date.now();
  void accountStorage.remove(KEY);
  queryCache.removeQueries({ type: 'inactive' });
  // Open screens keep their content through a sign-in, so that nothing chosen or typed is lost.
  const keepsScreens = change === 'signedIn' || change === 'expired';
  if (keepsScreens) void queryCache.cancelQueries().then(() => queryCache.invalidateQueries());
  else void queryCache.resetQueries();
}

/** Restores the stored queries behind the first screen, then keeps them current until stopped. */
export function startStoredCache(): () => void {
  accountSince = 0;
  const options = { queryClient: queryCache, persister, buster: accountName() };
  const stopListening = onAccountChange(forgetAccount);
  const saving = persistQueryClientRestore({ ...options, maxAge: MOST_AGE_MS })
    // The library has already discarded a cache that it could not read.
    .catch(() => undefined)
    .then(() => {
      // Answers that arrived during the restore would otherwise wait for some later change.
      void persistQueryClientSave({ ...options, dehydrateOptions });
      return persistQueryClientSubscribe({ ...options, dehydrateOptions });
    });
  return () => {
    stopListening();
    void saving.then(stop => stop());
  };
}
