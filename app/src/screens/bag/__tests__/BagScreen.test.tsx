import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { restartApp, setConnected } from '../../../../jest/render-app';
import { renderWithBag, tap } from '../../../../jest/shopping';

it(`keeps an offline edit through a restart, then sends it, on ${Platform.OS}`, async () => {
  const { api, variant } = await renderWithBag('/bag');
  const quantity = () => screen.findByTestId('bag-line-quantity-value');
  await quantity();
  await waitFor(async () =>
    expect(await AsyncStorage.getItem('account:queries')).toContain(variant.id),
  );
  await setConnected(false);
  await tap('bag-line-quantity-more');
  await restartApp('/bag');
  expect(await quantity()).toHaveTextContent('2');
  expect((await api('GET /bag')).itemCount).toBe(1);

  await setConnected(true);
  await waitFor(async () => expect((await api('GET /bag')).itemCount).toBe(2));
});
