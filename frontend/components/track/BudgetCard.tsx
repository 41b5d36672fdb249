import { useCurrentMonth } from '@/hooks/useClock';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useTimesheet } from '@/hooks/useTimesheets';

import { Card } from '../Card';
import { BudgetBar } from '../charts/BudgetBar';
import { Row } from '../Row';
import { Text } from '../Text';

/** This month's saved hours of one customer against the budget. */
export function BudgetCard({
  customerId,
  budgetHours,
}: {
  customerId: string;
  budgetHours: number;
}) {
  const { t, formatHours, formatMonth } = useLocalizer();
  const { totals, month } = useTimesheet({ customerId, month: useCurrentMonth() });
  return (
    <Card>
      <Row isSpread>
        <Text variant="caption" role="heading">
          {formatMonth(month)}
        </Text>
        <Text variant="strong">{t('common.hours', { hours: formatHours(totals.total) })}</Text>
      </Row>
      <BudgetBar usedHundredths={totals.total} budgetHours={budgetHours} />
    </Card>
  );
}
