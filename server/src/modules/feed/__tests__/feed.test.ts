import { addHours } from 'date-fns';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { newId } from '../../../ids';
import { addProduct } from '../../../testing/test-products';
import { startTestShop } from '../../../testing/test-shop';

let t;
const MANY = Array.from({ length: 31 }, (_, index) => `team-${index}`);
const hoursAgo = hours => addHours(t.clock.now(), -hours);

async function addStory(title, details) {
  const story = {
    id: newId(),
    region: 'GB',
    kind: 'coaching',
    title,
    summary: '',
    body: '',
    mediaPaths: [],
    interestIds: [],
    productIds: [],
    status: 'published',
    publishedAt: hoursAgo(1),
    ...details,
  };
  await t.shop.db.insertInto('stories').values(story).execute();
  return story.id;
}

async function wholeFeed(client, region = 'GB') {
  const items = [];
  let cursor;
  do {
    const page = await client.ok('GET /feed', { query: { region, ...(cursor && { cursor }) } });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}
const titles = items => items.flatMap(({ story }) => story?.title ?? []);
const numbered = (name, count) => Array.from({ length: count }, (_, index) => `${name} ${index}`);

beforeAll(async () => {
  t = await startTestShop();
  await t.shop.db
    .insertInto('interests')
    .values([
      { id: 'running', region: 'GB', kind: 'sport', name: 'Running', sportTag: 'running' },
      { id: 'laufen', region: 'DE', kind: 'sport', name: 'Laufen', sportTag: 'running' },
      ...MANY.map(id => ({ id, region: 'GB', kind: 'team', name: id, sportTag: null })),
    ])
    .execute();
  for (const [index, title] of numbered('Plain', 8).entries())
    await addStory(title, { publishedAt: hoursAgo(index + 1) });
  for (const [index, title] of numbered('Run', 7).entries())
    await addStory(title, { publishedAt: hoursAgo(index + 50), interestIds: ['running'] });
  await addProduct(t, {
    title: 'Racer',
    sportTags: ['running'],
    liveAt: hoursAgo(90).toISOString(),
  });
  await addProduct(t, { title: 'Hoodie' });
});
afterAll(() => t.close());

test('acceptance 1: with no account the feed says that nothing is followed, newest first', async () => {
  expect((await t.anyone.ok('GET /feed', { query: { region: 'GB' } })).followsNothing).toBe(true);
  expect(titles(await wholeFeed(t.anyone))).toEqual([
    ...numbered('Plain', 8),
    ...numbered('Run', 7),
  ]);
  expect((await t.anyone.ok('GET /products', { query: { region: 'GB' } })).total).toBe(2);
});

test('acceptance 3: running stories and products come before newer ones, across pages', async () => {
  const member = await t.member();
  await member.ok('PUT /me/interests', { body: { interestIds: ['running'] } });
  const items = await wholeFeed(member);
  expect(titles(items)).toEqual([...numbered('Run', 7), ...numbered('Plain', 8)]);
  expect(items.flatMap(({ products = [] }) => products.map(card => card.title))).toEqual([
    'Racer',
    'Hoodie',
  ]);
});

test('a draft never shows, and a scheduled story shows from its time, in its region alone', async () => {
  const draft = await addStory('Draft', { region: 'US', status: 'draft' });
  const due = await addStory('Due', { region: 'US', publishedAt: hoursAgo(-1) });
  expect(await wholeFeed(t.anyone, 'US')).toEqual([]);
  for (const id of [draft, due])
    expect((await t.anyone.send('GET /stories/:id', { params: { id } })).status).toBe(404);
  t.clock.advance({ hours: 1 });
  expect(titles(await wholeFeed(t.anyone, 'US'))).toEqual(['Due']);
  expect(titles(await wholeFeed(t.anyone))).not.toContain('Due');
});

test('a story leaves out a tagged product that is not on sale yet', async () => {
  const shown = await addProduct(t, { region: 'JP' });
  const hidden = await addProduct(t, { region: 'JP', liveAt: hoursAgo(-48).toISOString() });
  const id = await addStory('Tagged', { region: 'JP', productIds: [hidden.id, shown.id] });
  expect(await t.anyone.ok('GET /stories/:id', { params: { id } })).toMatchObject({
    productIds: [shown.id],
    products: [{ id: shown.id }],
  });
});

test.each([
  'x',
  '-1~true',
  '1~true~soon~a',
  '1~true~2027-01-01T00:00:00Z~\0',
  '1~true~0000-01-01T00:00:00Z~a',
])('the cursor %j is refused', async cursor => {
  expect((await t.anyone.send('GET /feed', { query: { region: 'GB', cursor } })).status).toBe(400);
});

test.each([
  ['none', [], 400],
  ['31', MANY, 400],
  ["another region's", ['laufen'], 404],
])('following %s is refused and changes nothing', async (_, interestIds, status) => {
  const guest = await t.guest();
  await guest.ok('PUT /me/interests/:id', { params: { id: 'running' } });
  expect((await guest.send('PUT /me/interests', { body: { interestIds } })).status).toBe(status);
  expect(await guest.ok('GET /me/interests')).toEqual({ interestIds: ['running'] });
});

test('a 31st follow is refused until one is dropped', async () => {
  const guest = await t.guest();
  const follow = () => guest.send('PUT /me/interests/:id', { params: { id: 'running' } });
  await guest.ok('PUT /me/interests', { body: { interestIds: MANY.slice(1) } });
  expect((await follow()).body.code).toBe('too_many_interests');
  await guest.ok('DELETE /me/interests/:id', { params: { id: MANY[1] } });
  expect((await follow()).body.interestIds).toHaveLength(30);
});
