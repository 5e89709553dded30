import { afterOrderRoutes } from '../flows/after-order/shopper-routes';
import { queueRoutes } from '../flows/after-order/staff-routes';
import { checkoutRoutes } from '../flows/orders/checkout-routes';
import { accountRoutes } from '../modules/accounts/routes';
import { signInRoutes } from '../modules/accounts/sign-in-routes';
import { addressRoutes } from '../modules/addresses/routes';
import { bagRoutes } from '../modules/bag/routes';
import { orderRoutes } from '../modules/orders/routes';
import { dropRoutes } from '../modules/drops/routes';
import { feedRoutes } from '../modules/feed/routes';
import { eventRoutes } from '../modules/events/routes';
import { importRoutes } from '../modules/import/routes';
import { interestRoutes } from '../modules/interests/routes';
import { rewardRoutes } from '../modules/rewards/routes';
import { mapRoutes } from '../modules/map/routes';
import { catalogueRoutes } from '../modules/catalogue/routes';
import { shopInfoRoutes } from '../modules/shop-info/routes';
import { sizeRoutes } from '../modules/sizes/routes';
import { wishlistRoutes } from '../modules/wishlist/routes';
import { staffRoutes } from '../modules/staff/routes';
import type { Shop } from '../shop';
import type { Route } from './route';

export const apiRoutes: ((route: Route, shop: Shop) => void)[] = [
  shopInfoRoutes,
  mapRoutes,
  // Accounts
  signInRoutes,
  accountRoutes,
  addressRoutes,
  // Catalogue
  catalogueRoutes,
  wishlistRoutes,
  sizeRoutes,
  // Bag and checkout
  bagRoutes,
  checkoutRoutes,
  orderRoutes,
  // After the order
  afterOrderRoutes,
  queueRoutes,
  // Membership
  interestRoutes,
  feedRoutes,
  dropRoutes,
  eventRoutes,
  rewardRoutes,
  // Staff
  importRoutes,
  staffRoutes,
];
