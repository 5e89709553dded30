import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestProvider } from '../../../testing/test-provider';
import { startTestShop } from '../../../testing/test-shop';

const PUBLIC_URL = 'https://shop.example.com';
const params = { id: 'club' };
let t, provider;

beforeAll(async () => {
  provider = await startTestProvider(PUBLIC_URL);
  t = await startTestShop({ env: { PUBLIC_URL, OIDC_PROVIDERS: provider.setting } });
});
afterAll(() => Promise.all([t.close(), provider.close()]));

/** Plays the browser: through the provider's redirects, then the shop's. */
async function visitProvider(person, returnTo = 'web') {
  provider.person = { name: 'Club Runner', email_verified: true, ...person };
  const begun = await t.anyone.ok('POST /auth/providers/:id/start', { params, body: { returnTo } });
  const cookies = [];
  let url = begun.url;
  while (!url.startsWith(PUBLIC_URL)) {
    const reply = await fetch(url, { redirect: 'manual', headers: { cookie: cookies.join('; ') } });
    cookies.push(...reply.headers.getSetCookie().map(cookie => cookie.split(';')[0]));
    expect(reply.status).toBe(303);
    url = new URL(reply.headers.get('location'), url).href;
  }
  const { location } = (await t.app.inject(url.slice(PUBLIC_URL.length))).headers;
  const [place, answer] = location.split('?answer=');
  return { place, answer, secret: begun.secret };
}

const finish = ({ answer, secret }, from = t.anyone) =>
  from.send('POST /auth/providers/:id/finish', { params, body: { answer, secret, region: 'GB' } });

test('a first sign-in creates a member, who is found again after their email changes', async () => {
  const guest = await t.guest();
  const first = await finish(await visitProvider({ sub: 'a', email: 'A@example.com' }), guest);
  expect(first.body).toMatchObject({
    isNewMember: true,
    member: { email: 'a@example.com', displayName: 'Club Runner' },
  });
  expect((await guest.send('GET /me')).status).toBe(401);
  const again = await finish(await visitProvider({ sub: 'a', email: 'moved@example.com' }));
  expect(again.body).toMatchObject({ isNewMember: false, member: { id: first.body.member.id } });
});

test('only a verified email links to an existing member', async () => {
  const member = await t.member({ email: 'known@example.com' });
  const person = { sub: 'b', email: 'known@example.com' };
  const unverified = await finish(await visitProvider({ ...person, email_verified: false }));
  expect(unverified.body.code).toBe('email_unverified');
  expect((await finish(await visitProvider(person))).body.member.id).toBe(member.id);
});

test('only the app that began can finish, and only once', async () => {
  const mine = await visitProvider({ sub: 'c', email: 'c@example.com' });
  const theirs = await visitProvider({ sub: 'd', email: 'd@example.com' });
  expect((await finish({ ...theirs, secret: mine.secret })).body.code).toBe('provider_refused');
  expect((await finish(mine)).status).toBe(200);
  expect((await finish(mine)).body.code).toBe('provider_refused');
});

test('the answer goes to the web app or the phone app and nowhere else', async () => {
  const person = { sub: 'e', email: 'e@example.com' };
  expect((await visitProvider(person, 'web')).place).toBe('/join/return');
  const onPhone = await visitProvider(person, 'app');
  expect(onPhone.place).toBe('sportswearshop://join/return');
  expect((await finish(onPhone)).status).toBe(200);
  const query = { state: 'elsewhere.abc', code: 'x' };
  const stray = await t.anyone.send('GET /auth/providers/:id/return', { params, query });
  expect(stray.status).toBe(400);
});

test('an unknown provider and one that is down are named', async () => {
  const gone = await startTestProvider(PUBLIC_URL);
  await gone.close();
  const shop = await startTestShop({ env: { OIDC_PROVIDERS: gone.setting } });
  shop.shop.log.level = 'silent';
  const start = id =>
    shop.anyone.send('POST /auth/providers/:id/start', {
      params: { id },
      body: { returnTo: 'web' },
    });
  expect((await start('other')).status).toBe(404);
  expect((await start('club')).body).toMatchObject({
    status: 503,
    detail: expect.stringContaining('Club ID'),
  });
  await shop.close();
});
