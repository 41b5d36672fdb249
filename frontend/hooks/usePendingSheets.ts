import { useMemo } from 'react';

import { listPendingSheets } from '@/domain/pendingSheets';
import type { SheetKey } from '@/models/monthSheet';

import { useCurrentMonth } from './useClock';
import { useTable } from './useSession';

export function usePendingSheets(): SheetKey[] {
  const timeEntries = useTable('timeEntries');
  const monthSheets = useTable('monthSheets');
  const currentMonth = useCurrentMonth();
  return useMemo(
    () => listPendingSheets({ timeEntries, monthSheets }, currentMonth),
    [timeEntries, monthSheets, currentMonth],
  );
}
