/** Turns the records below the header into rows, and drops those that record no work. */
import { parseHeader, type BreakUnit, type Column, type Header } from './columns';
import { isPositiveDuration } from './durationCells';
import type { UnreadableRow } from './problems';
import type { CsvRecord } from './records';
import { parseTime, splitDateAndTime } from './timeCells';

/** The text of each column, with dates and times apart. An absent value is the empty string. */
export interface CsvRow extends Record<Column, string> {
  lineNumber: number;
  breakUnit?: BreakUnit;
}

interface Table {
  headers: Header[];
  rows: CsvRow[];
  unreadableRows: UnreadableRow[];
}

const PLACEHOLDER =
  /^([-–—]+|--:--|n\/a|\(?(no|without|ohne|kein) (client|customer|project|kunden?|projekt)\)?)$/i;
const DAY_OFF =
  /^(|x|frei|urlaub|krank|feiertag|wochenende|off|day off|vacation|(public )?holiday|sick|weekend)$/i;
const TOTALS_LABEL = /^([a-z]*summe|[a-z]*gesamt[a-z]*|(sub|grand )?totals?|sum)\b/i;
const DATE_LIKE = /\d[./-] ?\d+[./-] ?\d|\d[. -]+[a-zä]{3,}[. -]+\d|^\d\d?\.(\d\d?\.)?$/i;
const TWO_TIMES = /\d:\d\d[^:].*\d:\d\d/;
const DIGIT = /\d/;

function createRow({ lineNumber, cells }: CsvRecord, { indexes, breakUnit }: Header): CsvRow {
  const getCell = (column: Column) => {
    const cell = cells[indexes[column] ?? cells.length] ?? '';
    return PLACEHOLDER.test(cell) ? '' : cell;
  };
  const getDateAndTime = (dateColumn: Column, timeColumn: Column) => {
    const dateCell = getCell(dateColumn);
    const timeCell = getCell(timeColumn);
    const timestamp = splitDateAndTime(dateCell);
    return (
      splitDateAndTime(timeCell) ?? {
        date: timestamp?.date ?? dateCell,
        time: timeColumn in indexes ? timeCell : (timestamp?.time ?? ''),
      }
    );
  };
  const start = getDateAndTime('date', 'start');
  const end = getDateAndTime('endDate', 'end');
  return {
    lineNumber,
    breakUnit,
    date: start.date,
    start: start.time,
    endDate: end.date,
    end: end.time,
    break: getCell('break'),
    customer: getCell('customer'),
    project: getCell('project'),
    description: getCell('description'),
    mode: getCell('mode'),
    remote: getCell('remote'),
    onsite: getCell('onsite'),
    user: getCell('user'),
    duration: getCell('duration'),
  };
}

/** Spreadsheet templates show an empty time cell as 0:00. */
function isBlankTime(text: string): boolean {
  return DAY_OFF.test(text) || /^[0:]+$/.test(text);
}

/** True for an empty row, a day without work, a totals row and a footer. */
function isWorkFree(row: CsvRow, cells: string[]): boolean {
  const hasNoTimes = isBlankTime(row.start) && isBlankTime(row.end);
  if (DATE_LIKE.test(row.date)) {
    const endsOnOtherDay = row.end !== '' && row.endDate !== '' && row.endDate !== row.date;
    return hasNoTimes && !endsOnOtherDay && !isPositiveDuration(row.duration);
  }
  if (hasNoTimes || !DIGIT.test(row.date + row.start + row.end)) return true;
  if (TOTALS_LABEL.test(row.date)) return true;
  // A customer or description can start like a totals label, so a row with a start time stays.
  return !parseTime(row.start) && cells.some((cell) => TOTALS_LABEL.test(cell));
}

/** Detects a row whose values are not below their labels, because a delimiter is extra or missing. */
function hasWrongCellCount(row: CsvRow, cells: string[], { labels }: Header): boolean {
  if (cells.length >= labels.length) return cells.slice(labels.length).some(Boolean);
  return row.start === '' && row.end === '' && TWO_TIMES.test(cells.join(' '));
}

/** A later header, as in files that were joined, applies to the rows below it. */
export function collectRows(records: CsvRecord[], firstHeader: Header): Table {
  const table: Table = { headers: [firstHeader], rows: [], unreadableRows: [] };
  let header = firstHeader;
  for (const record of records) {
    const { lineNumber, cells } = record;
    if (record.hasQuoteError) {
      table.unreadableRows.push({ lineNumber, code: 'unbalancedQuotes' });
      continue;
    }
    if (!cells.some(Boolean)) continue;

    const row = createRow(record, header);
    const nextHeader = DIGIT.test(row.date + row.start) ? undefined : parseHeader(cells);
    if (nextHeader) {
      header = nextHeader;
      table.headers.push(header);
    } else if (hasWrongCellCount(row, cells, header)) {
      table.unreadableRows.push({ lineNumber, code: 'wrongCellCount' });
    } else if (!isWorkFree(row, cells)) {
      table.rows.push(row);
    }
  }
  return table;
}
