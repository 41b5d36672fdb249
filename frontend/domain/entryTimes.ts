import type { EntryInterval, EntryTimes } from '@/models/timeEntry';

import { parseMinuteOfDay } from './localTime';

/** The day on which daylight saving time ends has 25 hours. */
const MAX_DURATION_MINUTES = 25 * 60;

/** Returns the real elapsed time. It does not depend on the device's time zone. */
export function getDurationMinutes(interval: EntryInterval): number {
  const { startUtcOffsetMinutes: startOffset, endUtcOffsetMinutes: endOffset } = interval;
  const clockChange =
    startOffset === undefined || endOffset === undefined ? 0 : endOffset - startOffset;
  return parseMinuteOfDay(interval.end) - parseMinuteOfDay(interval.start) - clockChange;
}

export function getWorkedMinutes(times: EntryTimes): number {
  return Math.max(0, getDurationMinutes(times) - times.breakMinutes);
}

export type EntryRuleViolation =
  | { field: 'end'; code: 'endNotAfterStart' | 'longerThanDay' }
  | { field: 'breakMinutes'; code: 'breakTooLong' };

export function findEntryRuleViolation(times: EntryTimes): EntryRuleViolation | undefined {
  const durationMinutes = getDurationMinutes(times);
  if (durationMinutes <= 0) return { field: 'end', code: 'endNotAfterStart' };
  if (durationMinutes > MAX_DURATION_MINUTES) return { field: 'end', code: 'longerThanDay' };
  if (times.breakMinutes > durationMinutes) return { field: 'breakMinutes', code: 'breakTooLong' };
  return undefined;
}

/** Returns the minutes from the start of `first` to the start of `second`, on the same day. */
function getStartDistanceMinutes(first: EntryInterval, second: EntryInterval): number {
  return getDurationMinutes({
    date: first.date,
    start: first.start,
    end: second.start,
    startUtcOffsetMinutes: first.startUtcOffsetMinutes,
    endUtcOffsetMinutes: second.startUtcOffsetMinutes,
  });
}

/** Orders intervals from the earliest start to the latest. */
export function compareByStart(first: EntryInterval, second: EntryInterval): number {
  if (first.date !== second.date) return first.date < second.date ? -1 : 1;
  return getStartDistanceMinutes(second, first);
}

/** Intervals that only touch do not overlap. */
export function isOverlapping(first: EntryInterval, second: EntryInterval): boolean {
  if (first.date !== second.date) return false;
  const distanceMinutes = getStartDistanceMinutes(first, second);
  return (
    distanceMinutes < getDurationMinutes(first) && -distanceMinutes < getDurationMinutes(second)
  );
}
