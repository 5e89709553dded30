import { randomUUID } from 'node:crypto';
import {
  enterAs,
  enterAsGuest,
  expect,
  expectAccessible,
  fillAddress,
  fillCard,
  fillGuestDetails,
  findProduct,
  HOME,
  joinByCode,
  newEmail,
  newGuest,
  newMember,
  newProduct,
  readMail,
  shown,
  test,
  unitsLeft,
} from './support';

async function withBag(page, session, link, details = {}) {
  const [variant] = (await newProduct(details)).variants;
  await session.api(`PUT /bag/lines/${variant.id}`, { quantity: 1 });
  await enterAs(page, session, link);
  return { ...session, variant };
}

const asGuest = async (page, link = '/checkout', details = {}) =>
  withBag(page, await newGuest(), link, details);
const place = page => shown(page, 'checkout-button-place').click();
const statuses = async api => (await api('GET /orders')).items.map(order => order.status);

test('a UK guest pays by card on one screen of eight fields, and can find the order again', async ({
  page,
}) => {
  const { api, variant } = await asGuest(page, '/bag');
  await shown(page, 'bag-promo-field').fill(' ten ');
  await shown(page, 'bag-promo-apply').click();
  await expect(shown(page, 'amounts-total')).toHaveText('£54.00');
  await expectAccessible(page);
  await shown(page, 'bag-button-checkout').click();
  await expect(shown(page, 'checkout-total')).toHaveText('£54.00');
  await expect(page.getByTestId('checkout-screen').getByRole('textbox')).toHaveCount(8);

  await place(page);
  await expect(shown(page, 'checkout-field-email')).toBeFocused();
  await expect(page.getByTestId('checkout-screen').locator('[aria-invalid=true]')).toHaveCount(8);
  await expectAccessible(page);

  const sent = [];
  page.on(
    'request',
    request => request.url().includes('/api/') && sent.push(request.postData() ?? ''),
  );
  const email = await fillGuestDetails(page);
  await expect(shown(page, 'checkout-field-card-number')).toHaveValue('4242 4242 4242 4242');
  await shown(page, 'checkout-button-place').dblclick();
  await expect(page.getByTestId('confirmation-accepted')).toContainText('Leeds LS1 4AP');
  await expectAccessible(page);
  expect(await statuses(api)).toEqual(['paid']);
  expect(await unitsLeft(variant)).toBe(4);
  expect(sent.join() + (await page.evaluate(() => JSON.stringify(localStorage)))).not.toMatch(
    /4242 ?4242/,
  );
  expect((await readMail(email)).text).toMatch(/\/orders\/\w+\?key=/);
});

test('a returning member orders in two taps from the bag', async ({ page }) => {
  const { api, variant } = await withBag(page, await newMember(), '/checkout');
  await fillAddress(page);
  await fillCard(page);
  await shown(page, 'checkout-check-save-address').click();
  await shown(page, 'checkout-check-save-card').click();
  await place(page);
  await expect(page.getByTestId('confirmation-points')).toContainText('60 points');

  await api(`PUT /bag/lines/${variant.id}`, { quantity: 1 });
  await page.goto('/bag');
  await shown(page, 'bag-button-checkout').click();
  await place(page);
  await expect(page.getByTestId('confirmation-accepted')).toContainText(HOME.line1);
  expect(await statuses(api)).toEqual(['paid', 'paid']);
});

for (const [who, start] of Object.entries({ guest: newGuest, member: newMember })) {
  test(`acceptance 5: a ${who} who wants 4 of the last 3 gets 3 and is told`, async ({ page }) => {
    const { api } = await withBag(page, await start(), '/bag', { stock: 3 });
    for (let taps = 0; taps < 3; taps += 1) await shown(page, 'bag-line-quantity-more').click();
    await expect(shown(page, 'bag-line-notice')).toHaveText('Only 3 left');
    await expect(shown(page, 'bag-line-quantity-value')).toHaveText('3');
    expect((await api('GET /bag')).lines).toMatchObject([{ quantity: 3 }]);
  });
}

test('acceptance 6: a guest pays for delivery, and signing in makes it free and keeps what was typed', async ({
  page,
}) => {
  await asGuest(page, '/checkout', { price: '20.00' });
  await expect(shown(page, 'amounts-delivery')).toHaveText('£5.00');
  await fillAddress(page);
  await shown(page, 'checkout-button-sign-in').click();
  await joinByCode(page);
  await expect(shown(page, 'amounts-delivery')).toHaveText('Free');
  await expect(shown(page, 'checkout-total')).toHaveText('£20.00');
  await expect(shown(page, 'address-field-line1')).toHaveValue(HOME.line1);
});

