import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { closeBooks, checkBooksOf } from './support/books';
import { Buyers, CARD } from './support/buyers';
import type { Drill } from './support/drill';
import { Site } from './support/site';

export const backup: Drill = {
  about: 'a backup taken during checkout restores on either engine, and backs up to the same bytes',
  engines: ['embedded', 'postgres'],
  size: 300,
  async run(trial) {
    const site = await Site.open(trial);
    const buyers = new Buyers(site, trial.seed);
    await buyers.start(8);
    await buyers.untilMoreOrders(trial.size);
    const first = join(site.folder, 'first.tar.gz');
    const ordersBefore = [...buyers.acknowledged.values()];
    await site.command('backup', first);
    await closeBooks(trial, site, buyers);

    for (const engine of ['embedded', 'postgres'] as const) {
      const copy = await Site.prepare({ ...trial, engine });
      const second = join(copy.folder, 'second.tar.gz');
      await copy.command('restore', first);
      await copy.command('backup', second);
      assert((await readFile(second)).equals(await readFile(first)), 'The archives differ.');

      copy.variantIds = site.variantIds;
      await copy.start();
      const newcomers = new Buyers(copy, trial.seed);
      assert.equal((await newcomers.buy(await newcomers.newGuest(), CARD)).status, 'paid');
      await copy.stop();
      await checkBooksOf(copy, ordersBefore);
      trial.say(`restored on ${engine}: same archive, balanced books, and it takes an order`);
    }
  },
};
