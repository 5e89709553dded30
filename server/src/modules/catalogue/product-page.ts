import { deliveryDateFor, type Product } from '@shop/contract';
import { sql } from 'kysely';
import { sharedQuery, unsized } from '../../db/shared-query';
import { refuse } from '../../refusal';
import type { Shop } from '../../shop';
import { collectionHolding } from './collections';
import { viewProduct } from './product-view';
import { readRecords } from './records';

export function refuseUnknownProduct(): never {
  refuse('not_found', 'No such product.');
}

const readPages = sharedQuery(async (db, ids: string[]) => {
  // The database would refuse a NUL, and with it every page of the run.
  const possible = ids.filter(id => !id.includes('\0'));
  const records = await readRecords(db, sql`p.id = any(${unsized(possible)})`);
  return new Map(records.map(record => [record.id, record]));
});

/** From the database in one query, so that its price and stock are never behind. */
export async function readProductPage(shop: Shop, id: string, onlyIn?: string): Promise<Product> {
  const wanted = onlyIn && shop.regions.get(onlyIn).code;
  const record = (await readPages(shop.db, id)).get(id);
  if (!record || (wanted && record.region !== wanted)) refuseUnknownProduct();
  const now = shop.clock.now();
  const index = await shop.catalogue.of(record.region);
  const { card, colourways, variants } =
    viewProduct(record, index.setting, now) ?? refuseUnknownProduct();
  const {
    region,
    description,
    ageBands,
    category,
    sportTags,
    interestIds,
    status,
    materials,
    fit,
    manufacturer,
    safety,
  } = record;
  return Object.assign(card, {
    region,
    description,
    ageBands,
    category,
    sportTags,
    interestIds,
    status,
    materials,
    fit,
    manufacturer,
    safety,
    categoryPath: index.setting.tree
      .pathTo(category)
      .map(({ slug, name }) => ({ value: slug, label: name })),
    imagePaths: [...new Set(colourways.flatMap(colourway => colourway.imagePaths))],
    collectionId: collectionHolding(index, id, now)?.id ?? null,
    createdAt: record.createdAt.toISOString(),
    colourways,
    variants,
    stores: shop.regions.storesIn(region),
    deliveryDate: deliveryDateFor(shop.regions.get(region), now),
  });
}
