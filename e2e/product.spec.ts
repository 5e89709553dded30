import {
  enterAs,
  enterAsGuest,
  expect,
  expectAccessible,
  findProduct,
  joinByCode,
  LAPTOP,
  newGuest,
  newProduct,
  shown,
  test,
} from './support';

const size = (page, name) =>
  page.getByTestId('product-screen').getByRole('radio', { name, exact: true });

test('acceptance 2: a members-only product asks a guest to sign in, adds nothing, and keeps the size', async ({
  page,
}) => {
  const { id } = await newProduct({ membersOnly: true });
  const { api } = await enterAsGuest(page, `/products/${id}`);
  await size(page, 'M').click();
  await page.getByRole('button', { name: 'Members only' }).click();
  await expect(page.getByTestId('join-field-email')).toBeVisible();
  expect((await api('GET /bag')).lines).toEqual([]);

  await joinByCode(page);
  await expect(size(page, 'M')).toBeChecked();
  await page.getByRole('button', { name: 'Add to bag' }).click();
  await expect(page.getByTestId('product-button-bag')).toHaveAccessibleName('Bag, 1 item');
});

test('a shoe shows its sizes in three systems, by foot length, and in each store', async ({
  page,
}) => {
  const product = await findProduct('terrace low women');
  await enterAsGuest(page, `/products/${product.id}`);
  await size(page, '5').click();
  await page.getByRole('tab', { name: 'EU' }).click();
  await expect(size(page, '38')).toBeChecked();
  await expectAccessible(page);

  await page.getByTestId('product-button-size-guide').click();
  await page.getByTestId('guide-field-measure').fill('24,3');
  await expect(page.getByTestId('guide-result')).toContainText('Size 6 should fit');
  await expectAccessible(page);
  await page.getByTestId('guide-button-choose').click();
  await expect(size(page, '39')).toBeChecked();

  await page.getByTestId('product-swatch').nth(1).click();
  await expect(page.getByTestId('product-colour')).toContainText(product.colourways[1].name);
  await expect(page).toHaveURL(new RegExp(product.colourways[1].id));
  await page.getByTestId('product-button-stores').click();
  await expect(page.getByTestId('product-store')).toHaveCount(product.stores.length);
});

test('a picture opens, zooms and closes', async ({ page }) => {
  await page.setViewportSize(LAPTOP);
  await enterAsGuest(page, `/products/${(await findProduct('terrace low women')).id}`);
  await page.getByTestId('product-picture').first().click();
  await page.getByTestId('product-button-zoom').click();
  expect(
    (await page.getByTestId('product-viewer').getByRole('img').boundingBox()).width,
  ).toBeGreaterThan(LAPTOP.width * 2);
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await expect(page.getByTestId('product-viewer')).toBeHidden();
});

test('a heart reaches the wishlist, stays readable without the server, and moves to the bag', async ({
  page,
  expectedErrors,
}) => {
  expectedErrors.push(/ERR_FAILED/);
  const product = await newProduct({ stock: 2 });
  const { api } = await enterAsGuest(page, `/products/${product.id}`);
  await size(page, 'M, 2 left').click();
  await page.getByTestId('product-button-heart').click();
  await expect.poll(async () => (await api('GET /wishlist')).items).toHaveLength(1);
  await page.goto('/wishlist');
  await expect(page.getByTestId('wishlist-item')).toContainText('M · 2 left');
  await expectAccessible(page);

  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('account:queries')))
    .toContain('addedAt');
  await page.route('**/api/**', route => route.abort());
  await page.reload();
  await expect(page.getByTestId('wishlist-item')).toContainText(product.title);
  await page.unroute('**/api/**');

  await page.getByTestId('wishlist-button-move').click();
  await expect(page.getByTestId('wishlist-empty')).toBeVisible();
  expect((await api('GET /bag')).lines).toMatchObject([{ size: 'M', quantity: 1 }]);
});

test('a saved size is preselected', async ({ page }) => {
  const { id } = await newProduct();
  await enterAs(page, await newGuest(), '/sizes');
  await page.getByTestId('sizes-button-add').click();
  await page.getByTestId('sizes-field-nickname').fill('Me');
  await page.getByTestId('sizes-chip-clothing:M').click();
  await expectAccessible(page);
  await page.getByTestId('sizes-button-save').click();
  await expect(shown(page, 'sizes-row-person')).toContainText('Clothing M');
  await page.goto(`/products/${id}`);
  await expect(size(page, 'M')).toBeChecked();
});
