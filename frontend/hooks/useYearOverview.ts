import { useMemo, useState } from 'react';

import { buildYearOverview } from '@/domain/periodHours';

import { useTimesheetSource } from './useTimesheetSource';

export function useYearOverview(initialYear: number) {
  const source = useTimesheetSource();
  const [year, selectYear] = useState(initialYear);
  const overview = useMemo(() => buildYearOverview(source, year), [source, year]);
  return { year, selectYear, overview };
}
