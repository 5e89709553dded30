import type { ScreenTable } from '../../navigation/screen-entry';

const unbuilt = () => import('../../navigation/UnbuiltScreen').then(m => m.UnbuiltScreen);

export type BagParams = {
  Bag: undefined;
};

export const bagScreens: ScreenTable<BagParams> = {
  Bag: { link: 'bag', load: unbuilt },
};
