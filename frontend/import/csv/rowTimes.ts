/** Turns a row's dates and times into a range of minutes in the device's time zone. */
import { shiftDate } from '@/domain/calendar';
import { formatMinuteOfDay, resolveEpochMinute } from '@/domain/localTime';
import type { MinuteRange } from '@/domain/midnightSplit';

import { parseDate, type DateOrder } from './dateCells';
import type { RowError } from './problems';
import type { CsvRow } from './rows';
import { parseTime, type ClockTime } from './timeCells';

/** A longer row has a mistyped end date or comes from a timer that was left running. */
export const MAX_ROW_DAY_COUNT = 7;

interface RowRange extends MinuteRange {
  /** True if the row has no end date and its end was taken to be after midnight. */
  isNextDayAssumed: boolean;
}

/** A spreadsheet's day number counts from 1900 or from 1904, and the file does not say which. */
function createDateError(value: string): RowError {
  return { code: /^\d{5}([.,]\d+)?$/.test(value) ? 'serialDate' : 'invalidDate', value };
}

function getSecondOfDay({ minuteOfDay, second }: ClockTime): number {
  return minuteOfDay * 60 + second;
}

function resolveClockTime(date: string, { minuteOfDay, utcOffsetMinutes }: ClockTime) {
  return resolveEpochMinute({ date, time: formatMinuteOfDay(minuteOfDay), utcOffsetMinutes });
}

export function resolveRowRange(row: CsvRow, dateOrder: DateOrder): RowRange | RowError {
  if (!row.date) return { code: 'missingDate' };
  const date = parseDate(row.date, dateOrder);
  if (!date) return createDateError(row.date);
  const hasOtherEndDate = row.endDate !== '' && row.endDate !== row.date;
  const statedEndDate = hasOtherEndDate ? parseDate(row.endDate, dateOrder) : date;
  if (!statedEndDate) return createDateError(row.endDate);

  if (!row.start) return { code: 'missingStart' };
  const startTime = parseTime(row.start);
  if (!startTime) return { code: 'invalidTime', value: row.start };
  if (!row.end) return { code: 'missingEnd' };
  const endTime = parseTime(row.end);
  if (!endTime) return { code: 'invalidTime', value: row.end };

  const isEndEarlier =
    statedEndDate === date && getSecondOfDay(endTime) < getSecondOfDay(startTime);
  const endsAtMidnight = getSecondOfDay(endTime) === 0;
  const endsNextDay = isEndEarlier && (row.endDate === '' || endsAtMidnight);

  const start = resolveClockTime(date, startTime);
  if (start === undefined) return { code: 'timeDoesNotExist', value: row.start };
  const end = resolveClockTime(endsNextDay ? shiftDate(date, 1) : statedEndDate, endTime);
  if (end === undefined) return { code: 'timeDoesNotExist', value: row.end };

  const elapsedSeconds = (end - start) * 60 + endTime.second - startTime.second;
  if (elapsedSeconds === 0) return { code: 'equalTimes' };
  if (elapsedSeconds < 0) return { code: 'endBeforeStart' };
  if (elapsedSeconds > MAX_ROW_DAY_COUNT * 24 * 3600) return { code: 'tooManyDays' };
  // A run lasts at least one minute.
  return { start, end: Math.max(end, start + 1), isNextDayAssumed: endsNextDay && !endsAtMidnight };
}
