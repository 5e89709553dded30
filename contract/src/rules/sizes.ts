import type { AgeBand, Gender } from './catalogue-terms';
import type { Language, SizeSystem } from './locale';
import { SIZE_SCALE_IDS, SIZE_SCALES, type SizeRow, type SizeScaleId } from './size-scales';

const LETTERS = ['XXS', 'XS', 'S', 'M', 'L', 'XL', 'XXL', '3XL', '4XL', '5XL'];
const LETTER_ALIASES: Record<string, string> = {
  '2XS': 'XXS',
  '2XL': 'XXL',
  XXXL: '3XL',
  XXXXL: '4XL',
};
const ONE_SIZE = /^(|O\/?S|OSFA|OSFM|ONESIZE(FITSALL)?|EINHEITSGRÖSSE|DEFAULTTITLE)$/;
const NUMBER = /^(?:(UK|EU|US) ?)?(\d+(?:\.\d+)?)(?: ([12])\/3)? ?([CY])?$/;
const SMALLEST_EU_SHOE = 16;
const LAST_CHILD_SHOE = 13;
const FOOTWEAR =
  /\b(shoe|footwear|sneaker|trainer|boot|sandal|slide|cleat|spike)s?\b|schuh|stiefel|sandale/i;
const LEGWEAR = /\b(pant|trouser|short|jean|jogger|legging|tight|chino|bottom)s?\b|hose/i;

/** The one spelling of a size: `m` and `Medium` are `M`. An unknown label is kept as typed. */
export function normaliseSize(typed: string, language: Language = 'en'): string {
  const label = typed.trim().replace(/\s+/g, ' ');
  const compact = label.toUpperCase().replace(/[ -]/g, '');
  if (ONE_SIZE.test(compact)) return SIZE_SCALES.oneSize.name[language];
  const short = compact
    .replace(/EXTRA/g, 'X')
    .replace(/(S)MALL$|(M)ED(?:IUM)?$|(L)ARGE$/, '$1$2$3');
  const letter = LETTER_ALIASES[short] ?? short;
  if (LETTERS.includes(letter)) return letter;
  const figure = label
    .toUpperCase()
    .replace(/ ?½| 1\/2|,5\b/, '.5')
    .replace(/ ?⅓/, ' 1/3')
    .replace(/ ?⅔/, ' 2/3');
  const [, system, whole, thirds, suffix = ''] = NUMBER.exec(figure) ?? [];
  if (!whole) return label;
  return `${system ? `${system} ` : ''}${Number(whole)}${thirds ? ` ${thirds}/3` : ''}${suffix}`;
}

/** Where a normalised label sorts within its scale; an unknown one comes last. */
function sizeRank(scale: SizeScaleId, label: string): number {
  const letter = LETTERS.indexOf(/^(\w+) \(/.exec(label)?.[1] ?? label);
  if (letter >= 0) return letter - LETTERS.length;
  const [, , whole, thirds = 0, suffix] = NUMBER.exec(label) ?? [];
  if (whole) {
    const value = Number(whole) + Number(thirds) / 3;
    // Children's shoes run up to 13.5 and then start again at 1.
    const restarted = scale === 'kidsShoes' && (suffix ? suffix === 'Y' : value < 7);
    return restarted ? value + LAST_CHILD_SHOE : value;
  }
  const [, first, second, unit] =
    /^(?:M )?(\d+(?:\.5)?) ?[-–x/] ?(?:W )?(\d+(?:\.5)?) ?([MY])?$/i.exec(label) ?? [];
  if (!first) return Number.MAX_SAFE_INTEGER;
  return (Number(first) + Number(second) / 1000) / (unit?.toUpperCase() === 'M' ? 12 : 1);
}

export interface ScaledSize {
  sizeScale: SizeScaleId;
  size: string;
}

export function compareSizes(a: ScaledSize, b: ScaledSize): number {
  return (
    SIZE_SCALE_IDS.indexOf(a.sizeScale) - SIZE_SCALE_IDS.indexOf(b.sizeScale) ||
    sizeRank(a.sizeScale, a.size) - sizeRank(b.sizeScale, b.size) ||
    Number(a.size > b.size) - Number(a.size < b.size)
  );
}

/** The value by which a list is filtered, and a person's size is saved: `kidsShoes:2`. */
export function sizeValue({ sizeScale, size }: ScaledSize): string {
  return `${sizeScale}:${size}`;
}

/** A bare label has no scale. */
export function parseSizeValue(value: string): { sizeScale: SizeScaleId | null; size: string } {
  const sizeScale = SIZE_SCALE_IDS.find(id => value.startsWith(`${id}:`)) ?? null;
  return { sizeScale, size: sizeScale ? value.slice(sizeScale.length + 1) : value };
}

/** The system that a label is written in, where its form does not leave that to the region. */
function systemOf(label: string, regionSystem: SizeSystem): SizeSystem {
  const [, system, whole, , suffix] = NUMBER.exec(label) ?? [];
  if (system) return system as SizeSystem;
  if (suffix) return 'US';
  if (Number(whole) >= SMALLEST_EU_SHOE) return 'EU';
  return regionSystem === 'EU' ? 'UK' : regionSystem;
}

export interface SizedProduct {
  /** Category names, or the title of a product that has none. */
  kind: string;
  gender: Gender;
  ageBands: readonly AgeBand[];
}

function shoeScale(label: string, product: SizedProduct, system: SizeSystem): SizeScaleId {
  const { gender, ageBands } = product;
  if (ageBands.length === 1 && ageBands[0] === 'baby') return 'babyShoes';
  if (gender === 'kids' || /\d[CY]$/.test(label)) return 'kidsShoes';
  return gender === 'women' && systemOf(label, system) === 'US' ? 'womensShoes' : 'shoes';
}

export function inferSizeScale(
  label: string,
  product: SizedProduct,
  system: SizeSystem,
): SizeScaleId {
  if (normaliseSize(label) === SIZE_SCALES.oneSize.name.en) return 'oneSize';
  const rank = sizeRank('other', label);
  if (rank === Number.MAX_SAFE_INTEGER) return 'other';
  const isFigure = rank >= 0;
  const isShoe = FOOTWEAR.test(product.kind) && !/sock|handschuh/i.test(product.kind);
  if (isFigure && isShoe) return shoeScale(label, product, system);
  if (product.gender === 'kids') return 'kidsClothing';
  if (!isFigure) return 'clothing';
  return LEGWEAR.test(product.kind) && rank >= 23 ? 'waist' : 'other';
}

/** The rows of a product's size guide. */
export function sizeGuide(scale: SizeScaleId, gender: Gender): SizeRow[] {
  return SIZE_SCALES[scale === 'shoes' && gender === 'women' ? 'womensShoes' : scale].rows;
}

/** A size's row in the guide, for its EU, UK and US labels. */
export function findSizeRow(
  rows: SizeRow[],
  label: string,
  regionSystem: SizeSystem,
): SizeRow | undefined {
  const system = systemOf(label, regionSystem);
  const bare = label.replace(/^(UK|EU|US) /, '');
  return rows.find(row => row[system] === bare);
}

/** Between two sizes it takes the larger. Past the largest there is none. */
export function sizeForMeasure(rows: SizeRow[], mm: number): SizeRow | undefined {
  return rows.find(row => row.mm >= mm);
}
