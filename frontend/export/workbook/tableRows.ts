import { utils } from 'xlsx/dist/xlsx.mini.min';

import type { ColumnKey } from '@contracts/templateExtraction';

import { parseMinuteOfDay } from '@/domain/localTime';
import type { DayWork, TimesheetTotals } from '@/domain/timesheet';
import type { Localizer } from '@/locales/localizer';

import type { SizedColumn } from '../layout/columnWidths';
import type { RowSegment } from '../layout/pagination';
import { getSegmentText, isDayOff } from '../layout/rowSegments';
import { formatCell } from '../sheetColumns';

import type { CellStyle } from './cellStyles';
import { createRow, LINE_HEIGHT, ROW_PADDING, type GridCell, type GridRow } from './grid';

const MINUTES_PER_DAY = 24 * 60;
const MILLISECONDS_PER_DAY = MINUTES_PER_DAY * 60_000;
/** Excel counts days from 1899-12-30, and stores a time as a fraction of a day. */
const EXCEL_EPOCH = Date.UTC(1899, 11, 30);
const OUTER_ROW_PADDING = 10;

/** The indexes of the first and the last day row. */
export interface RowRange {
  first: number;
  last: number;
}

function getNumberFormat(key: ColumnKey, { language }: Localizer): CellStyle['numberFormat'] {
  switch (key) {
    case 'date':
      return language === 'de' ? 'dateDe' : 'dateEn';
    case 'start':
    case 'end':
      return 'time';
    case 'break':
      return 'duration';
    case 'remote':
    case 'onsite':
    case 'total':
      return 'hours';
    default:
      return undefined;
  }
}

/** Returns the value of a summed column for a day or for the totals; undefined for other columns. */
function getSummedValue(key: ColumnKey, figures: DayWork | TimesheetTotals): number | undefined {
  if (key === 'break') return figures.breakMinutes / MINUTES_PER_DAY;
  if (key !== 'remote' && key !== 'onsite' && key !== 'total') return undefined;
  const hundredths = figures[key];
  return hundredths === undefined ? undefined : hundredths / 100;
}

function getDayValue(key: ColumnKey, segment: RowSegment, localizer: Localizer): GridCell['value'] {
  const { row } = segment;
  if (key === 'description') return getSegmentText(segment);
  if (key === 'date') return (Date.parse(row.date) - EXCEL_EPOCH) / MILLISECONDS_PER_DAY;
  if (key === 'weekday') return formatCell(key, row, localizer);
  if (!row.work || segment.isContinuation) return undefined;
  if (key === 'start' || key === 'end') return parseMinuteOfDay(row.work[key]) / MINUTES_PER_DAY;
  return getSummedValue(key, row.work);
}

function createOuterRow(cells: GridCell[], columns: SizedColumn[]): GridRow {
  return createRow(
    cells,
    columns.map(({ width }) => width),
    OUTER_ROW_PADDING,
  );
}

export function createLabelRow(columns: SizedColumn[]): GridRow {
  const cells = columns.map(({ label, isRightAligned }): GridCell => ({
    value: label,
    style: { font: 'columnLabel', fill: 'columnLabel', isRightAligned, isVerticallyCentered: true },
  }));
  return createOuterRow(cells, columns);
}

export function createDayRow(
  segment: RowSegment,
  columns: SizedColumn[],
  localizer: Localizer,
): GridRow {
  const cells = columns.map(({ key, isRightAligned }): GridCell => ({
    value: getDayValue(key, segment, localizer),
    style: {
      font: key === 'total' ? 'bold' : 'regular',
      fill: isDayOff(segment.row) ? 'dayOff' : 'none',
      border: 'row',
      numberFormat: getNumberFormat(key, localizer),
      isRightAligned,
    },
  }));
  return { cells, height: segment.lines.length * LINE_HEIGHT + ROW_PADDING };
}

export function getSumFormula(columnIndex: number, { first, last }: RowRange): string {
  return `SUM(${utils.encode_range({ r: first, c: columnIndex }, { r: last, c: columnIndex })})`;
}

export function createTotalsRow(
  totals: TimesheetTotals,
  columns: SizedColumn[],
  dayRange: RowRange,
  localizer: Localizer,
): GridRow {
  const cells = columns.map(({ key, isRightAligned, totalText }, index): GridCell => {
    const style: CellStyle = {
      font: 'bold',
      border: 'totals',
      isRightAligned,
      isVerticallyCentered: true,
    };
    const value = getSummedValue(key, totals);
    if (value === undefined) return { value: totalText, style };
    return {
      value,
      formula: getSumFormula(index, dayRange),
      style: { ...style, numberFormat: getNumberFormat(key, localizer) },
    };
  });
  return createOuterRow(cells, columns);
}
