import { MOST_WISHLIST_ITEMS, type RouteRequest, type WishlistItem } from '@shop/contract';
import { sql } from 'kysely';
import type { Db } from '../../db/database';
import type { GuestMerge } from '../../flows/merge-guest';
import type { Caller } from '../../http/guards';
import { refuse } from '../../refusal';
import type { Shop } from '../../shop';
import { readProductPage } from '../catalogue/product-page';
import { viewProduct } from '../catalogue/product-view';
import { readRecords } from '../catalogue/records';

/** A withdrawn product is left out, and is back in its place if it returns. */
export async function readWishlist(
  shop: Shop,
  { shopperId, region }: Caller,
): Promise<WishlistItem[]> {
  const hearts = await shop.db
    .selectFrom('wishlistItems')
    .selectAll()
    .where('shopperId', '=', shopperId)
    .orderBy('addedAt', 'desc')
    .orderBy('productId')
    .execute();
  if (hearts.length === 0) return [];
  const records = await readRecords(
    shop.db,
    sql`p.id = any(${hearts.map(heart => heart.productId)}) and region = ${region.code}`,
  );
  const { setting } = await shop.catalogue.of(region.code);
  const views = new Map(
    records.map(record => [record.id, viewProduct(record, setting, shop.clock.now())]),
  );
  return hearts.flatMap(({ productId, addedAt, ...heart }) => {
    const view = views.get(productId);
    if (!view) return [];
    const variant = view.variants.find(({ id }) => id === heart.variantId);
    const colourwayId =
      variant?.colourwayId ??
      view.colourways.find(({ id }) => id === heart.colourwayId)?.id ??
      view.card.colourwayId;
    return {
      productId,
      variantId: variant?.id ?? null,
      addedAt: addedAt.toISOString(),
      product: { ...view.card, colourwayId },
      variants: view.variants.filter(other => other.colourwayId === colourwayId),
    };
  });
}

export async function addHeart(
  shop: Shop,
  { shopperId, region }: Caller,
  productId: string,
  heart: RouteRequest<'PUT /wishlist/:productId'>['body'],
): Promise<void> {
  const { colourwayId = null, variantId = null } = heart;
  const { colourways, variants } = await readProductPage(shop, productId, region.code);
  if (colourwayId && !colourways.some(({ id }) => id === colourwayId))
    refuse('not_found', 'This product has no such colourway.');
  if (variantId && !variants.some(({ id }) => id === variantId))
    refuse('not_found', 'This product has no such size.');
  const { rows } = await sql`
    insert into "wishlistItems" ("shopperId", "productId", "colourwayId", "variantId", "addedAt")
    select ${shopperId}::text, ${productId}::text, ${colourwayId}::text, ${variantId}::text, ${shop.clock.now()}
    from "wishlistItems" join products p on p.id = "productId"
    where "shopperId" = ${shopperId} and region = ${region.code} and status = 'live'
    having count(*) < ${MOST_WISHLIST_ITEMS} or bool_or(p.id = ${productId})
    on conflict ("shopperId", "productId") do update set "colourwayId" = excluded."colourwayId", "variantId" = excluded."variantId"
    returning 1`.execute(shop.db);
  if (rows.length === 0)
    refuse('wishlist_full', `A wishlist holds ${MOST_WISHLIST_ITEMS} products. Remove one first.`);
}

/** The member's own come first; the guest's newest fill what room is left. */
export function mergeHearts(trx: Db, { guestId, memberId }: GuestMerge): Promise<unknown> {
  return sql`
    with own as (select "productId" from "wishlistItems" where "shopperId" = ${memberId})
    update "wishlistItems" set "shopperId" = ${memberId}
    where "shopperId" = ${guestId} and "productId" in (
      select "productId" from "wishlistItems"
      where "shopperId" = ${guestId} and "productId" not in (select * from own)
      order by "addedAt" desc limit greatest(${MOST_WISHLIST_ITEMS} - (select count(*) from own), 0)
    )`.execute(trx);
}
