import AxeBuilder from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';
import { newGuest, newMember } from './shop-api';

export * from './checkout';
export * from './products';
export * from './shop-api';
export { expect };

export const NARROW = { width: 320, height: 640 };
export const LAPTOP = { width: 1280, height: 800 };

/** Chromium logs every refusal and every call made offline, and the app handles both. */
const isHandled = message =>
  /status of 4\d\d/.test(message.text())
    ? message.location().url.includes('/api/v1/')
    : message.text().includes('ERR_INTERNET_DISCONNECTED');

export const test = base.extend({
  baseURL: ({}, use) => use(process.env.E2E_URL),

  /** A test that provokes an error pushes a pattern for it here. */
  expectedErrors: ({}, use) => use([]),

  context: async ({ context, baseURL, expectedErrors }, use) => {
    const faults = [];
    context.on('weberror', fault => faults.push(fault.error().stack));
    context.on('console', message => {
      if (message.type() !== 'error' || isHandled(message)) return;
      faults.push(`${message.text()} (${message.location().url})`);
    });
    context.on('request', request => {
      const { protocol, origin, href } = new URL(request.url());
      if (protocol.startsWith('http') && origin !== baseURL) faults.push(`Another host: ${href}`);
    });
    await use(context);
    const unexpected = faults.filter(fault => !expectedErrors.some(known => known.test(fault)));
    expect(unexpected, 'console errors and requests to other hosts').toEqual([]);
  },
});

/** Opens `link` on a device that is past onboarding and holds `session`. Returns the session. */
export async function enterAs(page: Page, session, link = '/') {
  const { token, region, member } = session;
  await page.addInitScript(
    ({ origin, token, stored }) => {
      // Once only, so that a reload keeps what the app has stored since.
      if (location.origin !== origin || localStorage.getItem(`entered:${token}`)) return;
      localStorage.setItem(`entered:${token}`, 'yes');
      localStorage.setItem('device:token', JSON.stringify(token));
      localStorage.setItem('device:session:1', JSON.stringify(stored));
    },
    { origin: process.env.E2E_URL, token, stored: { regionCode: region, member } },
  );
  await page.goto(link);
  return session;
}

export const enterAsGuest = async (page: Page, link = '/', region = 'GB') =>
  enterAs(page, await newGuest(region), link);

export const enterAsMember = async (page: Page, link = '/', region = 'GB') =>
  enterAs(page, await newMember({ region }), link);

export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    .analyze();
  const found = violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html.slice(0, 200)}\n${node.failureSummary}`),
  );
  expect(found, 'axe violations').toEqual([]);
}
