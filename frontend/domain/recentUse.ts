/** Looks back through the entries from the newest, and stops as soon as it has enough. */
import type { AppData } from '@/models/appData';
import type { TimeEntry } from '@/models/timeEntry';

import { memoizeByIdentity } from './collections';
import { getAssignment, listActiveAssignments, type Assignment } from './customers';
import { listMonthEntries, listMonthsNewestFirst } from './entryIndex';
import { compareByStart } from './entryTimes';

const RECENT_MONTH_COUNT = 6;
const SUGGESTION_COUNT = 5;

export function sortNewestFirst(entries: TimeEntry[]): TimeEntry[] {
  return [...entries].sort((first, second) => compareByStart(second, first));
}

const getSortedMonth = memoizeByIdentity(sortNewestFirst);

export function listNewestFirst(entries: TimeEntry[], month: string): TimeEntry[] {
  return getSortedMonth(listMonthEntries(entries, month));
}

/** Returns up to `count` distinct values of `select`, from the latest months that have entries. */
function listRecentValues<Value>(
  entries: TimeEntry[],
  count: number,
  select: (entry: TimeEntry) => Value | undefined,
): Value[] {
  const values = new Set<Value>();
  for (const month of listMonthsNewestFirst(entries).slice(0, RECENT_MONTH_COUNT)) {
    for (const entry of listNewestFirst(entries, month)) {
      if (values.size === count) return [...values];
      const value = select(entry);
      if (value) values.add(value);
    }
  }
  return [...values];
}

export function listRecentDescriptions(entries: TimeEntry[], projectId: string): string[] {
  return listRecentValues(entries, SUGGESTION_COUNT, (entry) =>
    entry.projectId === projectId ? entry.description : undefined,
  );
}

export function findLatestEntry(entries: TimeEntry[], projectIds: string[]): TimeEntry | undefined {
  return listRecentValues(entries, 1, (entry) =>
    projectIds.includes(entry.projectId) ? entry : undefined,
  )[0];
}

/** Returns up to `count` active projects: the recently used ones first, then the others. */
export function listRecentAssignments(
  data: Pick<AppData, 'customers' | 'projects' | 'timeEntries'>,
  count: number,
): Assignment[] {
  const activeIds = listActiveAssignments(data).map(({ project }) => project.id);
  const usedIds = listRecentValues(data.timeEntries, Math.min(count, activeIds.length), (entry) =>
    activeIds.includes(entry.projectId) ? entry.projectId : undefined,
  );
  return [...new Set([...usedIds, ...activeIds])]
    .slice(0, count)
    .map((projectId) => getAssignment(data, projectId));
}

/** Returns the project of the running timer, or else the one that Start would use. */
export function findCurrentAssignment(data: AppData): Assignment | undefined {
  if (data.runningTimer) return getAssignment(data, data.runningTimer.projectId);
  return (
    listActiveAssignments(data).find(({ project }) => project.id === data.settings.lastProjectId) ??
    listRecentAssignments(data, 1)[0]
  );
}
