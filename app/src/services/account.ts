import type { Member, MemberChange, SignedIn } from '@shop/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { api } from './api';
import { setMember, signOut } from './session';

export function requestCode(email: string, region: string): Promise<void> {
  return api('POST /auth/code', { body: { email, region } });
}

export function redeemCode(email: string, code: string, region: string): Promise<SignedIn> {
  return api('POST /auth/sign-in', { body: { email, code, region } });
}

/** Whether signing in brought back or changed a line of the bag. */
export async function bagChangedBySignIn(): Promise<boolean> {
  const { lines } = await api('GET /bag');
  return lines.some(({ notices }) => notices.some(({ kind }) => kind === 'merged'));
}

export function useChangeMember(): UseMutationResult<Member, Error, MemberChange> {
  return useMutation({
    mutationFn: body => api('PATCH /me', { body }),
    onSuccess: setMember,
    // Changes go one after another, so that the last answer is the newest.
    scope: { id: 'member' },
  });
}

export async function deleteAccount(): Promise<void> {
  await api('DELETE /me');
  await signOut();
}
