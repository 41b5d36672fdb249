import { prefillEntry } from '@/domain/entryPrefill';
import { EMPTY_APP_DATA } from '@/models/appData';
import {
  buildAppData,
  buildEntry,
  buildProject,
  buildTwoCustomerData,
  CUSTOMER_ID,
  OTHER_CUSTOMER_ID,
  OTHER_PROJECT_ID,
  PROJECT_ID,
} from '@test/support/builders';

const latestTimes = { start: '08:00', end: '15:00', breakMinutes: 45, breakAuto: false };
const data = buildTwoCustomerData({
  timeEntries: [
    buildEntry({ ...latestTimes, mode: 'onsite', description: 'API' }),
    buildEntry({ date: '2026-03-02' }),
  ],
});

it('proposes nothing without a project', () => {
  expect(prefillEntry(EMPTY_APP_DATA, '2026-03-11')).toBeUndefined();
});

it('proposes 09:00–17:00 without an earlier entry', () => {
  expect(prefillEntry(buildAppData(), '2026-03-11')).toMatchObject({
    start: '09:00',
    end: '17:00',
  });
});

it("repeats the latest entry's project, times and mode", () => {
  expect(prefillEntry(data, '2026-03-11')).toEqual({
    ...latestTimes,
    date: '2026-03-11',
    projectId: PROJECT_ID,
    mode: 'onsite',
  });
});

it("proposes the following hour on the latest entry's day", () => {
  expect(prefillEntry(data, '2026-03-10')).toMatchObject({
    start: '15:00',
    end: '16:00',
    breakMinutes: 0,
  });
});

it('never proposes an end after 24:00', () => {
  expect(
    prefillEntry(buildAppData({ timeEntries: [buildEntry({ end: '23:30' })] }), '2026-03-10')?.end,
  ).toBe('23:30');
});

it("proposes the requested customer's project", () => {
  expect(prefillEntry(data, '2026-03-11', OTHER_CUSTOMER_ID)?.projectId).toBe(OTHER_PROJECT_ID);
});

it('falls back to an archived project of the requested customer', () => {
  const archivedData = buildAppData({ projects: [buildProject({ archived: true })] });
  expect(prefillEntry(archivedData, '2026-03-11', CUSTOMER_ID)?.projectId).toBe(PROJECT_ID);
});
