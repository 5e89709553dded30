import { holdsRole, STAFF_ROLES, type Member } from '@shop/contract';
import { requireMember } from '../navigation/join';
import { refreshMember, setMember, signIn, signOut, switchRegion } from '../services/session';
import { sessionState } from '../services/session-state';
import { useStore } from '../services/store';

const actions = { signIn, signOut, setMember, refreshMember, requireMember, switchRegion };

export type ShopperSession = typeof actions & {
  /** `null` for a guest. */
  member: Member | null;
  /** `false` until a guest first saves something, so their bag and wishlist need not be asked for. */
  hasToken: boolean;
  isStaff: boolean;
};

export function useSession(): ShopperSession {
  const { member, token } = useStore(sessionState);
  return {
    ...actions,
    member,
    hasToken: token !== null,
    isStaff: holdsRole(member?.roles ?? [], STAFF_ROLES),
  };
}
