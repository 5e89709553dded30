import range from 'lodash/range.js';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestShop } from '../../testing/test-shop';
import { signInByCode } from '../../testing/test-sign-in';

let t;
beforeAll(async () => {
  t = await startTestShop();
});
afterAll(() => t.close());

test("a member's follows stay and a guest's fill the room up to thirty", async () => {
  const ids = range(10, 50).map(n => `interest-${n}`);
  const interests = ids.map(id => ({ id, region: 'GB', kind: 'team', name: id }));
  await t.shop.db.insertInto('interests').values(interests).execute();
  const follow = (shopper, chosen) =>
    t.shop.db
      .insertInto('follows')
      .values(chosen.map(interestId => ({ shopperId: shopper.id, interestId })))
      .execute();
  const guest = await t.guest();
  await follow(await t.member({ email: 'fan@example.com' }), ids.slice(15));
  await follow(guest, ids.slice(0, 20));
  const { member } = await signInByCode(t, 'fan@example.com', { from: guest });
  expect(member.interestIds).toEqual([...ids.slice(0, 5), ...ids.slice(15)]);
  expect((await guest.send('GET /me')).status).toBe(401);
});

test("signing in with another member's token takes nothing from that member", async () => {
  const other = await t.member();
  await signInByCode(t, 'second@example.com', { from: other });
  expect((await other.ok('GET /me')).member.id).toBe(other.id);
});

test('a welcome bonus is given once, and only where the region sets one', async () => {
  await t.shop.db
    .updateTable('regions')
    .set({ welcomeBonusPoints: 250 })
    .where('code', '=', 'DE')
    .execute();
  await t.shop.regions.refresh();
  const balance = async (email, region) =>
    (await signInByCode(t, email, { region })).member.pointsBalance;
  expect(await balance('de@example.com', 'DE')).toBe(250);
  expect(await balance('de@example.com', 'DE')).toBe(250);
  expect(await balance('gb@example.com', 'GB')).toBe(0);
  expect(await balance('gb@example.com', 'DE')).toBe(0);
});
