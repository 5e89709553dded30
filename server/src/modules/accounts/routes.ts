import { eraseMember } from '../../flows/erase-member';
import type { Route } from '../../http/route';
import type { Shop } from '../../shop';
import { changeMember, readMember } from './members';
import { moveSession } from './sessions';

export function accountRoutes(route: Route, shop: Shop): void {
  route('GET /me', async ({ caller: { member, region } }) => ({
    region: region.code,
    member: member && (await readMember(shop.db, member.id, region)),
  }));

  route('PATCH /me', async ({ caller: { member, region }, body }) => {
    await changeMember(shop.db, member.id, body);
    return readMember(shop.db, member.id, region);
  });

  route('PUT /me/region', ({ caller, body }) =>
    moveSession(shop.db, caller, shop.regions.get(body.region).code),
  );

  route('DELETE /me', ({ caller: { member } }) =>
    eraseMember(shop, { memberId: member.id, email: member.email }),
  );
}
