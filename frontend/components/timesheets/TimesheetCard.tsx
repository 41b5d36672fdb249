import { StyleSheet, View } from 'react-native';

import type { Timesheet } from '@/domain/timesheet';
import { useLocalizer } from '@/hooks/useLocalizer';
import { spacing } from '@/theme/tokens';

import { Card } from '../Card';
import { BudgetBar } from '../charts/BudgetBar';
import { ModeSplit } from '../charts/ModeSplit';
import { Icon } from '../Icon';
import { Fill, Row } from '../Row';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { StatusChip } from './StatusChip';

export function TimesheetCard({
  timesheet,
  onPress,
}: {
  timesheet: Timesheet;
  onPress: () => void;
}) {
  const { customer, totals, sheet } = timesheet;
  const { t, formatHours } = useLocalizer();
  const hours = formatHours(totals.total);
  const label = [
    customer.name,
    t('common.hours', { hours }),
    t(`timesheets.status.${sheet.status}`),
  ].join(', ');
  return (
    <Touchable onPress={onPress} aria-label={label}>
      <Card style={styles.card}>
        <View style={[styles.edge, { backgroundColor: customer.color }]} />
        <Row>
          <Fill>
            <Text variant="strong">{customer.name}</Text>
          </Fill>
          <Icon name="chevron-right" size={22} color="onSurfaceVariant" />
        </Row>
        <Row isSpread>
          <Text variant="largeFigure">
            {hours} <Text variant="secondary">{t('common.hourUnit')}</Text>
          </Text>
          <StatusChip status={sheet.status} />
        </Row>
        <ModeSplit remote={totals.remote} onsite={totals.onsite} color={customer.color} />
        {customer.monthlyBudgetHours !== undefined && (
          <BudgetBar usedHundredths={totals.total} budgetHours={customer.monthlyBudgetHours} />
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingLeft: 20, paddingVertical: 14, gap: spacing.sm },
  edge: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 5 },
});
