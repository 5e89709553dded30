import type { ScreenTable } from '../../navigation/screen-entry';

const unbuilt = () => import('../../navigation/UnbuiltScreen').then(m => m.UnbuiltScreen);

export type ProfileParams = {
  Profile: undefined;
  Addresses: undefined;
};

export const profileScreens: ScreenTable<ProfileParams> = {
  Profile: { link: 'profile', load: unbuilt },
  Addresses: { link: 'addresses', load: unbuilt },
};
