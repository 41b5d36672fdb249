import type { TimeEntry } from '@/models/timeEntry';

import { listMonthEntries, listMonthsNewestFirst } from './entryIndex';
import { sortNewestFirst } from './recentUse';

/**
 * Returns the newest `limit` entries whose description contains every word of `query`,
 * in any letter case. `customerId` narrows the search to one customer.
 */
export function searchEntries(
  entries: TimeEntry[],
  query: string,
  limit: number,
  customerId?: string,
): TimeEntry[] {
  const words = query.toLowerCase().split(/\s+/).filter(Boolean);
  function isMatch(entry: TimeEntry): boolean {
    if (!entry.description || (customerId && entry.customerId !== customerId)) return false;
    const description = entry.description.toLowerCase();
    return words.every((word) => description.includes(word));
  }

  const matches: TimeEntry[] = [];
  for (const month of listMonthsNewestFirst(entries)) {
    matches.push(...sortNewestFirst(listMonthEntries(entries, month).filter(isMatch)));
    if (matches.length >= limit) break;
  }
  return matches.slice(0, limit);
}
