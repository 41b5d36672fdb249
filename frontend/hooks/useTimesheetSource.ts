import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { TimesheetSource } from '@/domain/timesheet';

import { useSession } from './useSession';

/** The tables that sheets are built from. Pausing or resuming the timer leaves it identical. */
export function useTimesheetSource(): TimesheetSource {
  return useStore(
    useSession().store,
    useShallow(({ data: { runningTimer, ...source } }) => source),
  );
}
