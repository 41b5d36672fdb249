import { checkMonth } from '@/domain/monthCheck';
import type { RunningTimer } from '@/models/runningTimer';
import type { TimeEntry } from '@/models/timeEntry';
import {
  buildEntry,
  buildOtherCustomerEntry,
  buildTimer,
  buildTwoCustomerData,
  OTHER_PROJECT_ID,
} from '@test/support/builders';

import { buildMarchSheet } from './support';

const AUTOMATIC_BREAK = { breakMinutes: 30, breakAuto: true };

function checkMarch(timeEntries: TimeEntry[], runningTimer: RunningTimer | null = null) {
  const data = buildTwoCustomerData({ timeEntries, runningTimer });
  return checkMonth(data, buildMarchSheet(data), '2026-04');
}

it('reports nothing for an ordinary day', () => {
  expect(
    checkMarch([buildEntry(AUTOMATIC_BREAK), buildEntry({ start: '17:00', end: '18:00' })]),
  ).toEqual([]);
});

it('reports an overlapping pair once', () => {
  const [entry, other] = [buildEntry({ end: '12:00' }), buildEntry({ start: '11:00' })];
  expect(checkMarch([other, entry])).toEqual([{ kind: 'overlap', entry, other }]);
});

it("reports an overlap with another customer's entry", () => {
  const [entry, other] = [buildEntry(), buildOtherCustomerEntry({ start: '08:00' })];
  expect(checkMarch([other, entry])).toEqual([{ kind: 'overlap', entry, other }]);
});

it("reports the shorter entry's automatic break as surplus", () => {
  const entry = buildEntry({ end: '11:00', ...AUTOMATIC_BREAK });
  expect(checkMarch([entry, buildEntry({ start: '12:00', ...AUTOMATIC_BREAK })])).toEqual([
    { kind: 'surplusBreak', entry },
  ]);
});

it('reports an entry that its automatic break reduced to zero', () => {
  const entry = buildEntry({ end: '09:30', ...AUTOMATIC_BREAK });
  expect(checkMarch([entry])).toEqual([{ kind: 'zeroWorked', entry }]);
});

it('reports a day above 12 hours', () => {
  const entry = buildEntry();
  expect(checkMarch([entry, buildEntry({ start: '17:00', end: '21:01' })])).toEqual([
    { kind: 'longDay', entry, workedMinutes: 721 },
  ]);
});

it('accepts a day of exactly 12 hours', () => {
  expect(checkMarch([buildEntry({ end: '21:00' })])).toEqual([]);
});

it('reports a timer that has run since this month', () => {
  expect(checkMarch([], buildTimer('2026-03-31T23:00'))).toEqual([{ kind: 'timerRunning' }]);
});

it('ignores a timer that started after the month', () => {
  expect(checkMarch([], buildTimer('2026-04-01T00:30'))).toEqual([]);
});

it("ignores another customer's timer", () => {
  expect(checkMarch([], buildTimer('2026-03-31T09:00', { projectId: OTHER_PROJECT_ID }))).toEqual(
    [],
  );
});
