// Run as a child process. Serves a shop on 1 April 2027, with orders delivered 31 and 30 days before.
import { fromRoot } from '../../scripts/project.js';
import { buildServer } from '../../server/src/http/build-server';
import { checkOut, withLine } from '../../server/src/testing/test-checkout';
import { addGoods } from '../../server/src/testing/test-goods';
import { deliver } from '../../server/src/testing/test-returns';
import { startTestShop } from '../../server/src/testing/test-shop';

const t = await startTestShop();
const { variantId } = await addGoods(t);

async function deliveredOn(day: string) {
  t.clock.set(`${day}T09:00:00Z`);
  return deliver(await t.staff('fulfilment'), await checkOut(await withLine(t.guest(), variantId)));
}

const closed = await deliveredOn('2027-03-01');
const open = await deliveredOn('2027-03-02');
t.clock.set('2027-04-01T09:00:00Z');

const server = buildServer(t.shop, { webDir: fromRoot('dist/web') });
process.send({ url: await server.listen({ host: '127.0.0.1', port: 0 }), open, closed });
process.once('SIGTERM', () => server.close().then(t.close));
