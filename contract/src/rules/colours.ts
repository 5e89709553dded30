import { slugOf, wordsOf } from './words';

// prettier-ignore
export const COLOUR_FAMILIES = {
  black: { en: 'Black', de: 'Schwarz', swatch: '#1D1F23', words: 'onyx jet noir ink obsidian' },
  grey: { en: 'Grey', de: 'Grau', swatch: '#9A9DA3', words: 'gray charcoal graphite slate silver ash smoke steel gunmetal anthracite anthrazit silber' },
  white: { en: 'White', de: 'Weiß', swatch: '#FFFFFF', words: 'ivory snow chalk sail' },
  beige: { en: 'Beige', de: 'Beige', swatch: '#D9C7A9', words: 'cream creme sand stone oat oatmeal ecru natural bone taupe khaki' },
  brown: { en: 'Brown', de: 'Braun', swatch: '#7A5238', words: 'tan chocolate coffee mocha camel bronze walnut' },
  red: { en: 'Red', de: 'Rot', swatch: '#C8322B', words: 'crimson scarlet burgundy maroon wine cherry ruby bordeaux' },
  orange: { en: 'Orange', de: 'Orange', swatch: '#EE7F2D', words: 'coral rust peach apricot copper terracotta koralle' },
  yellow: { en: 'Yellow', de: 'Gelb', swatch: '#F2CB3C', words: 'gold mustard lemon amber volt senf' },
  green: { en: 'Green', de: 'Grün', swatch: '#3F8455', words: 'olive oliv sage mint lime forest moss emerald pine teal' },
  blue: { en: 'Blue', de: 'Blau', swatch: '#2F62B5', words: 'navy cobalt royal sky indigo denim aqua cyan turquoise marine turkis petrol' },
  purple: { en: 'Purple', de: 'Lila', swatch: '#7A54A8', words: 'violet lavender lilac plum mauve grape violett flieder' },
  pink: { en: 'Pink', de: 'Rosa', swatch: '#EE9BB8', words: 'rose blush fuchsia magenta berry' },
  multi: { en: 'Multi', de: 'Bunt', swatch: '#B9A6C9', words: 'multicolour multicolor rainbow camo print mehrfarbig' },
} as const;

export type ColourFamily = keyof typeof COLOUR_FAMILIES;
export const COLOUR_FAMILY_IDS = Object.keys(COLOUR_FAMILIES) as ColourFamily[];

const NAMES = new Map<string, ColourFamily>();
const SHADES = new Map<string, ColourFamily>();
for (const family of COLOUR_FAMILY_IDS) {
  const { en, de, words } = COLOUR_FAMILIES[family];
  for (const name of [en, de]) NAMES.set(slugOf(name), family);
  for (const word of words.split(' ')) SHADES.set(word, family);
}

const GERMAN_COMPOUND = /(schwarz|grau|weiss|braun|rot|gelb|grun|blau|rosa)$/;

function familyOfPart(part: string): ColourFamily | undefined {
  // The last word decides, and a family's own name before a shade: `Slate Blue` is blue.
  const words = wordsOf(part).reverse();
  return [
    ...words.map(word => NAMES.get(word)),
    ...words.map(word => SHADES.get(word)),
    ...words.map(word => NAMES.get(GERMAN_COMPOUND.exec(word)?.[1] ?? '')),
  ].find(Boolean);
}

/** The first known colour of a compound decides. Staff's `overrides` are keyed by `slugOf(name)`. */
export function colourFamilyOf(
  name: string,
  overrides?: ReadonlyMap<string, ColourFamily>,
): ColourFamily | null {
  const parts = name.split(/[/,&+]/);
  return (
    overrides?.get(slugOf(name)) ??
    parts.map(part => overrides?.get(slugOf(part)) ?? familyOfPart(part)).find(Boolean) ??
    null
  );
}
