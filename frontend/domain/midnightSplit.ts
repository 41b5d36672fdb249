import type { EntryTimes } from '@/models/timeEntry';

import { createLocalInstant, shiftDate } from './calendar';
import { convertToLocalEndTime, convertToLocalTime, getEpochMinute } from './localTime';

/** A half-open range of epoch minutes. */
export interface MinuteRange {
  start: number;
  end: number;
}

function getSharedMinutes(first: MinuteRange, second: MinuteRange): number {
  return Math.max(0, Math.min(first.end, second.end) - Math.max(first.start, second.start));
}

function listDayRanges(run: MinuteRange): MinuteRange[] {
  const dayRanges: MinuteRange[] = [];
  for (let start = run.start; start < run.end;) {
    const nextDate = shiftDate(convertToLocalTime(start).date, 1);
    const end = Math.min(run.end, getEpochMinute(createLocalInstant(nextDate)));
    dayRanges.push({ start, end });
    start = end;
  }
  return dayRanges;
}

/** A pause that spans midnight ends the first day's part and starts the next day's part. */
function trimOvernightPauses(day: MinuteRange, run: MinuteRange, pauses: MinuteRange[]) {
  const findPauseAt = (midnight: number) =>
    pauses.find((pause) => pause.start <= midnight && midnight <= pause.end);
  const leadingPause = day.start > run.start ? findPauseAt(day.start) : undefined;
  const trailingPause = day.end < run.end ? findPauseAt(day.end) : undefined;
  return { start: leadingPause?.end ?? day.start, end: trailingPause?.start ?? day.end };
}

/**
 * Splits `run` at every midnight of the device's time zone. No part is empty.
 * Each part's break is the time paused within it.
 */
export function splitAtMidnight(run: MinuteRange, pauses: MinuteRange[] = []): EntryTimes[] {
  return listDayRanges(run)
    .map((day) => trimOvernightPauses(day, run, pauses))
    .filter((part) => part.end > part.start)
    .map((part) => {
      const start = convertToLocalTime(part.start);
      const end = convertToLocalEndTime(part.end);
      const pausedMinutes = pauses.reduce((sum, pause) => sum + getSharedMinutes(pause, part), 0);
      return {
        date: start.date,
        start: start.time,
        end: end.time,
        startUtcOffsetMinutes: start.utcOffsetMinutes,
        endUtcOffsetMinutes: end.utcOffsetMinutes,
        breakMinutes: Math.min(pausedMinutes, part.end - part.start),
        breakAuto: false,
      };
    });
}
