import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { newMember, renderApp } from '../../../../jest/render-app';
import { keychain } from '../../../services/device/keychain';

async function stored() {
  const keys = await AsyncStorage.getAllKeys();
  return (await Promise.all(keys.map(key => AsyncStorage.getItem(key)))).join();
}

describe(`Profile on ${Platform.OS}`, () => {
  it('deletes the account, and leaves nothing of it in storage or the keychain', async () => {
    const { api, member, token } = await renderApp('/profile', await newMember());
    await userEvent.press(await screen.findByTestId('profile-row-delete'));
    expect(await stored()).toContain(member.email);
    expect(await keychain.read()).toBe(token);
    await userEvent.press(await screen.findByTestId('dialog-button-confirm'));

    expect(await screen.findByTestId('profile-card-guest')).toBeOnTheScreen();
    await waitFor(async () => expect(await stored()).not.toContain(member.email));
    expect(await keychain.read()).not.toBe(token);
    await expect(api('GET /me')).rejects.toThrow('401');
  });

  it("asks for an address in the order and words of the region's country", async () => {
    await renderApp('/addresses', await newMember({ region: 'JP' }));
    await userEvent.press(await screen.findByTestId('addresses-button-add'));
    const fields = await screen.findAllByTestId(/^address-field-/);
    expect(fields.map(field => field.props['aria-label'])).toEqual([
      'Full name',
      'Postal code',
      'Prefecture (optional)',
      'Town or city',
      'Street address',
    ]);
  });
});
