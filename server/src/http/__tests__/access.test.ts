import { API_PREFIX, isRemovable, RECORD_KINDS, routes, STAFF_ROLES } from '@shop/contract';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { samples } from '../../modules/staff/__tests__/samples';
import { startTestShop } from '../../testing/test-shop';
import { buildServer } from '../build-server';

let t;
beforeAll(async () => {
  t = await startTestShop();
});
afterAll(() => t.close());

const atStore = at => ({ storeId: t.shop.regions.storesIn('GB')[at].id });

/** Made anew for each call, since some routes end the session or the account. */
const CALLERS = [
  { name: 'no token', is: [], enter: () => t.anyone },
  { name: 'guest', is: ['shopper'], enter: () => t.guest() },
  { name: 'member', is: ['shopper', 'member'], enter: () => t.member() },
  ...[
    ...STAFF_ROLES.map(role => [role, role, () => atStore(0)]),
    ["another region's merchandiser", 'merchandiser', () => ({ region: 'DE' })],
    ["another store's associate", 'associate', () => atStore(1)],
  ].map(([name, role, details]) => ({
    name,
    is: ['shopper', 'member', ...(role === 'admin' ? STAFF_ROLES : [role])],
    enter: () => t.staff(role, details()),
  })),
];

function expected(access, { is }) {
  // An order is open to its secret link, and without that its route asks for a token after all.
  if (access === 'visitor' && is.length === 0) return expect.stringMatching(/admitted|unauth/);
  if ([access].flat().some(needed => ['public', 'visitor', ...is].includes(needed)))
    return 'admitted';
  if (is.length === 0) return 'unauthenticated';
  return access === 'member' ? 'members_only' : 'forbidden';
}

function outcome({ status, body }) {
  if (status >= 500) return `failed with ${status}`;
  return ['unauthenticated', 'members_only', 'forbidden'].includes(body.code)
    ? body.code
    : 'admitted';
}

test('the routes served under the API are exactly those that declare their access', async () => {
  const app = buildServer(t.shop);
  const served = [];
  app.addHook('onRoute', ({ method, url }) => {
    if (url.startsWith(API_PREFIX) && method !== 'HEAD')
      served.push(`${method} ${url.slice(API_PREFIX.length)}`);
  });
  await app.ready();
  await app.close();
  expect(served.sort()).toEqual(Object.keys(routes).sort());
});

test('every route under /staff asks for a role', () => {
  const open = Object.entries(routes).filter(
    ([key, { access }]) => key.includes(' /staff') && !Array.isArray(access),
  );
  expect(open).toEqual([]);
});

test.each(Object.keys(routes))('%s admits only those whom it names', async key => {
  const params = Object.fromEntries([...key.matchAll(/:(\w+)/g)].map(([, name]) => [name, 'none']));
  const seen = {};
  for (const { name, enter } of CALLERS)
    seen[name] = outcome(await (await enter()).send(key, { params }));
  expect(seen).toEqual(
    Object.fromEntries(CALLERS.map(caller => [caller.name, expected(routes[key].access, caller)])),
  );
});

test.each(RECORD_KINDS.filter(kind => kind !== 'team' && kind !== 'regions'))(
  "another region's staff can neither see nor change this region's %s",
  async kind => {
    const [own, other] = [await t.staff('admin'), await t.staff('admin', { region: 'DE' })];
    const record = await own.ok(`POST /staff/${kind}`, { body: await samples[kind](t) });
    const params = { id: record.id };
    expect((await other.ok(`GET /staff/${kind}`, { query: params })).items).toEqual([]);
    for (const method of ['GET', 'PUT', ...(isRemovable(kind) ? ['DELETE'] : [])]) {
      const body = method === 'PUT' ? record : undefined;
      expect((await other.send(`${method} /staff/${kind}/:id`, { params, body })).status).toBe(404);
    }
    expect(await own.ok(`GET /staff/${kind}/:id`, { params })).toEqual(record);
  },
);
