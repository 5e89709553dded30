import type { ScreenTable } from '../../navigation/screen-entry';

const unbuilt = () => import('../../navigation/UnbuiltScreen').then(m => m.UnbuiltScreen);

export type SizesParams = {
  OurSizes: undefined;
};

export const sizesScreens: ScreenTable<SizesParams> = {
  OurSizes: { link: 'sizes', load: unbuilt },
};
