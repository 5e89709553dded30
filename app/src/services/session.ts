import type { Member } from '@shop/contract';
import { api } from './api';
import { syncServerClock } from './server-clock';
import { announceAccountChange, sessionState, updateSession } from './session-state';
import { eraseAccountStorage } from './storage';
import { transmit } from './transport';

export async function refreshShop(): Promise<void> {
  const askedAt = Date.now();
  const shop = await api('GET /shop');
  syncServerClock(shop.now, askedAt);
  await updateSession({ shop });
}

/** Reads the member again, such as after points were earned. */
export async function refreshMember(): Promise<void> {
  const { token } = sessionState.get();
  if (!token) return;
  const { member, region } = await api('GET /me');
  const current = sessionState.get();
  if (current.token !== token) return;
  await updateSession({ member, regionCode: region });
  if (region !== current.regionCode) announceAccountChange('regionChanged');
}

/** Takes the member that a route answered with after changing them. */
export function setMember(member: Member): void {
  if (sessionState.get().member?.id === member.id) void updateSession({ member });
}

export async function signIn(token: string, member: Member): Promise<void> {
  const stored = updateSession({ token, member });
  announceAccountChange('signedIn');
  await stored;
}

export async function signOut(): Promise<void> {
  const { token } = sessionState.get();
  // The device forgets the member even when the server cannot be told.
  if (token) transmit('POST /auth/sign-out', {}, token).catch(() => undefined);
  const stored = updateSession({ token: null, member: null });
  announceAccountChange('signedOut');
  await Promise.all([stored, eraseAccountStorage()]);
}

export async function switchRegion(regionCode: string): Promise<void> {
  if (sessionState.get().token) await api('PUT /me/region', { body: { region: regionCode } });
  await updateSession({ regionCode });
  announceAccountChange('regionChanged');
  await refreshMember();
}
