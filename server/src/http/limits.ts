import rateLimit from '@fastify/rate-limit';
import { API_PREFIX } from '@shop/contract';
import type { FastifyInstance } from 'fastify';
import { Refusal } from '../refusal';

export const MOST_BODY_BYTES = 1024 * 1024;
export const MOST_NESTING = 16;
const MOST_ADDRESSES_TRACKED = 100_000;

/** Looks at the text, so that a deep body is refused before anything recurses into it. */
function nestsTooDeep(json: string): boolean {
  let depth = 0;
  let inString = false;
  for (let at = 0; at < json.length; at++) {
    const char = json[at];
    if (char === '\\') at++;
    else if (char === '"') inString = !inString;
    else if (inString) continue;
    else if (char === ']' || char === '}') depth--;
    else if ((char === '[' || char === '{') && ++depth > MOST_NESTING) return true;
  }
  return false;
}

export function limitNesting(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => {
      // Many clients name a type on every call, also on those that have no body.
      if (body === '') return done(null);
      if (!nestsTooDeep(body)) return parseJson(request, body, done);
      done(new Refusal('invalid_request', `JSON may nest ${MOST_NESTING} levels deep at most.`));
    },
  );
}

/** Counted in each process. The limits that guard accounts and codes are in the database. */
export async function limitRate(api: FastifyInstance, perMinute: number): Promise<void> {
  if (perMinute === 0) return;
  await api.register(rateLimit, {
    max: perMinute,
    timeWindow: 60_000,
    cache: MOST_ADDRESSES_TRACKED,
    allowList: ({ routeOptions }) => Boolean(routeOptions.url?.startsWith(`${API_PREFIX}/health`)),
    errorResponseBuilder: (_, { ttl }) =>
      new Refusal('rate_limited', `An address may send ${perMinute} requests a minute.`, {
        retryAfterSeconds: Math.ceil(ttl / 1000),
      }),
  });
}
