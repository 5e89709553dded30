import type { ScreenTable } from '../../navigation/screen-entry';

const unbuilt = () => import('../../navigation/UnbuiltScreen').then(m => m.UnbuiltScreen);

export type ProductParams = {
  Product: { productId: string; colourwayId?: string };
};

export const productScreens: ScreenTable<ProductParams> = {
  Product: { link: 'products/:productId', load: unbuilt },
};
