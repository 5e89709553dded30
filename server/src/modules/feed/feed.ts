import type { DropListing, FeedItem, Interest, RouteOutput, StorySummary } from '@shop/contract';
import sortBy from 'lodash/sortBy.js';
import type { Shop } from '../../shop';
import { listDrops } from '../drops/calendar';
import { readFeedCursor, writeFeedCursor, type FeedPlace } from './feed-cursor';
import { newestStories } from './stories';

const STORIES_A_PAGE = 6;
const PRODUCTS_A_PAGE = 8;
/** Past this, a feed with no more stories ends: the shop is the place for the rest. */
const MOST_PRODUCT_PAGES = 3;

interface Reader {
  region: string;
  interestIds: string[];
  sportTags: string[];
}

/** Every story that shares an interest comes before the others, each kind newest first. */
async function storiesAt(
  shop: Shop,
  { region, interestIds }: Reader,
  place: FeedPlace,
): Promise<StorySummary[]> {
  const read = (
    followed: boolean,
    limit: number,
    after?: FeedPlace['after'],
  ): Promise<StorySummary[]> =>
    newestStories(shop.db, { region, interestIds, followed, after, limit }, shop.clock.now());
  const wanted = STORIES_A_PAGE + 1;
  if (!place.followed || interestIds.length === 0) return read(false, wanted, place.after);
  const first = await read(true, wanted, place.after);
  return first.length < wanted ? [...first, ...(await read(false, wanted - first.length))] : first;
}

async function productsAt(shop: Shop, reader: Reader, page: number): Promise<FeedItem[]> {
  if (page >= MOST_PRODUCT_PAGES) return [];
  const end = (page + 1) * PRODUCTS_A_PAGE;
  const followed = await shop.catalogue.newest(reader.region, { ...reader, limit: end });
  const newest =
    followed.length < end ? await shop.catalogue.newest(reader.region, { limit: end }) : [];
  const ranked = [
    ...followed,
    ...newest.filter(card => !followed.some(({ id }) => id === card.id)),
  ];
  const products = ranked.slice(end - PRODUCTS_A_PAGE, end);
  return products.length > 0
    ? [{ type: 'products', followed: followed.length > end - PRODUCTS_A_PAGE, products }]
    : [];
}

async function dropsFor(shop: Shop, reader: Reader): Promise<DropListing[]> {
  const drops = (await listDrops(shop, reader.region)).filter(
    ({ drop }) => drop.state !== 'soldOut',
  );
  const productIds = drops.map(({ product }) => product.id);
  const followed = await shop.catalogue.newest(reader.region, {
    ...reader,
    productIds,
    limit: drops.length,
  });
  return sortBy(drops, ({ product }) => !followed.some(({ id }) => id === product.id));
}

export async function readFeed(
  shop: Shop,
  region: string,
  follows: Interest[],
  cursor: string | undefined,
): Promise<RouteOutput<'GET /feed'>> {
  const place = readFeedCursor(cursor);
  const interestIds = follows.map(({ id }) => id);
  const reader = {
    region,
    interestIds,
    sportTags: follows.flatMap(({ sportTag }) => sportTag ?? []),
  };
  const [found, products, drops] = await Promise.all([
    storiesAt(shop, reader, place),
    productsAt(shop, reader, place.page),
    dropsFor(shop, reader),
  ]);

  const stories = found.slice(0, STORIES_A_PAGE);
  const told = stories.map(story => ({ type: 'story' as const, story }));
  const drop = drops
    .slice(place.page, place.page + 1)
    .map(listing => ({ type: 'drop' as const, ...listing }));
  const last = stories.at(-1);
  const next: FeedPlace = last
    ? {
        page: place.page + 1,
        followed: last.interestIds.some(id => interestIds.includes(id)),
        after: last,
      }
    : { ...place, page: place.page + 1 };
  const hasMore =
    found.length > stories.length || (products.length > 0 && next.page < MOST_PRODUCT_PAGES);
  return {
    items: [...told.slice(0, 1), ...products, ...told.slice(1, 4), ...drop, ...told.slice(4)],
    nextCursor: hasMore ? writeFeedCursor(next) : null,
    followsNothing: follows.length === 0,
  };
}
