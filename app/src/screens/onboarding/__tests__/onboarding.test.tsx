import { screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { newMember, renderApp, renderFreshApp, restartApp } from '../../../../jest/render-app';

describe(`onboarding on ${Platform.OS}`, () => {
  it("offers the shop's regions, and asks only once", async () => {
    await renderFreshApp();
    await userEvent.press(await screen.findByRole('radio', { name: /United Kingdom/ }));
    await userEvent.press(screen.getByTestId('onboarding-button-skip'));
    expect(await screen.findByTestId('dock-tab-shop')).toBeOnTheScreen();

    await restartApp();
    expect(await screen.findByTestId('dock-tab-shop')).toBeOnTheScreen();
  });

  it('is passed over for a returning member', async () => {
    await renderApp('/', await newMember());
    expect(await screen.findByTestId('dock-tab-shop')).toBeOnTheScreen();
    expect(screen.queryByTestId('onboarding-screen')).toBeNull();
  });
});
