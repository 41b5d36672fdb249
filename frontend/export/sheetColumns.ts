import { COLUMN_KEYS, type ColumnKey, type TemplateColumn } from '@contracts/templateExtraction';

import type { Timesheet, TimesheetRow, TimesheetTotals } from '@/domain/timesheet';
import { formatDuration } from '@/locales/formatter';
import type { Localizer } from '@/locales/localizer';

export function listStandardColumns({ t }: Localizer): TemplateColumn[] {
  return COLUMN_KEYS.map((key) => ({ key, label: t(`sheet.columns.${key}`) }));
}

export function getSheetColumns(timesheet: Timesheet, localizer: Localizer): TemplateColumn[] {
  return timesheet.template?.columns ?? listStandardColumns(localizer);
}

/** Returns a day's cell text, or '' for a blank cell. A holiday's name is not part of it. */
export function formatCell(key: ColumnKey, row: TimesheetRow, localizer: Localizer): string {
  const { date, work } = row;
  switch (key) {
    case 'date':
      return localizer.formatDayAndMonth(date);
    case 'weekday':
      return localizer.formatWeekday(date);
    case 'start':
    case 'end':
    case 'description':
      return work?.[key] ?? '';
    case 'break':
      return work ? formatDuration(work.breakMinutes) : '';
    case 'remote':
    case 'onsite':
    case 'total': {
      const hundredths = work?.[key];
      return hundredths === undefined ? '' : localizer.formatHours(hundredths);
    }
  }
}

/** Returns a column's total, or '' for a column that is not summed. */
export function formatTotalCell(
  key: ColumnKey,
  totals: TimesheetTotals,
  localizer: Localizer,
): string {
  switch (key) {
    case 'break':
      return formatDuration(totals.breakMinutes);
    case 'remote':
    case 'onsite':
    case 'total':
      return localizer.formatHours(totals[key]);
    default:
      return '';
  }
}
