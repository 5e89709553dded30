import { randomBytes } from 'node:crypto';
import type { FastifyInstance } from 'fastify';

const PROCESS_TAG = randomBytes(4).toString('hex');
let requestsSeen = 0;

export function nextRequestId(): string {
  return `${PROCESS_TAG}-${(++requestsSeen).toString(36)}`;
}

/** One line a request. It names the route's pattern, since a URL can hold a secret or a search. */
export function logRequests(app: FastifyInstance): void {
  app.addHook('onRequest', (request, reply, done) => {
    reply.header('x-request-id', request.id);
    done();
  });
  app.addHook('onResponse', ({ log, method, routeOptions }, reply, done) => {
    const ms = Math.round(reply.elapsedTime);
    log.info({ method, route: routeOptions.url, status: reply.statusCode, ms }, 'request');
    done();
  });
}
