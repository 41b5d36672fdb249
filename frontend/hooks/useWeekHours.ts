import { useMemo } from 'react';

import { listWeekDates } from '@/domain/calendar';
import { getEpochMinute, MILLISECONDS_PER_MINUTE } from '@/domain/localTime';
import { addRunningHours, listDayHours } from '@/domain/periodHours';

import { useClockValue, useToday } from './useClock';
import { useAppData } from './useSession';
import { useTimesheetSource } from './useTimesheetSource';

/** This week's hours by day, with the running timer. Re-renders once a minute while it runs. */
export function useWeekHours() {
  const source = useTimesheetSource();
  const timer = useAppData().runningTimer;
  const today = useToday();
  const epochMinute = useClockValue((now) => (timer ? getEpochMinute(now) : 0));
  const savedDays = useMemo(() => listDayHours(source, listWeekDates(today)), [source, today]);
  const now = new Date(epochMinute * MILLISECONDS_PER_MINUTE);
  return { today, days: timer ? addRunningHours(savedDays, source, timer, now) : savedDays };
}
