import type { Route } from '../../http/route';
import type { Shop } from '../../shop';
import { startGuestSession } from './sessions';

export function accountRoutes(route: Route, shop: Shop): void {
  route('POST /auth/guest', async ({ body }) => {
    const { code } = shop.regions.get(body.region);
    return { token: await startGuestSession(shop.db, code, shop.clock.now()) };
  });
}
