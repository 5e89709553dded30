import type { AgeBand, Gender, Language } from '@shop/contract';

type Labels<Value extends string> = Record<Value, Record<Language, string>>;

export const GENDER_LABELS: Labels<Gender> = {
  women: { en: 'Women', de: 'Damen' },
  men: { en: 'Men', de: 'Herren' },
  kids: { en: 'Kids', de: 'Kinder' },
  unisex: { en: 'Unisex', de: 'Unisex' },
};

export const AGE_BAND_LABELS: Labels<AgeBand> = {
  baby: { en: 'Baby and toddler', de: 'Babys und Kleinkinder' },
  younger: { en: 'Younger kids', de: 'Jüngere Kinder' },
  older: { en: 'Older kids', de: 'Ältere Kinder' },
};
