import { StyleSheet } from 'react-native';

import { getLocalDate } from '@/domain/calendar';
import { findOpenPause } from '@/domain/timer';
import { useToday } from '@/hooks/useClock';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { RunningTimer } from '@/models/runningTimer';
import { usePalette } from '@/theme/useTheme';

import { ColorDot } from '../ColorDot';
import { Row } from '../Row';
import { Text } from '../Text';

export function TimerStatus({ timer }: { timer: RunningTimer }) {
  const { t, formatTime, formatDayAndMonth } = useLocalizer();
  const palette = usePalette();
  const today = useToday();
  const openPause = findOpenPause(timer);
  const since = new Date((openPause ?? timer).startedAt);
  const date = getLocalDate(since);
  const time =
    date === today ? formatTime(since) : `${formatDayAndMonth(date)} ${formatTime(since)}`;
  return (
    <Row style={styles.status}>
      <ColorDot size={8} color={openPause ? palette.warning : palette.success} />
      <Text variant="secondary">
        {t(openPause ? 'track.pausedSince' : 'track.runningSince', { time })}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  status: { justifyContent: 'center', marginTop: -4, marginBottom: 4 },
});
