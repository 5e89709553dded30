import { dropInputSchema, type DropInput } from '@shop/contract';
import { sql } from 'kysely';
import type { Db } from '../../db/database';
import { newId } from '../../ids';
import { checked, refuseField } from './writing/checked';

async function isInRegion(
  db: Db,
  table: 'products' | 'collections',
  id: string,
  region: string,
): Promise<boolean> {
  return Boolean(
    await db
      .selectFrom(table)
      .select('id')
      .where('id', '=', id)
      .where('region', '=', region)
      .executeTakeFirst(),
  );
}

/** Creates a product's drop, or replaces it. Returns its id. */
export async function saveDrop(db: Db, region: string, input: DropInput): Promise<string> {
  const drop = checked(dropInputSchema, input, 'Drop');
  if (!(await isInRegion(db, 'products', drop.productId, region)))
    refuseField('Drop', 'productId', 'Must be a product of this region');
  if (drop.collectionId && !(await isInRegion(db, 'collections', drop.collectionId, region))) {
    refuseField('Drop', 'collectionId', 'Must be a collection of this region');
  }
  const row = {
    ...drop,
    startsAt: new Date(drop.startsAt),
    memberEarlyAt: drop.memberEarlyAt ? new Date(drop.memberEarlyAt) : null,
    endsAt: drop.endsAt ? new Date(drop.endsAt) : null,
  };
  const { id } = await db
    .insertInto('drops')
    .values({ ...row, id: newId() })
    .onConflict(conflict =>
      conflict.column('productId').doUpdateSet({ ...row, version: sql`drops.version + 1` }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}
