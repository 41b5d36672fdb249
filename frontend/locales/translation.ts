import { createInstance, type i18n, type TFunction } from 'i18next';

import type { Language } from '@contracts/templateExtraction';

import * as german from './de';
import * as english from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof german };
  }
}

export type Translate = TFunction;

/** Any device language other than German gets English. */
export function selectLanguage(languageCode: string | null | undefined): Language {
  return languageCode === 'de' ? 'de' : 'en';
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { de: { translation: { ...german } }, en: { translation: { ...english } } },
    initAsync: false,
    // React and the exporters escape text for their own output format.
    interpolation: { escapeValue: false },
  });
  return instance;
}
