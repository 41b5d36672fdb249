import fc from 'fast-check';

import { sumBy } from '@/domain/collections';
import { createEntryTimesInput, resolveEntryTimes } from '@/domain/entryInput';
import { findEntryRuleViolation, getDurationMinutes, getWorkedMinutes } from '@/domain/entryTimes';
import { createRunInput, resolveRun } from '@/domain/runInput';
import { timeEntrySchema } from '@/models/timeEntry';
import { buildEntry, PROJECT_ID } from '@test/support/builders';

const PARAMETERS = { seed: 20260329, numRuns: 2000 };
const MINUTES_PER_DAY = 1440;

/** The clock changes of 2026 in Berlin, New York and Auckland, and a year boundary. */
const BOUNDARY_DATES = [
  '2026-03-29',
  '2026-10-25',
  '2026-03-08',
  '2026-11-01',
  '2026-04-05',
  '2026-09-27',
  '2027-01-01',
];

/** Full hours make times fall on midnight and on a clock change. */
function generateMinutes(maxMinutes: number) {
  return fc.oneof(
    fc.integer({ min: 1, max: maxMinutes }),
    fc.integer({ min: 1, max: maxMinutes / 60 }).map((hours) => hours * 60),
  );
}

const startMinute = fc
  .tuple(fc.constantFrom(...BOUNDARY_DATES), generateMinutes(3 * MINUTES_PER_DAY))
  .map(([date, minutes]) => Date.parse(`${date}T00:00`) / 60_000 - 2 * MINUTES_PER_DAY + minutes);

/** Each of `resumptions` is a pause followed by more work. */
function generateRun(maxPauseCount: number) {
  const minutes = generateMinutes(2 * MINUTES_PER_DAY);
  return fc.record({
    startMinute,
    workMinutes: minutes,
    resumptions: fc.array(fc.record({ pauseMinutes: minutes, workMinutes: minutes }), {
      maxLength: maxPauseCount,
    }),
  });
}

type Run = ReturnType<typeof generateRun> extends fc.Arbitrary<infer Value> ? Value : never;

function formatTimestamp(epochMinute: number): string {
  return new Date(epochMinute * 60_000).toISOString();
}

function splitRun(run: Run) {
  let minute = run.startMinute + run.workMinutes;
  const pauses = run.resumptions.map(({ pauseMinutes, workMinutes }) => {
    const pause = {
      startedAt: formatTimestamp(minute),
      endedAt: formatTimestamp(minute + pauseMinutes),
    };
    minute += pauseMinutes + workMinutes;
    return pause;
  });
  const timer = { projectId: PROJECT_ID, startedAt: formatTimestamp(run.startMinute), pauses };
  return resolveRun(createRunInput(timer, new Date(formatTimestamp(minute))), timer, false).parts;
}

function checkRuns(maxPauseCount: number, assertRun: (run: Run) => void) {
  fc.assert(fc.property(generateRun(maxPauseCount), assertRun), PARAMETERS);
}

it("preserves a run's duration", () => {
  checkRuns(0, (run) => {
    expect(sumBy(splitRun(run), getDurationMinutes)).toBe(run.workMinutes);
  });
});

it('preserves the worked time of a run with pauses', () => {
  checkRuns(3, (run) => {
    const expectedMinutes =
      run.workMinutes + sumBy(run.resumptions, ({ workMinutes }) => workMinutes);
    expect(sumBy(splitRun(run), getWorkedMinutes)).toBe(expectedMinutes);
  });
});

it('yields only valid entries', () => {
  checkRuns(3, (run) => {
    const entries = splitRun(run).map((part) => timeEntrySchema.parse(buildEntry(part)));
    expect(entries.filter(findEntryRuleViolation)).toEqual([]);
  });
});

it('yields at most one entry a day, in order', () => {
  checkRuns(3, (run) => {
    const dates = splitRun(run).map((part) => part.date);
    expect(dates).toEqual([...new Set(dates)].sort());
  });
});

it('yields entries that pass through the edit form unchanged', () => {
  checkRuns(3, (run) => {
    const parts = splitRun(run);
    expect(
      parts.map((part) => resolveEntryTimes(createEntryTimesInput(part), true, part).times),
    ).toEqual(parts);
  });
});
