import AsyncStorage from '@react-native-async-storage/async-storage';

export interface StorageArea {
  /** `undefined` when nothing readable is stored. */
  read: <T>(key: string) => Promise<T | undefined>;
  /** Resolves to whether it was stored: a full or blocked disk must not stop the shopping. */
  write: (key: string, value: unknown) => Promise<boolean>;
  remove: (key: string) => Promise<void>;
}

const ACCOUNT_PREFIX = 'account:';

function storageArea(prefix: string): StorageArea {
  return {
    read: key =>
      AsyncStorage.getItem(prefix + key)
        .then(text => (text === null ? undefined : JSON.parse(text)))
        .catch(() => undefined),
    write: (key, value) =>
      AsyncStorage.setItem(prefix + key, JSON.stringify(value)).then(
        () => true,
        () => false,
      ),
    remove: key => AsyncStorage.removeItem(prefix + key).catch(() => undefined),
  };
}

/** Outlives sign-out, so it holds nothing personal. */
export const deviceStorage = storageArea('device:');

/** Erased at sign-out, but kept through sign-in and a session that expires. */
export const accountStorage = storageArea(ACCOUNT_PREFIX);

export async function eraseAccountStorage(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys().catch(() => []);
  await Promise.all(
    keys.filter(key => key.startsWith(ACCOUNT_PREFIX)).map(key => AsyncStorage.removeItem(key)),
  );
}
