import { WAREHOUSE, type Region, type WholeProduct } from '@shop/contract';
import { stringify } from 'csv-stringify/sync';
import type { Db } from '../../db/database';
import { readProducts } from '../catalogue/read-products';
import { formatPrice } from './cell-values';
import { SHEET_COLUMNS, type SheetField } from './columns';

type SheetRow = Partial<Record<SheetField, string | number>>;

const PRODUCTS_A_BATCH = 250;
const COLUMNS = Object.entries(SHEET_COLUMNS).map(([key, header]) => ({ key, header }));

/** A product's own fields stand on its first row, and a colourway's pictures on the first of its. */
function rowsOf(product: WholeProduct, currency: string): SheetRow[] {
  const rows = product.colourways.flatMap(colourway =>
    colourway.variants.map((variant, index) => ({
      handle: product.handle,
      title: product.title,
      colour: colourway.name,
      size: variant.size,
      sku: variant.sku,
      price: formatPrice(variant.priceMinor ?? product.priceMinor, currency),
      compareAt: variant.compareAtMinor ? formatPrice(variant.compareAtMinor, currency) : '',
      stock: variant.stock[WAREHOUSE] ?? 0,
      maxPerOrder: variant.maxPerOrder,
      ...(index === 0 && { images: colourway.imagePaths.join(' | '), imageAlt: colourway.alt }),
    })),
  );
  const { status, gender, description, materials, fit, manufacturer, safety } = product;
  const own: SheetRow = {
    ...{ status, gender, description, materials, fit, manufacturer, safety },
    age: product.ageBands.join(', '),
    category: product.category.join(' > '),
    sports: product.sportTags.join(', '),
    membersOnly: product.memberExclusive ? 'yes' : 'no',
  };
  return rows.map((row, index) => (index === 0 ? { ...row, ...own } : row));
}

/** The header comes with a byte-order mark, without which Excel garbles accents. */
function asCsv(rows: SheetRow[], header: boolean): string {
  return stringify(rows, { columns: COLUMNS, header, bom: header, escape_formulas: true });
}

/** Products of every status, in a sheet that imports back with no changes. */
export async function* exportCatalogue(db: Db, { code, currency }: Region): AsyncGenerator<string> {
  yield asCsv([], true);
  for (let afterHandle: string | undefined = ''; afterHandle !== undefined;) {
    const products = await readProducts(db, code, { afterHandle, limit: PRODUCTS_A_BATCH });
    yield asCsv(
      products.flatMap(product => rowsOf(product, currency)),
      false,
    );
    afterHandle = products.at(PRODUCTS_A_BATCH - 1)?.handle;
  }
}

export function templateCsv({ currency }: Region): string {
  const example = {
    handle: 'trail-jacket',
    title: 'Trail Jacket',
    colour: 'Navy',
    price: formatPrice(8900, currency),
    stock: 12,
  };
  return asCsv(
    [
      {
        ...example,
        size: 'S',
        sku: 'TJ-NAVY-S',
        images: 'front.jpg | back.jpg',
        gender: 'women',
        category: 'Clothing > Jackets',
        sports: 'running, hiking',
        description: 'Light and packable.',
      },
      { ...example, size: 'M', sku: 'TJ-NAVY-M' },
    ],
    true,
  );
}
