import { MOST_BAG_LINES, type BagLineChange } from '@shop/contract';
import sortBy from 'lodash/sortBy.js';
import type { StoredBagLine } from '../../db/tables/orders';
import { refuse } from '../../refusal';
import type { Shop } from '../../shop';
import { readBag, type BagContents, type BagOffer } from './bag-contents';
import { barRefusal, mostOf, outOfStock, overLimit } from './bag-rules';
import { changeBag } from './bag-store';
import type { Buyer } from './buyer';

export function storedLine(
  offer: BagOffer,
  { asked, most, position }: { asked: number; most: number; position: number },
): StoredBagLine {
  const line = { quantity: Math.min(asked, most), position, seenPriceMinor: offer.priceMinor };
  return asked > most ? { ...line, capped: true } : line;
}

function refuseIfNone(offer: BagOffer, quantity: number, most: number): void {
  const barred = barRefusal(offer);
  if (barred) throw barred;
  const { variantId, title, size, available } = offer;
  if (available === 0) throw outOfStock([{ variantId, title, size, quantity, available }]);
  if (most === 0) throw overLimit(offer);
}

/** Setting a line to what it is already changes nothing, so a queued edit can be sent twice. */
export async function setLine(
  shop: Shop,
  buyer: Buyer,
  variantId: string,
  { quantity, replaces = variantId }: BagLineChange,
): Promise<BagContents> {
  const bag = await readBag(shop, buyer, { alsoVariantIds: [variantId], withSizes: true });
  const remove = [variantId, replaces];
  const replaced = bag.items.find(item => remove.includes(item.offer.variantId));
  const others = bag.items.filter(item => !remove.includes(item.offer.variantId));
  if (quantity === 0) {
    if (replaced) await changeBag(shop.db, buyer, { remove });
    return { ...bag, items: others };
  }

  const offer = bag.offers.get(variantId);
  if (!offer || offer.bar === 'hidden') {
    refuse('not_found', `There is no such variant in ${buyer.region.code}.`, { variantId });
  }
  const most = mostOf(offer, others);
  refuseIfNone(offer, quantity, most);
  if (others.length >= MOST_BAG_LINES && !replaced) {
    refuse('bag_full', `A bag holds ${MOST_BAG_LINES} lines at most.`, { limit: MOST_BAG_LINES });
  }

  const position = replaced?.position ?? (others.at(-1)?.position ?? 0) + 1;
  const line = storedLine(offer, { asked: quantity, most, position });
  await changeBag(shop.db, buyer, { remove, set: { [variantId]: line } });
  return { ...bag, items: sortBy([...others, { ...line, offer }], item => item.position) };
}
