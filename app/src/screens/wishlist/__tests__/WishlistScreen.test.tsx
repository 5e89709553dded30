import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { renderApp, restartApp } from '../../../../jest/render-app';
import { newProduct, tap } from '../../../../jest/shopping';

it(`moves a hearted size from the wishlist to the bag on ${Platform.OS}`, async () => {
  const { api } = await renderApp(`/products/${(await newProduct()).id}`);
  await userEvent.press(await screen.findByRole('radio', { name: 'M' }));
  await tap('product-button-heart');
  await waitFor(async () => expect((await api('GET /wishlist')).items).toHaveLength(1));
  await restartApp('/wishlist');
  await tap('wishlist-button-move');
  await screen.findByTestId('wishlist-empty');
  expect((await api('GET /bag')).lines).toMatchObject([{ size: 'M', quantity: 1 }]);
});
