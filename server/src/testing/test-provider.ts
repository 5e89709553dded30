import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { createRequire } from 'node:module';
import type { AddressInfo } from 'node:net';
import { pathToFileURL } from 'node:url';
import { API_PREFIX } from '@shop/contract';

type Listener = (request: IncomingMessage, response: ServerResponse) => Promise<void>;

interface Provider {
  callback(): Listener;
  interactionFinished(...args: [...Parameters<Listener>, result: object]): Promise<void>;
  Grant: new (owner: object) => { addOIDCScope(scope: string): void; save(): Promise<string> };
}

export interface TestProvider {
  /** The value for `OIDC_PROVIDERS`. */
  setting: string;
  /** Who the provider signs in, without asking. */
  person: { sub: string; email: string; email_verified: boolean; name: string };
  close(): Promise<void>;
}

const CLIENT = { clientId: 'shop', clientSecret: 'known-to-both' };
const LIFETIMES = { AccessToken: 60, Grant: 60, IdToken: 60, Interaction: 60, Session: 60 };

/** A real OpenID Connect provider on a loopback port, for a shop at `shopUrl`. */
export async function startTestProvider(shopUrl: string, port = 0): Promise<TestProvider> {
  const untyped = pathToFileURL(createRequire(import.meta.url).resolve('oidc-provider')).href;
  const library = (await import(untyped)) as { default: new (...args: unknown[]) => Provider };
  const server = createServer().listen(port, '127.0.0.1');
  await once(server, 'listening');
  const issuer = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const handle: TestProvider = {
    setting: JSON.stringify([{ id: 'club', label: 'Club ID', issuer, ...CLIENT }]),
    person: { sub: 'one', email: 'club@example.com', email_verified: true, name: 'Club Runner' },
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const provider = new library.default(issuer, {
    clients: [
      {
        client_id: CLIENT.clientId,
        client_secret: CLIENT.clientSecret,
        token_endpoint_auth_method: 'client_secret_post',
        redirect_uris: [`${shopUrl}${API_PREFIX}/auth/providers/club/return`],
      },
    ],
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    pkce: { required: () => true },
    ttl: LIFETIMES,
    features: { devInteractions: { enabled: false } },
    claims: { email: ['email', 'email_verified'], profile: ['name'] },
    findAccount: (_: unknown, accountId: string) => ({ accountId, claims: () => handle.person }),
  });

  const consent: Listener = async (request, response) => {
    const accountId = handle.person.sub;
    const grant = new provider.Grant({ accountId, clientId: CLIENT.clientId });
    grant.addOIDCScope('openid email profile');
    const result = { login: { accountId }, consent: { grantId: await grant.save() } };
    await provider.interactionFinished(request, response, result);
  };
  const serve = provider.callback();
  server.on('request', (request, response) => {
    void (request.url?.startsWith('/interaction/') ? consent : serve)(request, response);
  });
  return handle;
}
