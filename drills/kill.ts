import { setTimeout as sleep } from 'node:timers/promises';
import { closeBooks } from './support/books';
import { Buyers } from './support/buyers';
import { Dice } from './support/dice';
import type { Drill } from './support/drill';
import { Site } from './support/site';

export const kill: Drill = {
  about: 'kill -9 during checkout loses no acknowledged order, and the books balance',
  engines: ['embedded', 'postgres'],
  size: 50,
  async run(trial) {
    const site = await Site.open(trial);
    const buyers = new Buyers(site, trial.seed);
    const dice = new Dice(trial.seed);
    await buyers.start(8);
    for (let kills = 1; kills <= trial.size; kills++) {
      await buyers.untilMoreOrders(5);
      await sleep(dice.below(400));
      await site.server?.stop('SIGKILL');
      await site.start();
      if (kills % 10 === 0) trial.say(`${kills} kills, ${buyers.acknowledged.size} orders`);
    }
    await closeBooks(trial, site, buyers);
  },
};
