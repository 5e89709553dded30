import { MOST_PEOPLE, type Person } from '@shop/contract';
import { sql } from 'kysely';
import type { Db } from '../../db/database';
import type { GuestMerge } from '../../flows/merge-guest';
import type { Caller } from '../../http/guards';
import { newId } from '../../ids';
import { refuse } from '../../refusal';

const PERSON = ['id', 'nickname', 'sizes'] as const;

/** People are kept by region, since a label such as 9 is another size elsewhere. */
export function listPeople(db: Db, { shopperId, region }: Caller): Promise<Person[]> {
  return db
    .selectFrom('people')
    .select(PERSON)
    .where('shopperId', '=', shopperId)
    .where('region', '=', region.code)
    .orderBy('position')
    .execute();
}

export async function addPerson(
  db: Db,
  caller: Caller,
  fields: Omit<Person, 'id'>,
): Promise<Person> {
  if ((await listPeople(db, caller)).length >= MOST_PEOPLE) {
    refuse('too_many_people', `Sizes can be saved for ${MOST_PEOPLE} people. Remove one first.`);
  }
  const person = { ...fields, id: newId() };
  await db
    .insertInto('people')
    .values({ ...person, shopperId: caller.shopperId, region: caller.region.code })
    .execute();
  return person;
}

export async function changePerson(
  db: Db,
  { shopperId }: Caller,
  { id, ...fields }: Person,
): Promise<Person> {
  const person = await db
    .updateTable('people')
    .set(fields)
    .where('id', '=', id)
    .where('shopperId', '=', shopperId)
    .returning(PERSON)
    .executeTakeFirst();
  return person ?? refuse('not_found', 'No such person.');
}

export async function removePerson(db: Db, { shopperId }: Caller, id: string): Promise<void> {
  await db.deleteFrom('people').where('id', '=', id).where('shopperId', '=', shopperId).execute();
}

/** A nickname that the member has already keeps the member's sizes. */
export function mergePeople(trx: Db, { guestId, memberId }: GuestMerge): Promise<unknown> {
  return sql`
    with own as (select region, lower(nickname) as nickname from people where "shopperId" = ${memberId})
    update people set "shopperId" = ${memberId} where id in (
      select id from (
        select id, region, row_number() over (partition by region order by position) as place from people
        where "shopperId" = ${guestId} and (region, lower(nickname)) not in (select * from own)
      ) as joining
      where place + (select count(*) from own where own.region = joining.region) <= ${MOST_PEOPLE}
    )`.execute(trx);
}
