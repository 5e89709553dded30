import { readFile } from 'node:fs/promises';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { filedMailPaths } from '../../../mail/mail-folder';
import { TestClient } from '../../../testing/test-client';
import { codeMailedTo, mailTo } from '../../../testing/test-mail';
import { startTestShop } from '../../../testing/test-shop';
import { signInByCode } from '../../../testing/test-sign-in';

let t;
beforeAll(async () => {
  t = await startTestShop();
});
afterAll(() => t.close());

const ask = (email, region?) => t.anyone.send('POST /auth/code', { body: { email, region } });
const enter = (email, code, from = t.anyone) =>
  from.send('POST /auth/sign-in', { body: { email, code, region: 'GB' } });
const freshCode = async email => (await ask(email), codeMailedTo(t.shop, email));
const otherThan = code => (code === '000000' ? '000001' : '000000');

describe('signing in by code', () => {
  test('the first sign-in creates the member and later ones find them, however the email is typed', async () => {
    const first = await signInByCode(t, 'new@example.com');
    expect(first).toMatchObject({ isNewMember: true, member: { roles: ['member'] } });
    await ask(' NEW@Example.com ');
    const again = await enter('New@example.com', await codeMailedTo(t.shop, 'new@example.com'));
    expect(again.body).toMatchObject({ isNewMember: false, member: { id: first.member.id } });
  });

  test.each(['GB', 'DE'])(
    'in %s the file is there at the answer, with one six-digit run',
    async region => {
      const email = `file-${region.toLowerCase()}@example.com`;
      expect(await ask(email, region)).toMatchObject({ status: 202, body: Buffer.alloc(0) });
      const [path] = await filedMailPaths(t.shop, email);
      const runs = new Set((await readFile(path, 'utf8')).match(/\d{6,}/g));
      expect([...runs]).toEqual([await codeMailedTo(t.shop, email)]);
      const [{ subject }] = await mailTo(t.shop, email);
      expect(subject).toContain(region === 'DE' ? 'Anmeldecode' : 'sign-in code');
    },
  );

  test('a member and a stranger get the same answers', async () => {
    const answers = async email => {
      const unasked = await enter(email, '123456');
      const asked = await ask(email);
      const wrong = await enter(email, otherThan(await codeMailedTo(t.shop, email)));
      return [unasked, asked, wrong].map(({ status, body }) => ({ status, body }));
    };
    expect(await answers('stranger@example.com')).toEqual(await answers('editor@example.com'));
  });

  test('a code works once, also when sent five times at once', async () => {
    const code = await freshCode('once@example.com');
    const answers = await Promise.all([1, 2, 3, 4, 5].map(() => enter('once@example.com', code)));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 400, 400, 400, 400]);
  });

  test('a code lasts ten minutes', async () => {
    const early = await freshCode('early@example.com');
    const late = await freshCode('late@example.com');
    t.clock.advance({ minutes: 9, seconds: 59 });
    expect((await enter('early@example.com', early)).status).toBe(200);
    t.clock.advance({ seconds: 1 });
    expect((await enter('late@example.com', late)).body.code).toBe('code_expired');
  });

  test.each([
    [4, 200],
    [5, 400],
  ])('after %i wrong tries the right code answers %i', async (misses, status) => {
    const email = `misses-${misses}@example.com`;
    const code = await freshCode(email);
    for (let miss = 1; miss <= misses; miss++) {
      const { body } = await enter(email, otherThan(code));
      expect(body).toMatchObject({ code: 'wrong_code', triesLeft: 5 - miss });
    }
    expect((await enter(email, code)).status).toBe(status);
  });

  test('an email may ask for five codes in ten minutes, even with address limits lifted', async () => {
    for (let asked = 0; asked < 5; asked++)
      expect((await ask('five@example.com')).status).toBe(202);
    expect((await ask('five@example.com')).body).toMatchObject({
      code: 'rate_limited',
      retryAfterSeconds: 600,
    });
    t.clock.advance({ minutes: 10 });
    expect((await ask('five@example.com')).status).toBe(202);
  });

  test('fifty wrong codes in a day stop further guesses until the day is over', async () => {
    const email = 'guessed@example.com';
    for (let round = 0; round < 10; round++) {
      const wrong = otherThan(await freshCode(email));
      for (let miss = 0; miss < 5; miss++) await enter(email, wrong);
      t.clock.advance({ minutes: 10 });
    }
    expect((await enter(email, await freshCode(email))).status).toBe(429);
    t.clock.advance({ days: 1 });
    expect((await enter(email, await freshCode(email))).status).toBe(200);
  });

  test('one network address may ask for a hundred codes', async () => {
    const limited = await startTestShop({ env: { RATE_LIMIT_PER_MINUTE: '6000' } });
    const statuses = [];
    for (let n = 0; n <= 100; n++) {
      const body = { email: `n${n}@example.com` };
      statuses.push((await limited.anyone.send('POST /auth/code', { body })).status);
    }
    await limited.close();
    expect(statuses).toEqual([...Array(100).fill(202), 429]);
  });

  test('an expired guest token does not stand in the way', async () => {
    const from = new TestClient(t.app, 'long-gone');
    expect((await signInByCode(t, 'back@example.com', { from })).isNewMember).toBe(true);
  });
});

