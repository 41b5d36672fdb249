import type { Language } from '@contracts/templateExtraction';

import type { Timesheet } from '@/domain/timesheet';
import { renderTimesheetWorkbook } from '@/export/timesheetWorkbook';
import { getLocalizer } from '@/locales/localizer';
import {
  findWorkbookRow,
  readWorkbookRows,
  readWorksheet,
  readWorksheetXml,
} from '@test/support/readWorkbook';

import { readRows, renderDocument } from './readHtml';
import {
  buildColumns,
  buildSheet,
  listDailyEntries,
  listNumberedWords,
  listOversizedDayEntries,
  signSheet,
} from './sheetFixtures';

function renderWorkbook(timesheet: Timesheet, language: Language = 'de'): Uint8Array {
  return renderTimesheetWorkbook(timesheet, getLocalizer(language));
}

// With the fixture's header, the days of March are rows 10 to 40, and the totals are row 41.
describe('cells', () => {
  const entry = { date: '2026-03-01', start: '18:00', end: '24:00', breakMinutes: 45 };

  it('hold dates, times and hours as formatted numbers', () => {
    expect(readWorksheet(renderWorkbook(buildSheet([entry])))).toMatchObject({
      A10: { t: 'n', v: 46082, z: 'dd\\.mm\\.yyyy' },
      C10: { t: 'n', v: 0.75, w: '18:00' },
      D10: { t: 'n', v: 1, w: '24:00' },
      E10: { t: 'n', w: '0:45' },
      F10: { t: 'n', v: 5.25 },
      H10: { t: 'n', v: 5.25, z: '0.00' },
    });
  });

  it('hold the totals as SUM formulas with cached values', () => {
    expect(readWorksheet(renderWorkbook(buildSheet([entry])))).toMatchObject({
      E41: { f: 'SUM(E10:E40)', w: '0:45' },
      F41: { f: 'SUM(F10:F40)', v: 5.25 },
      G41: { f: 'SUM(G10:G40)', v: 0 },
      H41: { f: 'SUM(H10:H40)', v: 5.25 },
    });
  });

  it('do not wrap a sum of breaks at 24 hours', () => {
    const sheet = buildSheet(listDailyEntries({ breakMinutes: 51 }).slice(0, 30));
    expect(findWorkbookRow(renderWorkbook(sheet), 'Summe')).toContain('25:30');
  });

  it.each(['<b>', '&', '=1+1', '_x000D_', 'A/B: "C"', 'Grüße 😀', 'one\ntwo', '__proto__'])(
    'keep the text %j',
    (description) => {
      const { I10: cell } = readWorksheet(renderWorkbook(buildSheet([{ ...entry, description }])));
      expect([cell.t, cell.v, cell.f]).toEqual(['s', description, undefined]);
    },
  );

  it('are shaded on weekends and holidays', () => {
    const worksheet = readWorksheet(
      renderWorkbook(buildSheet([{ date: '2026-05-04' }], { month: '2026-05' })),
    );
    const [holiday, saturday, monday] = ['A10', 'A11', 'A13'].map(
      (address) => worksheet[address].s.patternType,
    );
    expect({ holiday, saturday, monday }).toEqual({
      holiday: 'solid',
      saturday: 'solid',
      monday: 'none',
    });
  });
});

describe('the totals of the PDF and the Excel file', () => {
  // 7:50 remote on one day; 7:45 remote and 0:10 on-site on the next.
  const entries = [
    { date: '2026-03-10', end: '16:50' },
    { date: '2026-03-11', end: '16:45' },
    { date: '2026-03-11', start: '18:00', end: '18:10', mode: 'onsite' as const },
  ];

  it.each([
    [0, 'nearest', ['15.58', '0.17', '15.75']],
    [6, 'nearest', ['15.60', '0.20', '15.80']],
    [6, 'up', ['15.70', '0.20', '15.90']],
    [15, 'nearest', ['15.50', '0.25', '15.75']],
    [15, 'up', ['15.75', '0.25', '16.00']],
    [30, 'nearest', ['16.00', '0.00', '16.00']],
    [30, 'up', ['16.00', '0.50', '16.50']],
  ] as const)('agree at %i minutes, %s', (roundingMinutes, roundingMode, expected) => {
    const sheet = buildSheet(entries, { customer: { roundingMinutes, roundingMode } });
    expect(readRows(renderDocument(sheet, 'en').html, 'totals')[0]?.slice(5, 8)).toEqual(expected);
    expect(readWorkbookRows(renderWorkbook(sheet, 'en'))[40]?.slice(5, 8)).toEqual(expected);
  });
});

describe('a day that is higher than a row can be', () => {
  const entries = listOversizedDayEntries();
  const workbook = renderWorkbook(buildSheet(entries));

  it('keeps every word', () => {
    expect(listNumberedWords(readWorkbookRows(workbook).flat().join(' '))).toEqual(
      entries.flatMap(({ description }) => description.split(' ')),
    );
  });

  it("stays within Excel's row height of 409 points", () => {
    const heights = readWorksheet(workbook)['!rows']!.map((row) => row.hpt!);
    expect(Math.max(...heights)).toBeLessThanOrEqual(409);
  });

  it('has its hours in one row, besides the totals', () => {
    expect(
      readWorkbookRows(workbook)
        .filter((row) => row[7] === '10.00')
        .map(([label]) => label),
    ).toEqual(['31.03.2026', 'Summe']);
  });
});

describe('the worksheet', () => {
  it("follows a template's columns", () => {
    const sheet = buildSheet([{ description: 'API' }], {
      template: { columns: buildColumns('total', 'description', 'date') },
    });
    expect(findWorkbookRow(renderWorkbook(sheet), 'API')).toEqual(['8.00', 'API', '10.03.2026']);
  });

  it('has the total below a table without an hours column', () => {
    const sheet = buildSheet([{}], { template: { columns: buildColumns('description') } });
    expect(findWorkbookRow(renderWorkbook(sheet), 'Stunden gesamt')).toEqual([
      'Stunden gesamt',
      '8.00',
    ]);
  });

  it.each(['portrait', 'landscape'] as const)('prints on A4 %s, one page wide', (orientation) => {
    expect(
      readWorksheetXml(renderWorkbook(buildSheet([], { template: { orientation } }))),
    ).toContain(`<pageSetup paperSize="9" orientation="${orientation}" fitToWidth="1"`);
  });

  it('keeps the signature lines of a signed sheet empty', () => {
    const sheet = buildSheet([{}]);
    const rows = readWorkbookRows(renderWorkbook(signSheet(sheet)));
    expect(rows).toEqual(readWorkbookRows(renderWorkbook(sheet)));
    expect(rows.at(-1)).toContain('Ort, Datum, Unterschrift Auftraggeber');
  });

  it("is the same without Node's Buffer, as on the phone", () => {
    const sheet = buildSheet(listDailyEntries({ description: 'Grüße 😀' }));
    const { Buffer } = globalThis;
    let workbook: Uint8Array = new Uint8Array();
    Object.assign(globalThis, { Buffer: undefined });
    try {
      jest.isolateModules(() => {
        const isolated = jest.requireActual<typeof import('@/export/timesheetWorkbook')>(
          '@/export/timesheetWorkbook',
        );
        workbook = isolated.renderTimesheetWorkbook(sheet, getLocalizer('de'));
      });
    } finally {
      Object.assign(globalThis, { Buffer });
    }
    expect(readWorkbookRows(workbook)).toEqual(readWorkbookRows(renderWorkbook(sheet)));
  });
});
