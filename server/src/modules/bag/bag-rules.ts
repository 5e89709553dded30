import { WAREHOUSE, type BagLine, type LineNotice, type ShortLine } from '@shop/contract';
import sumBy from 'lodash/sumBy.js';
import { Refusal } from '../../refusal';
import type { BagItem, BagOffer } from './bag-contents';

export const availableAt = (offer: BagOffer, locationId: string): number =>
  offer.stock[locationId] ?? 0;

/** The most of this variant that an order may have beside the bag's other lines, stock aside. */
function allowanceFor(offer: BagOffer, items: readonly BagItem[]): number {
  if (!offer.drop) return offer.maxPerOrder;
  const otherSizes = items.filter(
    item => item.offer.productId === offer.productId && item.offer.variantId !== offer.variantId,
  );
  const left = offer.drop.limit - offer.drop.bought - sumBy(otherSizes, item => item.quantity);
  return Math.max(0, Math.min(offer.maxPerOrder, left));
}

export function mostOf(offer: BagOffer, items: readonly BagItem[]): number {
  return Math.min(offer.available, allowanceFor(offer, items));
}

const limitOf = ({ drop, maxPerOrder }: BagOffer): number =>
  Math.min(maxPerOrder, drop?.limit ?? Infinity);

export function overLimit(offer: BagOffer): Refusal {
  const { variantId, title, drop } = offer;
  const limit = limitOf(offer);
  const detail = `${title} is limited to ${limit} for each ${drop ? 'customer' : 'order'}.`;
  return new Refusal('over_limit', detail, { variantId, limit });
}

export function outOfStock(lines: [ShortLine, ...ShortLine[]]): Refusal {
  const [{ variantId, title, size, available }] = lines;
  const left = available === 0 ? 'Sold out' : `Only ${available} left`;
  return new Refusal('out_of_stock', `${left}: ${title}, ${size}.`, {
    variantId,
    available,
    lines,
  });
}

export function barRefusal({ bar, variantId, title }: BagOffer): Refusal | undefined {
  const facts = { variantId };
  switch (bar) {
    case 'hidden':
    case 'withdrawn':
      return new Refusal('not_for_sale', `${title} is no longer for sale.`, facts);
    case 'membersOnly':
      return new Refusal('members_only', `${title} is for members. Sign in or join.`, facts);
    case 'notStarted':
      return new Refusal('not_started', `${title} has not been released yet.`, facts);
    case 'appOnly':
      return new Refusal('app_only', `${title} is sold only in the app.`, facts);
    case null:
      return undefined;
  }
}

/** Why this line cannot be ordered, stock aside. */
export function lineRefusal(item: BagItem, items: readonly BagItem[]): Refusal | undefined {
  const { offer, quantity } = item;
  return (
    barRefusal(offer) ?? (quantity > allowanceFor(offer, items) ? overLimit(offer) : undefined)
  );
}

export function shortLinesAt(locationId: string, items: readonly BagItem[]): ShortLine[] {
  return items.flatMap(({ offer, quantity }) => {
    const { variantId, title, size } = offer;
    const available = availableAt(offer, locationId);
    return available < quantity ? { variantId, title, size, quantity, available } : [];
  });
}

function quantityNotice({ offer, quantity, capped }: BagItem, most: number): LineNotice | null {
  const { bar, available } = offer;
  if (bar) return { kind: bar === 'hidden' ? 'withdrawn' : bar };
  if (available === 0) return { kind: 'soldOut' };
  if (quantity < most || (quantity === most && !capped)) return null;
  const limit = limitOf(offer);
  const isStockBound = available === most && available < limit;
  return isStockBound ? { kind: 'onlyLeft', available } : { kind: 'limit', limit };
}

export function bagLineOf(item: BagItem, items: readonly BagItem[]): BagLine {
  const { offer, quantity, seenPriceMinor, mergedFrom } = item;
  const { variantId, productId, colourwayId, title, colour, size, imagePath, available } = offer;
  const maxQuantity = offer.bar ? 0 : mostOf(offer, items);
  const notices: (LineNotice | null)[] = [
    quantityNotice(item, maxQuantity),
    seenPriceMinor === offer.priceMinor ? null : { kind: 'priceChanged', wasMinor: seenPriceMinor },
    mergedFrom === undefined ? null : { kind: 'merged', was: mergedFrom },
  ];
  return {
    variantId,
    productId,
    colourwayId,
    title,
    colour,
    size,
    imagePath,
    unitPriceMinor: offer.priceMinor,
    priorPriceMinor: offer.priorPriceMinor,
    quantity,
    maxQuantity,
    available,
    pickupOnly: available >= quantity && availableAt(offer, WAREHOUSE) < quantity,
    notices: notices.filter(notice => notice !== null),
    blocked: quantity > maxQuantity,
    sizes: offer.sizes,
  };
}
