import { sessionState } from '../services/session-state';
import { go, goBack, goInstead, stackRoutes } from './go';

let afterJoin: (() => void) | undefined;

/** Runs `then` for a member. A guest gets the Join screen first, and `then` runs if they sign in. */
export function requireMember(then?: () => void): void {
  if (sessionState.get().member) return then?.();
  afterJoin = then;
  go('Join');
}

/** Leaves the Join screen after `signIn`. A new member with nothing waiting picks interests. */
export function finishJoin({ isNewMember }: { isNewMember: boolean }): void {
  const waiting = afterJoin;
  afterJoin = undefined;
  if (isNewMember && !waiting) return goInstead('Interests');
  goBack();
  waiting?.();
}

export function forgetAbandonedJoin(): void {
  if (!stackRoutes().some(route => route.name === 'Join')) afterJoin = undefined;
}
