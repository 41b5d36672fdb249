/** Computes what the review shows for one month. */
import { groupBy, sortByName } from '@/domain/collections';
import { buildTimesheet } from '@/domain/timesheet';
import type { AppData } from '@/models/appData';
import type { Customer } from '@/models/customer';
import type { TimeEntry } from '@/models/timeEntry';

import { findDayOverlaps } from './overlaps';

/** Hours are hundredths, rounded by the customer's terms as on the sheet. */
export interface SheetSummary {
  /** May be new or archived. */
  customer: Customer;
  month: string;
  entryCount: number;
  /** The hours of the imported entries alone. */
  importedHours: number;
  /** The sheet's total after the import. */
  totalHours: number;
}

/** `data` and `monthEntries` include the imported entries, which are the keys of `lineNumbers`. */
export function reviewMonth(
  data: AppData,
  month: string,
  monthEntries: TimeEntry[],
  lineNumbers: Map<TimeEntry, number>,
) {
  const entriesByCustomer = groupBy(monthEntries, (entry) => entry.customerId);
  const customers = sortByName(data.customers.filter(({ id }) => entriesByCustomer.has(id)));

  const summaries = customers.flatMap((customer): SheetSummary[] => {
    const sumHours = (timeEntries: TimeEntry[]) =>
      buildTimesheet({ ...data, timeEntries }, { customerId: customer.id, month }).totals.total;
    const allEntries = entriesByCustomer.get(customer.id) ?? [];
    const importedEntries = allEntries.filter((entry) => lineNumbers.has(entry));
    const entryCount = importedEntries.length;
    if (entryCount === 0) return [];
    const importedHours = sumHours(importedEntries);
    const totalHours = entryCount === allEntries.length ? importedHours : sumHours(allEntries);
    return [{ customer, month, entryCount, importedHours, totalHours }];
  });

  const days = [...groupBy(monthEntries, (entry) => entry.date).values()];
  return { summaries, overlaps: days.flatMap((entries) => findDayOverlaps(entries, lineNumbers)) };
}
