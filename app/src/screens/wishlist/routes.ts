import type { ScreenTable } from '../../navigation/screen-entry';

const unbuilt = () => import('../../navigation/UnbuiltScreen').then(m => m.UnbuiltScreen);

export type WishlistParams = {
  Wishlist: undefined;
};

export const wishlistScreens: ScreenTable<WishlistParams> = {
  Wishlist: { link: 'wishlist', load: unbuilt },
};
