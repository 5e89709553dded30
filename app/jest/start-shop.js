const { fork } = require('node:child_process');
const path = require('node:path');

/** Starts one shop for both platforms. The tests find it through the environment. */
module.exports = async () => {
  const root = path.resolve(__dirname, '../..');
  const shop = fork(path.join(root, 'scripts/test/memory-shop.ts'), {
    cwd: root,
    execArgv: ['--import', 'tsx'],
    env: { ...process.env, TEST_DATABASE_URL: '' },
    stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
  });
  globalThis.shopProcess = shop;
  const whereabouts = await new Promise((resolve, reject) => {
    shop.once('message', resolve);
    shop.once('exit', () => reject(new Error('The test shop did not start.')));
  });
  Object.assign(process.env, whereabouts);
};
