import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: {},
  initAsync: false,
  // React draws text as text, so nothing needs escaping.
  interpolation: { escapeValue: false },
  react: { useSuspense: false },
});

type Singular<Key> = Key extends `${infer Stem}_${'zero' | 'one' | 'other'}` ? Stem : Key;

/** The dotted keys of a translation file, without plural endings. */
export type TextKey<File> = {
  [K in keyof File & string]: File[K] extends string ? Singular<K> : `${K}.${TextKey<File[K]>}`;
}[keyof File & string];

export type Translate<File> = (key: TextKey<File>, values?: Record<string, unknown>) => string;

/** A hook that gives an area's `t`. Outside components, call its own `t`. */
export type Wording<File> = (() => Translate<File>) & { t: Translate<File> };

/**
 * Adds an area's wording when its code loads, so a page downloads only the words it can show.
 * A `problems` object in the files words the refusal codes that the area meets.
 */
export function defineWording<File extends object>(
  area: string,
  en: File,
  de: NoInfer<File>,
): Wording<File> {
  for (const [language, file] of Object.entries({ en, de })) {
    i18n.addResourceBundle(language, area, file);
    if ('problems' in file) i18n.addResourceBundle(language, 'problems', file.problems);
  }
  const useWording = (): Translate<File> => useTranslation(area, { i18n }).t as Translate<File>;
  return Object.assign(useWording, { t: i18n.getFixedT(null, area) as Translate<File> });
}
