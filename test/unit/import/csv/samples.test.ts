import { buildMonthTimesheets } from '@/domain/timesheet';
import { appDataSchema, EMPTY_APP_DATA } from '@/models/appData';

import { importText, planText, readFixture } from './support';

describe.each([
  ['toggl.csv', { '2025-02': 550, '2025-03': 100 }],
  ['clockify-en.csv', { '2025-02': 725 }],
  ['clockify-de.csv', { '2025-02': 475 }],
  ['kimai.csv', { '2025-02': 800 }],
  ['spreadsheet.csv', { '2025-02': 1550 }],
])('%s', (fileName, expectedHours) => {
  const text = readFixture(fileName);
  const expectedSheets = Object.entries(expectedHours).map(([month, hours]) => [
    'Nordlicht Energie GmbH',
    month,
    hours,
  ]);

  it('shows the expected hours in the review', async () => {
    const { summaries } = await planText(text, { data: EMPTY_APP_DATA });
    expect(
      summaries.map((sheet) => [sheet.customer.name, sheet.month, sheet.importedHours]),
    ).toEqual(expectedSheets);
  });

  it('puts the expected hours on the sheets', async () => {
    const data = await importText(text, EMPTY_APP_DATA);
    const sheets = ['2025-02', '2025-03'].flatMap((month) => buildMonthTimesheets(data, month));
    expect(sheets.map((sheet) => [sheet.customer.name, sheet.month, sheet.totals.total])).toEqual(
      expectedSheets,
    );
  });

  it('has no open question and no unreadable row', async () => {
    const plan = await planText(text, { answers: {} });
    expect(plan).toMatchObject({ problem: undefined, unreadableRows: [] });
  });

  it('gives valid data', async () => {
    const data = await importText(text, EMPTY_APP_DATA);
    expect(appDataSchema.parse(data)).toEqual(data);
  });

  it('adds nothing when imported twice', async () => {
    const data = await importText(text, EMPTY_APP_DATA);
    expect(await importText(text, data)).toBe(data);
  });
});
