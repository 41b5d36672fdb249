import type { Language } from '@contracts/templateExtraction';

import { getLocalizer, type Localizer } from '@/locales/localizer';
import type { Customer } from '@/models/customer';

/** Returns the labels and number formats of the files of `customer`. */
export function getSheetLocalizer(customer: Customer, deviceLanguage: Language): Localizer {
  return getLocalizer(customer.sheetLanguage ?? deviceLanguage);
}
