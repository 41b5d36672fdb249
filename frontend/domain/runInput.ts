/** Turns the Stop sheet's input into the times of the entries to save. */
import type { RunningTimer } from '@/models/runningTimer';
import type { EntryTimes } from '@/models/timeEntry';

import { applyBreak, type BreakErrorCode } from './breaks';
import { shiftDate } from './calendar';
import {
  convertToLocalEndTime,
  convertToLocalTime,
  getEpochMinute,
  normalizeEndTime,
  resolveEpochMinute,
  type TimeInput,
} from './localTime';
import { splitAtMidnight } from './midnightSplit';
import { getElapsedSeconds, getRunEnd, listPauseRanges } from './timer';

const FORGOTTEN_TIMER_SECONDS = 12 * 3600;

export interface RunInput {
  start: TimeInput;
  end: TimeInput;
  /** Null until the user edits the field: the break then follows the timer's pauses. */
  breakText: string | null;
}

export interface RunErrors {
  start?: 'timeDoesNotExist';
  end?: 'timeDoesNotExist' | 'endNotAfterStart' | 'onlyPause';
  breakText?: BreakErrorCode;
}

export interface RunResult {
  /** Empty if there are errors. */
  parts: EntryTimes[];
  errors: RunErrors;
}

export function isClockBeforeStart(timer: RunningTimer, now: Date): boolean {
  return now.getTime() < Date.parse(timer.startedAt);
}

export function isProbablyForgotten(timer: RunningTimer, now: Date): boolean {
  return getElapsedSeconds(timer, now) > FORGOTTEN_TIMER_SECONDS;
}

/** A run lasts at least one minute. With the clock set back, the user must enter the times. */
export function createRunInput(timer: RunningTimer, stoppedAt: Date): RunInput {
  if (isClockBeforeStart(timer, stoppedAt)) {
    const now = convertToLocalTime(getEpochMinute(stoppedAt));
    return { start: now, end: now, breakText: null };
  }
  const start = getEpochMinute(new Date(timer.startedAt));
  const end = Math.max(start + 1, getEpochMinute(getRunEnd(timer, stoppedAt)));
  return { start: convertToLocalTime(start), end: convertToLocalEndTime(end), breakText: null };
}

/**
 * A picked end of 00:00 means 24:00 on the start's day. On a later day it is that day's first
 * minute, which shows as 24:00 of the day before.
 */
export function createEndInput(startDate: string, date: string, time: string): TimeInput {
  const isLaterMidnight = time === '00:00' && date > startDate;
  return { date: isLaterMidnight ? shiftDate(date, -1) : date, time: normalizeEndTime(time) };
}

export function resolveRun(input: RunInput, timer: RunningTimer, autoBreak: boolean): RunResult {
  const start = resolveEpochMinute(input.start);
  const end = resolveEpochMinute(input.end);
  if (start === undefined) return { parts: [], errors: { start: 'timeDoesNotExist' } };
  if (end === undefined) return { parts: [], errors: { end: 'timeDoesNotExist' } };
  if (end <= start) return { parts: [], errors: { end: 'endNotAfterStart' } };

  const pauses = listPauseRanges(timer);
  const parts = splitAtMidnight({ start, end }, pauses);
  if (parts.length === 0) return { parts, errors: { end: 'onlyPause' } };

  const wasPaused = pauses.some((pause) => pause.start < end && pause.end >= start);
  if (input.breakText === null && wasPaused) return { parts, errors: {} };

  const result = applyBreak(parts, input.breakText ?? '', autoBreak);
  return 'parts' in result
    ? { parts: result.parts, errors: {} }
    : { parts: [], errors: { breakText: result.errorCode } };
}

/** Returns the run so far, day by day, before any automatic break. */
export function listRunningParts(timer: RunningTimer, now: Date): EntryTimes[] {
  const start = getEpochMinute(new Date(timer.startedAt));
  const end = getEpochMinute(getRunEnd(timer, now));
  return splitAtMidnight({ start, end }, listPauseRanges(timer));
}
