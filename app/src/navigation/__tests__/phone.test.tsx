import { act, render, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { Linking, Modal, Platform } from 'react-native';
import { setGenericPassword } from 'react-native-keychain';
import { apiAs, newGuest, renderApp, renderFreshApp } from '../../../jest/render-app';
import { newProduct, tap } from '../../../jest/shopping';
import { App } from '../../App';
import { showSnackbar } from '../../components/design-system';
import { keychain } from '../../services/device/keychain';
import { sessionState } from '../../services/session-state';

describe(`On ${Platform.OS}`, () => {
  it('follows the link that started the app, however late the system reports it', async () => {
    await renderApp('/profile', await newGuest());
    screen.unmount();
    jest
      .mocked(Linking.getInitialURL)
      .mockImplementation(
        () => new Promise(resolve => setTimeout(resolve, 1500, 'sportswearshop://wishlist')),
      );
    render(<App />);
    expect(await screen.findByTestId('wishlist-empty')).toBeOnTheScreen();
  });

  it('shows a snackbar inside the sheet that is in front', async () => {
    await renderApp(`/products/${(await newProduct()).id}`);
    await tap('product-button-add');
    await screen.findByTestId('product-size-sheet');
    act(() => showSnackbar('Saved'));
    const sheet = screen.UNSAFE_getAllByType(Modal).find(modal => modal.props.visible);
    expect(within(sheet).getByTestId('snackbar')).toHaveTextContent('Saved');
    expect(screen.getAllByTestId('snackbar')).toHaveLength(1);
  });

  it('keeps a bag going when the keychain refuses the token', async () => {
    const { id } = await newProduct();
    await renderFreshApp(`/products/${id}`);
    await tap('onboarding-region-GB');
    await tap('onboarding-button-skip');
    await userEvent.press(await screen.findByRole('radio', { name: 'M' }));
    jest.mocked(setGenericPassword).mockRejectedValueOnce(new Error('The keychain is locked.'));
    await tap('product-button-add');
    await waitFor(() => expect(setGenericPassword).toHaveBeenCalled());
    await waitFor(async () =>
      expect((await apiAs(sessionState.get().token)('GET /bag')).itemCount).toBe(1),
    );
    expect(await keychain.read()).toBeNull();
    expect(screen.getByTestId('product-button-bag')).toHaveAccessibleName('Bag, 1 item');
  });
});
