import { compareByStart, isOverlapping } from '@/domain/entryTimes';
import type { TimeEntry } from '@/models/timeEntry';

export interface Overlap {
  lineNumber: number;
  entry: TimeEntry;
  /** An existing entry, or another imported one. */
  otherEntry: TimeEntry;
}

/**
 * Returns one overlap for each imported entry that has any. It sorts the day and sweeps it once,
 * because comparing all pairs is quadratic. `lineNumbers` has the imported entries as its keys.
 */
export function findDayOverlaps(
  dayEntries: TimeEntry[],
  lineNumbers: Map<TimeEntry, number>,
): Overlap[] {
  const overlaps = new Map<TimeEntry, Overlap>();
  const recordOverlap = (entry: TimeEntry, otherEntry: TimeEntry) => {
    const lineNumber = lineNumbers.get(entry);
    if (lineNumber === undefined || overlaps.has(entry)) return;
    overlaps.set(entry, { lineNumber, entry, otherEntry });
  };

  let lastToEnd: TimeEntry | undefined;
  for (const entry of [...dayEntries].sort(compareByStart)) {
    if (lastToEnd && isOverlapping(lastToEnd, entry)) {
      recordOverlap(lastToEnd, entry);
      recordOverlap(entry, lastToEnd);
    }
    if (!lastToEnd || entry.end > lastToEnd.end) lastToEnd = entry;
  }
  return [...overlaps.values()];
}
