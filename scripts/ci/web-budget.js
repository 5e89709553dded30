// Weighs the JavaScript that a new visitor loads up to and including Home, as the browser fetches it.
import { statSync } from 'node:fs';
import { ensureBuilt, server, web } from '../build/index.js';
import { fromRoot } from '../project.js';
import { startDemo } from '../test/demo-shop.js';
import { findChromium } from '../test/find-programs.js';
import { holdToBudget } from './budget.js';

await ensureBuilt(server, web);
const { chromium } = await import('@playwright/test');
const browser = await chromium.launch({ executablePath: findChromium() });
const shop = await startDemo(process.execPath, [fromRoot('dist/server/main.js')]);
try {
  const page = await browser.newPage({ viewport: { width: 390, height: 844 } });
  // The app fetches other screens ahead after a pause. That holds nobody up, so it is left out.
  await page.addInitScript(() => {
    const { setTimeout } = globalThis;
    globalThis.setTimeout = (work, ms, ...args) => (ms >= 1000 ? 0 : setTimeout(work, ms, ...args));
  });
  const scripts = new Set();
  page.on('request', request => {
    const { pathname } = new URL(request.url());
    if (pathname.endsWith('.js')) scripts.add(pathname);
  });
  await page.goto(shop.url);
  await page.getByTestId('onboarding-button-skip').click();
  await page.getByTestId('dock-tab-shop').waitFor();
  await page.reload({ waitUntil: 'networkidle' });

  const sizes = [...scripts].map(path => statSync(fromRoot(`dist/web${path}.gz`)).size);
  const total = sizes.reduce((sum, size) => sum + size);
  holdToBudget(`First-load JavaScript, gzipped, in ${sizes.length} files`, total, 350_000);
} finally {
  await Promise.all([browser.close(), shop.stop()]);
}
