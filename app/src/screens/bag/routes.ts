import type { ScreenTable } from '../../navigation/screen-entry';
import { useBagCount } from '../../services/bag';

export type BagParams = {
  Bag: undefined;
};

export const bagScreens: ScreenTable<BagParams> = {
  Bag: {
    link: 'bag',
    load: () => import('./BagScreen').then(m => m.BagScreen),
    useCount: useBagCount,
  },
};
