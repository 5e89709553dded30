import type { DropListing } from '@shop/contract';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useRegion } from '../context/region';
import { useSession } from '../context/session';
import { api } from './api';
import { push } from './device/push';
import type { PushPermission } from './device/push-service';
import { queryCache } from './query-cache';

type DropList = { items: DropListing[] };

const ALERTS_KEY = ['drop-alerts'];
const PERMISSION_KEY = ['push-permission'];
const MOVED_CHECK_MS = 5 * 60_000;

export function useDrops(): UseQueryResult<DropList> {
  const { code: region } = useRegion();
  return useQuery({
    queryKey: ['drops', region],
    queryFn: ({ signal }) => api('GET /drops', { query: { region }, signal }),
    meta: { persist: 'GET /drops' },
  });
}

export function useDropAlerts(): UseQueryResult<DropList> {
  return useQuery({
    queryKey: ALERTS_KEY,
    queryFn: ({ signal }) => api('GET /me/drop-alerts', { signal }),
    enabled: useSession().hasToken,
    refetchInterval: ({ state }) => !!state.data?.items.length && MOVED_CHECK_MS,
    refetchIntervalInBackground: true,
    meta: { persist: 'GET /me/drop-alerts' },
  });
}

/** Read again when the app comes back, as it does from the system's settings. */
export function usePushPermission(): PushPermission | undefined {
  return useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: push.getPermission,
    networkMode: 'always',
    staleTime: 0,
  }).data;
}

export async function askForPushPermission(): Promise<void> {
  queryCache.setQueryData(PERMISSION_KEY, await push.register());
}

export function useSetDropAlert(id: string): UseMutationResult<void, Error, boolean> {
  return useMutation({
    mutationFn: wanted =>
      api(wanted ? 'PUT /me/drop-alerts/:id' : 'DELETE /me/drop-alerts/:id', { params: { id } }),
    async onSuccess() {
      // A guest's first alert also starts the first read, which may have overtaken it.
      await queryCache.cancelQueries({ queryKey: ALERTS_KEY });
      await queryCache.invalidateQueries({ queryKey: ALERTS_KEY });
    },
    scope: { id: `drop-alert-${id}` },
  });
}
