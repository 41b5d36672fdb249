import { useState } from 'react';

import { advanceSheetStatus } from '@/domain/status';
import { buildTimesheet, type Timesheet } from '@/domain/timesheet';
import { getTimesheetFileName } from '@/export/fileName';
import { getSheetLocalizer } from '@/export/sheetLanguage';
import { renderTimesheetHtml } from '@/export/timesheetHtml';
import type { Localizer } from '@/locales/localizer';
import type { SheetKey } from '@/models/monthSheet';

import { useCommit } from './useCommit';
import { useExclusiveAction } from './useExclusiveAction';
import { useLocalizer } from './useLocalizer';
import { useSession } from './useSession';
import { useShareFile } from './useShareFile';

export type ExportFormat = 'pdf' | 'xlsx';

export function useTimesheetExport(key: SheetKey) {
  const { store, services } = useSession();
  const { language } = useLocalizer();
  const commit = useCommit();
  const shareFile = useShareFile();
  const [lastFormat, setLastFormat] = useState<ExportFormat>();

  async function renderFile(format: ExportFormat, timesheet: Timesheet, localizer: Localizer) {
    if (format === 'xlsx') {
      // The spreadsheet library is slow to initialise, so it loads on first use.
      const { renderTimesheetWorkbook } = await import('@/export/timesheetWorkbook');
      return renderTimesheetWorkbook(timesheet, localizer);
    }
    const fonts = await services.pdfRenderer.loadFonts();
    return services.pdfRenderer.renderPdf(renderTimesheetHtml(timesheet, localizer, fonts));
  }

  const { runAction, isRunning } = useExclusiveAction(async (format: ExportFormat) => {
    setLastFormat(format);
    const { data } = store.getState();
    const timesheet = buildTimesheet(data, key);
    const localizer = getSheetLocalizer(timesheet.customer, language);
    const fileName = getTimesheetFileName(timesheet, data.customers, localizer, format);
    if (!(await shareFile(fileName, () => renderFile(format, timesheet, localizer)))) return;

    await commit((current) => {
      // An edit made while the file was rendered is not in it, so the sheet is not exported.
      const isFileCurrent =
        current.timeEntries === data.timeEntries && current.customers === data.customers;
      return isFileCurrent
        ? advanceSheetStatus(current, key, 'exported', services.getNow())
        : current;
    });
  });

  return { exportFile: runAction, busyFormat: isRunning ? lastFormat : undefined };
}
