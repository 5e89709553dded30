import assert from 'node:assert/strict';
import { runCommand } from '../server/src/testing/shop-process';
import type { Drill } from './support/drill';
import { Site } from './support/site';

export const secondProcess: Drill = {
  about: 'a second process on one embedded folder is refused, and a killed one leaves no lock',
  engines: ['embedded'],
  async run(trial) {
    const site = await Site.prepare(trial);
    await site.start(['demo', '--empty']);
    for (const args of [['serve'], ['demo'], ['restore', 'any.tar.gz', '--replace']]) {
      const { status, stderr } = await runCommand(args, site.env);
      assert.equal(status, 1);
      assert.match(stderr, /is in use by another process/);
      trial.say(`${args[0]} was refused`);
    }
    await site.ok('GET /health');
    await site.server?.stop('SIGKILL');
    await site.start();
    await site.ok('GET /health');
  },
};
