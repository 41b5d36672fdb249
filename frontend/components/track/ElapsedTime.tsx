import { useWindowDimensions } from 'react-native';

import { findOpenPause, getElapsedSeconds } from '@/domain/timer';
import { useClockValue } from '@/hooks/useClock';
import { formatElapsed } from '@/locales/formatter';
import type { RunningTimer } from '@/models/runningTimer';
import { typography } from '@/theme/tokens';

import { Text } from '../Text';

/** Checking more often than once a second keeps the display from skipping a second. */
const RUNNING_INTERVAL_MS = 200;
/** The card's width outside the digits, and a character's average width relative to its size. */
const HORIZONTAL_INSET = 72;
const CHARACTER_WIDTH = 0.53;

/** The only component that re-renders each second. */
export function ElapsedTime({ timer }: { timer: RunningTimer | null }) {
  const isRunning = timer !== null && !findOpenPause(timer);
  const text = useClockValue(
    (now) => formatElapsed(timer ? getElapsedSeconds(timer, now) : 0),
    isRunning ? RUNNING_INTERVAL_MS : undefined,
  );
  const fittingSize =
    (useWindowDimensions().width - HORIZONTAL_INSET) / (text.length * CHARACTER_WIDTH);
  return (
    <Text
      variant="timer"
      role="timer"
      align="center"
      color={isRunning ? 'onSurface' : 'onSurfaceVariant'}
      allowFontScaling={false}
      style={{ fontSize: Math.min(typography.timer.fontSize, fittingSize) }}
    >
      {text}
    </Text>
  );
}
