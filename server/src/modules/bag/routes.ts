import type { Route } from '../../http/route';
import type { Shop } from '../../shop';
import { usablePromotion } from '../promotions/typed-code';
import { readBag } from './bag-contents';
import { changeBag } from './bag-store';
import { bagView } from './bag-view';
import { buyerOf } from './buyer';
import { setLine } from './set-line';

export function bagRoutes(route: Route, shop: Shop): void {
  const { db } = shop;

  route('GET /bag', async call => {
    const buyer = buyerOf(call);
    return bagView(shop, buyer, await readBag(shop, buyer, { withSizes: true }));
  });

  route('PUT /bag/lines/:variantId', async call => {
    const buyer = buyerOf(call);
    return bagView(shop, buyer, await setLine(shop, buyer, call.params.variantId, call.body));
  });

  route('PUT /bag/promo', async call => {
    const buyer = buyerOf(call);
    const bag = await readBag(shop, buyer, { withSizes: true });
    const { code: promoCode } = await usablePromotion(shop, buyer, bag, call.body.code);
    await changeBag(db, buyer, { promoCode });
    return bagView(shop, buyer, { ...bag, promoCode });
  });

  route('DELETE /bag/promo', async call => {
    const buyer = buyerOf(call);
    await changeBag(db, buyer, { promoCode: null });
    return bagView(shop, buyer, await readBag(shop, buyer, { withSizes: true }));
  });
}
