import { sumBy } from '@/domain/collections';
import type { Timesheet } from '@/domain/timesheet';
import type { Localizer } from '@/locales/localizer';

import { sizeColumns, type SizedColumn, type TableMetrics } from '../layout/columnWidths';
import { getPageFormat, getPrintableSize } from '../layout/pageFormat';
import {
  paginateRows,
  splitSegment,
  type PageMetrics,
  type RowSegment,
} from '../layout/pagination';
import { listRowSegments } from '../layout/rowSegments';
import { buildSheetContent, type SheetColumn } from '../sheetContent';

import { createClosingRows, createHeaderRows, MIN_FIELD_WIDTH } from './frameRows';
import {
  CELL_PADDING,
  FONT_SIZE,
  LINE_HEIGHT,
  MAX_ROW_LINE_COUNT,
  ROW_PADDING,
  sumWidths,
  type Grid,
  type GridRow,
} from './grid';
import { createDayRow, createLabelRow, createTotalsRow, type RowRange } from './tableRows';

/** A pixel is 0.75 pt on screen. Fitting the table to the page prints it at about 80%. */
const POINTS_PER_PIXEL = 0.6;
/** Leaves room for the footer and for programs that print the table a little larger. */
const USABLE_HEIGHT_SHARE = 0.9;
/** A sheet up to this much higher than a page is scaled down to one page. */
const MAX_SINGLE_PAGE_RATIO = 1.35;
/** The first column also holds the labels of the header fields. */
const MIN_FIRST_COLUMN_WIDTH = 144;
/** The worksheet prints dates with their year. */
const MIN_DATE_COLUMN_WIDTH = 104;

function sizeWorksheetColumns(columns: SheetColumn[], metrics: TableMetrics): SizedColumn[] {
  return sizeColumns(columns, metrics, ({ key }) => {
    if (key === columns[0]?.key) return MIN_FIRST_COLUMN_WIDTH;
    return key === 'date' ? MIN_DATE_COLUMN_WIDTH : 0;
  });
}

/** Adds a column beside the table if the header values would have too little room. */
function listColumnWidths(columns: SizedColumn[]): number[] {
  const widths = columns.map(({ width }) => width);
  const missingWidth = MIN_FIELD_WIDTH - sumWidths(widths.slice(1));
  return missingWidth > 0 ? [...widths, missingWidth] : widths;
}

function limitRowHeight(segment: RowSegment): RowSegment[] {
  if (segment.lines.length <= MAX_ROW_LINE_COUNT) return [segment];
  const [head, tail] = splitSegment(segment, MAX_ROW_LINE_COUNT);
  return [head, ...limitRowHeight(tail)];
}

function fitRows(segments: RowSegment[], metrics: PageMetrics): RowSegment[][] {
  const pageHeight = metrics.pageHeight * MAX_SINGLE_PAGE_RATIO;
  const scaledPages = paginateRows(segments, { ...metrics, pageHeight });
  return scaledPages.length === 1 ? scaledPages : paginateRows(segments, metrics);
}

function sumHeights(rows: GridRow[]): number {
  return sumBy(rows, ({ height }) => height);
}

export function buildTimesheetGrid(timesheet: Timesheet, localizer: Localizer): Grid {
  const { t } = localizer;
  const pageFormat = getPageFormat(timesheet);
  const printableSize = getPrintableSize(pageFormat, POINTS_PER_PIXEL);
  const content = buildSheetContent(timesheet, localizer);
  const metrics = { width: printableSize.width, fontSize: FONT_SIZE, cellPadding: CELL_PADDING };
  const columns = sizeWorksheetColumns(content.columns, metrics);
  const columnWidths = listColumnWidths(columns);
  const name = localizer.formatMonth(timesheet.month);

  const headerRows = createHeaderRows(
    `${t('sheet.title')} ${name}`,
    content.headerFields,
    columnWidths,
  );
  const labelRow = createLabelRow(columns);
  const firstDayIndex = headerRows.length + 1;
  const createFinalRows = (dayRowCount: number): GridRow[] => {
    const dayRange: RowRange = { first: firstDayIndex, last: firstDayIndex + dayRowCount - 1 };
    return [
      createTotalsRow(timesheet.totals, columns, dayRange, localizer),
      ...createClosingRows(content, columnWidths, dayRange, localizer),
    ];
  };

  const segments = listRowSegments(timesheet.rows, columns, metrics, localizer).flatMap(
    limitRowHeight,
  );
  const pages = fitRows(segments, {
    pageHeight: printableSize.height * USABLE_HEIGHT_SHARE - labelRow.height,
    headerHeight: sumHeights(headerRows),
    // Pagination can add rows, which changes the range of the sums but not these heights.
    closingHeight: sumHeights(createFinalRows(segments.length)),
    lineHeight: LINE_HEIGHT,
    rowPadding: ROW_PADDING,
    maxUnsplitLineCount: MAX_ROW_LINE_COUNT,
  });
  const dayRows = pages.flat().map((segment) => createDayRow(segment, columns, localizer));

  return {
    name,
    columnWidths,
    rows: [...headerRows, labelRow, ...dayRows, ...createFinalRows(dayRows.length)],
    labelRowIndex: headerRows.length,
    pageStartIndexes: pages
      .slice(1)
      .map((_, index) => firstDayIndex + pages.slice(0, index + 1).flat().length),
    pageFormat,
    footer: `&L&8${name}&R&8${t('sheet.page', { page: '&P', pageCount: '&N' })}`,
  };
}
