import type { Insertable, Updateable } from 'kysely';
import type { Tables } from '../db/tables';
import { newId } from '../ids';
import type { TestShop } from './test-shop';

export interface GoodsTerms {
  title?: string;
  region?: string;
  priceMinor?: number;
  memberExclusive?: boolean;
  sizes?: string[];
  /** For each size. */
  stock?: Record<string, number>;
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
  const { sizes = ['M'], stock = { warehouse: 10 }, drop, ...product } = terms;
  const { db } = t.shop;
  const now = t.shop.clock.now();
  const productId = newId();
  await db
    .insertInto('products')
    .values({
      id: productId,
      region: 'GB',
      handle: productId,
      title: 'Tee',
      description: '',
      gender: 'unisex',
      ageBands: [],
      category: '',
      sportTags: [],
      interestIds: [],
      priceMinor: 3000,
      memberExclusive: false,
      status: 'live',
      liveAt: now,
      materials: '',
      fit: '',
      manufacturer: '',
      safety: '',
      createdAt: now,
      ...product,
    })
    .execute();
  await db
    .insertInto('colourways')
    .values({
      id: productId,
      productId,
      name: 'Blue',
      family: 'blue',
      imagePaths: [],
      alt: '',
      position: 0,
    })
    .execute();
  const variants = sizes.map((size, position) => ({
    id: newId(),
    productId,
    colourwayId: productId,
    sku: size,
    size,
    sizeScale: 'clothing' as const,
    maxPerOrder: 10,
    position,
  }));
  await db.insertInto('variants').values(variants).execute();
  const variantIds = variants.map(({ id }) => id);
  await db
    .insertInto('stock')
    .values(
      variantIds.flatMap(variantId =>
        Object.entries(stock).map(([locationId, onHand]) => ({ variantId, locationId, onHand })),
      ),
    )
    .execute();
  if (drop) {
    await db
      .insertInto('drops')
      .values({ id: newId(), productId, access: 'all', startsAt: now, ...drop })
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
