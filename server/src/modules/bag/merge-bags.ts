import { MOST_BAG_LINES } from '@shop/contract';
import uniqBy from 'lodash/uniqBy.js';
import type { Db } from '../../db/database';
import type { Shop } from '../../shop';
import { readBag, type BagItem } from './bag-contents';
import { mostOf } from './bag-rules';
import { changeBag } from './bag-store';
import type { Buyer } from './buyer';
import { storedLine } from './set-line';

const quantityIn = (items: BagItem[], { offer }: BagItem): number =>
  items.find(item => item.offer.variantId === offer.variantId)?.quantity ?? 0;

/** The guest's lines come first, as they are the ones on the screen. */
function mergedItems(guest: BagItem[], member: BagItem[]): BagItem[] {
  const merged: BagItem[] = [];
  const all = uniqBy([...guest, ...member], item => item.offer.variantId).slice(0, MOST_BAG_LINES);
  for (const item of all) {
    const { offer, seenPriceMinor } = item;
    const was = quantityIn(guest, item);
    const asked = Math.max(was, quantityIn(member, item));
    const most = mostOf(offer, merged);
    const otherSize = merged.find(kept => kept.offer.productId === offer.productId);
    if (most === 0 && offer.drop && otherSize) {
      otherSize.capped = true;
      continue;
    }
    // Any other line of which none can be had stays, flagged, rather than vanish unexplained.
    const line = storedLine(offer, { asked, most: most || 1, position: merged.length });
    const mergedFrom = line.quantity === was ? undefined : was;
    merged.push({ ...line, seenPriceMinor, mergedFrom, offer });
  }
  return merged;
}

/** In each region the member keeps the larger quantity of every variant, within stock and limit. */
export async function mergeBags(
  trx: Db,
  { guestId, memberId }: { guestId: string; memberId: string },
  shop: Shop,
): Promise<void> {
  const inTransaction = { ...shop, db: trx };
  const bags = await trx
    .selectFrom('bags')
    .select(['shopperId', 'region'])
    .where('shopperId', 'in', [guestId, memberId])
    .orderBy('region')
    .forUpdate()
    .execute();
  for (const bag of bags.filter(({ shopperId }) => shopperId === guestId)) {
    const region = shop.regions.get(bag.region);
    const buyer: Buyer = { shopperId: memberId, memberId, region, isApp: true };
    const guest = await readBag(inTransaction, { ...buyer, shopperId: guestId });
    if (guest.items.length === 0) continue;
    const member = await readBag(inTransaction, buyer);
    const items = mergedItems(guest.items, member.items);
    await changeBag(trx, buyer, {
      remove: member.items.map(item => item.offer.variantId),
      set: Object.fromEntries(items.map(({ offer, ...line }) => [offer.variantId, line])),
      promoCode: guest.promoCode ?? undefined,
    });
  }
}
