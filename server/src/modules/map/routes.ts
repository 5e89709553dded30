import { LRUCache } from 'lru-cache';
import type { Route } from '../../http/route';
import type { Shop } from '../../shop';
import { spendAttemptFrom } from '../accounts/attempts';

// Drawing takes a tenth of a second, and a shopper needs only a few maps.
const NEW_MAPS = { name: 'map', most: 30, minutes: 10 };

export function mapRoutes(route: Route, shop: Shop): void {
  const drawn = new LRUCache<string, string>({ max: 200 });

  route('GET /map', async ({ query: frame, request, reply }) => {
    const key = `${frame.lat} ${frame.lng} ${frame.span}`;
    let land = drawn.get(key);
    if (land === undefined) {
      await spendAttemptFrom(shop, NEW_MAPS, request.ip);
      land = (await import('./land-outline')).landOutline(frame);
      drawn.set(key, land);
    }
    reply.header('cache-control', 'public, max-age=604800');
    return { land };
  });
}
