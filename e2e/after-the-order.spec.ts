import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { fromRoot } from '../scripts/project.js';
import {
  demoStaff,
  enterAs,
  enterAsGuest,
  expect,
  expectAccessible,
  fillAddress,
  fillCard,
  findProduct,
  HOME,
  LAPTOP,
  NARROW,
  newEmail,
  newGuest,
  newMember,
  newProduct,
  readMail,
  shown,
  test,
} from './support';

const AT_SOHO = { fulfilment: 'pickup', storeId: 'gb-soho', address: null };

async function placeOrder({ api }, variant, choices = {}) {
  await api(`PUT /bag/lines/${variant.id}`, { quantity: 1 });
  const request = {
    fulfilment: 'delivery',
    email: newEmail(),
    address: { ...HOME, country: 'GB' },
    payment: { method: 'card', token: 'test_ok' },
    ...choices,
  };
  const { totalMinor } = await api('POST /checkout/quote', request);
  return api(
    'POST /orders',
    { ...request, expectedTotalMinor: totalMinor },
    { 'idempotency-key': randomUUID() },
  );
}

/** A member of staff at a laptop of their own. */
async function staffPage(browser, role, link) {
  const page = await (await browser.newContext({ viewport: LAPTOP })).newPage();
  await enterAs(page, await demoStaff(role), link);
  return page;
}

const cardOf = (page, number) =>
  page.getByTestId(/^queue-(order|return|refund)$/).filter({ hasText: number });
const confirm = page => shown(page, 'dialog-button-confirm').click();

test('buy, ship, deliver, return half, and see the refund', async ({ page, browser }) => {
  const member = await newMember();
  const [variant] = (await newProduct()).variants;
  await member.api(`PUT /bag/lines/${variant.id}`, { quantity: 2 });
  await enterAs(page, member, '/checkout');
  await fillAddress(page);
  await fillCard(page);
  await shown(page, 'checkout-button-place').click();
  await shown(page, 'confirmation-button-order').click();
  await expect(shown(page, 'order-button-cancel')).toBeVisible();
  await expectAccessible(page);
  const [{ number }] = (await member.api('GET /orders')).items;

  const desk = await staffPage(browser, 'fulfilment', '/staff/warehouse');
  await shown(desk, 'queue-field-search').fill(number);
  const card = cardOf(desk, number);
  await card.getByTestId('queue-button-packed').click();
  await card.getByTestId('queue-button-shipped').click();
  await confirm(desk);
  await expect(desk.getByText('Enter the tracking number')).toBeVisible();
  await expectAccessible(desk);
  await shown(desk, 'queue-field-carrier').fill('Parcelway');
  await shown(desk, 'queue-field-number').fill('PW123');
  await confirm(desk);
  await card.getByTestId('queue-button-delivered').click();
  await expect(card.getByTestId('order-status')).toHaveText('Delivered');

  await page.goto('/orders');
  await expect(shown(page, 'orders-row')).toContainText('Delivered');
  await expectAccessible(page);
  await shown(page, 'orders-row').click();
  await expect(shown(page, 'order-tracking')).toContainText('PW123');
  await shown(page, 'order-button-return').click();
  await expect(shown(page, 'return-button-confirm')).toBeDisabled();
  await shown(page, 'return-quantity-more').click();
  await shown(page, 'return-select-reason').click();
  await page.getByRole('radio', { name: 'Too small' }).click();
  await expect(shown(page, 'refund-totalMinor')).toHaveText('£60.00');
  await expect(page.getByRole('radio')).toHaveCount(0);
  await expectAccessible(page);
  await shown(page, 'return-button-confirm').click();
  const [label] = await Promise.all([
    page.waitForEvent('download'),
    shown(page, 'order-button-label').click(),
  ]);
  expect(label.suggestedFilename()).toBe(`${number}-R1.pdf`);
  expect(await readFile(await label.path(), 'latin1')).toMatch(/^%PDF-/);
  await expectAccessible(page);

  await shown(desk, 'queue-tab-returns').click();
  await expect(cardOf(desk, `${number}-R1`)).toContainText('Too small');
  await expectAccessible(desk);
  await cardOf(desk, `${number}-R1`).getByTestId('queue-button-receive').click();
  await confirm(desk);
  await readMail(member.member.email, /We are refunding £60\.00/);
  await expect
    .poll(async () => (await member.api('GET /orders')).items[0].refundedMinor)
    .toBe(6000);
  await page.reload();
  await expect(shown(page, 'order-refunded')).toHaveText('£60.00');
  await expect(shown(page, 'order-return')).toContainText('Refunded');
  await desk.context().close();
});

