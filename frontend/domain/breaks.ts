import type { EntryInterval, EntryTimes } from '@/models/timeEntry';

import { getDurationMinutes } from './entryTimes';

export const AUTOMATIC_BREAK_MINUTES = 30;

export type BreakErrorCode = 'breakNotANumber' | 'breakTooLong';
export type BreakResult = { parts: EntryTimes[] } | { errorCode: BreakErrorCode };

/**
 * Puts a break on the longest of `intervals` (the first one on a tie).
 * A blank `breakText` means the automatic break, capped at that interval, or none without `autoBreak`.
 */
export function applyBreak(
  intervals: EntryInterval[],
  breakText: string,
  autoBreak: boolean,
): BreakResult {
  const typedText = breakText.trim();
  if (!/^\d*$/.test(typedText)) return { errorCode: 'breakNotANumber' };

  const durations = intervals.map(getDurationMinutes);
  const longestMinutes = Math.max(...durations);
  const breakAuto = typedText === '' && autoBreak;
  const breakMinutes = breakAuto
    ? Math.min(AUTOMATIC_BREAK_MINUTES, longestMinutes)
    : Number(typedText);
  if (breakMinutes > longestMinutes) return { errorCode: 'breakTooLong' };

  const longestIndex = durations.indexOf(longestMinutes);
  return {
    parts: intervals.map((interval, index) =>
      index === longestIndex
        ? { ...interval, breakMinutes, breakAuto }
        : { ...interval, breakMinutes: 0, breakAuto: false },
    ),
  };
}
