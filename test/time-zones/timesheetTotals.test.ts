import fc from 'fast-check';

import { padTwoDigits } from '@/domain/calendar';
import { sumBy } from '@/domain/collections';
import { formatMinuteOfDay } from '@/domain/localTime';
import { buildYearOverview } from '@/domain/periodHours';
import { buildMonthTimesheets } from '@/domain/timesheet';
import { ROUNDING_MINUTES } from '@/models/customer';
import { WORK_MODES } from '@/models/fields';
import { buildAppData, buildCustomer, buildEntry } from '@test/support/builders';

const PARAMETERS = { seed: 20261025, numRuns: 300 };

const entry = fc
  .record({
    day: fc.integer({ min: 1, max: 31 }),
    startMinute: fc.nat(720),
    workedMinutes: fc.integer({ min: 1, max: 600 }),
    breakMinutes: fc.nat(120),
    mode: fc.constantFrom(...WORK_MODES),
  })
  .map(({ day, startMinute, workedMinutes, breakMinutes, mode }) =>
    buildEntry({
      date: `2026-03-${padTwoDigits(day)}`,
      start: formatMinuteOfDay(startMinute),
      end: formatMinuteOfDay(startMinute + workedMinutes + breakMinutes),
      breakMinutes,
      mode,
    }),
  );

const marchData = fc
  .record({
    timeEntries: fc.array(entry, { minLength: 1, maxLength: 80, size: 'max' }),
    roundingMinutes: fc.constantFrom(...ROUNDING_MINUTES),
    roundingMode: fc.constantFrom('nearest', 'up'),
  })
  .map(({ timeEntries, ...terms }) =>
    buildAppData({ timeEntries, customers: [buildCustomer(terms)] }),
  );

const marchSheet = marchData.map((data) => ({
  data,
  ...buildMonthTimesheets(data, '2026-03')[0]!,
}));

it.each(['remote', 'onsite', 'total', 'breakMinutes'] as const)(
  'makes totals.%s the sum of the rows',
  (column) => {
    fc.assert(
      fc.property(marchSheet, ({ rows, totals }) => {
        expect(totals[column]).toBe(sumBy(rows, (row) => row.work?.[column] ?? 0));
      }),
      PARAMETERS,
    );
  },
);

it('makes the total the sum of both modes', () => {
  fc.assert(
    fc.property(marchSheet, ({ totals }) => {
      expect(totals.total).toBe(totals.remote + totals.onsite);
    }),
    PARAMETERS,
  );
});

it('puts each entry in exactly one row', () => {
  fc.assert(
    fc.property(marchSheet, ({ data, rows }) => {
      const rowIds = rows.flatMap((row) => row.entries.map(({ id }) => id));
      expect(rowIds.sort()).toEqual(data.timeEntries.map(({ id }) => id).sort());
    }),
    PARAMETERS,
  );
});

it("shows the sheet's total in the year overview", () => {
  fc.assert(
    fc.property(marchSheet, ({ data, totals }) => {
      expect(buildYearOverview(data, 2026).total).toBe(totals.total);
    }),
    PARAMETERS,
  );
});
