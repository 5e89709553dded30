import {
  routes,
  type RouteKey,
  type RouteOutput,
  type RouteRequest,
  type Routes,
  type RouteSpec,
} from '@shop/contract';
import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema } from 'fastify';
import pickBy from 'lodash/pickBy.js';
import type { Shop } from '../shop';
import { admit, type Caller, type CallerFor } from './guards';

export type Call<K extends RouteKey> = RouteRequest<K> & {
  caller: CallerFor<Routes[K]['access']>;
  request: FastifyRequest;
  reply: FastifyReply;
};

/** An answer that is JSON already, for hot routes that join stored fragments. */
export class JsonBytes {
  constructor(readonly bytes: Buffer) {}
}

type Answer<K extends RouteKey> = Routes[K] extends { produces: string }
  ? Buffer | string | NodeJS.ReadableStream
  : RouteOutput<K> | JsonBytes;

/** Gives a route of the contract its handler. Access and validation have run before it is called. */
export type Route = <K extends RouteKey>(
  key: K,
  handle: (call: Call<K>) => Answer<K> | Promise<Answer<K>>,
) => void;

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | null;
  }
}

function describeRoute(spec: RouteSpec, url: string, status: number): FastifySchema {
  const { summary, access, params, query, headers, body, response } = spec;
  return pickBy({
    summary,
    description: `Access: ${[access].flat().join(', ')}`,
    tags: [url.split('/')[1]],
    security: access !== 'public' && [{ bearer: [] }],
    params,
    querystring: query,
    headers,
    body,
    response: response && { [status]: response },
  });
}

export function routeRegistrar(api: FastifyInstance, shop: Shop): Route {
  api.decorateRequest('caller', null);
  return (key, handle) => {
    const spec: RouteSpec = routes[key];
    const { access } = spec;
    const [method = '', url = ''] = key.split(' ');
    const status = spec.status ?? (spec.response || spec.produces ? 200 : 204);
    api.route({
      method,
      url,
      schema: describeRoute(spec, url, status),
      // Before the body is read, so that a caller without access costs nothing to parse.
      preParsing:
        access === 'public'
          ? []
          : async request => {
              request.caller = await admit(shop, access, request);
            },
      async handler(request, reply) {
        const { params, query, headers, body, caller } = request;
        const call = { params, query, headers, body, caller, request, reply };
        reply.code(status);
        const answer = await handle(call as unknown as Call<typeof key>);
        if (answer instanceof JsonBytes)
          return reply.type('application/json; charset=utf-8').send(answer.bytes);
        if (spec.produces) reply.type(spec.produces);
        return reply.sent ? reply : reply.send(answer);
      },
    });
  };
}
