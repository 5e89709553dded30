import { Platform } from 'react-native';
import appJson from '../../app.json';

/** The Android emulator reaches the computer it runs on at 10.0.2.2. */
const DEVELOPMENT_ORIGIN =
  Platform.OS === 'android' ? 'http://10.0.2.2:4000' : 'http://localhost:4000';

if (!__DEV__ && !appJson.apiOrigin.startsWith('https://')) {
  throw new Error('A release build needs the shop\'s https address as "apiOrigin" in app.json.');
}

/** The shop's address, without a trailing slash. */
export const apiOrigin: string = appJson.apiOrigin.replace(/\/$/, '') || DEVELOPMENT_ORIGIN;
