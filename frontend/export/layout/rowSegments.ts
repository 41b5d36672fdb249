import type { TimesheetRow } from '@/domain/timesheet';
import type { Localizer } from '@/locales/localizer';

import { formatCell } from '../sheetColumns';

import type { SizedColumn, TableMetrics } from './columnWidths';
import type { RowSegment } from './pagination';
import { wrapText } from './textWrapping';

function describeRow(row: TimesheetRow, localizer: Localizer): string {
  const holidayName = row.holiday && localizer.t(`sheet.holidays.${row.holiday}`);
  const description = formatCell('description', row, localizer).replace(/\r\n?/g, '\n');
  return [holidayName, description].filter(Boolean).join(' · ');
}

/** Returns one segment per day, with the holiday's name and the description wrapped into lines. */
export function listRowSegments(
  rows: TimesheetRow[],
  columns: SizedColumn[],
  { cellPadding, fontSize }: TableMetrics,
  localizer: Localizer,
): RowSegment[] {
  const column = columns.find(({ key }) => key === 'description');
  return rows.map((row) => ({
    row,
    lines: column
      ? wrapText(describeRow(row, localizer), column.width - cellPadding, fontSize)
      : [''],
    isContinuation: false,
  }));
}

export function getSegmentText({ lines }: RowSegment): string {
  return lines.join('').trimEnd();
}

export function isDayOff(row: TimesheetRow): boolean {
  return row.isWeekend || row.holiday !== undefined;
}
