/** The worksheet as plain data. Lengths are pixels at 96 dpi. */
import { sumBy } from '@/domain/collections';

import type { PageFormat } from '../layout/pageFormat';
import { wrapText } from '../layout/textWrapping';

import type { CellStyle } from './cellStyles';

/** Arial at 10 pt, with 6% to spare, because spreadsheet programs differ in where they wrap. */
export const FONT_SIZE = 14.1;
export const LINE_HEIGHT = 17;
export const ROW_PADDING = 4;
export const CELL_PADDING = 14;
/** Excel limits a row to 409 pt, or 545 pixels. */
export const MAX_ROW_LINE_COUNT = 30;

export interface GridCell {
  /** Absent or '' for a blank cell. */
  value?: string | number;
  /** `value` is the cached result. */
  formula?: string;
  /** The number of merged columns; 1 by default. */
  span?: number;
  style: CellStyle;
}

export interface GridRow {
  cells: GridCell[];
  height: number;
}

export interface Grid {
  name: string;
  columnWidths: number[];
  rows: GridRow[];
  /** The row that is repeated on each printed page. */
  labelRowIndex: number;
  /** The first row of each printed page after the first. */
  pageStartIndexes: number[];
  pageFormat: PageFormat;
  /** In Excel's footer syntax: `&P` is the page number and `&N` the page count. */
  footer: string;
}

export function sumWidths(widths: number[]): number {
  return sumBy(widths, (width) => width);
}

export function createSpacerRow(height: number): GridRow {
  return { cells: [], height };
}

/** Sets the height from the text, because Excel does not fit a row to its merged cells. */
export function createRow(
  cells: GridCell[],
  columnWidths: number[],
  padding = ROW_PADDING,
): GridRow {
  let columnIndex = 0;
  let lineCount = 1;
  for (const { value, span = 1 } of cells) {
    const width = sumWidths(columnWidths.slice(columnIndex, columnIndex + span)) - CELL_PADDING;
    if (typeof value === 'string')
      lineCount = Math.max(lineCount, wrapText(value, width, FONT_SIZE).length);
    columnIndex += span;
  }
  return { cells, height: Math.min(lineCount, MAX_ROW_LINE_COUNT) * LINE_HEIGHT + padding };
}
