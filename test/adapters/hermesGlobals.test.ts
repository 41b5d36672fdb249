/** Runs the libraries that probe their environment, without the globals that Hermes lacks. */
import { buildSheet } from '@test/unit/export/sheetFixtures';

/** Loads modules afresh in `operation`, because the libraries probe their globals on load. */
function runWithoutNodeGlobals<Result>(operation: () => Result): Result {
  const members: [object, string][] = [
    [globalThis, 'Buffer'],
    [process, 'versions'],
    [Intl, 'PluralRules'],
  ];
  const descriptors = members.map(([owner, key]) => Object.getOwnPropertyDescriptor(owner, key)!);
  jest.resetModules();
  for (const [owner, key] of members) Reflect.deleteProperty(owner, key);
  try {
    return operation();
  } finally {
    members.forEach(([owner, key], index) =>
      Object.defineProperty(owner, key, descriptors[index]!),
    );
  }
}

it.each([
  ['de', 0, '0 Kunden'],
  ['de', 1, '1 Kunde'],
  ['en', 1, '1 customer'],
  ['en', 2, '2 customers'],
])('selects the %s plural form for %i', (language, count, expectedText) => {
  const text = runWithoutNodeGlobals(() => {
    const { getLocalizer } = jest.requireActual('@/locales/localizer');
    return getLocalizer(language).t('backup.counts.customers', { count, text: count });
  });
  expect(text).toBe(expectedText);
});

it("parses CSV with papaparse's browser build, which Metro selects", () => {
  const records = runWithoutNodeGlobals(() => {
    jest.doMock('papaparse', () => jest.requireActual('papaparse/papaparse.min.js'));
    return jest.requireActual('@/import/csv/records').parseRecords('Müller;"a;b"', ';');
  });
  expect(records).toMatchObject([{ cells: ['Müller', 'a;b'] }]);
});

it('writes a workbook with non-ASCII text', () => {
  const description = 'Prüfung – 5 € 🚀';
  const timesheet = buildSheet([{ date: '2026-03-02', description }]);
  const bytes = runWithoutNodeGlobals(() => {
    const { getLocalizer } = jest.requireActual('@/locales/localizer');
    const { renderTimesheetWorkbook } = jest.requireActual('@/export/timesheetWorkbook');
    return renderTimesheetWorkbook(timesheet, getLocalizer('de'));
  });
  jest.resetModules();
  const { readWorkbookRows } = jest.requireActual('@test/support/readWorkbook');
  expect(readWorkbookRows(bytes).flat()).toContain(description);
});
