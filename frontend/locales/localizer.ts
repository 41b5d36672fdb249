import type { Language } from '@contracts/templateExtraction';

import { createFormatter, type Formatter } from './formatter';
import { createI18n, type Translate } from './translation';

/** The texts and formats of one language. */
export interface Localizer extends Formatter {
  language: Language;
  t: Translate;
}

const localizers: Partial<Record<Language, Localizer>> = {};

export function getLocalizer(language: Language): Localizer {
  return (localizers[language] ??= {
    language,
    t: createI18n(language).t,
    ...createFormatter(language),
  });
}
