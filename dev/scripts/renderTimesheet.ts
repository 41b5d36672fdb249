/** Writes each customer's PDF and Excel file for one month. docs/timesheets.md lists the options. */
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { buildMonthTimesheets } from '@/domain/timesheet';
import { getTimesheetFileName } from '@/export/fileName';
import { getSheetLocalizer } from '@/export/sheetLanguage';
import { renderTimesheetHtml } from '@/export/timesheetHtml';
import { renderTimesheetWorkbook } from '@/export/timesheetWorkbook';
import { getLocalizer } from '@/locales/localizer';

import { launchChromium, printPdf } from './chromium';
import { readInputFile } from './readInputFile';
import { parseRenderOptions, type RenderOptions } from './renderOptions';
import { readSheetFonts } from './sheetFonts';

async function renderTimesheets(options: RenderOptions): Promise<void> {
  const { month, language, outputDirectory } = options;
  const commandLocalizer = getLocalizer(language);
  const data = await readInputFile(options, commandLocalizer);
  const timesheets = buildMonthTimesheets(data, month);
  if (timesheets.length === 0) throw new Error(`${options.filePath} has no entries in ${month}`);

  await mkdir(outputDirectory, { recursive: true });
  const fonts = readSheetFonts();
  const browser = await launchChromium();
  try {
    for (const timesheet of timesheets) {
      const localizer = getSheetLocalizer(timesheet.customer, language);
      const getOutputPath = (extension: 'pdf' | 'xlsx') =>
        path.join(
          outputDirectory,
          getTimesheetFileName(timesheet, data.customers, localizer, extension),
        );
      const pdfPath = getOutputPath('pdf');
      const workbookPath = getOutputPath('xlsx');
      await writeFile(
        pdfPath,
        await printPdf(browser, renderTimesheetHtml(timesheet, localizer, fonts)),
      );
      await writeFile(workbookPath, renderTimesheetWorkbook(timesheet, localizer));
      const hours = commandLocalizer.formatHours(timesheet.totals.total);
      console.log([timesheet.customer.name, `${hours} h`, pdfPath, workbookPath].join('\t'));
    }
  } finally {
    await browser.close();
  }
}

async function runCommand(): Promise<void> {
  try {
    await renderTimesheets(parseRenderOptions(process.argv.slice(2)));
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
}

void runCommand();
