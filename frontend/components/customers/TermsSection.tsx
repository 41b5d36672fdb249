import { useNavigation } from '@react-navigation/native';

import { useLocalizer } from '@/hooks/useLocalizer';
import type { Localizer } from '@/locales/localizer';
import type { Customer } from '@/models/customer';

import { Section } from '../layouts/Section';
import { ListCard } from '../lists/ListCard';
import { ListRow } from '../lists/ListRow';

function summarizeTerms(customer: Customer, { t, formatDecimal }: Localizer): string {
  const { roundingMinutes, roundingMode, hoursPerPersonDay, monthlyBudgetHours, sheetLanguage } =
    customer;
  const parts = [
    roundingMinutes > 0 && t(`terms.summary.${roundingMode}`, { minutes: roundingMinutes }),
    hoursPerPersonDay && t('terms.summary.personDay', { hours: formatDecimal(hoursPerPersonDay) }),
    monthlyBudgetHours && t('terms.budget.title', { hours: formatDecimal(monthlyBudgetHours) }),
    sheetLanguage && t(`common.languages.${sheetLanguage}`),
  ];
  return parts.filter(Boolean).join(' · ') || t('terms.summary.none');
}

export function TermsSection({ customer }: { customer: Customer }) {
  const navigation = useNavigation();
  const localizer = useLocalizer();
  return (
    <Section title={localizer.t('terms.sectionTitle')}>
      <ListCard>
        <ListRow
          icon="handshake-outline"
          title={localizer.t('terms.title')}
          subtitle={summarizeTerms(customer, localizer)}
          hasChevron
          onPress={() => navigation.navigate('CustomerTerms', { customerId: customer.id })}
        />
      </ListCard>
    </Section>
  );
}
