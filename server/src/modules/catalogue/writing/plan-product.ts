import { isDeepStrictEqual } from 'node:util';
import {
  compareSizes,
  inferSizeScale,
  normaliseSize,
  sportTagOf,
  type Region,
  type ScaledSize,
  type WholeProduct,
} from '@shop/contract';
import pick from 'lodash/pick.js';
import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';
import { newId } from '../../../ids';
import type { CategoryTree } from '../category-tree';
import { PLAIN_PRODUCT_FIELDS } from '../read-products';
import {
  isSellable,
  type ColourwayRow,
  type ProductRecord,
  type ProductRow,
  type VariantRecord,
  type VariantRow,
} from '../records';
import { pairUp } from './pair-up';
import { planPricing } from './price-history';
import type { StockCount } from './write-stock';

export interface PlanContext {
  region: Region;
  now: Date;
  tree: CategoryTree;
  stock?: 'new' | 'all';
  keepMissing?: boolean;
}

export interface ProductPlan {
  outcome: 'created' | 'updated' | 'unchanged';
  product: ProductRow;
  /** Only the rows that differ from what is stored. */
  colourways: ColourwayRow[];
  variants: VariantRow[];
  openingStock: StockCount[];
  recounts: StockCount[];
}

type GivenColourway = WholeProduct['colourways'][number];
type GivenVariant = GivenColourway['variants'][number] & ScaledSize & { colourwayId: string };
type DraftVariant = Omit<VariantRow, 'reducedMinor' | 'priorMinor' | 'pastPrices' | 'position'> & {
  counts: Record<string, number>;
};

const dateOrNull = (instant?: string | null): Date | null => (instant ? new Date(instant) : null);
const currentFirst = <T extends { retired: boolean }>(rows: T[] = []): T[] =>
  sortBy(rows, row => row.retired);

function planProductRow(
  input: WholeProduct,
  stored: ProductRecord | undefined,
  { region, now, tree }: PlanContext,
): ProductRow {
  return {
    ...pick(input, PLAIN_PRODUCT_FIELDS),
    id: stored?.id ?? newId(),
    region: region.code,
    category: tree.place(input.category),
    ageBands: input.gender === 'kids' ? uniq(input.ageBands) : [],
    sportTags: uniq(input.sportTags.map(sportTagOf)).filter(Boolean),
    reducedMinor: input.reduction?.priceMinor ?? null,
    reducedFrom: dateOrNull(input.reduction?.startsAt),
    reducedUntil: dateOrNull(input.reduction?.endsAt),
    liveAt: dateOrNull(input.liveAt),
    version: stored?.version ?? 1,
    createdAt: stored?.createdAt ?? now,
  };
}

function settleStatus(
  product: ProductRow,
  variants: DraftVariant[],
  stored: ProductRecord | undefined,
  now: Date,
): void {
  if (product.status === 'live' && !variants.some(variant => isSellable(product, variant)))
    product.status = 'draft';
  const wentLiveAt = stored?.liveAt && stored.liveAt <= now ? stored.liveAt : null;
  product.liveAt ??= wentLiveAt ?? (product.status === 'live' ? now : null);
}

function givenVariants(
  input: WholeProduct,
  colourway: GivenColourway,
  colourwayId: string,
  region: Region,
): GivenVariant[] {
  const { gender, ageBands } = input;
  const kind = input.category.join(' ') || input.title;
  return colourway.variants.map(variant => {
    const size = normaliseSize(variant.size, region.language);
    const sizeScale =
      variant.sizeScale ?? inferSizeScale(size, { kind, gender, ageBands }, region.sizeSystem);
    return { ...variant, size, sizeScale, colourwayId };
  });
}

