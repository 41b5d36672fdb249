import { getLocalDate } from '@/domain/calendar';
import { FORMAT_VERSION, type AppData } from '@/models/appData';

export const DATA_FILE_FORMAT = 'monatsblatt';

/** Returns the export file that docs/data-format.md describes. */
export function serializeDataFile(data: AppData, exportedAt: Date): string {
  // The tables are named, because `data` can be an object with further fields.
  const tables: AppData = {
    settings: data.settings,
    customers: data.customers,
    projects: data.projects,
    timeEntries: data.timeEntries,
    runningTimer: data.runningTimer,
    templates: data.templates,
    monthSheets: data.monthSheets,
  };
  return JSON.stringify({
    format: DATA_FILE_FORMAT,
    version: FORMAT_VERSION,
    exportedAt: exportedAt.toISOString(),
    ...tables,
  });
}

export function getDataFileName(exportedAt: Date): string {
  return `Monatsblatt_${getLocalDate(exportedAt)}.json`;
}
