import type { TimeEntry } from '@/models/timeEntry';

import { getMonth } from './calendar';
import { groupBy } from './collections';

export interface EntryChange {
  removed: TimeEntry[];
  added: TimeEntry[];
}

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

/**
 * Indexes `entries` from the index of `previousEntries`, from which it differs by `removed` and
 * `added`. The other months keep their arrays, and with them whatever is cached for those.
 */
export function deriveMonthIndex(
  previousEntries: TimeEntry[],
  entries: TimeEntry[],
  { removed, added }: EntryChange,
): void {
  const index = new Map(getMonthIndex(previousEntries));
  const addedByMonth = groupBy(added, (entry) => getMonth(entry.date));
  for (const month of new Set([
    ...removed.map((entry) => getMonth(entry.date)),
    ...addedByMonth.keys(),
  ])) {
    const keptEntries = (index.get(month) ?? []).filter((entry) => !removed.includes(entry));
    const monthEntries = keptEntries.concat(addedByMonth.get(month) ?? []);
    if (monthEntries.length > 0) index.set(month, monthEntries);
    else index.delete(month);
  }
  indexCache.set(entries, index);
}

/** Returns the months that have entries. */
export function listMonthsNewestFirst(entries: TimeEntry[]): string[] {
  return [...getMonthIndex(entries).keys()].sort().reverse();
}

export function listMonthEntries(entries: TimeEntry[], month: string): TimeEntry[] {
  return getMonthIndex(entries).get(month) ?? [];
}

export function listDayEntries(entries: TimeEntry[], date: string): TimeEntry[] {
  return listMonthEntries(entries, getMonth(date)).filter((entry) => entry.date === date);
}
