import { CLOSED_STATUSES } from '@shop/contract';
import { sql } from 'kysely';
import type { Db } from '../../db/database';

// A parcel that came back whole stays `shipped`, with nothing paid or due.
const IS_CLOSED = sql`(status = any(${CLOSED_STATUSES}) or "paymentState" in ('refunded', 'void'))`;

/** Called at every sign-in. What those orders took of a drop now counts against the member too. */
export async function claimGuestOrders(trx: Db, memberId: string, email: string): Promise<void> {
  await sql`
    with joined as (
      update orders set "memberId" = ${memberId}
      where email = ${email} and "memberId" is null returning id
    )
    insert into claims ("orderId", kind, subject, holder, quantity)
    select distinct "orderId", kind, subject, ${memberId}::text, quantity
    from claims join joined on id = "orderId" where kind = 'drop'
    on conflict do nothing`.execute(trx);
}

/** Settling a payment locks the order and then the bag, so whatever needs both does the same. */
export async function lockPendingOrders(trx: Db, shopperIds: string[]): Promise<void> {
  await sql`
    select from orders where "shopperId" = any(${shopperIds}) and status = 'pending'
    order by id for no key update`.execute(trx);
}

/**
 * A payment under way follows its shopper through sign-in, as do the keys of their own orders. An
 * order under another email stays with its link, since the device may be shared.
 */
export async function handOverOrders(trx: Db, guestId: string, memberId: string): Promise<void> {
  await sql`
    update orders as guest set "shopperId" = ${memberId}
    where "shopperId" = ${guestId}
      and (status = 'pending' or email = (select email from members where id = ${memberId}))
      and not exists (
        select from orders as own where own."shopperId" = ${memberId}
          and (own."idempotencyKey" = guest."idempotencyKey"
            or (own.status = 'pending' and guest.status = 'pending'))
      )`.execute(trx);
}

/** Amounts stay. The link stops working, and only an open order keeps its address. */
export async function anonymiseOrders(trx: Db, memberId: string, now: Date): Promise<void> {
  await sql`
    with erased as (
      update orders set "memberId" = null, "shopperId" = null, email = null, "addressId" = null,
        card = null, "paymentRequest" = null, "requestHash" = '', key = gen_random_uuid(),
        address = case when not ${IS_CLOSED} then address end, "erasedAt" = ${now}
      where "memberId" = ${memberId} returning id
    )
    delete from claims where "orderId" = any(array(select id from erased))`.execute(trx);
}

export async function forgetErasedAddresses(db: Db): Promise<void> {
  await sql`
    update orders set address = null
    where "erasedAt" is not null and address is not null and ${IS_CLOSED}
  `.execute(db);
}
