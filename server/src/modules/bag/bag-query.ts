import type { BagLine, DropTerms } from '@shop/contract';
import { sql } from 'kysely';
import type { Db } from '../../db/database';
import type { Tables } from '../../db/tables';
import type { StoredBagLines } from '../../db/tables/orders';
import { DROP_OF_PRODUCT, type PricedVariant } from '../catalogue/records';

export type Article = Pick<
  BagLine,
  'variantId' | 'productId' | 'colourwayId' | 'title' | 'colour' | 'size' | 'imagePath'
> & { sku: string };

export interface OfferRow extends Article, PricedVariant, Pick<BagLine, 'sizes'> {
  region: string;
  status: Tables['products']['status'];
  liveAt: string | null;
  retired: boolean;
  memberExclusive: boolean;
  productPriceMinor: number;
  reducedFrom: string | null;
  reducedUntil: string | null;
  maxPerOrder: number;
  /** Unreserved units by location. */
  stock: Record<string, number>;
  drop: DropTerms | null;
  /** What this shopper's live orders have taken of the drop. */
  bought: number;
}

export interface BagRow {
  lines: StoredBagLines;
  promoCode: string | null;
  version: number;
  pendingOrderId: string | null;
  offers: OfferRow[];
}

export interface BagQuery {
  shopperId: string;
  region: string;
  /** The warehouse and the stores that are open. */
  locationIds: string[];
  alsoVariantIds: string[];
  withSizes: boolean;
}

const SIZES = sql.raw(`(
  select json_agg(json_build_object('variantId', other.id, 'size', other.size, 'available', (
    select coalesce(max("onHand" - reserved), 0) from stock
    where "variantId" = other.id and array_position(open, "locationId"::text) > 0
  )) order by other.position)
  from variants other where other."colourwayId" = v."colourwayId"
    and (other.id = v.id or (not other.retired and coalesce(other."priceMinor", p."priceMinor") > 0))
)`);

const NO_SIZES = sql.raw(`'[]'::json`);

// Every table is reached by its key. `limit 1` and `array_position` keep the planner to that,
// whatever its statistics say: a plan is made once for a connection, perhaps in an empty shop.
const OFFER_COLUMNS = sql`
  v.id as "variantId", v."productId", v."colourwayId", v.sku, v.size, v."maxPerOrder", v.retired,
  v."priceMinor", v."compareAtMinor", v."reducedMinor", v."priorMinor",
  c.name as colour, c."imagePaths"[1] as "imagePath",
  p.region, p.title, p.status, p."liveAt", p."memberExclusive",
  p."priceMinor" as "productPriceMinor", p."reducedFrom", p."reducedUntil",
  ${DROP_OF_PRODUCT} as drop,
  (
    select coalesce(sum(quantity), 0) from claims
    where holder = shopper and subject = p.id and kind = 'drop'
  ) as bought,
  (
    select coalesce(json_object_agg("locationId", "onHand" - reserved), '{}') from stock
    where "variantId" = v.id and array_position(open, "locationId"::text) > 0
  ) as stock`;

const OFFER_TABLES = sql.raw(`
  unnest(array(select jsonb_object_keys(lines)) || also) as wanted,
  lateral (select * from variants where id = wanted limit 1) as v,
  lateral (select * from products where id = v."productId" limit 1) as p,
  lateral (select * from colourways where id = v."colourwayId" limit 1) as c`);

/** One statement, so that the lines, their stock and any pending order are of the same moment. */
export async function queryBag(db: Db, query: BagQuery): Promise<BagRow> {
  const { shopperId, region, locationIds, alsoVariantIds, withSizes } = query;
  const { rows } = await sql<BagRow>`
    select coalesce(lines, '{}') as lines, "promoCode", coalesce(version, 0) as version,
      (select id from orders where "shopperId" = shopper and status = 'pending') as "pendingOrderId",
      (
        select coalesce(json_agg(offer), '[]') from (
          select ${OFFER_COLUMNS}, ${withSizes ? SIZES : NO_SIZES} as sizes from ${OFFER_TABLES}
        ) as offer
      ) as offers
    from (
      select ${shopperId}::text as shopper, ${locationIds}::text[] as open,
        ${alsoVariantIds}::text[] as also
    ) as asked
    left join bags on "shopperId" = shopper and bags.region = ${region}`.execute(db);
  return rows[0] as BagRow;
}
