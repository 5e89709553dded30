import type { Route } from '../../http/route';
import type { Shop } from '../../shop';
import { changeFollows, followedInterests, listInterests } from './follows';

export function interestRoutes(route: Route, { db, regions }: Shop): void {
  route('GET /interests', async ({ query }) => ({
    items: await listInterests(db, regions.get(query.region).code),
  }));

  route('GET /me/interests', async ({ caller }) => {
    const followed = await followedInterests(db, caller.shopperId, caller.region.code);
    return { interestIds: followed.map(({ id }) => id) };
  });

  route('PUT /me/interests', async ({ caller, body }) => ({
    interestIds: await changeFollows(db, caller, () => body.interestIds),
  }));

  route('PUT /me/interests/:id', async ({ caller, params }) => ({
    interestIds: await changeFollows(db, caller, ids => [...ids, params.id]),
  }));

  route('DELETE /me/interests/:id', async ({ caller, params }) => ({
    interestIds: await changeFollows(db, caller, ids => ids.filter(id => id !== params.id)),
  }));
}
