// The real server over a database in memory, for the app's Jest tests. It ends with its parent.
import { startSweeps } from '../../server/src/sweeps';
import { TestClock } from '../../server/src/testing/test-clock';
import { startTestShop } from '../../server/src/testing/test-shop';

class RunningClock extends TestClock {
  override now() {
    return new Date();
  }
}

const { app, shop, close } = await startTestShop({ stocked: true, clock: new RunningClock() });
const url = await app.listen({ host: '127.0.0.1', port: 0 });
const stopSweeps = startSweeps(shop);

process.once('disconnect', async () => {
  await stopSweeps();
  // A connection left by an unfinished request would hold the server open for over a minute.
  app.server.closeAllConnections();
  await close();
});
process.send({ E2E_URL: url, E2E_DATA_DIR: shop.settings.dataDir });