test('acceptance 7: a declined card fails the order, frees the stock and keeps the bag', async ({
  page,
}) => {
  const { api, variant } = await asGuest(page);
  await fillGuestDetails(page, '4000000000000002');
  await place(page);
  await expect(shown(page, 'checkout-problem')).toContainText('declined');
  expect(await statuses(api)).toEqual(['failed']);
  expect(await unitsLeft(variant)).toBe(5);
  expect((await api('GET /bag')).itemCount).toBe(1);

  await fillCard(page);
  await place(page);
  await expect(page.getByTestId('confirmation-accepted')).toBeVisible();
  expect(await statuses(api)).toEqual(['paid', 'failed']);
});

test('acceptance 9: a store that lacks a line is disabled and names it; another takes the pickup', async ({
  page,
}) => {
  const product = await findProduct('baseline pleated skirt');
  const variant = product.variants.find(({ storeStock }) =>
    [1, 2, 3].includes(Object.keys(storeStock).length),
  );
  const lacking = product.stores.find(({ id }) => !variant.storeStock[id]);
  const guest = await newGuest();
  await guest.api(`PUT /bag/lines/${variant.id}`, { quantity: 1 });
  await enterAs(page, guest, '/checkout');
  await shown(page, 'checkout-fulfilment-pickup').click();
  await expect(shown(page, `checkout-store-${lacking.id}`)).toBeDisabled();
  await expect(shown(page, `checkout-store-${lacking.id}`)).toContainText(product.title);
  await expectAccessible(page);

  await shown(page, `checkout-store-${Object.keys(variant.storeStock)[0]}`).click();
  await shown(page, 'checkout-field-email').fill(newEmail());
  await shown(page, 'checkout-payment-payOnCollection').click();
  await place(page);
  await expect(page.getByTestId('confirmation-accepted')).toContainText('To pay on collection');
  const [order] = (await guest.api('GET /orders')).items;
  await expect(page.getByTestId('confirmation-handover')).toHaveText(order.collectionCode);
});

test('stores are listed nearest first when location is allowed', async ({ page, context }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 53.48, longitude: -2.24 });
  await asGuest(page);
  await shown(page, 'checkout-fulfilment-pickup').click();
  await expect(
    page.getByRole('radiogroup', { name: 'Choose a store' }).getByRole('radio').first(),
  ).toContainText('Manchester');
});

test('acceptance 12: 120.00 earns 120 points, and points pay at most half of a subtotal', async ({
  page,
}) => {
  const { api } = await withBag(page, await newMember(), '/checkout', { price: '120.00' });
  await fillAddress(page);
  await fillCard(page);
  await place(page);
  await expect(page.getByTestId('confirmation-points')).toContainText('120 points');

  const bagWith = async price =>
    api(`PUT /bag/lines/${(await newProduct({ price })).variants[0].id}`, { quantity: 1 });
  await bagWith('2000.00');
  const order = {
    fulfilment: 'delivery',
    address: { ...HOME, country: 'GB' },
    expectedTotalMinor: 200000,
    payment: { method: 'card', token: 'test_ok' },
  };
  await api('POST /orders', order, { 'idempotency-key': randomUUID() });
  await bagWith('10.00');
  await page.goto('/checkout');
  await shown(page, 'checkout-field-points').fill('200');
  await expect(shown(page, 'checkout-total')).toHaveText('£8.00');
  await shown(page, 'checkout-field-points').fill('2000');
  await expect(shown(page, 'checkout-total')).toHaveText('£5.00');
});

test('a lost reply to Place order, then a reload, ends with one order on screen', async ({
  page,
  expectedErrors,
}) => {
  expectedErrors.push(/ERR_CONNECTION_RESET/);
  const { api, variant } = await asGuest(page);
  await page.route('**/api/v1/orders', async route => {
    await route.fetch();
    await route.abort('connectionreset');
  });
  await fillGuestDetails(page);
  await place(page);
  await expect(shown(page, 'checkout-problem')).toContainText("won't be charged twice");
  await page.reload();
  await expect(page.getByTestId('confirmation-accepted')).toBeVisible();
  expect(await statuses(api)).toEqual(['paid']);
  expect(await unitsLeft(variant)).toBe(4);
});

