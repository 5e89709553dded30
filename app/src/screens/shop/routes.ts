import type { NavigatorScreenParams } from '@react-navigation/native';
import type { ScreenTable } from '../../navigation/screen-entry';
import type { ListParams } from './list-filters';

export type RangeParams = { Women: undefined; Men: undefined; Kids: undefined };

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
    load: () => import('./ShopScreen').then(m => m.ShopScreen),
  },
  Listing: {
    link: 'products',
    place: 'docked',
    tab: 'Shop',
    load: () => import('./ListingScreen').then(m => m.ListingScreen),
  },
  Search: {
    link: 'search',
    place: 'docked',
    tab: 'Shop',
    load: () => import('./SearchScreen').then(m => m.SearchScreen),
  },
  Collections: {
    link: 'collections',
    place: 'docked',
    tab: 'Shop',
    load: () => import('./CollectionsScreen').then(m => m.CollectionsScreen),
  },
  Collection: {
    link: 'collections/:collectionId',
    place: 'docked',
    tab: 'Shop',
    load: () => import('./CollectionScreen').then(m => m.CollectionScreen),
  },
};
