import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import Fastify from 'fastify';
import { systemClock } from '../server/src/clock';
import { openTestDatabase } from '../server/src/db/test-database';
import { TestGateway } from '../server/src/payments/test-gateway/test-gateway';
import { scratchFolder } from '../server/src/testing/shop-process';
import { closeBooks } from './support/books';
import { Buyers, CARD } from './support/buyers';
import { until, type Drill, type Trial } from './support/drill';
import { Site } from './support/site';

type Call = 'createIntent' | 'status' | 'cancel' | 'refund';

interface Bank {
  /** A gateway module that calls it over HTTP. */
  module: string;
  hangs?: 'before acting' | 'after acting';
}

const moduleFor = (address: string): string => `
  const call = name => async argument => {
    const headers = { 'content-type': 'application/json' };
    const body = JSON.stringify({ name, argument });
    return (await (await fetch('${address}', { method: 'POST', headers, body })).json()).result;
  };
  export default () => ({
    methods: () => [{ id: 'card', label: 'Card', tokenUrl: '${address}/tokens' }],
    ...Object.fromEntries(['createIntent', 'status', 'cancel', 'refund'].map(name => [name, call(name)])),
    readNotice: async () => null,
  });`;

/** The test gateway with books of its own, outside the shop. */
async function openBank(trial: Trial): Promise<Bank> {
  const [database, folder] = await Promise.all([openTestDatabase(''), scratchFolder()]);
  const gateway = new TestGateway(database.db, systemClock, 'secret');
  const bank: Bank = { module: join(folder.path, 'gateway.mjs') };
  const app = Fastify({ forceCloseConnections: true });
  app.post<{ Body: { name: Call; argument: never } }>('/', async ({ body }, reply) => {
    const { hangs } = bank;
    const result = hangs === 'before acting' ? null : await gateway[body.name](body.argument);
    return hangs ? reply : { result };
  });
  await writeFile(bank.module, moduleFor(await app.listen({ host: '127.0.0.1', port: 0 })));
  for (const cleanUp of [folder.remove, database.close, () => app.close()]) trial.defer(cleanUp);
  return bank;
}

export const gatewayHang: Drill = {
  about: 'a gateway that hangs leaves orders pending, and they settle by themselves afterwards',
  engines: ['embedded', 'postgres'],
  size: 12,
  async run(trial) {
    const bank = await openBank(trial);
    const site = await Site.open(trial, {
      PAYMENT_GATEWAY: bank.module,
      PAYMENT_TIMEOUT_MS: '1000',
    });
    const buyers = new Buyers(site, trial.seed);
    await buyers.start(8, 100);

    async function orderWhileHanging(hangs: Bank['hangs']) {
      await buyers.untilMoreOrders(trial.size);
      bank.hangs = hangs;
      const token = await buyers.newGuest();
      const { id, status } = await buyers.buy(token, CARD);
      assert.equal(status, 'pending');
      const { body } = await site.call(`POST /orders/${id}/payment/cancel`, { token });
      assert.equal(body.code, 'gateway_unavailable');
      await site.ok('GET /health');
      bank.hangs = undefined;
      return async () => (await site.ok<{ status: string }>(`GET /orders/${id}`, { token })).status;
    }

    await orderWhileHanging('before acting');
    const statusOfCharged = await orderWhileHanging('after acting');
    await buyers.finish();
    await until('the charged order is paid', async () => (await statusOfCharged()) === 'paid', 120);
    await closeBooks(trial, site, buyers);
  },
};
