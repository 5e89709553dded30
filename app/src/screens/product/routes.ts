import type { ScreenTable } from '../../navigation/screen-entry';

export type ProductParams = {
  Product: { productId: string; colourwayId?: string };
};

export const productScreens: ScreenTable<ProductParams> = {
  Product: {
    link: 'products/:productId',
    load: () => import('./ProductScreen').then(m => m.ProductScreen),
  },
};
