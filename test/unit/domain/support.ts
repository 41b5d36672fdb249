import { buildTimesheet, type Timesheet } from '@/domain/timesheet';
import type { AppData } from '@/models/appData';
import type { Pause } from '@/models/runningTimer';
import type { EntryTimes, TimeEntry } from '@/models/timeEntry';
import { buildAppData, CUSTOMER_ID } from '@test/support/builders';

export const NOW = new Date('2026-04-01T10:00:00Z');
export const MARCH_KEY = { customerId: CUSTOMER_ID, month: '2026-03' };

export function buildMarchSheet(data: AppData): Timesheet {
  return buildTimesheet(data, MARCH_KEY);
}

export function buildSheetOf(...timeEntries: TimeEntry[]): Timesheet {
  return buildMarchSheet(buildAppData({ timeEntries }));
}

/** Both arguments are local times. Without `localEnd` the pause is open. */
export function buildPause(localStart: string, localEnd?: string): Pause {
  return {
    startedAt: new Date(localStart).toISOString(),
    endedAt: localEnd && new Date(localEnd).toISOString(),
  };
}

export function formatParts(parts: EntryTimes[]): string[] {
  return parts.map((part) => `${part.date} ${part.start}–${part.end} break ${part.breakMinutes}`);
}
