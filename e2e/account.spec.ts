import {
  enterAs,
  enterAsGuest,
  enterAsMember,
  expect,
  expectAccessible,
  newEmail,
  newMember,
  readSignInCode,
  test,
} from './support';

const HOME = {
  name: 'Wren Okafor',
  line1: '14 Quarry Rise',
  city: 'Leeds',
  postcode: 'LS1 4AP',
  country: 'GB',
};

async function askForCode(page, email) {
  await page.getByTestId('join-field-email').fill(email);
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('join-field-code')).toBeFocused();
  return readSignInCode(email);
}

const deviceData = page =>
  page.evaluate(() => JSON.stringify([{ ...localStorage }, { ...sessionStorage }]));

test('a guest joins by code, past a typo and a wrong code, and is asked for interests', async ({
  page,
}) => {
  const email = newEmail();
  await enterAsGuest(page, '/profile');
  await page.getByTestId('profile-button-join').click();
  await page.getByTestId('join-field-email').fill('wren@');
  await page.getByTestId('join-button-send').click();
  await expect(page.getByRole('alert')).toContainText('name@example.com');
  await expectAccessible(page);

  const code = await askForCode(page, email);
  await page.keyboard.type(code === '000000' ? '000001' : '000000');
  await expect(page.getByRole('alert')).toContainText('4 tries left');
  await expectAccessible(page);

  await page.getByTestId('join-button-resend').click();
  await expect(page.getByText('New code sent')).toBeVisible();
  const latest = await readSignInCode(email);
  await page.keyboard.insertText(` ${latest.slice(0, 3)} ${latest.slice(3)} `);
  await expect(page).toHaveURL('/interests');
  await page.goto('/profile');
  await expect(page.getByTestId('profile-card-member')).toContainText(email);
});

test('a member whose session has ended signs in and is back where they were', async ({ page }) => {
  const { api, member } = await enterAsMember(page, '/profile');
  await api('POST /me/addresses', HOME);
  await expect(page.getByTestId('profile-card-member')).toBeVisible();
  await page.waitForLoadState('networkidle');
  await api('POST /auth/sign-out');
  await page.getByTestId('profile-row-addresses').click();
  await expect(page.getByText("You've been signed out")).toBeVisible();
  await page.keyboard.type(await askForCode(page, member.email));
  await expect(page).toHaveURL('/addresses');
  await expect(page.getByTestId('addresses-card')).toContainText(HOME.line1);
});

test('a member saves details, an address and a setting, then changes region', async ({ page }) => {
  const { api } = await enterAsMember(page, '/profile');
  await page.getByTestId('profile-row-details').click();
  await page.getByTestId('profile-field-name').fill(HOME.name);
  await page.getByTestId('profile-field-city').fill('Leeds');
  await page.getByTestId('profile-button-save').click();
  await expect(page.getByTestId('profile-card-member')).toContainText(HOME.name);
  await page.getByRole('switch', { name: 'Order updates' }).click();
  await expect
    .poll(async () => (await api('GET /me')).member)
    .toMatchObject({ city: 'Leeds', notifications: { orderUpdates: false } });
  await expectAccessible(page);

  await page.getByTestId('profile-row-addresses').click();
  await page.getByTestId('addresses-button-add').click();
  await page.getByLabel('Street address').fill(HOME.line1);
  await page.getByLabel('Postcode').fill('LS1');
  await page.getByTestId('profile-button-save').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Enter the town or city',
    'Enter a code like N1 9GU',
  ]);
  await expectAccessible(page);
  await page.getByLabel('Town or city').fill(HOME.city);
  await page.getByLabel('Postcode').fill('ls14ap');
  await page.getByTestId('profile-button-save').click();
  await expect(page.getByTestId('addresses-card')).toContainText('Leeds LS1 4AP');
  await page.getByTestId('addresses-button-remove').click();
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(page.getByTestId('addresses-card')).toContainText(HOME.name);

  await page.getByTestId('addresses-screen').getByTestId('top-bar-back').click();
  await page.getByTestId('profile-row-region').click();
  await page.getByTestId('profile-region-DE').click();
  await page.getByTestId('profile-button-save').click();
  await expect(page.getByRole('heading', { name: 'Profil', exact: true })).toBeVisible();
  expect((await api('GET /me')).region).toBe('DE');
});

for (const way of ['sign-out', 'delete']) {
  test(`after ${way} the device holds nothing of the member, and their token is refused`, async ({
    page,
  }) => {
    const session = await newMember();
    await session.api('PATCH /me', { displayName: HOME.name });
    await session.api('POST /me/addresses', HOME);
    await enterAs(page, session, '/profile');
    await page.getByTestId('profile-row-addresses').click();
    await expect(page.getByTestId('addresses-card')).toBeVisible();
    await page.goBack();
    expect(await deviceData(page)).toContain(HOME.name);

    await page.getByTestId(`profile-row-${way}`).click();
    if (way === 'delete') await page.getByTestId('dialog-button-confirm').click();
    await expect(page.getByTestId('profile-card-guest')).toBeVisible();
    const personal = [HOME.name, HOME.line1, session.member.email, session.member.id];
    await expect.poll(() => deviceData(page)).not.toMatch(new RegExp(personal.join('|')));
    await expect(() => expect(session.api('GET /me')).rejects.toThrow('401')).toPass();
    const { member } = await newMember({ email: session.member.email });
    expect(member.displayName).toBe(way === 'delete' ? '' : HOME.name);
  });
}
