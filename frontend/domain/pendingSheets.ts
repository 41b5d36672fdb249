import type { AppData } from '@/models/appData';
import type { SheetKey } from '@/models/monthSheet';
import type { TimeEntry } from '@/models/timeEntry';

import { groupBy, memoizeByIdentity } from './collections';
import { getMonthIndex } from './entryIndex';

const getCustomerIds = memoizeByIdentity(
  (monthEntries: TimeEntry[]) => new Set(monthEntries.map((entry) => entry.customerId)),
);

/** Returns the sheets of months before `currentMonth` that are not submitted, newest first. */
export function listPendingSheets(
  { timeEntries, monthSheets }: Pick<AppData, 'timeEntries' | 'monthSheets'>,
  currentMonth: string,
): SheetKey[] {
  const entriesByMonth = getMonthIndex(timeEntries);
  const sheetsByMonth = groupBy(monthSheets, (sheet) => sheet.month);
  const pastMonths = [...new Set([...entriesByMonth.keys(), ...sheetsByMonth.keys()])]
    .filter((month) => month < currentMonth)
    .sort()
    .reverse();

  return pastMonths.flatMap((month) => {
    const customerIds = new Set(getCustomerIds(entriesByMonth.get(month) ?? []));
    for (const { status, customerId } of sheetsByMonth.get(month) ?? []) {
      if (status === 'submitted') customerIds.delete(customerId);
      else if (status !== 'recorded') customerIds.add(customerId);
    }
    return [...customerIds].map((customerId) => ({ customerId, month }));
  });
}