function draftVariants(
  given: GivenVariant[],
  productId: string,
  stored: VariantRecord[],
  keepMissing: boolean,
): DraftVariant[] {
  const place = ({ colourwayId, size }: GivenVariant | VariantRow): string =>
    `${colourwayId} ${size}`;
  const placeAndSku = (variant: GivenVariant | VariantRow): string =>
    `${place(variant)} ${variant.sku}`;
  const sizeAndSku = ({ size, sku }: GivenVariant | VariantRow): string => sku && `${size} ${sku}`;
  const pairs = pairUp(given, stored, [
    [variant => variant.id, row => row.id],
    [placeAndSku, placeAndSku],
    [place, place],
    [sizeAndSku, sizeAndSku],
    [variant => variant.sku, row => row.sku],
  ]);
  const paired = new Set(pairs.values());
  const draft = (
    variant: GivenVariant | VariantRow,
    rest: Pick<DraftVariant, 'id' | 'retired' | 'counts'>,
  ): DraftVariant => {
    const { colourwayId, sku, size, sizeScale, priceMinor, compareAtMinor, maxPerOrder } = variant;
    return {
      productId,
      colourwayId,
      sku,
      size,
      sizeScale,
      priceMinor,
      compareAtMinor,
      maxPerOrder,
      ...rest,
    };
  };
  return [
    ...given.map(variant =>
      draft(variant, {
        id: pairs.get(variant)?.id ?? newId(),
        retired: false,
        counts: variant.stock,
      }),
    ),
    ...stored
      .filter(row => !paired.has(row))
      .map(row => draft(row, { id: row.id, retired: row.retired || !keepMissing, counts: {} })),
  ];
}

/** What is left out is retired and never deleted, since orders and the stock ledger may name it. */
function planParts(
  input: WholeProduct,
  productId: string,
  stored: ProductRecord | undefined,
  context: PlanContext,
): { colourways: ColourwayRow[]; drafts: DraftVariant[] } {
  const byName = ({ name }: { name: string }): string => `:${name.toLowerCase()}`;
  const pairs = pairUp(input.colourways, currentFirst(stored?.colourways), [
    [colourway => colourway.id, row => row.id],
    [byName, byName],
  ]);
  const named = input.colourways.map(colourway => ({
    ...colourway,
    id: pairs.get(colourway)?.id ?? newId(),
  }));
  const given = named.flatMap(colourway =>
    givenVariants(input, colourway, colourway.id, context.region),
  );
  const drafts = draftVariants(
    given,
    productId,
    currentFirst(stored?.variants),
    context.keepMissing ?? false,
  );
  const paired = new Set(pairs.values());
  const missing = stored?.colourways.filter(row => !paired.has(row)) ?? [];
  const inUse = new Set(
    drafts.filter(variant => !variant.retired).map(variant => variant.colourwayId),
  );
  const colourways = [...named, ...missing].map(
    ({ id, name, family, swatch, imagePaths, alt }, position) => ({
      id,
      productId,
      name,
      family,
      swatch,
      imagePaths,
      alt,
      position,
      retired: !inUse.has(id),
    }),
  );
  const order = new Map(colourways.map(({ id, position }) => [id, position]));
  drafts.sort(
    (a, b) =>
      Number(order.get(a.colourwayId)) - Number(order.get(b.colourwayId)) || compareSizes(a, b),
  );
  return { colourways, drafts };
}

const differs = <Row extends object>(row: Row, stored: Row | undefined): boolean =>
  !stored ||
  (Object.keys(row) as (keyof Row)[]).some(key => !isDeepStrictEqual(row[key], stored[key]));

export function planProduct(
  input: WholeProduct,
  stored: ProductRecord | undefined,
  context: PlanContext,
): ProductPlan {
  const product = planProductRow(input, stored, context);
  const { colourways, drafts } = planParts(input, product.id, stored, context);
  settleStatus(product, drafts, stored, context.now);
  const storedColourways = new Map(stored?.colourways.map(row => [row.id, row]));
  const storedVariants = new Map(stored?.variants.map(row => [row.id, row]));
  const plan: ProductPlan = {
    outcome: 'created',
    product,
    colourways: colourways.filter(row => differs(row, storedColourways.get(row.id))),
    variants: [],
    openingStock: [],
    recounts: [],
  };
  drafts.forEach(({ counts, ...draft }, position) => {
    const variant = storedVariants.get(draft.id);
    const before = stored && variant && { product: stored, variant };
    const row = {
      ...draft,
      position,
      ...planPricing(product, draft.priceMinor, before, context.now),
    };
    if (differs(row, variant)) plan.variants.push(row);
    if (variant && context.stock !== 'all') return;
    for (const [locationId, onHand] of Object.entries(counts)) {
      if (variant && onHand === (variant.stock?.[locationId] ?? 0)) continue;
      (variant ? plan.recounts : plan.openingStock).push({ variantId: row.id, locationId, onHand });
    }
  });
  if (!stored) return plan;
  const changed =
    differs(product, stored) ||
    plan.colourways.length + plan.variants.length + plan.recounts.length > 0;
  if (changed) product.version += 1;
  return { ...plan, outcome: changed ? 'updated' : 'unchanged' };
}
