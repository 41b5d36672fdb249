import { View } from 'react-native';

import { useLocalizer } from '@/hooks/useLocalizer';
import { SHEET_STATUSES, type SheetStatus } from '@/models/monthSheet';
import { spacing } from '@/theme/tokens';
import { createStyleHook } from '@/theme/useTheme';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { STATUS_APPEARANCE } from './statusAppearance';

export function StatusStepper({ status }: { status: SheetStatus }) {
  const styles = useStyles();
  const { t } = useLocalizer();
  const currentIndex = SHEET_STATUSES.indexOf(status);

  /** The line that leads to the step at `index`. The ends of the stepper have none. */
  function getLineStyle(index: number) {
    const isBetweenSteps = index > 0 && index < SHEET_STATUSES.length;
    return [
      styles.line,
      isBetweenSteps && (index <= currentIndex ? styles.reached : styles.upcoming),
    ];
  }

  return (
    <View
      accessible
      aria-label={t('timesheets.statusLabel', { status: t(`timesheets.status.${status}`) })}
      style={styles.stepper}
    >
      {SHEET_STATUSES.map((step, index) => (
        <View key={step} style={styles.step}>
          <View style={styles.marker}>
            <View style={getLineStyle(index)} />
            <View style={[styles.circle, index <= currentIndex ? styles.reached : styles.upcoming]}>
              {index <= currentIndex ? (
                <Icon name="check" size={16} color="onPrimary" />
              ) : (
                <Icon name={STATUS_APPEARANCE[step].icon} size={16} color="onSurfaceVariant" />
              )}
            </View>
            <View style={getLineStyle(index + 1)} />
          </View>
          <Text
            variant={index === currentIndex ? 'smallStrong' : 'small'}
            align="center"
            allowFontScaling={false}
          >
            {t(`timesheets.status.${step}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  stepper: { flexDirection: 'row', marginHorizontal: -spacing.sm },
  step: { flexGrow: 1, minWidth: '20%', gap: spacing.xs },
  marker: { flexDirection: 'row', alignItems: 'center' },
  line: { flex: 1, height: 2 },
  circle: {
    width: 28,
    height: 28,
    borderRadius: 14,
    alignItems: 'center',
    justifyContent: 'center',
  },
  reached: { backgroundColor: palette.primary },
  upcoming: { backgroundColor: palette.surfaceVariant },
}));
