import { deviceStorage } from '../storage';
import type { TokenVault } from './keychain';

/** A browser has no keychain; its storage is at least closed to other sites. */
export const keychain: TokenVault = {
  read: async () => (await deviceStorage.read<string>('token')) ?? null,
  write: async token => {
    await (token ? deviceStorage.write('token', token) : deviceStorage.remove('token'));
  },
};
