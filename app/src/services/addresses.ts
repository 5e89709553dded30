import type { AddressChange, SavedAddress } from '@shop/contract';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api } from './api';
import { queryCache } from './query-cache';
import { sessionState } from './session-state';
import { useStore } from './store';

const KEY = ['addresses'];

export const refreshAddresses = (): Promise<void> =>
  queryCache.invalidateQueries({ queryKey: KEY });

/** A member's saved addresses in every region, defaults first. Never stored on the device. */
export function useAddresses(): UseQueryResult<SavedAddress[]> {
  const memberId = useStore(sessionState).member?.id;
  return useQuery({
    queryKey: [...KEY, memberId],
    queryFn: async () => (await api('GET /me/addresses')).items,
    enabled: memberId !== undefined,
    staleTime: 0,
  });
}

/** With an `id` it changes that address; without, it adds one. */
export function useSaveAddress(): UseMutationResult<
  SavedAddress,
  Error,
  AddressChange & { id?: string }
> {
  return useMutation({
    mutationFn: ({ id, ...body }) =>
      id
        ? api('PUT /me/addresses/:id', { params: { id }, body })
        : api('POST /me/addresses', { body }),
    onSuccess: refreshAddresses,
  });
}

export function useRemoveAddress(): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: id => api('DELETE /me/addresses/:id', { params: { id } }),
    onSuccess: refreshAddresses,
  });
}
