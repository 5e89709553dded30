import type { Route } from '../../http/route';
import { refuse } from '../../refusal';
import type { Shop } from '../../shop';
import { listDrops } from './calendar';
import { alertedDropIds, setDropAlert } from './drop-alerts';

export function dropRoutes(route: Route, shop: Shop): void {
  route('GET /drops', async ({ query }) => ({
    items: await listDrops(shop, shop.regions.get(query.region).code),
  }));

  route('GET /me/drop-alerts', async ({ caller }) => {
    const wanted = await alertedDropIds(shop.db, caller.shopperId);
    const drops = wanted.size > 0 ? await listDrops(shop, caller.region.code) : [];
    return { items: drops.filter(({ drop }) => wanted.has(drop.id)) };
  });

  route('PUT /me/drop-alerts/:id', async ({ caller, params }) => {
    const drops = await listDrops(shop, caller.region.code);
    if (!drops.some(({ drop }) => drop.id === params.id))
      refuse('not_found', 'There is no such drop.');
    await setDropAlert(shop.db, caller.shopperId, params.id, true);
  });

  route('DELETE /me/drop-alerts/:id', ({ caller, params }) =>
    setDropAlert(shop.db, caller.shopperId, params.id, false),
  );
}
