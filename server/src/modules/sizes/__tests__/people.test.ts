import { MOST_PEOPLE } from '@shop/contract';
import { expect, test } from 'vitest';
import { signInByCode } from '../../../testing/test-sign-in';
import { useCatalogue } from '../../catalogue/__tests__/shopping';

const shopping = useCatalogue();

const save = (client, nickname, sizes = ['clothing:M']) =>
  client.send('POST /me/sizes', { body: { nickname, sizes } });
const people = async client => (await client.ok('GET /me/sizes')).items;

test("a child's saved sizes narrow a list to what is in stock for them", async () => {
  const shoe = { category: ['Shoes'], gender: 'kids' };
  await shopping.add({ ...shoe, title: 'Fits', sizes: ['1', '13'] });
  await shopping.add({ ...shoe, title: 'Gone', sizes: ['13'], stock: {} });
  const { items } = await shopping.t.anyone.ok('GET /sizes', { query: { region: 'GB' } });
  expect(items).toMatchObject([{ scale: 'kidsShoes', sizes: [{ label: '13' }, { label: '1' }] }]);
  const { body } = await save(await shopping.t.guest(), 'Robin', [items[0].sizes[0].value]);
  expect(await shopping.titles({ size: body.sizes })).toEqual(['Fits']);
});

test('only their owner changes or forgets a person', async () => {
  const [owner, other] = [await shopping.t.guest(), await shopping.t.guest()];
  const { id } = (await save(owner, 'Me')).body;
  const change = { params: { id }, body: { nickname: 'Me', sizes: ['clothing:L'] } };
  expect((await other.send('PUT /me/sizes/:id', change)).status).toBe(404);
  await other.ok('DELETE /me/sizes/:id', { params: { id } });
  await owner.ok('PUT /me/sizes/:id', change);
  expect(await people(owner)).toEqual([{ id, ...change.body }]);
  await owner.ok('DELETE /me/sizes/:id', { params: { id } });
  expect(await people(owner)).toEqual([]);
});

test('a size without its scale, and one person too many, are refused', async () => {
  const guest = await shopping.t.guest();
  expect((await save(guest, 'Me', ['M'])).status).toBe(400);
  for (let count = 0; count < MOST_PEOPLE; count++) await save(guest, `Child ${count}`);
  expect((await save(guest, 'Me')).body.code).toBe('too_many_people');
});

test("a guest's people join the member's at sign-in, whose own sizes stand", async () => {
  const email = 'sizes@example.com';
  const [member, guest] = [await shopping.t.member({ email }), await shopping.t.guest()];
  await save(member, 'Me', ['clothing:S']);
  await save(guest, 'me');
  await save(guest, 'Robin');
  await signInByCode(shopping.t, email, { from: guest });
  expect(await people(member)).toMatchObject([
    { nickname: 'Me', sizes: ['clothing:S'] },
    { nickname: 'Robin' },
  ]);
});
