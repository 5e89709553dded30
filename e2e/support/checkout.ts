import type { Page } from '@playwright/test';
import { newEmail, readSignInCode } from './shop-api';

export const HOME = {
  name: 'Wren Okafor',
  line1: '14 Quarry Rise',
  city: 'Leeds',
  postcode: 'LS1 4AP',
};

/** Screens stay mounted beneath the open one, so this finds the control that can be seen. */
export const shown = (page: Page, testId: string) =>
  page.getByTestId(testId).filter({ visible: true });

export async function fillCard(page: Page, number = '4242424242424242') {
  await shown(page, 'checkout-field-card-number').fill(number);
  await shown(page, 'checkout-field-card-expiry').fill('1239');
  await shown(page, 'checkout-field-card-code').fill('123');
}

export async function fillAddress(page: Page) {
  for (const [field, text] of Object.entries(HOME))
    await shown(page, `address-field-${field}`).fill(text);
}

export async function fillGuestDetails(page: Page, cardNumber?: string) {
  const email = newEmail();
  await shown(page, 'checkout-field-email').fill(email);
  await fillAddress(page);
  await fillCard(page, cardNumber);
  return email;
}

export async function joinByCode(page: Page, email = newEmail()) {
  await page.getByTestId('join-field-email').fill(email);
  await page.getByTestId('join-button-send').click();
  await page.getByTestId('join-field-code').fill(await readSignInCode(email));
}
