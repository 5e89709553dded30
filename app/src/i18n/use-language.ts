import type { Language } from '@shop/contract';
import { useLayoutEffect } from 'react';
import { setPageLanguage } from '../services/device/page';
import { i18n } from '.';

export function speak(language: Language): void {
  if (i18n.language !== language) void i18n.changeLanguage(language);
  setPageLanguage(language);
}

/** Puts the whole app in this language. */
export function useLanguage(language: Language | undefined): void {
  useLayoutEffect(() => language && speak(language), [language]);
}
