import { colourFamilyOf, slugOf, wordsOf, type ColourFamily, type Language } from '@shop/contract';
import maxBy from 'lodash/maxBy.js';
import { Bits, everyOf, NOTHING } from './bits';
import type { RegionIndex } from './region-index';
import type { Field, Vocabulary } from './vocabulary';
import { FILLER_WORDS, formsOf, synonymsOf } from './word-forms';

const MOST_WORDS = 16;
const SHORTEST_CORRECTED = 4;
/** A word that finds fewer products may be a typo that happens to be in the catalogue too. */
const ENOUGH_PRODUCTS = 3;

export interface Found {
  /** Best first. Each holds the ones before it, so the last is everything found. */
  tiers: Bits[];
  /** With the words that were corrected. */
  correctedQuery: string | null;
  /** The colour that the search names, for cards to show. */
  family: ColourFamily | null;
}

const meaningsOf = (word: string, language: Language): string[] => {
  const forms = formsOf(word, language);
  return [...forms, ...synonymsOf(forms, language)];
};

/** Whole words in the title, then anything in the title, the facts and the description. */
function exactTiers(vocabulary: Vocabulary, word: string, language: Language, blank: Bits): Bits[] {
  const forms = formsOf(word, language);
  const completions = /^\d{1,2}$/.test(word) ? [] : vocabulary.completions(word);
  const loose = [...forms, ...synonymsOf(forms, language), ...completions];
  return widening(vocabulary, blank, [
    [forms, 0],
    [loose, 0],
    [loose, 1],
    [loose, 2],
  ]);
}

function widening(vocabulary: Vocabulary, start: Bits, steps: [string[], Field][]): Bits[] {
  let found = start;
  return steps.map(([words, field]) => (found = vocabulary.collect(words, field, found.clone())));
}

function findWord(
  { vocabulary, region: { language }, blank }: RegionIndex,
  word: string,
): { tiers: Bits[]; shown: string } {
  const exact = exactTiers(vocabulary, word, language, blank);
  const found = exact.at(-1) ?? NOTHING;
  const count = found.size();
  const shortest = SHORTEST_CORRECTED + Number(count > 0);
  if (count >= ENOUGH_PRODUCTS || word.length < shortest || /\d/.test(word))
    return { tiers: exact, shown: word };

  const neighbours = vocabulary.neighbours(word);
  const correct = (words: string[]): Bits[] => {
    const meanings = words.flatMap(other => meaningsOf(other, language));
    return widening(vocabulary, found, [
      [meanings, 0],
      [meanings, 1],
      [meanings, 2],
    ]);
  };
  // Only the likeliest correction, so that "Showing results for" names what is shown.
  const best = maxBy(
    neighbours.map(other => ({ other, tiers: correct([other]) })),
    ({ tiers }) => tiers.reduce((sum, tier) => sum + tier.size(), 0),
  );
  if (!best?.tiers.at(-1)?.difference_size(found)) return { tiers: exact, shown: word };
  return { tiers: [...exact, ...best.tiers], shown: count > 0 ? word : best.other };
}

/** A whole SKU means that product alone, though its parts may be words of others too. */
function withSku(index: RegionIndex, text: string, found: Bits): Bits | undefined {
  if (!/^\S*[\d_-]\S*$/.test(text.trim())) return undefined;
  const sku = ` ${slugOf(text)} `;
  const holders = found.array().filter(slot => index.entryAt(slot).skus.includes(sku));
  return holders.length > 0 ? new Bits(holders) : undefined;
}

/** Every word must match. A product ranks by the word that matches it worst. */
export function search(index: RegionIndex, text: string): Found {
  const typed = wordsOf(text).slice(0, MOST_WORDS);
  const meant = typed.filter(word => !FILLER_WORDS.has(word));
  const words = new Map(
    (meant.length > 0 ? meant : typed).map(word => [word, findWord(index, word)]),
  );
  const results = [...words.values()];
  const depth = Math.max(1, ...results.map(({ tiers }) => tiers.length));
  const tiers = Array.from({ length: depth }, (_, rank) => {
    const [first = NOTHING, ...others] = results.map(
      result => result.tiers[rank] ?? result.tiers.at(-1),
    );
    return everyOf(first, others);
  });
  const found = tiers.at(-1) ?? NOTHING;
  const bySku = withSku(index, text, found);
  if (bySku) return { tiers: [bySku], correctedQuery: null, family: colourFamilyOf(text) };
  const shown = typed.map(word => words.get(word)?.shown ?? word).join(' ');
  return {
    tiers,
    correctedQuery: shown === typed.join(' ') || found.isEmpty() ? null : shown,
    family: colourFamilyOf(shown),
  };
}
