import { enterAsGuest, enterAsMember, expect, expectAccessible, test } from './support';

test('the region is asked for once, and remembered', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByTestId('onboarding-screen')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('radio', { name: /Germany|Deutschland/ }).click();
  await page.getByTestId('onboarding-button-skip').click();
  await expect(page.getByTestId('dock-tab-shop')).toBeVisible();

  await page.reload();
  await expect(page.getByTestId('dock-tab-shop')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', /^de/);
});

for (const [who, enter] of Object.entries({ guest: enterAsGuest, member: enterAsMember })) {
  test(`a returning ${who} goes straight to the shop, in the same session`, async ({ page }) => {
    const asked = page.waitForRequest('**/api/v1/me');
    const { token } = await enter(page);
    await expect(page.getByTestId('dock-tab-shop')).toBeVisible();
    expect((await asked).headers().authorization).toBe(`Bearer ${token}`);
  });
}
