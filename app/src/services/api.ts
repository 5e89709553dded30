import type { RouteInput, RouteKey, RouteOutput } from '@shop/contract';
import { hasProblem } from './api-failure';
import { announceAccountChange, sessionState, updateSession } from './session-state';
import { transmit, type Call, type CallOptions } from './transport';

type Input<K extends RouteKey> = RouteInput<K> & CallOptions;
type Arguments<K extends RouteKey> =
  object extends RouteInput<K> ? [input?: Input<K>] : [input: Input<K>];

// Browsing needs no token. These do, so they get one first and save a refused round trip.
const NEEDS_TOKEN =
  /^(GET \/(me|bag|wishlist|checkout|orders$)|(POST|PUT|PATCH|DELETE) \/(?!auth\/))/;

let guestInProgress: Promise<string> | undefined;

async function becomeGuest(): Promise<string> {
  const body = { region: sessionState.get().regionCode };
  const guest = await transmit<RouteOutput<'POST /auth/guest'>>('POST /auth/guest', { body }, null);
  // A sign-in may have finished meanwhile.
  const token = sessionState.get().token ?? guest.token;
  await updateSession({ token });
  return token;
}

/** The session's token. Calls that find none share the making of one guest. */
export async function ensureToken(): Promise<string> {
  return (
    sessionState.get().token ??
    (guestInProgress ??= becomeGuest().finally(() => (guestInProgress = undefined)))
  );
}

function dropToken(refused: string | null): void {
  const { token, member } = sessionState.get();
  if (!refused || token !== refused) return;
  void updateSession({ token: null, member: null });
  if (member) announceAccountChange('expired');
}

/** Calls a route of the contract, or throws an `ApiFailure`. */
export async function api<K extends RouteKey>(
  route: K,
  ...[input]: Arguments<K>
): Promise<RouteOutput<K>> {
  const call = (input ?? {}) as Call;
  const { member, token: held } = sessionState.get();
  const token = held ?? (NEEDS_TOKEN.test(route) ? await ensureToken() : null);
  try {
    return await transmit(route, call, token);
  } catch (error) {
    if (!hasProblem(error, 'unauthenticated')) throw error;
    dropToken(token);
    // What a member meant to change must never be done in a guest's name.
    if (member && !route.startsWith('GET')) throw error;
    return transmit(route, call, await ensureToken());
  }
}
