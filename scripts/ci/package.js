// Installs the packed tarball outside the checkout, and buys something from its demo shop.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ensureBuilt } from '../build/index.js';
import { npm } from '../project.js';
import { startDemo } from '../test/demo-shop.js';

async function install(folder) {
  await npm(['pack', '--loglevel=warn', '--pack-destination', folder]);
  const tarball = join(folder, readdirSync(folder)[0]);
  await npm(['install', '--prefix', folder, '--no-audit', '--no-fund', tarball], { cwd: folder });
  return join(folder, 'node_modules/.bin/sportswear-shop');
}

async function checkApp(url) {
  const page = await (await fetch(url)).text();
  const script = /<script[^>]+src="([^"]+)"/.exec(page)?.[1];
  assert(script, 'The app is not served at /.');
  const response = await fetch(new URL(script, url));
  assert.match(response.headers.get('content-type'), /javascript/);
  assert((await response.text()).length > 0);
}

async function findBuyable(api) {
  for (const { id } of (await api('GET /products?region=GB&sort=price-asc')).items) {
    for (const variant of (await api(`GET /products/${id}`)).variants) {
      // Not every product is open to a guest, and the demo has stock that only a store holds.
      const line = `PUT /bag/lines/${variant.id}`;
      if (variant.available === 0) continue;
      const quote = await api(line, { quantity: 1 })
        .then(() => api('POST /checkout/quote', { fulfilment: 'delivery' }))
        .catch(() => undefined);
      if (quote && variant.available >= 10) return { variant, quote };
      await api(line, { quantity: 0 });
    }
  }
  assert.fail('The demo has nothing that a guest can have delivered.');
}

async function checkOrder(api) {
  const { variant, quote } = await findBuyable(api);
  const address = { name: 'A Shopper', line1: '1 High Street', city: 'London', postcode: 'N1 9GU' };
  const request = {
    fulfilment: 'delivery',
    email: 'shopper@example.com',
    address: { ...address, country: 'GB' },
    expectedTotalMinor: quote.totalMinor,
    payment: { method: 'card', token: 'test_ok' },
  };
  const { id } = await api('POST /orders', request, { 'idempotency-key': randomUUID() });
  const order = await api(`GET /orders/${id}`);
  assert.equal(order.status, 'paid');
  assert.equal(order.totalMinor, quote.totalMinor);
  assert.deepEqual(
    order.lines.map(line => line.variantId),
    [variant.id],
  );
}

await ensureBuilt();
const { tsImport } = await import('tsx/esm/api');
const { newGuest } = await tsImport('../../e2e/support/shop-api.ts', import.meta.url);
const folder = mkdtempSync(join(tmpdir(), 'shop-package-'));
let shop;
try {
  shop = await startDemo(await install(folder));
  process.env.E2E_URL = shop.url;
  await checkApp(shop.url);
  console.log('The installed package serves the app.');
  await checkOrder((await newGuest()).api);
  console.log('The installed package takes an order.');
} finally {
  await shop?.stop();
  rmSync(folder, { recursive: true });
}
