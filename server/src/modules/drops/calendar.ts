import type { DropListing } from '@shop/contract';
import sortBy from 'lodash/sortBy.js';
import type { Shop } from '../../shop';

const MOST_LISTED = 200;

/** Drops of products that shoppers can see: those to come, soonest first, then the newest on sale. */
export async function listDrops(shop: Shop, region: string): Promise<DropListing[]> {
  const now = shop.clock.now();
  const rows = await shop.db
    .selectFrom('drops')
    .innerJoin('products', 'products.id', 'drops.productId')
    .select('productId')
    .where('region', '=', region)
    .where(eb => eb.or([eb('endsAt', 'is', null), eb('endsAt', '>', now)]))
    .orderBy('startsAt', 'desc')
    .limit(MOST_LISTED)
    .execute();
  const cards = await shop.catalogue.cardsByIds(
    region,
    rows.map(row => row.productId),
  );
  const listings = cards.flatMap(product =>
    product.drop && product.drop.state !== 'ended' ? { drop: product.drop, product } : [],
  );
  return sortBy(
    listings,
    ({ drop }) => drop.state !== 'upcoming',
    ({ drop }) => Math.abs(Date.parse(drop.startsAt) - now.getTime()),
  );
}
