// These journeys run their own shop, since its settings must name the provider.
import { once } from 'node:events';
import { createServer } from 'node:net';
import { scratchFolder, ShopProcess } from '../server/src/testing/shop-process';
import { startTestProvider } from '../server/src/testing/test-provider';
import { expect, test } from '@playwright/test';

let url, provider, shop, folder;

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return String(port);
}

test.beforeAll(async () => {
  const PORT = await freePort();
  provider = await startTestProvider(`http://127.0.0.1:${PORT}`);
  folder = await scratchFolder();
  shop = new ShopProcess(['demo', '--empty'], {
    PORT,
    DATA_DIR: folder.path,
    OIDC_PROVIDERS: provider.setting,
  });
  url = await shop.address();
});

test.afterAll(async () => {
  await Promise.all([shop.stop(), provider.close()]);
  await folder.remove();
});

async function openProfile(page) {
  await page.goto(`${url}/profile`);
  await page.getByTestId('onboarding-button-skip').click();
  await page.getByTestId('profile-button-join').click();
}

test('a provider makes a new member, and later brings them back to where they were', async ({
  page,
}) => {
  const visited = [];
  page.on('request', request => visited.push(request.url()));
  await openProfile(page);
  await page.getByRole('button', { name: 'Continue with Club ID' }).click();
  await expect(page).toHaveURL(`${url}/interests`);
  const token = await page.evaluate(() => JSON.parse(localStorage.getItem('device:token')));
  expect(visited.join()).not.toContain(token);

  await page.goto(`${url}/profile`);
  await page.getByTestId('profile-row-sign-out').click();
  await page.getByTestId('profile-button-join').click();
  await page.getByTestId('join-provider-club').click();
  await expect(page.getByTestId('profile-card-member')).toContainText('Club Runner');
  await expect(page).toHaveURL(`${url}/profile`);
});

test('an unverified email is turned away, with the code as the way in', async ({ page }) => {
  provider.person = { sub: 'two', email: 'admin@example.com', email_verified: false, name: 'Two' };
  await openProfile(page);
  await page.getByTestId('join-provider-club').click();
  await expect(page.getByTestId('join-error')).toContainText('Sign in with a code');
  await expect(page.getByTestId('join-field-email')).toBeVisible();
  await expect(page).toHaveURL(`${url}/join`);
});