test("a bank's challenge can be left, resumed and approved", async ({ page }) => {
  const { api } = await asGuest(page);
  await fillGuestDetails(page);
  await shown(page, 'checkout-button-test-cards').click();
  await page.getByTestId('checkout-test-card-challenge').click();
  await place(page);
  await page.getByTestId('gateway-page-back').click();
  await expectAccessible(page);
  await page.getByTestId('confirmation-button-resume').click();
  await page.getByTestId('gateway-page-approve').click();
  await expect(page.getByTestId('confirmation-accepted')).toBeVisible();
  expect(await statuses(api)).toEqual(['paid']);
});

test('a payment with no answer can be cancelled, and checkout is as it was left', async ({
  page,
}) => {
  const { variant } = await asGuest(page);
  await fillGuestDetails(page);
  await shown(page, 'checkout-button-test-cards').click();
  await page.getByTestId('checkout-test-card-noAnswer').click();
  await place(page);
  await expect(page.getByTestId('confirmation-pending')).toContainText('Waiting for your bank');
  expect(await unitsLeft(variant)).toBe(4);
  await page.getByTestId('confirmation-button-cancel').click();
  await page.getByTestId('confirmation-button-retry').click();
  await expect(shown(page, 'address-field-city')).toHaveValue(HOME.city);
  expect(await unitsLeft(variant)).toBe(5);
});

test('an order for the last unit, which another shopper took meanwhile, says so and charges nothing', async ({
  page,
}) => {
  const { api, variant } = await asGuest(page, '/checkout', { stock: 1 });
  await fillGuestDetails(page);
  const rival = await newGuest();
  await rival.api(`PUT /bag/lines/${variant.id}`, { quantity: 1 });
  const order = {
    fulfilment: 'delivery',
    email: newEmail(),
    address: { ...HOME, country: 'GB' },
    expectedTotalMinor: 6000,
    payment: { method: 'card', token: 'test_ok' },
  };
  await rival.api('POST /orders', order, { 'idempotency-key': randomUUID() });
  await place(page);
  await expect(shown(page, 'checkout-problem')).toContainText('not in stock');
  expect(await statuses(api)).toEqual([]);
});

test('the bag changes size, undoes a removal, and replays what was done offline', async ({
  page,
  context,
}) => {
  const { api } = await asGuest(page, '/bag');
  const lines = async () =>
    (await api('GET /bag')).lines.map(({ size, quantity }) => `${size}×${quantity}`);
  await shown(page, 'bag-line-size').click();
  await page.getByRole('radio', { name: 'M', exact: true }).click();
  await expect.poll(lines).toEqual(['M×1']);
  await shown(page, 'bag-line-remove').click();
  await page.getByTestId('bag-button-undo').click();
  await expect(shown(page, 'bag-line-size')).toHaveText('Size M');

  await context.setOffline(true);
  await shown(page, 'bag-line-quantity-more').click();
  await expect(shown(page, 'amounts-total')).toHaveText('£120.00');
  await expect(shown(page, 'bag-button-checkout')).toHaveText("You're offline");
  expect(await lines()).toEqual(['M×1']);
  await context.setOffline(false);
  await expect.poll(lines).toEqual(['M×2']);

  await shown(page, 'bag-line-wishlist').click();
  await expect(page.getByTestId('bag-empty')).toBeVisible();
  expect((await api('GET /wishlist')).items).toHaveLength(1);
});

test('a purchase can be made by keyboard alone', async ({ page }) => {
  const { id } = await newProduct();
  await enterAsGuest(page, `/products/${id}`);
  async function tabTo(testId) {
    await expect(shown(page, testId).first()).toBeVisible();
    for (let presses = 0; presses < 80; presses += 1) {
      if (await page.evaluate(wanted => document.activeElement.dataset.testid === wanted, testId))
        return;
      await page.keyboard.press('Tab');
    }
    throw new Error(`Tab never reaches ${testId}.`);
  }
  const press = async (testId, key = 'Enter') => tabTo(testId).then(() => page.keyboard.press(key));
  await press('product-size', 'Space');
  await press('product-button-add');
  await press('product-button-bag');
  await press('bag-button-checkout');
  const typed = {
    'checkout-field-email': newEmail(),
    ...Object.fromEntries(
      Object.entries(HOME).map(([field, text]) => [`address-field-${field}`, text]),
    ),
    'checkout-field-card-number': '4242424242424242',
    'checkout-field-card-expiry': '1239',
    'checkout-field-card-code': '123',
  };
  for (const [testId, text] of Object.entries(typed))
    await tabTo(testId).then(() => page.keyboard.type(text));
  await press('checkout-button-place');
  await expect(page.getByTestId('confirmation-accepted')).toBeVisible();
});
