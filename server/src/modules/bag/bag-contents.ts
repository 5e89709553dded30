import { dropHasEnded, purchaseBar, WAREHOUSE, type Price, type PurchaseBar } from '@shop/contract';
import type { StoredBagLine } from '../../db/tables/orders';
import type { Shop } from '../../shop';
import { isLive, isSellable, variantPrice } from '../catalogue/records';
import { queryBag, type Article, type BagRow, type OfferRow } from './bag-query';
import type { Buyer } from './buyer';

/** A variant as this buyer may have it now. */
export interface BagOffer
  extends Article, Price, Pick<OfferRow, 'maxPerOrder' | 'stock' | 'sizes'> {
  /** At the best single location. */
  available: number;
  /** Why it cannot be bought. A `hidden` one is not even admitted to exist. */
  bar: PurchaseBar | 'hidden' | 'withdrawn' | null;
  /** Until its drop ends: the limit for a customer, and how much of it this one has used. */
  drop: { limit: number; bought: number } | null;
}

export type BagItem = StoredBagLine & { offer: BagOffer };

export interface BagContents extends Pick<BagRow, 'promoCode' | 'version' | 'pendingOrderId'> {
  items: BagItem[];
  /** For the bag's variants and any others that were asked for. */
  offers: Map<string, BagOffer>;
}

export interface BagExtras {
  alsoVariantIds?: string[];
  /** Fills in each offer's `sizes`, which only the Bag screen needs. */
  withSizes?: boolean;
}

const asDate = (instant: string | null): Date | null => (instant ? new Date(instant) : null);

function barOf(row: OfferRow, { memberId, isApp }: Buyer, now: Date): BagOffer['bar'] {
  const { status, productPriceMinor: priceMinor } = row;
  if (status === 'draft' || !isLive({ status: 'live', liveAt: asDate(row.liveAt) }, now))
    return 'hidden';
  if (status === 'archived' || !isSellable({ priceMinor }, row)) return 'withdrawn';
  return purchaseBar(row, { isMember: memberId !== null, inApp: isApp }, now);
}

function offerOf(row: OfferRow, buyer: Buyer, now: Date): BagOffer {
  const { variantId, productId, colourwayId, sku, title, colour, size, imagePath } = row;
  const { maxPerOrder, stock, sizes, drop, bought } = row;
  const product = {
    priceMinor: row.productPriceMinor,
    reducedFrom: asDate(row.reducedFrom),
    reducedUntil: asDate(row.reducedUntil),
  };
  const { priceMinor, priorPriceMinor } = variantPrice(product, row, now);
  const isRunning = drop && !dropHasEnded(drop, now);
  return {
    variantId,
    productId,
    colourwayId,
    sku,
    title,
    colour,
    size,
    imagePath,
    priceMinor,
    priorPriceMinor,
    maxPerOrder,
    stock,
    sizes,
    available: Math.max(0, ...Object.values(stock)),
    bar: barOf(row, buyer, now),
    drop: isRunning ? { limit: drop.limitPerCustomer, bought } : null,
  };
}

export async function readBag(
  { db, clock, regions }: Pick<Shop, 'db' | 'clock' | 'regions'>,
  buyer: Buyer,
  { alsoVariantIds = [], withSizes = false }: BagExtras = {},
): Promise<BagContents> {
  const { shopperId } = buyer;
  const region = buyer.region.code;
  const locationIds = [WAREHOUSE, ...regions.storesIn(region).map(store => store.id)];
  const row = await queryBag(db, { shopperId, region, locationIds, alsoVariantIds, withSizes });
  const now = clock.now();
  const offers = new Map(
    row.offers
      .filter(offer => offer.region === region)
      .map(offer => [offer.variantId, offerOf(offer, buyer, now)]),
  );
  const items = Object.entries(row.lines)
    .flatMap(([variantId, line]) => {
      const offer = offers.get(variantId);
      return offer ? { offer, ...line } : [];
    })
    .sort((a, b) => a.position - b.position);
  const { promoCode, version, pendingOrderId } = row;
  return { items, offers, promoCode, version, pendingOrderId };
}
