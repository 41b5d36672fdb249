import { Card } from '@/components/Card';
import { SegmentedField } from '@/components/forms/SegmentedField';
import { SelectField } from '@/components/forms/SelectField';
import { TextField } from '@/components/forms/TextField';
import { FormScreen } from '@/components/layouts/FormScreen';
import { Section } from '@/components/layouts/Section';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useTermsForm } from '@/hooks/useTermsForm';
import { ROUNDING_MINUTES } from '@/models/customer';
import type { ScreenProps } from '@/navigation/routes';

const ROUNDING_MODES = ['nearest', 'up'] as const;
const SHEET_LANGUAGES = ['device', 'de', 'en'] as const;

export function CustomerTermsScreen({ route }: ScreenProps<'CustomerTerms'>) {
  const { t } = useLocalizer();
  const { form, customer } = useTermsForm(route.params.customerId);
  const stepOptions = ROUNDING_MINUTES.map((minutes) => ({
    value: String(minutes),
    label: minutes === 0 ? t('terms.off') : t('terms.minutes', { minutes }),
  }));
  const modeOptions = ROUNDING_MODES.map((mode) => ({
    value: mode,
    label: t(`terms.modes.${mode}`),
  }));
  const languageOptions = SHEET_LANGUAGES.map((language) => ({
    value: language,
    label: t(`common.languages.${language}`),
  }));
  const hourInputProps = { inputMode: 'decimal', placeholder: t('terms.off') } as const;

  return (
    <FormScreen title={t('terms.title')} subtitle={customer.name} form={form}>
      <Section title={t('terms.billing')} footnote={t('terms.billingHint')}>
        <Card>
          <SelectField
            {...form.bindField('roundingMinutes')}
            label={t('terms.rounding')}
            options={stepOptions}
            hint={t('terms.roundingHint')}
          />
          {form.values.roundingMinutes !== '0' && (
            <SegmentedField {...form.bindField('roundingMode')} options={modeOptions} />
          )}
          <TextField
            {...form.bindField('hoursPerPersonDay')}
            {...hourInputProps}
            label={t('terms.hoursPerPersonDay')}
            hint={t('terms.personDayHint')}
          />
        </Card>
      </Section>
      <Section title={t('terms.other')}>
        <Card>
          <TextField
            {...form.bindField('monthlyBudgetHours')}
            {...hourInputProps}
            label={t('terms.monthlyBudget')}
            hint={t('terms.budgetHint')}
          />
          <SelectField
            {...form.bindField('sheetLanguage')}
            label={t('terms.sheetLanguage')}
            options={languageOptions}
          />
        </Card>
      </Section>
    </FormScreen>
  );
}
