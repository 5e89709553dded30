import type { ScreenTable } from '../../navigation/screen-entry';

export type ProfileParams = {
  Profile: undefined;
  Addresses: undefined;
};

export const profileScreens: ScreenTable<ProfileParams> = {
  Profile: { link: 'profile', load: () => import('./ProfileScreen').then(m => m.ProfileScreen) },
  Addresses: {
    link: 'addresses',
    load: () => import('./AddressesScreen').then(m => m.AddressesScreen),
  },
};
