import { wordsOf } from '@shop/contract';

/** The shop's own sheet, in the order it is exported. */
export const SHEET_COLUMNS = {
  handle: 'Handle',
  title: 'Title',
  colour: 'Colour',
  size: 'Size',
  sku: 'SKU',
  price: 'Price',
  compareAt: 'Compare-at price',
  stock: 'Stock',
  maxPerOrder: 'Max per order',
  images: 'Images',
  imageAlt: 'Image alt text',
  status: 'Status',
  gender: 'Gender',
  age: 'Age group',
  category: 'Category',
  sports: 'Sports',
  membersOnly: 'Members only',
  description: 'Description',
  materials: 'Materials',
  fit: 'Fit',
  manufacturer: 'Manufacturer',
  safety: 'Safety',
} as const;

/** Shopify's older and newer headings, and what people type instead of ours. */
const OTHER_HEADINGS = {
  handle: ['URL handle'],
  title: ['Name', 'Product name', 'Product title'],
  colour: ['Color'],
  sku: ['Variant SKU'],
  price: ['Variant Price'],
  compareAt: ['Variant Compare At Price'],
  stock: ['Variant Inventory Qty', 'Inventory quantity', 'Quantity', 'Qty'],
  images: ['Image'],
  gender: ['Google Shopping / Gender'],
  age: ['Google Shopping / Age Group'],
  category: ['Product category'],
  sports: ['Sport'],
  description: ['Body (HTML)'],
  type: ['Type', 'Product type'],
  tags: ['Tags'],
  published: ['Published', 'Published on online store'],
  productImage: ['Image Src', 'Product image URL'],
  imagePosition: ['Image Position'],
  variantImage: ['Variant Image', 'Variant image URL'],
  option1Name: ['Option1 Name'],
  option1Value: ['Option1 Value'],
  option2Name: ['Option2 Name'],
  option2Value: ['Option2 Value'],
  option3Name: ['Option3 Name'],
  option3Value: ['Option3 Value'],
} as const;

export type SheetField = keyof typeof SHEET_COLUMNS;
export type Field = SheetField | keyof typeof OTHER_HEADINGS;

/** Letters and digits alone, so that case, accents, spaces and punctuation do not matter. */
export function fold(text: string): string {
  return wordsOf(text).join('');
}

const FIELD_BY_HEADING = new Map(
  [...Object.entries(SHEET_COLUMNS), ...Object.entries(OTHER_HEADINGS)].flatMap(
    ([field, headings]) => [headings].flat().map(heading => [fold(heading), field as Field]),
  ),
);

export function fieldOf(heading: string): Field | undefined {
  return FIELD_BY_HEADING.get(fold(heading));
}

/** A title or note above the table may hold a known word or two; a header names the product too. */
export function isHeader(cells: readonly string[]): boolean {
  const fields = new Set(cells.map(fieldOf));
  fields.delete(undefined);
  return fields.size >= 2 && (fields.has('handle') || fields.has('title'));
}
