import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import { API_PREFIX } from '@shop/contract';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { version } from '../../../package.json';

/** Must come before the routes that it describes. The document is built when first asked for. */
export function describeApi(app: FastifyInstance, shopName: string): void {
  void app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {
        title: `${shopName} API`,
        version,
        description:
          'Money is in minor units. A refusal is `application/problem+json` with a stable `code`.',
      },
      servers: [{ url: API_PREFIX }],
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: route =>
      route.url.startsWith(API_PREFIX)
        ? jsonSchemaTransform(route)
        : { url: route.url, schema: { hide: true } },
  });
}

/** A page at `/api/docs`, and the document itself at `/api/docs/json`. */
export async function registerApiDocs(pages: FastifyInstance): Promise<void> {
  await pages.register(swaggerUi, { routePrefix: '/api/docs', uiConfig: { docExpansion: 'none' } });
}
