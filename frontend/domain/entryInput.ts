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

function isFromAnotherTimeZone({ date, start, startUtcOffsetMinutes }: EntryInterval): boolean {
  if (startUtcOffsetMinutes === undefined) return false;
  const startMinute = convertToEpochMinute({
    date,
    time: start,
    utcOffsetMinutes: startUtcOffsetMinutes,
  });
  return convertToLocalTime(startMinute).utcOffsetMinutes !== startUtcOffsetMinutes;
}

type IntervalResult = { interval: EntryInterval } | { errors: EntryErrors };

function resolveInterval(typed: EntryInterval, original?: EntryInterval): IntervalResult {
  const sameDay = original?.date === typed.date ? original : undefined;
  const isStartKept = sameDay?.start === typed.start;
  const isEndKept = sameDay?.end === typed.end;
  // The device's offset must not be mixed with an offset from the zone that the user has left.
  if (sameDay && ((isStartKept && isEndKept) || isFromAnotherTimeZone(sameDay))) {
    const { startUtcOffsetMinutes, endUtcOffsetMinutes } = sameDay;
    return { interval: { ...typed, startUtcOffsetMinutes, endUtcOffsetMinutes } };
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
