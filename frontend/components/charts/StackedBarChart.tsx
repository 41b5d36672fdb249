import { View } from 'react-native';

import type { PeriodHours } from '@/domain/periodHours';
import { useLocalizer } from '@/hooks/useLocalizer';
import { spacing } from '@/theme/tokens';
import { createStyleHook } from '@/theme/useTheme';

import { Text } from '../Text';

const EMPTY_BAR_HEIGHT = 4;
const VALUE_HEIGHT = 16;

interface StackedBarChartProps {
  periods: PeriodHours[];
  currentPeriod: string;
  height: number;
  /** The hours that a full-height bar stands for at least, so that a short day looks short. */
  minScaleHundredths: number;
  /** Labels each bar with its total. */
  formatValue?: (hundredths: number) => string;
  formatShortLabel: (period: string) => string;
  formatLongLabel: (period: string) => string;
}

export function StackedBarChart(props: StackedBarChartProps) {
  const { periods, currentPeriod, height, minScaleHundredths } = props;
  const styles = useStyles();
  const { t, formatHours } = useLocalizer();
  const scale = height / Math.max(minScaleHundredths, ...periods.map(({ total }) => total));

  function describeBar({ period, total, byCustomer }: PeriodHours): string {
    const shares = byCustomer.map(
      (share) => `${share.customer.name} ${formatHours(share.hundredths)}`,
    );
    return [
      props.formatLongLabel(period),
      t('common.hours', { hours: formatHours(total) }),
      ...shares,
    ].join(', ');
  }

  return (
    <View style={styles.chart}>
      {periods.map((bar) => (
        <View
          key={bar.period}
          accessible
          role="img"
          aria-label={describeBar(bar)}
          style={styles.column}
        >
          <View style={[styles.plot, { height: height + (props.formatValue ? VALUE_HEIGHT : 0) }]}>
            {props.formatValue && bar.total > 0 && (
              <Text variant="small" allowFontScaling={false} style={styles.value}>
                {props.formatValue(bar.total)}
              </Text>
            )}
            <View style={[styles.bar, { height: Math.max(EMPTY_BAR_HEIGHT, bar.total * scale) }]}>
              {bar.byCustomer.map(({ customer, hundredths }) => (
                <View
                  key={customer.id}
                  style={{ flex: hundredths, backgroundColor: customer.color }}
                />
              ))}
            </View>
          </View>
          <Text
            variant={bar.period === currentPeriod ? 'smallStrong' : 'small'}
            color={bar.period === currentPeriod ? 'primary' : undefined}
            maxFontSizeMultiplier={1.3}
          >
            {props.formatShortLabel(bar.period)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  chart: { flexDirection: 'row', marginHorizontal: -spacing.xs },
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
  plot: { width: '100%', alignItems: 'center', justifyContent: 'flex-end' },
  value: { fontSize: 11 },
  bar: {
    width: '72%',
    flexDirection: 'column-reverse',
    gap: 1,
    borderRadius: 5,
    overflow: 'hidden',
    backgroundColor: palette.surfaceVariant,
  },
}));