describe('sessions', () => {
  test('signing out ends that session alone', async () => {
    const phone = (await signInByCode(t, 'two@example.com')).client;
    const laptop = (await signInByCode(t, 'two@example.com')).client;
    await phone.ok('POST /auth/sign-out');
    expect((await phone.send('GET /me')).status).toBe(401);
    expect((await laptop.send('GET /me')).status).toBe(200);
  });

  test('a session ends ninety days after its last use, and an ended guest is cleared away', async () => {
    const [active, idle, member] = [await t.guest(), await t.guest(), await t.member()];
    await ask('unused@example.com');
    t.clock.advance({ days: 60 });
    await active.ok('GET /me');
    t.clock.advance({ days: 60 });
    expect((await idle.send('GET /me')).status).toBe(401);
    await t.sweep();
    const all = table => t.shop.db.selectFrom(table).selectAll().execute();
    const shoppers = (await all('shoppers')).map(({ id }) => id);
    expect([active, idle, member].map(({ id }) => shoppers.includes(id))).toEqual([
      true,
      false,
      true,
    ]);
    expect(await all('sessions')).toMatchObject([{ shopperId: active.id }]);
    expect([...(await all('signInCodes')), ...(await all('attempts'))]).toEqual([]);
  });
});

describe('the profile', () => {
  test('a change touches only what it names', async () => {
    const member = await t.member();
    await member.ok('PATCH /me', { body: { displayName: ' Ro ', city: 'Leeds', pushToken: 'p' } });
    await member.ok('PATCH /me', { body: {} });
    const body = { city: '', notifications: { dropAlerts: false } };
    expect(await member.ok('PATCH /me', { body })).toMatchObject({
      displayName: 'Ro',
      city: null,
      pushToken: 'p',
      notifications: { dropAlerts: false, orderUpdates: true },
    });
  });

  test.each([{ roles: ['admin'] }, { email: 'a@example.com' }, { displayName: 'a\nb' }])(
    '%j is refused',
    async body => {
      expect((await (await t.member()).send('PATCH /me', { body })).status).toBe(400);
    },
  );

  test('a shopper moves to a known region only', async () => {
    const guest = await t.guest();
    await guest.ok('PUT /me/region', { body: { region: 'de' } });
    const refused = await guest.send('PUT /me/region', { body: { region: 'FR' } });
    expect(refused.body.code).toBe('unknown_region');
    expect(await guest.ok('GET /me')).toEqual({ region: 'DE', member: null });
  });
});
