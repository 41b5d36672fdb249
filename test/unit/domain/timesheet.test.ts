import { getWorkedMinutes } from '@/domain/entryTimes';
import { buildMonthTimesheets, buildTimesheet } from '@/domain/timesheet';
import {
  buildAppData,
  buildCustomer,
  buildEntry,
  buildMonthSheet,
  buildOtherCustomerEntry,
  buildProject,
  buildSettings,
  buildTwoCustomerData,
  CUSTOMER_ID,
  OTHER_CUSTOMER_ID,
} from '@test/support/builders';

import { buildMarchSheet, buildSheetOf } from './support';

const MARCH_10_INDEX = 9;

describe('day rows', () => {
  const morning = buildEntry({ end: '12:00', description: 'API' });
  const afternoon = buildEntry({
    start: '13:00',
    breakMinutes: 30,
    mode: 'onsite',
    description: 'Abnahme',
  });

  it.each([
    ['2025-02', 28],
    ['2028-02', 29],
    ['2026-04', 30],
    ['2026-10', 31],
  ])('of %s number %i', (month, rowCount) => {
    expect(buildTimesheet(buildAppData(), { customerId: CUSTOMER_ID, month }).rows).toHaveLength(
      rowCount,
    );
  });

  it('are blank without entries', () => {
    expect(
      buildSheetOf(morning)
        .rows.filter((row) => row.work)
        .map((row) => row.date),
    ).toEqual(['2026-03-10']);
  });

  it('show the earliest start, the latest end, the breaks and the hours by mode', () => {
    expect(buildSheetOf(afternoon, morning).rows[MARCH_10_INDEX]?.work).toMatchObject({
      start: '09:00',
      end: '17:00',
      breakMinutes: 30,
      remote: 300,
      onsite: 350,
      total: 650,
    });
  });

  it('take the latest end from an entry that encloses a later one', () => {
    const sheet = buildSheetOf(buildEntry(), buildEntry({ start: '10:00', end: '11:00' }));
    expect(sheet.rows[MARCH_10_INDEX]?.work?.end).toBe('17:00');
  });

  it('list each interval before its description', () => {
    expect(buildSheetOf(afternoon, morning).rows[MARCH_10_INDEX]?.work?.description).toBe(
      '09:00–12:00 API; 13:00–17:00 Abnahme',
    );
  });

  it('show only the description of a single entry', () => {
    expect(buildSheetOf(morning).rows[MARCH_10_INDEX]?.work?.description).toBe('API');
  });

  it('mark Saturdays and Sundays', () => {
    const weekendDays = buildSheetOf().rows.flatMap((row, index) =>
      row.isWeekend ? index + 1 : [],
    );
    expect(weekendDays).toEqual([1, 7, 8, 14, 15, 21, 22, 28, 29]);
  });

  it('name a state holiday without changing its hours', () => {
    const data = buildAppData({
      settings: buildSettings({ federalState: 'BE' }),
      timeEntries: [buildEntry({ date: '2026-03-08' })],
    });
    expect(buildMarchSheet(data).rows[7]).toMatchObject({
      holiday: 'WELTFRAUENTAG',
      work: { total: 800 },
    });
  });
});

describe('figures', () => {
  const threeShortDays = ['02', '03', '04'].map((day) =>
    buildEntry({ date: `2026-03-${day}`, end: '09:20' }),
  );
  const threeShortEntries = ['09', '10', '11'].map((hour) =>
    buildEntry({ start: `${hour}:00`, end: `${hour}:20` }),
  );

  it('never count worked minutes below zero', () => {
    expect(getWorkedMinutes(buildEntry({ end: '09:10', breakMinutes: 30 }))).toBe(0);
  });

  it("convert a day's minutes once", () => {
    expect(buildSheetOf(...threeShortEntries).totals.total).toBe(100);
  });

  it('sum the printed cells', () => {
    expect(buildSheetOf(...threeShortDays).totals.total).toBe(99);
  });

  it('flag a total that differs from the exact minutes', () => {
    expect(buildSheetOf(...threeShortDays).hasRoundingDifference).toBe(true);
  });

  it('do not flag an exact total', () => {
    expect(buildSheetOf(...threeShortEntries).hasRoundingDifference).toBe(false);
  });

  it('do not wrap at 24 hours', () => {
    const entries = threeShortDays.map(({ date }) =>
      buildEntry({ date, start: '00:00', end: '24:00', breakMinutes: 510 }),
    );
    expect(buildSheetOf(...entries).totals).toMatchObject({ breakMinutes: 1530, total: 4650 });
  });

  it('exclude other customers and months', () => {
    const timeEntries = [
      buildEntry(),
      buildOtherCustomerEntry(),
      buildEntry({ date: '2026-04-01' }),
    ];
    expect(buildMarchSheet(buildTwoCustomerData({ timeEntries })).totals.total).toBe(800);
  });

  it("read an entry's stored offsets, not the device's zone", () => {
    const entry = buildEntry({
      date: '2026-03-08',
      start: '01:00',
      end: '04:00',
      startUtcOffsetMinutes: -300,
      endUtcOffsetMinutes: -240,
    });
    expect(buildSheetOf(entry).totals.total).toBe(200);
  });
});

describe("a month's sheets", () => {
  it('omit a customer without entries', () => {
    const sheets = buildMonthTimesheets(
      buildTwoCustomerData({ timeEntries: [buildEntry()] }),
      '2026-03',
    );
    expect(sheets.map((sheet) => sheet.customer.id)).toEqual([CUSTOMER_ID]);
  });

  it('include an exported sheet without entries', () => {
    const data = buildTwoCustomerData({
      monthSheets: [buildMonthSheet({ customerId: OTHER_CUSTOMER_ID })],
    });
    expect(buildMonthTimesheets(data, '2026-03').map((sheet) => sheet.customer.id)).toEqual([
      OTHER_CUSTOMER_ID,
    ]);
  });

  it('keep archived customers and projects', () => {
    const data = buildAppData({
      customers: [buildCustomer({ archived: true })],
      projects: [buildProject({ archived: true })],
      timeEntries: [buildEntry()],
    });
    expect(buildMonthTimesheets(data, '2026-03')).toMatchObject([
      { projectNames: ['Kundenportal'], totals: { total: 800 } },
    ]);
  });
});
