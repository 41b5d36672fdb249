import { useMemo } from 'react';

import type { TimesheetSource } from '@/domain/timesheet';

import { useAppData } from './useSession';

/** The tables that sheets are built from. Starting or pausing the timer leaves it identical. */
export function useTimesheetSource(): TimesheetSource {
  const { settings, customers, projects, timeEntries, templates, monthSheets } = useAppData();
  return useMemo(
    () => ({ settings, customers, projects, timeEntries, templates, monthSheets }),
    [settings, customers, projects, timeEntries, templates, monthSheets],
  );
}
