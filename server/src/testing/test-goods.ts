import { WAREHOUSE } from '@shop/contract';
import type { Insertable, Updateable } from 'kysely';
import type { Tables } from '../db/tables';
import { newId } from '../ids';
import { addProduct, type TestProduct } from './test-products';
import type { TestShop } from './test-shop';

export interface GoodsTerms extends TestProduct {
  /** Open to all from now, one each, unless these differ. */
  drop?: Partial<Insertable<Tables['drops']>>;
}

export interface Goods {
  productId: string;
  /** The first size. */
  variantId: string;
  variantIds: string[];
}

/** Something to buy: one colourway at 30.00, with 10 of each size in the warehouse. */
export async function addGoods(t: Pick<TestShop, 'shop'>, terms: GoodsTerms = {}): Promise<Goods> {
  const { drop, ...details } = terms;
  const { db, clock } = t.shop;
  const product = await addProduct(t, { priceMinor: 3000, stock: { [WAREHOUSE]: 10 }, ...details });
  const productId = product.id;
  const variantIds = product.colourways.flatMap(({ variants }) =>
    variants.map(({ id }) => String(id)),
  );
  if (drop) {
    await db
      .insertInto('drops')
      .values({ id: newId(), productId, access: 'all', startsAt: clock.now(), ...drop })
      .execute();
  }
  return { productId, variantId: String(variantIds[0]), variantIds };
}

export async function changeProduct(
  { shop }: TestShop,
  id: string,
  change: Updateable<Tables['products']>,
): Promise<void> {
  await shop.db.updateTable('products').set(change).where('id', '=', id).execute();
}
