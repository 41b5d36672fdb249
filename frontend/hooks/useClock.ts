import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getLocalDate, getMonth } from '@/domain/calendar';

import { useServices } from './useSession';

/**
 * Returns `select(now)`, checked at an interval and on return from the background.
 * The component re-renders only when that value changes.
 */
export function useClockValue<Value extends string | number | boolean>(
  select: (now: Date) => Value,
  intervalMs = 1000,
): Value {
  const { getNow } = useServices();
  const subscribe = useCallback(
    (notify: () => void) => {
      const intervalId = setInterval(notify, intervalMs);
      const subscription = AppState.addEventListener('change', notify);
      return () => {
        clearInterval(intervalId);
        subscription.remove();
      };
    },
    [intervalMs],
  );
  return useSyncExternalStore(subscribe, () => select(getNow()));
}

export function useToday(): string {
  return useClockValue(getLocalDate);
}

export function useCurrentMonth(): string {
  return useClockValue((now) => getMonth(getLocalDate(now)));
}
