import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { applyCsvImport } from '@/import/csv/applyCsvImport';
import { planCsvImport, type CsvAnswers } from '@/import/csv/planCsvImport';
import { readCsv } from '@/import/csv/readCsv';
import { getLocalizer } from '@/locales/localizer';
import type { AppData } from '@/models/appData';
import { buildAppData, createTestId, CUSTOMER_ID } from '@test/support/builders';

interface PlanOptions {
  data?: AppData;
  answers?: CsvAnswers;
  onProgress?: (fraction: number) => void;
}

let nextIdNumber = 1_000_000;

export function readFixture(name: string): string {
  return readFileSync(join(__dirname, '../../../fixtures', name), 'utf8');
}

/** One semicolon-separated row per argument, below a header. */
export function buildCsv(...rows: Record<string, string>[]): string {
  const fullRows = rows.map((row) => ({ Date: '2025-02-17', Start: '9:00', End: '17:00', ...row }));
  return [Object.keys(fullRows[0]!), ...fullRows.map(Object.values)]
    .map((cells) => cells.join(';'))
    .join('\n');
}

export function getReadProblem(text: string) {
  const result = readCsv(text);
  return 'problem' in result ? result.problem : undefined;
}

/** By default, rows without a customer go to the customer of `buildAppData`. */
export function planText(text: string, options: PlanOptions = {}) {
  const { data = buildAppData(), answers = { customer: { id: CUSTOMER_ID } } } = options;
  const result = readCsv(text);
  if ('problem' in result) throw new Error(`readCsv refused the text: ${result.problem.code}`);
  return planCsvImport(result.file, answers, {
    data,
    createId: () => createTestId(nextIdNumber++),
    now: new Date('2026-03-12T10:00:00Z'),
    localizer: getLocalizer('en'),
    onProgress: options.onProgress,
  });
}

export async function importText(text: string, data: AppData): Promise<AppData> {
  return applyCsvImport(data, await planText(text, { data }));
}

/** Lists the entries as `2025-02-17 09:00-17:00`, then the unreadable rows as `2: invalidDate`. */
export async function listOutcomes(text: string, options?: PlanOptions): Promise<string[]> {
  const plan = await planText(text, options);
  return [
    ...plan.entries.map(({ date, start, end }) => `${date} ${start}-${end}`),
    ...plan.unreadableRows.map(({ lineNumber, code }) => `${lineNumber}: ${code}`),
  ];
}
