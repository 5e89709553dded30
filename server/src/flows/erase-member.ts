import { sql } from 'kysely';
import type { Db } from '../db/database';
import { removeFiledMail } from '../mail/mail-folder';
import { dropQueuedMail } from '../mail/outbox';
import { forgetCode } from '../modules/accounts/sign-in-codes';
import { anonymiseOrders, claimGuestOrders, lockPendingOrders } from '../modules/orders/ownership';
import { forgetReturnReasons } from '../modules/returns/return-store';
import { refuse } from '../refusal';
import type { Shop } from '../shop';

export interface LeavingMember {
  memberId: string;
  email: string;
}

type EraseStep = (trx: Db, leaving: LeavingMember, shop: Shop) => Promise<unknown>;

/** The rows are locked, so that of two admins who leave at once one stays. */
async function keepAnAdmin(trx: Db, { memberId }: LeavingMember): Promise<void> {
  const { rows: admins } = await sql<{ id: string }>`
    select id from members
    where exists (select from members where id = ${memberId} and 'admin' = any(roles))
      and 'admin' = any(roles)
    order by id for no key update`.execute(trx);
  if (admins.length === 1) refuse('last_admin', 'Make someone else an admin before you leave.');
}

async function eraseOrders(trx: Db, { memberId, email }: LeavingMember, shop: Shop): Promise<void> {
  await lockPendingOrders(trx, [memberId]);
  // Waits for an order that is being placed, and lets no other follow it.
  await trx.deleteFrom('bags').where('shopperId', '=', memberId).execute();
  await claimGuestOrders(trx, memberId, email);
  await forgetReturnReasons(trx, memberId);
  await anonymiseOrders(trx, memberId, shop.clock.now());
}

/** For what does not simply cascade from `shoppers` or `members`. */
const steps: EraseStep[] = [keepAnAdmin, eraseOrders];

export async function eraseMember(shop: Shop, leaving: LeavingMember): Promise<void> {
  await shop.db.transaction().execute(async trx => {
    for (const step of steps) await step(trx, leaving, shop);
    await forgetCode(trx, shop, leaving.email);
    await dropQueuedMail(trx, leaving.email);
    await trx.deleteFrom('shoppers').where('id', '=', leaving.memberId).execute();
  });
  await removeFiledMail(shop, leaving.email);
}
