import { join } from 'node:path';
import { stringify } from 'csv-stringify/sync';
import range from 'lodash/range.js';
import sharp from 'sharp';

export const PRODUCT_KINDS = ['Running Shoe', 'Trail Jacket', 'Training Tee', 'Court Short'];
export const SIZES = ['S', 'M', 'L'];
export const OPENING_STOCK = 90_000;
const PICTURE = 'product.png';

export async function writePicture(folder: string): Promise<void> {
  const create = { width: 600, height: 800, channels: 3, background: 'teal' } as const;
  await sharp({ create }).toFile(join(folder, PICTURE));
}

/** Few variants, so that buyers meet on the same stock rows, at prices that round awkwardly. */
export function catalogueCsv(): string {
  const rows = range(12).flatMap(n =>
    SIZES.map(size => ({
      Handle: `item-${n}`,
      Title: `${n % 2 ? "Women's" : "Men's"} ${PRODUCT_KINDS[n % PRODUCT_KINDS.length]} ${n}`,
      'Option1 Name': 'Size',
      'Option1 Value': size,
      'Variant SKU': `ITEM-${n}-${size}`,
      'Variant Price': (9.99 + n * 7.13).toFixed(2),
      'Variant Inventory Qty': OPENING_STOCK,
      'Image Src': PICTURE,
    })),
  );
  return stringify(rows, { header: true });
}
