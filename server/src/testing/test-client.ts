import { deepStrictEqual } from 'node:assert';
import { stringify, type ParsedUrlQueryInput } from 'node:querystring';
import { API_PREFIX, routes, type RouteKey, type RouteSpec } from '@shop/contract';
import type { FastifyInstance, InjectOptions } from 'fastify';

export interface TestRequest {
  params?: Record<string, string>;
  query?: ParsedUrlQueryInput;
  body?: InjectOptions['payload'];
  headers?: Record<string, string>;
}

export interface TestAnswer {
  status: number;
  headers: Record<string, unknown>;
  /** Parsed when the answer is JSON, else its bytes. */
  body: unknown;
}

/** Calls the real server as one shopper, and holds every answer against the contract. */
export class TestClient {
  constructor(
    private readonly app: FastifyInstance,
    readonly token?: string,
    readonly id?: string,
  ) {}

  async send(key: RouteKey, request: TestRequest = {}): Promise<TestAnswer> {
    const { params = {}, query, body: payload, headers } = request;
    const [method, pattern = ''] = key.split(' ');
    const path = pattern.replace(/:(\w+)/g, (_, name: string) =>
      encodeURIComponent(params[name] ?? ''),
    );
    const reply = await this.app.inject({
      method: method as InjectOptions['method'],
      url: `${API_PREFIX}${path}?${stringify(query)}`,
      headers: { ...(this.token && { authorization: `Bearer ${this.token}` }), ...headers },
      payload,
    });
    const isJson = String(reply.headers['content-type']).includes('json');
    const body: unknown = isJson ? reply.json() : reply.rawPayload;
    const { response }: RouteSpec = routes[key];
    // Parsing drops unknown keys, so this also catches a column that leaks into an answer.
    if (response && reply.statusCode < 300) deepStrictEqual(body, response.parse(body));
    return { status: reply.statusCode, headers: reply.headers, body };
  }

  /** The body of a call that must succeed. */
  async ok(key: RouteKey, request?: TestRequest): Promise<unknown> {
    const { status, body } = await this.send(key, request);
    if (status >= 400) throw new Error(`${key} answered ${status}: ${JSON.stringify(body)}`);
    return body;
  }
}
