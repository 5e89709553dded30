import { holdsRole, type Access, type Region } from '@shop/contract';
import type { FastifyRequest } from 'fastify';
import { findSession, type SessionMember } from '../modules/accounts/sessions';
import { refuse } from '../refusal';
import type { Shop } from '../shop';

/** A guest or a member. On staff routes `region` is the one they work in, not the one they shop in. */
export interface Caller {
  tokenHash: string;
  shopperId: string;
  region: Region;
  member: SessionMember | null;
}

export interface MemberCaller extends Caller {
  member: SessionMember;
}

export type CallerFor<A extends Access> = A extends 'public'
  ? null
  : A extends 'visitor'
    ? Caller | null
    : A extends 'shopper'
      ? Caller
      : MemberCaller;

export async function admit(
  shop: Shop,
  access: Exclude<Access, 'public'>,
  request: FastifyRequest,
): Promise<Caller | null> {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const session = token ? await findSession(shop.db, token, shop.clock.now()) : null;
  if (!session) {
    if (access === 'visitor') return null;
    refuse('unauthenticated', 'Send a current token from /auth/guest or /auth/sign-in.');
  }
  const { member } = session;
  if (typeof access === 'string') {
    if (access === 'member' && !member) refuse('members_only', 'Sign in or join to do this.');
    return { ...session, region: shop.regions.get(session.region) };
  }
  if (!member?.staffRegion || !holdsRole(member.roles, access)) {
    refuse('forbidden', `This needs the role ${access.join(' or ')}.`);
  }
  return { ...session, region: shop.regions.get(member.staffRegion) };
}
