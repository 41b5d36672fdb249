import { useContext } from 'react';
import { I18nContext } from 'react-i18next';

import { getLocalizer, type Localizer } from '@/locales/localizer';
import { selectLanguage } from '@/locales/translation';

/** iOS restarts the app when its language changes, so no component subscribes to changes. */
export function useLocalizer(): Localizer {
  return getLocalizer(selectLanguage(useContext(I18nContext).i18n.language));
}
