import type { ScreenTable } from '../../navigation/screen-entry';
import type { NavigatorScreenParams } from '@react-navigation/native';

export type RangeParams = { Women: undefined; Men: undefined; Kids: undefined };

/** A list's filters as its link carries them; several values are joined by commas. */
export type ListParams = Partial<
  Record<
    'gender' | 'category' | 'sport' | 'size' | 'colour' | 'minPrice' | 'maxPrice' | 'sort',
    string
  >
>;

const unbuilt = () => import('../../navigation/UnbuiltScreen').then(m => m.UnbuiltScreen);

export type ShopParams = {
  Shop: NavigatorScreenParams<RangeParams> | undefined;
  Listing: ListParams | undefined;
  Search: (ListParams & { q?: string }) | undefined;
  Collections: undefined;
  Collection: ListParams & { collectionId: string };
};

export const shopScreens: ScreenTable<ShopParams> = {
  Shop: {
    link: { path: 'shop', screens: { Women: 'women', Men: 'men', Kids: 'kids' } },
    load: unbuilt,
  },
  Listing: { link: 'products', place: 'docked', load: unbuilt },
  Search: { link: 'search', place: 'docked', load: unbuilt },
  Collections: { link: 'collections', place: 'docked', load: unbuilt },
  Collection: { link: 'collections/:collectionId', place: 'docked', load: unbuilt },
};
