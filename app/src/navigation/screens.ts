import { bagScreens, type BagParams } from '../screens/bag/routes';
import { checkoutScreens, type CheckoutParams } from '../screens/checkout/routes';
import { dropsScreens, type DropsParams } from '../screens/drops/routes';
import { eventsScreens, type EventsParams } from '../screens/events/routes';
import { feedScreens, type FeedParams } from '../screens/feed/routes';
import { fulfilmentScreens, type FulfilmentParams } from '../screens/fulfilment/routes';
import { joinScreens, type JoinParams } from '../screens/join/routes';
import { ordersScreens, type OrdersParams } from '../screens/orders/routes';
import { productScreens, type ProductParams } from '../screens/product/routes';
import { profileScreens, type ProfileParams } from '../screens/profile/routes';
import { rewardsScreens, type RewardsParams } from '../screens/rewards/routes';
import { shopScreens, type ShopParams } from '../screens/shop/routes';
import { sizesScreens, type SizesParams } from '../screens/sizes/routes';
import { staffScreens, type StaffParams } from '../screens/staff/routes';
import { wishlistScreens, type WishlistParams } from '../screens/wishlist/routes';
import type { ScreenTable } from './screen-entry';

export type ScreenParams = ShopParams &
  ProductParams &
  BagParams &
  CheckoutParams &
  FeedParams &
  WishlistParams &
  JoinParams &
  SizesParams &
  DropsParams &
  EventsParams &
  RewardsParams &
  ProfileParams &
  OrdersParams &
  FulfilmentParams &
  StaffParams & { NotFound: undefined };

export type ScreenName = keyof ScreenParams;

/** In the order in which a browser fetches them ahead. */
export const screens: ScreenTable<ScreenParams> = {
  ...shopScreens,
  ...productScreens,
  ...bagScreens,
  ...checkoutScreens,
  ...feedScreens,
  ...wishlistScreens,
  ...joinScreens,
  ...sizesScreens,
  ...dropsScreens,
  ...eventsScreens,
  ...rewardsScreens,
  ...profileScreens,
  ...ordersScreens,
  ...fulfilmentScreens,
  ...staffScreens,
  NotFound: {
    link: '*',
    place: 'docked',
    load: () => import('../screens/not-found/NotFoundScreen').then(m => m.NotFoundScreen),
  },
};
