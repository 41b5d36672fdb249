import type { z } from 'zod';

import type { Language } from '@contracts/templateExtraction';

import { getById } from '@/domain/collections';
import { updateCustomer } from '@/domain/customers';
import { customerSchema, type Customer } from '@/models/customer';

import { useCommit } from './useCommit';
import { useFormScreen } from './useFormScreen';
import { useLocalizer } from './useLocalizer';
import { useAppData } from './useSession';

interface TermsValues {
  roundingMinutes: string;
  roundingMode: Customer['roundingMode'];
  hoursPerPersonDay: string;
  monthlyBudgetHours: string;
  sheetLanguage: Language | 'device';
}

/** Takes a comma or a point and two decimals. Blank is undefined, and other text is NaN. */
function parseHours(text: string): number | undefined {
  const trimmedText = text.trim();
  if (trimmedText === '') return undefined;
  return /^\d+([.,]\d{0,2})?$/.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : NaN;
}

function isValidHours(text: string, schema: z.ZodType): boolean {
  return schema.safeParse(parseHours(text)).success;
}

function convertToTerms(values: TermsValues): Partial<Customer> {
  return {
    roundingMinutes: customerSchema.shape.roundingMinutes.parse(Number(values.roundingMinutes)),
    roundingMode: values.roundingMode,
    hoursPerPersonDay: parseHours(values.hoursPerPersonDay),
    monthlyBudgetHours: parseHours(values.monthlyBudgetHours),
    sheetLanguage: values.sheetLanguage === 'device' ? undefined : values.sheetLanguage,
  };
}

export function useTermsForm(customerId: string) {
  const customer = getById(useAppData().customers, customerId);
  const { t, formatDecimal } = useLocalizer();
  const commit = useCommit();
  const formatOptionalHours = (hours?: number) => (hours === undefined ? '' : formatDecimal(hours));

  const { form } = useFormScreen<TermsValues>({
    initialValues: {
      roundingMinutes: String(customer.roundingMinutes),
      roundingMode: customer.roundingMode,
      hoursPerPersonDay: formatOptionalHours(customer.hoursPerPersonDay),
      monthlyBudgetHours: formatOptionalHours(customer.monthlyBudgetHours),
      sheetLanguage: customer.sheetLanguage ?? 'device',
    },
    validate: (values) => {
      const checkHours = (field: 'hoursPerPersonDay' | 'monthlyBudgetHours') =>
        isValidHours(values[field], customerSchema.shape[field])
          ? undefined
          : t(`terms.errors.${field}`);
      return {
        hoursPerPersonDay: checkHours('hoursPerPersonDay'),
        monthlyBudgetHours: checkHours('monthlyBudgetHours'),
      };
    },
    save: (values) =>
      commit((data) => updateCustomer(data, customerId, convertToTerms(values)), t('terms.saved')),
  });

  return { form, customer };
}
