import { wordsOf } from '@shop/contract';
import sortBy from 'lodash/sortBy.js';
import type { SheetProduct } from './sheet-products';
import type { Row } from './table';

export interface PictureRef {
  /** A file's name, a web address, or a path of this shop's media. */
  name: string;
  row: Row;
  alt: string;
}

export function fileNameOf(name: string): string {
  return name.replace(/\?.*/, '').split(/[\\/]/).at(-1) ?? '';
}

function mentions({ name, alt }: PictureRef, colour: string): boolean {
  const words = new Set(wordsOf(`${fileNameOf(name)} ${alt}`));
  return !!colour && wordsOf(colour.replace(/, .*/, '')).every(word => words.has(word));
}

/**
 * Each colourway's pictures, by its name in small letters. Shopify ties one picture to a variant and
 * the rest to the product: such a picture goes to the colour that its name mentions, or else to
 * the colour of the picture before it. What is left serves the colourways that have none.
 */
export function picturesByColour({ rows, variants }: SheetProduct): Map<string, PictureRef[]> {
  const shared = sortBy(
    rows.filter(row => row.text('productImage')),
    row => Number(row.text('imagePosition') || Infinity),
  ).map(row => ({ name: row.line('productImage'), row, alt: row.line('imageAlt') }));

  const byColour = new Map<string, PictureRef[]>();
  for (const { colour, images, row } of variants) {
    const own = byColour.get(colour.toLowerCase()) ?? [];
    for (const name of images.filter(image => !own.some(ref => ref.name === image))) {
      const alt = row.has('images') ? row.line('imageAlt') : '';
      own.push(shared.find(ref => ref.name === name) ?? { name, row, alt });
    }
    byColour.set(colour.toLowerCase(), own);
  }

  const colours = [...byColour];
  const general: PictureRef[] = [];
  let previous: PictureRef[] | undefined;
  for (const ref of shared) {
    const holder = colours.find(([, own]) => own.some(({ name }) => name === ref.name))?.[1];
    if (holder) previous = holder;
    else (colours.find(([colour]) => mentions(ref, colour))?.[1] ?? previous ?? general).push(ref);
  }
  const fallback = general.length > 0 ? general : shared.slice(0, 1);
  return new Map(
    colours.map(([colour, own]) => [colour, own.length > 0 ? [...own, ...general] : fallback]),
  );
}
