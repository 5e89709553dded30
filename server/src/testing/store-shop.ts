// `npm run store-shop` keeps a small shop as this release stores it, for later releases to open.
import { writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { version } from '../../../package.json';
import { writeBackup } from '../backup/write-backup';
import { embeddedFormat } from './embedded-format';
import { checkOut, memberWithPoints, withLine } from './test-checkout';
import { addGoods } from './test-goods';
import { startTestShop } from './test-shop';

const PICTURE = '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 3 4"><circle r="2"/></svg>';
const stem = fileURLToPath(new URL(`../backup/__tests__/stored/${version}`, import.meta.url));

const t = await startTestShop({ serverUrl: '' });
const { productId, variantId } = await addGoods(t);
const member = await withLine(await memberWithPoints(t, 500), variantId);
const { id, number, totalMinor } = await checkOut(member, { points: 200 });
const facts = {
  format: await embeddedFormat(t.shop.db),
  now: t.clock.now(),
  token: member.token,
  productId,
  variantId,
  picture: await t.shop.media.saveDrawing(PICTURE),
  order: { id, number, totalMinor },
};
await writeBackup(t.shop.db, t.shop.media, `${stem}.tar.gz`);
await writeFile(`${stem}.json`, `${JSON.stringify(facts, null, 2)}\n`);
await t.close();
