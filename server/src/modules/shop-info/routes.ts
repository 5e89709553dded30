import { sql } from 'kysely';
import type { Route } from '../../http/route';
import type { Shop } from '../../shop';

export function shopInfoRoutes(route: Route, shop: Shop): void {
  route('GET /health', async () => {
    await sql`select 1`.execute(shop.db);
    return { status: 'ready' as const };
  });

  route('GET /health/live', () => ({ status: 'live' as const }));

  route('GET /shop', () => ({
    name: shop.identity.name,
    demo: shop.identity.mode === 'demo',
    regions: shop.regions.all(),
    signInProviders: shop.settings.oidcProviders.map(({ id, label }) => ({ id, label })),
    now: shop.clock.now().toISOString(),
  }));
}
