import fc from 'fast-check';

import { deleteEntry, saveEntry } from '@/domain/entryChanges';
import { getMonthIndex } from '@/domain/entryIndex';
import type { TimeEntry } from '@/models/timeEntry';
import { buildAppData, buildEntry, createTestId } from '@test/support/builders';

const change = fc.record({
  id: fc.integer({ min: 10, max: 15 }).map(createTestId),
  date: fc.constantFrom('2026-01-31', '2026-02-01', '2026-02-02', '2026-03-01'),
  isDeletion: fc.boolean(),
});

function listEntrySets(entries: TimeEntry[]) {
  return Object.fromEntries(
    [...getMonthIndex(entries)].map(([month, monthEntries]) => [month, new Set(monthEntries)]),
  );
}

describe('the month index', () => {
  it('equals a newly built index after any sequence of saves and deletions', () => {
    fc.assert(
      fc.property(fc.array(change, { maxLength: 30 }), (changes) => {
        const { timeEntries } = changes.reduce(
          (data, { id, date, isDeletion }) =>
            isDeletion ? deleteEntry(data, id) : saveEntry(data, buildEntry({ id, date })),
          buildAppData(),
        );

        expect(listEntrySets(timeEntries)).toEqual(listEntrySets([...timeEntries]));
      }),
      { seed: 20260312 },
    );
  });
});
