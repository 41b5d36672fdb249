import type { i18n } from 'i18next';

import type { Language } from '@contracts/templateExtraction';

import { createFormatter, type Formatter } from './formatter';
import { createI18n, type Translate } from './translation';

/** The texts and formats of one language. */
export interface Localizer extends Formatter {
  language: Language;
  i18n: i18n;
  t: Translate;
}

const localizers: Partial<Record<Language, Localizer>> = {};

function createLocalizer(language: Language): Localizer {
  const instance = createI18n(language);
  return { language, i18n: instance, t: instance.t, ...createFormatter(language) };
}

export function getLocalizer(language: Language): Localizer {
  return (localizers[language] ??= createLocalizer(language));
}
