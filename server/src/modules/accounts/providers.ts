import { API_PREFIX, APP_LINK_PREFIX, emailSchema, memberDetailsSchema } from '@shop/contract';
import type { FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import * as oidc from 'openid-client';
import { refuse } from '../../refusal';
import type { OidcProvider } from '../../settings';
import type { Shop } from '../../shop';
import { keyedHash } from './attempts';

const PATIENCE_SECONDS = 10;
const REDISCOVER_MS = 3_600_000;
const LOOPBACK = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])([:/]|$)/;

/** The only two places that a provider's answer is ever passed to. */
const RETURN_ADDRESS = { web: '/join/return', app: `${APP_LINK_PREFIX}join/return` };
type ReturnTo = keyof typeof RETURN_ADDRESS;

const returnToOf = (state: string | null): ReturnTo => (state?.startsWith('app.') ? 'app' : 'web');

/** The answer holds a code that is worthless without the secret of the app that began. */
export function addressInApp(state: string, calledUrl: string): string {
  const answer = Buffer.from(calledUrl.slice(calledUrl.indexOf('?') + 1)).toString('base64url');
  return `${RETURN_ADDRESS[returnToOf(state)]}?answer=${answer}`;
}

export interface ProviderAccount {
  issuer: string;
  subject: string;
  /** Only an address that the provider has verified. */
  email?: string;
  displayName?: string;
}

function discover({ issuer, clientId, clientSecret }: OidcProvider): Promise<oidc.Configuration> {
  return oidc.discovery(new URL(issuer), clientId, clientSecret, undefined, {
    timeout: PATIENCE_SECONDS,
    execute: LOOPBACK.test(issuer) ? [oidc.allowInsecureRequests] : [],
  });
}

async function redeem(
  config: oidc.Configuration,
  answeredAt: URL,
  checks: oidc.AuthorizationCodeGrantChecks,
): Promise<ProviderAccount> {
  const tokens = await oidc.authorizationCodeGrant(config, answeredAt, checks);
  // Expecting a nonce makes the grant insist on an ID token.
  const idToken = tokens.claims() as oidc.IDToken;
  const claims =
    idToken.email || !config.serverMetadata().userinfo_endpoint
      ? idToken
      : await oidc.fetchUserInfo(config, tokens.access_token, idToken.sub);
  return {
    issuer: idToken.iss,
    subject: idToken.sub,
    email: claims.email_verified === true ? emailSchema.safeParse(claims.email).data : undefined,
    displayName: memberDetailsSchema.shape.displayName.safeParse(claims.name).data,
  };
}

/**
 * OpenID Connect with the code flow. The app that begins keeps the PKCE verifier as its secret, and
 * state and nonce derive from it: nothing is stored, and no other app can finish the sign-in.
 */
export class SignInProviders {
  private readonly configs = new LRUCache<OidcProvider, oidc.Configuration>({
    max: 100,
    ttl: REDISCOVER_MS,
    fetchMethod: discover,
  });

  constructor(private readonly shop: Shop) {}

  async begin(
    id: string,
    returnTo: ReturnTo,
    request: FastifyRequest,
  ): Promise<{ url: string; secret: string }> {
    const config = await this.configOf(id);
    const secret = oidc.randomPKCECodeVerifier();
    const url = oidc.buildAuthorizationUrl(config, {
      ...this.boundTo(secret, id, returnTo),
      redirect_uri: this.redirectAddress(id, request),
      scope: 'openid email profile',
      code_challenge: await oidc.calculatePKCECodeChallenge(secret),
      code_challenge_method: 'S256',
    });
    return { url: url.href, secret };
  }

  async finish(
    id: string,
    { answer, secret }: { answer: string; secret: string },
    request: FastifyRequest,
  ): Promise<ProviderAccount> {
    const config = await this.configOf(id);
    const answeredAt = new URL(this.redirectAddress(id, request));
    answeredAt.search = Buffer.from(answer, 'base64url').toString();
    const { state, nonce } = this.boundTo(
      secret,
      id,
      returnToOf(answeredAt.searchParams.get('state')),
    );
    const checks = { pkceCodeVerifier: secret, expectedState: state, expectedNonce: nonce };
    return redeem(config, answeredAt, checks).catch((error: Error) => {
      // Without the error's cause, which holds the provider's code and claims.
      this.shop.log.warn({ provider: id, reason: error.message }, 'provider sign-in failed');
      return refuse('provider_refused', 'The provider did not confirm this sign-in. Start again.');
    });
  }

  private boundTo(
    secret: string,
    id: string,
    returnTo: ReturnTo,
  ): Record<'state' | 'nonce', string> {
    return {
      state: `${returnTo}.${keyedHash(this.shop, 'state', id, secret)}`,
      nonce: keyedHash(this.shop, 'nonce', id, secret),
    };
  }

  private redirectAddress(id: string, { protocol, host }: FastifyRequest): string {
    const origin = this.shop.settings.publicUrl ?? `${protocol}://${host}`;
    return `${origin}${API_PREFIX}/auth/providers/${id}/return`;
  }

  private configOf(id: string): Promise<oidc.Configuration> {
    const provider = this.shop.settings.oidcProviders.find(known => known.id === id);
    if (!provider) refuse('not_found', 'This shop has no such sign-in provider.');
    return this.configs.forceFetch(provider).catch((err: unknown) => {
      this.shop.log.error({ err, provider: id }, 'sign-in provider not reached');
      return refuse(
        'unavailable',
        `${provider.label} cannot be reached. Sign in by email instead.`,
      );
    });
  }
}
