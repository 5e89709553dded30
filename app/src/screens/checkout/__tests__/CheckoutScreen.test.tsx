import { screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import {
  newEmail,
  newGuest,
  receiveLink,
  renderApp,
  restartApp,
} from '../../../../jest/render-app';
import {
  fill,
  fillGuestDetails,
  findProduct,
  renderWithBag,
  tap,
  unitsLeft,
} from '../../../../jest/shopping';
import { stackRoutes } from '../../../navigation/go';

const statuses = async api => (await api('GET /orders')).items.map(order => order.status);
const openScreens = () => stackRoutes().map(route => route.name);

async function placeOrder() {
  await waitFor(() => expect(screen.getByTestId('checkout-button-place')).toBeEnabled());
  await tap('checkout-button-place');
}

/** Pays with a card that the bank challenges, as far as the bank's page in the phone's browser. */
async function leaveForBank() {
  const guest = await renderWithBag('/checkout');
  await fillGuestDetails();
  await fill({ 'checkout-field-card-number': '4000000000003220' });
  await placeOrder();
  await screen.findByTestId('confirmation-pending');
  const [page] = jest.mocked(Linking.openURL).mock.lastCall;
  const [order] = (await guest.api('GET /orders')).items;
  return { ...guest, page, order };
}

/** Returns the link by which the bank sends the shopper back. */
async function approveAt(page: string) {
  const answer = await fetch(`${page}/approve`, { method: 'POST', redirect: 'manual' });
  return answer.headers.get('location');
}

describe(`Checkout on ${Platform.OS}`, () => {
  it("takes a guest's card for a delivery", async () => {
    const { api, variant } = await renderWithBag('/bag');
    await tap('bag-button-checkout');
    await fillGuestDetails();
    await placeOrder();
    expect(await screen.findByTestId('confirmation-accepted')).toHaveTextContent(/Leeds LS1 4AP/);
    expect(await statuses(api)).toEqual(['paid']);
    expect(await unitsLeft(variant)).toBe(4);
  });

  it('takes a pickup when location is refused, and shows its collection code', async () => {
    const { variants } = await findProduct('run club t-shirt women');
    const variant = variants.find(({ storeStock }) => Object.values(storeStock).some(n => n > 1));
    const storeId = Object.keys(variant.storeStock).find(id => variant.storeStock[id] > 1);
    const guest = await newGuest();
    await guest.api(`PUT /bag/lines/${variant.id}`, { quantity: 1 });
    await renderApp('/checkout', guest);
    await tap('checkout-fulfilment-pickup');
    await tap(`checkout-store-${storeId}`);
    await fill({ 'checkout-field-email': newEmail() });
    await tap('checkout-payment-payOnCollection');
    await placeOrder();
    const code = await screen.findByTestId('confirmation-handover');
    expect(code).toHaveTextContent((await guest.api('GET /orders')).items[0].collectionCode);
  });

  it("returns from the bank's page to the confirmation that is already open", async () => {
    const { page, order } = await leaveForBank();
    const link = await approveAt(page);
    expect(link).toBe(`sportswearshop://confirmation/${order.id}`);
    await receiveLink(link);
    await screen.findByTestId('confirmation-accepted');
    expect(openScreens()).toEqual(['Tabs', 'Confirmation']);
  });

  it("opens one confirmation when the bank's link starts the app", async () => {
    const { page, order } = await leaveForBank();
    await approveAt(page);
    await restartApp(`/confirmation/${order.id}`);
    await screen.findByTestId('confirmation-accepted');
    expect(openScreens()).toEqual(['Tabs', 'Confirmation']);
  });

  it('reopens on the order after being closed in the middle of paying', async () => {
    const { api, page } = await leaveForBank();
    await restartApp();
    await screen.findByTestId('confirmation-pending');
    await approveAt(page);
    await screen.findByTestId('confirmation-accepted');
    expect(await statuses(api)).toEqual(['paid']);
  });
});
