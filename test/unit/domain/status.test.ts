import { listPendingSheets } from '@/domain/pendingSheets';
import {
  advanceSheetStatus,
  getMonthSheet,
  isSkippingStep,
  resetSheets,
  setSheetStatus,
} from '@/domain/status';
import { buildAppData, buildEntry, buildMonthSheet } from '@test/support/builders';

import { MARCH_KEY, NOW } from './support';

describe('status moves', () => {
  it('start at recorded', () => {
    expect(getMonthSheet([], MARCH_KEY).status).toBe('recorded');
  });

  it.each(['exported', 'signed', 'submitted'] as const)('store the time of %s', (status) => {
    expect(advanceSheetStatus(buildAppData(), MARCH_KEY, status, NOW).monthSheets).toMatchObject([
      { status, [`${status}At`]: NOW.toISOString() },
    ]);
  });

  it.each(['exported', 'signed', 'submitted'] as const)(
    'leave a sheet %s when it is exported again',
    (status) => {
      const data = buildAppData({ monthSheets: [buildMonthSheet({ status })] });
      expect(advanceSheetStatus(data, MARCH_KEY, 'exported', NOW)).toBe(data);
    },
  );

  it('clear submittedAt when a submitted sheet is marked signed', () => {
    const data = setSheetStatus(buildAppData(), MARCH_KEY, 'submitted', NOW);
    expect(setSheetStatus(data, MARCH_KEY, 'signed', NOW).monthSheets).toMatchObject([
      { status: 'signed', submittedAt: undefined },
    ]);
  });

  it.each([
    ['recorded', 'exported', false],
    ['recorded', 'signed', true],
    ['recorded', 'submitted', true],
    ['exported', 'signed', false],
    ['exported', 'submitted', true],
    ['signed', 'submitted', false],
  ] as const)('from %s to %s skip a step: %s', (from, to, expected) => {
    expect(isSkippingStep(from, to)).toBe(expected);
  });

  it('are undone by a reset, with their timestamps and terms', () => {
    const data = resetSheets(setSheetStatus(buildAppData(), MARCH_KEY, 'signed', NOW), [MARCH_KEY]);
    expect(getMonthSheet(data.monthSheets, MARCH_KEY)).toEqual({
      ...MARCH_KEY,
      status: 'recorded',
    });
  });
});

describe('pending sheets', () => {
  it('are those of past months, newest first', () => {
    const timeEntries = ['2026-01-05', '2026-03-05', '2026-03-06', '2026-04-01'].map((date) =>
      buildEntry({ date }),
    );
    const sheets = listPendingSheets({ timeEntries, monthSheets: [] }, '2026-04');
    expect(sheets.map((sheet) => sheet.month)).toEqual(['2026-03', '2026-01']);
  });

  it('exclude a submitted sheet', () => {
    const monthSheets = [buildMonthSheet({ status: 'submitted' })];
    expect(listPendingSheets({ timeEntries: [buildEntry()], monthSheets }, '2026-04')).toEqual([]);
  });

  it('include an exported sheet without entries', () => {
    expect(
      listPendingSheets({ timeEntries: [], monthSheets: [buildMonthSheet()] }, '2026-04'),
    ).toEqual([MARCH_KEY]);
  });
});
