import { MOST_INTERESTS } from '@shop/contract';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import { mergeBags } from '../modules/bag/merge-bags';
import { mergeDropAlerts } from '../modules/drops/drop-alerts';
import { handOverOrders, lockPendingOrders } from '../modules/orders/ownership';
import { mergePeople } from '../modules/sizes/people';
import { mergeHearts } from '../modules/wishlist/wishlist';
import type { Shop } from '../shop';

export interface GuestMerge {
  guestId: string;
  memberId: string;
}

type MergeStep = (trx: Db, merge: GuestMerge, shop: Shop) => Promise<unknown>;

/** The member's own come first; the guest's fill what room is left. */
function mergeFollows(trx: Db, { guestId, memberId }: GuestMerge): Promise<unknown> {
  return sql`
    with own as (select "interestId" from follows where "shopperId" = ${memberId})
    insert into follows ("shopperId", "interestId")
    select ${memberId}, "interestId" from follows
    where "shopperId" = ${guestId} and "interestId" not in (select "interestId" from own)
    order by "interestId" limit greatest(${MOST_INTERESTS} - (select count(*) from own), 0)
    on conflict do nothing`.execute(trx);
}

async function mergeShopping(trx: Db, merge: GuestMerge, shop: Shop): Promise<void> {
  await lockPendingOrders(trx, [merge.guestId, merge.memberId]);
  await mergeBags(trx, merge, shop);
  await handOverOrders(trx, merge.guestId, merge.memberId);
}

const steps: MergeStep[] = [mergeFollows, mergeHearts, mergePeople, mergeDropAlerts, mergeShopping];

/** Hands a guest's things to a member. What no step takes goes with the guest, as does their token. */
export async function mergeGuest(trx: Db, merge: GuestMerge, shop: Shop): Promise<void> {
  const guest = await trx
    .selectFrom('shoppers')
    .select('id')
    .where('id', '=', merge.guestId)
    .forUpdate()
    .executeTakeFirst();
  if (!guest) return;
  for (const step of steps) await step(trx, merge, shop);
  await trx.deleteFrom('shoppers').where('id', '=', merge.guestId).execute();
}