test('buy for pickup, Ready, pay and Collected by code', async ({ page, browser }) => {
  const member = await newMember();
  const { variants } = await findProduct('run club t-shirt');
  const variant = await inStockAtSoho(member, variants);
  const order = await placeOrder(member, variant, {
    ...AT_SOHO,
    payment: { method: 'payOnCollection' },
  });

  const till = await staffPage(browser, 'associate', '/staff/pickups');
  const card = cardOf(till, order.number);
  await expect(card).toContainText('To pay');
  await expectAccessible(till);
  await card.getByTestId('queue-button-readyForPickup').click();
  await expect(card).toHaveCount(0);

  await enterAs(page, member, `/orders/${order.id}`);
  await expect(shown(page, 'order-status')).toHaveText('Ready to collectTo pay');
  await expectAccessible(page);
  const code = await shown(page, 'order-collection-code').innerText();

  await shown(till, 'queue-field-search').fill(code);
  await card.getByTestId('queue-button-payment').click();
  await confirm(till);
  await card.getByTestId('queue-button-collected').click();
  await expect(shown(till, 'queue-field-code')).toHaveValue(code);
  await shown(till, 'queue-field-code').fill('000000');
  await confirm(till);
  await expect(shown(till, 'queue-error')).toContainText("isn't this order's code");
  await expectAccessible(till);
  await shown(till, 'queue-field-code').fill(code);
  await confirm(till);
  await expect(till.getByText(`Order ${order.number} is collected`)).toBeVisible();

  await page.reload();
  await expect(shown(page, 'order-status')).toHaveText('Collected');
  await expect(shown(page, 'order-button-return')).toBeVisible();
  await till.context().close();
});

async function inStockAtSoho({ api }, variants) {
  for (const variant of variants.filter(({ available }) => available > 0)) {
    await api(`PUT /bag/lines/${variant.id}`, { quantity: 1 });
    if ((await api('POST /checkout/quote', AT_SOHO)).shortLines.length === 0) return variant;
    await api(`PUT /bag/lines/${variant.id}`, { quantity: 0 });
  }
  throw new Error('Soho has none of these sizes.');
}

test('a guest on another device sees the fee, and exchanges a size by their link', async ({
  page,
  browser,
}) => {
  const [small] = (await newProduct()).variants;
  const order = await placeOrder(await newGuest(), small);
  const { api } = await demoStaff('fulfilment');
  for (const to of ['packed', 'shipped', 'delivered']) {
    await api(`POST /staff/orders/${order.id}/move`, {
      to,
      tracking: { carrier: 'Parcelway', number: '1' },
    });
  }
  await enterAsGuest(page, `/orders/${order.id}`);
  await expect(shown(page, 'order-missing')).toBeVisible();

  await page.goto(/http\S+/.exec((await readMail(order.email, /exchange items until/)).text)[0]);
  await shown(page, 'order-button-return').click();
  await expect(shown(page, 'refund-feeMinor')).toHaveText('−£5.00');
  await expect(shown(page, 'refund-totalMinor')).toHaveText('£55.00');
  await expectAccessible(page);
  await shown(page, 'return-select-outcome').click();
  await page.getByRole('radio', { name: 'Exchange for M' }).click();
  await shown(page, 'return-button-confirm').click();
  await expect(shown(page, 'order-return')).toContainText('Your new size is reserved until');
  await expect(shown(page, 'order-button-return')).toHaveCount(0);

  const desk = await staffPage(browser, 'fulfilment', '/staff/warehouse');
  await shown(desk, 'queue-tab-returns').click();
  await cardOf(desk, `${order.number}-R1`).getByTestId('queue-button-receive').click();
  await expect(desk.getByText('Send the new size to Wren Okafor')).toBeVisible();
  await expectAccessible(desk);
  await confirm(desk);
  await readMail(order.email, /Your new size is on its way/);
  await page.reload();
  await expect(shown(page, 'order-return')).toContainText('Exchanged');
  await desk.context().close();
});

test('a shopper in Germany withdraws from the contract on a narrow phone', async ({ page }) => {
  const member = await newMember({ region: 'DE' });
  const { variants } = await findProduct('run club', 'DE');
  const address = {
    name: 'Jo Berg',
    line1: 'Weg 1',
    city: 'Berlin',
    postcode: '10119',
    country: 'DE',
  };
  const order = await placeOrder(
    member,
    variants.find(({ available }) => available > 5),
    { address },
  );
  await page.setViewportSize(NARROW);
  await enterAs(page, member, `/orders/${order.id}`);
  await page.getByRole('button', { name: 'Vertrag widerrufen' }).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Widerruf bestätigen' }).click();
  await expect(shown(page, 'order-cancelled')).toContainText('Du hast diese Bestellung widerrufen');
  await readMail(order.email, /Dein Widerruf/);
  await expectAccessible(page);
});

const withOldOrders = test.extend({
  shop: async ({}, use) => {
    const child = fork(fromRoot('e2e/support/shop-with-old-orders.ts'), {
      execArgv: ['--import', 'tsx'],
    });
    const [shop] = await once(child, 'message');
    await use(shop);
    child.kill();
    await once(child, 'exit');
  },
  baseURL: ({ shop }, use) => use(shop.url),
});

withOldOrders(
  'acceptance 11: the Return button is hidden 31 days after delivery',
  async ({ page, shop }) => {
    const { open, closed } = shop;
    await page.goto(`/orders/${open.id}?key=${open.key}`);
    await page.getByTestId('onboarding-button-skip').click();
    await expect(shown(page, 'order-button-return')).toBeVisible();

    await page.goto(`/orders/${closed.id}?key=${closed.key}`);
    await expect(shown(page, 'order-return-window')).toHaveText(
      'Last day for returns: 31 Mar 2027',
    );
    await expect(shown(page, 'order-button-return')).toHaveCount(0);
    await page.goto(`/orders/${closed.id}/return?key=${closed.key}`);
    await expect(shown(page, 'return-closed')).toBeVisible();
  },
);
