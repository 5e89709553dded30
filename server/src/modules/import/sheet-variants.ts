import { normaliseSize, wordsOf, type Region } from '@shop/contract';
import { parseCount, parsePrice, splitList } from './cell-values';
import { fold, type Field } from './columns';
import type { Row } from './table';

/** What one row says of a variant. Undefined is "not stated", which changes nothing. */
export interface SheetVariant {
  row: Row;
  colour: string;
  size: string;
  sku: string;
  /** 0 cannot be sold. */
  priceMinor: number;
  compareAtMinor: number | null | undefined;
  stock: number | undefined;
  maxPerOrder: number | undefined;
  images: string[];
}

const OPTIONS = [1, 2, 3] as const;
const SIZE_WORD = /^(sizes?|grosse|groesse|taille|talla|taglia|tamanho|maat|storlek|サイス)/;
const COLOUR_WORD = /^(colou?r|farbe|couleur|kleur|farg|cor$|カラー|色)/;
const VARIANT_FIELDS: Field[] = [
  'sku',
  'price',
  'size',
  'colour',
  'stock',
  'option1Value',
  'option2Value',
  'option3Value',
];

/** A row with only a handle and a picture is no variant. */
export function isVariantRow(row: Row): boolean {
  return VARIANT_FIELDS.some(field => row.text(field)) || !row.text('productImage');
}

export function variantKey(colour: string, size: string): string {
  return `${colour.toLowerCase()}\n${size.toLowerCase()}`;
}

/** Reads the option names on a product's first row. Every option but the size names the colourway. */
function optionReader(first: Row): (row: Row) => { colour: string; size: string } {
  const nameOf = (slot: (typeof OPTIONS)[number]): string => first.line(`option${slot}Name`);
  const sizeSlot =
    OPTIONS.find(slot => SIZE_WORD.test(fold(nameOf(slot)))) ??
    OPTIONS.find(slot =>
      wordsOf(nameOf(slot)).some(word => SIZE_WORD.test(word) || word.endsWith('grosse')),
    );
  const isColour = (slot: (typeof OPTIONS)[number]): number =>
    Number(COLOUR_WORD.test(fold(nameOf(slot))));
  const others = OPTIONS.filter(slot => slot !== sizeSlot).sort(
    (a, b) => isColour(b) - isColour(a),
  );
  return row => ({
    size: sizeSlot ? row.line(`option${sizeSlot}Value`) : row.line('size'),
    colour: [row.line('colour'), ...others.map(slot => row.line(`option${slot}Value`))]
      .filter(value => value && fold(value) !== 'defaulttitle')
      .join(', '),
  });
}

function readStock(row: Row): number | undefined {
  if (!row.has('stock')) return undefined;
  const stock = row.read('stock', parseCount) ?? 0;
  if (!row.text('stock')) row.warn('stock', 'No stock is given, so it is 0.');
  if (stock < 0) row.warn('stock', `The stock is ${stock}, so it is 0.`);
  return Math.max(stock, 0);
}

function readPrices(
  row: Row,
  currency: string,
): Pick<SheetVariant, 'priceMinor' | 'compareAtMinor'> {
  const asPrice = (text: string): number => parsePrice(text, currency);
  const priceMinor = row.read('price', asPrice);
  const compareAt = row.read('compareAt', asPrice) ?? 0;
  if (priceMinor === 0 || !row.text('price'))
    row.warn('price', 'With no price, this variant cannot be sold.');
  if (priceMinor && compareAt && compareAt <= priceMinor) {
    row.warn('compareAt', 'It is not above the price, so it is ignored.');
  }
  const compareAtMinor = priceMinor && compareAt > priceMinor ? compareAt : null;
  return {
    priceMinor: priceMinor ?? 0,
    compareAtMinor: row.has('compareAt') ? compareAtMinor : undefined,
  };
}

export function readVariants(first: Row, rows: Row[], region: Region): SheetVariant[] {
  const optionsOf = optionReader(first);
  const seen = new Map<string, Row>();
  return rows.filter(isVariantRow).map(row => {
    const { colour, size: typedSize } = optionsOf(row);
    const size = normaliseSize(typedSize, region.language);
    const twin = seen.get(variantKey(colour, size));
    if (twin) {
      row.fail(
        row.has('size') ? 'size' : 'option1Value',
        `Row ${twin.number} has the same product, colour and size. Remove one, or tell them apart.`,
      );
    }
    seen.set(variantKey(colour, size), row);
    return {
      row,
      colour,
      size,
      // Shopify puts an apostrophe before a SKU that looks like a number.
      sku: row.line('sku').replace(/^'/, ''),
      ...readPrices(row, region.currency),
      stock: readStock(row),
      maxPerOrder: row.read('maxPerOrder', parseCount),
      images: [row.line('variantImage'), ...splitList(row.text('images'), /[|;\n]/)].filter(
        Boolean,
      ),
    };
  });
}
