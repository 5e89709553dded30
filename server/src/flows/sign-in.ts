import type { Region, SignedIn } from '@shop/contract';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import type { Caller } from '../http/guards';
import { createMember, readMember } from '../modules/accounts/members';
import { startMemberSession } from '../modules/accounts/sessions';
import { claimGuestOrders } from '../modules/orders/ownership';
import { movePoints } from '../modules/points/points-ledger';
import type { Shop } from '../shop';
import { mergeGuest } from './merge-guest';

interface Person {
  email: string;
  displayName?: string;
}

export interface ProvenMember {
  id: string;
  email: string;
  isNew: boolean;
}

/** Finds the member who has this email, or makes them one. */
export type MemberWith = (person: Person) => Promise<ProvenMember>;

async function findOrJoin(
  trx: Db,
  person: Person,
  region: Region,
  now: Date,
): Promise<ProvenMember> {
  const { email } = person;
  // Two first sign-ins at once take turns, since there is no row yet for them to lock.
  await sql`select pg_advisory_xact_lock(hashtextextended(${email}, 0))`.execute(trx);
  const known = await trx
    .updateTable('members')
    .set({ region: region.code })
    .where('email', '=', email)
    .returning('id')
    .executeTakeFirst();
  if (known) return { id: known.id, email, isNew: false };
  const id = await createMember(trx, { ...person, region: region.code }, now);
  const { currency, welcomeBonusPoints: delta } = region;
  await movePoints(trx, { memberId: id, currency, delta, reason: 'bonus' }, now);
  return { id, email, isNew: true };
}

/** All of a sign-in in one transaction. `prove` settles who it is, or refuses. */
export function signIn(
  shop: Shop,
  { region, caller }: { region: Region; caller: Caller | null },
  prove: (trx: Db, memberWith: MemberWith) => Promise<ProvenMember>,
): Promise<SignedIn> {
  const now = shop.clock.now();
  return shop.db.transaction().execute(async trx => {
    const { id, email, isNew } = await prove(trx, person => findOrJoin(trx, person, region, now));
    if (caller && !caller.member) {
      await mergeGuest(trx, { guestId: caller.shopperId, memberId: id }, shop);
    }
    await claimGuestOrders(trx, id, email);
    return {
      token: await startMemberSession(trx, id, region.code, now),
      member: await readMember(trx, id, region),
      isNewMember: isNew,
    };
  });
}
