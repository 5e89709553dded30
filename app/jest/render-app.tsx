import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Linking } from 'react-native';
import { newGuest } from '../../e2e/support/shop-api';
import { App } from '../src/App';
import { linkScheme } from '../src/config';
import { announceAccountChange, updateSession } from '../src/services/session-state';

export * from '../../e2e/support/shop-api';

async function launch(link: string) {
  const url = link === '/' ? null : `${linkScheme}:/${link}`;
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
  render(<App />);
  await act(async () => undefined);
}

async function wipeDevice() {
  await updateSession({ shop: null, regionCode: null, token: null, member: null });
  announceAccountChange('signedOut');
  await AsyncStorage.clear();
}

/** The whole app, as it opens after a fresh install. */
export async function renderFreshApp(link = '/') {
  await wipeDevice();
  await launch(link);
}

/** The whole app, opened by a link and past onboarding. Returns the session, a new guest's by default. */
export async function renderApp(link = '/', session = undefined) {
  const shopper = session ?? (await newGuest());
  await wipeDevice();
  await updateSession({ regionCode: shopper.region, token: shopper.token, member: shopper.member });
  await launch(link);
  return shopper;
}

/** Closes the app and opens it again, on whatever it stored. */
export async function restartApp(link = '/') {
  screen.unmount();
  await launch(link);
}

/** Tells the app that the phone lost or found its connection. */
export async function setConnected(isConnected: boolean) {
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall;
  await act(async () => listener({ isConnected, isInternetReachable: isConnected }));
}

/** Hands the running app a link, as the system does. */
export async function receiveLink(url: string) {
  await act(async () => DeviceEventEmitter.emit('url', { url }));
}
