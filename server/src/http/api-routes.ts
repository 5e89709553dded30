import { accountRoutes } from '../modules/accounts/routes';
import { shopInfoRoutes } from '../modules/shop-info/routes';
import type { Shop } from '../shop';
import type { Route } from './route';

export const apiRoutes: ((route: Route, shop: Shop) => void)[] = [
  shopInfoRoutes,
  // Accounts
  accountRoutes,
  // Catalogue
  // Bag and checkout
  // After the order
  // Membership
  // Staff
];
