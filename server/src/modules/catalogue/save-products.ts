import {
  productInputSchema,
  WAREHOUSE,
  type ProductInput,
  type WholeProduct,
} from '@shop/contract';
import { sql } from 'kysely';
import chunk from 'lodash/chunk.js';
import type { Db } from '../../db/database';
import { refuse } from '../../refusal';
import { readCategoryTree } from './category-tree';
import { readRecords } from './records';
import { checked, refuseField } from './writing/checked';
import { planProduct, type PlanContext, type ProductPlan } from './writing/plan-product';
import { openStock, recountStock } from './writing/write-stock';

const PRODUCTS_A_BATCH = 250;

export interface SaveOptions extends Pick<PlanContext, 'region' | 'now'> {
  /** Whose stock counts to apply: only those of new variants, unless `all`. */
  stock?: PlanContext['stock'];
  /** Keeps the colourways and variants that an input leaves out, instead of retiring them. */
  keepMissing?: boolean;
  /** Reports the outcomes and writes nothing. */
  dryRun?: boolean;
  onProgress?(productsDone: number): void;
}

export interface SavedProduct {
  id: string;
  handle: string;
  outcome: ProductPlan['outcome'];
}

function checkProduct(input: ProductInput, locations: Set<string>): WholeProduct {
  const subject = `Product "${input.handle}"`;
  const product = checked(productInputSchema, input, subject);
  if (product.reduction && product.reduction.priceMinor >= product.priceMinor) {
    refuseField(subject, 'reduction.priceMinor', 'Must be below the price');
  }
  const unknown = product.colourways
    .flatMap(({ variants }) => variants.flatMap(({ stock }) => Object.keys(stock)))
    .find(locationId => !locations.has(locationId));
  if (unknown) refuseField(subject, 'colourways', `This region has no store "${unknown}"`);
  return product;
}

async function upsert(
  trx: Db,
  table: 'products' | 'colourways' | 'variants',
  rows: object[],
): Promise<void> {
  if (!rows[0]) return;
  const columns = Object.keys(rows[0])
    .filter(name => name !== 'id')
    .sort();
  const updates = columns.map(name => `"${name}" = excluded."${name}"`).join(', ');
  await sql`
    insert into ${sql.table(table)}
    select * from json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(rows)}::json)
    on conflict (id) do update set ${sql.raw(updates)}`.execute(trx);
}

async function planBatch(
  trx: Db,
  products: WholeProduct[],
  context: PlanContext,
): Promise<ProductPlan[]> {
  const ids = products.flatMap(({ id }) => id ?? []);
  const handles = products.map(({ handle }) => handle);
  const records = await readRecords(
    trx,
    sql`p.id = any(array(
      select id from products where id = any(${ids})
      union select id from products where region = ${context.region.code} and handle = any(${handles})
    )) and region = ${context.region.code}`,
    'onHand',
  );
  const byId = new Map(records.map(record => [record.id, record]));
  const byHandle = new Map(records.map(record => [record.handle, record]));
  return products.map(product => {
    const holder = byHandle.get(product.handle);
    const stored = product.id
      ? (byId.get(product.id) ?? refuse('not_found', 'No such product.'))
      : holder;
    if (holder && holder !== stored)
      refuseField(`Product "${product.handle}"`, 'handle', 'Another product has this handle');
    return planProduct(product, stored, context);
  });
}

async function writeBatch(
  trx: Db,
  plans: ProductPlan[],
  { region, now, tree }: PlanContext,
): Promise<void> {
  const categories = tree.added.splice(0).map(category => ({ ...category, region: region.code }));
  if (categories.length > 0) await trx.insertInto('categories').values(categories).execute();
  const changed = plans.filter(plan => plan.outcome !== 'unchanged');
  await upsert(
    trx,
    'products',
    changed.map(plan => plan.product),
  );
  await upsert(
    trx,
    'colourways',
    changed.flatMap(plan => plan.colourways),
  );
  await upsert(
    trx,
    'variants',
    changed.flatMap(plan => plan.variants),
  );
  await openStock(
    trx,
    changed.flatMap(plan => plan.openingStock),
    now,
  );
}

/** One writer a region, so that two never plan from the same rows or make the same category. */
export async function lockCatalogue(trx: Db, region: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext(${`catalogue ${region}`}))`.execute(trx);
}

/** The one writer of products. Call it inside a transaction; results are in the order given. */
export async function saveProducts(
  trx: Db,
  options: SaveOptions,
  inputs: readonly ProductInput[],
): Promise<SavedProduct[]> {
  const { region, now, dryRun } = options;
  await lockCatalogue(trx, region.code);
  const stores = await trx
    .selectFrom('stores')
    .select('id')
    .where('region', '=', region.code)
    .execute();
  const locations = new Set([WAREHOUSE, ...stores.map(({ id }) => id)]);
  const context = { ...options, tree: await readCategoryTree(trx, region.code) };
  const saved = new Map<string, SavedProduct>();
  const recounts: ProductPlan['recounts'] = [];
  for (const batch of chunk(inputs, PRODUCTS_A_BATCH)) {
    const plans = await planBatch(
      trx,
      batch.map(input => checkProduct(input, locations)),
      context,
    );
    for (const {
      product: { id, handle },
      outcome,
      recounts: counts,
    } of plans) {
      if (saved.has(handle)) refuseField(`Product "${handle}"`, 'handle', 'Is given twice');
      saved.set(handle, { id, handle, outcome });
      recounts.push(...counts);
    }
    if (!dryRun) await writeBatch(trx, plans, context);
    options.onProgress?.(saved.size);
  }
  // Last and in one statement: orders lock these rows too, in the same order, and wait the least.
  if (!dryRun) await recountStock(trx, recounts, now);
  return [...saved.values()];
}
