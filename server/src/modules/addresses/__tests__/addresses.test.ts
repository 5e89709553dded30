import { MOST_ADDRESSES } from '@shop/contract';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestShop } from '../../../testing/test-shop';

const home = { name: 'Ro', line1: '1 Mill Lane', city: 'Leeds', postcode: 'ls14ap', country: 'GB' };
let t;
beforeAll(async () => {
  t = await startTestShop();
});
afterAll(() => t.close());

const save = (member, change = {}) =>
  member.send('POST /me/addresses', { body: { ...home, ...change } });
const defaults = async member =>
  (await member.ok('GET /me/addresses')).items
    .filter(a => a.isDefault)
    .map(a => a.line1)
    .sort();

test('an address is tidied and kept once', async () => {
  const member = await t.member();
  await Promise.all([save(member), save(member, { postcode: 'LS1 4AP', line2: '' })]);
  expect((await member.ok('GET /me/addresses')).items).toMatchObject([
    { postcode: 'LS1 4AP', line2: null, isDefault: true },
  ]);
});

test('each country always has one default', async () => {
  const member = await t.member();
  await save(member);
  await save(member, { line1: 'Ring 2', postcode: '10115', country: 'DE' });
  const { id } = (await save(member, { line1: '3 Dock Road' })).body;
  expect(await defaults(member)).toEqual(['1 Mill Lane', 'Ring 2']);
  const body = { ...home, line1: '4 Dock Road', isDefault: true };
  await member.ok('PUT /me/addresses/:id', { params: { id }, body });
  expect(await defaults(member)).toEqual(['4 Dock Road', 'Ring 2']);
  await member.ok('DELETE /me/addresses/:id', { params: { id } });
  expect(await defaults(member)).toEqual(['1 Mill Lane', 'Ring 2']);
});

test("nobody can change or remove another member's address", async () => {
  const params = { id: (await save(await t.member())).body.id };
  const other = await t.member();
  expect((await other.send('PUT /me/addresses/:id', { params, body: home })).status).toBe(404);
  expect((await other.send('DELETE /me/addresses/:id', { params })).status).toBe(404);
});

test.each([
  [{ postcode: '10115' }, 'postcode'],
  [{ name: ' ' }, 'name'],
  [{ postcode: '75001', country: 'FR' }, 'country'],
])('%j is refused at its field', async (change, path) => {
  expect((await save(await t.member(), change)).body.fields).toMatchObject([{ path }]);
});

test('the book has a limit', async () => {
  const member = await t.member();
  for (let n = 0; n < MOST_ADDRESSES; n++) await save(member, { line1: `${n} Long Street` });
  expect((await save(member)).body.code).toBe('too_many_addresses');
});
