import { randomUUID } from 'node:crypto';

import { applyCsvImport } from '@/import/csv/applyCsvImport';
import { describeCsvProblem, describeRowError, describeRowWarning } from '@/import/csv/messages';
import { planCsvImport, type CsvImportPlan } from '@/import/csv/planCsvImport';
import type { CsvProblem } from '@/import/csv/problems';
import { readCsv } from '@/import/csv/readCsv';
import type { Localizer } from '@/locales/localizer';
import { EMPTY_APP_DATA, type AppData } from '@/models/appData';

import type { RenderOptions } from './renderOptions';

/** The options that answer the questions of the app's review screen. */
const ANSWER_OPTIONS: Partial<Record<CsvProblem['code'], string>> = {
  dateOrderRequired: '--date-order dayFirst|monthFirst|yearFirst',
  userRequired: '--user NAME',
  customerRequired: '--customer NAME',
};

function createProblemError(problem: CsvProblem, localizer: Localizer): Error {
  const option = ANSWER_OPTIONS[problem.code];
  return new Error(describeCsvProblem(problem, localizer) + (option ? `\nPass ${option}.` : ''));
}

/** Lists what the app's review screen shows for checking. */
function listFindings(plan: CsvImportPlan, localizer: Localizer): string[] {
  return [
    ...plan.unreadableRows.map(
      (row) => `Line ${row.lineNumber}: ${describeRowError(row, localizer)}`,
    ),
    ...plan.warnings.map((row) => `Line ${row.lineNumber}: ${describeRowWarning(row, localizer)}`),
    ...plan.overlaps.map(
      ({ lineNumber, otherEntry: { date, start, end } }) =>
        `Line ${lineNumber}: overlaps ${date} ${start}–${end}`,
    ),
    ...(plan.duplicateCount > 0 ? [`Skipped duplicates: ${plan.duplicateCount}`] : []),
  ];
}

/** Imports `text` into an empty app. Throws where the app would refuse it or ask a question. */
export async function importCsvText(
  text: string,
  options: RenderOptions,
  localizer: Localizer,
): Promise<AppData> {
  const result = readCsv(text);
  if ('problem' in result) throw createProblemError(result.problem, localizer);
  const context = { data: EMPTY_APP_DATA, createId: randomUUID, now: new Date(), localizer };
  const plan = await planCsvImport(result.file, options.csvAnswers, context);
  if (plan.problem) throw createProblemError(plan.problem, localizer);

  for (const finding of listFindings(plan, localizer)) console.error(finding);
  if (plan.unreadableRows.length > 0 && !options.skipsUnreadableRows) {
    throw new Error(
      'Pass --skip-unreadable-rows to render the sheets without the unreadable rows.',
    );
  }
  return applyCsvImport(EMPTY_APP_DATA, plan);
}
