import type { Insertable } from 'kysely';
import type { Db } from '../../db/database';
import type { Tables } from '../../db/tables';
import { newId } from '../../ids';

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
