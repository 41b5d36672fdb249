import {
  addEntries,
  createEntry,
  deleteEntry,
  listAffectedSheets,
  listOverlappingEntries,
  saveEntry,
  saveRun,
} from '@/domain/entryChanges';
import type { AppData } from '@/models/appData';
import {
  buildAppData,
  buildEntry,
  buildMonthSheet,
  buildOtherCustomerEntry,
  buildTimer,
  buildTwoCustomerData,
  createTestId,
  OTHER_CUSTOMER_ID,
  OTHER_PROJECT_ID,
} from '@test/support/builders';

import { NOW } from './support';

const entry = buildEntry();
const marchSheet = buildMonthSheet({ status: 'signed' });
const aprilSheet = buildMonthSheet({ month: '2026-04' });
const otherSheet = buildMonthSheet({ customerId: OTHER_CUSTOMER_ID, status: 'submitted' });
const data = buildTwoCustomerData({
  timeEntries: [entry],
  monthSheets: [marchSheet, aprilSheet, otherSheet],
  runningTimer: buildTimer('2026-03-11T09:00'),
});

describe('createEntry', () => {
  const id = createTestId(9);

  it('takes the customer from the project', () => {
    expect(createEntry(data, id, buildEntry({ projectId: OTHER_PROJECT_ID }), NOW).customerId).toBe(
      OTHER_CUSTOMER_ID,
    );
  });

  it('drops a blank description', () => {
    expect(
      createEntry(data, id, buildEntry({ description: ' \n' }), NOW).description,
    ).toBeUndefined();
  });

  it.each([
    ['an end before the start', { end: '08:00' }, /endNotAfterStart/],
    ['a break above the duration', { breakMinutes: 481 }, /breakTooLong/],
    ['a negative break', { breakMinutes: -1 }, /breakMinutes/],
    ['501 characters', { description: 'x'.repeat(501) }, /description/],
    [
      '26 hours',
      { start: '00:00', end: '24:00', startUtcOffsetMinutes: 120, endUtcOffsetMinutes: 0 },
      /longerThanDay/,
    ],
  ])('rejects %s', (_name, fields, expectedError) => {
    expect(() => createEntry(data, id, buildEntry(fields), NOW)).toThrow(expectedError);
  });
});

describe('sheet reset', () => {
  it.each<[string, (current: AppData) => AppData]>([
    ['adding', (current) => saveEntry(current, buildEntry())],
    ['editing', (current) => saveEntry(current, { ...entry, description: 'API' })],
    ['deleting', (current) => deleteEntry(current, entry.id)],
    ['saving a run', (current) => saveRun(current, [buildEntry()])],
    ['importing', (current) => addEntries(current, [buildEntry(), buildEntry()])],
  ])("resets only the entry's sheet on %s", (_name, update) => {
    expect(update(data).monthSheets).toEqual([aprilSheet, otherSheet]);
  });

  it('resets both months when an entry moves', () => {
    expect(saveEntry(data, { ...entry, date: '2026-04-02' }).monthSheets).toEqual([otherSheet]);
  });

  it("resets both customers' sheets when an entry changes its customer", () => {
    expect(saveEntry(data, buildOtherCustomerEntry({ id: entry.id })).monthSheets).toEqual([
      aprilSheet,
    ]);
  });

  it('changes nothing for an unchanged entry', () => {
    expect(saveEntry(data, { ...entry, updatedAt: NOW.toISOString() })).toBe(data);
  });

  it('does not warn about a recorded sheet', () => {
    expect(listAffectedSheets([buildMonthSheet({ status: 'recorded' })], [entry])).toEqual([]);
  });
});

describe('saving', () => {
  it('replaces an entry and keeps its createdAt', () => {
    const edited = { ...entry, end: '18:00', createdAt: NOW.toISOString() };
    expect(saveEntry(data, edited).timeEntries).toEqual([{ ...entry, end: '18:00' }]);
  });

  it('stores an entry once when it is saved twice', () => {
    expect(saveEntry(saveEntry(buildAppData(), entry), entry).timeEntries).toEqual([entry]);
  });

  it('clears the timer with the saved run', () => {
    expect(saveRun(data, [buildEntry()]).runningTimer).toBeNull();
  });

  it('stores a run once when it is saved twice', () => {
    expect(saveRun(saveRun(data, [buildEntry()]), [buildEntry()]).timeEntries).toHaveLength(2);
  });
});

describe('overlaps with 09:00–12:00 of another customer', () => {
  const stored = buildOtherCustomerEntry({ end: '12:00' });

  it.each([
    ['11:00', '13:00'],
    ['08:00', '09:01'],
    ['10:00', '11:00'],
    ['08:00', '13:00'],
  ])('include %s–%s', (start, end) => {
    expect(listOverlappingEntries([stored], buildEntry({ start, end }))).toEqual([stored]);
  });

  it.each([
    ['12:00', '13:00'],
    ['08:00', '09:00'],
  ])('exclude the touching %s–%s', (start, end) => {
    expect(listOverlappingEntries([stored], buildEntry({ start, end }))).toEqual([]);
  });

  it('exclude another day', () => {
    expect(listOverlappingEntries([stored], buildEntry({ date: '2026-03-11' }))).toEqual([]);
  });

  it('exclude the entry itself', () => {
    expect(listOverlappingEntries([stored], stored)).toEqual([]);
  });
});
