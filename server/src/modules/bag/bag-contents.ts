import type { BagLine } from '@shop/contract';
import { sql } from 'kysely';
import sortBy from 'lodash/sortBy.js';
import type { Db } from '../../db/database';
import type { StoredBagLine, StoredBagLines } from '../../db/tables/orders';
import type { Buyer } from './buyer';

/** A variant as this buyer may have it now. */
export interface BagOffer extends Pick<
  BagLine,
  'variantId' | 'productId' | 'colourwayId' | 'title' | 'colour' | 'size' | 'imagePath' | 'sizes'
> {
  sku: string;
  priceMinor: number;
  priorPriceMinor: number | null;
  maxPerOrder: number;
  /** Unreserved units by location, and at the best of them. */
  stock: Record<string, number>;
  available: number;
  /** Why it cannot be bought. A `hidden` one is not even admitted to exist. */
  bar: 'hidden' | 'withdrawn' | 'membersOnly' | 'notStarted' | 'appOnly' | null;
  /** Until its drop ends: the limit for a customer, and how much of it this one has used. */
  drop: { limit: number; bought: number } | null;
}

export type BagItem = StoredBagLine & { offer: BagOffer };

export interface BagContents {
  items: BagItem[];
  /** For the bag's variants and any others that were asked for. */
  offers: Map<string, BagOffer>;
  promoCode: string | null;
  version: number;
  pendingOrderId: string | null;
}

interface OfferRow extends Omit<BagOffer, 'bar' | 'drop' | 'available' | 'stock'> {
  stock: BagOffer['stock'] | null;
  status: string;
  liveAt: string;
  memberExclusive: boolean;
  drop: {
    access: string;
    startsAt: string;
    memberEarlyAt: string | null;
    endsAt: string | null;
    limit: number;
    appOnly: boolean;
    bought: number;
  } | null;
}

interface BagRow extends Pick<BagContents, 'promoCode' | 'pendingOrderId'> {
  lines: StoredBagLines | null;
  version: number | null;
  offers: OfferRow[] | null;
}

function barOf(row: OfferRow, { memberId, isApp }: Buyer, now: Date): BagOffer['bar'] {
  const { drop } = row;
  if (row.status === 'draft' || new Date(row.liveAt) > now) return 'hidden';
  if (row.status !== 'live' || row.priceMinor === 0) return 'withdrawn';
  if (!memberId && (row.memberExclusive || drop?.access === 'members')) return 'membersOnly';
  if (!drop || (drop.endsAt && new Date(drop.endsAt) <= now)) return null;
  const early = memberId && drop.access === 'membersEarly' && drop.memberEarlyAt;
  if (new Date(early || drop.startsAt) > now) return 'notStarted';
  return drop.appOnly && !isApp ? 'appOnly' : null;
}

function offerOf(row: OfferRow, buyer: Buyer, now: Date): BagOffer {
  const stock = row.stock ?? {};
  const hasEnded = row.drop?.endsAt && new Date(row.drop.endsAt) <= now;
  return {
    ...row,
    stock,
    available: Math.max(0, ...Object.values(stock)),
    bar: barOf(row, buyer, now),
    drop: hasEnded ? null : row.drop,
  };
}

/** One statement, so that the lines, their stock and any pending order are of the same moment. */
export async function readBag(
  db: Db,
  buyer: Buyer,
  now: Date,
  alsoVariantIds: string[] = [],
): Promise<BagContents> {
  const { shopperId, region } = buyer;
  const { rows } = await sql<BagRow>`
    select lines, "promoCode", version,
      (select id from orders where "shopperId" = ${shopperId} and status = 'pending') as "pendingOrderId",
      (select json_agg(offer) from (
        select v.id as "variantId", v."productId", v."colourwayId", sku, size, "maxPerOrder", title,
          c.name as colour, c."imagePaths"[1] as "imagePath", status, "liveAt", "memberExclusive",
          coalesce(v."priceMinor", p."priceMinor") as "priceMinor", null as "priorPriceMinor",
          (select json_object_agg("locationId", "onHand" - reserved) from stock where "variantId" = v.id) as stock,
          (select json_agg(json_build_object('variantId', s.id, 'size', s.size, 'available',
              (select coalesce(max("onHand" - reserved), 0) from stock where "variantId" = s.id)) order by s.position)
            from variants s where s."colourwayId" = v."colourwayId") as sizes,
          (select to_json(terms) from (
            select access, d."startsAt", "memberEarlyAt", least(d."endsAt", k."endsAt") as "endsAt",
              "limitPerCustomer" as "limit", "appOnly",
              (select coalesce(sum(quantity), 0) from claims
                where holder = ${shopperId} and subject = p.id and kind = 'drop') as bought
            from drops d left join collections k on k.id = d."collectionId" where d."productId" = p.id
          ) as terms) as drop
        from variants v join products p on p.id = v."productId" join colourways c on c.id = v."colourwayId"
        where v.id = any(array(select jsonb_object_keys(lines)) || ${alsoVariantIds}::text[])
          and p.region = ${region.code}
      ) as offer) as offers
    from (select) as one
    left join bags on "shopperId" = ${shopperId} and bags.region = ${region.code}`.execute(db);
  const [{ lines, version, promoCode, pendingOrderId, offers: found }] = rows as [BagRow];
  const offers = new Map((found ?? []).map(row => [row.variantId, offerOf(row, buyer, now)]));
  const items = Object.entries(lines ?? {}).flatMap(([variantId, line]) => {
    const offer = offers.get(variantId);
    return offer ? { ...line, offer } : [];
  });
  return {
    items: sortBy(items, item => item.position),
    offers,
    promoCode,
    version: version ?? 0,
    pendingOrderId,
  };
}
