import type { WholeProduct } from '@shop/contract';
import { sql } from 'kysely';
import pick from 'lodash/pick.js';
import type { Db } from '../../db/database';
import { readCategoryTree, type CategoryTree } from './category-tree';
import { readRecords, type ProductRecord } from './records';

/** What `saveProducts` takes, so that saving it again changes nothing. Stock is units on hand. */
export type StoredProduct = WholeProduct & { id: string; version: number };

export const PLAIN_PRODUCT_FIELDS = [
  'handle',
  'title',
  'description',
  'gender',
  'ageBands',
  'sportTags',
  'interestIds',
  'priceMinor',
  'memberExclusive',
  'status',
  'materials',
  'fit',
  'manufacturer',
  'safety',
] as const;

function storedColourways({ colourways, variants }: ProductRecord): WholeProduct['colourways'] {
  return colourways
    .filter(colourway => !colourway.retired)
    .map(({ id, name, family, swatch, imagePaths, alt }) => ({
      ...{ id, name, family, swatch, imagePaths, alt },
      variants: variants
        .filter(variant => variant.colourwayId === id && !variant.retired)
        .map(variant => ({
          ...pick(
            variant,
            'id',
            'sku',
            'size',
            'sizeScale',
            'priceMinor',
            'compareAtMinor',
            'maxPerOrder',
          ),
          stock: variant.stock ?? {},
        })),
    }));
}

function storedProduct(record: ProductRecord, tree: CategoryTree): StoredProduct {
  const { reducedMinor, reducedFrom, reducedUntil } = record;
  return {
    ...pick(record, 'id', 'version', ...PLAIN_PRODUCT_FIELDS),
    category: tree.pathTo(record.category).map(({ name }) => name),
    liveAt: record.liveAt?.toISOString() ?? null,
    reduction:
      reducedMinor && reducedFrom && reducedUntil
        ? {
            priceMinor: reducedMinor,
            startsAt: reducedFrom.toISOString(),
            endsAt: reducedUntil.toISOString(),
          }
        : null,
    colourways: storedColourways(record),
  };
}

export type ProductChoice =
  | { ids: readonly string[] }
  | { handles: readonly string[] }
  | { afterHandle: string; limit: number };

/** A region's products of every status, by handle. Page with `afterHandle`, starting from ''. */
export async function readProducts(
  db: Db,
  region: string,
  choice: ProductChoice,
): Promise<StoredProduct[]> {
  const chosen =
    'ids' in choice
      ? sql`p.id = any(${choice.ids}) order by handle`
      : 'handles' in choice
        ? sql`handle = any(${choice.handles}) order by handle`
        : sql`handle > ${choice.afterHandle} order by handle limit ${choice.limit}`;
  const records = await readRecords(db, sql`region = ${region} and ${chosen}`, 'onHand');
  const tree = await readCategoryTree(db, region);
  return records.map(record => storedProduct(record, tree));
}
