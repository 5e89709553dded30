import { WAREHOUSE, type ProductInput, type VariantInput } from '@shop/contract';
import { newId } from '../ids';
import { readProducts, type StoredProduct } from '../modules/catalogue/read-products';
import {
  saveProducts,
  type SavedProduct,
  type SaveOptions,
} from '../modules/catalogue/save-products';
import type { TestShop } from './test-shop';

export interface TestProduct extends Partial<ProductInput> {
  region?: string;
  /** With `sizes` and `stock`, a short way to give `colourways`. */
  colours?: string[];
  sizes?: string[];
  stock?: VariantInput['stock'];
}

export function productInput(details: TestProduct = {}): ProductInput {
  const {
    colours = ['Black'],
    sizes = ['M'],
    stock = { [WAREHOUSE]: 5 },
    region: _,
    ...rest
  } = details;
  const { handle = newId() } = rest;
  return {
    handle,
    title: 'Tempo Tee',
    priceMinor: 2500,
    colourways: colours.map(name => ({
      name,
      variants: sizes.map(size => ({ size, stock, sku: `${handle}-${name}-${size}` })),
    })),
    ...rest,
  };
}

export function saveAll(
  t: Pick<TestShop, 'shop'>,
  inputs: ProductInput[],
  options: Partial<SaveOptions> = {},
): Promise<SavedProduct[]> {
  const { db, regions, clock } = t.shop;
  return db
    .transaction()
    .execute(trx =>
      saveProducts(trx, { region: regions.get('GB'), now: clock.now(), ...options }, inputs),
    );
}

/** Saves a live product, or changes the one with this handle, and returns it with its ids. */
export async function addProduct(
  t: Pick<TestShop, 'shop'>,
  details: TestProduct = {},
): Promise<StoredProduct> {
  const region = t.shop.regions.get(details.region ?? 'GB');
  const saved = await saveAll(t, [productInput(details)], { region });
  const [product] = await readProducts(t.shop.db, region.code, { ids: saved.map(({ id }) => id) });
  return product as StoredProduct;
}
