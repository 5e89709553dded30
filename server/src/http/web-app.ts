import { existsSync } from 'node:fs';
import { extname, join } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { refuse } from '../refusal';

const NOT_THE_APP = /^\/(api|media|assets)(\/|$)/;

function asksForScreen({ method, url, headers }: FastifyRequest): boolean {
  const [path = ''] = url.split('?');
  if (!['GET', 'HEAD'].includes(method) || NOT_THE_APP.test(path)) return false;
  return !extname(path) || Boolean(headers.accept?.includes('text/html'));
}

/** Serves the app's web build. Every screen has a link, so an unknown path gets the app too. */
export async function registerWebApp(app: FastifyInstance, webDir?: string): Promise<void> {
  const built = webDir !== undefined && existsSync(join(webDir, 'index.html'));
  if (built) {
    await app.register(fastifyStatic, {
      root: webDir,
      preCompressed: true,
      cacheControl: false,
    });
    app.addHook('onSend', async ({ url }, reply) => {
      // The build puts a hash of the content in each name under assets/.
      const lasting = url.startsWith('/assets/') && reply.statusCode < 400;
      reply.header('cache-control', lasting ? 'public, max-age=31536000, immutable' : 'no-cache');
    });
  }
  app.setNotFoundHandler((request, reply) => {
    if (!asksForScreen(request)) refuse('not_found', `No route for this ${request.method}.`);
    if (!built) refuse('not_found', 'The web app has not been built. Run `npm run build`.');
    return reply.sendFile('index.html');
  });
}
