import type { ScreenTable } from '../../navigation/screen-entry';

export type WishlistParams = {
  Wishlist: undefined;
};

export const wishlistScreens: ScreenTable<WishlistParams> = {
  Wishlist: {
    link: 'wishlist',
    load: () => import('./WishlistScreen').then(m => m.WishlistScreen),
  },
};
