import type { Member, MemberChange, Region } from '@shop/contract';
import { sql, type Insertable } from 'kysely';
import type { Db } from '../../db/database';
import type { Tables } from '../../db/tables';
import { newId } from '../../ids';
import { refuse } from '../../refusal';

export type NewMember = Omit<Insertable<Tables['members']>, 'id' | 'memberSince'>;

export async function createMember(db: Db, member: NewMember, now: Date): Promise<string> {
  const id = newId();
  await db
    .with('shopper', query => query.insertInto('shoppers').values({ id, createdAt: now }))
    .insertInto('members')
    .values({ ...member, id, memberSince: now })
    .execute();
  return id;
}

/** The member as they see themselves while shopping in `region`. */
export async function readMember(db: Db, id: string, region: Region): Promise<Member> {
  const row = await db
    .selectFrom('members')
    .select(['id', 'displayName', 'email', 'city', 'roles', 'staffRegion', 'storeId'])
    .select(['memberSince', 'pushToken', 'wantsOrderUpdates', 'wantsDropAlerts'])
    .select([
      sql<string>`coalesce((select min(issuer || '|' || subject) from "providerLinks"
        where "memberId" = members.id), 'email|' || email)`.as('authSubject'),
      sql<string[]>`array(select "interestId"::text from follows
        where "shopperId" = members.id order by 1)`.as('interestIds'),
      sql<number>`coalesce((select balance from "pointsBalances"
        where "memberId" = members.id and currency = ${region.currency}), 0)`.as('pointsBalance'),
    ])
    .where('id', '=', id)
    .executeTakeFirst();
  if (!row) refuse('unauthenticated', 'This account has been deleted.');
  const { memberSince, wantsOrderUpdates, wantsDropAlerts, ...member } = row;
  return {
    ...member,
    region: region.code,
    memberSince: memberSince.toISOString(),
    notifications: { orderUpdates: wantsOrderUpdates, dropAlerts: wantsDropAlerts },
  };
}

const emptyAsNull = (text?: string | null): string | null | undefined =>
  text === '' ? null : text;

export async function changeMember(db: Db, id: string, change: MemberChange): Promise<void> {
  const columns = {
    displayName: change.displayName,
    city: emptyAsNull(change.city),
    pushToken: emptyAsNull(change.pushToken),
    wantsOrderUpdates: change.notifications?.orderUpdates,
    wantsDropAlerts: change.notifications?.dropAlerts,
  };
  if (Object.values(columns).every(value => value === undefined)) return;
  await db.updateTable('members').set(columns).where('id', '=', id).execute();
}
