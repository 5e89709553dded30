import { addHours } from 'date-fns';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { newId } from '../../../ids';
import { startTestShop } from '../../../testing/test-shop';

let t;
beforeAll(async () => void (t = await startTestShop()));
afterAll(() => t.close());

const inHours = hours => addHours(t.clock.now(), hours);

async function addEvent({ hours = 24, ...details } = {}) {
  const event = {
    id: newId(),
    region: 'GB',
    title: 'Track night',
    kind: 'workout',
    description: '',
    imagePath: null,
    city: 'Leeds',
    venue: 'The oval',
    lat: 53.8,
    lng: -1.55,
    startsAt: inHours(hours),
    endsAt: inHours(hours + 1),
    capacity: 1,
    ...details,
  };
  await t.shop.db.insertInto('events').values(event).execute();
  return { params: { id: event.id } };
}
const register = (client, event) => client.send('PUT /events/:id/registration', event);
const taken = async event => (await t.anyone.ok('GET /events/:id', event)).registeredCount;

test('acceptance 10: the second member finds the event full, until the first cancels', async () => {
  const [event, first, second] = [await addEvent(), await t.member(), await t.member()];
  await register(first, event);
  expect((await register(first, event)).body).toMatchObject({
    registered: true,
    registeredCount: 1,
  });
  expect((await register(second, event)).body.code).toBe('event_full');
  await first.ok('DELETE /events/:id/registration', event);
  expect((await register(second, event)).body).toMatchObject({
    registered: true,
    registeredCount: 1,
  });
});

test('of 50 members racing for the last place, one gets it', async () => {
  const event = await addEvent({ capacity: 2 });
  await register(await t.member(), event);
  const members = await Promise.all(Array.from({ length: 50 }, () => t.member()));
  const answers = await Promise.all(members.map(member => register(member, event)));
  expect(answers.filter(({ status }) => status === 200)).toHaveLength(1);
  expect(answers.filter(({ body }) => body.code === 'event_full')).toHaveLength(49);
  expect(await taken(event)).toBe(2);
});

test("a guest, another region's member and a latecomer are refused", async () => {
  const [event, started] = [await addEvent(), await addEvent({ hours: 0 })];
  expect((await register(await t.guest(), event)).body.code).toBe('members_only');
  expect((await register(await t.member({ region: 'DE' }), event)).body.code).toBe('not_found');
  expect((await register(await t.member(), started)).body.code).toBe('event_started');
  expect([await taken(event), await taken(started)]).toEqual([0, 0]);
});

test('a deleted account frees its place', async () => {
  const [event, member] = [await addEvent(), await t.member()];
  expect((await register(member, event)).body.registeredCount).toBe(1);
  await member.ok('DELETE /me');
  expect(await taken(event)).toBe(0);
});

test('events are found by region, city and date, soonest first', async () => {
  for (const [title, city, hours] of [
    ['Late', 'Austin', 72],
    ['Early', 'Austin', 5],
    ['Past', 'Austin', -3],
    ['Away', 'Boston', 9],
  ]) {
    await addEvent({ region: 'US', title, city, hours });
  }
  const found = async query =>
    (await t.anyone.ok('GET /events', { query: { region: 'US', ...query } })).items.map(
      ({ title }) => title,
    );
  expect(await found({})).toEqual(['Early', 'Away', 'Late']);
  expect(await found({ city: 'austin' })).toEqual(['Early', 'Late']);
  expect(await found({ from: inHours(9).toISOString(), to: inHours(72).toISOString() })).toEqual([
    'Away',
  ]);
  expect(
    (await t.anyone.send('GET /events', { query: { region: 'US', from: 'soon' } })).status,
  ).toBe(400);
});
