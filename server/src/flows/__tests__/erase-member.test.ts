import { readFile } from 'node:fs/promises';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { filedMailPaths } from '../../mail/mail-folder';
import { queueMail } from '../../mail/outbox';
import { byCard, checkOut, withLine } from '../../testing/test-checkout';
import { addGoods } from '../../testing/test-goods';
import { startTestShop } from '../../testing/test-shop';
import { signInByCode } from '../../testing/test-sign-in';

const email = 'wren@example.com';
const address = {
  name: 'Wren Okafor',
  line1: '14 Quarry Rise',
  city: 'Otley',
  postcode: 'LS21 1AA',
  country: 'GB',
};
const personal = new RegExp(
  [email, address.name, address.line1, address.city, address.postcode].join('|'),
  'i',
);

let t;
beforeAll(async () => {
  t = await startTestShop();
});
afterAll(() => t.close());

/** Every table, whoever added it, and the mail folder. */
async function placesHolding(pattern) {
  const { db } = t.shop;
  const tables =
    await sql`select tablename from pg_tables where schemaname = current_schema()`.execute(db);
  const found = new Set();
  for (const { tablename } of tables.rows) {
    const { rows } = await sql`select whole::text from ${sql.table(tablename)} whole`.execute(db);
    if (rows.some(({ whole }) => pattern.test(whole))) found.add(tablename);
  }
  for (const path of await filedMailPaths(t.shop)) {
    if (pattern.test(await readFile(path, 'utf8'))) found.add('mail folder');
  }
  return [...found].sort();
}

test('after deletion no table or mail holds the member, and their tokens get 401', async () => {
  const laptop = (await signInByCode(t, email)).client;
  const { client: phone, member } = await signInByCode(t, email);
  await phone.ok('PATCH /me', { body: { displayName: address.name, city: address.city } });
  await phone.ok('POST /me/addresses', { body: address });
  await queueMail(
    t.shop.db,
    { to: email, subject: 'Unsent', blocks: [address.name] },
    t.clock.now(),
  );
  expect(await placesHolding(personal)).toEqual(
    expect.arrayContaining(['addresses', 'mail folder', 'members', 'outbox']),
  );

  await phone.ok('DELETE /me');

  expect(await placesHolding(personal)).toEqual([]);
  expect(await placesHolding(new RegExp(member.id))).toEqual([]);
  for (const device of [phone, laptop]) expect((await device.send('GET /me')).status).toBe(401);
  expect(await signInByCode(t, email)).toMatchObject({
    isNewMember: true,
    member: { displayName: '' },
  });
});

test('only an open order keeps the address, and only until it closes', async () => {
  const { variantId } = await addGoods(t);
  const buy = async (shopper, token) =>
    checkOut(await withLine(shopper, variantId), { email, address, ...byCard(token) });
  const { client } = await signInByCode(t, email);
  const declined = await buy(client, 'test_declined');
  const open = [await buy(client, 'test_ok'), await buy(t.guest(), 'test_ok')];
  expect([declined, ...open].map(({ status }) => status)).toEqual(['failed', 'paid', 'paid']);
  await t.sweep();

  await client.ok('DELETE /me');

  expect(await placesHolding(new RegExp(email))).toEqual([]);
  expect(await placesHolding(personal)).toEqual(['orders']);
  const ids = open.map(({ id }) => id);
  await t.shop.db
    .updateTable('orders')
    .set({ status: 'delivered' })
    .where('id', 'in', ids)
    .execute();
  await t.sweep();
  expect(await placesHolding(personal)).toEqual([]);
  const again = await signInByCode(t, email);
  expect((await again.client.ok('GET /orders')).items).toEqual([]);
});

test('of two admins who leave at once, one stays', async () => {
  const admins = [(await signInByCode(t, 'admin@example.com')).client, await t.staff('admin')];
  const answers = await Promise.all(admins.map(admin => admin.send('DELETE /me')));
  expect(answers.map(({ status }) => status).sort()).toEqual([204, 409]);
  expect(answers.find(({ status }) => status === 409).body.code).toBe('last_admin');
});

test('a guest has no account to delete', async () => {
  expect((await (await t.guest()).send('DELETE /me')).body.code).toBe('members_only');
});
