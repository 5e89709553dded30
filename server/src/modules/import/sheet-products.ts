import {
  slugOf,
  SPORTS,
  sportTagOf,
  wordsOf,
  type AgeBand,
  type Gender,
  type ProductStatus,
  type Region,
} from '@shop/contract';
import { decodeHTMLStrict } from 'entities';
import { inferGender, parseAgeBands, parseGender } from './audience';
import { parseStatus, parseYesNo, splitList } from './cell-values';
import { fold, type Field } from './columns';
import { readVariants, type SheetVariant } from './sheet-variants';
import type { Row } from './table';

/** What a file says of one product. Undefined is "not stated", which changes nothing. */
export interface SheetProduct {
  rows: [Row, ...Row[]];
  handle: string;
  title: string | undefined;
  description: string | undefined;
  gender: Gender | undefined;
  /** From the type, tags or title, for a new product that states none. */
  likelyGender: Gender | undefined;
  ageBands: AgeBand[] | undefined;
  category: string[] | undefined;
  sportTags: string[] | undefined;
  likelySports: string[];
  status: ProductStatus | undefined;
  memberExclusive: boolean | undefined;
  materials: string | undefined;
  fit: string | undefined;
  manufacturer: string | undefined;
  safety: string | undefined;
  variants: SheetVariant[];
}

const SPORT_BY_WORD = new Map([
  ...Object.keys(SPORTS).map(tag => [tag, tag] as const),
  ['gym', 'training'],
  ['fitness', 'training'],
  ['soccer', 'football'],
]);

/** Rows that share a handle, or without handles a title, are one product. */
export function groupRows(rows: Row[]): Map<string, [Row, ...Row[]]> {
  const groups = new Map<string, [Row, ...Row[]]>();
  for (const row of rows) {
    const handle = row.line('handle') || slugOf(row.line('title'));
    const group = groups.get(handle);
    if (!handle)
      row.fail(
        row.has('handle') ? 'handle' : 'title',
        'The row names no product. Fill in its Handle or Title.',
      );
    else if (group) group.push(row);
    else groups.set(handle, [row]);
  }
  return groups;
}

/** The row that states a product's field. Another that says otherwise is an error. */
function statedIn(rows: SheetProduct['rows'], field: Field): Row {
  const [first = rows[0], ...others] = rows.filter(row => row.text(field));
  const text = fold(first.line(field));
  const other = others.find(
    row => row.line(field) !== first.line(field) && fold(row.line(field)) !== text,
  );
  other?.fail(
    field,
    `Row ${first.number} says otherwise for the same product. Make them agree, or give each product its own Handle.`,
  );
  return first;
}

export function readProduct(
  handle: string,
  rows: SheetProduct['rows'],
  region: Region,
): SheetProduct {
  const read = <T>(field: Field, parse: (text: string) => T): T | undefined =>
    rows[0].has(field) ? statedIn(rows, field).read(field, parse) : undefined;
  const text = (field: Field): string | undefined =>
    (rows[0].has(field) && statedIn(rows, field).text(field)) || undefined;
  const asPath = (path: string): string[] => splitList(decodeHTMLStrict(path), />/);

  const title = read('title', String);
  const hints = [text('type'), text('category'), text('tags'), title].map(hint => hint ?? '');
  const ageBands = read('age', parseAgeBands);
  const gender = read('gender', parseGender);
  const status = read('status', parseStatus);
  const hidden = read('published', parseYesNo) === false && status !== 'archived';
  const withOptions = rows.find(row => row.text('option1Name')) ?? rows[0];
  return {
    rows,
    handle,
    title,
    description: text('description'),
    gender: ageBands?.length ? 'kids' : gender,
    likelyGender: inferGender(hints),
    ageBands,
    category: read('type', asPath) ?? read('category', asPath),
    sportTags: read('sports', sports => splitList(sports).map(sportTagOf)),
    likelySports: [
      ...new Set(wordsOf(hints.join(' ')).flatMap(word => SPORT_BY_WORD.get(word) ?? [])),
    ],
    status: hidden ? 'draft' : status,
    memberExclusive: read('membersOnly', parseYesNo),
    materials: text('materials'),
    fit: text('fit'),
    manufacturer: text('manufacturer'),
    safety: text('safety'),
    variants: readVariants(withOptions, rows, region),
  };
}

/** SKUs are labels here and never keys, so a missing or repeated one only earns a warning. */
export function checkSkus(products: SheetProduct[]): void {
  const firstRows = new Map<string, number>();
  for (const { sku, row } of products.flatMap(product => product.variants)) {
    const first = firstRows.get(sku);
    if (!sku && row.has('sku')) row.warn('sku', 'There is no SKU, so the variant has none.');
    else if (sku && first) row.warn('sku', `Row ${first} has the SKU "${sku}" too. Both are kept.`);
    else firstRows.set(sku, row.number);
  }
}
