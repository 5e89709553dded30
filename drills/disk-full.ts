import assert from 'node:assert/strict';
import { rm, statfs, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { runCommand, scratchFolder } from '../server/src/testing/shop-process';
import { closeBooks } from './support/books';
import { Buyers } from './support/buyers';
import { until, run, type Drill, type Trial } from './support/drill';
import { Site } from './support/site';

async function mountSmallDisk(trial: Trial): Promise<string> {
  const folder = await scratchFolder();
  trial.defer(folder.remove);
  await run('mount', ['-t', 'tmpfs', '-o', 'size=256m', 'tmpfs', folder.path]);
  trial.defer(() => run('umount', [folder.path]));
  return folder.path;
}

export const diskFull: Drill = {
  about:
    'a full disk gives 503s, and the shop carries on once there is room (needs root, to mount)',
  engines: ['embedded', 'postgres'],
  size: 3,
  async run(trial) {
    const disk = await mountSmallDisk(trial);
    const site = await Site.open(trial, {}, disk);
    const buyers = new Buyers(site, trial.seed);
    const ballast = join(disk, 'ballast');
    await buyers.start(8);
    for (let fillings = 0; fillings < trial.size; fillings++) {
      await buyers.untilMoreOrders(50);
      buyers.outages.clear();
      const { bavail, bsize } = await statfs(disk);
      await assert.rejects(writeFile(ballast, Buffer.alloc((bavail + 4096) * bsize)), /ENOSPC/);
      await until('the shop says so', () =>
        [...buyers.outages.keys()].join().includes('disk is full'),
      );
      const backup = await runCommand(['backup', join(disk, 'backup')], site.env);
      assert.match(backup.stderr, /disk is full/);
      await sleep(3000);
      await site.ok('GET /health/live');
      await rm(ballast);
    }
    await buyers.untilMoreOrders(50);
    await closeBooks(trial, site, buyers);
  },
};
