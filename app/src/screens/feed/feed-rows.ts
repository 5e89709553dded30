import type { FeedItem } from '@shop/contract';

export type FeedTile = Exclude<FeedItem, { type: 'products' }>;

export type FeedRow = { key: string; page: number } & (
  Extract<FeedItem, { type: 'products' }> | { type: 'tiles'; tiles: FeedTile[] }
);

export const tileId = (tile: FeedTile): string =>
  tile.type === 'story' ? tile.story.id : tile.drop.id;

/** Puts up to `across` stories and drops side by side. Pages share no row, so a new page moves nothing. */
export function feedRows(pages: readonly { items: FeedItem[] }[], across: number): FeedRow[] {
  const rows: FeedRow[] = [];
  pages.forEach(({ items }, page) => {
    for (const item of items) {
      const last = rows.at(-1);
      if (item.type === 'products') rows.push({ ...item, page, key: `products-${page}` });
      else if (last?.type === 'tiles' && last.page === page && last.tiles.length < across)
        last.tiles.push(item);
      else rows.push({ type: 'tiles', tiles: [item], page, key: `${page}-${tileId(item)}` });
    }
  });
  return rows;
}
