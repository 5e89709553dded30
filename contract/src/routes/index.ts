import type { z } from 'zod';
import { accountRoutes } from './accounts';
import { afterTheOrderRoutes } from './after-the-order';
import { catalogueRoutes } from './catalogue';
import { checkoutRoutes } from './checkout';
import { importRoutes } from './import';
import { membershipRoutes } from './membership';
import { shopRoutes } from './shop';
import { staffRoutes } from './staff';

export type { Access, RouteSpec, RouteTable } from './route-spec';

/** Every route under `API_PREFIX`. Validation, access, OpenAPI and the app's client come from it. */
export const routes = {
  ...shopRoutes,
  ...staffRoutes,
  ...membershipRoutes,
  ...importRoutes,
  ...accountRoutes,
  ...catalogueRoutes,
  ...checkoutRoutes,
  ...afterTheOrderRoutes,
};

export type Routes = typeof routes;
export type RouteKey = keyof Routes;

type Part = 'params' | 'query' | 'body';

/** What a caller sends. */
export type RouteInput<K extends RouteKey> = {
  [P in keyof Routes[K] & Part]: z.input<Routes[K][P]>;
};

/** What a handler receives after validation. */
export type RouteRequest<K extends RouteKey> = {
  [P in keyof Routes[K] & (Part | 'headers')]: z.output<Routes[K][P]>;
};

export type RouteOutput<K extends RouteKey> = Routes[K] extends { response: infer Schema }
  ? z.output<Schema>
  : void;
