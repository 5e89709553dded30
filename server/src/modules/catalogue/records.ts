import { priceAt, type DropTerms, type Price } from '@shop/contract';
import { sql, type RawBuilder, type Selectable } from 'kysely';
import type { Db } from '../../db/database';
import type { Tables } from '../../db/tables';

export type ProductRow = Selectable<Tables['products']>;
export type ColourwayRow = Selectable<Tables['colourways']>;
export type VariantRow = Selectable<Tables['variants']>;

export interface VariantRecord extends VariantRow {
  /** By location, leaving out closed stores. Null when there is none anywhere. */
  stock: Record<string, number> | null;
}

/** A product with everything under it, in order, retired parts included. */
export interface ProductRecord extends ProductRow {
  colourways: ColourwayRow[];
  variants: VariantRecord[];
  drop: DropTerms | null;
}

const utc = (instant: string): string => `to_char(${instant}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

/** The drop of the product aliased `p`, as `DropTerms` or null. */
export const DROP_OF_PRODUCT = sql.raw(`(
  select json_build_object(
    'id', d.id, 'productId', d."productId", 'access', d.access,
    'startsAt', ${utc('d."startsAt"')}, 'memberEarlyAt', ${utc('d."memberEarlyAt"')},
    'endsAt', ${utc('least(d."endsAt", (select "endsAt" from collections where id = d."collectionId"))')},
    'limitPerCustomer', d."limitPerCustomer", 'appOnly', d."appOnly")
  from drops d where d."productId" = p.id)`);

const recordsCounting = (units: string): RawBuilder<unknown> => sql`
  select p.*, ${DROP_OF_PRODUCT} as drop, ${sql.raw(`
    (select coalesce(json_agg(c order by position), '[]') from colourways c where "productId" = p.id) as colourways,
    (select coalesce(json_agg(v order by position), '[]') from (
      select variants.*, (
        select json_object_agg("locationId", ${units}) from stock
        where "variantId" = variants.id and ${units} > 0
          and "locationId" not in (select id from stores where not open)
      ) as stock from variants where "productId" = p.id
    ) v) as variants`)}
  from products p`;

const RECORDS = {
  available: recordsCounting('"onHand" - reserved'),
  onHand: recordsCounting('"onHand"'),
};

/** Whole products in one query. `where` sees them as `p`, and may end in an order and a limit. */
export async function readRecords(
  db: Db,
  where: RawBuilder<unknown>,
  stock: keyof typeof RECORDS = 'available',
): Promise<ProductRecord[]> {
  const { rows } = await sql<ProductRecord>`${RECORDS[stock]} where ${where}`.execute(db);
  return rows;
}

export type PricedProduct = Pick<ProductRow, 'priceMinor' | 'reducedFrom' | 'reducedUntil'>;
export type PricedVariant = Pick<
  VariantRow,
  'priceMinor' | 'compareAtMinor' | 'reducedMinor' | 'priorMinor'
>;

export function variantPrice(product: PricedProduct, variant: PricedVariant, now: Date): Price {
  const { reducedFrom: startsAt, reducedUntil: endsAt } = product;
  const { reducedMinor: priceMinor, priorMinor, compareAtMinor } = variant;
  const reduction =
    startsAt && endsAt && priceMinor !== null && priorMinor !== null
      ? { priceMinor, priorMinor, startsAt, endsAt }
      : null;
  return priceAt(
    { regularMinor: variant.priceMinor ?? product.priceMinor, compareAtMinor, reduction },
    now,
  );
}

export function isLive(
  { status, liveAt }: Pick<ProductRow, 'status' | 'liveAt'>,
  now: Date,
): boolean {
  return status === 'live' && liveAt !== null && liveAt.getTime() <= now.getTime();
}

export function isSellable(
  product: Pick<ProductRow, 'priceMinor'>,
  variant: Pick<VariantRow, 'priceMinor' | 'retired'>,
): boolean {
  return !variant.retired && (variant.priceMinor ?? product.priceMinor) > 0;
}
