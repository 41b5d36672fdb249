import { sumBy } from '@/domain/collections';
import { getDurationMinutes, getWorkedMinutes } from '@/domain/entryTimes';
import { convertToHundredths } from '@/domain/hours';
import { useLocalizer } from '@/hooks/useLocalizer';
import { formatDuration } from '@/locales/formatter';
import type { EntryTimes } from '@/models/timeEntry';
import { radius, spacing } from '@/theme/tokens';
import { createStyleHook } from '@/theme/useTheme';

import { Row } from '../Row';
import { Text } from '../Text';

/** Shows the break and the worked time that saving `parts` results in. */
export function WorkedTimeLine({ parts }: { parts: EntryTimes[] }) {
  const styles = useStyles();
  const { t, formatHours } = useLocalizer();
  const breakMinutes = sumBy(parts, (part) => part.breakMinutes);
  const durations = {
    duration: formatDuration(sumBy(parts, getDurationMinutes)),
    break: formatDuration(breakMinutes),
  };
  const hours = formatHours(sumBy(parts, (part) => convertToHundredths(getWorkedMinutes(part))));

  function describeCalculation(): string {
    if (parts.length === 0) return t('entries.calculation.invalid');
    if (parts.some((part) => part.breakAuto)) return t('entries.calculation.automatic', durations);
    return t(
      breakMinutes > 0 ? 'entries.calculation.typed' : 'entries.calculation.none',
      durations,
    );
  }

  return (
    <Row isSpread accessible aria-live="polite" style={styles.line}>
      <Text variant="secondary" style={styles.calculation}>
        {describeCalculation()}
      </Text>
      {parts.length > 0 && <Text variant="figure">{t('common.hours', { hours })}</Text>}
    </Row>
  );
}

const useStyles = createStyleHook((palette) => ({
  calculation: { flexGrow: 1, flexBasis: '45%' },
  line: {
    alignContent: 'center',
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
    backgroundColor: palette.surfaceVariant,
  },
}));
