import { useMemo } from 'react';

import { buildMonthTimesheets, buildTimesheet, type Timesheet } from '@/domain/timesheet';
import type { SheetKey } from '@/models/monthSheet';

import { useTimesheetSource } from './useTimesheetSource';

export function useTimesheet({ customerId, month }: SheetKey): Timesheet {
  const source = useTimesheetSource();
  return useMemo(() => buildTimesheet(source, { customerId, month }), [source, customerId, month]);
}

export function useMonthTimesheets(month: string): Timesheet[] {
  const source = useTimesheetSource();
  return useMemo(() => buildMonthTimesheets(source, month), [source, month]);
}
