import {
  COLOUR_FAMILIES,
  colourFamilyOf,
  dropState,
  WAREHOUSE,
  type ColourFamily,
  type Product,
  type ProductCard,
  type Variant,
} from '@shop/contract';
import minBy from 'lodash/minBy.js';
import type { CategoryTree } from './category-tree';
import {
  isLive,
  isSellable,
  variantPrice,
  type ProductRecord,
  type VariantRecord,
} from './records';

export const NEW_FOR_MS = 21 * 24 * 60 * 60 * 1000;

/** What a region adds to its products' rows. */
export interface Setting {
  currency: string;
  tree: CategoryTree;
  colourNames: ReadonlyMap<string, ColourFamily>;
}

/** A product as shoppers see it at one instant. */
export interface ProductView {
  card: ProductCard;
  colourways: Product['colourways'];
  variants: Variant[];
  /** The variants that prices and filters go by: those in stock, or all when it is sold out. */
  onOffer: Variant[];
}

function variantView(
  record: ProductRecord,
  variant: VariantRecord,
  colour: string,
  now: Date,
): Variant {
  const { id, productId, colourwayId, sku, size, sizeScale, maxPerOrder } = variant;
  const { [WAREHOUSE]: warehouseStock = 0, ...storeStock } = variant.stock ?? {};
  const { priceMinor, priorPriceMinor } = variantPrice(record, variant, now);
  const available = Math.max(warehouseStock, ...Object.values(storeStock));
  return {
    id,
    productId,
    colourwayId,
    sku,
    colour,
    size,
    sizeScale,
    priceMinor,
    priorPriceMinor,
    available,
    warehouseStock,
    storeStock,
    maxPerOrder,
  };
}

function colourwayViews(
  record: ProductRecord,
  variants: Variant[],
  setting: Setting,
): Product['colourways'] {
  return record.colourways
    .filter(({ id }) => variants.some(variant => variant.colourwayId === id))
    .map(({ id, name, imagePaths, ...row }) => {
      const family = row.family ?? colourFamilyOf(name, setting.colourNames);
      const swatch = row.swatch ?? (family && COLOUR_FAMILIES[family].swatch);
      const alt = row.alt || (name ? `${record.title}, ${name}` : record.title);
      return { id, name, swatch, imagePath: imagePaths[0] ?? null, alt, family, imagePaths };
    });
}

/** Null when shoppers cannot see the product. */
export function viewProduct(
  record: ProductRecord,
  setting: Setting,
  now: Date,
): ProductView | null {
  if (!isLive(record, now)) return null;
  const names = new Map(record.colourways.map(({ id, name }) => [id, name]));
  const variants = record.variants
    .filter(variant => isSellable(record, variant))
    .map(variant => variantView(record, variant, names.get(variant.colourwayId) ?? '', now));
  const inStock = variants.filter(variant => variant.available > 0);
  const soldOut = inStock.length === 0;
  const onOffer = soldOut ? variants : inStock;
  const [first] = onOffer;
  if (!first) return null;
  const { priceMinor, priorPriceMinor } = minBy(onOffer, 'priceMinor') ?? first;
  const colourways = colourwayViews(record, variants, setting);
  const card = {
    id: record.id,
    title: record.title,
    kind: setting.tree.pathTo(record.category).at(-1)?.name ?? '',
    gender: record.gender,
    priceMinor,
    priorPriceMinor,
    priceVaries: onOffer.some(variant => variant.priceMinor > priceMinor),
    currency: setting.currency,
    colourwayId: first.colourwayId,
    colourways: colourways.map(({ id, name, swatch, imagePath, alt }) => ({
      id,
      name,
      swatch,
      imagePath,
      alt,
    })),
    isNew: now.getTime() < Number(record.liveAt) + NEW_FOR_MS,
    memberExclusive: record.memberExclusive,
    soldOut,
    drop: record.drop && { ...record.drop, state: dropState(record.drop, soldOut, now) },
  };
  return { card, colourways, variants, onOffer };
}

/** The instants at which the view changes without any edit. */
export function turningPoints({
  status,
  liveAt,
  reducedFrom,
  reducedUntil,
  drop,
}: ProductRecord): number[] {
  if (status !== 'live') return [];
  return [
    liveAt,
    Number(liveAt) + NEW_FOR_MS,
    reducedFrom,
    reducedUntil,
    drop?.startsAt,
    drop?.endsAt,
  ].flatMap(instant => (instant ? new Date(instant).getTime() : []));
}
