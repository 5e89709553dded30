import {
  apiAs,
  demoStaff,
  enterAs,
  enterAsGuest,
  enterAsMember,
  expect,
  expectAccessible,
  NARROW,
  newEmail,
  newMember,
  readSignInCode,
  test,
} from './support';

const inHours = hours => new Date(Date.now() + hours * 3_600_000).toISOString();
const demoDrops = async () => (await apiAs()('GET /drops?region=GB')).items;

async function planEvent(capacity) {
  return (await demoStaff('editor')).api('POST /staff/events', {
    title: 'Track night',
    kind: 'workout',
    description: '',
    imagePath: null,
    city: 'Leeds',
    venue: 'The oval',
    lat: 53.8,
    lng: -1.55,
    startsAt: inHours(48),
    endsAt: inHours(49),
    capacity,
  });
}

async function join(page) {
  const email = newEmail();
  await page.getByTestId('join-field-email').fill(email);
  await page.keyboard.press('Enter');
  await page.getByTestId('join-field-code').fill(await readSignInCode(email));
}

test('acceptance 1: a fresh install skips to Home, is asked what to follow and can browse', async ({
  page,
}) => {
  await page.goto('/');
  await page.getByRole('radio', { name: /United Kingdom/ }).click();
  await page.getByRole('button', { name: /Skip/ }).click();
  await expect(page.getByRole('link', { name: 'Pick what you follow' })).toBeInViewport();
  await expect(page.getByTestId('feed-story').first()).toBeVisible();
  await expectAccessible(page);
  await page.getByTestId('feed-link-kids').click();
  await expect(page).toHaveURL(/shop\/kids/);
  await page.getByTestId('card-link-product').filter({ visible: true }).last().click();
  await expect(page.getByTestId('product-button-add')).toBeVisible();
});

test('acceptance 3: a new member who picks Running gets running stories first', async ({
  page,
}) => {
  await enterAsGuest(page, '/join');
  await join(page);
  await page.getByTestId('interests-button-save').click();
  await expect(page.getByRole('alert')).toHaveText('Pick at least 1');
  await page.getByRole('button', { name: 'Running' }).click();
  await expectAccessible(page);
  await page.getByTestId('interests-button-save').click();
  await expect(page.getByTestId('feed-story-title').first()).toHaveText(/Your first 5K/);
  await expect(page.getByTestId('feed-story-title').nth(1)).toHaveText(/third lap/);
  await expect(page.getByTestId('feed-link-interests')).toBeHidden();

  await page.getByTestId('feed-story').first().click();
  const club = page.getByRole('button', { name: 'Dawn Patrol Run Club' });
  await Promise.all([page.waitForResponse(/me\/interests\/./), club.click()]);
  await page.reload();
  await expect(club).toHaveAttribute('aria-pressed', 'true');
  await expectAccessible(page);
});

test('Home reads on to its last story, in German on a narrow phone', async ({ page }) => {
  await page.setViewportSize(NARROW);
  await enterAsGuest(page, '/', 'DE');
  await expect(async () => {
    await page.getByTestId('feed-list').evaluate(list => list.scrollBy(0, 900));
    await expect(page.getByText('Angezogen für die letzte Stunde Licht')).toBeAttached({
      timeout: 200,
    });
  }).toPass({ intervals: [50] });
});

test('acceptance 8: in early access a guest sees the countdown and a member can buy', async ({
  page,
}) => {
  const { product } = (await demoDrops()).find(
    ({ drop }) =>
      drop.state === 'upcoming' && drop.memberEarlyAt && drop.memberEarlyAt < inHours(0),
  );
  await enterAsGuest(page, `/products/${product.id}`);
  await expect(page.getByTestId('drop-countdown')).toBeVisible();
  const { api } = await enterAsMember(page, `/products/${product.id}`);
  await page.getByTestId('product-button-add').click();
  await expect(page.getByTestId('drop-countdown')).toBeHidden();
  const { variants } = await api(`GET /products/${product.id}`);
  const { size } = variants.find(
    ({ available, colourwayId }) => available && colourwayId === product.colourwayId,
  );
  await page.getByTestId('product-size-sheet').getByText(size, { exact: true }).click();
  await expect.poll(async () => (await api('GET /bag')).lines).toHaveLength(1);
});

