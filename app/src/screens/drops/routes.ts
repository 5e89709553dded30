import type { ScreenTable } from '../../navigation/screen-entry';

export type DropsParams = {
  Drops: undefined;
};

export const dropsScreens: ScreenTable<DropsParams> = {
  Drops: {
    link: 'drops',
    place: 'docked',
    load: () => import('./DropsScreen').then(m => m.DropsScreen),
  },
};
