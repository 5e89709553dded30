import {
  deliveryDateFor,
  freeDeliveryGap,
  priceOrder,
  type Bag,
  type PricedLine,
} from '@shop/contract';
import sumBy from 'lodash/sumBy.js';
import type { Shop } from '../../shop';
import { findPromotion, whyRefused, type Promotion } from '../promotions/promotions';
import type { BagContents, BagItem } from './bag-contents';
import { bagLineOf } from './bag-rules';
import type { Buyer } from './buyer';

export function pricedLines(items: readonly BagItem[], promotion?: Promotion): PricedLine[] {
  return items.map(({ offer, quantity }) => ({
    unitPriceMinor: offer.priceMinor,
    quantity,
    discountable: !offer.drop || Boolean(promotion?.includesDrops),
  }));
}

export async function bagView(shop: Shop, buyer: Buyer, contents: BagContents): Promise<Bag> {
  const { db } = shop;
  const { region } = buyer;
  const { items, promoCode, pendingOrderId } = contents;
  const now = shop.clock.now();
  const isMember = buyer.memberId !== null;

  const promotion = promoCode ? await findPromotion(db, region.code, promoCode) : undefined;
  const lines = pricedLines(items, promotion);
  const promo = promotion && {
    code: promotion.code,
    percentOff: promotion.percentOff,
    minSubtotalMinor: promotion.minSubtotalMinor,
    refusal: await whyRefused(db, promotion, { ...buyer, lines, now }),
  };
  const percentOff = promo && !promo.refusal ? promo.percentOff : 0;
  const totals = priceOrder({ region, lines, fulfilment: 'delivery', isMember, percentOff });

  return {
    lines: items.map(item => bagLineOf(item, items)),
    itemCount: sumBy(items, item => item.quantity),
    promo: promo ?? null,
    totals,
    deliveryDate: deliveryDateFor(region, now),
    freeDeliveryGapMinor: freeDeliveryGap(region, totals.subtotalMinor, isMember),
    pendingOrderId,
  };
}
