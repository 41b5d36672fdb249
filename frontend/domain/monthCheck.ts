import type { AppData } from '@/models/appData';
import type { TimeEntry } from '@/models/timeEntry';

import { getLocalDate, getMonth } from './calendar';
import { sumBy } from './collections';
import { getAssignment } from './customers';
import { listDayEntries } from './entryIndex';
import { compareByStart, getDurationMinutes, getWorkedMinutes, isOverlapping } from './entryTimes';
import type { Timesheet, TimesheetRow } from './timesheet';

const LONG_DAY_MINUTES = 12 * 60;

export type EntryFinding =
  | { kind: 'overlap'; entry: TimeEntry; other: TimeEntry }
  | { kind: 'surplusBreak' | 'zeroWorked'; entry: TimeEntry }
  | { kind: 'longDay'; entry: TimeEntry; workedMinutes: number };
export type Finding = EntryFinding | { kind: 'timerRunning' };

/** Reports a pair within the sheet once, and any overlap with another customer's entry. */
function findOverlaps(entries: TimeEntry[], dayEntries: TimeEntry[]): EntryFinding[] {
  return entries.flatMap((entry, index) =>
    dayEntries
      .filter((other) => !entries.includes(other) || entries.indexOf(other) > index)
      .filter((other) => isOverlapping(entry, other))
      .sort(compareByStart)
      .map((other) => ({ kind: 'overlap' as const, entry, other })),
  );
}

function sortLongestFirst(entries: TimeEntry[]): TimeEntry[] {
  return [...entries].sort(
    (first, second) => getDurationMinutes(second) - getDurationMinutes(first),
  );
}

/** The day's longest entry keeps its automatic break. Each further one is surplus. */
function findBreakProblems(entries: TimeEntry[]): EntryFinding[] {
  return sortLongestFirst(entries.filter((entry) => entry.breakAuto)).flatMap(
    (entry, index): EntryFinding[] => {
      if (getWorkedMinutes(entry) === 0) return [{ kind: 'zeroWorked', entry }];
      return index > 0 ? [{ kind: 'surplusBreak', entry }] : [];
    },
  );
}

function findLongDay(entries: TimeEntry[]): EntryFinding[] {
  const workedMinutes = sumBy(entries, getWorkedMinutes);
  const [entry] = sortLongestFirst(entries);
  return entry && workedMinutes > LONG_DAY_MINUTES
    ? [{ kind: 'longDay', entry, workedMinutes }]
    : [];
}

function checkDay({ date, entries }: TimesheetRow, allEntries: TimeEntry[]): EntryFinding[] {
  if (entries.length === 0) return [];
  return [
    ...findOverlaps(entries, listDayEntries(allEntries, date)),
    ...findBreakProblems(entries),
    ...findLongDay(entries),
  ];
}

function isTimerRunningFor(data: AppData, timesheet: Timesheet, currentMonth: string): boolean {
  const timer = data.runningTimer;
  if (!timer) return false;
  return (
    getAssignment(data, timer.projectId).customer.id === timesheet.customer.id &&
    getMonth(getLocalDate(new Date(timer.startedAt))) <= timesheet.month &&
    timesheet.month <= currentMonth
  );
}

/** Lists what is worth a look before the sheet is sent. */
export function checkMonth(data: AppData, timesheet: Timesheet, currentMonth: string): Finding[] {
  const findings: Finding[] = timesheet.rows.flatMap((row) => checkDay(row, data.timeEntries));
  if (isTimerRunningFor(data, timesheet, currentMonth)) findings.unshift({ kind: 'timerRunning' });
  return findings;
}
