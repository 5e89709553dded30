import {
  COLOUR_FAMILIES,
  slugOf,
  sportName,
  wordsOf,
  type Gender,
  type Language,
  type Sort,
} from '@shop/contract';
import type { ProductView } from '../product-view';
import type { ProductRecord } from '../records';
import type { RegionIndex } from './region-index';
import type { Unit } from './unit-postings';
import type { Wording } from './vocabulary';

export const TAG_NAMES = ['gender', 'category', 'sport', 'ageBand', 'interest'] as const;
export type TagName = (typeof TAG_NAMES)[number];

/** All that the index keeps of a visible product. */
export interface Entry {
  /** Its card's JSON, after the opening brace and without `colourwayId`. */
  cardTail: Uint8Array;
  tags: Record<TagName, string[]>;
  units: Unit[];
  wording: Wording;
  /** As slugs, each between spaces. */
  skus: string;
  sortKeys: Record<Sort, number>;
  soldOut: boolean;
}

const shownUnder = (gender: Gender): Gender[] =>
  gender === 'unisex' ? ['women', 'men', gender] : [gender];
const distinctWords = (texts: string[]): string => [...new Set(wordsOf(texts.join(' ')))].join(' ');

function wordingOf(
  record: ProductRecord,
  view: ProductView,
  categories: string[],
  language: Language,
): Wording {
  const colours = view.colourways.flatMap(({ name, family }) =>
    family ? [name, family, COLOUR_FAMILIES[family][language]] : name,
  );
  const sports = record.sportTags.flatMap(tag => [tag, sportName(tag, language)]);
  // `T-Shirt` and `half-zip` are also typed as one word.
  const joined = record.title.match(/\p{L}+-\p{L}+/gu)?.map(word => word.replace('-', '')) ?? [];
  return [
    distinctWords([record.title, ...joined]),
    distinctWords([
      ...categories,
      ...sports,
      ...colours,
      ...shownUnder(record.gender),
      ...record.ageBands,
    ]),
    distinctWords([record.description, record.materials, ...view.variants.map(({ sku }) => sku)]),
  ];
}

export function entryOf(record: ProductRecord, view: ProductView, index: RegionIndex): Entry {
  const { colourwayId: _, ...card } = view.card;
  const path = index.setting.tree.pathTo(record.category);
  const colourways = new Map(view.colourways.map(colourway => [colourway.id, colourway]));
  return {
    // Not `Buffer.from`, whose results keep a shared block of memory alive.
    cardTail: new TextEncoder().encode(JSON.stringify(card).slice(1)),
    tags: {
      gender: shownUnder(record.gender),
      category: path.map(({ slug }) => slug),
      sport: record.sportTags,
      ageBand: record.ageBands,
      interest: record.interestIds,
    },
    units: view.onOffer.map(variant => {
      const colourway = colourways.get(variant.colourwayId);
      return {
        size: card.soldOut ? null : index.sizes.enrol(variant),
        family: colourway?.family ?? null,
        // The colourway's own string, so that its units share one copy.
        colourwayId: colourway?.id ?? variant.colourwayId,
        priceMinor: variant.priceMinor,
        reduced: variant.priorPriceMinor !== null,
      };
    }),
    wording: wordingOf(
      record,
      view,
      path.map(({ name }) => name),
      index.region.language,
    ),
    skus: ['', ...view.variants.map(({ sku }) => slugOf(sku)), ''].join(' '),
    sortKeys: {
      newest: -Number(record.liveAt),
      'price-asc': card.priceMinor,
      'price-desc': -card.priceMinor,
    },
    soldOut: card.soldOut,
  };
}
