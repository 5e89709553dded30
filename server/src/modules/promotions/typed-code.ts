import type { Shop } from '../../shop';
import {
  refuseIfSpent,
  refuseIfSpentFrom,
  spendAttempt,
  spendAttemptFrom,
} from '../accounts/attempts';
import type { BagContents } from '../bag/bag-contents';
import { pricedLines } from '../bag/bag-view';
import type { CallingBuyer } from '../bag/buyer';
import { findPromotion, promoRefusal, whyRefused, type Promotion } from './promotions';

const BY_SHOPPER = { name: 'unknown codes', most: 10, minutes: 10 };
const BY_ADDRESS = { name: 'unknown codes from this network', most: 50, minutes: 10 };

/**
 * The promotion behind a code that a shopper sent, or the reason that they cannot use it. After
 * too many wrong guesses even a right one is refused, or guessing could simply go on.
 */
export async function usablePromotion(
  shop: Shop,
  buyer: CallingBuyer,
  bag: BagContents,
  code: string,
): Promise<Promotion> {
  const { shopperId, ip, region } = buyer;
  const promotion = await findPromotion(shop.db, region.code, code);
  if (!promotion) {
    await spendAttempt(shop, BY_SHOPPER, shopperId);
    await spendAttemptFrom(shop, BY_ADDRESS, ip);
    throw promoRefusal('unknown');
  }
  if (code !== bag.promoCode) {
    await refuseIfSpent(shop, BY_SHOPPER, shopperId);
    await refuseIfSpentFrom(shop, BY_ADDRESS, ip);
  }
  const lines = pricedLines(bag.items, promotion);
  const reason = await whyRefused(shop.db, promotion, { ...buyer, lines, now: shop.clock.now() });
  if (reason) throw promoRefusal(reason, promotion);
  return promotion;
}
