/** Turns the Entry edit form's input into the times of an entry. */
import type { EntryInterval, EntryTimes } from '@/models/timeEntry';

import { applyBreak, type BreakErrorCode } from './breaks';
import { findEntryRuleViolation } from './entryTimes';
import {
  convertToEpochMinute,
  convertToLocalTime,
  normalizeEndTime,
  resolveLocalTime,
} from './localTime';

export interface EntryTimesInput {
  date: string;
  start: string;
  end: string;
  breakText: string;
}

export interface EntryErrors {
  start?: 'timeDoesNotExist';
  end?: 'timeDoesNotExist' | 'endNotAfterStart' | 'longerThanDay';
  breakText?: BreakErrorCode;
}

export interface EntryTimesResult {
  /** Absent if there are errors. */
  times?: EntryTimes;
  errors: EntryErrors;
}

export function createEntryTimesInput(times: EntryTimes): EntryTimesInput {
  const { date, start, end, breakAuto, breakMinutes } = times;
  return { date, start, end, breakText: breakAuto ? '' : String(breakMinutes) };
}

/** By this time of day the clocks have changed, on a day on which they do. */
const CLOCK_CHANGE_END = '03:00';

function isForeignOffset(date: string, time: string, utcOffsetMinutes?: number): boolean {
  if (utcOffsetMinutes === undefined) return false;
  const epochMinute = convertToEpochMinute({ date, time, utcOffsetMinutes });
  return convertToLocalTime(epochMinute).utcOffsetMinutes !== utcOffsetMinutes;
}

function isFromAnotherTimeZone(interval: EntryInterval): boolean {
  return (
    isForeignOffset(interval.date, interval.start, interval.startUtcOffsetMinutes) ||
    isForeignOffset(interval.date, interval.end, interval.endUtcOffsetMinutes)
  );
}

/** The zone of `original` is unknown, so an edited time takes one of its two stored offsets. */
function applyStoredOffsets(typed: EntryInterval, original: EntryInterval): EntryInterval {
  const { startUtcOffsetMinutes: startOffset, endUtcOffsetMinutes: endOffset } = original;
  const getOffset = (time: string) => (time < CLOCK_CHANGE_END ? startOffset : endOffset);
  return {
    ...typed,
    startUtcOffsetMinutes: typed.start === original.start ? startOffset : getOffset(typed.start),
    endUtcOffsetMinutes: typed.end === original.end ? endOffset : getOffset(typed.end),
  };
}

type IntervalResult = { interval: EntryInterval } | { errors: EntryErrors };

function resolveInterval(typed: EntryInterval, original?: EntryInterval): IntervalResult {
  const sameDay = original?.date === typed.date ? original : undefined;
  const isStartKept = sameDay?.start === typed.start;
  const isEndKept = sameDay?.end === typed.end;
  // The device's offset must not be mixed with an offset from the zone that the user has left.
  if (sameDay && ((isStartKept && isEndKept) || isFromAnotherTimeZone(sameDay))) {
    return { interval: applyStoredOffsets(typed, sameDay) };
  }

  const startUtcOffsetMinutes =
    (isStartKept ? sameDay.startUtcOffsetMinutes : undefined) ??
    resolveLocalTime(typed.date, typed.start)?.utcOffsetMinutes;
  const endUtcOffsetMinutes =
    (isEndKept ? sameDay.endUtcOffsetMinutes : undefined) ??
    resolveLocalTime(typed.date, typed.end)?.utcOffsetMinutes;
  if (startUtcOffsetMinutes === undefined) return { errors: { start: 'timeDoesNotExist' } };
  if (endUtcOffsetMinutes === undefined) return { errors: { end: 'timeDoesNotExist' } };
  return { interval: { ...typed, startUtcOffsetMinutes, endUtcOffsetMinutes } };
}

/** `original` is the entry being edited. Its automatic break stays automatic until one is typed. */
export function resolveEntryTimes(
  input: EntryTimesInput,
  autoBreak: boolean,
  original?: EntryTimes,
): EntryTimesResult {
  const typed = { date: input.date, start: input.start, end: normalizeEndTime(input.end) };
  const resolved = resolveInterval(typed, original);
  if ('errors' in resolved) return resolved;

  const { interval } = resolved;
  const violation = findEntryRuleViolation({ ...interval, breakMinutes: 0, breakAuto: false });
  if (violation?.field === 'end') return { errors: { end: violation.code } };

  const result = applyBreak([interval], input.breakText, autoBreak || original?.breakAuto === true);
  return 'parts' in result
    ? { times: result.parts[0], errors: {} }
    : { errors: { breakText: result.errorCode } };
}
