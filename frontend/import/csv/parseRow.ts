/** Checks a row's values and turns them into one part per calendar day. */
import { applyBreak } from '@/domain/breaks';
import { splitAtMidnight } from '@/domain/midnightSplit';
import { MAX_NAME_LENGTH, type WorkMode } from '@/models/fields';
import { MAX_DESCRIPTION_LENGTH, type EntryTimes } from '@/models/timeEntry';

import type { DateOrder } from './dateCells';
import { isDifferentDuration, mayBeHours, parseBreak } from './durationCells';
import { parseMode } from './modeCells';
import { isRowError, type RowError, type RowWarning } from './problems';
import type { CsvRow } from './rows';
import { resolveRowRange } from './rowTimes';

export interface ParsedRow {
  parts: EntryTimes[];
  /** Undefined means the project's default. */
  mode?: WorkMode;
  warnings: RowWarning[];
}

/** What the file as a whole says about how to read a row. */
export interface FileConventions {
  dateOrder: DateOrder;
  hasFractionalBreaks: boolean;
  hasSeveralUsers: boolean;
}

export function parseRow(row: CsvRow, conventions: FileConventions): ParsedRow | RowError {
  if (conventions.hasSeveralUsers && !row.user) return { code: 'missingUser' };

  const range = resolveRowRange(row, conventions.dateOrder);
  if (isRowError(range)) return range;
  const rowBreak = parseBreak(row.break, row.breakUnit, conventions.hasFractionalBreaks);
  if (isRowError(rowBreak)) return rowBreak;
  const times = applyBreak(splitAtMidnight(range), String(rowBreak.minutes), false);
  if ('errorCode' in times) return { code: 'breakTooLong', value: row.break };
  const work = parseMode(row);
  if (isRowError(work)) return work;

  if (row.description.length > MAX_DESCRIPTION_LENGTH) return { code: 'descriptionTooLong' };
  const longName = [row.customer, row.project].find((name) => name.length > MAX_NAME_LENGTH);
  if (longName) return { code: 'nameTooLong', value: longName };

  const warnings: RowWarning[] = [];
  const elapsedMinutes = range.end - range.start;
  if (range.isNextDayAssumed) warnings.push({ code: 'endsNextDay', value: row.end });
  if (isDifferentDuration(row.duration, [elapsedMinutes, elapsedMinutes - rowBreak.minutes])) {
    warnings.push({ code: 'durationDiffers', value: row.duration });
  }
  if (mayBeHours(row.break, row.breakUnit)) warnings.push({ code: 'shortBreak', value: row.break });
  if (row.mode && !work.mode) warnings.push({ code: 'unknownMode', value: row.mode });
  return { parts: times.parts, mode: work.mode, warnings };
}
