import { useMemo } from 'react';

import { listPendingSheets } from '@/domain/pendingSheets';
import type { SheetKey } from '@/models/monthSheet';

import { useCurrentMonth } from './useClock';
import { useAppData } from './useSession';

export function usePendingSheets(): SheetKey[] {
  const { timeEntries, monthSheets } = useAppData();
  const currentMonth = useCurrentMonth();
  return useMemo(
    () => listPendingSheets({ timeEntries, monthSheets }, currentMonth),
    [timeEntries, monthSheets, currentMonth],
  );
}
