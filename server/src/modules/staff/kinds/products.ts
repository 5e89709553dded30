import { normaliseSize, WAREHOUSE, type FieldsOf } from '@shop/contract';
import type { Shop } from '../../../shop';
import { readProducts } from '../../catalogue/read-products';
import { lockCatalogue, saveProducts, type SavedProduct } from '../../catalogue/save-products';
import { adjustStock, type StockAdjustment } from '../adjust-stock';
import {
  refuseValue,
  requireInRegion,
  requirePictures,
  stateBetween,
  type Edit,
  type Editable,
} from '../editable';

type Product = FieldsOf<'products'>;
type Variant = Product['colourways'][number]['variants'][number];

export const refreshCatalogue = (shop: Shop): Promise<unknown> => shop.catalogue.refresh();

export const firstPictureOf = (productId: string): string => `(
  select "imagePaths"[1] from colourways where "productId" = ${productId} and not retired order by position limit 1)`;

function variantsOf({ colourways }: Product): (Variant & { path: string; colourway: number })[] {
  return colourways.flatMap(({ variants }, colourway) =>
    variants.map((variant, at) => ({
      ...variant,
      colourway,
      path: `colourways.${colourway}.variants.${at}`,
    })),
  );
}

async function checkVariants(
  product: Product,
  { shop, db, region, before }: Edit<Product>,
): Promise<void> {
  const stored = await db
    .selectFrom('variants')
    .select('id')
    .where('productId', '=', before?.id ?? '')
    .execute();
  const unclaimed = new Set(stored.map(({ id }) => id));
  const places = new Set<string>();
  const { language } = shop.regions.get(region);
  for (const { id, path, colourway, size, stock, seenStock } of variantsOf(product)) {
    const place = `${colourway} ${normaliseSize(size, language)}`;
    // An import may leave two variants in one size, and those must stay editable.
    if (!id && places.has(place)) refuseValue(`${path}.size`, 'sizeTwice');
    places.add(place);
    if (id && !unclaimed.delete(id)) refuseValue(`${path}.id`, 'notInRegion');
    if (id && !seenStock && Object.keys(stock).length > 0)
      refuseValue(`${path}.seenStock`, 'stockUnseen');
  }
}

function stockAdjustments(product: Product): StockAdjustment[] {
  return variantsOf(product).flatMap(({ id: variantId, path, stock, seenStock }) =>
    Object.entries(stock).flatMap(([locationId, count]) => {
      const delta = count - (seenStock?.[locationId] ?? 0);
      return variantId && delta !== 0
        ? { variantId, locationId, delta, path: `${path}.stock.${locationId}` }
        : [];
    }),
  );
}

const withVariants = <P extends Pick<Product, 'colourways'>>(
  product: P,
  change: (variant: Variant) => Variant,
): P => ({
  ...product,
  colourways: product.colourways.map(colourway => ({
    ...colourway,
    variants: colourway.variants.map(change),
  })),
});

/** A scale that a form only carried along is inferred again once what it came from has changed. */
function withoutOutdatedScales(product: Product, stored?: Product): Product {
  if (!stored) return product;
  const basis = ({ category, gender, ageBands }: Product): string =>
    [category, gender, ageBands].join();
  const known = new Map(variantsOf(stored).map(variant => [variant.id, variant]));
  return withVariants(product, variant => {
    const was = known.get(variant.id);
    const isOutdated = basis(product) !== basis(stored) || variant.size !== was?.size;
    return isOutdated && variant.sizeScale === was?.sizeScale
      ? { ...variant, sizeScale: undefined }
      : variant;
  });
}

export const products: Editable<Product> = {
  table: 'products',
  row: {
    title: 'r.title',
    tags: 'array[r.gender]',
    imagePath: firstPictureOf('r.id'),
    state: `case when r.status = 'live' then ${stateBetween('r."liveAt"')} else r.status end`,
    amountMinor: 'r."priceMinor"',
  },
  alsoSearched: `r.handle, r.category, (select string_agg(sku, ' ') from variants where "productId" = r.id)`,
  order: 'r."createdAt" desc',
  lock: ({ db, region }) => lockCatalogue(db, region),

  async read({ db, region }, id) {
    const [product] = await readProducts(db, region, { ids: [id] });
    return product && withVariants(product, variant => ({ ...variant, seenStock: variant.stock }));
  },

  async check(product, edit) {
    const { db, region, before } = edit;
    // The catalogue's writer would take a known handle as a wish to replace that product.
    if (!before && (await readProducts(db, region, { handles: [product.handle] })).length > 0) {
      refuseValue('handle', 'handleTaken');
    }
    product.colourways.forEach(({ imagePaths }, at) =>
      requirePictures(edit, `colourways.${at}.imagePaths`, imagePaths),
    );
    await requireInRegion(edit, 'interests', 'interestIds', product.interestIds);
    const locations = variantsOf(product).flatMap(({ stock }) => Object.keys(stock));
    await requireInRegion(
      edit,
      'stores',
      'colourways',
      locations.filter(id => id !== WAREHOUSE),
    );
    await checkVariants(product, edit);
  },

  async write(product, { shop, db, region, before }) {
    const now = shop.clock.now();
    const [stored] = before ? await readProducts(db, region, { ids: [before.id] }) : [];
    const input = withVariants(withoutOutdatedScales(product, stored), variant =>
      variant.id ? { ...variant, stock: {} } : variant,
    );
    const options = { region: shop.regions.get(region), now, stock: 'all' } as const;
    const [{ id, outcome }] = (await saveProducts(db, options, [{ ...input, id: before?.id }])) as [
      SavedProduct,
    ];
    const adjustments = stockAdjustments(product);
    await adjustStock(db, adjustments, now);
    // A new version, so that the same difference cannot be applied twice.
    if (adjustments.length > 0 && outcome === 'unchanged') {
      await db
        .updateTable('products')
        .set(row => ({ version: row('version', '+', 1) }))
        .where('id', '=', id)
        .execute();
    }
    return id;
  },
  refresh: refreshCatalogue,
};
