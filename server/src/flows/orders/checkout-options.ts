import {
  deliveryDateFor,
  WAREHOUSE,
  type CheckoutOptions,
  type PaymentMethod,
} from '@shop/contract';
import { readBag, type BagContents } from '../../modules/bag/bag-contents';
import { availableAt, shortLinesAt } from '../../modules/bag/bag-rules';
import type { Buyer } from '../../modules/bag/buyer';
import { lastAcceptedOrder } from '../../modules/orders/order-store';
import { readPointsBalance } from '../../modules/points/points-ledger';
import { unspentVouchers } from '../../modules/vouchers/vouchers';
import { paymentMethodsIn } from '../../payments/payment-methods';
import { findSavedCard } from '../../payments/saved-cards';
import type { Shop } from '../../shop';

type Remembered = Pick<CheckoutOptions, 'pointsBalance' | 'vouchers' | 'savedCard' | 'lastChoice'>;

/** A drop must be paid for at once. */
export function methodsFor(shop: Shop, { region }: Buyer, bag: BagContents): PaymentMethod[] {
  const hasDrop = bag.items.some(item => item.offer.drop);
  return paymentMethodsIn(shop, region).filter(method => !hasDrop || method.kind !== 'later');
}

async function remembered({ db }: Shop, { memberId, region }: Buyer): Promise<Remembered> {
  if (!memberId) return { pointsBalance: 0, vouchers: [], savedCard: null, lastChoice: null };
  const [pointsBalance, vouchers, card, lastChoice = null] = await Promise.all([
    readPointsBalance(db, memberId, region.currency),
    unspentVouchers(db, memberId, region.currency),
    findSavedCard(db, memberId, region.code),
    lastAcceptedOrder(db, memberId, region.code),
  ]);
  return {
    pointsBalance,
    vouchers: pointsBalance < 0 ? [] : vouchers,
    savedCard: card ? { method: card.method, brand: card.brand, last4: card.last4 } : null,
    lastChoice,
  };
}

export async function checkoutOptions(shop: Shop, buyer: Buyer): Promise<CheckoutOptions> {
  const { region } = buyer;
  const now = shop.clock.now();
  const [bag, own] = await Promise.all([readBag(shop, buyer), remembered(shop, buyer)]);
  const { items, pendingOrderId } = bag;
  return {
    ...own,
    delivery: { date: deliveryDateFor(region, now), shortLines: shortLinesAt(WAREHOUSE, items) },
    stores: shop.regions.storesIn(region.code).map(store => ({
      ...store,
      stock: items.map(({ offer }) => ({
        variantId: offer.variantId,
        available: availableAt(offer, store.id),
      })),
      shortLines: shortLinesAt(store.id, items),
    })),
    paymentMethods: methodsFor(shop, buyer, bag),
    pendingOrderId,
  };
}
