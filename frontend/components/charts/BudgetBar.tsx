import { View } from 'react-native';

import { useLocalizer } from '@/hooks/useLocalizer';
import { createStyleHook } from '@/theme/useTheme';

import { Row } from '../Row';
import { Text } from '../Text';

interface BudgetBarProps {
  usedHundredths: number;
  budgetHours: number;
}

export function BudgetBar({ usedHundredths, budgetHours }: BudgetBarProps) {
  const styles = useStyles();
  const { t, formatHours, formatDecimal } = useLocalizer();
  const budgetHundredths = Math.round(budgetHours * 100);
  const isExceeded = usedHundredths > budgetHundredths;
  const percent = Math.min(100, Math.round((100 * usedHundredths) / budgetHundredths));
  const title = t('terms.budget.title', { hours: formatDecimal(budgetHours) });
  const balance = t(isExceeded ? 'terms.budget.exceeded' : 'terms.budget.remaining', {
    hours: formatHours(Math.abs(budgetHundredths - usedHundredths)),
  });
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`${title}, ${balance}`}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.budget}
    >
      <View style={styles.track}>
        <View style={[styles.fill, isExceeded && styles.exceededFill, { width: `${percent}%` }]} />
      </View>
      <Row isSpread>
        <Text variant="secondary">{title}</Text>
        <Text variant="label" color={isExceeded ? 'error' : 'onSurfaceVariant'}>
          {balance}
        </Text>
      </Row>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  budget: { gap: 6 },
  track: {
    height: 8,
    borderRadius: 4,
    overflow: 'hidden',
    backgroundColor: palette.surfaceVariant,
  },
  fill: { height: '100%', borderRadius: 4, backgroundColor: palette.primary },
  exceededFill: { backgroundColor: palette.error },
}));
