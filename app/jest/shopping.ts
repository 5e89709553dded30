import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { newProduct } from '../../e2e/support/products';
import { newEmail, newGuest, renderApp } from './render-app';

export * from '../../e2e/support/products';

export async function tap(testID: string) {
  await userEvent.press(await screen.findByTestId(testID));
}

export async function fill(texts: Record<string, string>) {
  for (const [testID, text] of Object.entries(texts))
    fireEvent.changeText(await screen.findByTestId(testID), text);
}

/** Opens the app for a guest with one new product in the bag. */
export async function renderWithBag(link: string) {
  const guest = await newGuest();
  const [variant] = (await newProduct()).variants;
  await guest.api(`PUT /bag/lines/${variant.id}`, { quantity: 1 });
  await renderApp(link, guest);
  return { ...guest, variant };
}

export async function fillGuestDetails() {
  await fill({
    'checkout-field-email': newEmail(),
    'address-field-name': 'Wren Okafor',
    'address-field-line1': '14 Quarry Rise',
    'address-field-city': 'Leeds',
    'address-field-postcode': 'LS1 4AP',
    'checkout-field-card-number': '4242424242424242',
    'checkout-field-card-expiry': '1239',
    'checkout-field-card-code': '123',
  });
}
