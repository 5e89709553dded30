import {
  productInputSchema,
  type Gender,
  type ImportOptions,
  type ProductStatus,
  type WholeProduct,
} from '@shop/contract';
import { decodeHTMLStrict } from 'entities';
import type { Field } from './columns';
import { htmlToRichText } from './html-text';
import { mergeColourways, type Pictures } from './merge-colourways';
import type { SheetProduct } from './sheet-products';

type MergeOptions = Pick<ImportOptions, 'gender' | 'publish'>;

const COLUMN_OF_KEY: Record<string, Field> = {
  handle: 'handle',
  title: 'title',
  description: 'description',
  category: 'category',
  sportTags: 'sports',
  materials: 'materials',
  fit: 'fit',
  manufacturer: 'manufacturer',
  safety: 'safety',
  name: 'colour',
  alt: 'imageAlt',
  imagePaths: 'images',
  sku: 'sku',
  size: 'size',
  maxPerOrder: 'maxPerOrder',
};

function genderOf(
  { gender, likelyGender, rows }: SheetProduct,
  known: WholeProduct | undefined,
  options: MergeOptions,
): Gender {
  const stated = gender ?? known?.gender;
  if (stated) return stated;
  if (likelyGender)
    rows[0].warn('gender', `No gender is given. Its type, tags or title suggest ${likelyGender}.`);
  else if (!options.gender) rows[0].warn('gender', 'No gender is given, so it is unisex.');
  return likelyGender ?? options.gender ?? 'unisex';
}

/** A file can take a product off sale, but only `publish` puts one on sale. */
function statusOf(
  { status, rows }: SheetProduct,
  known: WholeProduct | undefined,
  sellable: boolean,
  publish: boolean,
): ProductStatus {
  if (status && status !== 'live') return status;
  if (known && known.status !== 'live' && (!publish || (known.status === 'archived' && !status)))
    return known.status;
  if (!sellable) rows[0].warn('price', 'No variant has a price, so the product stays a draft.');
  return sellable && (publish || known) ? 'live' : 'draft';
}

/** Text that the shop already holds, as in an export, is not converted a second time. */
function converted(
  stated: string | undefined,
  known: string | undefined,
  convert: (text: string) => string,
): string | undefined {
  return stated === undefined || stated === known ? known : convert(stated);
}

/** Lays what the file states over what the shop holds. Undefined, with errors, if that is no product. */
export function mergeProduct(
  sheet: SheetProduct,
  known: WholeProduct | undefined,
  pictures: Pictures,
  options: MergeOptions,
): WholeProduct | undefined {
  const [first] = sheet.rows;
  const title = converted(sheet.title, known?.title, decodeHTMLStrict);
  const { sellable, ...offer } = mergeColourways(sheet.variants, known, pictures);
  if (!title || offer.colourways.length === 0) {
    first.fail(
      title ? 'price' : 'title',
      `"${sheet.handle}" is a new product, and needs a title and a row with a price.`,
    );
    return undefined;
  }
  const { data, error } = productInputSchema.safeParse({
    ...known,
    ...offer,
    handle: sheet.handle,
    title,
    description: converted(sheet.description, known?.description, htmlToRichText),
    gender: genderOf(sheet, known, options),
    ageBands: sheet.ageBands ?? known?.ageBands,
    category: sheet.category ?? known?.category,
    sportTags: sheet.sportTags ?? known?.sportTags ?? sheet.likelySports,
    memberExclusive: sheet.memberExclusive ?? known?.memberExclusive,
    status: statusOf(sheet, known, sellable, options.publish),
    materials: sheet.materials ?? known?.materials,
    fit: sheet.fit ?? known?.fit,
    manufacturer: sheet.manufacturer ?? known?.manufacturer,
    safety: sheet.safety ?? known?.safety,
  });
  for (const { path, message } of error?.issues ?? []) {
    const key = String(path.findLast(part => typeof part === 'string'));
    first.fail(COLUMN_OF_KEY[key] ?? 'title', `${key} of "${sheet.handle}": ${message}`);
  }
  return data;
}
