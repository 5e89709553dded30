import { accountRoutes } from '../modules/accounts/routes';
import { signInRoutes } from '../modules/accounts/sign-in-routes';
import { addressRoutes } from '../modules/addresses/routes';
import { shopInfoRoutes } from '../modules/shop-info/routes';
import type { Shop } from '../shop';
import type { Route } from './route';

export const apiRoutes: ((route: Route, shop: Shop) => void)[] = [
  shopInfoRoutes,
  // Accounts
  signInRoutes,
  accountRoutes,
  addressRoutes,
  // Catalogue
  // Bag and checkout
  // After the order
  // Membership
  // Staff
];
