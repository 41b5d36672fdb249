/** Loading `xlsx` is slow, so callers load this module with `import()` on the first export. */
import type { Timesheet } from '@/domain/timesheet';
import type { Localizer } from '@/locales/localizer';

import { applyFormatting } from './workbook/applyFormatting';
import { buildTimesheetGrid } from './workbook/timesheetGrid';
import { placeCells, writeValues } from './workbook/writeValues';

/** Returns the bytes of the .xlsx file. */
export function renderTimesheetWorkbook(timesheet: Timesheet, localizer: Localizer): Uint8Array {
  const grid = buildTimesheetGrid(timesheet, localizer);
  const placement = placeCells(grid);
  return applyFormatting(writeValues(grid, placement), grid, placement.cells);
}
