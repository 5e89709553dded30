import { readFile, readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { expect, onTestFinished, test } from 'vitest';
import { auditBooks } from '../../testing/audit-books';
import { embeddedFormat } from '../../testing/embedded-format';
import { checkOut, pointsOf, readOrder, stockOf, withLine } from '../../testing/test-checkout';
import { TestClient } from '../../testing/test-client';
import { startTestShop } from '../../testing/test-shop';

const STORED = fileURLToPath(new URL('stored', import.meta.url));
const releases = (await readdir(STORED)).flatMap(name => /^(.+)\.json$/.exec(name)?.[1] ?? []);

// Until a release is published, `npm run store-shop` remakes its files. After that they never change.
test.each(releases)('a shop stored by release %s opens, and carries on selling', async release => {
  const facts = JSON.parse(await readFile(join(STORED, `${release}.json`), 'utf8'));
  const t = await startTestShop({ backup: join(STORED, `${release}.tar.gz`) });
  onTestFinished(t.close);
  t.clock.set(facts.now);
  if (!t.databaseUrl) expect(await embeddedFormat(t.shop.db)).toEqual(facts.format);

  const member = new TestClient(t.app, facts.token);
  expect(await readOrder(member, facts.order)).toMatchObject({ ...facts.order, status: 'paid' });
  expect(await pointsOf(member)).toBe(328);
  expect((await t.anyone.ok('GET /products', { query: { region: 'GB' } })).items).toMatchObject([
    { id: facts.productId },
  ]);
  expect((await t.app.inject(`/media/${facts.picture}?w=96`)).statusCode).toBe(200);

  const next = await checkOut(await withLine(member, facts.variantId));
  expect(next.status).toBe('paid');
  expect(next.number).not.toBe(facts.order.number);
  expect(await stockOf(t, facts.variantId)).toEqual({ onHand: 8, reserved: 0 });
  expect(await auditBooks(t.shop.db)).toEqual([]);
});
