import type { TimeEntry } from '@/models/timeEntry';

import { getMonth } from './calendar';
import { groupBy } from './collections';

/** Tables are never mutated, so a table's identity is a valid cache key. */
const indexCache = new WeakMap<TimeEntry[], Map<string, TimeEntry[]>>();

/** Maps each month that has entries to those entries. Built once per version of the table. */
export function getMonthIndex(entries: TimeEntry[]): Map<string, TimeEntry[]> {
  let index = indexCache.get(entries);
  if (!index) {
    index = groupBy(entries, (entry) => getMonth(entry.date));
    indexCache.set(entries, index);
  }
  return index;
}

export function listMonthEntries(entries: TimeEntry[], month: string): TimeEntry[] {
  return getMonthIndex(entries).get(month) ?? [];
}

export function listDayEntries(entries: TimeEntry[], date: string): TimeEntry[] {
  return listMonthEntries(entries, getMonth(date)).filter((entry) => entry.date === date);
}
