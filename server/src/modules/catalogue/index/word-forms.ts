import type { Language } from '@shop/contract';

// Folded, and in the singular where `formsOf` finds the plural.
const SYNONYM_GROUPS = [
  'shoe trainer sneaker footwear schuh turnschuh sportschuh',
  'legging tight',
  'trouser pant jogger sweatpant hose',
  'tee tshirt',
  'hoodie hoody kapuzenpullover',
  'sweatshirt jumper sweater pullover',
  'jacket coat jacke',
  'tank singlet tanktop',
  'backpack rucksack',
  'cap hat',
  'swimsuit swimwear',
  'football soccer fussball',
  'racket racquet',
  'grey gray',
  'women woman ladies damen frauen',
  'men man herren manner',
  'kid children child junior kinder',
].map(group => group.split(' '));

const SYNONYMS = new Map(
  SYNONYM_GROUPS.flatMap(group => group.map(word => [word, group] as const)),
);

const ENGLISH_ENDINGS = [
  [/$/, 's'],
  [/(?<=s|x|ch|sh)$/, 'es'],
  [/y$/, 'ies'],
  [/(?<=..[^s])s$/, ''],
  [/(?<=s|x|ch|sh)es$/, ''],
  [/ies$/, 'y'],
] as const;
const GERMAN_ENDINGS = [
  [/(?<=...)$/, 'e'],
  [/(?<=...)$/, 'n'],
  [/(?<=...)$/, 'en'],
  [/(?<=....)[en]$/, ''],
  [/(?<=....)en$/, ''],
] as const;
const ENDINGS = { en: ENGLISH_ENDINGS, de: [...ENGLISH_ENDINGS, ...GERMAN_ENDINGS] };

export const FILLER_WORDS = new Set(
  'a an and for in of the with und fur mit der die das'.split(' '),
);

/** A word with its singular and plural. Forms that no product uses simply find nothing. */
export function formsOf(word: string, language: Language): string[] {
  if (word.length < 3 || /\d/.test(word)) return [word];
  return [
    word,
    ...ENDINGS[language].flatMap(([ending, other]) =>
      ending.test(word) ? word.replace(ending, other) : [],
    ),
  ];
}

export function synonymsOf(forms: string[], language: Language): string[] {
  const group = forms.map(form => SYNONYMS.get(form)).find(Boolean) ?? [];
  return group.flatMap(word => formsOf(word, language));
}

/** Words that a typo can be corrected to even when no product uses them. */
export const KNOWN_WORDS = [...SYNONYMS.keys()].flatMap(word => [word, `${word}s`]);

/** The word with each pair of neighbouring letters swapped. */
export function transpositionsOf(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, at) => word.slice(0, at) + word.charAt(at + 1) + word.charAt(at) + word.slice(at + 2),
  );
}
