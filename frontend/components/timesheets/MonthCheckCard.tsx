import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import type { EntryFinding, Finding } from '@/domain/monthCheck';
import type { Timesheet } from '@/domain/timesheet';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useMonthCheck } from '@/hooks/useMonthCheck';
import { formatDuration } from '@/locales/formatter';
import type { Localizer } from '@/locales/localizer';
import { spacing } from '@/theme/tokens';
import { createStyleHook } from '@/theme/useTheme';

import { Button } from '../Button';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { DividedList } from '../lists/ListCard';
import { ListRow } from '../lists/ListRow';
import { Fill, Row } from '../Row';
import { Text } from '../Text';

const COLLAPSED_FINDING_COUNT = 3;

function describeLocation(
  finding: EntryFinding,
  { t, formatDayAndMonth, formatWeekday }: Localizer,
): string {
  const { date, start, end } = finding.entry;
  const day = `${formatWeekday(date)}, ${formatDayAndMonth(date)}`;
  if (finding.kind === 'longDay') {
    return `${day} · ${t('common.hours', { hours: formatDuration(finding.workedMinutes) })}`;
  }
  const times = `${start}–${end}`;
  if (finding.kind !== 'overlap') return `${day} · ${times}`;
  return `${day} · ${t('monthCheck.pair', { times, otherTimes: `${finding.other.start}–${finding.other.end}` })}`;
}

/** Renders nothing if there is nothing to report. It never blocks an export. */
export function MonthCheckCard({ timesheet }: { timesheet: Timesheet }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const localizer = useLocalizer();
  const { t } = localizer;
  const { findings, removeBreak } = useMonthCheck(timesheet);
  const [isExpanded, setIsExpanded] = useState(false);
  if (findings.length === 0) return null;

  function renderFinding(finding: Finding, index: number) {
    const title = t(`monthCheck.findings.${finding.kind}`);
    if (finding.kind === 'timerRunning') {
      const openTrack = () => navigation.navigate('Tabs', { screen: 'Track' }, { pop: true });
      return (
        <ListRow
          key={index}
          title={title}
          subtitle={t('monthCheck.timerHint')}
          hasChevron
          onPress={openTrack}
        />
      );
    }
    const { entry, kind } = finding;
    return (
      <View key={index}>
        <ListRow
          title={title}
          subtitle={describeLocation(finding, localizer)}
          hasChevron
          onPress={() => navigation.navigate('EntryEdit', { kind: 'edit', entryId: entry.id })}
        />
        {(kind === 'surplusBreak' || kind === 'zeroWorked') && (
          <View style={styles.fix}>
            <Button
              isCompact
              variant="tonal"
              icon="coffee-off-outline"
              label={t('monthCheck.removeBreak')}
              onPress={() => removeBreak(entry)}
            />
          </View>
        )}
      </View>
    );
  }

  const shownFindings = isExpanded ? findings : findings.slice(0, COLLAPSED_FINDING_COUNT);
  return (
    <Card isFlush>
      <Row style={styles.header}>
        <Icon name="alert-outline" size={20} color="warning" />
        <Fill>
          <Text variant="strong" color="warning" role="heading">
            {t('monthCheck.title', { count: findings.length })}
          </Text>
        </Fill>
      </Row>
      <View style={styles.findings}>
        <DividedList>
          {shownFindings.map(renderFinding)}
          {shownFindings.length < findings.length && (
            <Button
              isCompact
              variant="text"
              label={t('monthCheck.showAll')}
              onPress={() => setIsExpanded(true)}
            />
          )}
        </DividedList>
      </View>
    </Card>
  );
}

const useStyles = createStyleHook((palette) => ({
  header: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: palette.warningContainer,
  },
  findings: { paddingHorizontal: spacing.lg },
  fix: { paddingBottom: spacing.md },
}));
