import type { Interest, RouteOutput } from '@shop/contract';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useRegion } from '../context/region';
import { useSession } from '../context/session';
import { api } from './api';
import { restartFeed } from './feed';
import { queryCache } from './query-cache';
import { setMember } from './session';
import { sessionState } from './session-state';

type Follows = RouteOutput<'GET /me/interests'>;

const FOLLOWS_KEY = ['follows'];
const NOTHING: Follows = { interestIds: [] };

export function useInterests(): UseQueryResult<{ items: Interest[] }> {
  const { code: region } = useRegion();
  return useQuery({
    queryKey: ['interests', region],
    queryFn: ({ signal }) => api('GET /interests', { query: { region }, signal }),
  });
}

export function useFollows(): UseQueryResult<Follows> {
  const { hasToken } = useSession();
  return useQuery({
    queryKey: FOLLOWS_KEY,
    queryFn: ({ signal }) => api('GET /me/interests', { signal }),
    enabled: hasToken,
    placeholderData: hasToken ? undefined : NOTHING,
  });
}

async function keepFollows(follows: Follows): Promise<void> {
  await queryCache.cancelQueries({ queryKey: FOLLOWS_KEY });
  queryCache.setQueryData(FOLLOWS_KEY, follows);
  const { member } = sessionState.get();
  if (member) setMember({ ...member, ...follows });
  void restartFeed();
}

export function useSaveFollows(): UseMutationResult<Follows, Error, string[]> {
  return useMutation({
    mutationFn: interestIds => api('PUT /me/interests', { body: { interestIds } }),
    onSuccess: keepFollows,
  });
}

export function useFollowOne(id: string): UseMutationResult<Follows, Error, boolean> {
  return useMutation({
    mutationFn: follow =>
      api(follow ? 'PUT /me/interests/:id' : 'DELETE /me/interests/:id', { params: { id } }),
    onSuccess: keepFollows,
    // Changes go one after another, so that the last answer is the newest.
    scope: { id: 'follows' },
  });
}
