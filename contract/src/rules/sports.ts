import type { Language } from './locale';
import { slugOf } from './words';

/** Sports with a name in both languages. A product may carry any other tag too. */
export const SPORTS: Record<string, Record<Language, string>> = {
  running: { en: 'Running', de: 'Laufen' },
  trail: { en: 'Trail', de: 'Trail' },
  training: { en: 'Training', de: 'Training' },
  football: { en: 'Football', de: 'Fußball' },
  basketball: { en: 'Basketball', de: 'Basketball' },
  tennis: { en: 'Tennis', de: 'Tennis' },
  yoga: { en: 'Yoga', de: 'Yoga' },
  swimming: { en: 'Swimming', de: 'Schwimmen' },
  hiking: { en: 'Hiking', de: 'Wandern' },
  cycling: { en: 'Cycling', de: 'Radsport' },
  golf: { en: 'Golf', de: 'Golf' },
  skateboarding: { en: 'Skateboarding', de: 'Skateboarden' },
  skiing: { en: 'Skiing', de: 'Skifahren' },
  snowboarding: { en: 'Snowboarding', de: 'Snowboarden' },
  lifestyle: { en: 'Lifestyle', de: 'Freizeit' },
};

const SPORTS_BY_TAG = new Map(Object.entries(SPORTS));
const TAGS_BY_GERMAN = new Map([...SPORTS_BY_TAG].map(([tag, { de }]) => [slugOf(de), tag]));

/** The tag for a sport's name in either language. */
export function sportTagOf(name: string): string {
  const slug = slugOf(name);
  return TAGS_BY_GERMAN.get(slug) ?? slug;
}

export function sportName(tag: string, language: Language): string {
  return (
    SPORTS_BY_TAG.get(tag)?.[language] ??
    tag.charAt(0).toUpperCase() + tag.slice(1).replace(/-/g, ' ')
  );
}
