import type { Page } from '@playwright/test';
import { apiAs, enterAsGuest, expect, expectAccessible, NARROW, shown, test } from './support';

const api = apiAs();
const list = (query: string) => api(`GET /products?region=GB&${query}`);

const titlesOf = ({ items }, count: number) => items.slice(0, count).map(({ title }) => title);

async function expectFirstCards(page: Page, answer) {
  const titles = titlesOf(answer, 2);
  await expect(shown(page, 'list-row').first().getByTestId('card-title')).toHaveText(titles);
}

const scrollBy = (page: Page, distance: number) =>
  shown(page, 'list-grid').evaluate((grid, top) => {
    const scroller = [grid, ...grid.querySelectorAll('div')].find(
      box => getComputedStyle(box).overflowY === 'auto',
    );
    scroller.scrollBy({ top });
    return scroller.scrollTop;
  }, distance);

test("a parent finds trainers in a child's size", async ({ page }) => {
  const kids = await list('gender=kids&q=trainers');
  const [size] = kids.facets.size.filter(({ scale }) => scale === 'kidsShoes');
  await enterAsGuest(page, '/shop');
  await page.getByTestId('shop-tab-kids').click();
  await expect(page.getByRole('heading', { name: 'Shop by age' })).toBeVisible();
  await page.keyboard.press('Tab');
  await expect(page.getByTestId('shop-landing-kids')).toBeFocused();
  await expectAccessible(page);

  await page
    .getByTestId('shop-landing-kids')
    .getByRole('link', { name: 'Shoes', exact: true })
    .click();
  await page.getByTestId('list-chip-our-sizes').click();
  await page.getByTestId('sizes-button-add').click();
  await page.getByTestId('sizes-field-nickname').fill('Mia');
  await page.getByTestId(`sizes-chip-${size.value}`).click();
  await page.getByTestId('sizes-button-save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await shown(page, 'top-bar-back').click();

  await page.getByTestId('list-chip-person').click();
  const hers = await list(`gender=kids&category=shoes&size=${size.value}`);
  expect(hers.total).toBeGreaterThan(0);
  await expect(page.getByTestId('list-total')).toHaveText(`${hers.total} in stock for Mia`);
  await expectFirstCards(page, hers);
  await expectAccessible(page);

  const open = hers.items.findIndex(({ memberExclusive, drop }) => !memberExclusive && !drop);
  await shown(page, 'card-link-product').nth(open).click();
  await expect(page.getByTestId('product-title')).toHaveText(hers.items[open].title);
  await expect(page.getByRole('radio', { name: size.label, checked: true })).toBeVisible();
  await page.getByTestId('product-button-add').click();
  await page.getByTestId('product-button-view-bag').click();
  await expect(page.getByTestId('bag-line-size')).toContainText(size.label);
});

test('filter, open, go back', async ({ page }) => {
  const all = await list('gender=women');
  const black = await list('gender=women&colour=black');
  const cheapest = await list('gender=women&colour=black&maxPrice=12000&sort=price-asc');
  await enterAsGuest(page, '/shop/women');
  await page.getByTestId('shop-chip-all').click();
  await page.getByTestId('list-chip-filters').click();
  const show = page.getByTestId('filter-button-show');
  await expect(show).toHaveText(`Show ${all.total} results`);
  await page.getByRole('checkbox', { name: `Black ${black.total}` }).click();
  await expect(show).toHaveText(`Show ${black.total} results`);
  await page.getByTestId('filter-field-maxPrice').fill('120');
  await expect(show).toHaveText(`Show ${cheapest.total} results`);
  await expectAccessible(page);
  await show.click();
  await page.getByTestId('list-button-sort').click();
  await page.getByTestId('sort-option-price-asc').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expectFirstCards(page, cheapest);
  await expectAccessible(page);

  await scrollBy(page, 2500);
  const card = page.getByTestId('listing-screen').getByRole('link', {
    name: new RegExp(`^${cheapest.items[15].title},`),
  });
  await card.scrollIntoViewIfNeeded();
  const place = await card.boundingBox();
  await card.click();
  await expect(page.getByTestId('product-title')).toHaveText(cheapest.items[15].title);
  expect(page.url()).toContain(cheapest.items[15].colourwayId);
  await page.goBack();
  await expect.poll(() => card.boundingBox()).toEqual(place);

  await page.reload();
  await expectFirstCards(page, cheapest);
  await page.getByRole('button', { name: 'Remove filter: Up to £120.00' }).click();
  await expect(page.getByTestId('list-total')).toHaveText(`${black.total} products`);
});

test('an empty list says which filter to drop, and how many that gives', async ({ page }) => {
  const { total } = await list('gender=men&sport=running');
  await enterAsGuest(page, '/products?gender=men&sport=running&maxPrice=1&sort=sideways');
  await expect(
    page.getByText(`Without the price limits there are ${total} products.`),
  ).toBeVisible();
  await expectAccessible(page);
  await page.getByTestId('list-button-widen').click();
  await expect(page.getByTestId('list-total')).toHaveText(`${total} products`);
});

test('misspelt search', async ({ page }) => {
  const found = await list('q=runing+shrots');
  await enterAsGuest(page, '/shop');
  await page.getByTestId('shop-button-search').click();
  const field = page.getByRole('searchbox');
  await expect(field).toBeFocused();
  await field.pressSequentially('runing shrots');
  await expect(page.getByTestId('search-row-product').first()).toContainText('Running Shorts');
  await expectAccessible(page);

  await field.press('Enter');
  await expect(page.getByText('Showing results for “running shorts”')).toBeVisible();
  await expectFirstCards(page, found);
  await expectAccessible(page);

  await field.fill('🦄 "zzzzqq"');
  await field.press('Enter');
  await expect(page.getByText('Nothing found for “🦄 "zzzzqq"”')).toBeVisible();

  await page.goto('/search');
  await expect(page.getByTestId('search-chip-recent')).toHaveText(['🦄 "zzzzqq"', 'runing shrots']);
  await expectAccessible(page);
  await page.getByTestId('search-chip-recent').last().click();
  await expectFirstCards(page, found);
});

test('collection to bag', async ({ page }) => {
  const [collection] = (await api('GET /collections?region=GB')).items;
  const mens = await list(`collection=${collection.id}&gender=men`);
  await enterAsGuest(page, '/shop');
  await page.getByTestId('shop-row-collections').click();
  await expect(page.getByRole('heading', { name: 'Coming up' })).toBeVisible();
  await expectAccessible(page);

  await shown(page, 'collection-link-featured').click();
  await expect(page.getByTestId('collection-screen')).toContainText(collection.copy);
  await page.getByTestId('list-tab-men').click();
  await expectFirstCards(page, mens);
  await expectAccessible(page);

  const { title } = mens.items.find(({ memberExclusive, drop }) => !memberExclusive && !drop);
  await shown(page, 'card-title').getByText(title, { exact: true }).first().click();
  await page
    .getByTestId('product-size')
    .and(page.locator(':not([aria-disabled=true])'))
    .first()
    .click();
  await page.getByTestId('product-button-add').click();
  await page.getByTestId('product-button-view-bag').click();
  await expect(page.getByTestId('bag-line')).toContainText(title);
  await expectAccessible(page);
});

test('a collection that has not begun counts down, and an unknown one leads on', async ({
  page,
}) => {
  const [next] = (await api('GET /collections?region=DE')).upcoming;
  await page.setViewportSize(NARROW);
  await enterAsGuest(page, `/collections/${next.slug}`, 'DE');
  await expect(page.getByRole('timer')).toBeVisible();
  await expect(shown(page, 'product-card')).toHaveCount(0);
  await expectAccessible(page);

  await page.goto('/collections/no-such-season');
  await page.getByRole('button', { name: 'Aktuelle Kollektionen ansehen' }).click();
  await expect(page.getByTestId('collection-link-featured')).toBeVisible();
});

test('the grid pages to the end with few rows mounted, in reading order', async ({ page }) => {
  const { total } = await list('');
  await enterAsGuest(page, '/products');
  await expect(page.getByTestId('list-total')).toHaveText(`${total} products`);
  // Read in one step, since rows are recycled between two.
  const rowTops = () =>
    page.evaluate(() =>
      [...document.querySelectorAll('[data-testid=list-row]')].map(
        row => row.parentElement.offsetTop,
      ),
    );
  const seen = new Set();
  await expect
    .poll(
      async () => {
        const tops = await rowTops();
        tops.forEach(top => seen.add(top));
        expect(tops.length).toBeLessThanOrEqual(12);
        expect(tops).toEqual([...tops].sort((a, b) => a - b));
        await scrollBy(page, 600);
        return seen.size;
      },
      { intervals: [50], timeout: 60_000 },
    )
    .toBe(Math.ceil(total / 2));
});

test('offline, a list that was browsed stays readable and says how old it is', async ({
  page,
  context,
}) => {
  const mens = await list('gender=men');
  await enterAsGuest(page, '/products?gender=men');
  await expectFirstCards(page, mens);
  await context.setOffline(true);
  await expect(shown(page, 'banner-offline')).toContainText('Last updated');
  await expectFirstCards(page, mens);

  await page.getByTestId('list-button-sort').click();
  await page.getByTestId('sort-option-price-desc').click();
  await expect(page.getByTestId('notice-offline')).toBeVisible();
  await context.setOffline(false);
  await expectFirstCards(page, await list('gender=men&sort=price-desc'));
});
