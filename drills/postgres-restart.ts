import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { closeBooks } from './support/books';
import { Buyers } from './support/buyers';
import type { Drill } from './support/drill';
import { Site } from './support/site';

export const postgresRestart: Drill = {
  about: 'PostgreSQL stopping or crashing gives 503s, and the same process carries on afterwards',
  engines: ['postgres'],
  size: 6,
  async run(trial) {
    const site = await Site.open(trial);
    const buyers = new Buyers(site, trial.seed);
    await buyers.start(8);
    for (let restarts = 0; restarts < trial.size; restarts++) {
      await buyers.untilMoreOrders(30);
      site.cluster?.stop(restarts % 2 ? 'fast' : 'immediate');
      await sleep(1500);
      assert.equal((await site.call('GET /health')).body.code, 'unavailable');
      await site.ok('GET /health/live');
      site.cluster?.start();
    }
    await buyers.untilMoreOrders(30);
    await site.ok('GET /health');
    assert(!buyers.outages.has('no answer'), 'A request was left without an answer.');
    await closeBooks(trial, site, buyers);
  },
};
