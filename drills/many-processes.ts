import assert from 'node:assert/strict';
import { closeBooks } from './support/books';
import { Buyers } from './support/buyers';
import type { Drill } from './support/drill';
import { Site } from './support/site';

export const manyProcesses: Drill = {
  about: 'processes started together on an empty database make one shop, and share its limits',
  engines: ['postgres'],
  size: 200,
  async run(trial) {
    const site = await Site.prepare(trial);
    const twins = [site.twin(trial), site.twin(trial)];
    const sites = [site, ...twins];
    await Promise.all(sites.map(each => each.start(['demo', '--empty'])));
    await site.addGoods();

    const statuses: number[] = [];
    for (const each of [...sites, ...sites]) {
      statuses.push(
        (await each.call('POST /auth/code', { body: { email: 'a@example.com' } })).status,
      );
    }
    assert.deepEqual(statuses, [202, 202, 202, 202, 202, 429]);

    const crowds = sites.map((each, n) => new Buyers(each, trial.seed + n));
    await Promise.all(crowds.map(buyers => buyers.start(4)));
    await Promise.all(crowds.map(buyers => buyers.untilMoreOrders(trial.size)));
    await Promise.all(crowds.map(buyers => buyers.finish()));
    await Promise.all(twins.map(twin => twin.stop()));
    await closeBooks(trial, site, ...crowds);
  },
};
