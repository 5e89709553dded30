import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';

const DATA_HEADERS = {
  'x-content-type-options': 'nosniff',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'cache-control': 'no-store',
};

/** For JSON and pictures, which need few headers. A route may set its own in their place. */
export function secureData(scope: FastifyInstance): void {
  scope.addHook('onRequest', (_, reply, done) => {
    reply.headers(DATA_HEADERS);
    done();
  });
}

export interface PagePolicy {
  https: boolean;
  /** Other origins that the app may post to: those that turn a card into a token. */
  tokenOrigins: string[];
}

export async function securePages(scope: FastifyInstance, policy: PagePolicy): Promise<void> {
  await scope.register(helmet, {
    strictTransportSecurity: policy.https && { includeSubDomains: false },
    // Sign-in and payment pages may open in a window that reports back.
    crossOriginOpenerPolicy: { policy: 'same-origin-allow-popups' },
    xFrameOptions: { action: 'deny' },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // React Native for Web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        fontSrc: ["'self'", 'data:'],
        connectSrc: ["'self'", 'data:', 'blob:', ...policy.tokenOrigins],
        objectSrc: ["'none'"],
        baseUri: ["'self'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
  });
}
