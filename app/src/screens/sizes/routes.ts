import type { ScreenTable } from '../../navigation/screen-entry';

export type SizesParams = {
  OurSizes: undefined;
};

export const sizesScreens: ScreenTable<SizesParams> = {
  OurSizes: { link: 'sizes', load: () => import('./OurSizesScreen').then(m => m.OurSizesScreen) },
};
