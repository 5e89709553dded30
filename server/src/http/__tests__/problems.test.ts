import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestShop } from '../../testing/test-shop';

let t;
beforeAll(async () => {
  t = await startTestShop();
});
afterAll(() => t.close());

test('an unknown region is refused with the regions that exist', async () => {
  const answer = await t.anyone.send('POST /auth/guest', { body: { region: 'FR' } });
  expect(answer.headers['content-type']).toContain('application/problem+json');
  expect(answer.body).toMatchObject({ status: 400, code: 'unknown_region' });
  expect(answer.body.known.toSorted()).toEqual(['DE', 'GB', 'JP', 'US']);
});

test('a wrong field is named', async () => {
  const { body } = await t.anyone.send('POST /auth/guest', { body: { region: 7 } });
  expect(body).toMatchObject({ code: 'invalid_request', fields: [{ path: 'region' }] });
});

test('a body that is not JSON is refused', async () => {
  const { body } = await t.anyone.send('POST /auth/guest', {
    body: '{"region":',
    headers: { 'content-type': 'application/json' },
  });
  expect(body).toMatchObject({ status: 400, code: 'invalid_request' });
});

test('the shop lists its regions and its clock', async () => {
  const info = await t.anyone.ok('GET /shop');
  expect(info).toMatchObject({ demo: true, now: t.clock.now().toISOString() });
  expect(info.regions.find(region => region.code === 'GB').deliveryFeeMinor).toBe(500);
});

test.each([
  ['multipart/form-data', 'no boundary'],
  ['multipart/form-data; boundary=b', '--b\r\nbroken'],
  [
    'multipart/form-data; boundary=b',
    '--b\r\nContent-Disposition: form-data; name="sheet"; filename="a.csv"\r\n\r\ncut short',
  ],
])('a broken upload is refused: %s, %j', async (type, body) => {
  const staff = await t.staff('merchandiser');
  const answer = await staff.send('POST /staff/import', {
    body,
    headers: { 'content-type': type },
  });
  expect(answer.body).toMatchObject({ status: 400, code: 'invalid_request' });
});