test('Notify me is saved when notifications are denied, and a banner explains', async ({
  page,
}) => {
  await page.addInitScript(() =>
    Object.defineProperty(Notification, 'permission', { value: 'denied' }),
  );
  await enterAsGuest(page, '/drops');
  const notify = page.getByRole('switch', { name: 'Notify me' }).first();
  await notify.click();
  await expect(page.getByTestId('drops-banner-silent')).toContainText("won't get an alert");
  await page.reload();
  await expect(notify).toBeChecked();
  await expectAccessible(page);
});

test('acceptance 10: a guest joins and takes the only place, and the next member sees Full', async ({
  page,
}) => {
  const { id } = await planEvent(1);
  await enterAsGuest(page, `/events/${id}`);
  await expect(page.getByTestId('event-status')).toHaveText('1 place left');
  await page.getByTestId('event-button-register').click();
  await join(page);
  await expect(page.getByTestId('event-status')).toHaveText("You're registered");

  await enterAsMember(page, `/events/${id}`);
  await expect(page.getByTestId('event-status')).toHaveText('Full');
  await expect(page.getByTestId('event-button-register')).toBeDisabled();
  await expectAccessible(page);
});

test("without a position events are the profile's city's, and a place can be given up", async ({
  page,
  context,
}) => {
  const session = await newMember();
  const member = await session.api('PATCH /me', { city: 'manchester' });
  await enterAs(page, { ...session, member }, '/events');
  await expect(page.getByTestId('events-select-city')).toHaveText('Manchester');
  await expect(page.getByTestId('events-link-event').first()).toContainText('Manchester');
  await expectAccessible(page);
  await page.getByTestId('events-link-event').first().click();
  await page.getByTestId('event-button-register').click();
  await page.getByTestId('event-button-cancel').click();
  await page.getByTestId('dialog-button-confirm').click();
  await expect(page.getByTestId('event-status')).toContainText('places left');
  await context.setOffline(true);
  await expect(page.getByTestId('event-screen')).toContainText("You're offline");
  await expect(page.getByTestId('event-button-register')).toBeDisabled();
});

test('with a position events are those of the nearest city', async ({ page, context }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 55.86, longitude: -4.25 });
  await enterAsGuest(page, '/events');
  await expect(page.getByTestId('events-select-city')).toHaveText('Edinburgh');
});

test('a guest who redeems is asked to join, and comes back to the rewards', async ({ page }) => {
  await enterAsGuest(page, '/rewards');
  await page.getByTestId('rewards-button-redeem').first().click();
  await join(page);
  await expect(page.getByText(/don't have enough points/)).toBeVisible();
  await expect(page.getByTestId('rewards-balance')).toHaveText('0');
});

test('points from an order are redeemed for a voucher, but not offline', async ({
  page,
  context,
}) => {
  const session = await newMember();
  const { api, member } = session;
  const { items } = await api('GET /products?region=GB&minPrice=10000');
  const card = items.find(({ drop, soldOut }) => !drop && !soldOut);
  const { variants } = await api(`GET /products/${card.id}`);
  await api(`PUT /bag/lines/${variants.findLast(({ warehouseStock }) => warehouseStock >= 4).id}`, {
    quantity: 4,
  });
  const { totalMinor } = await api('POST /checkout/quote', { fulfilment: 'delivery' });
  const address = {
    name: 'Wren',
    line1: '1 Mill Lane',
    city: 'Leeds',
    postcode: 'LS1 4AP',
    country: 'GB',
  };
  await api(
    'POST /orders',
    {
      fulfilment: 'delivery',
      email: member.email,
      address,
      expectedTotalMinor: totalMinor,
      payment: { method: 'card', token: 'test_ok' },
    },
    { 'idempotency-key': `order-${member.id}` },
  );

  await enterAs(page, session, '/rewards');
  const redeem = page.getByRole('button', { name: 'Redeem: £5.00 voucher' });
  await expect(redeem).toBeEnabled();
  await context.setOffline(true);
  await expect(page.getByTestId('rewards-screen')).toContainText("You're offline");
  await expect(redeem).toBeDisabled();
  await context.setOffline(false);
  await redeem.click();
  await page.getByTestId('dialog-button-confirm').click();
  await expect(page.getByTestId('rewards-owned')).toContainText('£5.00 voucher');
  await expect(page.getByTestId('rewards-balance')).toHaveText(
    (Math.floor(totalMinor / 100) - 400).toLocaleString('en-GB'),
  );
  await expect(page.getByTestId('rewards-entry').first()).toContainText('−400');
  await expect(page.getByTestId('dialog-button-confirm')).toBeHidden();
  await expectAccessible(page);
});
