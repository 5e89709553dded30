import { readdir, readFile, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { migrations } from '../../db/migrations';
import { sqlMigration } from '../../db/migrations/sql-migration';
import { openPostgres } from '../../db/database';
import { openTestDatabase } from '../../db/test-database';
import { openMediaStore } from '../../media/media-store';
import { startTestShop } from '../../testing/test-shop';
import { restoreBackup } from '../restore-backup';
import { writeBackup } from '../write-backup';

const AWKWARD = `O'Neil "\\N" \\ {a,b} ☃ \t`;

let t;
let target;
let media;
let picture;
const file = name => join(t.shop.settings.dataDir, name);
const restore = (name, options) => restoreBackup(target.db, media, file(name), options);

async function archiveOfTarget() {
  await writeBackup(target.db, media, file('again'));
  return readFile(file('again'));
}

beforeAll(async () => {
  t = await startTestShop();
  await t.member({ displayName: AWKWARD });
  picture = await t.shop.media.saveDrawing('<svg xmlns="http://www.w3.org/2000/svg"/>');
  await sql`insert into shoppers select 'guest' || n, now() from generate_series(1, 4500) n`.execute(
    t.shop.db,
  );
  await writeBackup(t.shop.db, t.shop.media, file('first'));
  target = await openTestDatabase();
  media = await openMediaStore(file('restored-media'));
});
afterAll(() => Promise.all([target.close(), t.close()]));

test('a restored shop has its rows and pictures, and gives the same archive', async () => {
  await restore('first');
  const names = await target.db.selectFrom('members').select('displayName').execute();
  expect(names).toContainEqual({ displayName: AWKWARD });
  expect(media.has(picture)).toBe(true);
  expect((await archiveOfTarget()).equals(await readFile(file('first')))).toBe(true);
});

test('only its owner can read an archive', async () => {
  expect((await stat(file('first'))).mode & 0o777).toBe(0o600);
});

test('references are enforced again after a restore', async () => {
  const orphan = target.db.insertInto('follows').values({ shopperId: 'nobody', interestId: 'x' });
  await expect(orphan.execute()).rejects.toMatchObject({ code: '23503' });
});

test('a shop is replaced only when that is asked for', async () => {
  await target.db.deleteFrom('shoppers').where('id', '=', 'guest1').execute();
  await expect(restore('first')).rejects.toThrow(/here already. Add --replace/);
  await restore('first', { replace: true });
  expect((await archiveOfTarget()).equals(await readFile(file('first')))).toBe(true);
});

const rewritten = (from, to) => whole =>
  gzipSync(Buffer.from(gunzipSync(whole).toString('latin1').replace(from, to), 'latin1'));

test.each([
  ['cut short', whole => whole.subarray(0, whole.length - 200), /not a whole shop backup/],
  ['empty', () => '', /not a whole shop backup/],
  ['no archive', () => 'Handle,Title', /not a whole shop backup/],
  ['short of rows', rewritten(/\["guest7",.*\n/, row => ' '.repeat(row.length)), /missing/],
  ['from a newer release', rewritten('001-shop', '999-next'), /newer release/],
])('an archive that is %s is refused and changes nothing', async (_, spoil, message) => {
  const whole = await readFile(file('first'));
  await writeFile(file('spoilt'), spoil(whole));
  await expect(restore('spoilt', { replace: true })).rejects.toThrow(message);
  expect((await archiveOfTarget()).equals(whole)).toBe(true);
});

test('a backup that cannot be written says so and leaves the shop working', async () => {
  const before = await readdir(file('.'));
  await expect(writeBackup(t.shop.db, t.shop.media, file('no/such/folder'))).rejects.toThrow(
    /ENOENT/,
  );
  expect(await readdir(file('.'))).toEqual(before);
  await t.anyone.ok('GET /health');
});

test.runIf(process.env.TEST_DATABASE_URL)(
  'a shop that is being served is not replaced',
  async () => {
    const server = openPostgres(target.url);
    await sql`select 1`.execute(server.db);
    await expect(restore('first', { replace: true }).finally(server.close)).rejects.toThrow(
      /Stop the servers/,
    );
  },
);

test("an earlier release's backup is brought up to date", async ({ onTestFinished }) => {
  migrations['999-later'] = sqlMigration(`alter table regions rename name to title`);
  onTestFinished(() => delete migrations['999-later']);
  await restore('first', { replace: true });
  const regions = await target.db.selectFrom('regions').select('title').execute();
  expect(regions).toContainEqual({ title: 'Japan' });
});
