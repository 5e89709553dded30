import type { SizeSystem } from './locale';

/** In the order that filters show them. `womensShoes` differs from `shoes` in its US labels alone. */
export const SIZE_SCALE_IDS = [
  'shoes',
  'womensShoes',
  'kidsShoes',
  'babyShoes',
  'clothing',
  'waist',
  'kidsClothing',
  'oneSize',
  'other',
] as const;
export type SizeScaleId = (typeof SIZE_SCALE_IDS)[number];

export interface SizeRow extends Record<SizeSystem, string> {
  /** The largest measure that this size fits. */
  mm: number;
}

export interface SizeScale {
  name: { en: string; de: string };
  measure: 'foot' | 'chest' | 'waist' | 'height' | null;
  rows: SizeRow[];
}

/** Rows are written `UK|EU|US|millimetres`, or `label|millimetres` where the systems agree. */
function rowsOf(table: string): SizeRow[] {
  return table.split(/,\s*/).map(row => {
    const cells = row.split('|');
    const mm = Number(cells.pop());
    const [UK = '', EU = UK, US = UK] = cells;
    return { UK, EU, US, mm };
  });
}

const ADULT_SHOES = rowsOf(`2.5|35|3.5|216, 3|35.5|4|220, 3.5|36|4.5|224, 4|37|5|229,
  4.5|37.5|5.5|233, 5|38|6|237, 5.5|38.5|6.5|241, 6|39|7|246, 6.5|40|7.5|250, 7|41|8|254,
  7.5|41.5|8.5|258, 8|42|9|263, 8.5|42.5|9.5|267, 9|43|10|271, 9.5|44|10.5|275, 10|44.5|11|279,
  10.5|45|11.5|284, 11|46|12|288, 11.5|46.5|12.5|292, 12|47|13|296, 13|48|14|305, 14|49|15|313`);

export const SIZE_SCALES: Record<SizeScaleId, SizeScale> = {
  shoes: { name: { en: 'Shoes', de: 'Schuhe' }, measure: 'foot', rows: ADULT_SHOES },
  womensShoes: {
    name: { en: "Women's shoes", de: 'Damenschuhe' },
    measure: 'foot',
    rows: ADULT_SHOES.map(row => ({ ...row, US: String(Number(row.US) + 1.5) })),
  },
  kidsShoes: {
    name: { en: "Kids' shoes", de: 'Kinderschuhe' },
    measure: 'foot',
    rows: rowsOf(`7|24|7.5C|142, 7.5|25|8C|146, 8|25.5|8.5C|150, 8.5|26|9C|154, 9|26.5|9.5C|158,
      9.5|27|10C|163, 10|28|10.5C|167, 10.5|28.5|11C|171, 11|29|11.5C|175, 11.5|30|12C|180,
      12|30.5|12.5C|184, 12.5|31|13C|188, 13|31.5|13.5C|192, 13.5|32|1Y|197, 1|33|1.5Y|201,
      1.5|33.5|2Y|205, 2|34|2.5Y|209, 2.5|35|3Y|216, 3|35.5|3.5Y|220, 3.5|36|4Y|224, 4|37|4.5Y|229,
      4.5|37.5|5Y|233, 5|38|5.5Y|237, 5.5|38.5|6Y|241, 6|39|6.5Y|246, 6.5|40|7Y|250`),
  },
  babyShoes: {
    name: { en: 'Baby shoes', de: 'Babyschuhe' },
    measure: 'foot',
    rows: rowsOf(`1|17|1.5C|91, 2|18|2.5C|99, 3|19|3.5C|108, 4|20|4.5C|116, 5|21|5.5C|125,
      6|23|6.5C|133, 7|24|7.5C|142, 8|25.5|8.5C|150, 9|26.5|9.5C|158`),
  },
  clothing: {
    name: { en: 'Clothing', de: 'Kleidung' },
    measure: 'chest',
    rows: rowsOf('XXS|780, XS|840, S|920, M|1000, L|1080, XL|1180, XXL|1280, 3XL|1400'),
  },
  waist: {
    name: { en: 'Waist', de: 'Bundweite' },
    measure: 'waist',
    rows: rowsOf(
      '26|660, 28|711, 29|737, 30|762, 31|787, 32|813, 33|838, 34|864, 36|914, 38|965, 40|1016',
    ),
  },
  kidsClothing: {
    name: { en: "Kids' clothing", de: 'Kinderkleidung' },
    measure: 'height',
    rows: rowsOf(`0-3M|62|0-3M|620, 3-6M|68|3-6M|680, 6-12M|80|6-12M|800, 12-18M|86|12-18M|860,
      18-24M|92|18-24M|920, 2-3Y|98|2-3Y|980, 3-4Y|104|3-4Y|1040, 4-5Y|110|4-5Y|1100,
      5-6Y|116|5-6Y|1160, 6-7Y|122|6-7Y|1220, 7-8Y|128|7-8Y|1280, 9-10Y|140|9-10Y|1400,
      11-12Y|152|11-12Y|1520, 13-14Y|164|13-14Y|1640, 15-16Y|176|15-16Y|1760`),
  },
  oneSize: { name: { en: 'One size', de: 'Einheitsgröße' }, measure: null, rows: [] },
  other: { name: { en: 'Other sizes', de: 'Weitere Größen' }, measure: null, rows: [] },
};
