import { afterAll, beforeAll, expect, test } from 'vitest';
import { memberWithPoints } from '../../../testing/test-checkout';
import { startTestShop } from '../../../testing/test-shop';

let t;
beforeAll(async () => {
  t = await startTestShop();
  const reward = {
    region: 'GB',
    title: 'Treat',
    description: '',
    costPoints: 400,
    kind: 'voucher',
    valueMinor: 500,
  };
  await t.shop.db
    .insertInto('rewards')
    .values([
      { ...reward, id: 'fiver' },
      { ...reward, id: 'coach', kind: 'experience', valueMinor: null },
      { ...reward, id: 'abroad', region: 'DE' },
    ])
    .execute();
});
afterAll(() => t.close());

const redeem = (client, id, key) =>
  client.send('POST /rewards/:id/redeem', {
    params: { id },
    headers: key && { 'idempotency-key': key },
  });

test('redeeming spends the points, issues a voucher or a code, and shows in the history', async () => {
  const member = await memberWithPoints(t, 900);
  await redeem(member, 'fiver');
  await redeem(member, 'coach');
  expect(await member.ok('GET /me/rewards')).toMatchObject({
    balance: 100,
    items: [{ valueMinor: 500, code: null }, { code: expect.stringMatching(/^\w{4}-\w{4}$/) }],
  });
  expect((await member.ok('GET /me/points')).items.map(({ delta }) => delta)).toEqual([
    -400, -400, 900,
  ]);
});

test("too few points, a guest and another region's reward are refused, and nothing is spent", async () => {
  const member = await memberWithPoints(t, 399);
  expect((await redeem(member, 'fiver')).body).toMatchObject({
    code: 'too_few_points',
    missing: 1,
  });
  expect((await redeem(member, 'abroad')).body.code).toBe('not_found');
  expect((await redeem(await t.guest(), 'fiver')).body.code).toBe('members_only');
  expect(await member.ok('GET /me/rewards')).toEqual({ balance: 399, items: [] });
});

test('of two redemptions racing for one balance, one gets a reward', async () => {
  const member = await memberWithPoints(t, 500);
  const answers = await Promise.all([redeem(member, 'fiver'), redeem(member, 'coach')]);
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect(await member.ok('GET /me/rewards')).toMatchObject({
    balance: 100,
    items: [{ title: 'Treat' }],
  });
});

test('one key sent twice at once spends once', async () => {
  const member = await memberWithPoints(t, 900);
  const [first, second] = await Promise.all(
    [1, 2].map(() => redeem(member, 'fiver', 'the-same-key-twice')),
  );
  expect(second.body).toEqual(first.body);
  expect((await member.ok('GET /me/rewards')).balance).toBe(500);
});
