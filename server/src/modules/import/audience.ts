import { wordsOf, type AgeBand, type Gender } from '@shop/contract';
import { oneOf, splitList } from './cell-values';

const GENDER_WORDS = {
  women: 'women womens woman womans female ladies lady damen frauen',
  men: 'men mens man mans male herren manner',
  kids: 'kids kid children childrens child boys boy girls girl youth junior baby toddler kinder',
  unisex: 'unisex',
};

export const parseGender = oneOf({
  ...GENDER_WORDS,
  women: `${GENDER_WORDS.women} f w`,
  men: `${GENDER_WORDS.men} m`,
  unisex: 'u',
});

const parseAgeWord = oneOf({
  adult: 'adults allages universal',
  baby: 'newborn infant toddler',
  younger: '',
  older: 'teen teens',
  kids: 'kid children',
});

/** None for adults. Shopify follows the word with the ages, as in "Kids (5-13 years old)". */
export function parseAgeBands(text: string): AgeBand[] {
  const groups = splitList(text.replace(/\(.*/, '')).map(parseAgeWord);
  return groups.flatMap(group => {
    if (group === 'adult') return [];
    return group === 'kids' ? (['younger', 'older'] as const) : group;
  });
}

function gendersNamedIn(text: string): Set<string> {
  const words = new Set(wordsOf(text));
  const named = Object.entries(GENDER_WORDS).filter(([, spellings]) =>
    spellings.split(' ').some(word => words.has(word)),
  );
  return new Set(named.map(([gender]) => gender));
}

/** The first text that names an audience decides. */
export function inferGender(texts: readonly string[]): Gender | undefined {
  const named = texts.map(gendersNamedIn).find(genders => genders.size > 0);
  if (!named) return undefined;
  if (named.has('kids')) return 'kids';
  return named.size > 1 ? 'unisex' : ([...named][0] as Gender);
}
