import type { Selectable } from 'kysely';
import type { Db } from '../../db/database';
import type { Tables } from '../../db/tables';
import { newSecret } from '../../ids';
import { OperatorError } from '../../operator-error';

/** Fixed when the shop is created. `secret` signs links and notices. */
export type ShopIdentity = Selectable<Tables['shopInfo']>;

export function findShopIdentity(db: Db): Promise<ShopIdentity | undefined> {
  return db
    .selectFrom('shopInfo')
    .select(['name', 'mode', 'secret', 'createdAt'])
    .executeTakeFirst();
}

export async function readShopIdentity(db: Db): Promise<ShopIdentity> {
  const identity = await findShopIdentity(db);
  if (!identity)
    throw new OperatorError('There is no shop here yet. Create one with `init` or `demo`.');
  return identity;
}

export async function createShopIdentity(
  db: Db,
  identity: Omit<ShopIdentity, 'secret'>,
): Promise<void> {
  await db
    .insertInto('shopInfo')
    .values({ ...identity, secret: newSecret() })
    .execute();
}
