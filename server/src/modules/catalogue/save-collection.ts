import { collectionInputSchema, type CollectionInput } from '@shop/contract';
import { sql } from 'kysely';
import uniq from 'lodash/uniq.js';
import type { Db } from '../../db/database';
import { newId } from '../../ids';
import { checked, refuseField } from './writing/checked';

/** Creates the region's collection with this slug, or replaces it. Returns its id. */
export async function saveCollection(
  db: Db,
  region: string,
  input: CollectionInput,
): Promise<string> {
  const collection = checked(collectionInputSchema, input, 'Collection');
  const productIds = uniq(collection.productIds);
  const known = await db
    .selectFrom('products')
    .select('id')
    .where('region', '=', region)
    .where(sql<boolean>`id = any(${productIds})`)
    .execute();
  if (known.length < productIds.length)
    refuseField('Collection', 'productIds', 'Must all be products of this region');
  const row = {
    ...collection,
    productIds,
    startsAt: new Date(collection.startsAt),
    endsAt: new Date(collection.endsAt),
  };
  const { id } = await db
    .insertInto('collections')
    .values({ ...row, id: newId(), region })
    .onConflict(conflict =>
      conflict
        .columns(['region', 'slug'])
        .doUpdateSet({ ...row, version: sql`collections.version + 1` }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}
