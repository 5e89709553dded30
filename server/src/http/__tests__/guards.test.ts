import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { routes } from '@shop/contract';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createLogger } from '../../logger';
import { startTestShop } from '../../testing/test-shop';
import { buildServer } from '../build-server';
import { MOST_BODY_BYTES, MOST_NESTING } from '../limits';

let t;
let app;
const serverWith = (settings, rest) =>
  buildServer({ ...t.shop, ...rest, settings: { ...t.shop.settings, ...settings } });
const postGuest = payload =>
  app.inject({
    method: 'POST',
    url: '/api/v1/auth/guest',
    headers: { 'content-type': 'application/json' },
    payload,
  });

beforeAll(async () => {
  t = await startTestShop();
  const webDir = join(t.shop.settings.dataDir, 'web');
  await mkdir(join(webDir, 'assets'), { recursive: true });
  await writeFile(join(webDir, 'index.html'), '<title>app</title>');
  await writeFile(join(webDir, 'assets/main-1a2b.js'), 'start()');
  await writeFile(join(webDir, 'assets/main-1a2b.js.gz'), gzipSync('start()'));
  app = buildServer(t.shop, { webDir });
});
afterAll(() => t.close());

test('a body past the size limit is refused', async () => {
  const answer = await postGuest(JSON.stringify({ region: 'x'.repeat(MOST_BODY_BYTES) }));
  expect(answer.json()).toMatchObject({ status: 413, code: 'too_large' });
});

test('nesting is allowed up to its limit, and brackets in text do not count', async () => {
  const nested = depth => `{"region":"GB","x":${'['.repeat(depth - 1)}${']'.repeat(depth - 1)}}`;
  expect((await postGuest(nested(MOST_NESTING))).statusCode).toBeLessThan(300);
  expect((await postGuest(nested(MOST_NESTING + 1))).json().detail).toMatch(/nest 16 levels/);
  const text = JSON.stringify({ region: 'GB', x: `\\"${'['.repeat(99)}` });
  expect((await postGuest(text)).statusCode).toBeLessThan(300);
});

test.each([
  ['ignored from a stranger', [], [200, 200, 429]],
  ['believed from a configured proxy', ['loopback'], [200, 200, 200]],
])('for the rate limit, a forwarded address is %s', async (_, trustProxy, expected) => {
  const limited = serverWith({ rateLimitPerMinute: 2, trustProxy });
  const statuses = [];
  for (const n of [1, 2, 3]) {
    const headers = { 'x-forwarded-for': `192.0.2.${n}` };
    statuses.push((await limited.inject({ url: '/api/v1/shop', headers })).statusCode);
  }
  expect(statuses).toEqual(expected);
});

test('a limited caller is told when to return, and health checks are never limited', async () => {
  const limited = serverWith({ rateLimitPerMinute: 1 });
  await limited.inject('/api/v1/shop');
  const refused = await limited.inject('/api/v1/shop');
  expect(refused.json()).toMatchObject({ status: 429, code: 'rate_limited' });
  expect(Number(refused.headers['retry-after'])).toBeGreaterThan(0);
  expect((await limited.inject('/api/v1/health')).statusCode).toBe(200);
});

test("a screen's link gets the app, under a content security policy", async () => {
  for (const url of ['/', '/product/abc?colour=1']) {
    const { body, headers, statusCode } = await app.inject(url);
    expect([statusCode, body]).toEqual([200, '<title>app</title>']);
    expect(headers['content-security-policy']).toContain("default-src 'self'");
    expect(headers['cache-control']).toBe('no-cache');
  }
});

test('assets come precompressed and for good, and what is missing is a 404', async () => {
  const { headers } = await app.inject({
    url: '/assets/main-1a2b.js',
    headers: { 'accept-encoding': 'br, gzip' },
  });
  expect(headers['content-encoding']).toBe('gzip');
  expect(headers['cache-control']).toContain('immutable');
  for (const url of ['/assets/gone.js', '/api/v1/nothing', '/favicon.png']) {
    const answer = await app.inject(url);
    expect(answer.json()).toMatchObject({ status: 404, code: 'not_found' });
    expect(answer.headers['cache-control']).not.toContain('immutable');
  }
});

test('a large answer is compressed for a distant caller that accepts it', async () => {
  const ask = (remoteAddress, encoding) =>
    app.inject({ url: '/api/v1/shop', remoteAddress, headers: { 'accept-encoding': encoding } });
  const distant = await ask('192.0.2.1', 'br, gzip');
  expect(JSON.parse(gunzipSync(distant.rawPayload).toString()).demo).toBe(true);
  expect((await ask('192.0.2.1', 'gzip;q=0')).json().demo).toBe(true);
  expect((await ask('127.0.0.1', 'gzip')).json().demo).toBe(true);
});

test('the log ties a request to its id, and holds no token, query or address', async () => {
  const lines = [];
  const logged = serverWith({}, { log: createLogger('info', { write: line => lines.push(line) }) });
  const { headers } = await logged.inject({
    url: '/api/v1/shop?secret=sesame',
    headers: { authorization: 'Bearer sesame' },
    remoteAddress: '192.0.2.9',
  });
  expect(lines.map(line => JSON.parse(line))).toMatchObject([
    { reqId: headers['x-request-id'], method: 'GET', route: '/api/v1/shop', status: 200 },
  ]);
  expect(lines.join()).not.toMatch(/sesame|192\.0\.2/);
});

test("the OpenAPI document describes the contract's routes, and has a page", async () => {
  const { paths } = (await app.inject('/api/docs/json')).json();
  const described = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map(
      method => `${method.toUpperCase()} ${path.replace(/\{(\w+)}/g, ':$1')}`,
    ),
  );
  expect(described).toContain('POST /auth/guest');
  expect(Object.keys(routes)).toEqual(expect.arrayContaining(described));
  expect((await app.inject('/api/docs')).body).toContain('swagger-ui');
});
