import type { Member, ShopInfo } from '@shop/contract';
import { keychain } from './device/keychain';
import { deviceStorage } from './storage';
import { createStore } from './store';

export interface SessionState {
  shop: ShopInfo | null;
  regionCode: string | null;
  token: string | null;
  member: Member | null;
}

const KEY = 'session:1';
const BLANK: SessionState = { shop: null, regionCode: null, token: null, member: null };

export const sessionState = createStore(BLANK);

/** Takes effect at once; the promise is for the copy on the device. */
export async function updateSession(change: Partial<SessionState>): Promise<void> {
  sessionState.set({ ...sessionState.get(), ...change });
  const { token, ...rest } = sessionState.get();
  await Promise.all([deviceStorage.write(KEY, rest), 'token' in change && keychain.write(token)]);
}

export async function restoreSession(): Promise<void> {
  const [stored, token] = await Promise.all([
    deviceStorage.read<SessionState>(KEY),
    keychain.read(),
  ]);
  // The iOS keychain outlives an uninstall, and a restored backup comes without it.
  const known = stored?.regionCode && token ? { token } : { token: null, member: null };
  sessionState.set({ ...BLANK, ...stored, ...known });
}

export type AccountChange = 'signedIn' | 'signedOut' | 'expired' | 'regionChanged';

const listeners = new Set<(change: AccountChange) => void>();

/** For state kept outside the query cache. Returns the function that stops listening. */
export function onAccountChange(listener: (change: AccountChange) => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export function announceAccountChange(change: AccountChange): void {
  listeners.forEach(listener => listener(change));
}
