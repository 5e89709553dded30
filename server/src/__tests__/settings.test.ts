import { resolve } from 'node:path';
import { expect, test } from 'vitest';
import { createLogger } from '../logger';
import { readSettings } from '../settings';

test('with nothing set, the shop stays on this machine and trusts no proxy', () => {
  expect(readSettings({ PORT: '', DATABASE_URL: ' ' })).toMatchObject({
    port: 4000,
    host: '127.0.0.1',
    dataDir: resolve('data'),
    databaseUrl: undefined,
    trustProxy: [],
  });
});

test.each([
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['RATE_LIMIT_PER_MINUTE', '-1'],
  ['DATABASE_URL', 'mysql://root:hunter2@db/shop'],
  ['PUBLIC_URL', 'shop.example.com/x'],
  ['PUBLIC_URL', 'https://example.com/store'],
  ['SMTP_URL', 'https://user:hunter2@mail'],
  ['OIDC_PROVIDERS', '{"clientSecret":"hunter2"'],
  ['OIDC_PROVIDERS', '[{"id":"a","clientSecret":"hunter2"}]'],
  ['TRUST_PROXY', 'true'],
])('%s=%s is refused by name, without its value', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(name);
  expect(() => readSettings({ [name]: value })).not.toThrow(value);
});

test('every wrong setting is named at once', () => {
  expect(() => readSettings({ PORT: 'x', LOG_LEVEL: 'loud' })).toThrow(/PORT[^]*LOG_LEVEL/);
});

test('a logged error keeps its cause and loses rows and email addresses', () => {
  const lines = [];
  const err = Object.assign(new Error('550 <sam@example.com> rejected'), {
    code: '23505',
    detail: 'Key (line1)=(1 High Street) already exists',
  });
  createLogger('info', { write: line => lines.push(line) }).error({ err }, 'failed');
  expect(JSON.parse(lines[0]).err).toMatchObject({
    code: '23505',
    message: '550 <[email]> rejected',
  });
  expect(lines[0]).not.toMatch(/sam@|High Street/);
});
