import { screen, userEvent } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { HOME } from '../../../../../e2e/support/checkout';
import { newProduct } from '../../../../../e2e/support/products';
import { demoStaff, newMember, renderApp, setConnected } from '../../../../jest/render-app';

async function memberWithOrder() {
  const member = await newMember();
  const [variant] = (await newProduct()).variants;
  await member.api(`PUT /bag/lines/${variant.id}`, { quantity: 1 });
  const request = {
    fulfilment: 'delivery',
    address: { ...HOME, country: 'GB' },
    payment: { method: 'card', token: 'test_ok' },
    expectedTotalMinor: 6000,
  };
  return {
    member,
    order: await member.api('POST /orders', request, { 'idempotency-key': 'first' }),
  };
}

describe(`An order on ${Platform.OS}`, () => {
  it('is cancelled after its refund is stated, and not while offline', async () => {
    const { member, order } = await memberWithOrder();
    await renderApp(`/orders/${order.id}`, member);
    await screen.findByTestId('order-button-cancel');
    await setConnected(false);
    expect(screen.getByTestId('order-button-cancel')).toBeDisabled();
    await setConnected(true);

    await userEvent.press(await screen.findByTestId('order-button-cancel'));
    expect(await screen.findByText(/You'll get £60.00 back/)).toBeOnTheScreen();
    await userEvent.press(screen.getByTestId('dialog-button-confirm'));
    expect(await screen.findByText('You cancelled this order')).toBeOnTheScreen();
  });

  it('is returned, and its label opens outside the app', async () => {
    const { member, order } = await memberWithOrder();
    const { api } = await demoStaff('fulfilment');
    for (const to of ['packed', 'shipped', 'delivered']) {
      await api(`POST /staff/orders/${order.id}/move`, {
        to,
        tracking: { carrier: 'Van', number: '1' },
      });
    }
    await renderApp(`/orders/${order.id}/return`, member);
    expect(await screen.findByTestId('refund-totalMinor')).toHaveTextContent('£60.00');
    await userEvent.press(screen.getByTestId('return-button-confirm'));
    await userEvent.press(await screen.findByTestId('order-button-label'));

    const [address] = jest.mocked(Linking.openURL).mock.lastCall;
    expect((await fetch(address)).headers.get('content-type')).toBe('application/pdf');
  });
});
