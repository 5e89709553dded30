import type { Route } from '../../http/route';
import type { Shop } from '../../shop';
import { followedInterests } from '../interests/follows';
import { readFeed } from './feed';
import { readStory } from './stories';

export function feedRoutes(route: Route, shop: Shop): void {
  route('GET /feed', async ({ query, caller }) => {
    const { code } = shop.regions.get(query.region);
    const follows = caller ? await followedInterests(shop.db, caller.shopperId, code) : [];
    return readFeed(shop, code, follows, query.cursor);
  });

  route('GET /stories/:id', ({ params }) => readStory(shop, params.id));
}
