import { readFile } from 'node:fs/promises';
import { RECORD_KINDS } from '@shop/contract';
import sharp from 'sharp';
import {
  demoStaff,
  enterAs,
  enterAsGuest,
  enterAsMember,
  expect,
  expectAccessible,
  LAPTOP,
  newGuest,
  test,
} from './support';

const input = (page, path) => page.getByTestId(`staff-field-${path}`);
const button = (page, name) => page.getByRole('button', { name }).filter({ visible: true });
const shown = (page, text) => page.getByText(text).filter({ visible: true });
const save = page => page.getByTestId('staff-button-save').click();

async function fill(page, values) {
  for (const [path, text] of Object.entries(values)) await input(page, path).fill(text);
}

async function select(page, path, name) {
  await input(page, path).click();
  await page.getByRole('radio', { name, exact: true }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

async function pickFiles(page, testID, files) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByTestId(testID).click();
  await (await chooser).setFiles(files);
}

const photo = async (name, background = 'teal') => ({
  name,
  mimeType: 'image/png',
  buffer: await sharp({ create: { width: 300, height: 400, channels: 3, background } })
    .png()
    .toBuffer(),
});
const sheet = text => ({ name: 'season.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });

test('acceptance 4: a merchandiser creates a live product, which appears in Shop for that region only', async ({
  page,
}) => {
  await enterAs(page, await demoStaff('merchandiser'), '/staff');
  await expect(page.getByTestId('staff-menu-products')).toBeVisible();
  await expect(page.getByTestId('staff-menu-stories')).toHaveCount(0);
  await expectAccessible(page);
  await page.getByTestId('staff-menu-products').click();
  await expect(page.getByTestId('staff-row-open').first()).toBeVisible();
  await expectAccessible(page);
  await page.getByTestId('staff-button-add').click();

  await fill(page, { title: 'Quillon Tee', priceMinor: '29.999' });
  await save(page);
  await expect(page.getByTestId('staff-banner-problem')).toContainText('Check: Price');
  await expectAccessible(page);

  const size = at => `colourways.0.variants.${at}`;
  await fill(page, {
    priceMinor: '29.99',
    'colourways.0.name': 'Teal',
    [`${size(0)}.size`]: 'M',
    [`${size(0)}.stock.warehouse`]: '3',
  });
  await button(page, 'Add a size').click();
  await fill(page, { [`${size(1)}.size`]: 'L', [`${size(1)}.stock.warehouse`]: '3' });
  await pickFiles(page, 'staff-field-colourways.0.imagePaths', {
    ...sheet('no picture'),
    name: 'front.png',
  });
  await expect(shown(page, 'Use a JPEG')).toBeVisible();
  await pickFiles(page, 'staff-field-colourways.0.imagePaths', await photo('front.png'));
  await expect(page.getByRole('img', { name: 'Picture 1' })).toBeVisible();
  await select(page, 'status', 'Live');
  await save(page);
  await expect(button(page, /^Quillon Tee, Live, Unisex · £29.99/)).toBeVisible();

  await page.goto('/search?q=quillon');
  await shown(page, 'Quillon Tee').click();
  await expect(page.getByRole('heading', { name: 'Quillon Tee' }).first()).toBeVisible();
  const { api } = await newGuest();
  const { items } = await api('GET /products?region=GB&q=quillon');
  const { variants } = await api(`GET /products/${items[0].id}`);
  expect(variants).toMatchObject([
    { size: 'M', available: 3 },
    { size: 'L', available: 3 },
  ]);
  expect((await api('GET /products?region=US&q=quillon')).items).toEqual([]);
});

test('a season is imported, its collection is scheduled, and it shows in Shop', async ({
  page,
  context,
}) => {
  await page.setViewportSize(LAPTOP);
  await enterAs(page, await demoStaff('merchandiser'), '/staff/import');
  const season = price => `Title;Gender;Colour;Size;Price;Stock;Images
Vantor Jacket;women;Red;M;${price};4;jacket.png
Vantor Tights;women;Black;S;45,00;6;tights.png`;
  const run = page.getByTestId('import-button-run');
  await pickFiles(page, 'import-pick-sheet', sheet(season('a lot')));
  await run.click();
  await expect(shown(page, 'Row 2 · Price').first()).toBeVisible();
  await expectAccessible(page);

  await pickFiles(page, 'import-pick-sheet', sheet(season('89,95')));
  await pickFiles(page, 'import-pick-pictures', [
    await photo('jacket.png', 'red'),
    await photo('tights.png'),
  ]);
  await page.getByRole('switch', { name: 'Put the products on sale' }).click();
  await run.click();
  await expect(page.getByTestId('import-banner-counts')).toContainText(/Ready to import.*New: 2/);
  await run.click();
  await expect(page.getByTestId('import-banner-counts')).toContainText(/Imported.*New: 2/);
  const download = page.waitForEvent('download');
  await button(page, 'Export the catalogue').click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain('Vantor Jacket');

  await page.goto('/staff/edit/collections');
  await fill(page, { title: 'Vantor season', startsAt: '2099-03-01 10:00', endsAt: '2099-06-30' });
  await input(page, 'productIds').click();
  await page.getByRole('dialog').getByTestId('staff-field-search').fill('vantor');
  for (const name of [/Vantor Jacket/, /Vantor Tights/])
    await page.getByRole('checkbox', { name }).click();
  await expectAccessible(page);
  await page.getByTestId('staff-picker-done').click();
  await button(page, 'Move Vantor Tights up').click();
  await page.getByTestId('staff-button-preview').click();
  await expect(page.getByRole('dialog')).toContainText(/Vantor Tights£45.00Vantor Jacket£89.95/);
  await page.getByRole('dialog').getByTestId('sheet-button-close').click();
  await save(page);
  const row = button(page, /^Vantor season/);
  await expect(row).toContainText(/Scheduled.*1 Mar 2099, 10:00/);

  const { api } = await newGuest();
  const { items } = await api('GET /collections?region=GB');
  expect(items.map(({ title }) => title)).not.toContain('Vantor season');

  await row.click();
  await expect(input(page, 'endsAt')).toHaveValue('2099-06-30');
  await fill(page, { startsAt: '2020-01-01' });
  await save(page);
  await expect(row).toContainText('Live');

  const shopper = await context.newPage();
  await enterAsGuest(shopper, '/collections');
  await shown(shopper, 'Vantor season').click();
  await expect(shown(shopper, /^Vantor (Tights|Jacket)$/)).toHaveText([
    'Vantor Tights',
    'Vantor Jacket',
  ]);
});

test('a changed form asks before it is left, and never overwrites a newer change', async ({
  page,
}) => {
  const { api } = await enterAs(page, await demoStaff('editor'), '/staff');
  const interest = await api('POST /staff/interests', {
    kind: 'team',
    name: 'Aa Harriers',
    sportTag: null,
  });
  await page.getByTestId('staff-menu-interests').click();
  await button(page, /^Aa Harriers/).click();
  await fill(page, { name: 'Aa Mine' });
  for (const leave of [
    () => button(page, 'Back').click(),
    () => page.evaluate(() => history.back()),
  ]) {
    await leave();
    await expect(shown(page, 'Discard your changes?')).toBeVisible();
    await button(page, 'Cancel').click();
    await expect(shown(page, 'Discard your changes?')).toHaveCount(0);
    await expect(input(page, 'name')).toHaveValue('Aa Mine');
  }

  await api(`PUT /staff/interests/${interest.id}`, { ...interest, name: 'Aa Theirs' });
  await save(page);
  await expect(page.getByTestId('staff-banner-problem')).toContainText('Someone changed this');
  await button(page, 'Reload').click();
  await expect(input(page, 'name')).toHaveValue('Aa Theirs');

  await fill(page, { name: 'Aa Unsaved' });
  await page.evaluate(() => history.back());
  await button(page, 'Discard').click();
  await button(page, /^Aa Theirs/).click();
  await page.getByTestId('staff-button-remove').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Remove' }).click();
  await expect(page.getByTestId('staff-field-search')).toBeVisible();
  await expect(button(page, /^Aa Theirs/)).toHaveCount(0);
});

/** What is typed and what is chosen to add one. */
const ADDED = {
  rewards: [{ title: 'A day at the track', costPoints: '90000' }, { kind: 'Experience' }],
  colours: [{ name: 'Dusk' }, { family: 'Purple' }],
  stories: [{ title: 'Hill repeats', body: 'Go **up**.' }, { kind: 'Coaching' }],
  events: [
    {
      title: 'Track night',
      startsAt: '2020-05-01 18:00',
      endsAt: '2020-05-01 20:00',
      capacity: '20',
      city: 'London',
      venue: 'The track',
      lat: '51.5',
      lng: '-0.12',
    },
    { kind: 'Workout' },
  ],
  interests: [{ name: 'Padel', sportTag: 'Padel' }],
};

test('a record of every kind opens and saves as it is', async ({ page }) => {
  test.slow();
  await enterAs(page, await demoStaff('admin'), '/staff');
  for (const kind of RECORD_KINDS) {
    await page.getByTestId(`staff-menu-${kind}`).click();
    if (kind in ADDED) {
      const [typed, chosen = {}] = ADDED[kind];
      await page.getByTestId('staff-button-add').click();
      await fill(page, typed);
      for (const [path, name] of Object.entries(chosen)) await select(page, path, name);
      await save(page);
    }
    await page.getByTestId('staff-row-open').first().click();
    await expect(page.getByTestId('staff-button-save')).toBeVisible();
    await expectAccessible(page);
    await save(page);
    await expect(page.getByTestId('staff-button-add'), kind).toBeVisible();
    await button(page, 'Back').click();
  }
});

test('a member without a role is told so', async ({ page }) => {
  await enterAsMember(page, '/staff/list/products');
  await expect(shown(page, 'This page is for staff')).toBeVisible();
});
