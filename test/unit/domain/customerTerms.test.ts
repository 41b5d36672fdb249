import { updateCustomer } from '@/domain/customers';
import { convertToPersonDays } from '@/domain/hours';
import { resetSheets, setSheetStatus } from '@/domain/status';
import type { Customer } from '@/models/customer';
import type { TimeEntry } from '@/models/timeEntry';
import { buildAppData, buildCustomer, buildEntry, CUSTOMER_ID } from '@test/support/builders';

import { buildMarchSheet, MARCH_KEY, NOW } from './support';

const ROUND_UP_30 = { roundingMinutes: 30, roundingMode: 'up' } as const;

function buildData(terms: Partial<Customer>, ...timeEntries: TimeEntry[]) {
  return buildAppData({ customers: [buildCustomer(terms)], timeEntries });
}

describe('rounding', () => {
  it.each([
    ['07:50', 0, 'up', 783],
    ['07:50', 15, 'nearest', 775],
    ['07:50', 15, 'up', 800],
    ['07:45', 30, 'nearest', 800],
    ['07:45', 15, 'up', 775],
    ['07:50', 6, 'nearest', 780],
    ['07:50', 6, 'up', 790],
  ] as const)(
    'bills %s at %i minutes %s as %i hundredths',
    (end, roundingMinutes, roundingMode, expectedTotal) => {
      const data = buildData(
        { roundingMinutes, roundingMode },
        buildEntry({ start: '00:00', end }),
      );
      expect(buildMarchSheet(data).totals.total).toBe(expectedTotal);
    },
  );

  it('applies to each mode separately', () => {
    const data = buildData(
      ROUND_UP_30,
      buildEntry({ end: '09:10' }),
      buildEntry({ start: '10:00', end: '10:10', mode: 'onsite' }),
    );
    expect(buildMarchSheet(data).totals).toMatchObject({ remote: 50, onsite: 50, total: 100 });
  });

  it('applies to the day, not to each entry', () => {
    const data = buildData(
      ROUND_UP_30,
      buildEntry({ end: '09:10' }),
      buildEntry({ start: '10:00', end: '10:10' }),
    );
    expect(buildMarchSheet(data).totals.total).toBe(50);
  });

  it('keeps the real times', () => {
    const data = buildData(ROUND_UP_30, buildEntry({ end: '09:10' }));
    expect(buildMarchSheet(data).rows[9]?.work).toMatchObject({ start: '09:00', end: '09:10' });
  });
});

describe('stored terms', () => {
  const exportedData = setSheetStatus(
    buildData(ROUND_UP_30, buildEntry({ end: '09:10' })),
    MARCH_KEY,
    'exported',
    NOW,
  );
  const changedData = updateCustomer(exportedData, CUSTOMER_ID, { roundingMinutes: 0 });

  it('protect an exported sheet from a later change', () => {
    expect(buildMarchSheet(changedData).totals.total).toBe(50);
  });

  it('stay through later status moves', () => {
    expect(
      buildMarchSheet(setSheetStatus(changedData, MARCH_KEY, 'signed', NOW)).totals.total,
    ).toBe(50);
  });

  it('are replaced by the current terms after a reset', () => {
    expect(buildMarchSheet(resetSheets(changedData, [MARCH_KEY])).totals.total).toBe(17);
  });
});

describe('person-days', () => {
  it.each([
    [10450, 8, 1306],
    [4, 8, 1],
    [15400, 7.7, 2000],
    [14750, 7.375, 2000],
  ])('convert %i hundredths at %f hours to %i', (hundredths, hours, expected) => {
    expect(convertToPersonDays(hundredths, hours)).toBe(expected);
  });

  it('are part of the totals with hoursPerPersonDay', () => {
    expect(
      buildMarchSheet(buildData({ hoursPerPersonDay: 8 }, buildEntry())).totals.personDays,
    ).toBe(100);
  });

  it('are absent by default', () => {
    expect(buildMarchSheet(buildData({}, buildEntry())).totals.personDays).toBeUndefined();
  });
});
