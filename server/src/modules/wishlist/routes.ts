import type { Route } from '../../http/route';
import type { Shop } from '../../shop';
import { addHeart, readWishlist } from './wishlist';

export function wishlistRoutes(route: Route, shop: Shop): void {
  route('GET /wishlist', async ({ caller }) => ({ items: await readWishlist(shop, caller) }));

  route('PUT /wishlist/:productId', ({ caller, params, body }) =>
    addHeart(shop, caller, params.productId, body),
  );

  route('DELETE /wishlist/:productId', async ({ caller, params }) => {
    await shop.db
      .deleteFrom('wishlistItems')
      .where('shopperId', '=', caller.shopperId)
      .where('productId', '=', params.productId)
      .execute();
  });
}
