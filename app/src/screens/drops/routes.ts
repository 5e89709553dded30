import type { ScreenTable } from '../../navigation/screen-entry';

const unbuilt = () => import('../../navigation/UnbuiltScreen').then(m => m.UnbuiltScreen);

export type DropsParams = {
  Drops: undefined;
};

export const dropsScreens: ScreenTable<DropsParams> = {
  Drops: { link: 'drops', place: 'docked', load: unbuilt },
};
