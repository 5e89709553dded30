import { fromRoot } from '../../scripts/project.js';
import { startDemo } from '../../scripts/test/demo-shop.js';

/** One demo shop serves the whole run, unless E2E_URL and E2E_DATA_DIR name a running one. */
export default async function globalSetup() {
  if (process.env.E2E_URL) {
    if (!process.env.E2E_DATA_DIR) throw new Error("Set E2E_DATA_DIR to that shop's DATA_DIR.");
    process.env.E2E_URL = new URL(process.env.E2E_URL).origin;
    return;
  }
  const { url, dataDir, stop } = await startDemo(process.execPath, [fromRoot('scripts/shop.js')]);
  Object.assign(process.env, { E2E_URL: url, E2E_DATA_DIR: dataDir });
  return stop;
}
