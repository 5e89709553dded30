import type { Person, RouteOutput } from '@shop/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useRegion } from '../context/region';
import { api } from './api';
import { queryCache } from './query-cache';
import { sessionState } from './session-state';
import { createStore, useStore } from './store';

const PEOPLE_KEY = ['people'];
const NOBODY: Person[] = [];

/** The id of the person whose chip was last chosen on a list. Product preselects their size. */
export const shoppingFor = createStore<string | null>(null);

export function usePeopleQuery(): UseQueryResult<RouteOutput<'GET /me/sizes'>> {
  return useQuery({
    queryKey: PEOPLE_KEY,
    queryFn: ({ signal }) => api('GET /me/sizes', { signal }),
    enabled: useStore(sessionState).token !== null,
    meta: { persist: 'GET /me/sizes' },
  });
}

export function usePeople(): Person[] {
  return usePeopleQuery().data?.items ?? NOBODY;
}

export function useSizeChoices(): UseQueryResult<RouteOutput<'GET /sizes'>> {
  const { code: region } = useRegion();
  return useQuery({
    queryKey: ['size-choices', region],
    queryFn: ({ signal }) => api('GET /sizes', { query: { region }, signal }),
  });
}

const refreshPeople = (): Promise<void> => queryCache.invalidateQueries({ queryKey: PEOPLE_KEY });

export async function savePerson({
  id,
  ...body
}: Omit<Person, 'id'> & { id?: string }): Promise<void> {
  await (id ? api('PUT /me/sizes/:id', { params: { id }, body }) : api('POST /me/sizes', { body }));
  await refreshPeople();
}

export async function forgetPerson(id: string): Promise<void> {
  await api('DELETE /me/sizes/:id', { params: { id } });
  await refreshPeople();
}
