import { sessionState } from '../services/session-state';
import { go, goBack, goInstead, stackRoutes, TABS, type Destination } from './go';

const PURCHASE_SCREENS: readonly string[] = ['Bag', 'Checkout'];

let asked: { then?: () => void; email?: string } = {};

/** Runs `then` for a member. A guest gets the Join screen first, and `then` runs if they sign in. */
export function requireMember(then?: () => void, { email }: { email?: string } = {}): void {
  if (sessionState.get().member) return then?.();
  asked = { then, email };
  go('Join');
}

export function suggestedJoinEmail(): string {
  return asked.email ?? '';
}

/** Where Join was opened. It can be stored, to outlast a visit to a sign-in provider. */
export interface JoinOrigin {
  place: Destination;
  /** The shopper was in the middle of something. */
  interrupts: boolean;
}

export function joinOrigin(): JoinOrigin {
  const beneath = stackRoutes().at(-2);
  const route = beneath?.name === TABS ? beneath.state?.routes[beneath.state.index ?? 0] : beneath;
  const name = route?.name ?? 'Feed';
  return {
    place: (route?.params ? [name, route.params] : [name]) as Destination,
    interrupts: asked.then !== undefined || PURCHASE_SCREENS.includes(name),
  };
}

/** Leaves the Join screen after `signIn`. A new member with nothing waiting picks interests. */
export function finishJoin({ isNewMember }: { isNewMember: boolean }, origin = joinOrigin()): void {
  // The shopper closed it while the answer was on its way.
  if (stackRoutes().at(-1)?.name !== 'Join') return;
  const { then } = asked;
  asked = {};
  if (isNewMember && !origin.interrupts) return goInstead('Interests');
  if (JSON.stringify(origin.place) === JSON.stringify(joinOrigin().place)) goBack();
  else goInstead(...origin.place);
  then?.();
}

export function forgetAbandonedJoin(): void {
  if (!stackRoutes().some(route => route.name === 'Join')) asked = {};
}
