export const LANGUAGES = ['en', 'de'] as const;
export const SIZE_SYSTEMS = ['UK', 'EU', 'US'] as const;

export type Language = (typeof LANGUAGES)[number];
export type SizeSystem = (typeof SIZE_SYSTEMS)[number];

export interface RegionLocale {
  language: Language;
  countries: readonly string[];
}

export function localeOf({ language, countries }: RegionLocale): string {
  return `${language}-${countries[0]}`;
}
