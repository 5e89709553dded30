import {
  WAREHOUSE,
  type ColourwayInput,
  type VariantInput,
  type WholeProduct,
} from '@shop/contract';
import type { PictureRef } from './colourway-pictures';
import { variantKey, type SheetVariant } from './sheet-variants';

type KnownVariant = WholeProduct['colourways'][number]['variants'][number];

interface Placed {
  colour: string;
  priceMinor: number;
  known?: KnownVariant;
  stated?: SheetVariant;
}

export interface Pictures {
  byColour: Map<string, PictureRef[]>;
  paths: ReadonlyMap<string, string>;
}

/** The product's variants with the file's laid over them: matched by colour and size, or else by SKU. */
function placeVariants(stated: SheetVariant[], product: WholeProduct | undefined): Placed[] {
  const placed: Placed[] = (product?.colourways ?? []).flatMap(({ name: colour, variants }) =>
    variants.map(known => ({
      colour,
      known,
      priceMinor: known.priceMinor ?? product?.priceMinor ?? 0,
    })),
  );
  const byKey = new Map(
    placed.map(entry => [variantKey(entry.colour, entry.known?.size ?? ''), entry]),
  );
  const unmatched = stated.filter(variant => {
    const entry = byKey.get(variantKey(variant.colour, variant.size));
    if (entry) Object.assign(entry, { stated: variant, priceMinor: variant.priceMinor });
    return !entry;
  });
  for (const variant of unmatched) {
    const { colour, priceMinor, sku } = variant;
    const sameSku = sku ? placed.filter(entry => entry.known?.sku === sku) : [];
    const [renamed] = sameSku;
    if (renamed && sameSku.length === 1 && !renamed.stated)
      Object.assign(renamed, { colour, priceMinor, stated: variant });
    else placed.push({ colour, priceMinor, stated: variant });
  }
  return placed;
}

function variantInput({ known, stated, priceMinor }: Placed, productPrice: number): VariantInput {
  const ownsPrice = priceMinor !== productPrice || known?.priceMinor === priceMinor;
  const isResized = !!stated && stated.size !== known?.size;
  return {
    ...known,
    ...(isResized && { size: stated.size, sizeScale: undefined }),
    sku: stated?.sku || known?.sku,
    priceMinor: ownsPrice ? priceMinor : null,
    compareAtMinor:
      stated?.compareAtMinor === undefined ? known?.compareAtMinor : stated.compareAtMinor,
    maxPerOrder: stated?.maxPerOrder ?? known?.maxPerOrder,
    stock: stated?.stock === undefined ? {} : { [WAREHOUSE]: stated.stock },
  };
}

/** The product keeps its price while a variant still has it, and otherwise takes the lowest. */
function productPriceOf(placed: Placed[], product: WholeProduct | undefined): number {
  const prices = placed.map(entry => entry.priceMinor).filter(Boolean);
  const isUntouched = placed.every(entry => entry.priceMinor === entry.known?.priceMinor);
  if (product && (isUntouched || prices.includes(product.priceMinor))) return product.priceMinor;
  return prices.length > 0 ? Math.min(...prices) : 0;
}

export function mergeColourways(
  stated: SheetVariant[],
  product: WholeProduct | undefined,
  pictures: Pictures,
): { priceMinor: number; colourways: ColourwayInput[]; sellable: boolean } {
  const placed = placeVariants(stated, product);
  const priceMinor = productPriceOf(placed, product);
  const colourways = new Map<string, ColourwayInput>();
  for (const entry of placed) {
    const key = entry.colour.toLowerCase();
    if (!colourways.has(key)) {
      const known = product?.colourways.find(({ name }) => name.toLowerCase() === key);
      const refs = pictures.byColour.get(key) ?? [];
      const paths = [...new Set(refs.flatMap(({ name }) => pictures.paths.get(name) ?? []))];
      colourways.set(key, {
        name: entry.colour,
        ...known,
        imagePaths: paths.length > 0 ? paths : known?.imagePaths,
        alt: refs[0]?.alt || known?.alt,
        variants: [],
      });
    }
    colourways.get(key)?.variants.push(variantInput(entry, priceMinor));
  }
  return {
    priceMinor,
    colourways: [...colourways.values()],
    sellable: placed.some(entry => entry.priceMinor > 0),
  };
}
