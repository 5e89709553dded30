import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

export interface TokenVault {
  read: () => Promise<string | null>;
  /** `null` erases it. */
  write: (token: string | null) => Promise<void>;
}

const service = 'sportswear-shop';

/** When the keychain fails, the session lasts until the app closes; the token is stored nowhere else. */
export const keychain: TokenVault = {
  read: () =>
    getGenericPassword({ service }).then(
      entry => (entry ? entry.password : null),
      () => null,
    ),
  write: async token => {
    const change = token
      ? setGenericPassword('session', token, {
          service,
          accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        })
      : resetGenericPassword({ service });
    await change.catch(() => undefined);
  },
};
