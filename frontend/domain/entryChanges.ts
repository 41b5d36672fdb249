/** Every change to the entry table goes through this module, which resets the affected sheets. */
import type { AppData } from '@/models/appData';
import type { MonthSheet } from '@/models/monthSheet';
import { timeEntrySchema, type TimeEntry } from '@/models/timeEntry';

import { getMonth } from './calendar';
import { findById, getById } from './collections';
import { deriveMonthIndex, listDayEntries, type EntryChange } from './entryIndex';
import { findEntryRuleViolation, isOverlapping } from './entryTimes';
import { resetSheets } from './status';

export type EntryFields = Omit<TimeEntry, 'id' | 'customerId' | 'createdAt' | 'updatedAt'>;

/** Returns a validated entry. Throws if `fields` break a rule; forms check them before. */
export function createEntry(data: AppData, id: string, fields: EntryFields, now: Date): TimeEntry {
  const entry = timeEntrySchema.parse({
    ...fields,
    id,
    customerId: getById(data.projects, fields.projectId).customerId,
    description: fields.description?.trim() || undefined,
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
  });
  const violation = findEntryRuleViolation(entry);
  if (violation)
    throw new Error(`Entry ${id} has an invalid ${violation.field}: ${violation.code}`);
  return entry;
}

export function hasSameContent(first: TimeEntry, second: TimeEntry): boolean {
  const serializeContent = (entry: TimeEntry) =>
    JSON.stringify([
      entry.projectId,
      entry.date,
      entry.start,
      entry.end,
      entry.startUtcOffsetMinutes,
      entry.endUtcOffsetMinutes,
      entry.breakMinutes,
      entry.breakAuto,
      entry.mode,
      entry.description?.trim() ?? '',
    ]);
  return serializeContent(first) === serializeContent(second);
}

/** Returns the exported, signed or submitted sheets that a change to `entries` resets. */
export function listAffectedSheets(
  monthSheets: MonthSheet[],
  entries: Pick<TimeEntry, 'customerId' | 'date'>[],
): MonthSheet[] {
  const sheetIds = new Set(entries.map((entry) => getMonth(entry.date) + entry.customerId));
  return monthSheets.filter(
    (sheet) => sheet.status !== 'recorded' && sheetIds.has(sheet.month + sheet.customerId),
  );
}

export function listOverlappingEntries(entries: TimeEntry[], candidate: TimeEntry): TimeEntry[] {
  return listDayEntries(entries, candidate.date).filter(
    (entry) => entry.id !== candidate.id && isOverlapping(entry, candidate),
  );
}

function replaceEntryTable(data: AppData, timeEntries: TimeEntry[], change: EntryChange) {
  deriveMonthIndex(data.timeEntries, timeEntries, change);
  const affectedSheets = listAffectedSheets(data.monthSheets, change.removed.concat(change.added));
  return resetSheets({ ...data, timeEntries }, affectedSheets);
}

export function addEntries(data: AppData, entries: TimeEntry[]): AppData {
  if (entries.length === 0) return data;
  return replaceEntryTable(data, data.timeEntries.concat(entries), { removed: [], added: entries });
}

/** Adds `entry`, or replaces the entry with its ID. An unchanged entry changes nothing. */
export function saveEntry(data: AppData, entry: TimeEntry): AppData {
  const previous = findById(data.timeEntries, entry.id);
  if (!previous) return addEntries(data, [entry]);
  if (hasSameContent(previous, entry)) return data;

  const timeEntries = data.timeEntries.slice();
  const changedEntry = { ...entry, createdAt: previous.createdAt };
  timeEntries[timeEntries.indexOf(previous)] = changedEntry;
  return replaceEntryTable(data, timeEntries, { removed: [previous], added: [changedEntry] });
}

export function deleteEntry(data: AppData, entryId: string): AppData {
  const entry = findById(data.timeEntries, entryId);
  if (!entry) return data;
  const timeEntries = data.timeEntries.filter((other) => other !== entry);
  return replaceEntryTable(data, timeEntries, { removed: [entry], added: [] });
}

/** Adds the entries of the running timer and clears it. Does nothing if it is already cleared. */
export function saveRun(data: AppData, entries: TimeEntry[]): AppData {
  return data.runningTimer ? { ...addEntries(data, entries), runningTimer: null } : data;
}
